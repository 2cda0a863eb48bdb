import type { Flight, LaunchMethod } from '@yawstring/contract';
import { byTakeoff, groupBy, tallyOf, type Tally } from '@yawstring/domain';
import { getClubDate } from '@yawstring/format';
import { periodsUntil, type PeriodName } from './periods.ts';

export interface LogbookFilter {
  period: PeriodName;
  aircraftId: string | null;
  launch: LaunchMethod | null;
}

export const NO_FILTER: LogbookFilter = { period: 'all', aircraftId: null, launch: null };

export interface LogbookLine {
  flight: Flight;
  /** On the first line of each day. */
  heading?: { date: string; tally: Tally };
  endsDay: boolean;
}

/** The flights that pass the filter, latest first and grouped by the club's days. */
export function logbookLines(
  flights: Flight[],
  { period, aircraftId, launch }: LogbookFilter,
  zone: string,
  today: string,
): LogbookLine[] {
  const { from = '', to = '9' } = periodsUntil(today)[period];
  const wanted = flights.filter(
    (flight) =>
      !flight.deleted &&
      (!aircraftId || flight.aircraft_id === aircraftId) &&
      (!launch || flight.launch === launch),
  );
  const days = [
    ...groupBy(wanted.sort(byTakeoff).reverse(), (flight) => getClubDate(flight.takeoff_at, zone)),
  ];
  return days
    .filter(([date]) => date >= from && date <= to)
    .flatMap(([date, flown]) =>
      flown.map((flight, index) => ({
        flight,
        heading: index === 0 ? { date, tally: tallyOf(flown) } : undefined,
        endsDay: index === flown.length - 1,
      })),
    );
}
