import { randomUUID } from 'node:crypto';
import { carriedGradeId, gradeIdFor, isCarriedGrade, recordedLanding } from '@yawstring/domain';
import { DAY_MS, MINUTE_MS, toIso } from '@yawstring/format';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { clubInMemory, NOW } from '../support/clubInMemory.ts';
import { holds } from '../support/properties.ts';

let club, head, ruth, peter, tom, mara, write;
beforeEach(() => void ({ head, ruth, peter, tom, mara, write } = club = clubInMemory()));

const log = (fields, actor = ruth) => write(actor, 'flights', club.flightFields(fields));
const inMinutes = (minutes) => toIso(NOW + minutes * MINUTE_MS);
const deleting = { op: 'delete' };

describe('a flight', () => {
  test('is taken exactly when it lasts 1 minute to 14 hours', () => {
    const seconds = fc.oneof(
      fc.constantFrom(0, 59, 60, 50_400, 50_401),
      fc.integer({ min: -600, max: 60_000 }),
    );
    holds(
      fc.property(seconds, (length) => {
        expect(log({ takeoff_at: inMinutes(-2000), minutes: length / 60 }) === 'applied').toBe(
          length >= 60 && length <= 50_400,
        );
      }),
    );
  });

  test('may be 5 minutes ahead of the clock, and no more', () => {
    expect(log({ takeoff_at: inMinutes(5), landing_at: null })).toBe('applied');
    expect(log({ takeoff_at: inMinutes(6), landing_at: null })).toBe('in_future');
    expect(log({ takeoff_at: inMinutes(0), minutes: 6 })).toBe('in_future');
  });

  test('reports all its problems together', () => {
    expect(log({ pilot_id: ruth.id, aircraft_id: club.singleSeater.id, minutes: -1 })).toBe(
      'same_person,too_few_seats,landing_before_takeoff',
    );
  });

  test('needs an instructor role, which the head role passes for', () => {
    club.seed('members', { id: head.id, roles: ['head'] });
    expect([mara, head].map(({ id }) => log({ instructor_id: id }))).toEqual([
      'not_an_instructor',
      'applied',
    ]);
  });

  test('has no room for a guest beside an instructor', () => {
    expect(log({ guest_name: 'Gran' })).toBe('too_few_seats');
  });

  test('stays editable after its pilot has left, who can be put on no new one', () => {
    const { id } = club.flight();
    club.seed('members', { id: tom.id, active: false });
    expect([write(ruth, 'flights', { id, remarks: 'Gusty' }), log({})]).toEqual([
      'applied',
      'inactive_member',
    ]);
  });

  test('keeps its pilot until its grades are removed', () => {
    const flight = club.flight();
    const grade = club.grade(flight, 'A1', 'S');
    expect(write(head, 'flights', { id: flight.id, pilot_id: mara.id })).toBe('graded');
    write(head, 'grades', { id: grade.id }, deleting);
    expect(write(head, 'flights', { id: flight.id, pilot_id: mara.id })).toBe('applied');
  });

  test('keeps its pilot until its comments are deleted', () => {
    const flight = club.flight();
    const comment = club.seed('comments', {
      flight_id: flight.id,
      student_id: tom.id,
      text: 'Good',
    });
    expect(write(head, 'flights', { id: flight.id, pilot_id: mara.id })).toBe('commented');
    write(head, 'comments', { id: comment.id }, deleting);
    expect(write(head, 'flights', { id: flight.id, pilot_id: mara.id })).toBe('applied');
  });

  test('can change its pilot when its only comment is about another student', () => {
    const flight = club.flight({ pilot_id: mara.id });
    club.seed('comments', { flight_id: flight.id, student_id: tom.id, text: 'Good' });
    expect(write(head, 'flights', { id: flight.id, pilot_id: tom.id })).toBe('applied');
  });

  test('does not take import_id from a push', () => {
    log({ import_id: randomUUID() }, tom);
    expect(club.rows.all('flights')).toMatchObject([{ import_id: null }]);
  });

  test('keeps import_id when a push deletes it, so that it is listed as deleted', () => {
    const { id, import_id } = club.flight({ import_id: randomUUID() });
    write(tom, 'flights', { id, deleted: true, import_id: null });
    expect(club.rows.find('flights', id)).toMatchObject({ deleted: true, import_id });
  });

  test('of 40 s is recorded as one minute', () => {
    expect(recordedLanding(NOW, NOW + 40_000)).toEqual({
      landing_at: inMinutes(1),
      lengthened: true,
    });
  });
});

