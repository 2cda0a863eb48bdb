import {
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
import { FLYING_SPEED, LANDED_SPEED, secondsBetween } from './readings.ts';

// Steeper than a road, in metres up for each metre along.
const LAUNCH_GRADIENT = 0.15;
const LAUNCH_CLIMB = 1.5;
const OFF_THE_GROUND_M = 15;
const LONGEST_ROLL_MS = 60_000;
// Creeping for longer than this is taxiing, not the start of the roll.
const LONGEST_CREEP_MS = 15_000;
// Of a tug with a glider behind it, in metres a second squared.
const USUAL_ACCELERATION = 1.5;
const POSITION_NOISE_M = 8;

/** A stray position looks fast on the way out and on the way back, but leads nowhere. */
export function leadsSomewhere(fast: Moving[]): boolean {
  const [before, last] = fast.slice(-2);
  if (!before || !last) return false;
  if (last.averagedFrom === undefined) return true;
  const first = fast.at(-3);
  if (!first) return false;
  const metres = metresApart(first.position, last.position) ?? 0;
  return metres / secondsBetween(first, last) > LANDED_SPEED;
}

/** Into a strong wind a launch stays below flying speed over the ground, but nothing else climbs like it. */
export function isClimbingAway(recent: Moving[]): boolean {
  const window = lastSeconds(recent, 30);
  const [first, last] = [window[0], window.at(-1)];
  const speed = median(window.map((sample) => sample.speed)) ?? 0;
  if (!first || !last || speed < LANDED_SPEED || secondsBetween(first, last) < 20) return false;
  const [low, middle, high] = thirds(window).map(heightOf);
  const least = (Math.max(LAUNCH_CLIMB, speed * LAUNCH_GRADIENT) * secondsBetween(first, last)) / 3;
  return (rise(low, middle) ?? 0) > least && (rise(middle, high) ?? 0) > least;
}

/** The first sample of this launch that was off the ground or at flying speed. */
function firstAirborne(recent: Moving[], last: Moving): Moving {
  const underWay = trailing(recent, (sample, index) => {
    const before = recent[index - 1];
    const climb =
      before && (rise(before.height, sample.height) ?? 0) / secondsBetween(before, sample);
    return sample.speed >= STANDING_SPEED || (climb ?? 0) > LAUNCH_CLIMB;
  });
  const ground = underWay[0]?.height;
  const [first = last] = trailing(
    underWay,
    ({ speed, height }) => speed > FLYING_SPEED || (rise(ground, height) ?? 0) > OFF_THE_GROUND_M,
  );
  return first;
}

export interface RollStart {
  time: number;
  /** The samples up to then, which tell where the field is. Empty when the roll was not seen. */
  onTheGround: Moving[];
}

/** Goes back from the sample that proved the takeoff to the start of the ground roll. */
export function startOfRoll(recent: Moving[], last: Moving): RollStart {
  const airborne = firstAirborne(recent, last);
  const roll = recent.filter(
    ({ time }) => time <= airborne.time && time >= airborne.time - LONGEST_ROLL_MS,
  );
  const slow = roll.filter(({ speed }) => speed < LANDED_SPEED).at(-1);
  const start = slowest(
    slow ? roll.filter(({ time }) => time >= slow.time - LONGEST_CREEP_MS) : roll,
  ).at(-1);
  if (!start || start.speed > FLYING_SPEED)
    return { time: airborne.averagedFrom ?? airborne.time, onTheGround: [] };

  const onTheGround = lastSeconds(recent.slice(0, recent.indexOf(start) + 1), 10);
  const metresOf = ({ speed, time, averagedFrom = time }: Moving) =>
    (speed * (time - averagedFrom)) / 1000;
  const leg = metresOf(start) > POSITION_NOISE_M ? start : roll[roll.indexOf(start) + 1];
  if (leg?.averagedFrom === undefined) return { time: start.time, onTheGround };
  // Loggers write seldom on the ground. The distance covered tells how late in that leg the roll began.
  const seconds = Math.round(Math.sqrt((2 * metresOf(leg)) / USUAL_ACCELERATION));
  return { time: Math.max(leg.averagedFrom, leg.time - seconds * 1000), onTheGround };
}
