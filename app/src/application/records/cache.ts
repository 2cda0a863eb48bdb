import type { Flight, Grade, PullAnswer, Row, StudentSummary, Table } from '@yawstring/contract';
import { groupBy, summarise, timelineOf } from '@yawstring/domain';
import { createStore } from 'zustand/vanilla';
import { Unreachable } from '../backend.ts';
import type { Device, Storage, Unsubscribe } from '../ports.ts';
import { setReserveAside } from '../storageReserve.ts';
import { readJson, writeJson } from '../storedJson.ts';
import { packShelf, unpackShelf, type ShelfRows } from './shelfText.ts';
import {
  clubShelf,
  DIRECTORY_TABLES,
  formerShelvesOf,
  ID_INITIALS,
  pilotShelf,
  shelvesOf,
  summarisedPilot,
  type Shelf,
} from './shelves.ts';

/** How far the cache has come. It is written last, so a pull that is cut short is only repeated. */
export interface Position {
  cursor: string;
  scope: string;
  /** False until the club's whole history has arrived once. */
  complete: boolean;
  /** The months that have flight days. */
  months: string[];
}

export type Summaries = Record<string, StudentSummary>;

interface CacheState {
  position: Position | undefined;
  /** Only the shelves that something has asked for. */
  shelves: ReadonlyMap<Shelf, ShelfRows>;
  summaries: Summaries;
}

/** By shelf and id: the row to put there, or undefined to take it off. Null empties the shelf. */
type Moves = Map<Shelf, Map<string, Row | undefined> | null>;

const POSITION = 'position';
/** The server's summaries, which stand in for the device's own until the history is complete. */
const PREVIEW = 'preview';
const DIRECTORY_SHELVES = DIRECTORY_TABLES.map(clubShelf);
/** Bounds the memory that a large pull takes, and how long it keeps the screen waiting. */
const SHELF_GROUPS_PER_WRITE = 20;

function movesFor(pages: PullAnswer['tables'][]): Moves {
  const moves: Moves = new Map();
  const move = (shelf: Shelf, id: string, row: Row | undefined) =>
    moves.set(shelf, (moves.get(shelf) ?? new Map()).set(id, row));
  for (const [table, rows] of pages.flatMap((page) => Object.entries(page) as [Table, Row[]][])) {
    for (const row of rows) {
      if ('refiled_from' in row)
        for (const shelf of formerShelvesOf(row)) move(shelf, row.id, undefined);
      for (const shelf of shelvesOf(table, row)) move(shelf, row.id, row);
    }
  }
  // A merged member's write-ups arrive under the survivor's name, with no word of where they lay.
  for (const { id, merged_into } of pages.flatMap((page) => page.members ?? [])) {
    if (merged_into)
      moves.set(pilotShelf(id, 'grades'), null).set(pilotShelf(id, 'comments'), null);
  }
  return moves;
}

/** The device's copy of what the server has sent, and nothing else: queued writes never enter it. */
export class Cache {
  readonly store = createStore<CacheState>(() => ({
    position: undefined,
    shelves: new Map(),
    summaries: {},
  }));
  isOpen = true;

  constructor(
    private readonly device: Device,
    private readonly prefix: string,
  ) {}

  /** Positions go first: shelves without one are never trusted. */
  static async erase(storage: Storage, prefix: string): Promise<void> {
    const keys = await storage.keysUnder(prefix);
    await storage.remove(keys.filter((key) => key.endsWith(POSITION)));
    await storage.remove(keys);
  }

  get position(): Position | undefined {
    return this.store.getState().position;
  }

  async open(): Promise<Unsubscribe> {
    const stop = this.device.siblings.onAnnounced(
      this.prefix,
      () => void this.alone(() => this.reload()),
    );
    await this.alone(() => this.reload());
    return stop;
  }

  /** Once this resolves, nothing more is written: an answer still on its way is dropped. */
  close(): Promise<void> {
    return this.alone(async () => void (this.isOpen = false));
  }

  /** Takes up what another tab has pulled, even if its announcement is still on the way. */
  catchUp(): Promise<void> {
    return this.alone(async () => {
      const stored = await this.readAside<Position>(POSITION);
      if (JSON.stringify(stored) !== JSON.stringify(this.position)) await this.reload();
    });
  }

  async load(shelves: readonly Shelf[]): Promise<void> {
    const missing = () => shelves.filter((shelf) => !this.store.getState().shelves.has(shelf));
    if (missing().length === 0) return;
    await this.alone(async () => {
      const read = await this.readShelves(missing(), this.position);
      this.store.setState((state) => ({ shelves: new Map([...state.shelves, ...read]) }));
    });
  }

  /** Files pulled rows, works out the summaries that they change, and moves the position on. */
  absorb(pages: PullAnswer['tables'][], reached: Omit<Position, 'months'>): Promise<void> {
    return this.alone(async () => {
      // Another tab signed out during this pull. Its later pages alone would pass for the whole club.
      if (reached.cursor && !(await this.readAside(POSITION))) throw new Unreachable();
      const moves = movesFor(pages);
      const shelves = new Map(this.store.getState().shelves);
      const changed: Summaries = {};
      const groups = [
        ...groupBy(moves.keys(), (shelf) => summarisedPilot(shelf) ?? shelf).values(),
      ];
      while (groups.length > 0) {
        const filed = await this.file(
          groups.splice(0, SHELF_GROUPS_PER_WRITE).flat(),
          moves,
          changed,
        );
        for (const [shelf, rows] of filed) if (shelves.has(shelf)) shelves.set(shelf, rows);
      }
      await this.writeSummaries(changed);

      const days = pages.flatMap((page) => page.flight_days ?? []);
      const months = [
        ...new Set([...(this.position?.months ?? []), ...days.map((day) => day.date.slice(0, 7))]),
      ];
      const position = { ...reached, months };
      await writeJson(this.device.storage, this.prefix + POSITION, position);

      const summaries = this.position?.complete
        ? { ...this.store.getState().summaries, ...changed }
        : await this.readSummaries(position);
      this.store.setState({ position, shelves, summaries });
      this.device.siblings.announce(this.prefix);
    });
  }

