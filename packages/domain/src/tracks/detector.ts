import { MINUTE_MS } from '@yawstring/format';
import { SHORTEST_FLIGHT_MS } from '../flights/flightTimes.ts';
import {
  cameToRest,
  endOfRoll,
  isJitter,
  isOnField,
  LANDING_SECONDS,
  looksLanded,
  type Field,
} from './landing.ts';
import { centreOf, heightOf, lastSeconds, type Moving } from './motion.ts';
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
  /** Unknown without heights. */
  climbed?: boolean;
  /** False while the landing is away from the field and so recent that it may yet prove a hover. */
  settled: boolean;
}

/** A car on the runway passes the speed rule too. */
export const mayBeNoFlight = ({ takeoff, landing, climbed }: DetectedFlight): boolean =>
  landing !== null && !(climbed ?? landing - takeoff >= SHORTEST_FLIGHT_MS);

const TAKEOFF_SECONDS = 5;
// Two readings further apart than this say nothing about the time between them.
const LONGEST_SILENCE_MS = 15_000;
// Nobody is launched out of a strange field sooner than this.
const QUICKEST_RETRIEVE_MS = 5 * MINUTE_MS;
const REMEMBERED_SECONDS = 20 * 60;
const LEAST_CLIMB_M = 15;
const TRACK_MARGIN_MS = 40_000;

/** The latest samples that all pass a test, and for how long they show that it held. */
class Streak {
  samples: Moving[] = [];
  private millis = 0;

  constructor(private readonly passes: (sample: Moving, streak: Moving[]) => boolean) {}

  hasLasted(seconds: number): boolean {
    return this.millis >= seconds * 1000;
  }

  add(sample: Moving, previous: Sample | undefined): void {
    const last = this.samples.at(-1);
    const from = sample.averagedFrom ?? sample.time;
    const passes = this.passes(sample, this.samples);
    if (passes && last && from - last.time <= LONGEST_SILENCE_MS) {
      this.samples.push(sample);
      this.millis += sample.time - (previous ?? last).time;
    } else {
      this.samples = passes ? [sample] : [];
      this.millis = passes ? sample.time - from : 0;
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
    (sample, slow) => sample.speed < LANDED_SPEED || isJitter(sample, slow),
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
      if (speed !== undefined) this.follow(sample as Moving);
      this.latest = sample;
    }
  }

  /** The flights, given that no more readings will come. */
  flightsOnStopping(): DetectedFlight[] {
    const { recent, slow, field } = this;
    const last = slow.samples.at(-1);
    const rest =
      last && cameToRest(slow.samples, field) ? endOfRoll(recent, slow.samples, last) : null;
    return this.flights.map((flight) => ({
      ...flight,
      landing: flight.landing ?? rest,
      settled: true,
    }));
  }

  /** With enough of the ground at both ends for the times to be found in it again. */
  trackOf({ takeoff, landing }: Pick<DetectedFlight, 'takeoff' | 'landing'>): TrackPoint[] {
    const [from, to] = [takeoff - TRACK_MARGIN_MS, (landing ?? Infinity) + TRACK_MARGIN_MS];
    return this.points.filter(({ time }) => time >= from && time <= to);
  }

  private follow(sample: Moving): void {
    this.fast.add(sample, this.latest);
    this.slow.add(sample, this.latest);
    if (this.recent.push(sample) % 4096 === 0)
      this.recent = lastSeconds(this.recent, REMEMBERED_SECONDS);
    const flight = this.flights.at(-1);
    if (flight?.landing === null) this.inTheAir(sample, flight);
    else this.onTheGround(sample, flight);
  }

  private inTheAir(sample: Moving, flight: DetectedFlight): void {
    const { slow, field } = this;
    if (!flight.climbed && sample.height !== undefined) {
      this.firstHeight ??= sample.height;
      const climbed = Math.abs(sample.height - this.firstHeight) >= LEAST_CLIMB_M;
      if (climbed !== flight.climbed) this.revise({ climbed });
    }
    if (!slow.hasLasted(LANDING_SECONDS)) return;
    const rest = lastSeconds(slow.samples, LANDING_SECONDS);
    if (!looksLanded(rest, field)) return;
    const landing = endOfRoll(this.recent, slow.samples, sample);
    this.revise({ landing, settled: isOnField(rest, field) });
    this.recent = rest;
  }

  private onTheGround(sample: Moving, previous: DetectedFlight | undefined): void {
    const { fast, recent } = this;
    const tookOff =
      (fast.hasLasted(TAKEOFF_SECONDS) && leadsSomewhere(fast.samples)) ||
      (sample.speed >= LANDED_SPEED && isClimbingAway(recent));

    if (previous?.landing && !previous.settled) {
      if (sample.time - previous.landing >= QUICKEST_RETRIEVE_MS) this.revise({ settled: true });
      else if (tookOff) {
        this.recent = [];
        return this.revise({ landing: null });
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
