import { Detector, flightsIn } from '@yawstring/domain/tracks/detector';
import fc from 'fast-check';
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
import { holds } from '../support/properties.ts';

const START = { time: Date.UTC(2026, 4, 16, 23, 57), lat: 52.4, lon: -1.3, alt_m: 600 };
const at = (second) => START.time + second * 1000;
const secondOf = (time) => (time === null ? null : (time - START.time) / 1000);
const timesOf = (flights) =>
  flights.map((each) => [secondOf(each.takeoff), secondOf(each.landing)]);

/** One reading a second, from `[speed, readings]` pairs. */
const speedsAlone = (...stretches) =>
  stretches
    .flatMap(([speed, count]) => Array(count).fill(speed))
    .map((speed, second) => ({ time: at(second), speed }));

/** What is known while the recording goes on. */
function live(readings) {
  const detector = new Detector();
  readings.forEach((reading) => detector.push(reading));
  return detector.flights;
}

const flown = (legs, secondsAfter = 60) =>
  simulate([standing(60), ...legs, standing(secondsAfter)], START);

/** Positions and heights wander by a few metres, as a real receiver's do. */
function noisy(readings, seed = 1) {
  const dice = seededDice(seed);
  const wandered = (error, metres) => 0.95 * error + (dice.between(-100, 100) * metres) / 100;
  let [east, north, up] = [0, 0, 0];
  return readings.map((reading) => {
    [east, north, up] = [wandered(east, 0.6), wandered(north, 0.6), wandered(up, 1.5)];
    const speed = Math.abs(reading.speed + wandered(0, 0.5));
    return {
      ...reading,
      ...offsetPosition(reading, east, north),
      alt_m: reading.alt_m + up,
      speed,
    };
  });
}

const logged = (readings, interval) =>
  readings.filter((_, second) => second % interval === 0).map(({ speed, ...rest }) => rest);

function expectTimes(flights, expected, tolerance = 4) {
  expect(flights).toHaveLength(expected.length);
  const wanted = expected.flat();
  const found = timesOf(flights).flat();
  expect(
    found.map((second, index) =>
      second !== null && Math.abs(second - wanted[index]) <= tolerance ? wanted[index] : second,
    ),
  ).toEqual(wanted);
}

describe('with speeds alone', () => {
  test.each([
    ['15 m/s is not above 15', 15, 60, 0, 0, []],
    ['4 s of speed are too few', 25, 5, 0, 60, []],
    ['5 s above 15 m/s are a takeoff', 15.1, 6, 0, 0, [[8, null]]],
    ['5 m/s is not below 5', 25, 60, 5, 90, [[8, null]]],
    ['29 s at rest are too few', 25, 60, 0, 30, [[8, null]]],
    ['30 s below 5 m/s are a landing', 25, 60, 4.9, 31, [[8, 69]]],
  ])('%s', (_, fast, fastReadings, slow, slowReadings, times) => {
    const readings = speedsAlone([0, 9], [fast, fastReadings], [slow, slowReadings]);
    expect(timesOf(live(readings))).toEqual(times);
  });

  test("any trace is in the air exactly when the spec's rule says so", () => {
    const stretch = fc.tuple(
      fc.constantFrom(0, 3, 5, 10, 15, 16, 30),
      fc.integer({ min: 1, max: 40 }),
    );
    holds(
      fc.property(fc.array(stretch, { maxLength: 30, size: 'max' }), (stretches) => {
        const detector = new Detector();
        let [flying, fast, slow, launches] = [false, 0, 0, 0];
        return speedsAlone(...stretches).every((reading) => {
          fast = reading.speed > 15 ? fast + 1 : 0;
          slow = reading.speed < 5 ? slow + 1 : 0;
          if (!flying && fast > 5) launches += 1;
          flying = flying ? slow <= 30 : fast > 5;
          detector.push(reading);
          return (
            detector.flights.length === launches &&
            (detector.flights.at(-1)?.landing === null) === flying
          );
        });
      }),
    );
  });

  test.each([null, -1, NaN])('field case 18: 40 s of speed %s are no landing', (unknown) => {
    const readings = speedsAlone([25, 20], [unknown, 40], [25, 20], [0, 40]);
    expect(timesOf(live(readings))).toEqual([[0, 80]]);
    expect(timesOf(live(readings.map((each) => ({ ...START, ...each }))))).toEqual([[0, 80]]);
  });

  test('a gap proves neither a takeoff nor a landing', () => {
    const without = (readings, from, to) => readings.filter((_, s) => s < from || s > to);
    expect(live(without(speedsAlone([0, 9], [25, 25]), 11, 31))).toEqual([]);
    expect(timesOf(live(without(speedsAlone([25, 20], [0, 60]), 25, 70)))).toEqual([[0, null]]);
  });
});

