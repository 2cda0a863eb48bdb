import { summarise, trafficLight } from '@yawstring/domain';
import { DAY_MS, toIso } from '@yawstring/format';
import { beforeEach, expect, test } from 'vitest';
import { clubInMemory, NOW } from '../support/clubInMemory.ts';

let club;
beforeEach(() => void (club = clubInMemory()));

const flown = (days, fields = {}) =>
  club.flight({ takeoff_at: toIso(NOW - days * DAY_MS), ...fields });
function light(member = club.tom) {
  const { colour, reasons } = trafficLight(member, summarise(club.timeline()), club.syllabus(), {
    zone: 'Europe/Berlin',
    today: '2026-05-16',
  });
  return [colour, ...reasons];
}

test.each([
  [0, ['green']],
  [9, ['green']],
  [10, ['amber', 'no flight 10 days']],
  [21, ['amber', 'no flight 21 days']],
  [22, ['red', 'no flight 22 days']],
])('%i days after the last flight', (days, expected) => {
  flown(days);
  expect(light()).toEqual(expected);
});

test('a flight still in the air is no flight yet', () => {
  flown(0, { landing_at: null });
  expect(light()).toEqual(['red', 'no flights yet']);
});

test("days follow the club's calendar, not UTC", () => {
  club.flight({ takeoff_at: '2026-05-06T22:30:00.000Z' });
  expect(light()).toEqual(['green']);
});

test('a last flight at another club counts', () => {
  expect(light({ earlier_experience: { last_flight_on: '2026-05-02' } })).toEqual([
    'amber',
    'no flight 14 days',
  ]);
});

test('U grades count for three flights, graded or not', () => {
  club.grade(flown(5), 'A1', 'U');
  expect(light()).toEqual(['amber', 'unsure in last flight']);
  flown(4);
  expect(light()).toEqual(['green']);
  club.grade(flown(3), 'A1', 'U');
  expect(light()).toEqual(['red', '2 unsure in last 3 flights']);
  flown(2);
  expect(light()).toEqual(['green']);
});

test('the worst colour shows every reason, and an archived exercise gives none', () => {
  const flight = flown(400);
  for (const code of ['A1', 'A2']) club.grade(flight, code, 'U');
  expect(light()).toEqual(['red', 'no flight 400 days', '2 unsure in last 3 flights']);
  club.seed('exercises', { id: club.exercise('A1').id, archived: true });
  expect(light()).toEqual(['red', 'no flight 400 days']);
});