  /** Takes summaries that the server worked out. */
  adoptSummaries(summaries: Summaries): Promise<void> {
    return this.alone(async () => {
      if (this.position?.complete) await this.writeSummaries(summaries);
      else await writeJson(this.device.storage, this.prefix + PREVIEW, summaries);
      this.store.setState((state) => ({ summaries: { ...state.summaries, ...summaries } }));
    });
  }

  /** Empties the cache for a pull from the start. */
  reset(): Promise<void> {
    return this.alone(async () => {
      await Cache.erase(this.device.storage, this.prefix);
      await this.reload();
      await setReserveAside(this.device.storage);
      this.device.siblings.announce(this.prefix);
    });
  }

  /** An answer of the server that is kept for reading offline, and cleared with the records. */
  readAside<Value>(name: string): Promise<Value | undefined> {
    return readJson(this.device.storage, this.prefix + name);
  }

  writeAside(name: string, value: unknown): Promise<void> {
    return this.alone(() => writeJson(this.device.storage, this.prefix + name, value));
  }

  async namesAside(start: string): Promise<string[]> {
    const keys = await this.device.storage.keysUnder(this.prefix + start);
    return keys.map((key) => key.slice(this.prefix.length));
  }

  async removeAside(names: string[]): Promise<void> {
    if (names.length > 0) await this.device.storage.remove(names.map((name) => this.prefix + name));
  }

  private async file(
    moved: Shelf[],
    moves: Moves,
    summaries: Summaries,
  ): Promise<Map<Shelf, ShelfRows>> {
    const pilotIds = [...new Set(moved.flatMap((shelf) => summarisedPilot(shelf) ?? []))];
    const needed = new Set([
      ...moved,
      ...pilotIds.flatMap((id) => [pilotShelf(id, 'flights'), pilotShelf(id, 'grades')]),
    ]);
    const loaded = this.store.getState().shelves;
    const read = await this.readShelves(
      [...needed].filter((shelf) => !loaded.has(shelf)),
      this.position,
    );

    const filed = new Map<Shelf, ShelfRows>();
    const rowsOn = (shelf: Shelf) =>
      filed.get(shelf) ?? loaded.get(shelf) ?? read.get(shelf) ?? new Map<string, Row>();
    for (const shelf of moved) {
      const rows = new Map(moves.get(shelf) && rowsOn(shelf));
      for (const [id, row] of moves.get(shelf) ?? []) {
        if (row) rows.set(id, row);
        else rows.delete(id);
      }
      filed.set(shelf, rows);
    }
    await this.device.storage.write(
      [...filed].map(([shelf, rows]) => [this.prefix + shelf, packShelf(rows)]),
    );

    for (const id of pilotIds) {
      const flights = [...rowsOn(pilotShelf(id, 'flights')).values()] as Flight[];
      const grades = [...rowsOn(pilotShelf(id, 'grades')).values()] as Grade[];
      summaries[id] = summarise(timelineOf({ flights, grades }));
    }
    return filed;
  }

  private async writeSummaries(changed: Summaries): Promise<void> {
    const groups = [
      ...groupBy(Object.entries(changed), ([id]) => `${this.prefix}summaries/${id[0]}`),
    ];
    if (groups.length === 0) return;
    const stored = await this.device.storage.read(groups.map(([key]) => key));
    await this.device.storage.write(
      groups.map(([key, entries], index) => [
        key,
        JSON.stringify({ ...JSON.parse(stored[index] ?? '{}'), ...Object.fromEntries(entries) }),
      ]),
    );
  }

  private async readSummaries(position: Position | undefined): Promise<Summaries> {
    if (!position) return {};
    const names = position.complete
      ? ID_INITIALS.map((initial) => `summaries/${initial}`)
      : [PREVIEW];
    const texts = await this.device.storage.read(names.map((name) => this.prefix + name));
    return Object.assign(
      {},
      ...texts.map((text) => JSON.parse(text ?? '{}') as Summaries),
    ) as Summaries;
  }

  private async readShelves(
    shelves: Shelf[],
    position: Position | undefined,
  ): Promise<Map<Shelf, ShelfRows>> {
    const texts =
      position && shelves.length > 0
        ? await this.device.storage.read(shelves.map((shelf) => this.prefix + shelf))
        : [];
    return new Map(shelves.map((shelf, index) => [shelf, unpackShelf(texts[index])]));
  }

  private async reload(): Promise<void> {
    const position = await this.readAside<Position>(POSITION);
    const wanted = new Set([...DIRECTORY_SHELVES, ...this.store.getState().shelves.keys()]);
    const [shelves, summaries] = await Promise.all([
      this.readShelves([...wanted], position),
      this.readSummaries(position),
    ]);
    this.store.setState({ position, shelves, summaries });
  }

  private alone(work: () => Promise<void>): Promise<void> {
    return this.device.siblings.exclusively(this.prefix, async () => {
      if (this.isOpen) await work();
    });
  }
}
