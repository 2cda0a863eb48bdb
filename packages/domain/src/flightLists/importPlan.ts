import type { Club, Flight, Payload, PushItem, Row, Table } from '@yawstring/contract';
import type { ImportAnswers, ImportQuestion, ShownFlight } from '@yawstring/contract/imports';
import { getClubDate, HOUR_MS, toIso, toMillis } from '@yawstring/format';
import { derivedId } from '../club/derivedIds.ts';
import { NO_ICAO_CODE } from '../club/newClub.ts';
import { compareText, groupBy } from '../ordering.ts';
import { applyPayload } from '../writes/applyPayload.ts';
import type { WriteContext } from '../writes/context.ts';
import { decideWrite } from '../writes/decideWrite.ts';
import { referencesOf } from '../writes/references.ts';
import { RowSet } from '../writes/rowSet.ts';
import { keyOf, oncePerText } from './cells.ts';
import { forEachNonBlocking } from './forEachNonBlocking.ts';
import type { Questions } from './questions.ts';
import type { FlightList, Skipped } from './readFlightList.ts';
import { aircraftRecogniser, personRecogniser, type Recognised } from './recognise.ts';
import type { ListedFlight } from './rowReader.ts';
import { alreadyLogged, type TimedFlight } from './sameFlight.ts';

/** Bounds how long one step of an import holds the club's lock. */
const USUAL_BATCH = 1_000;

/** A listed flight, with the ids of its crew and aircraft. */
export interface PlannedFlight extends TimedFlight, Pick<Flight, 'supervisor_id' | 'aircraft_id'> {
  landing_at: string;
  /** The ids that an earlier import gave it, before its pilot's records were merged. */
  formerIds: string[];
  listed: ListedFlight;
}

/** What the club holds that bears on one batch. */
export interface Held {
  /** The flights that have a planned flight's `id` or one of its `formerIds`, deleted ones too. */
  sameIds: Flight[];
  /** Living flights with one of the batch's pilots on board, around its dates. */
  nearby: TimedFlight[];
}

interface ImportContext extends WriteContext {
  club: Club;
  importId: string;
  questions: Questions;
}

const createUpsert = <T extends Table>(table: T, payload: Payload<T>): PushItem<T> => ({
  id: payload.id,
  table,
  op: 'upsert',
  payload,
});

/** An undo clears `import_id`. A flight that somebody deleted keeps it, and must stay deleted. */
const wasUndone = (flight: Flight) => flight.deleted && flight.import_id === null;

/** Decides what becomes of each row of a list. The preview and the import both run it. */
export class ImportPlan {
  readonly skipped: Skipped[];
  readonly accepted: PlannedFlight[] = [];
  alreadyLogged = 0;
  /** By pilot and takeoff, so that each pilot's record changes in as few steps as can be. */
  readonly flights: PlannedFlight[] = [];
  private readonly newcomers = new Map<string, { question: ImportQuestion; used: boolean }>();
  private readonly updatedAt: string;
  private readonly dayIds: Map<string, string>;
  private readonly placeOf: (written: string) => string | null;

  /** `context.rows` must contain the club's members, aircraft and flight days. */
  static async create(list: FlightList, context: ImportContext): Promise<ImportPlan> {
    const plan = new ImportPlan(list, context);
    await plan.resolveFlights(list.flights);
    plan.flights.sort((a, b) => compareText(a.pilot_id, b.pilot_id));
    return plan;
  }

  private constructor(
    list: FlightList,
    private readonly context: ImportContext,
  ) {
    const { club, rows } = context;
    const days = rows.all('flight_days').filter((day) => !day.deleted && day.state !== 'planned');
    this.dayIds = new Map(days.map((day) => [day.date, day.id]));
    const home = ['', NO_ICAO_CODE, club.airfield_icao, club.name].map(keyOf);
    this.placeOf = oncePerText((place) => (home.includes(keyOf(place)) ? null : place));
    this.updatedAt = toIso(context.now);
    this.skipped = [...list.skipped];
  }

  /** A run of circuits stays in one batch, where its flights compete for the logged ones. */
  *batches(): Iterable<PlannedFlight[]> {
    let batch: PlannedFlight[] = [];
    for (const flight of this.flights) {
      const last = batch.at(-1);
      const followsClosely = () =>
        last?.pilot_id === flight.pilot_id &&
        toMillis(flight.takeoff_at) - toMillis(last.listed.landing_at) < HOUR_MS;
      if (batch.length >= 2 * USUAL_BATCH || (batch.length >= USUAL_BATCH && !followsClosely())) {
        yield batch;
        batch = [];
      }
      batch.push(flight);
    }
    if (batch.length > 0) yield batch;
  }

  /** The rows to write for a batch: its new flights, and the newcomers first seen on them. */
  planBatch(batch: PlannedFlight[], { sameIds, nearby }: Held): RowSet {
    const { club, rows, importId } = this.context;
    const imported = new Set(sameIds.filter((flight) => !wasUndone(flight)).map(({ id }) => id));
    const isImported = ({ id, formerIds }: PlannedFlight) =>
      imported.has(id) || formerIds.some((formerId) => imported.has(formerId));
    const logged = alreadyLogged(
      batch.filter((flight) => !isImported(flight)),
      nearby.filter(({ id }) => !imported.has(id)),
    );
    const writeContext = {
      ...this.context,
      rows: new RowSet({
        clubs: [club],
        members: rows.all('members'),
        aircraft: rows.all('aircraft'),
        flight_days: rows.all('flight_days'),
        flights: sameIds,
      }),
    };

    const written = new RowSet();
    for (const flight of batch) {
      if (isImported(flight) || logged.has(flight.id)) {
        this.alreadyLogged++;
        continue;
      }
      const verdict = decideWrite(createUpsert('flights', this.buildPayload(flight)), writeContext);
      if (verdict.status === 'refused') this.skip(flight.listed, verdict.problems[0].message);
      else if (verdict.status === 'superseded') this.alreadyLogged++;
      else {
        this.accepted.push(flight);
        this.add({ ...(verdict.revisions[0].after as Flight), import_id: importId }, written);
      }
    }
    return written;
  }

