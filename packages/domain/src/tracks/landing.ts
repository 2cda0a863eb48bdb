import type { Position } from './geometry.ts';
import {
  centreOf,
  heightOf,
  lastSeconds,
  median,
  metresApart,
  rise,
  slowest,
  STANDING_SPEED,
  thirds,
  type Moving,
} from './motion.ts';
import { LANDED_SPEED } from './readings.ts';

export const LANDING_SECONDS = 30;

/** Where a flight took off, as far as that is known. */
export interface Field {
  position?: Position;
  height?: number;
}

const FIELD_RADIUS_M = 3_000;
// A day's change of pressure, or a receiver's error in height.
const FIELD_HEIGHT_M = 30;
// How far a parked receiver's averaged position and height wander in half a minute.
const DRIFT_M = 5;
const HEIGHT_DRIFT_M = 10;
const SAME_SPOT_M = 15;
const LONGEST_ROLL_OUT_MS = 20_000;

const isLevel = (a: number | undefined, b: number | undefined, metres = HEIGHT_DRIFT_M) =>
  Math.abs(rise(a, b) ?? 0) <= metres;

const allAgree = <Value>(values: Value[], agree: (a: Value, b: Value) => boolean) =>
  values.every((a) => values.every((b) => agree(a, b)));

const staysLevel = (samples: Moving[]) => allAgree(thirds(samples).map(heightOf), isLevel);

export function isOnField(samples: Moving[], field: Field): boolean {
  const height = heightOf(samples);
  return (
    (height === undefined) === (field.height === undefined) &&
    isLevel(height, field.height, FIELD_HEIGHT_M) &&
    (metresApart(centreOf(samples), field.position) ?? 0) < FIELD_RADIUS_M
  );
}

const standsStill = (samples: Moving[]) =>
  // Speeds worked out from positions are too noisy to tell; the positions' averages are not.
  (median(samples.flatMap((each) => (each.averagedFrom === undefined ? each.speed : []))) ?? 0) <
    STANDING_SPEED &&
  samples.some(({ speed }) => speed < STANDING_SPEED) &&
  allAgree(thirds(samples).map(centreOf), (a, b) => (metresApart(a, b) ?? 0) <= DRIFT_M);

/**
 * Whether slow samples are on the ground. In wave or ridge lift a glider can be as slow and as
 * level, but it never stops wandering. Only on its own field may it be moving, pushed off the runway.
 */
export const looksLanded = (slow: Moving[], field: Field): boolean =>
  staysLevel(slow) && (isOnField(slow, field) || standsStill(slow));

/** For a recording that ends before a landing is proved: a stop is then enough. */
export function cameToRest(slow: Moving[], field: Field): boolean {
  const stop = slow.findIndex(({ speed }) => speed < STANDING_SPEED);
  const rest = lastSeconds(slow.slice(stop), LANDING_SECONDS);
  // So few positions cannot be averaged, and the speed since the stop must do.
  const hasJustStopped =
    rest[0] === slow[stop] && (median(rest.map(({ speed }) => speed)) ?? 0) < STANDING_SPEED;
  return rest.length > 0 && ((hasJustStopped && staysLevel(rest)) || looksLanded(rest, field));
}

/** A jittering position can look quick from one second to the next, but it stays on the spot. */
export const isJitter = ({ averagedFrom, position }: Moving, slow: Moving[]): boolean =>
  averagedFrom !== undefined &&
  (metresApart(position, centreOf(lastSeconds(slow, 10))) ?? Infinity) < SAME_SPOT_M;

/** Goes back from the samples that proved the landing to the end of the ground roll. */
export function endOfRoll(recent: Moving[], slow: Moving[], last: Moving): number {
  const rest = lastSeconds(slow, 10);
  const [spot, ground] = [centreOf(rest), heightOf(rest)];
  const slowSince = (slow[0] ?? last).time;
  // A gale makes the approach slow too, and a stray position can break into the time at rest.
  const down =
    recent.find(
      ({ time, speed, height, position, averagedFrom }) =>
        (time >= slowSince && isLevel(height, ground)) ||
        ((time >= slowSince || averagedFrom !== undefined) &&
          speed < LANDED_SPEED &&
          (metresApart(position, spot) ?? Infinity) < SAME_SPOT_M),
    ) ?? last;
  const [stop = down] = slowest(
    recent.filter(({ time }) => time >= down.time && time <= down.time + LONGEST_ROLL_OUT_MS),
  );
  return stop.averagedFrom ?? stop.time;
}
