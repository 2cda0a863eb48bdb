import { mayBeNoFlight, type DetectedFlight } from '@yawstring/domain/tracks/detector';
import type { Reading, Sample } from '@yawstring/domain/tracks/readings';
import type { TrackPoint } from '@yawstring/domain/tracks/track';
import { HOUR_MS } from '@yawstring/format';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../ports.ts';
import { ignoreFailure } from '../storedJson.ts';
import type { Gps, GpsAccess } from './gps.ts';
import { RecordingLog, type Entry, type Heading } from './recordingLog.ts';

export interface Recording {
  entry: Entry;
  running: boolean;
  /** Those not yet saved or discarded. The entry takes the first. */
  flights: DetectedFlight[];
  /** The one of them that took off last. */
  current?: DetectedFlight;
  latest?: Sample;
  heardAt?: number;
}

export interface RecorderState {
  access?: GpsAccess;
  /** By owner: a user in a club. At most one of them is running. */
  recordings: Record<string, Recording>;
  trouble?: 'storage_full' | 'gps_failed';
}

export const ownerOf = (space: { userId: string; clubId: string }): string =>
  `${space.userId}/${space.clubId}`;

export const isOwnedByUser = (owner: string, userId: string): boolean =>
  owner.startsWith(`${userId}/`);

const HEADING_CHANGED = 'recording';
const READINGS_ADDED = 'recording/readings';

/** A forgotten recording must not drain the battery or follow its owner for days. */
function isForgotten({ detector, heading }: RecordingLog, now: number): boolean {
  const flight = detector.flights.at(-1);
  const since = (time: number) => now - Math.max(time, heading.startedAt);
  if (!flight) return since(0) > 3 * HOUR_MS;
  return flight.landing ? since(flight.landing) > HOUR_MS : since(flight.takeoff) > 15 * HOUR_MS;
}

function describe({ heading, detector, heardAt }: RecordingLog): Recording {
  const { entry, running, done } = heading;
  const all = running ? detector.flights : detector.flightsOnStopping();
  const open = all.filter(({ takeoff }) => !done.includes(takeoff));
  // The drive to the launch point must not take the place of the flight that follows it.
  const flights = [...open.filter((each) => !mayBeNoFlight(each)), ...open.filter(mayBeNoFlight)];
  return { entry, running, flights, current: open.at(-1), latest: detector.latest, heardAt };
}

