import type { Flight, Member } from '@yawstring/contract';
import { instructs, type Overlap } from '@yawstring/domain';
import type { useRoutes } from '../../navigation/routes.ts';
import type { ClubView } from '../../state/records.ts';

type Routes = ReturnType<typeof useRoutes>;

/** `relaunchedId` is the member or aircraft whose next launch shows that `flight` has landed. */
export const askForLanding = (routes: Routes, flight: Flight, relaunchedId?: string): void =>
  routes.navigate('EditFlight', {
    pilotId: flight.pilot_id,
    flightId: flight.id,
    asks: 'landing',
    ...(relaunchedId && { relaunchedId }),
  });

export function describeMissingLanding({ rows }: ClubView, relaunchedId?: string): string {
  const name =
    rows.find('members', relaunchedId)?.display_name ??
    rows.find('aircraft', relaunchedId)?.registration;
  return name
    ? `${name} has launched again, but is still in the air on this flight.`
    : 'It has no landing time yet.';
}

/** The new launch is saved first: the question must not cost it its takeoff time. */
export function askForMissingLanding(routes: Routes, me: Member, overlaps: Overlap[]): void {
  const missing = overlaps.find(
    ({ cause, other }) =>
      cause === 'landing_missing' && (instructs(me) || other.pilot_id === me.id),
  );
  if (missing) askForLanding(routes, missing.other, missing.memberId ?? missing.other.aircraft_id);
}
