import { MINUTE_MS } from '@yawstring/format';
import { SHORTEST_FLIGHT_MS } from '../flights/flightTimes.ts';
import {
  endOfRoll,
  isLandedAtEnd,
  isLandingConfirmed,
  isOnField,
  isPositionJitter,
  isRollingOutAtEnd,
  LANDING_SECONDS,
  type Field,
} from './landing.ts';
import { centreOf, heightOf, lastSeconds, trailing, type Moving } from './motion.ts';
import { FLYING_SPEED, LANDED_SPEED, Sieve, type Reading, type Sample } from './readings.ts';
import { isClimbingAway, leadsSomewhere, startOfRoll } from './takeoff.ts';
import type { TrackPoint } from './track.ts';

export interface DetectedFlight {
  /** The start of the ground roll. */
  takeoff: number;
  /** The end of the ground roll; null while it is in the air. */
  landing: number | null;
  /** False when the readings begin in the air, so that `takeoff` is only the first of them. */
  sawRoll: boolean;
  /** True when the readings resume on the ground after a gap, so that `landing` is only an upper bound. */
  isLandingMissed?: boolean;
  /** Unknown without heights. */
  climbed?: boolean;
  /** False while the landing is away from the field and so recent that it may yet prove a hover. */
  settled: boolean;
}

/** A car on the runway passes the speed rule too. */
export const mayBeNoFlight = ({ takeoff, landing, climbed }: DetectedFlight): boolean =>
  landing !== null && !(climbed ?? landing - takeoff >= SHORTEST_FLIGHT_MS);

export const getObservedLanding = ({ landing, isLandingMissed }: DetectedFlight): number | null =>
  isLandingMissed ? null : landing;

const TAKEOFF_SECONDS = 5;
// Two readings further apart than this say nothing about the time between them.
const MAX_SAMPLE_GAP_MS = 15_000;
// Nobody is launched out of a strange field sooner than this.
const QUICKEST_RETRIEVE_MS = 5 * MINUTE_MS;
const MAX_LANDING_GAP_MS = 2 * MINUTE_MS;
const REMEMBERED_SECONDS = 20 * 60;
const LEAST_CLIMB_M = 15;
const TRACK_MARGIN_MS = 40_000;

/** The latest consecutive samples that satisfy `predicate`, and the duration that they cover. */
class Streak {
  samples: Moving[] = [];
  private durationMs = 0;

  constructor(private readonly predicate: (sample: Moving, previousSamples: Moving[]) => boolean) {}

  hasLasted(seconds: number): boolean {
    return this.durationMs >= seconds * 1000;
  }

  addSample(sample: Moving, previousSample: Sample | undefined): void {
    const lastMatch = this.samples.at(-1);
    const startTime = sample.averagedFrom ?? sample.time;
    const isMatch = this.predicate(sample, this.samples);
    if (isMatch && lastMatch && startTime - lastMatch.time <= MAX_SAMPLE_GAP_MS) {
      this.samples.push(sample);
      this.durationMs += sample.time - (previousSample ?? lastMatch).time;
    } else {
      this.samples = isMatch ? [sample] : [];
      this.durationMs = isMatch ? sample.time - startTime : 0;
    }
  }
}

/** Finds takeoffs and landings in readings as they come. Time enters only with the readings. */
export class Detector {
  /** A new list whenever anything in it changes. */
  flights: DetectedFlight[] = [];
  latest: Sample | undefined;
  private readonly points: TrackPoint[] = [];
  private readonly sieve = new Sieve();
  private readonly fast = new Streak(({ speed }) => speed > FLYING_SPEED);
  private readonly slow = new Streak(
    (sample, slowSamples) => sample.speed < LANDED_SPEED || isPositionJitter(sample, slowSamples),
  );
  /** Since the last takeoff or landing. */
  private recent: Moving[] = [];
  private field: Field = {};
  private firstHeight: number | undefined;

  push(reading: Reading): void {
    for (const sample of this.sieve.pass(reading)) {
      const { time, position, height, speed } = sample;
      // An external receiver can report ten times a second, which a long track has no room for.
      const isNewSecond = Math.floor(time / 1000) * 1000 > (this.points.at(-1)?.time ?? -Infinity);
      if (position && isNewSecond)
        this.points.push({ time, lat: position.lat, lon: position.lon, alt_m: height });
      if (speed !== undefined) this.processSample(sample as Moving);
      this.latest = sample;
    }
  }

  /** The flights, given that no more readings will come. */
  flightsOnStopping(): DetectedFlight[] {
    const landingTime = this.findLandingTimeAtEnd();
    return this.flights.map((flight) => {
      if (flight.landing !== null || landingTime === null) return { ...flight, settled: true };
      const isLandingMissed = this.isLandingAfterGap(landingTime, flight);
      return { ...flight, landing: landingTime, isLandingMissed, settled: true };
    });
  }

