import { Detector } from '@yawstring/domain/tracks/detector';
import type { Reading } from '@yawstring/domain/tracks/readings';
import type { Storage } from '../ports.ts';
import { writeUsingReserve } from '../storageReserve.ts';

/** Where a recording's times go: the new flight being entered for this pilot, or a flight saved as in the air. */
export type Entry =
  | { pilotId: string | null; flightId?: undefined }
  | {
      pilotId: string;
      flightId: string;
      /** The flight's takeoff, if nobody typed it: GPS may then replace it. */
      presetTakeoff?: string;
    };

export interface Heading {
  entry: Entry;
  running: boolean;
  /** By the device's clock. */
  startedAt: number;
  /** The takeoffs of the flights that have been saved or discarded. */
  done: number[];
}

const PREFIX = 'recording/';
const HEADING = '/heading';
const READINGS_PER_PAGE = 60;

/** One recording as it is stored. Each reading rewrites only the last page, however long the flight. */
export class RecordingLog {
  readonly detector = new Detector();
  /** When the last reading came, by the device's clock. */
  heardAt: number | undefined;
  private pages: Reading[][] = [];
  /** Never one that was loaded: another tab may still be filling that. */
  private openPage: Reading[] | undefined;
  private readonly unsaved = new Set<Reading[]>();
  private savedHeading: Heading | undefined;

  constructor(
    private readonly storage: Storage,
    readonly owner: string,
    public heading: Heading,
  ) {}

  /** Detection is not stored but done again, so it carries on exactly where it was. */
  static async loadAll(storage: Storage): Promise<RecordingLog[]> {
    const keys = await storage.keysUnder(PREFIX);
    const texts = await storage.read(keys);
    const under = <Value>(start: string) =>
      texts.flatMap((text, index) =>
        text && keys[index]?.startsWith(start) ? [JSON.parse(text) as Value] : [],
      );
    return keys
      .filter((key) => key.endsWith(HEADING))
      .flatMap((key) =>
        under<Heading>(key).map((heading) => {
          const log = new RecordingLog(storage, key.slice(PREFIX.length, -HEADING.length), heading);
          log.savedHeading = heading;
          log.pages = under<Reading[]>(log.pageKey(''));
          for (const reading of log.pages.flat().sort((a, b) => a.time - b.time))
            log.detector.push(reading);
          log.heardAt = log.detector.latest?.time;
          return log;
        }),
      );
  }

  add(reading: Reading): void {
    if (!this.openPage || this.openPage.length >= READINGS_PER_PAGE)
      this.pages.push((this.openPage = []));
    this.openPage.push(reading);
    this.unsaved.add(this.openPage);
    this.detector.push(reading);
  }

  /** What a failed save left out goes with the next one. */
  async save(): Promise<void> {
    const entries = [...this.unsaved].map((page): [string, string] => [
      this.pageKey(`${page[0]?.time}`),
      JSON.stringify(page),
    ]);
    if (this.heading !== this.savedHeading)
      entries.unshift([PREFIX + this.owner + HEADING, JSON.stringify(this.heading)]);
    await writeUsingReserve(this.storage, entries);
    this.unsaved.clear();
    this.savedHeading = this.heading;
  }

  /** Saving again brings all of it back. */
  async erase(): Promise<void> {
    await this.storage.remove(await this.storage.keysUnder(`${PREFIX}${this.owner}/`));
    this.savedHeading = undefined;
    for (const page of this.pages) this.unsaved.add(page);
  }

  private pageKey(name: string): string {
    return `${PREFIX}${this.owner}/page/${name}`;
  }
}
