import { createStore } from 'zustand/vanilla';
import type { Device, Unsubscribe } from './ports.ts';
import { writeUsingReserve } from './storageReserve.ts';

/**
 * A few values that exist nowhere else yet, held in memory and each under its own key, so that a
 * change rewrites little and two tabs never overwrite each other.
 */
export class StoredMap<Value> {
  /** In key order. */
  readonly store = createStore<ReadonlyMap<string, Value>>(() => new Map());

  constructor(
    private readonly device: Device,
    private readonly prefix: string,
  ) {}

  get(key: string): Value | undefined {
    return this.store.getState().get(key);
  }

  values(): Value[] {
    return [...this.store.getState().values()];
  }

  /** Reads the values, and follows other tabs' changes until stopped. */
  async open(): Promise<Unsubscribe> {
    const stop = this.device.siblings.onAnnounced(this.prefix, () => void this.reload());
    await this.reload();
    return stop;
  }

  /** Resolves once the value is stored. Undefined removes it. */
  set(key: string, value: Value | undefined): Promise<void> {
    return this.device.siblings.exclusively(this.prefix, () => this.write([[key, value]]));
  }

  /** Changes values as they stand in storage. One that another tab has removed stays removed. */
  update(keys: string[], change: (value: Value) => Value | undefined): Promise<void> {
    return this.device.siblings.exclusively(this.prefix, async () => {
      const stored = await this.read(keys);
      await this.write(
        stored.map(([key, value]) => [key, value === undefined ? undefined : change(value)]),
      );
    });
  }

  reload(): Promise<void> {
    return this.device.siblings.exclusively(this.prefix, async () => {
      const keys = await this.device.storage.keysUnder(this.prefix);
      this.publish(await this.read(keys.map((key) => key.slice(this.prefix.length))));
    });
  }

  private async read(keys: string[]): Promise<[string, Value | undefined][]> {
    const texts = await this.device.storage.read(keys.map((key) => this.prefix + key));
    return keys.map((key, index) => {
      const text = texts[index];
      return [key, text === undefined ? undefined : (JSON.parse(text) as Value)];
    });
  }

  private async write(entries: [string, Value | undefined][]): Promise<void> {
    const { storage, siblings } = this.device;
    const kept = entries.filter(([, value]) => value !== undefined);
    const gone = entries.filter(([, value]) => value === undefined);
    if (gone.length > 0) await storage.remove(gone.map(([key]) => this.prefix + key));
    if (kept.length > 0)
      await writeUsingReserve(
        storage,
        kept.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
      );
    this.publish([...new Map([...this.store.getState(), ...entries])]);
    siblings.announce(this.prefix);
  }

  private publish(entries: [string, Value | undefined][]): void {
    const present = entries.filter((entry): entry is [string, Value] => entry[1] !== undefined);
    this.store.setState(new Map(present.sort(([a], [b]) => (a < b ? -1 : 1))), true);
  }
}