describe('a student', () => {
  test('logs and changes only their own flights', () => {
    expect([log({}, tom), log({}, mara)]).toEqual(['applied', 'forbidden']);
    expect(write(mara, 'flights', { id: club.flight().id, pilot_id: mara.id })).toBe('forbidden');
  });

  test('changes only the landing and remarks of a graded flight', () => {
    const { flight_id: id } = club.grade(club.flight(), 'A1', 'U');
    expect(write(tom, 'flights', { id, landing_at: inMinutes(-50), remarks: 'Longer' })).toBe(
      'applied',
    );
    expect([
      write(tom, 'flights', { id, launch: 'aerotow' }),
      write(tom, 'flights', { id }, deleting),
    ]).toEqual(['forbidden', 'forbidden']);
  });

  test('can land or discard a GPS flight in the air, and not change it afterwards', () => {
    const [first, second] = [1, 2].map(() => club.flight({ source: 'gps', landing_at: null }).id);
    expect(write(tom, 'flights', { id: first }, deleting)).toBe('applied');
    expect(
      [-10, -5].map((minutes) =>
        write(tom, 'flights', { id: second, landing_at: inMinutes(minutes) }),
      ),
    ).toEqual(['applied', 'forbidden']);
  });

  test('changes their name but not their roles', () => {
    expect(write(tom, 'members', { id: tom.id, display_name: 'Thomas' })).toBe('applied');
    expect(write(tom, 'members', { id: tom.id, roles: ['head'] })).toBe('forbidden');
  });
});

describe('an instructor', () => {
  test("edits another's flight only while its day is open", () => {
    const day = club.seed('flight_days', { date: '2026-05-16', state: 'debrief' });
    const edit = { id: club.flight({ day_id: day.id }).id, remarks: 'Checked' };
    expect(write(peter, 'flights', edit)).toBe('applied');
    club.seed('flight_days', { id: day.id, state: 'closed' });
    expect([peter, ruth].map((actor) => write(actor, 'flights', edit))).toEqual([
      'forbidden',
      'applied',
    ]);
  });

  test('edits own grades for 7 days, if the edit arrives within 30', () => {
    const { id } = club.grade(club.flight(), 'A1', 'U');
    const edit = (actor, madeDay, arrivalDay) =>
      write(
        actor,
        'grades',
        {
          id,
          grade: 'S',
          created_at: toIso(NOW + madeDay * DAY_MS),
          updated_at: toIso(NOW + madeDay * DAY_MS),
        },
        { at: NOW + arrivalDay * DAY_MS },
      );
    expect([
      edit(peter, 0, 0),
      edit(ruth, 7, 30),
      edit(ruth, 7, 31),
      edit(ruth, 8, 8),
      edit(head, 99, 99),
    ]).toEqual(['forbidden', 'applied', 'forbidden', 'forbidden', 'applied']);
  });

  test('writes as themself and never about themself', () => {
    expect(write(ruth, 'comments', { student_id: ruth.id, text: 'Superb' })).toBe('forbidden');
    write(ruth, 'comments', { student_id: tom.id, text: 'Fine', author_id: peter.id });
    expect(club.rows.all('comments')).toMatchObject([{ author_id: ruth.id }]);
  });

  test("pins any comment, and the author's earlier offline edit still counts", () => {
    const { id } = club.seed('comments', { student_id: tom.id, text: 'Low turn' }, ruth);
    expect(write(peter, 'comments', { id, pinned: true }, { at: NOW + 9000 })).toBe('applied');
    expect(write(peter, 'comments', { id, pinned: false, text: 'Fine' })).toBe('forbidden');
    write(ruth, 'comments', { id, text: 'Very low turn' }, { at: NOW + 1000 });
    expect(club.rows.find('comments', id)).toMatchObject({ pinned: true, text: 'Very low turn' });
  });

  test('starts and attends a day that they are assigned to, and no more', () => {
    const { id } = club.seed('flight_days', { date: '2026-05-16', instructor_ids: [ruth.id] });
    expect(
      [peter, ruth].map((actor) =>
        write(actor, 'flight_days', { id, state: 'active', student_ids: [tom.id] }),
      ),
    ).toEqual(['forbidden', 'applied']);
    expect(write(ruth, 'flight_days', { id, state: 'closed' })).toBe('forbidden');
  });

  test('can restore the deleted flight that their grade was refused for', () => {
    const flight = club.flight({ deleted: true });
    const grade = () =>
      write(peter, 'grades', {
        flight_id: flight.id,
        student_id: tom.id,
        exercise_id: club.exercise('A1').id,
        grade: 'S',
      });
    expect([grade(), write(peter, 'flights', { id: flight.id, deleted: false }), grade()]).toEqual([
      'flight_deleted',
      'applied',
      'applied',
    ]);
  });
});

