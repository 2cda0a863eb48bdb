import type { Flight, Member } from '@yawstring/contract';
import { instructs, type Overlap } from '@yawstring/domain';
import type { useRoutes } from '../../navigation/routes.ts';

type Routes = ReturnType<typeof useRoutes>;

export const askForLanding = (routes: Routes, flight: Flight): void =>
  routes.navigate('EditFlight', { pilotId: flight.pilot_id, flightId: flight.id, asks: 'landing' });

/** The new launch is saved first: the question must not cost it its takeoff time. */
export function askForMissingLanding(routes: Routes, me: Member, overlaps: Overlap[]): void {
  const missing = overlaps.find(
    ({ cause, other }) =>
      cause === 'landing_missing' && (instructs(me) || other.pilot_id === me.id),
  );
  if (missing) askForLanding(routes, missing.other);
}
