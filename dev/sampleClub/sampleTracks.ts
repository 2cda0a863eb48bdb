import { byTakeoff, hasLanded, trackPathOf } from '@yawstring/domain';
import { trackOf } from '@yawstring/domain/tracks/track';
import { toMillis } from '@yawstring/format';
import type { ApiUser } from '../apiUser.ts';
import { offsetPosition } from '../gps/offsetPosition.ts';
import { circuit, simulate, standing } from '../gps/simulatedFlight.ts';
import { SAMPLE_LOGINS } from '../logins.ts';
import { CLUB } from './cast.ts';

const SECONDS_ON_THE_GROUND = 10;

/** Gives simulated tracks to the latest winch launches of the club, and of each member with a login. */
export async function addSampleTracks(head: ApiUser): Promise<void> {
  const flights = (await head.rows('flights'))
    .filter(hasLanded)
    .filter(({ launch, duration_min }) => launch === 'winch' && duration_min >= 4)
    .sort(byTakeoff);
  const names: string[] = Object.values(SAMPLE_LOGINS).map(({ name }) => name);
  const own = (await head.rows('members'))
    .filter(({ display_name }) => names.includes(display_name))
    .flatMap(({ id }) => flights.filter(({ pilot_id }) => pilot_id === id).slice(-3));

  for (const { id, takeoff_at, duration_min } of new Set([...flights.slice(-6), ...own])) {
    const ground = standing(SECONDS_ON_THE_GROUND);
    const points = simulate([ground, ...circuit(duration_min * 60), ground], {
      ...offsetPosition(CLUB, 450, 0),
      alt_m: 130,
      time: toMillis(takeoff_at) - SECONDS_ON_THE_GROUND * 1000,
    });
    await head.call('PUT', trackPathOf(id), trackOf(points));
  }
}
