import { seenBy } from '@yawstring/domain';
import { expect, test } from 'vitest';
import { clubInMemory } from '../support/clubInMemory.ts';

test('a student cannot clear the landing time of a graded flight', () => {
  const club = clubInMemory();
  const flight = club.flight();
  club.grade(flight, 'A1', 'U');
  expect(club.write(club.tom, 'flights', { id: flight.id, landing_at: null })).toBe('forbidden');
});

test.each([
  ['its pilot', 'tom', 'Airsick'],
  ['any instructor', 'peter', 'Airsick'],
  ['another student', 'mara', ''],
])("a flight's remarks as seen by %s", (_role, viewer, expectedRemarks) => {
  const club = clubInMemory();
  const flight = club.flight({ remarks: 'Airsick' });
  expect(seenBy(club[viewer], 'flights', flight).remarks).toBe(expectedRemarks);
});