describe('a second grade for one flight and exercise', () => {
  let flight, firstGrade, fields;
  beforeEach(() => {
    flight = club.flight();
    firstGrade = club.grade(flight, 'A1', 'U');
    const { flight_id, student_id, exercise_id } = firstGrade;
    fields = { flight_id, student_id, exercise_id, grade: 'M' };
  });

  test('needs the permission to edit the first', () => {
    expect([peter, ruth, head].map((actor) => write(actor, 'grades', fields))).toEqual([
      'forbidden',
      'applied',
      'applied',
    ]);
  });

  test("is refused from the first one's author after 7 days", () => {
    expect(write(ruth, 'grades', fields, { at: NOW + 8 * DAY_MS })).toBe('forbidden');
  });

  test('is accepted once the first is deleted', () => {
    write(ruth, 'grades', { id: firstGrade.id }, deleting);
    expect(write(peter, 'grades', fields)).toBe('applied');
  });

  test('is accepted when it arrives for an entry that was merged into the graded one', () => {
    const duplicate = club.flight({ merged_into: flight.id });
    const id = gradeIdFor(duplicate, fields.exercise_id);
    expect(write(peter, 'grades', { ...fields, id, flight_id: duplicate.id })).toBe('applied');
  });

  test('is accepted when it arrives for the entry that the graded one was merged into', () => {
    const survivor = club.flight();
    write(ruth, 'flights', { id: flight.id, merged_into: survivor.id });
    const id = gradeIdFor(survivor, fields.exercise_id);
    expect(write(peter, 'grades', { ...fields, id, flight_id: survivor.id })).toBe('applied');
  });
});

describe("a flight's day", () => {
  const seedClosedDay = (date) => club.seed('flight_days', { date, state: 'closed' }).id;

  test('is cleared when the takeoff is on another date', () => {
    log({ day_id: seedClosedDay('2026-05-15') });
    expect(club.rows.all('flights')).toMatchObject([{ day_id: null }]);
  });

  test('is cleared when an edit moves the takeoff to another date', () => {
    const { id } = club.flight({ day_id: seedClosedDay('2026-05-16') });
    write(ruth, 'flights', { id, takeoff_at: inMinutes(-1500), landing_at: inMinutes(-1490) });
    expect(club.rows.find('flights', id).day_id).toBeNull();
  });

  test('is not reopened by a new airborne flight of another date', () => {
    log({ day_id: seedClosedDay('2026-05-15'), landing_at: null }, tom);
    expect(club.rows.all('flight_days')).toMatchObject([{ state: 'closed' }]);
  });

  test('is not reopened by a stored flight of another date that loses its landing', () => {
    const { id } = club.flight({ day_id: seedClosedDay('2026-05-15') });
    expect(write(tom, 'flights', { id, landing_at: null })).toBe('applied');
    expect(club.rows.all('flight_days')).toMatchObject([{ state: 'closed' }]);
  });
});

test('a new flight day lists its author as instructor by default', () => {
  write(head, 'flight_days', { date: '2026-05-16' });
  expect(club.rows.all('flight_days')).toMatchObject([{ instructor_ids: [head.id] }]);
});

describe("a deleted comment on Tom's flight", () => {
  function restoreComment(flightFields) {
    const flight = club.flight(flightFields);
    const { id } = club.seed('comments', {
      flight_id: flight.id,
      student_id: tom.id,
      text: 'Good',
      deleted: true,
    });
    return write(head, 'comments', { id, deleted: false });
  }

  test('cannot be restored after the pilot was changed', () => {
    expect(restoreComment({ pilot_id: mara.id })).toBe('wrong_pilot');
  });

  test('can be restored after the flight was deleted', () => {
    expect(restoreComment({ deleted: true })).toBe('applied');
  });
});

describe('a deleted flight day', () => {
  const plan = { programme: 'Circuits', weather_json: { wind_kt: 10 } };
  let id, date;
  beforeEach(() => {
    ({ id, date } = club.seed('flight_days', { date: '2026-05-16', deleted: true, ...plan }));
  });

  test('keeps its plan when it is restored', () => {
    write(head, 'flight_days', { id, deleted: false });
    expect(club.rows.find('flight_days', id)).toMatchObject({ deleted: false, ...plan });
  });

  test('is reset to the defaults when it is added again', () => {
    write(head, 'flight_days', { id, date, deleted: false });
    expect(club.rows.find('flight_days', id)).toMatchObject({ programme: '', weather_json: null });
  });

  test('cannot be added again with another date', () => {
    expect(write(head, 'flight_days', { id, date: '2026-05-17', deleted: false })).toBe('fixed');
  });
});

