import {
  tileName,
  toWorld,
  type StoredTown,
  type Tile,
  type WorldPoint,
} from '@yawstring/domain/tracks/tiles';
import { strFromU8, unzipSync } from 'fflate';

export interface MapFiles {
  /** The archive of tiles and towns that ships with the app. */
  archive(): Promise<Uint8Array>;
  /** Present where react-native-maps can draw. Writes tiles as it reads them, and gives their folder. */
  unpackTiles?(tiles: Map<string, Uint8Array>): Promise<string>;
}

export interface Town extends WorldPoint {
  name: string;
  size: number;
}

/** The offline map's archive. Only the files asked for are unpacked, each once. */
export class Basemap {
  private readonly unpacked = new Map<string, Uint8Array | undefined>();
  private readonly townLists = new Map<string, Town[]>();
  private readonly inland: Set<string>;

  constructor(private readonly archive: Uint8Array) {
    this.unpack(['inland.json', 'land.png', 'sea.png']);
    this.inland = new Set(this.list<string>('inland.json'));
  }

  /** PNG files, by tile name. */
  pictures(tiles: Tile[]): Map<string, Uint8Array> {
    const names = tiles.map(tileName);
    this.unpack(names.map((name) => `${name}.png`));
    const picture = (name: string) =>
      this.unpacked.get(`${name}.png`) ??
      this.unpacked.get(this.inland.has(name) ? 'land.png' : 'sea.png');
    return new Map(names.map((name) => [name, picture(name) ?? new Uint8Array()]));
  }

  towns(tiles: Tile[]): Town[] {
    const fileOf = (tile: Tile) => `towns/${tileName(tile)}.json`;
    this.unpack(tiles.map(fileOf));
    return tiles.flatMap((tile) => {
      const key = `${tile.x}/${tile.y}`;
      const turnsEast = Math.floor(tile.x / 2 ** tile.z);
      const towns =
        this.townLists.get(key) ??
        this.list<StoredTown>(fileOf(tile)).map(([name, lat, lon, size]) => ({
          name,
          size,
          ...toWorld({ lat: lat / 1000, lon: lon / 1000 + 360 * turnsEast }),
        }));
      this.townLists.set(key, towns);
      return towns;
    });
  }

  private list<Item>(name: string): Item[] {
    const bytes = this.unpacked.get(name);
    return bytes ? (JSON.parse(strFromU8(bytes)) as Item[]) : [];
  }

  private unpack(names: string[]): void {
    const wanted = new Set(names.filter((name) => !this.unpacked.has(name)));
    if (wanted.size === 0) return;
    const files = unzipSync(this.archive, { filter: ({ name }) => wanted.has(name) });
    for (const name of wanted) this.unpacked.set(name, files[name]);
  }
}
