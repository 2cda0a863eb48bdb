import { metresBetween, type Position } from './geometry.ts';

/** The spec's thresholds, in metres a second over the ground. */
export const FLYING_SPEED = 15;
export const LANDED_SPEED = 5;

/** What a receiver or a logger reports. Anything but the time may be missing. */
export interface Reading {
  time: number;
  /** Metres a second over the ground. Null or negative when unknown. */
  speed?: number | null;
  lat?: number | null;
  lon?: number | null;
  alt_m?: number | null;
  accuracy_m?: number | null;
}

/** A reading, with only what can be believed of it. */
export interface Sample {
  time: number;
  position?: Position;
  height?: number;
  speed?: number;
  /** Set when `speed` was worked out from positions: it is then the average since this time. */
  averagedFrom?: number;
}

// Faster than any glider with a jet stream behind it.
const IMPOSSIBLE_SPEED = 150;
// Twice the best winch launch.
const IMPOSSIBLE_CLIMB = 50;
// A position this vague comes from masts or Wi-Fi, not from satellites.
const VAGUE_M = 100;
const NEEDS_CONFIRMING_MS = 30_000;
// Over a longer leg a glider may have circled back to where it was.
const LONGEST_LEG_MS = 60_000;
const NEAR_SEA_LEVEL_M = 30;

const within = (value: number | null | undefined, least: number, most: number): value is number =>
  value != null && value >= least && value <= most;

export const secondsBetween = (from: { time: number }, to: { time: number }): number =>
  (to.time - from.time) / 1000;

const speedBetween = (from: Sample, to: Sample) =>
  from.position &&
  to.position &&
  metresBetween(from.position, to.position) / secondsBetween(from, to);

// A receiver measures speed apart from position, so a reading that has one is judged by that.
const canFollow = (from: Sample, to: Sample) =>
  to.time > from.time &&
  (to.speed !== undefined || (speedBetween(from, to) ?? 0) < IMPOSSIBLE_SPEED);

function atFaceValue({ time, speed, lat, lon, alt_m, accuracy_m }: Reading): Sample {
  if ((accuracy_m ?? 0) > VAGUE_M) return { time };
  // A receiver without a fix writes zeros.
  const placed = within(lat, -90, 90) && within(lon, -180, 180) && (lat !== 0 || lon !== 0);
  return {
    time,
    position: placed ? { lat, lon } : undefined,
    height: within(alt_m, -1_000, 30_000) ? alt_m : undefined,
    speed: within(speed, 0, IMPOSSIBLE_SPEED) ? speed : undefined,
  };
}

/** Turns readings into samples in time order. A leap in time or place waits for the next reading to confirm it. */
export class Sieve {
  private last: Sample | undefined;
  private unconfirmed: Sample | undefined;
  private lastHeight: { time: number; metres: number } | undefined;
  private lastSpeed = 0;
  private reportsSpeed = false;

  pass(reading: Reading): Sample[] {
    if (!Number.isFinite(reading.time)) return [];
    const sample = atFaceValue(reading);
    const { last, unconfirmed } = this;
    if (last && sample.time <= last.time) return [];
    this.unconfirmed = undefined;

    const isSoon = last && sample.time - last.time <= NEEDS_CONFIRMING_MS;
    if (isSoon && canFollow(last, sample)) return [this.accept(sample)];
    if (unconfirmed && canFollow(unconfirmed, sample))
      return [this.accept(unconfirmed), this.accept(sample)];
    this.unconfirmed = sample;
    return [];
  }

  private accept(sample: Sample): Sample {
    const { last } = this;
    const accepted: Sample = { ...sample, height: this.believedHeight(sample) };
    if (sample.speed !== undefined) this.reportsSpeed = true;
    else if (last) {
      accepted.speed = this.averageSpeed(last, accepted);
      accepted.averagedFrom = last.time;
    }
    if (accepted.height !== undefined)
      this.lastHeight = { time: sample.time, metres: accepted.height };
    this.lastSpeed = accepted.speed ?? this.lastSpeed;
    this.last = sample;
    const leapt = last && (speedBetween(last, sample) ?? 0) >= IMPOSSIBLE_SPEED;
    return leapt ? { ...accepted, position: undefined } : accepted;
  }

  private believedHeight(sample: Sample): number | undefined {
    const { height } = sample;
    const before = this.lastHeight;
    // Zero is what receivers write for "unknown", unless the glider came down to it.
    if (height === 0) return before && Math.abs(before.metres) <= NEAR_SEA_LEVEL_M ? 0 : undefined;
    if (height === undefined || !before) return height;
    const climb = Math.abs(height - before.metres) / secondsBetween(before, sample);
    return climb < IMPOSSIBLE_CLIMB ? height : undefined;
  }

  private averageSpeed(from: Sample, to: Sample): number | undefined {
    const speed = speedBetween(from, to);
    if (speed === undefined || speed >= IMPOSSIBLE_SPEED || to.time - from.time > LONGEST_LEG_MS)
      return undefined;
    // A receiver that has lost its satellites repeats its last position, without speed or height.
    const lostSpeed =
      this.reportsSpeed && (speed === 0 || (speed < LANDED_SPEED && this.lastSpeed > FLYING_SPEED));
    const lostHeight = speed === 0 && this.lastHeight !== undefined && to.height === undefined;
    return lostSpeed || lostHeight ? undefined : speed;
  }
}
