import {
  currentGrades,
  derivedId,
  logbookTotals,
  overlapsOf,
  pathToLicence,
  SFCL_MINIMUMS,
  summarise,
  sunsetOn,
  timelineOf,
  trafficLight,
  applyPayload,
  groupBy,
} from '@yawstring/domain';
import { getClubDate, MINUTE_MS, toIso, toMillis } from '@yawstring/format';
import { describe, expect, test } from 'vitest';
import { seededDice } from '../../dev/dice.ts';
import { CLUB, STUDENTS, ZONE } from '../../dev/sampleClub/cast.ts';
import { planSeason } from '../../dev/sampleClub/season.ts';
import { planToday } from '../../dev/sampleClub/today.ts';
import { clubInMemory } from '../support/clubInMemory.ts';

const { head, club, syllabus: getSyllabus } = clubInMemory();
const syllabus = getSyllabus();

describe.each([
  ['a Saturday noon in summer', '2027-06-12T11:00Z'],
  ['a winter evening', '2026-12-21T21:30Z'],
  ['just after midnight', '2027-03-05T00:05Z'],
  ['the night that the clocks go forward', '2027-03-28T01:30Z'],
  ['the week after Christmas on a Saturday', '2027-12-31T09:00Z'],
  ['a Sunday before sunset', '2027-10-31T15:40Z'],
])('the sample season, generated on %s', (_, instant) => {
  const now = Date.parse(instant);
  const today = getClubDate(now, ZONE);
  const season = planSeason({ clubId: club.id, getId: derivedId }, syllabus, now);
  const getRows = (table) =>
    season
      .filter(({ item }) => item.table === table)
      .map(({ item }) => applyPayload(item, undefined, head));
  const flights = getRows('flights');
  const grades = getRows('grades');
  function getTimeline(name) {
    const studentId = derivedId(name);
    return timelineOf({
      flights: flights.filter(({ pilot_id }) => pilot_id === studentId),
      grades: grades.filter(({ student_id }) => student_id === studentId),
    });
  }

  test('has one active day, today', () => {
    const activeDays = getRows('flight_days').filter(({ state }) => state === 'active');
    expect(activeDays).toMatchObject([{ date: today }]);
  });

  test('has 5 red, 4 amber and 15 green students', () => {
    const colourCounts = { red: 0, amber: 0, green: 0 };
    for (const { name } of STUDENTS) {
      const summary = summarise(getTimeline(name));
      colourCounts[trafficLight({}, summary, syllabus, { zone: ZONE, today }).colour] += 1;
    }
    expect(colourCounts).toEqual({ red: 5, amber: 4, green: 15 });
  });

  test('has a student who meets every licence minimum', () => {
    const timeline = getTimeline('Aiko Mori');
    const totals = logbookTotals(derivedId('Aiko Mori'), timeline.flights);
    const requirements = pathToLicence(
      totals,
      SFCL_MINIMUMS,
      syllabus,
      currentGrades(timeline.grades),
    );
    expect(requirements.filter(({ met }) => !met)).toEqual([]);
  });

  test('has no overlapping flights', () => {
    const days = [...groupBy(flights, ({ day_id }) => day_id).values()];
    expect(days.flatMap((day) => day.flatMap((flight) => overlapsOf(flight, day)))).toEqual([]);
  });

  test('has nobody airborne after sunset', () => {
    const lateFlights = flights.filter(
      (flight) =>
        toMillis(flight.landing_at ?? now) >
        sunsetOn(getClubDate(flight.takeoff_at, ZONE), { ...CLUB, time_zone: ZONE }),
    );
    expect(lateFlights).toEqual([]);
  });

  test('has no flight in the future', () => {
    expect(
      flights.filter((flight) => toMillis(flight.landing_at ?? flight.takeoff_at) > now),
    ).toEqual([]);
  });
});

test("today's sample flights have no future time, at any minute of the day", () => {
  const context = { clubId: club.id, getId: derivedId, random: seededDice(1) };
  const hasFutureTime = (now) =>
    planToday(context, now, new Map())
      .filter(({ item }) => item.table === 'flights')
      .some(({ item: { payload } }) => toMillis(payload.landing_at ?? payload.takeoff_at) > now);
  const midnight = Date.parse('2027-01-09T00:00Z');
  const instants = Array.from({ length: 24 * 60 }, (_, minute) => midnight + minute * MINUTE_MS);
  expect(instants.filter(hasFutureTime).map(toIso)).toEqual([]);
});
