import {
  currentGrades,
  earnedBadges,
  isComplete,
  levelOf,
  recommendations,
  summarise,
  timelineOf,
} from '@yawstring/domain';
import { HOUR_MS, toIso } from '@yawstring/format';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { clubInMemory, NOW } from '../support/clubInMemory.ts';
import { holds } from '../support/properties.ts';

let club;
beforeEach(() => void (club = clubInMemory()));

const hoursAgo = (hours) => toIso(NOW - hours * HOUR_MS);
const flown = (hours, fields = {}) => club.flight({ takeoff_at: hoursAgo(hours), ...fields });
const grades = () => currentGrades(club.timeline().grades);
const current = (code) => grades()[club.exercise(code).id];
const level = () => levelOf(club.syllabus(), grades());
const recommended = () => recommendations(club.syllabus(), grades()).map(({ code }) => code);
const badges = () =>
  earnedBadges(club.rows.find('members', club.tom.id), club.timeline(), club.syllabus()).map(
    ({ kind }) => kind,
  );
const gradePhase = (flight, phase, letter = 'M') =>
  club
    .syllabus()
    .filter((each) => each.phase === phase)
    .map(({ code }) => club.grade(flight, code, letter));

describe('the current grade', () => {
  test('writing up the morning in the evening does not override the afternoon', () => {
    club.grade(flown(2), 'A1', 'S', { created_at: hoursAgo(1) });
    club.grade(flown(6), 'A1', 'U', { created_at: hoursAgo(0) });
    expect(current('A1')).toBe('S');
  });

  test('a ground lesson is ordered by its own date', () => {
    club.grade(flown(5), 'A2', 'U');
    const lesson = (grade, hours) =>
      club.seed('grades', {
        student_id: club.tom.id,
        exercise_id: club.exercise('A2').id,
        grade,
        earned_at: hoursAgo(hours),
      });
    lesson('D', 9);
    expect(current('A2')).toBe('U');
    lesson('S', 1);
    expect(current('A2')).toBe('S');
  });

  test("a deleted flight's grades do not count", () => {
    club.grade(flown(5), 'A1', 'D');
    club.grade(flown(2, { deleted: true }), 'A1', 'M');
    expect(current('A1')).toBe('D');
  });

  test('of two grades that a merge brings together, only the later counts', () => {
    const kept = flown(3);
    club.grade(kept, 'A1', 'U', { created_at: hoursAgo(2) });
    club.grade(flown(3, { merged_into: kept.id }), 'A1', 'S', { created_at: hoursAgo(1) });
    expect(summarise(club.timeline())).toMatchObject({
      recent_unsure: [[]],
      grades: { [club.exercise('A1').id]: 'S' },
    });
  });

  test('the order in which rows arrive changes nothing', () => {
    const marks = fc.array(
      fc.tuple(fc.nat(4), fc.constantFrom('A1', 'A2', 'B1'), fc.constantFrom(...'DUSM'), fc.nat(2)),
      { maxLength: 20 },
    );
    holds(
      fc.property(marks, (given) => {
        club = clubInMemory();
        const flights = [1, 2, 2, 3, 4].map((hours) => flown(hours));
        for (const [flight, code, letter, hours] of given)
          club.grade(flights[flight], code, letter, { created_at: hoursAgo(hours) });
        expect(
          timelineOf({ flights: flights.reverse(), grades: club.rows.all('grades').reverse() }),
        ).toEqual(club.timeline());
      }),
    );
  });
});

describe('the level', () => {
  test('is the highest complete phase plus 1, even above an open one', () => {
    expect(level()).toBe(1);
    gradePhase(flown(3), 2);
    expect(level()).toBe(3);
  });

  test('needs M where M is required, and no archived exercise', () => {
    gradePhase(flown(3), 2, 'S');
    expect(level()).toBe(1);
    for (const code of ['B3', 'B4', 'B9'])
      club.seed('exercises', { id: club.exercise(code).id, archived: true });
    expect(level()).toBe(3);
  });

  test('does not count a phase with no exercises', () => {
    for (const { id, phase } of club.syllabus())
      club.seed('exercises', { id, archived: phase === 1 });
    expect([level(), recommended()]).toEqual([1, ['B1']]);
  });
});

describe('recommendations', () => {
  test('are U, then D, then one new exercise', () => {
    expect(recommended()).toEqual(['A1']);
    const flight = flown(2);
    club.grade(flight, 'A1', 'D');
    club.grade(flight, 'B10', 'U');
    expect(recommended()).toEqual(['B10', 'A1', 'A2']);
    club.grade(flight, 'B2', 'U');
    expect(recommended()).toEqual(['B2', 'B10', 'A1']);
  });

  test('fall back on what is solid but must be mastered', () => {
    for (const phase of [1, 2]) gradePhase(flown(phase), phase, 'S');
    expect(recommended()).toEqual(['B3', 'B4', 'B9']);
  });

  test('are at most three, never complete, and none only when all is complete', () => {
    const syllabus = club.syllabus();
    const letter = fc.oneof(
      { arbitrary: fc.constant('M'), weight: 12 },
      fc.constantFrom('D', 'U', 'S', undefined),
    );
    holds(
      fc.property(fc.tuple(...syllabus.map(() => letter)), (letters) => {
        const given = Object.fromEntries(syllabus.map(({ id }, index) => [id, letters[index]]));
        const chosen = recommendations(syllabus, given);
        expect(chosen.length).toBeLessThanOrEqual(3);
        expect(chosen.filter((exercise) => isComplete(exercise, given))).toEqual([]);
        expect(chosen.length === 0).toBe(syllabus.every((exercise) => isComplete(exercise, given)));
      }),
    );
  });
});

describe('badges', () => {
  test('a level survives a worse grade and a new exercise, and goes with the grade that earned it', () => {
    const [first] = gradePhase(flown(5), 1);
    club.grade(flown(2), 'A1', 'U');
    club.seed('exercises', {
      code: 'A9',
      title: 'New',
      phase: 1,
      order: 9,
      added_at: toIso(NOW + 1),
    });
    expect([level(), badges()]).toEqual([1, ['level_2']]);
    club.seed('grades', { id: first.id, deleted: true });
    expect(badges()).toEqual([]);
  });

  test('first solo needs phase 2 complete at that takeoff, and a landing', () => {
    gradePhase(flown(5, { instructor_id: null }), 2);
    const solo = flown(2, { instructor_id: null, landing_at: null });
    expect(badges()).not.toContain('first_solo');
    club.seed('flights', { id: solo.id, landing_at: hoursAgo(1) });
    expect(badges()).toContain('first_solo');
  });

  test('a flight with a guest is no first solo', () => {
    gradePhase(flown(5), 2);
    flown(2, { instructor_id: null, guest_name: 'Gran' });
    expect(badges()).not.toContain('first_solo');
  });

  test('flight counts include earlier experience', () => {
    club.seed('members', {
      id: club.tom.id,
      earlier_experience: { dual_launches: 40, solo_launches: 9 },
    });
    expect(badges()).toEqual(['flights_10']);
    flown(1);
    expect(badges().sort()).toEqual(['flights_10', 'flights_50']);
  });
});
