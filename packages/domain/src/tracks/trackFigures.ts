import { metresBetween } from './geometry.ts';
import type { TrackPoint } from './track.ts';

export interface TrackFigures {
  flownMetres: number;
  furthestMetres: number;
  /** Absent when the track has no heights. */
  heights?: { first: number; lowest: number; highest: number };
}

// Shorter steps would add up the wandering of a parked receiver.
const SHORTEST_STEP_M = 15;

export function figuresOf(points: TrackPoint[]): TrackFigures {
  const figures: TrackFigures = { flownMetres: 0, furthestMetres: 0 };
  const [start] = points;
  if (!start) return figures;
  let counted = start;
  for (const point of points) {
    const { alt_m } = point;
    if (alt_m !== undefined) {
      const { first = alt_m, lowest = alt_m, highest = alt_m } = figures.heights ?? {};
      figures.heights = {
        first,
        lowest: Math.min(lowest, alt_m),
        highest: Math.max(highest, alt_m),
      };
    }
    const step = metresBetween(counted, point);
    if (step < SHORTEST_STEP_M) continue;
    figures.flownMetres += step;
    figures.furthestMetres = Math.max(figures.furthestMetres, metresBetween(start, point));
    counted = point;
  }
  return figures;
}
