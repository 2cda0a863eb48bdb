import type { Flight } from '@yawstring/contract';
import { flightRights, survivorOf, type FlightRights } from '@yawstring/domain';
import { getClubDate } from '@yawstring/format';
import { useRoutes } from '../../navigation/routes.ts';
import { useSpace } from '../../state/app.ts';
import { useDay } from '../../state/days.ts';
import { useClub, usePilotRecord, useRecords, type PilotRecord } from '../../state/records.ts';

/** A flight with what this member may do to it: undefined while it loads, null when there is none. */
export function useFlight(
  pilotId: string,
  flightId: string,
): { flight: Flight; rights: FlightRights; record: PilotRecord } | null | undefined {
  const { me, zone, today } = useClub();
  const record = usePilotRecord(pilotId);
  const flight = survivorOf(flightId, (id) => record?.flights.find((each) => each.id === id));
  const day = useDay(flight ? getClubDate(flight.takeoff_at, zone) : today);
  if (!record || day === undefined) return undefined;
  if (!flight) return null;
  const graded = record.grades.some((grade) => grade.flight_id === flight.id && !grade.deleted);
  return {
    flight,
    record,
    rights: flightRights(me, flight, { day: day?.id === flight.day_id ? day : undefined, graded }),
  };
}

export function useOpenFlight(): (flight: Flight) => void {
  const routes = useRoutes();
  return (flight) => routes.navigate('Flight', { pilotId: flight.pilot_id, flightId: flight.id });
}

export function useIsUnsent(flightId: string): boolean {
  const { outbox } = useSpace();
  return useRecords(() => outbox.waiting.some((item) => item.payload.id === flightId));
}
