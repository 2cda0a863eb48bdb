import type {
  InvitePreview,
  JoinRequest,
  LinkRequest,
  LinkResponse,
  Membership,
  NewClubRequest,
  Profile,
  SignedIn,
  VerifyRequest,
} from '@yawstring/contract';
import { MINUTE_MS } from '@yawstring/format';
import { createStore } from 'zustand/vanilla';
import { Backend, Unreachable } from './backend.ts';
import { ClubSpace, countUnsent, keepOnlyRecordsOf } from './clubSpace.ts';
import type { Device, Unsubscribe } from './ports.ts';
import { checkStorageFormat } from './storageFormat.ts';
import { writeUsingReserve } from './storageReserve.ts';
import { ignoreFailure, readJson, writeJson } from './storedJson.ts';

const KEY = 'account';

interface SavedAccount extends Profile {
  clubId: string | undefined;
  /** The last sign-in mail requested on this device. Signing in removes it. */
  pendingLink?: { email: string; expiresAt: number };
}

export interface AccountState {
  /** Absent while signed out. */
  profile?: Profile;
  /** The open club; absent until the account has one. */
  space?: ClubSpace;
  /** The address whose sign-in the server ended, for the Sign-in screen to say so. */
  expiredEmail?: string;
  /** The address of an unexpired sign-in mail that was requested before the app restarted. */
  pendingLinkEmail?: string;
  offersPassword?: boolean;
}

/** Who is signed in on this device, and which of their clubs is open. */
export class Account {
  readonly store = createStore<AccountState>(() => ({}));
  readonly backend: Backend;
  /** The open club's first, then those of the user's other clubs that have something to send. */
  private spaces: ClubSpace[] = [];
  private isMembershipUnconfirmed = false;
  private stopListening: Unsubscribe | undefined;

  constructor(private readonly device: Device) {
    this.backend = new Backend(device, (token) => void ignoreFailure(this.forget(token)));
  }

  /** Opens what this device has stored. It needs no network. */
  async start(): Promise<void> {
    await Promise.all([checkStorageFormat(this.device.storage), this.backend.restoreClock()]);
    this.stopListening = this.device.siblings.onAnnounced(
      KEY,
      () => void ignoreFailure(this.restore()),
    );
    await this.restore();
    if (this.backend.session) void ignoreFailure(this.refreshProfile());
  }

  async stop(): Promise<void> {
    this.stopListening?.();
    await Promise.all(this.spaces.map((space) => space.close()));
  }

  async requestLink(email: string, inviteCode?: string): Promise<void> {
    const json: LinkRequest = { email, invite_code: inviteCode };
    const response = await this.backend.call<LinkResponse>({
      method: 'POST',
      path: '/auth/link',
      json,
    });
    const expiresAt = this.backend.now() + response.expires_in_minutes * MINUTE_MS;
    await ignoreFailure(this.savePendingLink({ email, expiresAt }));
  }

  dismissPendingLink(): void {
    this.store.setState({ pendingLinkEmail: undefined });
    void ignoreFailure(this.savePendingLink(undefined));
  }

  verify(request: VerifyRequest): Promise<void> {
    return this.signInAt('/auth/verify', request);
  }

  signIn(email: string, password: string): Promise<void> {
    return this.signInAt('/auth/sign-in', { email, password });
  }

  async setPassword(password: string): Promise<void> {
    await this.backend.call({ method: 'PUT', path: '/me/password', json: { password } });
    await this.change((saved) => ({ ...saved, user: { ...saved.user, has_password: true } }));
    this.dismissPasswordOffer();
  }

  dismissPasswordOffer(): void {
    this.store.setState({ offersPassword: false });
  }

  createClub(request: NewClubRequest): Promise<Membership> {
    return this.requestMembership('/clubs', request);
  }

  previewInvite(code: string): Promise<InvitePreview> {
    return this.backend.call({ method: 'POST', path: '/clubs/join/preview', json: { code } });
  }

  joinClub(request: JoinRequest): Promise<Membership> {
    return this.requestMembership('/clubs/join', request);
  }

  /** Opens a club that was just created or joined. */
  enterClub(joined: Membership): Promise<void> {
    return this.change((saved) => ({
      ...saved,
      memberships: [...saved.memberships.filter(({ club }) => club.id !== joined.club.id), joined],
      former_clubs: saved.former_clubs?.filter(({ id }) => id !== joined.club.id),
      clubId: joined.club.id,
    }));
  }

  switchClub(clubId: string): Promise<void> {
    return this.change((saved) => ({ ...saved, clubId }));
  }

  async refreshProfile(): Promise<void> {
    const known = this.store.getState().profile;
    const profile = await this.backend.call<Profile>({ method: 'GET', path: '/me' });
    // An answer from before a club was joined must not take that club away again.
    await this.change((saved) =>
      known === this.store.getState().profile ? { ...saved, ...profile } : saved,
    );
  }

  /** Clears the cached records. Unsent writes stay on the device until this account signs in again. */
  async signOut(): Promise<void> {
    void ignoreFailure(this.backend.call({ method: 'POST', path: '/auth/sign-out', json: {} }));
    await this.forget();
  }

