import { longitudeNear, metresBetween, type Position } from './geometry.ts';
import type { Sample } from './readings.ts';

/** A sample whose speed is known. */
export type Moving = Sample & { speed: number };

/** What noise alone makes of standing still, in metres a second. */
export const STANDING_SPEED = 1.25;

export const median = (values: number[]): number | undefined =>
  [...values].sort((a, b) => a - b)[values.length >> 1];

export const heightOf = (samples: Sample[]): number | undefined =>
  median(samples.flatMap(({ height }) => height ?? []));

export function centreOf(samples: Sample[]): Position | undefined {
  const positions = samples.flatMap(({ position }) => position ?? []);
  const [first] = positions;
  const mean = (read: (position: Position) => number) =>
    positions.reduce((sum, position) => sum + read(position), 0) / positions.length;
  return (
    first && { lat: mean(({ lat }) => lat), lon: mean(({ lon }) => longitudeNear(lon, first.lon)) }
  );
}

export const metresApart = (a: Position | undefined, b: Position | undefined): number | undefined =>
  a && b && metresBetween(a, b);

export const rise = (from: number | undefined, to: number | undefined): number | undefined =>
  from === undefined || to === undefined ? undefined : to - from;

/** The samples at the end of the list that all pass the test. */
export function trailing<S>(samples: S[], passes: (sample: S, index: number) => boolean): S[] {
  let start = samples.length;
  while (start > 0 && passes(samples[start - 1] as S, start - 1)) start -= 1;
  return samples.slice(start);
}

/** At least three samples, however seldom the logger writes. */
export function lastSeconds<S extends Sample>(samples: S[], seconds: number): S[] {
  const from = (samples.at(-1)?.time ?? 0) - seconds * 1000;
  return trailing(samples, ({ time }, index) => time >= from || index >= samples.length - 3);
}

/** Noise averages out within a third, and a drift or a climb shows between them. */
export function thirds<S>(samples: S[]): [S[], S[], S[]] {
  const size = Math.ceil(samples.length / 3);
  const middle = (samples.length - size) >> 1;
  return [samples.slice(0, size), samples.slice(middle, middle + size), samples.slice(-size)];
}

/** The samples that are as slow as any of these: standing, or else at taxiing pace. */
export function slowest(samples: Moving[]): Moving[] {
  const least = Math.min(...samples.map(({ speed }) => speed));
  const pace = least < STANDING_SPEED ? 0 : least;
  return samples.filter(({ speed }) => speed < pace + STANDING_SPEED);
}
