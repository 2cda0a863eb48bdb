import { Detector, flightsIn } from '@yawstring/domain/tracks/detector';
import { describe, expect, test } from 'vitest';
import { seededDice } from '../../dev/dice.ts';
import { offsetPosition } from '../../dev/gps/offsetPosition.ts';
import {
  circuit,
  landingAt,
  secondsOf,
  simulate,
  standing,
  WINCH_LAUNCH,
} from '../../dev/gps/simulatedFlight.ts';

const START = { time: Date.UTC(2026, 4, 16, 10), lat: 52.4, lon: -1.3, alt_m: 600 };
const SECONDS_BEFORE_TAKEOFF = 60;
const FIELD_LANDING = [...WINCH_LAUNCH, { seconds: 900, height: 500 }, ...landingAt(400)];

/** One reading per second without a speed, as in an IGC file. */
function simulateLogger(legs, secondsAfterLanding) {
  const allLegs = [standing(SECONDS_BEFORE_TAKEOFF), ...legs, standing(secondsAfterLanding)];
  return simulate(allLegs, START).map((reading) => ({ ...reading, speed: null }));
}

const getLandingTime = (legs) => START.time + (SECONDS_BEFORE_TAKEOFF + secondsOf(legs)) * 1000;

function detectWhileRecording(readings) {
  const detector = new Detector();
  for (const reading of readings) detector.push(reading);
  return detector.flights;
}

function expectSingleLanding(flights, legs, toleranceSeconds) {
  expect(flights).toMatchObject([{ landing: expect.any(Number) }]);
  const errorSeconds = Math.abs(flights[0].landing - getLandingTime(legs)) / 1000;
  expect(errorSeconds).toBeLessThanOrEqual(toleranceSeconds);
}

test('a landing is detected despite 4 m of position jitter', () => {
  const random = seededDice(3);
  const legs = circuit(300);
  const readings = simulateLogger(legs, 60).map((reading) => ({
    ...reading,
    ...offsetPosition(reading, random.between(-4, 4), random.between(-4, 4)),
  }));
  expectSingleLanding(detectWhileRecording(readings), legs, 20);
});

test('two fixes at the same position, two thermalling turns apart, are not a landing', () => {
  const outboundLegs = [...WINCH_LAUNCH, { seconds: 300, height: 1000 }];
  const legs = [
    ...outboundLegs,
    { seconds: 54, turn: 720, height: 1140 },
    { seconds: 900, height: 100 },
    ...landingAt(),
  ];
  const gapStartIndex = SECONDS_BEFORE_TAKEOFF + secondsOf(outboundLegs);
  const readings = simulateLogger(legs, 60).filter(
    (_, index) =>
      index <= gapStartIndex || index === gapStartIndex + 54 || index > gapStartIndex + 600,
  );
  expectSingleLanding(flightsIn(readings), legs, 4);
});

test('a field landing is detected at the end of a recording whose position drifts', () => {
  const landingTime = getLandingTime(FIELD_LANDING);
  const driftMetresPerSecond = 0.6;
  const readings = simulateLogger(FIELD_LANDING, 45).map((reading) => {
    const secondsOnGround = Math.max(0, reading.time - landingTime) / 1000;
    return { ...reading, ...offsetPosition(reading, 0, driftMetresPerSecond * secondsOnGround) };
  });
  expectSingleLanding(flightsIn(readings), FIELD_LANDING, 4);
});

test('a field landing is detected at the end of a recording whose height lags', () => {
  const timeConstantSeconds = 40;
  let filteredHeight = START.alt_m;
  const readings = simulateLogger(FIELD_LANDING, 45).map((reading) => {
    filteredHeight += (reading.alt_m - filteredHeight) / timeConstantSeconds;
    return { ...reading, alt_m: filteredHeight };
  });
  expectSingleLanding(flightsIn(readings), FIELD_LANDING, 4);
});

describe('a circuit recorded with speeds', () => {
  const legs = circuit(900);
  const landingTime = getLandingTime(legs);
  const TOW_BACK = [standing(60), { seconds: 10, speed: 6 }, { seconds: 120 }, standing(10)];
  const recordCircuit = (groundLegs) =>
    simulate([standing(SECONDS_BEFORE_TAKEOFF), ...legs, ...groundLegs, standing(900)], START);

  test.each([
    ['on final approach', -25, false],
    ['at rest', 20, true],
    ['while the glider is towed back', 100, true],
  ])(
    'is flagged correctly when a 10-minute gap ends %s',
    (_, secondsAfterLanding, isLandingMissed) => {
      const gapEnd = landingTime + secondsAfterLanding * 1000;
      const readings = recordCircuit(TOW_BACK).filter(
        ({ time }) => time < gapEnd - 600_000 || time >= gapEnd,
      );
      expect(flightsIn(readings)).toMatchObject([{ isLandingMissed }]);
    },
  );

  test('lands at its stop when the receiver reports only every 30 s at rest', () => {
    const readings = recordCircuit([]).filter(
      ({ time }) => time <= landingTime || time % 30_000 === 0,
    );
    expectSingleLanding(flightsIn(readings), legs, 4);
  });
});
