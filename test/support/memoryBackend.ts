import { TABLES } from '@yawstring/contract/terms';
import {
  decideWrite,
  isActiveStudent,
  scopeOf,
  seenBy,
  summarise,
  timelineOf,
} from '@yawstring/domain';

/**
 * The server's stand-in, over a `clubInMemory`. Set `delayMs`, or `fault` to `offline`, `lost answer`,
 * `hotspot` or a status such as 401. Any password signs a member in.
 */
export class MemoryBackend {
  delayMs = 0;
  fault = undefined;
  requests = [];
  #stamps = new Map();
  #receipts = new Map();

  constructor(world, now = () => Date.now()) {
    this.rows = world.rows;
    this.now = now;
  }

  transport = async (request) => {
    this.requests.push(request);
    if (this.delayMs) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    const { fault } = this;
    if (fault === 'offline') throw new Error('No network');
    if (fault === 'hotspot')
      return { status: 401, body: '<html>Log in to the Wi-Fi</html>', serverTime: undefined };
    const body =
      typeof fault === 'number' ? undefined : this.#answer(JSON.parse(JSON.stringify(request)));
    if (fault === 'lost answer') throw new Error('Timed out');
    const serverTime = this.now();
    return body
      ? { status: 200, serverTime, body: JSON.parse(JSON.stringify(body)) }
      : {
          status: fault ?? 404,
          serverTime,
          body: { code: 'failed', message: 'The server said no.' },
        };
  };

  #answer({ path, token, json, query }) {
    const member = this.rows.all('members').find(({ email }) => email === (token ?? json?.email));
    const user = { id: member.user_id, email: member.email, has_password: true };
    const routes = {
      'sign-in': () => ({ token: member.email, user }),
      'sign-out': () => ({}),
      me: () => ({ user, memberships: [{ club: this.rows.all('clubs')[0], member }] }),
      imports: () => ({ imports: [] }),
      invites: () => ({ invites: [] }),
      'deleted-flights': () => ({ deletions: [] }),
      history: (table, id) => {
        const after = this.rows.find(table, id);
        return { events: [{ kind: 'added', member_id: member.id, at: after.updated_at, after }] };
      },
      push: () => ({ results: json.items.map((item) => this.#take(item, member)) }),
      pull: () => this.#pull(query, member),
      'traffic-light': () => ({ students: this.#summaries(), cursor: '', more: false }),
    };
    const [name, ...rest] = path.replace(/^\/(auth\/|clubs\/[^/]+\/)?/, '').split(/[/?]/);
    return routes[name]?.(...rest);
  }

  #take(item, actor) {
    if (!this.#receipts.has(item.id)) {
      const verdict = decideWrite(item, { actor, now: this.now(), rows: this.rows });
      if (verdict.status === 'refused')
        return { id: item.id, status: 'refused', ...verdict.problems[0] };
      for (const { table, after } of verdict.revisions ?? []) this.rows.put(table, after);
      this.#receipts.set(item.id, verdict.status);
    }
    return {
      id: item.id,
      status: this.#receipts.get(item.id),
      row: seenBy(actor, item.table, this.rows.find(item.table, item.payload.id)),
    };
  }

  #pull({ since, table: only }, member) {
    // Rows are replaced, never changed, so each version is stamped when a pull first meets it.
    for (const row of TABLES.flatMap((table) => this.rows.all(table))) {
      if (!this.#stamps.has(row)) this.#stamps.set(row, this.#stamps.size + 1);
    }
    const changed = (table) =>
      this.rows
        .all(table)
        .filter((row) => this.#stamps.get(row) > Number(since))
        .flatMap((row) => seenBy(member, table, row) ?? []);
    return {
      tables: Object.fromEntries((only ? [only] : TABLES).map((table) => [table, changed(table)])),
      cursor: String(this.#stamps.size),
      more: false,
      scope: scopeOf(member),
    };
  }

  #summaries() {
    return this.rows
      .all('members')
      .filter(isActiveStudent)
      .map(({ id }) => ({
        student_id: id,
        summary: summarise(
          timelineOf({
            flights: this.rows.all('flights').filter((row) => row.pilot_id === id),
            grades: this.rows.all('grades').filter((row) => row.student_id === id),
          }),
        ),
      }));
  }
}
