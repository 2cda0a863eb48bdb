import {
  formatLandingTime,
  getTrainingTotals,
  logbookTotals,
  pathToLicence,
  SFCL_MINIMUMS,
} from '@yawstring/domain';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { clubInMemory } from '../support/clubInMemory.ts';
import { holds } from '../support/properties.ts';

let club;
beforeEach(() => void (club = clubInMemory()));

const fly = (count, fields = {}) => Array.from({ length: count }, () => club.flight(fields));
const totalsOf = (member, earlier?) => logbookTotals(member.id, club.rows.all('flights'), earlier);
const unmet = (earlier) =>
  pathToLicence(totalsOf(club.tom, earlier), SFCL_MINIMUMS, [], {})
    .filter(({ met }) => !met)
    .map(({ title }) => title);
const JUST_ENOUGH = {
  dual_launches: 35,
  dual_min: 800,
  solo_launches: 10,
  solo_min: 120,
  launch: 'winch',
};

test('a supervised solo gives the student solo time and the supervisor none', () => {
  fly(1, { instructor_id: null, supervisor_id: club.ruth.id, minutes: 6 });
  expect(totalsOf(club.tom).solo).toEqual({ launches: 1, minutes: 6 });
  expect(totalsOf(club.ruth).all).toEqual({ launches: 0, minutes: 0 });
});

test("last year's dual and today's solo add up", () => {
  fly(10, { takeoff_at: '2025-06-01T10:00:00.000Z' });
  fly(2, { instructor_id: null, minutes: 6 });
  expect(totalsOf(club.tom)).toMatchObject({
    all: { launches: 12 },
    dual: { minutes: 50 },
    solo: { minutes: 12 },
  });
});

test("a dual flight is in its own instructor's logbook only", () => {
  fly(2);
  fly(1, { instructor_id: club.peter.id });
  expect([club.ruth, club.peter].map((each) => totalsOf(each).instructing.launches)).toEqual([
    2, 1,
  ]);
});

test('the rows by aircraft and by method add up to the whole', () => {
  const flight = fc.record({
    solo: fc.boolean(),
    deleted: fc.boolean(),
    minutes: fc.integer({ min: 1, max: 840 }),
    launch: fc.constantFrom('winch', 'aerotow', 'self', 'bungee'),
  });
  holds(
    fc.property(fc.array(flight), (flights) => {
      club = clubInMemory();
      for (const { solo, ...fields } of flights)
        fly(
          1,
          solo ? { ...fields, instructor_id: null, aircraft_id: club.singleSeater.id } : fields,
        );
      const { all, byAircraft, byMethod } = totalsOf(club.tom);
      const sum = (tallies) => tallies.reduce((minutes, tally) => minutes + tally.minutes, 0);
      expect(all.minutes).toBe(sum(flights.filter(({ deleted }) => !deleted)));
      for (const rows of [[...byAircraft.values()], Object.values(byMethod)])
        expect(sum(rows.map((row) => row.all))).toBe(all.minutes);
      expect(byAircraft.get(club.singleSeater.id)?.dual.launches ?? 0).toBe(0);
    }),
  );
});

test('one launch or one solo minute short flips only its own readiness row', () => {
  expect(unmet(JUST_ENOUGH)).toEqual([]);
  expect(unmet({ ...JUST_ENOUGH, dual_launches: 34 })).toEqual(['Launches']);
  expect(unmet({ ...JUST_ENOUGH, solo_min: 119 })).toEqual(['Solo time']);
});

test('one launch method is enough, and the nearest is shown', () => {
  fly(5, { launch: 'aerotow' });
  expect(unmet({ ...JUST_ENOUGH, launch: null })).toEqual(['Aerotow launches, solo']);
  fly(3, { launch: 'bungee' });
  expect(unmet({ ...JUST_ENOUGH, launch: null })).toEqual([]);
});

test.each([
  ['09:02:00', '09:07:00', '09:07'],
  ['09:02:10', '09:07:50', '09:08'],
  ['09:02:50', '09:07:10', '09:06'],
])(
  'a flight from %s to %s displays its landing as %s, which matches its duration',
  (takeoff, landing, expectedTime) => {
    expect(formatLandingTime(`2026-05-16T${takeoff}Z`, `2026-05-16T${landing}Z`, 'UTC')).toBe(
      expectedTime,
    );
  },
);

test('a flight with a guest does not count towards the licence', () => {
  const flights = [
    club.flight({ instructor_id: null, minutes: 6 }),
    club.flight({ instructor_id: null, guest_name: 'Gran', minutes: 50 }),
  ];
  expect(getTrainingTotals(club.tom, flights).solo).toEqual({ launches: 1, minutes: 6 });
});
