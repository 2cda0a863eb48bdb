import { LARGE_CLUB_STUDENTS } from '@yawstring/contract/terms';
import { instructs, isActiveStudent } from '@yawstring/domain';
import { createStore } from 'zustand/vanilla';
import { Declined, Unreachable } from '../backend.ts';
import type { ClubSpace } from '../clubSpace.ts';
import type { Unsubscribe } from '../ports.ts';
import { setReserveAside } from '../storageReserve.ts';
import { ignoreFailure } from '../storedJson.ts';
import { fetchSummaries, pullRows } from './pullRows.ts';
import { pushWrites } from './pushWrites.ts';
import { reassessParkedItems } from './reassessParkedItems.ts';
import { retryDelay } from './retryDelays.ts';
import { keepSentWrites } from './sentWrites.ts';

const POLL_MS = 5_000;

export type PassOutcome = 'synced' | 'unreachable' | 'storage_failed' | 'not_a_member';

export interface SyncState {
  /** How the last pass ended; absent before the first has. */
  outcome?: PassOutcome;
  /** The share done of a download from the start. */
  progress?: number;
}

/** Runs one pass at a time (push, pull, then tracks and audio) and decides when the next is due. */
export class SyncLoop {
  readonly store = createStore<SyncState>(() => ({}));
  private hasServerSummaries = false;
  private isWatched = true;
  private failures = 0;
  private running = false;
  private wantedAgain = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private stopListening: Unsubscribe | undefined;

  constructor(
    private readonly space: ClubSpace,
    private readonly onMembershipEnded: () => void,
  ) {}

  start(): void {
    this.stopListening = this.space.device.presence.onChange(this.now);
    this.now();
  }

  stop(): void {
    this.stopListening?.();
    this.stopListening = undefined;
    clearTimeout(this.timer);
  }

  /** A club that is not on the screen syncs only until it has nothing left to send. */
  setWatched(watched: boolean): void {
    if (watched && !this.isWatched) this.now();
    this.isWatched = watched;
  }

  /** Asks for a pass at once, without waiting for it. */
  readonly now = (): void => {
    if (this.running) this.wantedAgain = true;
    else this.runIn(0);
  };

  async pass(): Promise<PassOutcome> {
    const outcome = await this.alone(() => this.exchange().then(() => 'synced' as const, classify));
    const state = this.store.getState();
    if (state.outcome !== outcome || state.progress !== undefined)
      this.store.setState({ outcome, progress: undefined });
    if (outcome === 'not_a_member') {
      await ignoreFailure(this.space.cache.reset());
      this.onMembershipEnded();
    }
    return outcome;
  }

  /** Drops the device's copy of the records and fetches it anew. It fails while that cannot be done. */
  async startOver(): Promise<void> {
    await this.space.send({ method: 'GET', path: '/health' });
    await this.alone(() => this.space.cache.reset());
    this.now();
  }

  private alone<Result>(work: () => Promise<Result>): Promise<Result> {
    const { device, userId, clubId } = this.space;
    return device.siblings.exclusively(`sync/${userId}/${clubId}`, work);
  }

  private async exchange(): Promise<void> {
    const { space } = this;
    await space.cache.catchUp();
    const taken = await pushWrites(space);
    const { position } = space.cache;
    const pull = () => pullRows(space, (progress) => this.store.setState({ progress }));
    await pull();
    // A cache that was closed meanwhile has filed nothing, so the items must stay.
    if (!space.cache.isOpen) return;
    if (taken.length > 0) {
      await ignoreFailure(keepSentWrites(space, taken));
      await space.outbox.remove(taken.map(({ id }) => id));
      await ignoreFailure(setReserveAside(space.device.storage));
    }
    if (space.cache.position !== position) await reassessParkedItems(space);

    if (!this.hasServerSummaries && position && this.listsLargeClub()) {
      await fetchSummaries(space);
      // The server's pages may already know of rows that the cache lacks.
      await pull();
    }
    this.hasServerSummaries = true;
  }

  private listsLargeClub(): boolean {
    const { me, members } = this.space.records.directory();
    return instructs(me) && members.filter(isActiveStudent).length > LARGE_CLUB_STUDENTS;
  }

  private runIn(delay: number): void {
    clearTimeout(this.timer);
    if (this.stopListening) this.timer = setTimeout(() => void this.run(), delay);
  }

  private async run(): Promise<void> {
    const { space } = this;
    [this.running, this.wantedAgain] = [true, false];
    const synced = (await this.pass()) === 'synced';
    this.running = false;
    this.failures = synced ? 0 : this.failures + 1;
    // A transcription can take a minute, so uploads run beside the next passes.
    if (synced && this.stopListening) void ignoreFailure(space.uploads.sendDue(space));

    const hasWork = space.outbox.waiting.length > 0 || space.uploads.waiting().length > 0;
    if (this.wantedAgain) this.runIn(0);
    else if (hasWork || (this.isWatched && space.device.presence.isInForeground()))
      this.runIn(synced ? POLL_MS : retryDelay(this.failures));
  }
}

function classify(error: unknown): PassOutcome {
  if (error instanceof Declined)
    return error.code === 'not_a_member' ? 'not_a_member' : 'unreachable';
  return error instanceof Unreachable ? 'unreachable' : 'storage_failed';
}
