import type { Flight, FlightFiling, Row, Table } from '@yawstring/contract';

// The device keeps rows on shelves, one storage key each, so that a screen reads only what it shows.

/** A shelf's name ends with the table whose rows it holds. */
export type Shelf<T extends Table = Table> = `${string}/${T}`;

export const DIRECTORY_TABLES = ['clubs', 'members', 'aircraft', 'exercises'] as const;
type DirectoryTable = (typeof DIRECTORY_TABLES)[number];
type PilotTable = 'flights' | 'grades' | 'comments' | 'badges';

export const ID_INITIALS = [...'0123456789abcdef'];

export const clubShelf = <T extends DirectoryTable>(table: T): Shelf<T> => `club/${table}`;

export const pilotShelf = <T extends PilotTable>(pilotId: string, table: T): Shelf<T> =>
  `pilot/${pilotId}/${table}` as Shelf<T>;

/** The flight days of the month that a date, or a `YYYY-MM`, lies in. */
export const monthShelf = (date: string): Shelf<'flight_days'> =>
  `month/${date.slice(0, 7)}/flight_days`;

export const dayShelf = (dayId: string): Shelf<'flights'> => `day/${dayId}/flights`;

/** Flights of no flight day, by UTC date: the club's time zone can change. */
export const looseFlightShelf = (utcDate: string): Shelf<'flights'> =>
  `date/${utcDate.slice(0, 10)}/flights`;

// An instructor gathers thousands of flights, so theirs are spread by the flight id's first digit.
const instructorShelf = (instructorId: string, flightId: string): Shelf<'flights'> =>
  `instructor/${instructorId}.${flightId[0]}/flights`;

export const instructorShelves = (instructorId: string): Shelf<'flights'>[] =>
  ID_INITIALS.map((initial) => instructorShelf(instructorId, initial));

export const tableOf = <T extends Table>(shelf: Shelf<T>): T =>
  shelf.slice(shelf.lastIndexOf('/') + 1) as T;

/** The pilot whose summary follows from this shelf, if anyone's does. */
export const summarisedPilot = (shelf: Shelf): string | undefined =>
  /^pilot\/(.+)\/(?:flights|grades)$/.exec(shelf)?.[1];

const flightShelves = (id: string, filing: FlightFiling): Shelf[] => [
  pilotShelf(filing.pilot_id, 'flights'),
  filing.day_id ? dayShelf(filing.day_id) : looseFlightShelf(filing.takeoff_at),
  ...(filing.instructor_id ? [instructorShelf(filing.instructor_id, id)] : []),
];

export function shelvesOf(table: Table, row: Row): Shelf[] {
  if ('pilot_id' in row) return flightShelves(row.id, row);
  if ('student_id' in row) return [pilotShelf(row.student_id, table as PilotTable)];
  return ['date' in row ? monthShelf(row.date) : clubShelf(table as DirectoryTable)];
}

/** Shelves on which an older version of the flight may still lie. */
export const formerShelvesOf = (flight: Flight): Shelf[] =>
  flight.refiled_from.flatMap((filing) => flightShelves(flight.id, filing));
