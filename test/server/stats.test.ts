import { afterAll, beforeAll, expect, test } from 'vitest';
import { ZONE } from '../../dev/sampleClub/cast.ts';
import { loadSampleClub } from '../../dev/sampleClub/loadSampleClub.ts';
import { daysAgo, remove, upsert } from '../support/testClub.ts';
import { startTestSite } from '../support/testSite.ts';

// These counts use none of the product's own date or rule code.
const dateOf = (instant) => new Date(instant).toLocaleDateString('sv', { timeZone: ZONE });
const minutesOf = (flights) =>
  flights.reduce(
    (sum, flight) => sum + (Date.parse(flight.landing_at) - Date.parse(flight.takeoff_at)) / 60_000,
    0,
  );

let site, head, flights, grades;
beforeAll(async () => {
  site = await startTestSite();
  head = await loadSampleClub(site);
  const { flight_id, student_id, exercise_id } = (await head.rows('grades')).at(-1);
  const { id, ...other } = (await head.rows('flights'))[0];
  await head.write([
    remove('flights', flight_id),
    upsert('flights', { ...other, takeoff_at: daysAgo(0), landing_at: null, day_id: null }),
    upsert('grades', { student_id, exercise_id, grade: 'U', earned_at: daysAgo(20) }),
  ]);
  [flights, grades] = [await head.rows('flights'), await head.rows('grades')];
});
afterAll(() => site.close());

test.each([
  ['all time', {}],
  ['a period that starts and ends midweek', { from: dateOf(daysAgo(52)), to: dateOf(daysAgo(9)) }],
])('each figure for %s equals an independent count', async (_, period) => {
  const stats = await head.call('GET', `${head.clubPath}/stats?${new URLSearchParams(period)}`);
  const within = (instant) =>
    dateOf(instant) >= (period.from ?? '0') && dateOf(instant) <= (period.to ?? '9');
  const flown = flights
    .filter((flight) => !flight.deleted && flight.landing_at && within(flight.takeoff_at))
    .map((flight) => ({ ...flight, day: Date.parse(dateOf(flight.takeoff_at)) }));

  expect(stats.weeks.reduce((sum, week) => sum + week.flights, 0)).toBe(flown.length);
  for (const { monday, ...counts } of stats.weeks) {
    const inWeek = flown.filter(
      ({ day }) => day >= Date.parse(monday) && day < Date.parse(monday) + 7 * 86_400_000,
    );
    expect([new Date(monday).getUTCDay(), counts]).toEqual([
      1,
      { flights: inWeek.length, minutes: minutesOf(inWeek) },
    ]);
  }

  expect(stats.students).toHaveLength(new Set(flown.map((flight) => flight.pilot_id)).size);
  for (const { student_id, ...counts } of stats.students) {
    const own = flown.filter((flight) => flight.pilot_id === student_id);
    expect(counts).toEqual({
      flights: own.length,
      dual_min: minutesOf(own.filter((flight) => flight.instructor_id)),
      solo_min: minutesOf(own.filter((flight) => !flight.instructor_id)),
    });
  }

  const counted = grades.filter((grade) =>
    grade.flight_id ? flown.some(({ id }) => id === grade.flight_id) : within(grade.earned_at),
  );
  expect(stats.exercises).toHaveLength(new Set(counted.map((grade) => grade.exercise_id)).size);
  for (const { exercise_id, ...counts } of stats.exercises) {
    for (const letter of 'DUSM')
      expect(counts[letter]).toBe(
        counted.filter((grade) => grade.exercise_id === exercise_id && grade.grade === letter)
          .length,
      );
  }
  const unsureShares = stats.exercises.map(({ U, S, M }) => U / Math.max(1, U + S + M));
  expect(unsureShares).toEqual([...unsureShares].sort((a, b) => b - a));
});

test('the sample club has students in every colour, from first launch to the end of the syllabus', async () => {
  const { students } = await head.call('GET', `${head.clubPath}/traffic-light`);
  expect(students).toHaveLength(24);
  expect(new Set(students.map(({ colour }) => colour))).toEqual(new Set(['red', 'amber', 'green']));
  expect(new Set(students.map(({ level }) => level))).toEqual(new Set([1, 2, 3, 4, 5]));
});
