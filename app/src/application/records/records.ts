import type {
  Aircraft,
  Club,
  Exercise,
  Member,
  Membership,
  Row,
  StudentSummary,
  Table,
} from '@yawstring/contract';
import {
  applyPayload,
  compareNaturally,
  EMPTY_SUMMARY,
  RowSet,
  summarise,
  syllabusOf,
  timelineOf,
  type Timeline,
} from '@yawstring/domain';
import type { Unsubscribe } from '../ports.ts';
import type { Outbox } from '../sync/outbox.ts';
import type { Cache } from './cache.ts';
import {
  clubShelf,
  pilotShelf,
  shelvesOf,
  summarisedPilot,
  tableOf,
  type Shelf,
} from './shelves.ts';

/** The club's small tables, which are always in memory. The lists are sorted and hold nothing deleted. */
export interface Directory {
  club: Club;
  me: Member;
  members: Member[];
  aircraft: Aircraft[];
  syllabus: Exercise[];
  /** Finds any of them by id, deleted and archived ones too. */
  rows: RowSet;
}

/**
 * What screens read: the cache, with the outbox's waiting writes laid over it. A pull therefore
 * never overwrites a queued edit. Results keep their identity until their rows change.
 */
export class Records {
  private readonly results = new Map<string, { inputs: unknown[]; value: unknown }>();

  constructor(
    private readonly cache: Cache,
    private readonly outbox: Outbox,
    private readonly membership: Membership,
  ) {
    outbox.saves.store.subscribe(() => void this.loadQueuedPilots());
  }

  readonly subscribe = (listener: () => void): Unsubscribe => {
    const stops = [
      this.cache.store.subscribe(listener),
      this.outbox.saves.store.subscribe(listener),
    ];
    return () => stops.forEach((stop) => stop());
  };

  /** A shelf's rows, deleted ones included; undefined until the shelf is loaded. */
  peek<T extends Table>(shelf: Shelf<T>): Row<T>[] | undefined {
    const stored = this.cache.store.getState().shelves.get(shelf);
    if (!stored) return undefined;
    const { waiting } = this.outbox;
    const queued = this.memoize(`queued ${shelf}`, [stored, waiting], () => {
      const items = waiting.filter((item) => item.table === tableOf(shelf));
      const ids = new Set(
        items.filter((item) => item.shelves.includes(shelf)).map((item) => item.payload.id),
      );
      return items.filter(({ payload }) => ids.has(payload.id) || stored.has(payload.id));
    });
    // Keyed by item id, because a failed push replaces the items without changing their payloads.
    return this.memoize(shelf, [stored, ...queued.map((item) => item.id)], () => {
      const edited = new Map<string, Row>();
      for (const item of queued) {
        const { id } = item.payload;
        edited.set(
          id,
          applyPayload(item, edited.get(id) ?? stored.get(id) ?? item.before, {
            id: item.author_id,
            club_id: this.membership.club.id,
          }),
        );
      }
      const editedRows = [...edited.values()].filter((row) =>
        shelvesOf(tableOf(shelf), row).includes(shelf),
      );
      return [
        ...[...stored.values()].filter((row) => !edited.has(row.id)),
        ...editedRows,
      ] as Row<T>[];
    });
  }

  async read<T extends Table>(...shelves: Shelf<T>[]): Promise<Row<T>[]> {
    await this.cache.load(shelves);
    return shelves.flatMap((shelf) => this.peek<T>(shelf) ?? []);
  }

  directory(): Directory {
    const tables = {
      clubs: this.peek(clubShelf('clubs')),
      members: this.peek(clubShelf('members')),
      aircraft: this.peek(clubShelf('aircraft')),
      exercises: this.peek(clubShelf('exercises')),
    };
    return this.memoize('directory', Object.values(tables), () => {
      const { clubs = [], members = [], aircraft = [], exercises = [] } = tables;
      return {
        // Until the first pull, the sign-in's answer is all that is known.
        club: clubs[0] ?? this.membership.club,
        me:
          members.find((member) => member.user_id === this.membership.member.user_id) ??
          this.membership.member,
        members: members
          .filter((row) => !row.deleted)
          .sort((a, b) => compareNaturally(a.display_name, b.display_name)),
        aircraft: aircraft
          .filter((row) => !row.deleted)
          .sort((a, b) => b.seats - a.seats || compareNaturally(a.registration, b.registration)),
        syllabus: syllabusOf(exercises),
        rows: new RowSet(tables),
      };
    });
  }

  /** Undefined until the pilot's flights and grades are loaded. */
  timeline(pilotId: string): Timeline | undefined {
    const flights = this.peek(pilotShelf(pilotId, 'flights'));
    const grades = this.peek(pilotShelf(pilotId, 'grades'));
    return (
      flights &&
      grades &&
      this.memoize(`timeline ${pilotId}`, [flights, grades], () => timelineOf({ flights, grades }))
    );
  }

  /** Every pilot's summary, without reading the history of any who has no write waiting. */
  summaries(): (pilotId: string) => StudentSummary {
    const { summaries, position } = this.cache.store.getState();
    const pilotIds = position?.complete ? this.queuedPilots() : [];
    const fresh = pilotIds.map((id) => {
      const timeline = this.timeline(id);
      return timeline && this.memoize(`summary ${id}`, [timeline], () => summarise(timeline));
    });
    return this.memoize(
      'summaries',
      [summaries, ...fresh],
      () => (id) => fresh[pilotIds.indexOf(id)] ?? summaries[id] ?? EMPTY_SUMMARY,
    );
  }

  /** The months that have flight days, latest first. */
  months(): string[] {
    const { position } = this.cache;
    const { waiting } = this.outbox;
    return this.memoize('months', [position, waiting], () => {
      const queued = waiting.flatMap(({ payload }) =>
        'date' in payload && payload.date ? payload.date.slice(0, 7) : [],
      );
      return [...new Set([...(position?.months ?? []), ...queued])].sort().reverse();
    });
  }

  loadQueuedPilots(): Promise<void> {
    return this.cache.load(
      this.queuedPilots().flatMap((id) => [pilotShelf(id, 'flights'), pilotShelf(id, 'grades')]),
    );
  }

  private queuedPilots(): string[] {
    const { waiting } = this.outbox;
    return this.memoize('queued pilots', [waiting], () => [
      ...new Set(
        waiting.flatMap((item) => item.shelves).flatMap((shelf) => summarisedPilot(shelf) ?? []),
      ),
    ]);
  }

  private memoize<Value>(name: string, inputs: unknown[], compute: () => Value): Value {
    let last = this.results.get(name);
    if (
      last?.inputs.length !== inputs.length ||
      last.inputs.some((input, index) => input !== inputs[index])
    ) {
      this.results.set(name, (last = { inputs, value: compute() }));
    }
    return last.value as Value;
  }
}
