import type { Flight } from '@yawstring/contract';
import { canBeAirborne, minutesBetween, overlapsOf, recordedLanding } from '@yawstring/domain';
import { spokenDuration, toIso, toMillis } from '@yawstring/format';
import { adding, editing } from '../../../application/records/writes.ts';
import { useRoutes } from '../../navigation/routes.ts';
import { useSpace } from '../../state/app.ts';
import { useAttempt } from '../../state/attempts.ts';
import { useClub } from '../../state/records.ts';
import { saveAtOnce } from '../../state/saving.ts';
import { rememberLaunch } from '../flights/lastLaunch.ts';
import { askForLanding, askForMissingLanding } from '../flights/missingLanding.ts';

/** The two taps of a circuit. */
export function useLaunchPoint() {
  const space = useSpace();
  const routes = useRoutes();
  const { me, nameOf } = useClub();
  const { run } = useAttempt();

  async function land(flight: Flight) {
    const now = space.backend.now();
    if (!canBeAirborne(flight.takeoff_at, now)) return askForLanding(routes, flight);
    const { landing_at, lengthened } = recordedLanding(flight.takeoff_at, now);
    const length = lengthened
      ? 'in under a minute, recorded as 1 min'
      : `after ${spokenDuration(minutesBetween(flight.takeoff_at, landing_at))}`;
    await saveAtOnce(space, [editing('flights', flight, { landing_at })], {
      text: `${nameOf(flight.pilot_id)} landed ${length}`,
      undoable: true,
    });
  }

  async function launchAgain(last: Flight, day_id: string, others: Flight[]) {
    const { pilot_id, instructor_id, supervisor_id, guest_name, aircraft_id, launch } = last;
    // A cable break's recorded minute may not be over yet.
    const takeoff_at = toIso(Math.max(space.backend.now(), toMillis(last.landing_at ?? 0)));
    const flight = {
      id: space.device.newId(),
      day_id,
      pilot_id,
      instructor_id,
      supervisor_id,
      guest_name,
      aircraft_id,
      launch,
      takeoff_at,
      landing_at: null,
    };
    if (
      !(await saveAtOnce(space, [adding('flights', flight)], {
        text: `${nameOf(pilot_id)} is in the air`,
        undoable: true,
      }))
    )
      return;
    rememberLaunch(space, flight);
    askForMissingLanding(routes, me, overlapsOf(flight, others));
  }

  return {
    land: (flight: Flight) => run(() => land(flight)),
    launchAgain: (...launch: Parameters<typeof launchAgain>) => run(() => launchAgain(...launch)),
  };
}
