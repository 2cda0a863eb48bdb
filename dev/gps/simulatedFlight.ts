import { RADIANS, type Position } from '@yawstring/domain/tracks/geometry';
import { offsetPosition } from './offsetPosition.ts';

/** A stretch of flight. Speed and height change evenly to the values given, and keep those left out. */
export interface Leg {
  seconds: number;
  /** Metres a second over the ground. */
  speed?: number;
  /** Metres above the start. */
  height?: number;
  /** Degrees to the right. */
  turn?: number;
}

export type SimulatedReading = Position & { time: number; alt_m: number; speed: number };

/** A reading for every second, heading west at first. */
export function simulate(legs: Leg[], start: Omit<SimulatedReading, 'speed'>): SimulatedReading[] {
  const { time, lat, lon, alt_m } = start;
  let last: SimulatedReading = { time, lat, lon, alt_m, speed: 0 };
  let course = 270 * RADIANS;
  const readings = [last];
  for (const { seconds, speed = last.speed, height = last.alt_m - alt_m, turn = 0 } of legs) {
    const from = last;
    for (let second = 1; second <= seconds; second++) {
      const partWay = (a: number, b: number) => a + ((b - a) * second) / seconds;
      const metres = (last.speed + partWay(from.speed, speed)) / 2;
      course += (turn * RADIANS) / seconds;
      last = {
        ...offsetPosition(last, metres * Math.sin(course), metres * Math.cos(course)),
        time: last.time + 1000,
        speed: partWay(from.speed, speed),
        alt_m: partWay(from.alt_m, alt_m + height),
      };
      readings.push(last);
    }
  }
  return readings;
}

export const standing = (seconds: number): Leg => ({ seconds, speed: 0 });

export const secondsOf = (legs: Leg[]): number => legs.reduce((sum, leg) => sum + leg.seconds, 0);

export const WINCH_LAUNCH: Leg[] = [
  { seconds: 4, speed: 26 },
  { seconds: 36, speed: 25, height: 380 },
];

export const landingAt = (height = 0): Leg[] => [
  { seconds: 34, speed: 22, height },
  { seconds: 14, speed: 0 },
];

/** A winch launch and a left-hand circuit. Any time beyond four minutes is spent circling. */
export function circuit(seconds: number): Leg[] {
  const corner = { seconds: 8, turn: -90 };
  const outbound = [...WINCH_LAUNCH, corner, { seconds: 24, height: 345 }];
  const home = [
    corner,
    { seconds: 76, height: 190 },
    corner,
    { seconds: 24, height: 120 },
    { ...corner, height: 95 },
    ...landingAt(),
  ];
  const spare = Math.max(0, seconds - secondsOf(outbound) - secondsOf(home));
  const climbing = Math.round(spare * 0.4);
  const circles = (length: number, each: number) => ({
    seconds: length,
    turn: 360 * Math.ceil(length / each),
  });
  return [
    ...outbound,
    { ...circles(climbing, 28), height: 345 + Math.min(900, climbing) },
    { ...circles(spare - climbing, 400), height: 300 },
    ...home,
  ];
}

/** A launch, three sides of about this length flown from thermal to thermal, and a landing at home. */
export function triangle(kilometres: number): Leg[] {
  const thermal = (index: number) => ({
    seconds: 224,
    turn: 2880,
    height: 1250 + 110 * (index % 4),
  });
  const glide = (turn: number, index: number) => [
    { seconds: 4, turn },
    { seconds: 200, height: 700 + 130 * (index % 3) },
    { seconds: 4, turn: -turn },
  ];
  const side = Array.from({ length: Math.round(kilometres / 5) }, (_, index) => [
    thermal(index),
    ...glide(((index * 47) % 70) - 35, index),
  ]).flat();
  const local = circuit(0);
  return [
    ...WINCH_LAUNCH,
    ...[side, side, side].flatMap((legs) => [...legs, { seconds: 10, turn: 120 }]),
    { seconds: 240, turn: 720, height: 380 },
    ...local.slice(WINCH_LAUNCH.length),
  ];
}
