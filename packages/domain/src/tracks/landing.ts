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
  trailing,
  type Moving,
} from './motion.ts';
import { FLYING_SPEED, LANDED_SPEED } from './readings.ts';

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
const JITTER_RADIUS_M = 15;
const LONGEST_ROLL_OUT_MS = 20_000;
// In the air, losing this much speed in a straight line would gain about 15 m of height.
const MIN_ROLL_SPEED_LOSS = 10;
const MAX_ROLL_HEIGHT_CHANGE_M = 6;
// Displacement over path length. A turn into wind also reduces ground speed at a constant height.
const MIN_ROLL_STRAIGHTNESS = 0.98;
const MAX_TURN_OFF_SECONDS = 10;
// Two fixes that are one thermalling turn apart can have the same position.
const MIN_LANDING_SAMPLE_COUNT = 3;
const JITTER_WINDOW_SECONDS = 10;

const isLevel = (a: number | undefined, b: number | undefined, metres = HEIGHT_DRIFT_M) =>
  Math.abs(rise(a, b) ?? 0) <= metres;

const allAgree = <Value>(values: Value[], agree: (a: Value, b: Value) => boolean) =>
  values.every((a) => values.every((b) => agree(a, b)));

const hasConstantHeight = (samples: Moving[]) => allAgree(thirds(samples).map(heightOf), isLevel);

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
 * Whether `slowSamples` are on the ground. In wave or ridge lift a glider can have the same speed
 * and a constant height, but its position drifts. Movement is allowed only on the takeoff `field`,
 * where a glider is pushed off the runway at once.
 */
const isOnGround = (slowSamples: Moving[], field: Field): boolean =>
  hasConstantHeight(slowSamples) && (isOnField(slowSamples, field) || standsStill(slowSamples));

export const isLandingConfirmed = (slowSamples: Moving[], field: Field): boolean =>
  slowSamples.length >= MIN_LANDING_SAMPLE_COUNT && isOnGround(slowSamples, field);

/** The landing test for a recording that ends before `isLandingConfirmed` holds. */
export function isLandedAtEnd(slowSamples: Moving[], field: Field): boolean {
  const stopIndex = slowSamples.findIndex(({ speed }) => speed < STANDING_SPEED);
  const samplesSinceStop = stopIndex === -1 ? slowSamples.slice(-1) : slowSamples.slice(stopIndex);
  const finalSamples = lastSeconds(samplesSinceStop, LANDING_SECONDS);
  const medianSpeed = median(finalSamples.map(({ speed }) => speed));
  if (medianSpeed === undefined) return false;
  // There may be too few positions to average, so the median speed is sufficient.
  if (medianSpeed < STANDING_SPEED && hasConstantHeight(finalSamples)) return true;
  // Some receivers low-pass filter the height, which then decays for minutes after the landing.
  if (finalSamples.length >= MIN_LANDING_SAMPLE_COUNT && standsStill(finalSamples)) return true;
  return isOnGround(finalSamples, field);
}

/** False if a sample has no position. */
function isStraightPath(samples: Moving[]): boolean {
  const positions = samples.map(({ position }) => position);
  if (positions.includes(undefined)) return false;
  const pathMetres = positions.reduce(
    (sum, position, index) => sum + (metresApart(positions[index - 1], position) ?? 0),
    0,
  );
  return (metresApart(positions[0], positions.at(-1)) ?? 0) >= MIN_ROLL_STRAIGHTNESS * pathMetres;
}

/** False if a sample has no height. */
function isLevelPath(samples: Moving[]): boolean {
  const heights = samples.map(({ height }) => height);
  return (
    !heights.includes(undefined) &&
    allAgree(heights, (a, b) => isLevel(a, b, MAX_ROLL_HEIGHT_CHANGE_M))
  );
}

/** The shortest run of `samples` up to `endSample` that loses `MIN_ROLL_SPEED_LOSS`. */
function findDeceleration(samples: Moving[], endSample: Moving): Moving[] | undefined {
  const earlierSamples = samples.filter(({ time }) => time <= endSample.time);
  const startSample = earlierSamples
    .filter(({ speed }) => speed >= endSample.speed + MIN_ROLL_SPEED_LOSS)
    .at(-1);
  if (!startSample || endSample.time - startSample.time > LONGEST_ROLL_OUT_MS) return undefined;
  return earlierSamples.filter(
    ({ time }) => time >= (startSample.averagedFrom ?? startSample.time),
  );
}

/**
 * Whether `samples` end in a landing roll on `field`: a straight deceleration to below
 * `FLYING_SPEED`, and at most a turn off the runway after it, all at one height.
 */
export function isRollingOutAtEnd(samples: Moving[], field: Field): boolean {
  const finalSamples = trailing(
    lastSeconds(samples, MAX_TURN_OFF_SECONDS),
    ({ speed }) => speed < FLYING_SPEED,
  );
  return finalSamples.some((sample) => {
    const deceleration = findDeceleration(samples, sample);
    return (
      deceleration !== undefined &&
      isStraightPath(deceleration) &&
      isLevelPath([...deceleration, ...finalSamples]) &&
      isOnField(finalSamples, field)
    );
  });
}

/** Whether the speed of `sample` is derived from position noise around the latest `slowSamples`. */
export function isPositionJitter(sample: Moving, slowSamples: Moving[]): boolean {
  if (sample.averagedFrom === undefined) return false;
  const centroid = centreOf(lastSeconds(slowSamples, JITTER_WINDOW_SECONDS));
  const distanceMetres = metresApart(sample.position, centroid);
  return distanceMetres !== undefined && distanceMetres < JITTER_RADIUS_M;
}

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
          (metresApart(position, spot) ?? Infinity) < JITTER_RADIUS_M),
    ) ?? last;
  const [stop = down] = slowest(
    recent.filter(({ time }) => time >= down.time && time <= down.time + LONGEST_ROLL_OUT_MS),
  );
  return stop.averagedFrom ?? stop.time;
}