/** Records by GPS. It needs no account and no screen, so the phone's background task can run it alone. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => ({ recordings: {} }));
  private logs: RecordingLog[] = [];
  private arrived: Reading[] = [];
  private isStale = true;
  private isListening = false;

  constructor(
    private readonly device: Pick<Device, 'storage' | 'siblings' | 'now'>,
    readonly gps: Gps,
  ) {
    device.siblings.onAnnounced(READINGS_ADDED, () => (this.isStale = true));
    device.siblings.onAnnounced(HEADING_CHANGED, () => {
      this.isStale = true;
      void this.resume();
    });
  }

  /** Picks up a recording that was running when the app was last closed, or whose GPS failed to start. */
  readonly resume = (): Promise<void> => ignoreFailure(this.inTurn(() => this.matchGps()));

  readonly checkAccess = async (): Promise<void> => {
    this.store.setState({ access: await this.gps.access() });
  };

  async askAccess(): Promise<boolean> {
    const access = await this.gps.askAccess();
    this.store.setState({ access });
    return access === 'granted';
  }

  readonly take = (readings: Reading[]): Promise<void> => {
    // Readings that come while one is being stored share the next write, so no backlog builds up.
    this.arrived = this.arrived.concat(readings);
    return this.inTurn(async () => {
      const arrived = this.arrived.splice(0);
      if (arrived.length === 0) return;
      const log = this.logs.find(({ heading }) => heading.running);
      if (!log) return this.gps.stop();
      if (isForgotten(log, this.device.now())) {
        await this.revise(log, { running: false });
        return this.gps.stop();
      }
      for (const reading of arrived) log.add(reading);
      log.heardAt = this.device.now();
      const trouble = await log.save().catch(() => 'storage_full' as const);
      this.store.setState({ trouble: trouble ?? undefined });
      this.device.siblings.announce(READINGS_ADDED);
    });
  };

  /** Begins a recording, or carries on with this owner's stopped one. */
  start(owner: string, entry: Entry): Promise<void> {
    return this.inTurn(async () => {
      const fresh = { entry, running: true, startedAt: this.device.now() };
      for (const other of this.logs)
        if (other.owner !== owner) await this.revise(other, { running: false });
      const log =
        this.logOf(owner) ?? new RecordingLog(this.device.storage, owner, { ...fresh, done: [] });
      await this.revise(log, fresh);
    });
  }

  /** What it has found is kept until it is saved or discarded. */
  stop(owner: string): Promise<void> {
    return this.inTurn(() => this.revise(this.logOf(owner), { running: false }));
  }

  /** Stops the recordings of `userId` in every club, and keeps their flights. */
  stopForUser(userId: string): Promise<void> {
    return this.inTurn(async () => {
      for (const log of this.getUserLogs(userId)) await this.revise(log, { running: false });
    });
  }

  /** Stops the recordings of `userId` in every club, and erases them with their flights. */
  eraseForUser(userId: string): Promise<void> {
    return this.inTurn(async () => {
      const userLogs = this.getUserLogs(userId);
      this.logs = this.logs.filter((log) => !userLogs.includes(log));
      await this.matchGps();
      for (const log of userLogs) await log.erase();
      this.device.siblings.announce(HEADING_CHANGED);
    });
  }

  redirect(owner: string, entry: Entry): Promise<void> {
    return this.inTurn(() => this.revise(this.logOf(owner), { entry }));
  }

  /** Lets go of the first flight. A later one goes to `entry`; without one the recording ends. */
  moveOn(owner: string, entry: Entry): Promise<{ undo(): Promise<void> }> {
    return this.inTurn(async () => {
      const log = this.logOf(owner);
      const before = { ...log?.heading };
      const flights = log ? describe(log).flights : [];
      const done = [...(before.done ?? []), ...flights.slice(0, 1).map(({ takeoff }) => takeoff)];
      await this.revise(log, flights.length > 1 ? { done, entry } : { done, running: false });
      const undo = () =>
        this.inTurn(async () => {
          if ((this.logOf(owner) ?? log) === log) await this.revise(log, before);
        });
      return { undo };
    });
  }

  trackOf(owner: string, flight: DetectedFlight): TrackPoint[] {
    return this.logOf(owner)?.detector.trackOf(flight) ?? [];
  }

  private logOf(owner: string): RecordingLog | undefined {
    return this.logs.find((log) => log.owner === owner);
  }

  private getUserLogs(userId: string): RecordingLog[] {
    return this.logs.filter((log) => isOwnedByUser(log.owner, userId));
  }

  private async revise(log: RecordingLog | undefined, changes: Partial<Heading>): Promise<void> {
    if (!log) return;
    log.heading = { ...log.heading, ...changes };
    const isKept = log.heading.running || describe(log).flights.length > 0;
    this.logs = [...this.logs.filter((other) => other !== log), ...(isKept ? [log] : [])];
    await (isKept ? log.save() : log.erase()).catch(() =>
      this.store.setState({ trouble: 'storage_full' }),
    );
    this.device.siblings.announce(HEADING_CHANGED);
    await this.matchGps();
  }

  private async matchGps(): Promise<void> {
    const wanted = this.logs.some(({ heading }) => heading.running);
    if (wanted === this.isListening) return;
    try {
      await (wanted ? this.gps.start(this.take) : this.gps.stop());
      this.isListening = wanted;
      if (this.store.getState().trouble === 'gps_failed')
        this.store.setState({ trouble: undefined });
    } catch {
      this.store.setState({ trouble: 'gps_failed' });
    }
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.device.siblings.exclusively('recording', async () => {
      if (this.isStale) this.logs = await RecordingLog.loadAll(this.device.storage);
      this.isStale = false;
      const result = await work();
      this.store.setState({
        recordings: Object.fromEntries(this.logs.map((log) => [log.owner, describe(log)])),
      });
      return result;
    });
  }
}
