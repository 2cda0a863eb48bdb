import type { Membership, Profile } from '@yawstring/contract';
import { Unreachable, type Backend } from './backend.ts';
import type { Device, HttpRequest, Unsubscribe } from './ports.ts';
import { Cache } from './records/cache.ts';
import { Records } from './records/records.ts';
import { save, type SaveResult } from './records/save.ts';
import type { Write } from './records/writes.ts';
import { ignoreFailure } from './storedJson.ts';
import { StoredMap } from './storedMap.ts';
import { Outbox } from './sync/outbox.ts';
import { SyncLoop } from './sync/syncLoop.ts';
import { Uploads } from './sync/uploads.ts';

const cachePrefix = (userId: string, clubId: string) => `cache/${userId}/${clubId}/`;

/** Everything that this device holds for one user in one club. */
export class ClubSpace {
  readonly clubId: string;
  readonly cache: Cache;
  readonly outbox: Outbox;
  readonly uploads: Uploads;
  readonly records: Records;
  /** Half-filled forms and last choices. */
  readonly memos: StoredMap<unknown>;
  readonly sync: SyncLoop;
  private stops: Unsubscribe[] = [];

  constructor(
    readonly device: Device,
    readonly backend: Backend,
    readonly userId: string,
    membership: Membership,
    onMembershipEnded: () => void,
  ) {
    this.clubId = membership.club.id;
    const owner = `${userId}/${this.clubId}/`;
    this.cache = new Cache(device, cachePrefix(userId, this.clubId));
    this.outbox = new Outbox(device, `outbox/${owner}`);
    this.uploads = new Uploads(device, `uploads/${owner}`);
    this.memos = new StoredMap(device, `memos/${owner}`);
    this.records = new Records(this.cache, this.outbox, membership);
    this.sync = new SyncLoop(this, onMembershipEnded);
  }

  static async open(...parts: ConstructorParameters<typeof ClubSpace>): Promise<ClubSpace> {
    const space = new ClubSpace(...parts);
    await space.load();
    space.sync.start();
    return space;
  }

  async load(): Promise<void> {
    this.stops = await Promise.all([
      this.cache.open(),
      this.outbox.saves.open(),
      this.uploads.entries.open(),
      this.memos.open(),
    ]);
    // A damaged shelf must not keep the app from opening; the screen that needs it offers a cure.
    await ignoreFailure(this.records.loadQueuedPilots());
  }

  async close(): Promise<void> {
    this.sync.stop();
    for (const stop of this.stops) stop();
    await this.cache.close();
  }

  /** Checks the writes by the club's rules and stores them in the outbox: all of them, or none. */
  save(...writes: Write[]): Promise<SaveResult> {
    return this.device.siblings.exclusively(`save/${this.clubId}`, () => save(this, writes));
  }

  /** Calls one of this club's routes; `path` follows `/clubs/:id`. */
  call<Answer>(request: HttpRequest): Promise<Answer> {
    return this.send({ ...request, path: `/clubs/${this.clubId}${request.path}` });
  }

  /** A slow pass can outlast its user's sign-in, and must not go on under the next user's token. */
  async send<Answer>(request: HttpRequest): Promise<Answer> {
    if (!this.cache.isOpen || this.backend.session?.userId !== this.userId) throw new Unreachable();
    return this.backend.call(request);
  }
}

/** Erases every cache but those of this profile's clubs. */
export async function keepOnlyRecordsOf(
  { storage, siblings }: Device,
  profile: Profile | undefined,
): Promise<void> {
  const keys = await storage.keysUnder('cache/');
  const prefixes = new Set(keys.map((key) => `${key.split('/', 3).join('/')}/`));
  profile?.memberships.forEach(({ club }) =>
    prefixes.delete(cachePrefix(profile.user.id, club.id)),
  );
  for (const prefix of prefixes)
    await siblings.exclusively(prefix, () => Cache.erase(storage, prefix));
}

/** Saves and uploads that this user has yet to send, in one club or in all. */
export async function countUnsent(
  { storage }: Device,
  ...owner: [userId: string] | [userId: string, clubId: string]
): Promise<number> {
  const lists = await Promise.all(
    ['outbox', 'uploads'].map((kind) => storage.keysUnder([kind, ...owner, ''].join('/'))),
  );
  return lists.flat().length;
}
