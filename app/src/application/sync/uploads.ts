import type { Problem } from '@yawstring/domain';
import { Declined } from '../backend.ts';
import type { ClubSpace } from '../clubSpace.ts';
import type { Device, HttpRequest } from '../ports.ts';
import { StoredMap } from '../storedMap.ts';
import { retryDelay } from './retryDelays.ts';

export interface Upload {
  /** Also the name of its file. */
  id: string;
  kind: 'track' | 'dictation';
  pilot_id: string;
  flight_id: string | null;
  created_at: string;
  request: HttpRequest;
  attempts: number;
  /** Why it is parked. Its file is kept until its author discards it. */
  problem?: Problem;
  /** The server's answer, which a dictation keeps until its author has reviewed it. */
  answer?: unknown;
}

/** The outbox's files: tracks and recordings. They never hold up a write, nor one another. */
export class Uploads {
  readonly entries: StoredMap<Upload>;
  private readonly dueAt = new Map<string, number>();
  private sending = false;

  constructor(
    private readonly device: Device,
    private readonly prefix: string,
  ) {
    this.entries = new StoredMap(device, prefix);
  }

  waiting(): Upload[] {
    return this.entries.values().filter((upload) => !upload.problem && upload.answer === undefined);
  }

  async add(upload: Omit<Upload, 'attempts'>, bytes: Uint8Array): Promise<void> {
    await this.device.files.write(upload.id, bytes);
    await this.entries.set(upload.id, { ...upload, attempts: 0 });
  }

  retry(id: string): Promise<void> {
    this.dueAt.delete(id);
    return this.entries.update([id], (upload) => ({ ...upload, problem: undefined }));
  }

  async discard(id: string): Promise<void> {
    await this.entries.set(id, undefined);
    await this.device.files.remove(id);
  }

  async sendDue(space: ClubSpace): Promise<void> {
    const isDue = ({ id, kind, flight_id }: Upload) =>
      (this.dueAt.get(id) ?? 0) <= this.device.now() &&
      !(kind === 'track' && space.outbox.waiting.some((item) => item.payload.id === flight_id));
    const nextDue = () => (space.cache.isOpen ? this.waiting().find(isDue) : undefined);
    if (this.sending || !nextDue()) return;
    this.sending = true;
    await this.device.siblings
      .exclusively(`sending ${this.prefix}`, async () => {
        await this.entries.reload();
        for (let upload = nextDue(); upload; upload = nextDue()) await this.send(space, upload);
      })
      .finally(() => (this.sending = false));
  }

  private async send(space: ClubSpace, { id, kind, request, attempts }: Upload): Promise<void> {
    try {
      const answer = await space.send(request);
      await (kind === 'dictation'
        ? this.entries.update([id], (upload) => ({ ...upload, answer }))
        : this.discard(id));
    } catch (error) {
      const problem =
        error instanceof Declined && error.isFinal
          ? { code: error.code, message: error.message }
          : undefined;
      this.dueAt.set(id, this.device.now() + retryDelay(attempts + 1));
      await this.entries.update([id], (upload) => ({ ...upload, attempts: attempts + 1, problem }));
    }
  }
}
