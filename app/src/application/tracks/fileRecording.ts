import type { Flight } from '@yawstring/contract';
import { CLOCK_ERROR_MS, recordedLanding, survivorOf } from '@yawstring/domain';
import {
  getObservedLanding,
  mayBeNoFlight,
  type DetectedFlight,
} from '@yawstring/domain/tracks/detector';
import { millisInCommon } from '@yawstring/domain/tracks/track';
import { toIso, toMillis } from '@yawstring/format';
import type { ClubSpace } from '../clubSpace.ts';
import { pilotShelf } from '../records/shelves.ts';
import { editing } from '../records/writes.ts';
import { followMemberMerge } from './followMemberMerge.ts';
import { ownerOf, type Recorder } from './recorder.ts';
import { queueTrack } from './trackFiles.ts';

export type FiledLanding = ReturnType<typeof recordedLanding> & Pick<Flight, 'takeoff_at'>;

async function land(
  space: ClubSpace,
  flight: Flight,
  { takeoff, landing }: DetectedFlight,
  presetTakeoff: string | undefined,
): Promise<FiledLanding | undefined> {
  const saveWith = async (changes: Partial<Flight>) => {
    const { takeoff_at = flight.takeoff_at } = changes;
    if (landing === null || landing < toMillis(takeoff_at)) return undefined;
    const filed = recordedLanding(takeoff_at, landing);
    const write = editing('flights', flight, { ...changes, landing_at: filed.landing_at });
    return (await space.save(write)).saved ? { ...filed, takeoff_at } : undefined;
  };
  const bothTimes =
    flight.takeoff_at === presetTakeoff &&
    (await saveWith({ takeoff_at: toIso(takeoff), source: 'gps' }));
  // A student whose flight was graded meanwhile may change only its landing.
  return bothTimes || saveWith({});
}

/**
 * Brings a recording and its saved flight together: lands the flight once GPS has seen that, queues
 * the track once it has landed, and lets the recording go. Returns the landing that it entered.
 */
export function fileRecording(
  space: ClubSpace,
  recorder: Recorder,
): Promise<FiledLanding | undefined> {
  const owner = ownerOf(space);
  return space.device.siblings.exclusively(`filing/${owner}`, async () => {
    await followMemberMerge(space, recorder);
    const { entry, flights: [traced] = [] } = recorder.store.getState().recordings[owner] ?? {};
    if (entry?.flightId === undefined) return undefined;
    const flights = await space.records.read(pilotShelf(entry.pilotId, 'flights'));
    const flight = survivorOf(entry.flightId, (id) => flights.find((each) => each.id === id));
    if (!flight && !space.cache.position?.complete) return undefined;

    const isAnother = flight?.landing_at && traced && millisInCommon(flight, traced) <= 0;
    if (!flight || flight.deleted || isAnother) {
      await recorder.redirect(owner, { pilotId: entry.pilotId });
      return undefined;
    }
    const isCertain = traced?.settled && !traced.isLandingMissed && !mayBeNoFlight(traced);
    const filed =
      isCertain && !flight.landing_at
        ? await land(space, flight, traced, entry.presetTakeoff)
        : undefined;
    if (flight.landing_at && traced && flight.takeoff_at === entry.presetTakeoff)
      await space.save(editing('flights', flight, { takeoff_at: toIso(traced.takeoff) }));
    const { landing_at } = filed ?? flight;
    if (!landing_at) return undefined;
    if (traced) {
      // Where GPS missed the landing, the way home must not become part of the track.
      const landing = getObservedLanding(traced) ?? toMillis(landing_at) + CLOCK_ERROR_MS;
      await queueTrack(space, flight, recorder.trackOf(owner, { ...traced, landing }));
    }
    await recorder.moveOn(owner, { pilotId: entry.pilotId });
    return filed;
  });
}