  /** Call it after the last batch. Newcomers with no flight accepted are not asked about. */
  withdrawUnusedNewcomers(): void {
    for (const { question, used } of this.newcomers.values())
      if (!used) this.context.questions.withdraw(question);
  }

  /** Newcomers are remembered by id, so that their name in the list survives a rename. */
  answersToRemember(): ImportAnswers {
    const added = [...this.newcomers]
      .filter(([, { used }]) => used)
      .map(([id, { question }]) => [question.key, id]);
    return { ...this.context.questions.toRemember(), ...Object.fromEntries(added) };
  }

  /** The flight under the names that the club knows. */
  show({ listed, pilot_id, instructor_id, aircraft_id }: PlannedFlight): ShownFlight {
    const { rows } = this.context;
    return {
      pilot: rows.find('members', pilot_id)?.display_name ?? listed.pilot,
      instructor: rows.find('members', instructor_id)?.display_name ?? null,
      registration: rows.find('aircraft', aircraft_id)?.registration ?? listed.registration,
      launch: listed.launch,
      takeoff_at: listed.takeoff_at,
      landing_at: listed.landing_at,
    };
  }

  private resolveFlights(flights: ListedFlight[]): Promise<void> {
    const { rows, questions } = this.context;
    const matchPerson = personRecogniser(flights, rows, questions);
    const matchAircraft = aircraftRecogniser(flights, rows, questions);
    const membersBySurvivorId = groupBy(rows.all('members'), ({ merged_into }) => merged_into);
    const newRowIds = new Map<Recognised, string>();
    const lineByFlightId = new Map<string, number>();

    // Ascending by takeoff, so that a new member's `joined_at` is their first takeoff.
    const sortedFlights = [...flights].sort((a, b) => compareText(a.takeoff_at, b.takeoff_at));
    return forEachNonBlocking(sortedFlights, (listed) => {
      const { takeoff_at, landing_at } = listed;
      let skipReason: string | undefined;
      const resolveId = (match: Recognised): string => {
        if ('id' in match) return match.id;
        if ('reason' in match) {
          skipReason ??= match.reason;
          return '';
        }
        const id = newRowIds.get(match) ?? this.registerNewRow(match, takeoff_at);
        newRowIds.set(match, id);
        return id;
      };
      const pilot_id = resolveId(matchPerson(listed.pilot));
      const instructor_id = listed.instructor && resolveId(matchPerson(listed.instructor));
      const supervisor_id = listed.supervisor && resolveId(matchPerson(listed.supervisor));
      const aircraft_id = resolveId(matchAircraft(listed.registration));
      if (skipReason) return this.skip(listed, skipReason);

      // A deterministic id makes a repeated import idempotent, even after the flight is edited.
      const deriveFlightId = (pilotId: string) =>
        derivedId('listed flight', pilotId, aircraft_id, takeoff_at, landing_at);
      const id = deriveFlightId(pilot_id);
      const duplicateLine = lineByFlightId.get(id);
      if (duplicateLine) return this.skip(listed, `The same flight as on line ${duplicateLine}.`);
      lineByFlightId.set(id, listed.line);
      this.flights.push({
        id,
        pilot_id,
        instructor_id,
        supervisor_id,
        aircraft_id,
        takeoff_at,
        landing_at,
        formerIds: (membersBySurvivorId.get(pilot_id) ?? []).map((member) =>
          deriveFlightId(member.id),
        ),
        listed,
      });
    });
  }

  /** Adds a new member or aircraft to `context.rows`, and returns its id. */
  private registerNewRow(
    { table, fields, question }: Extract<Recognised, { table: Table }>,
    firstTakeoffAt: string,
  ): string {
    const { rows, importId, actor } = this.context;
    const id = derivedId('newcomer', importId, question.key);
    // A resumed import finds the rows that its first run stored.
    const isStored = rows.find(table, id) !== undefined;
    if (!this.newcomers.has(id)) this.newcomers.set(id, { question, used: isStored });
    if (!isStored) {
      const memberFields = table === 'members' ? { joined_at: firstTakeoffAt } : {};
      const payload = { ...fields, ...memberFields, id, updated_at: this.updatedAt };
      rows.put<Table>(table, applyPayload(createUpsert<Table>(table, payload), undefined, actor));
    }
    return id;
  }

  private add(flight: Flight, written: RowSet): void {
    written.put('flights', flight);
    for (const [table, id] of referencesOf('flights', flight)) {
      const newcomer = this.newcomers.get(id);
      if (!newcomer || newcomer.used) continue;
      newcomer.used = true;
      written.put(table, this.context.rows.find(table, id) as Row);
    }
  }

  private buildPayload(flight: PlannedFlight): Payload<'flights'> {
    const { listed, formerIds, ...plannedFields } = flight;
    const { club } = this.context;
    return {
      updated_at: this.updatedAt,
      deleted: false,
      day_id: this.dayIds.get(getClubDate(listed.takeoff_at, club.time_zone)) ?? null,
      guest_name: listed.guest,
      launch: listed.launch,
      place: this.placeOf(listed.place),
      remarks: listed.remarks,
      ...plannedFields,
    };
  }

  private skip({ line }: ListedFlight, reason: string): void {
    this.skipped.push({ line, reason });
  }
}