  /** Neither route is idempotent, so a retry first checks whether only the response was lost. */
  private async requestMembership(path: string, json: unknown): Promise<Membership> {
    if (this.isMembershipUnconfirmed) {
      const knownClubIds = this.store.getState().profile?.memberships.map(({ club }) => club.id);
      const { memberships } = await this.backend.call<Profile>({ method: 'GET', path: '/me' });
      this.isMembershipUnconfirmed = false;
      const newMembership = memberships.find(({ club }) => !knownClubIds?.includes(club.id));
      if (newMembership) return newMembership;
    }
    try {
      return await this.backend.call({ method: 'POST', path, json });
    } catch (error) {
      this.isMembershipUnconfirmed = error instanceof Unreachable;
      throw error;
    }
  }

  private savePendingLink(pendingLink: SavedAccount['pendingLink']): Promise<void> {
    return this.alone(async () => {
      const saved = await readJson<SavedAccount>(this.device.storage, KEY);
      await writeJson(this.device.storage, KEY, { ...saved, pendingLink });
    });
  }

  private async signInAt(path: string, json: unknown): Promise<void> {
    const { token } = await this.backend.call<SignedIn>({ method: 'POST', path, json });
    const profile = await this.backend.call<Profile>({ method: 'GET', path: '/me', token });
    await this.alone(async () => {
      const { storage, tokenVault } = this.device;
      // The club that was open last may still have writes to send.
      const last = await readJson<Pick<SavedAccount, 'clubId'>>(storage, KEY);
      const saved = { ...profile, clubId: last?.clubId };
      // However far this gets, no user's profile is left beside another's token.
      await tokenVault.clear();
      await writeUsingReserve(storage, [[KEY, JSON.stringify(saved)]]);
      await tokenVault.write(token);
      this.backend.session = { token, userId: profile.user.id };
      await this.show(saved, {
        offersPassword: !profile.user.has_password && profile.memberships.length === 0,
        expiredEmail: undefined,
        pendingLinkEmail: undefined,
      });
    });
    this.device.siblings.announce(KEY);
  }

  private forget(refusedToken?: string): Promise<void> {
    return this.alone(async () => {
      const { storage, tokenVault, siblings } = this.device;
      // A late answer may be about a token that this tab, or another, has since replaced.
      if (refusedToken && refusedToken !== (await tokenVault.read())) return;
      const { profile, space } = this.store.getState();
      await tokenVault.clear();
      this.backend.session = undefined;
      siblings.announce(KEY);
      await this.show(undefined, { expiredEmail: refusedToken && profile?.user.email });
      await writeJson(storage, KEY, { clubId: space?.clubId });
    });
  }

  private async change(edit: (saved: SavedAccount) => SavedAccount): Promise<void> {
    await this.alone(async () => {
      const { profile, space } = this.store.getState();
      // The token differs when another tab has just signed out, or in as someone else.
      if (!profile || (await this.device.tokenVault.read()) !== this.backend.session?.token) return;
      const saved = edit({ ...profile, clubId: space?.clubId });
      await writeJson(this.device.storage, KEY, saved);
      await this.show(saved);
    });
    this.device.siblings.announce(KEY);
  }

  private restore(): Promise<void> {
    return this.alone(async () => {
      const [token, saved] = await Promise.all([
        this.device.tokenVault.read(),
        readJson<SavedAccount>(this.device.storage, KEY),
      ]);
      // The iOS keychain keeps a token after the app and its storage are removed.
      this.backend.session = saved?.user && token ? { token, userId: saved.user.id } : undefined;
      const link = saved?.pendingLink;
      const pendingLinkEmail = link && link.expiresAt > this.backend.now() ? link.email : undefined;
      await this.show(this.backend.session && saved, { pendingLinkEmail });
    });
  }

  private async show(
    saved: SavedAccount | undefined,
    notices: Partial<AccountState> = {},
  ): Promise<void> {
    const previous = this.spaces;
    this.spaces = saved ? await this.spacesFor(saved) : [];
    const [space] = this.spaces;
    for (const each of this.spaces) each.sync.setWatched(each === space);
    this.store.setState({
      ...notices,
      profile: saved && {
        user: saved.user,
        memberships: saved.memberships,
        former_clubs: saved.former_clubs,
      },
      space,
    });
    for (const each of previous) if (!this.spaces.includes(each)) await each.close();
    // This also finishes a sign-out that was cut short, and so does the next start if it fails.
    await ignoreFailure(keepOnlyRecordsOf(this.device, saved));
  }

  private async spacesFor({ user, memberships, clubId }: SavedAccount): Promise<ClubSpace[]> {
    const open = async (membership: Membership) =>
      this.spaces.find((each) => each.userId === user.id && each.clubId === membership.club.id) ??
      ClubSpace.open(
        this.device,
        this.backend,
        user.id,
        membership,
        () => void ignoreFailure(this.refreshProfile()),
      );
    const shown = memberships.find(({ club }) => club.id === clubId) ?? memberships[0];
    const spaces = shown ? [await open(shown)] : [];
    for (const other of memberships) {
      if (other !== shown && (await countUnsent(this.device, user.id, other.club.id)) > 0)
        spaces.push(await open(other));
    }
    return spaces;
  }

  private alone(work: () => Promise<void>): Promise<void> {
    return this.device.siblings.exclusively(KEY, work);
  }
}
