import { ignoreFailure } from '../storedJson.ts';
import type { Reading, Recorder, Sound } from './microphone.ts';

export const LONGEST_TAKE_MS = 180_000;
/** Anything shorter is a double tap, and Android leaves no readable file of it. */
const SHORTEST_TAKE_MS = 400;
const TICK_MS = 100;

export type Ending =
  | { kind: 'stopped' | 'cancelled' | 'time_up'; sound: Sound }
  | { kind: 'denied' | 'failed' | 'too_short' };

interface Listeners {
  onReading(reading: Reading): void;
  /** Answers whether all that was spoken is safe. */
  onEnd(ending: Ending): Promise<boolean>;
}

/** One recording from tap to end. However many things end it, it ends once. */
export class Take {
  private timer: ReturnType<typeof setInterval> | undefined;
  private millis = 0;
  private ended: Promise<boolean> | undefined;

  constructor(
    private readonly recorder: Recorder,
    private readonly listeners: Listeners,
  ) {}

  get hasBegun(): boolean {
    return this.timer !== undefined;
  }

  async begin(): Promise<void> {
    const allowed = await this.recorder.start().catch(() => undefined);
    if (!allowed)
      this.ended ??= this.listeners.onEnd({ kind: allowed === false ? 'denied' : 'failed' });
    // It was ended while the permission dialog was open.
    else if (this.ended) await ignoreFailure(this.recorder.stop());
    else this.timer = setInterval(() => this.tick(), TICK_MS);
  }

  end(kind: 'stopped' | 'cancelled' | 'time_up' = 'stopped'): Promise<boolean> {
    clearInterval(this.timer);
    const collect = async (): Promise<Ending> => {
      const sound = this.hasBegun ? await this.recorder.stop().catch(() => undefined) : undefined;
      if (this.millis < SHORTEST_TAKE_MS) return { kind: 'too_short' };
      return sound ? { kind, sound } : { kind: 'failed' };
    };
    return (this.ended ??= collect().then(this.listeners.onEnd));
  }

  private tick(): void {
    const reading = this.recorder.read();
    // The recorder's clock starts over when the system takes the microphone away.
    if (reading.millis === 0 && this.millis > 0) return void this.end();
    this.millis = reading.millis;
    this.listeners.onReading(reading);
    if (this.millis >= LONGEST_TAKE_MS) void this.end('time_up');
  }
}