const hoverAt = (height) => [
  { seconds: 600, height, turn: 360 },
  { seconds: 20, speed: 2 },
  ...[70, -160, 120, -90].map((turn, index) => ({
    seconds: 40,
    turn,
    speed: [1, 3, 0.5, 2][index],
    height: height + 4 * (index % 2),
  })),
  { seconds: 20, speed: 25 },
];
const descent = [{ seconds: 600, height: 100, turn: 360 }, ...landingAt()];

const FLIGHTS = {
  'a short winch circuit': circuit(240),
  'a cable break': [
    { seconds: 4, speed: 26 },
    { seconds: 6, height: 50 },
    { seconds: 18, height: 0 },
    { seconds: 12, speed: 0 },
  ],
  'a level hover in wave': [...WINCH_LAUNCH, ...hoverAt(3500), ...descent],
  'a level hover on the ridge': [...WINCH_LAUNCH, ...hoverAt(70), ...descent],
  'a dead stop in wave': [
    ...WINCH_LAUNCH,
    { seconds: 600, height: 3000 },
    { seconds: 20, speed: 0 },
    standing(50),
    { seconds: 20, speed: 25 },
    ...descent,
  ],
  'a climb-out at 10 m/s': [
    { seconds: 8, speed: 10 },
    { seconds: 240, height: 600 },
    { seconds: 20, speed: 35, turn: 180 },
    ...descent,
  ],
  'a weak climb-out at 10 m/s': [
    { seconds: 8, speed: 10 },
    { seconds: 400, height: 400 },
    { seconds: 20, speed: 35, turn: 180 },
    ...descent,
  ],
  'a flight that never reaches 15 m/s': [
    { seconds: 4, speed: 10 },
    { seconds: 40, height: 300 },
    { seconds: 200, height: 0 },
    { seconds: 6, speed: 0 },
  ],
  'an approach at 4 m/s into a gale': [
    ...WINCH_LAUNCH,
    { seconds: 90, height: 200, speed: 4, turn: 360 },
    { seconds: 80, height: 0 },
    { seconds: 3, speed: 0 },
  ],
  'a field landing 400 m higher': [
    ...WINCH_LAUNCH,
    { seconds: 900, height: 500 },
    ...landingAt(400),
  ],
  'a field landing at sea level': [
    ...WINCH_LAUNCH,
    { seconds: 900, height: -500 },
    ...landingAt(-600),
  ],
};

/** A circuit without its final approach, which ends at 95 m and 25 m/s. */
const CIRCUIT_TO_FINAL = circuit(0).slice(0, -landingAt().length);

const AIRBORNE_ENDINGS = {
  'in a low pass': [
    { seconds: 34, height: 5, speed: 40 },
    { seconds: 12, speed: 25 },
  ],
  'on an approach into a gale': [
    { seconds: 22, height: 30 },
    { seconds: 12, height: 10, speed: 8 },
  ],
  'after slowing down 95 m above the field': [{ seconds: 12, speed: 8 }],
  'after turning into wind at the height of a hilltop field': [
    { seconds: 34, height: 10, speed: 20 },
    { seconds: 12, speed: 7, turn: 90 },
  ],
};