describe('merging two entries of a flight', () => {
  function mergeFlights(survivorFields, duplicateFields) {
    const { id } = club.flight(survivorFields);
    write(ruth, 'flights', { id: club.flight(duplicateFields).id, merged_into: id });
    return club.rows.find('flights', id);
  }

  test.each([
    ['', 'Stiff latch', 'Stiff latch'],
    ['Gusty', 'Stiff latch', 'Gusty\nStiff latch'],
    ['Gusty', 'Gusty', 'Gusty'],
  ])('combines the remarks %j and %j', (first, second, expectedRemarks) => {
    expect(mergeFlights({ remarks: first }, { remarks: second }).remarks).toBe(expectedRemarks);
  });

  test("keeps a solo's supervisor", () => {
    const supervised = { instructor_id: null, supervisor_id: peter.id };
    expect(mergeFlights({ instructor_id: null }, supervised).supervisor_id).toBe(peter.id);
  });

  test('adds no remarks beyond the length limit', () => {
    const remarks = 'x'.repeat(1998);
    expect(mergeFlights({ remarks }, { remarks: 'Gusty' }).remarks).toBe(remarks);
  });

  test('sets no supervisor on a flight that the actor may not edit', () => {
    const { id } = club.flight({ instructor_id: null });
    const duplicate = { instructor_id: null, supervisor_id: peter.id, merged_into: id };
    expect(log(duplicate, peter)).toBe('applied');
    expect(club.rows.find('flights', id).supervisor_id).toBeNull();
  });

  test('gives a dual flight no supervisor', () => {
    const supervised = { instructor_id: null, supervisor_id: peter.id };
    expect(mergeFlights({}, supervised).supervisor_id).toBeNull();
  });
});

test.each([
  [0, 40],
  [40, 0],
  [40, 40],
])('merging members with %i and %i earlier launches keeps 40', (survivorCount, duplicateCount) => {
  const seedMember = (dual_launches) =>
    club.seed('members', {
      display_name: 'Ann Lee',
      earlier_experience: { dual_launches, dual_min: 0, solo_launches: 0, solo_min: 0 },
    });
  const { id } = seedMember(survivorCount);
  write(head, 'members', { id: seedMember(duplicateCount).id, merged_into: id });
  expect(club.rows.find('members', id).earlier_experience.dual_launches).toBe(40);
});

test('isCarriedGrade recognises a grade whose student was merged into another member', () => {
  const { id: student_id } = club.seed('members', { display_name: 'T. Okafor' });
  const exercise_id = club.exercise('A1').id;
  const id = carriedGradeId(student_id, exercise_id);
  club.seed('grades', { id, student_id, exercise_id, grade: 'S' });
  write(head, 'members', { id: student_id, merged_into: tom.id });
  expect(isCarriedGrade(club.rows.find('grades', id), club.rows)).toBe(true);
});

describe('a club', () => {
  test('keeps one active head with an account', () => {
    club.seed('members', { display_name: 'No phone', roles: ['head'] });
    expect([
      write(head, 'members', { id: head.id, roles: [] }),
      write(head, 'members', { id: head.id }, deleting),
    ]).toEqual(['last_head', 'last_head']);
    write(head, 'members', { id: ruth.id, roles: ['head'] });
    expect(write(head, 'members', { id: head.id, active: false })).toBe('applied');
  });

  test('keeps its last head when the merge of that member also clears the roles', () => {
    const survivor = club.seed('members', { display_name: 'H. Marsh' });
    write(head, 'members', { id: head.id, merged_into: survivor.id, roles: [] });
    expect(club.rows.find('members', survivor.id).roles).toContain('head');
  });

  test('has one day per date, which keeps its date and is deleted only while planned', () => {
    const { id, date } = club.seed('flight_days', { date: '2026-05-16', state: 'active' });
    expect([
      write(head, 'flight_days', { date }),
      write(head, 'flight_days', { id, date: '2026-05-17' }),
      write(head, 'flight_days', { id }, deleting),
    ]).toEqual(['date_taken', 'fixed', 'not_planned']);
  });

  test('awards its own badges', () => {
    expect(write(head, 'badges', { student_id: tom.id, kind: 'first_solo' })).toBe('forbidden');
  });
});
