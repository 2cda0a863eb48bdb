import { randomUUID } from 'node:crypto';
import {
  LARGEST_PUSH,
  type Invite,
  type InviteRequest,
  type Member,
  type Membership,
  type NewClubRequest,
  type PullAnswer,
  type PushAnswer,
  type PushItem,
  type PushResult,
  type Row,
  type SignedIn,
  type Table,
} from '@yawstring/contract';
import { toIso } from '@yawstring/format';
import type { Inbox } from './inbox.ts';

export interface Site {
  url: string;
  inbox: Inbox;
}

export const upsert = <T extends Table>(table: T, fields: Partial<Row<T>>): PushItem<T> => ({
  id: randomUUID(),
  table,
  op: 'upsert',
  payload: { id: randomUUID(), updated_at: toIso(Date.now()), ...fields },
});

/** Someone who uses the server through its public API alone. Sample and test data enter this way. */
export class ApiUser {
  token: string | undefined;
  /** Set once they have created or joined a club. */
  member!: Member;

  constructor(
    public site: Site,
    readonly email: string,
  ) {}

  static async signUp(site: Site, email: string, password?: string): Promise<ApiUser> {
    const user = new ApiUser(site, email);
    await user.call('POST', '/auth/link', { email });
    user.token = (
      await user.call<SignedIn>('POST', '/auth/verify', {
        email,
        code: site.inbox.latestTo(email).code,
      })
    ).token;
    if (password) await user.call('PUT', '/me/password', { password });
    return user;
  }

  get clubPath(): string {
    return `/clubs/${this.member.club_id}`;
  }

  async request(
    method: string,
    path: string,
    json?: unknown,
  ): Promise<{ status: number; body: unknown }> {
    const response = await fetch(this.site.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(json !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(json),
    });
    return {
      status: response.status,
      body: await (response.headers.get('content-type')?.includes('json')
        ? response.json()
        : response.text()),
    };
  }

  async call<Answer>(method: string, path: string, json?: unknown): Promise<Answer> {
    const { status, body } = await this.request(method, path, json);
    if (status >= 300)
      throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body as Answer;
  }

  async createClub(details: NewClubRequest): Promise<this> {
    this.member = (await this.call<Membership>('POST', '/clubs', details)).member;
    return this;
  }

  async admit(newcomer: ApiUser, display_name: string, invite: InviteRequest): Promise<ApiUser> {
    const { code } = await this.call<Invite>('POST', `${this.clubPath}/invites`, invite);
    newcomer.member = (
      await newcomer.call<Membership>('POST', '/clubs/join', { code, display_name })
    ).member;
    return newcomer;
  }

  async push(...items: unknown[]): Promise<PushResult[]> {
    return (await this.call<PushAnswer>('POST', `${this.clubPath}/push`, { items })).results;
  }

  /** Pushes any number of items, all of which must be applied. */
  async write(items: PushItem[]): Promise<void> {
    for (let start = 0; start < items.length; start += LARGEST_PUSH) {
      const failed = (await this.push(...items.slice(start, start + LARGEST_PUSH))).find(
        ({ status }) => status !== 'applied',
      );
      if (failed)
        throw new Error(
          `Not applied: ${JSON.stringify([failed, items.find(({ id }) => id === failed.id)])}`,
        );
    }
  }

  pull(since = '', table?: Table): Promise<PullAnswer> {
    return this.call(
      'GET',
      `${this.clubPath}/pull?${new URLSearchParams({ since, ...(table && { table }) })}`,
    );
  }

  /** Every row of a table that this member may see, deleted ones included. */
  async rows<T extends Table>(table: T): Promise<Row<T>[]> {
    const rows = new Map<string, Row<T>>();
    let page: PullAnswer | undefined;
    do {
      page = await this.pull(page?.cursor, table);
      for (const row of page.tables[table] ?? []) rows.set(row.id, row);
    } while (page.more);
    return [...rows.values()];
  }
}