describe.each([
  ['a phone', (readings) => noisy(readings)],
  ['a logger at 1 s', (readings) => logged(noisy(readings), 1)],
  ['a logger at 4 s', (readings) => logged(readings, 4)],
])('recorded by %s', (_, recorded) => {
  test.each(Object.entries(FLIGHTS))('%s is one flight, from roll to roll', (_, legs) => {
    expectTimes(live(recorded(flown(legs))), [[60, 60 + secondsOf(legs)]]);
  });

  test.each(Object.entries(FLIGHTS))('%s has its landing if stopped 10 s later', (_, legs) => {
    expectTimes(flightsIn(recorded(flown(legs, 10))), [[60, 60 + secondsOf(legs)]]);
  });

  test('a hover is never shown as a landing, even if the recording stops there', () => {
    const readings = recorded(flown([...WINCH_LAUNCH, ...hoverAt(3500).slice(0, -1)], 0));
    expect([live(readings), flightsIn(readings)]).toMatchObject([
      [{ landing: null }],
      [{ landing: null }],
    ]);
  });

  test('a recording that ends during the landing roll lands at its last reading', () => {
    const [approach] = landingAt();
    const legs = [standing(60), ...CIRCUIT_TO_FINAL, approach, { seconds: 10, speed: 7 }];
    const readings = recorded(simulate(legs, START));
    expect(flightsIn(readings)).toMatchObject([{ landing: readings.at(-1).time }]);
  });

  test.each(Object.entries(AIRBORNE_ENDINGS))(
    'a recording that ends %s has no landing',
    (_, legs) => {
      const readings = recorded(simulate([standing(60), ...CIRCUIT_TO_FINAL, ...legs], START));
      expect(flightsIn(readings)).toMatchObject([{ landing: null }]);
    },
  );

  test('three circuits, pushed back between them, are three flights', () => {
    const round = [
      ...circuit(300),
      standing(10),
      { seconds: 2, speed: 2 },
      { seconds: 58 },
      standing(2),
      standing(28),
    ];
    expectTimes(
      live(recorded(flown([...round, ...round, ...round]))),
      [60, 460, 860].map((second) => [second, second + 300]),
    );
  });

  test('taxiing is no part of the flight', () => {
    const taxi = [{ seconds: 4, speed: 3.5 }, { seconds: 116 }];
    expectTimes(live(recorded(flown([...taxi, ...circuit(300)]))), [[180, 480]]);
  });

  test('field case 19: 17 m/s for 20 s on the level gives both times, and a doubt', () => {
    const flights = live(
      recorded(flown([{ seconds: 8, speed: 17 }, { seconds: 20 }, standing(8)])),
    );
    expectTimes(flights, [[60, 96]]);
    expect(flights[0].climbed).toBe(false);
    expect(live(recorded(flown(FLIGHTS['a cable break'])))[0].climbed).toBe(true);
  });

  test('a recording that begins in the air says so', () => {
    expect(live(recorded(flown(circuit(300)).slice(120)))).toMatchObject([
      { takeoff: at(120), sawRoll: false },
    ]);
  });
});

test('a logger that loses its satellites, freezes and writes height 0 has not landed', () => {
  const readings = flown(circuit(300)).map((reading, second, all) =>
    second > 150 && second < 230 ? { ...all[150], time: reading.time, alt_m: 0 } : reading,
  );
  expect(live(logged(readings.slice(0, 229), 4))).toMatchObject([{ landing: null }]);
  expectTimes(live(logged(readings, 4)), [[60, 360]]);
});

test.each([1, 4, 12])('stray positions of a parked logger at %i s are no takeoff', (interval) => {
  const parked = logged(flown([standing(300)]), interval);
  const strayed = (strays) =>
    parked.map((each, index) =>
      strays(index) ? { ...each, ...offsetPosition(each, 30 * interval, 0) } : each,
    );
  expect(flightsIn(strayed((index) => index === 9))).toEqual([]);
  expect(flightsIn(strayed((index) => index >= 9))).toEqual([]);
});

test('wild, repeated, missing and out-of-order readings change no flight, anywhere on Earth', () => {
  const faults = [
    (reading) => [{ ...reading, lat: 0, lon: 0 }],
    (reading) => [{ ...reading, lat: reading.lat + 1 }],
    (reading) => [{ ...reading, ...offsetPosition(reading, 90, 0), speed: 0, accuracy_m: 900 }],
    (reading) => [{ ...reading, alt_m: 0 }],
    (reading) => [{ ...reading, alt_m: 9000 }],
    (reading) => [{ ...reading, speed: 900 }],
    (reading) => [{ ...reading, time: reading.time + 86_400_000 }],
    (reading) => [{ ...reading, time: reading.time - 600_000 }],
    (reading) => [{ ...reading, time: NaN }],
    (reading) => [reading, reading],
    () => [],
  ];
  const place = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lon: fc.constantFrom(-179.995, -120, 0.004, 170),
  });
  holds(
    fc.property(fc.nat(), place, fc.constantFrom(0, 1, 2, 4), (seed, home, interval) => {
      const dice = seededDice(seed);
      const clean = noisy(
        simulate([standing(60), ...circuit(300), standing(90)], { ...START, ...home }),
        seed,
      );
      const offset = dice.between(2, 12);
      const flights = flightsIn(
        (interval ? logged(clean, interval) : clean).flatMap((reading, index) =>
          index % 13 === offset ? dice.pick(faults)(reading) : reading,
        ),
      );
      expectTimes(flights, [[60, 360]], 8);
      const [{ points }] = flights;
      expect(
        points.filter(
          ({ lat, alt_m = 600 }) => Math.abs(lat - home.lat) > 0.1 || alt_m < 550 || alt_m > 1100,
        ),
      ).toEqual([]);
    }),
    200,
  );
});
