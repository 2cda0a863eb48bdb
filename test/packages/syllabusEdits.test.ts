import { earnedBadges } from '@yawstring/domain';
import { DAY_MS, toIso } from '@yawstring/format';
import { beforeEach, expect, test } from 'vitest';
import { clubInMemory, NOW } from '../support/clubInMemory.ts';

let club;
beforeEach(() => {
  club = clubInMemory();
});

const listBadgeKinds = () =>
  earnedBadges(club.tom, club.timeline(), club.syllabus()).map(({ kind }) => kind);

function gradeAsRequired(exercises) {
  const flight = club.flight({ takeoff_at: toIso(NOW - DAY_MS) });
  for (const { code, required_grade } of exercises) club.grade(flight, code, required_grade);
}

function editExercise(code, changes) {
  const fields = { id: club.exercise(code).id, ...changes };
  expect(club.write(club.head, 'exercises', fields, { at: NOW + DAY_MS })).toBe('applied');
}

test.each([
  ['moving an ungraded exercise into phase 2', 'C4', { phase: 2 }],
  ['raising a required grade', 'B1', { required_grade: 'M' }],
])('%s revokes no badge', (_edit, code, changes) => {
  gradeAsRequired(club.syllabus().filter(({ phase }) => phase <= 2));
  club.flight({ instructor_id: null });
  editExercise(code, changes);
  expect(listBadgeKinds()).toEqual(['level_2', 'level_3', 'first_solo']);
});

test('moving the only incomplete exercise out of a phase awards its level', () => {
  gradeAsRequired(club.syllabus().filter(({ phase, code }) => phase === 1 && code !== 'A1'));
  editExercise('A1', { phase: 2 });
  expect(listBadgeKinds()).toEqual(['level_2']);
});
