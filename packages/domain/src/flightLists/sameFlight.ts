import type { Flight } from '@yawstring/contract';
import { DAY_MS, MINUTE_MS, toMillis } from '@yawstring/format';
import { CLOCK_ERROR_MS } from '../flights/flightTimes.ts';
import { groupBy } from '../ordering.ts';

export type TimedFlight = Pick<
  Flight,
  'id' | 'pilot_id' | 'instructor_id' | 'takeoff_at' | 'landing_at'
>;

/** Two timekeepers, each rounding two times to the minute. */
const DURATION_ERROR_MS = 2 * MINUTE_MS;

const spanOf = ({ id, takeoff_at, landing_at }: TimedFlight) => ({
  id,
  from: toMillis(takeoff_at),
  to: landing_at === null ? undefined : toMillis(landing_at),
});
type Span = ReturnType<typeof spanOf>;

/** Nobody makes two flights at once, but a launch point's clock and a phone's can differ. */
function mayBeSame(a: Span, b: Span): boolean {
  const startTogether = Math.abs(a.from - b.from) <= CLOCK_ERROR_MS;
  if (a.to === undefined || b.to === undefined) return startTogether;
  const [lengthA, lengthB] = [a.to - a.from, b.to - b.from];
  const shared = Math.min(a.to, b.to) - Math.max(a.from, b.from);
  return (
    shared >= Math.min(lengthA, lengthB) / 2 ||
    (startTogether && Math.abs(lengthA - lengthB) <= DURATION_ERROR_MS)
  );
}

/**
 * The ids of the listed flights that are logged already. Each logged flight stands for one at
 * most, the nearest, so that a relaunch after a cable break is not taken for the break.
 */
export function alreadyLogged(listed: TimedFlight[], logged: TimedFlight[]): Set<string> {
  const slot = (memberId: string | null, at: number) => `${memberId} ${Math.floor(at / DAY_MS)}`;
  // Either seat counts, since a list may have the two the other way round.
  const seats = logged.flatMap((flight) =>
    [flight.pilot_id, flight.instructor_id].map((memberId) => ({ memberId, ...spanOf(flight) })),
  );
  const bySlot = groupBy(seats, ({ memberId, from }) => slot(memberId, from));
  const pairs = listed.flatMap((flight) => {
    const span = spanOf(flight);
    return [-DAY_MS, 0, DAY_MS]
      .flatMap((shift) => bySlot.get(slot(flight.pilot_id, span.from + shift)) ?? [])
      .filter((other) => mayBeSame(span, other))
      .map((other) => ({
        listedId: flight.id,
        loggedId: other.id,
        apart:
          Math.abs(span.from - other.from) +
          (span.to && other.to ? Math.abs(span.to - other.to) : 0),
      }));
  });

  const [matched, taken] = [new Set<string>(), new Set<string>()];
  for (const { listedId, loggedId } of pairs.sort((a, b) => a.apart - b.apart)) {
    if (matched.has(listedId) || taken.has(loggedId)) continue;
    matched.add(listedId);
    taken.add(loggedId);
  }
  return matched;
}
