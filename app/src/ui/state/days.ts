import type { Flight, FlightDay } from '@yawstring/contract';
import { byTakeoff, dayIdFor } from '@yawstring/domain';
import { addDays, getClubDate } from '@yawstring/format';
import { useMemo } from 'react';
import { dayShelf, looseFlightShelf, monthShelf } from '../../application/records/shelves.ts';
import { useClub, useShelves } from './records.ts';

/** The flight day on a date: undefined while it loads, null when there is none. */
export function useDay(date: string): FlightDay | null | undefined {
  const days = useShelves(monthShelf(date));
  return days && (days.find((day) => day.date === date && !day.deleted) ?? null);
}

/** Every flight of a date, earliest first, also those logged by a phone that knew of no flight day. */
export function useFlightsOn(date: string): Flight[] | undefined {
  const { club, zone } = useClub();
  const dayId = useDay(date)?.id ?? dayIdFor(club.id, date);
  const flights = useShelves(
    dayShelf(dayId),
    ...[-1, 0, 1].map((days) => looseFlightShelf(addDays(date, days))),
  );
  return useMemo(
    () =>
      flights
        ?.filter(
          (flight) =>
            !flight.deleted &&
            (flight.day_id !== null || getClubDate(flight.takeoff_at, zone) === date),
        )
        .sort(byTakeoff),
    [flights, zone, date],
  );
}

/** Those of a date's flights that were flown from the home field. */
export function useFlightsOfDay(date: string): Flight[] | undefined {
  const flights = useFlightsOn(date);
  return useMemo(
    () => flights?.filter((flight) => flight.day_id !== null || flight.place === null),
    [flights],
  );
}
