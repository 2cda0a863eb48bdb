import type { EarlierExperience, Flight, LaunchMethod } from '@yawstring/contract';
import { hasLanded } from './flightTimes.ts';

export type Capacity = 'dual' | 'solo' | 'instructing';

export interface Tally {
  launches: number;
  minutes: number;
}
export type Tallies = Record<Capacity | 'all', Tally>;

export interface LogbookTotals extends Tallies {
  byMethod: Record<LaunchMethod, Tallies>;
  byAircraft: Map<string, Tallies>;
}

/** How the flight stands in this member's logbook. A supervisor on the ground has no entry. */
export function capacityOf(flight: Flight, memberId: string): Capacity | undefined {
  if (flight.pilot_id === memberId) return flight.instructor_id ? 'dual' : 'solo';
  return flight.instructor_id === memberId ? 'instructing' : undefined;
}

/** The `guest_name` of a flight whose guest was not named. */
export const UNNAMED_GUEST = 'Guest';

/** The pilot was alone on board. The `solo` capacity also covers a flight with a guest. */
export const isSoloFlight = (flight: Flight): boolean =>
  !flight.instructor_id && !flight.guest_name;

export function tallyOf(flights: readonly Flight[]): Tally {
  const landed = flights.filter(hasLanded);
  return {
    launches: landed.length,
    minutes: landed.reduce((sum, flight) => sum + flight.duration_min, 0),
  };
}

const noTallies = (): Tallies => ({
  all: tallyOf([]),
  dual: tallyOf([]),
  solo: tallyOf([]),
  instructing: tallyOf([]),
});

function add(tallies: Tallies, capacity: Capacity, launches: number, minutes: number) {
  for (const tally of [tallies.all, tallies[capacity]]) {
    tally.launches += launches;
    tally.minutes += minutes;
  }
}

export function logbookTotals(
  memberId: string,
  flights: readonly Flight[],
  earlier: EarlierExperience | null = null,
): LogbookTotals {
  const totals: LogbookTotals = {
    ...noTallies(),
    byMethod: { winch: noTallies(), aerotow: noTallies(), self: noTallies(), bungee: noTallies() },
    byAircraft: new Map(),
  };
  for (const flight of flights.filter(hasLanded)) {
    const capacity = capacityOf(flight, memberId);
    if (!capacity) continue;
    const aircraft = totals.byAircraft.get(flight.aircraft_id) ?? noTallies();
    totals.byAircraft.set(flight.aircraft_id, aircraft);
    for (const tallies of [totals, totals.byMethod[flight.launch], aircraft])
      add(tallies, capacity, 1, flight.duration_min);
  }
  if (earlier) {
    for (const tallies of earlier.launch ? [totals, totals.byMethod[earlier.launch]] : [totals]) {
      add(tallies, 'dual', earlier.dual_launches, earlier.dual_min);
      add(tallies, 'solo', earlier.solo_launches, earlier.solo_min);
    }
  }
  return totals;
}
