import type { PushItem, Row } from '@yawstring/contract';
import type { Problem } from '@yawstring/domain';
import type { Device } from '../ports.ts';
import type { Shelf } from '../records/shelves.ts';
import { StoredMap } from '../storedMap.ts';

export interface OutboxItem extends PushItem {
  attempts: number;
  author_id: string;
  /** The row that was edited, so that the write can be shown even when the cache is gone. */
  before?: Row;
  /** Where the row lay before the write, and where it lies after. */
  shelves: Shelf[];
  /** Why the item is parked. It then waits for its author, and holds up nothing else. */
  problem?: Problem;
}

/** Writes that the cache does not show yet. The items of one save share a key, so a save is stored whole. */
export class Outbox {
  readonly saves: StoredMap<OutboxItem[]>;
  /** In the order of saving. */
  waiting: OutboxItem[] = [];
  parked: OutboxItem[] = [];
  private lastNumber = 0;

  constructor(
    private readonly device: Device,
    prefix: string,
  ) {
    this.saves = new StoredMap(device, prefix);
    this.saves.store.subscribe((saves) => {
      const items = [...saves.values()].flat();
      this.waiting = items.filter((item) => !item.problem);
      this.parked = items.filter((item) => item.problem);
      this.lastNumber = Math.max(this.lastNumber, parseInt([...saves.keys()].at(-1) ?? '0', 10));
    });
  }

  async add(items: OutboxItem[]): Promise<void> {
    if (!items[0]) return;
    // The time orders two tabs' saves; counting on keeps the order when the clock is set back.
    this.lastNumber = Math.max(this.lastNumber + 1, this.device.now());
    await this.saves.set(`${String(this.lastNumber).padStart(15, '0')}.${items[0].id}`, items);
  }

  /** Queues items ahead of every save, in the order of their names. */
  putFirst(name: string, items: OutboxItem[] | undefined): Promise<void> {
    return this.saves.set(`0.${name}`, items);
  }

  /** Replaces each named item with what `change` makes of it; undefined removes it. */
  async update(
    ids: Iterable<string>,
    change: (item: OutboxItem) => OutboxItem | undefined,
  ): Promise<void> {
    const wanted = new Set(ids);
    const keys = [...this.saves.store.getState()]
      .filter(([, items]) => items.some((item) => wanted.has(item.id)))
      .map(([key]) => key);
    if (keys.length === 0) return;
    await this.saves.update(keys, (items) => {
      const left = items.flatMap((item) => (wanted.has(item.id) ? (change(item) ?? []) : item));
      return left.length > 0 ? left : undefined;
    });
  }

  remove(ids: Iterable<string>): Promise<void> {
    return this.update(ids, () => undefined);
  }
}
