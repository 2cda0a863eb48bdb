import { stallOf, summarise } from '@yawstring/domain';
import { DAY_MS, toIso } from '@yawstring/format';
import { beforeEach, expect, test } from 'vitest';
import { clubInMemory, NOW } from '../support/clubInMemory.ts';

let club;
beforeEach(() => void (club = clubInMemory()));

const ago = (days) => toIso(NOW - days * DAY_MS);
const graded = (days, letter) => club.grade(club.flight({ takeoff_at: ago(days) }), 'A1', letter);
const stall = (joinedDaysAgo, syllabus = club.syllabus()) =>
  stallOf({ ...club.tom, joined_at: ago(joinedDaysAgo) }, summarise(club.timeline()), syllabus, {
    zone: 'Europe/Berlin',
    today: '2026-05-16',
  });

test("a newcomer's days count from joining", () => {
  expect([stall(30), stall(31)]).toEqual([undefined, { cause: 'no flight', days: 31 }]);
});

test('someone added today with old flights is no newcomer', () => {
  graded(45, 'S');
  expect(stall(0)).toEqual({ cause: 'no flight', days: 45 });
});

test('flying without raising a grade is a stall, unless the syllabus is complete', () => {
  graded(40, 'M');
  graded(3, 'S');
  expect([stall(100), stall(100, [club.exercise('A1')])]).toEqual([
    { cause: 'no grade raised', days: 40 },
    undefined,
  ]);
  graded(1, 'M');
  expect(stall(100)).toBeUndefined();
});