  /** With enough of the ground at both ends for the times to be found in it again. */
  trackOf({ takeoff, landing }: Pick<DetectedFlight, 'takeoff' | 'landing'>): TrackPoint[] {
    const [from, to] = [takeoff - TRACK_MARGIN_MS, (landing ?? Infinity) + TRACK_MARGIN_MS];
    return this.points.filter(({ time }) => time >= from && time <= to);
  }

  private findLandingTimeAtEnd(): number | null {
    const { recent, slow, field } = this;
    const lastSample = recent.at(-1);
    if (!lastSample) return null;
    if (!isLandedAtEnd(slow.samples, field))
      return isRollingOutAtEnd(recent, field) ? lastSample.time : null;
    // A receiver that reports rarely at rest restarts the `slow` streak with every sample.
    const restSamples = trailing(recent, ({ speed }) => speed < LANDED_SPEED);
    return endOfRoll(
      recent,
      restSamples.length > slow.samples.length ? restSamples : slow.samples,
      lastSample,
    );
  }

  /** Whether the samples have a gap between the last one at flying speed and `landing`. */
  private isLandingAfterGap(landing: number, { takeoff }: DetectedFlight): boolean {
    let hasGap = false;
    let previousTime = takeoff;
    for (const { time, speed } of this.recent.filter((sample) => sample.time <= landing)) {
      if (speed > FLYING_SPEED) hasGap = false;
      else if (time - previousTime > MAX_LANDING_GAP_MS) hasGap = true;
      previousTime = time;
    }
    return hasGap || landing - previousTime > MAX_LANDING_GAP_MS;
  }

  private processSample(sample: Moving): void {
    this.fast.addSample(sample, this.latest);
    this.slow.addSample(sample, this.latest);
    if (this.recent.push(sample) % 4096 === 0)
      this.recent = lastSeconds(this.recent, REMEMBERED_SECONDS);
    const flight = this.flights.at(-1);
    if (flight?.landing === null) this.detectLanding(sample, flight);
    else this.detectTakeoff(sample, flight);
  }

  private detectLanding(sample: Moving, flight: DetectedFlight): void {
    const { slow, field } = this;
    if (!flight.climbed && sample.height !== undefined) {
      this.firstHeight ??= sample.height;
      const climbed = Math.abs(sample.height - this.firstHeight) >= LEAST_CLIMB_M;
      if (climbed !== flight.climbed) this.revise({ climbed });
    }
    if (!slow.hasLasted(LANDING_SECONDS)) return;
    const landingSamples = lastSeconds(slow.samples, LANDING_SECONDS);
    if (!isLandingConfirmed(landingSamples, field)) return;
    const landing = endOfRoll(this.recent, slow.samples, sample);
    this.revise({
      landing,
      isLandingMissed: this.isLandingAfterGap(landing, flight),
      settled: isOnField(landingSamples, field),
    });
    this.recent = landingSamples;
  }

  private detectTakeoff(sample: Moving, previous: DetectedFlight | undefined): void {
    const { fast, recent } = this;
    const tookOff =
      (fast.hasLasted(TAKEOFF_SECONDS) && leadsSomewhere(fast.samples)) ||
      (sample.speed >= LANDED_SPEED && isClimbingAway(recent));

    if (previous?.landing && !previous.settled) {
      if (sample.time - previous.landing >= QUICKEST_RETRIEVE_MS) this.revise({ settled: true });
      else if (tookOff) {
        this.recent = [];
        return this.revise({ landing: null, isLandingMissed: false });
      }
    }
    if (!tookOff) return;

    const { time, onTheGround } = startOfRoll(recent, sample);
    this.field = { position: centreOf(onTheGround), height: heightOf(onTheGround) };
    this.firstHeight = this.field.height;
    this.recent = [];
    const sawRoll = onTheGround.length > 0;
    this.flights = [...this.flights, { takeoff: time, landing: null, sawRoll, settled: false }];
  }

  private revise(changes: Partial<DetectedFlight>): void {
    const last = this.flights.at(-1);
    this.flights = this.flights.map((each) => (each === last ? { ...each, ...changes } : each));
  }
}

export type TracedFlight = DetectedFlight & { points: TrackPoint[] };

/** The flights in a whole recording, each with its track. */
export function flightsIn(readings: Reading[]): TracedFlight[] {
  const detector = new Detector();
  for (const reading of readings) detector.push(reading);
  return detector
    .flightsOnStopping()
    .map((flight) => ({ ...flight, points: detector.trackOf(flight) }));
}
