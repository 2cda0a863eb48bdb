import type { Club, Flight, Payload, PushItem, Row, Table } from '@yawstring/contract';
import type { ImportAnswers, ImportQuestion, ShownFlight } from '@yawstring/contract/imports';
import { clubDate, HOUR_MS, toIso, toMillis } from '@yawstring/format';
import { derivedId } from '../club/derivedIds.ts';
import { NO_ICAO_CODE } from '../club/newClub.ts';
import { compareText } from '../ordering.ts';
import { applyPayload } from '../writes/applyPayload.ts';
import type { WriteContext } from '../writes/context.ts';
import { decideWrite } from '../writes/decideWrite.ts';
import { referencesOf } from '../writes/references.ts';
import { RowSet } from '../writes/rowSet.ts';
import { keyOf, oncePerText } from './cells.ts';
import { eachWithPauses } from './pauses.ts';
import type { Questions } from './questions.ts';
import type { FlightList, Skipped } from './readFlightList.ts';
import { aircraftRecogniser, personRecogniser, type Recognised } from './recognise.ts';
import type { ListedFlight } from './rowReader.ts';
import { alreadyLogged, type TimedFlight } from './sameFlight.ts';

/** Bounds how long one step of an import holds the club's lock. */
const USUAL_BATCH = 1_000;

/** A listed flight, with the ids of its crew and aircraft. */
export interface PlannedFlight extends TimedFlight, Pick<Flight, 'supervisor_id' | 'aircraft_id'> {
  listed: ListedFlight;
}

/** What the club holds that bears on one batch. */
export interface Held {
  /** The flights that have a planned flight's id, deleted ones too. */
  sameIds: Flight[];
  /** Living flights with one of the batch's pilots on board, around its dates. */
  nearby: TimedFlight[];
}

interface Setting extends WriteContext {
  club: Club;
  importId: string;
  questions: Questions;
}

