import type { Flight } from '@yawstring/contract';
import { capacityOf, isInTheAir } from '@yawstring/domain';
import type { ClubSpace } from '../../../application/clubSpace.ts';
import { ignoreFailure } from '../../../application/storedJson.ts';
import type { LastLaunch } from './flightForm.ts';

const KEY = 'last-launch';

/**
 * The launch that presets a new flight's aircraft and method: this device's last. A device that has
 * logged none falls back to `flightsToday`, preferring the member's own and then a free aircraft.
 */
export function findLastLaunch(
  { memos }: ClubSpace,
  flightsToday: Flight[],
  memberId: string,
): LastLaunch | undefined {
  const airborneIds = flightsToday.filter(isInTheAir).map((flight) => flight.aircraft_id);
  const latestFirst = [...flightsToday].reverse();
  return (
    (memos.get(KEY) as LastLaunch | undefined) ??
    latestFirst.find((flight) => capacityOf(flight, memberId)) ??
    latestFirst.find((flight) => !airborneIds.includes(flight.aircraft_id)) ??
    latestFirst[0]
  );
}

export const rememberLaunch = ({ memos }: ClubSpace, { aircraft_id, launch }: LastLaunch): void =>
  void ignoreFailure(memos.set(KEY, { aircraft_id, launch }));