const upsert = <T extends Table>(table: T, payload: Payload<T>): PushItem<T> => ({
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
  private readonly stamp: string;
  private readonly dayIds: Map<string, string>;
  private readonly placeOf: (written: string) => string | null;

  /** The setting's rows are the club's members, aircraft and flight days. */
  static async of(list: FlightList, setting: Setting): Promise<ImportPlan> {
    const plan = new ImportPlan(list, setting);
    await plan.identify(list.flights);
    plan.flights.sort((a, b) => compareText(a.pilot_id, b.pilot_id));
    return plan;
  }

  private constructor(
    list: FlightList,
    private readonly setting: Setting,
  ) {
    const { club, rows } = setting;
    const days = rows.all('flight_days').filter((day) => !day.deleted && day.state !== 'planned');
    this.dayIds = new Map(days.map((day) => [day.date, day.id]));
    const home = ['', NO_ICAO_CODE, club.airfield_icao, club.name].map(keyOf);
    this.placeOf = oncePerText((place) => (home.includes(keyOf(place)) ? null : place));
    this.stamp = toIso(setting.now);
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
  decide(batch: PlannedFlight[], { sameIds, nearby }: Held): RowSet {
    const { rows } = this.setting;
    const imported = new Set(sameIds.filter((flight) => !wasUndone(flight)).map(({ id }) => id));
    const isOpen = ({ id }: TimedFlight) => !imported.has(id);
    const logged = alreadyLogged(batch.filter(isOpen), nearby.filter(isOpen));
    const context = {
      ...this.setting,
      rows: new RowSet({
        members: rows.all('members'),
        aircraft: rows.all('aircraft'),
        flight_days: rows.all('flight_days'),
        flights: sameIds,
      }),
    };

    const written = new RowSet();
    for (const flight of batch) {
      if (imported.has(flight.id) || logged.has(flight.id)) {
        this.alreadyLogged++;
        continue;
      }
      const verdict = decideWrite(upsert('flights', this.payloadOf(flight)), context);
      if (verdict.status === 'refused') this.skip(flight.listed, verdict.problems[0].message);
      else if (verdict.status === 'superseded') this.alreadyLogged++;
      else {
        this.accepted.push(flight);
        this.add(verdict.revisions[0].after as Flight, written);
      }
    }
    return written;
  }

  /** Call it after the last batch. Newcomers with no flight accepted are not asked about. */
  withdrawUnusedNewcomers(): void {
    for (const { question, used } of this.newcomers.values())
      if (!used) this.setting.questions.withdraw(question);
  }

  /** Newcomers are remembered by id, so that their name in the list survives a rename. */
  answersToRemember(): ImportAnswers {
    const added = [...this.newcomers]
      .filter(([, { used }]) => used)
      .map(([id, { question }]) => [question.key, id]);
    return { ...this.setting.questions.toRemember(), ...Object.fromEntries(added) };
  }

  /** The flight under the names that the club knows. */
  show({ listed, pilot_id, instructor_id, aircraft_id }: PlannedFlight): ShownFlight {
    const { rows } = this.setting;
    return {
      pilot: rows.find('members', pilot_id)?.display_name ?? listed.pilot,
      instructor: rows.find('members', instructor_id)?.display_name ?? null,
      registration: rows.find('aircraft', aircraft_id)?.registration ?? listed.registration,
      launch: listed.launch,
      takeoff_at: listed.takeoff_at,
      landing_at: listed.landing_at,
    };
  }

  private identify(flights: ListedFlight[]): Promise<void> {
    const { rows, questions } = this.setting;
    const person = personRecogniser(flights, rows, questions);
    const aircraft = aircraftRecogniser(flights, rows, questions);
    const ids = new Map<Recognised, string>();
    const lines = new Map<string, number>();

    // Oldest first, so that a newcomer joins on the day of their first flight.
    const inOrder = [...flights].sort((a, b) => compareText(a.takeoff_at, b.takeoff_at));
    return eachWithPauses(inOrder, (listed) => {
      const { takeoff_at, landing_at } = listed;
      let reason: string | undefined;
      const idOf = (found: Recognised) => {
        if ('reason' in found) return (reason ??= found.reason);
        const id = 'id' in found ? found.id : (ids.get(found) ?? this.welcome(found, takeoff_at));
        ids.set(found, id);
        return id;
      };
      const pilot_id = idOf(person(listed.pilot));
      const instructor_id = listed.instructor && idOf(person(listed.instructor));
      const supervisor_id = listed.supervisor && idOf(person(listed.supervisor));
      const aircraft_id = idOf(aircraft(listed.registration));
      // The same row always makes the same flight, however that flight is corrected later.
      const id = derivedId('listed flight', pilot_id, aircraft_id, takeoff_at, landing_at);
      if (lines.has(id)) reason ??= `The same flight as on line ${lines.get(id)}.`;
      if (reason) return this.skip(listed, reason);
      lines.set(id, listed.line);
      this.flights.push({
        id,
        pilot_id,
        instructor_id,
        supervisor_id,
        aircraft_id,
        takeoff_at,
        landing_at,
        listed,
      });
    });
  }

  private welcome(
    { table, fields, question }: Extract<Recognised, { table: Table }>,
    firstFlight: string,
  ): string {
    const { rows, importId, actor } = this.setting;
    const id = derivedId('newcomer', importId, question.key);
    // An import that is run again finds the newcomers of its first run.
    const used = rows.find(table, id) !== undefined;
    if (!this.newcomers.has(id)) this.newcomers.set(id, { question, used });
    if (!used) {
      const joining = table === 'members' && { joined_at: firstFlight };
      const payload = { ...fields, ...joining, id, updated_at: this.stamp };
      rows.put<Table>(table, applyPayload(upsert<Table>(table, payload), undefined, actor));
    }
    return id;
  }

  private add(flight: Flight, written: RowSet): void {
    written.put('flights', flight);
    for (const [table, id] of referencesOf('flights', flight)) {
      const newcomer = this.newcomers.get(id);
      if (!newcomer || newcomer.used) continue;
      newcomer.used = true;
      written.put(table, this.setting.rows.find(table, id) as Row);
    }
  }

  private payloadOf(flight: PlannedFlight): Payload<'flights'> {
    const { listed, ...ids } = flight;
    const { club, importId } = this.setting;
    return {
      updated_at: this.stamp,
      deleted: false,
      day_id: this.dayIds.get(clubDate(listed.takeoff_at, club.time_zone)) ?? null,
      guest_name: listed.guest,
      launch: listed.launch,
      place: this.placeOf(listed.place),
      remarks: listed.remarks,
      import_id: importId,
      ...ids,
    };
  }

  private skip({ line }: ListedFlight, reason: string): void {
    this.skipped.push({ line, reason });
  }
}
