import { randomUUID } from 'node:crypto';
import { dayIdFor, gradeIdFor, syllabusOf } from '@yawstring/domain';
import { getClubDate, DAY_MS, MINUTE_MS, toIso, toMillis } from '@yawstring/format';
import { getAfternoonZone } from '../../dev/afternoonZone.ts';
import { ApiUser, upsert } from '../../dev/apiUser.ts';
import { SAMPLE_PASSWORD } from '../../dev/logins.ts';

export { upsert };

export const minutesAgo = (minutes) => toIso(Date.now() - minutes * MINUTE_MS);
export const daysAgo = (days) => toIso(Date.now() - days * DAY_MS);

export const remove = (table, id) => ({ ...upsert(table, { id }), op: 'delete' });
export const edit = (item, fields) => upsert(item.table, { id: item.payload.id, ...fields });

export const newAddress = () => `${randomUUID().slice(0, 8)}@club.example`;
export const newUser = (site) => ApiUser.signUp(site, newAddress(), SAMPLE_PASSWORD);

/** A club with a head, two instructors, a student and two gliders, and makers of its push items. */
export async function makeClub(site) {
  const [head, ruth, peter, tom] = await Promise.all([1, 2, 3, 4].map(() => newUser(site)));
  await head.createClub({
    name: 'Heath Gliding Club',
    airfield_icao: 'ZZZZ',
    lat: 52.4,
    lon: -1.3,
    display_name: 'Helen Marsh',
  });
  await head.admit(ruth, 'Ruth Hale', { role: 'instructor' });
  await head.admit(peter, 'Peter Brandt', { role: 'instructor' });
  await head.admit(tom, 'Tom Okafor', { role: 'student' });

  const id = head.member.club_id;
  const zone = getAfternoonZone();
  const twoSeater = upsert('aircraft', { registration: 'D-1234', type: 'ASK 21', seats: 2 });
  const singleSeater = upsert('aircraft', { registration: 'D-5678', type: 'Ka 8', seats: 1 });
  await head.write([upsert('clubs', { id, time_zone: zone }), twoSeater, singleSeater]);
  const syllabus = syllabusOf(await head.rows('exercises'));
  const exercise = (code) => syllabus.find((each) => each.code === code);
  const today = getClubDate(Date.now(), zone);

  return {
    id,
    zone,
    today,
    head,
    ruth,
    peter,
    tom,
    syllabus,
    exercise,
    twoSeaterId: twoSeater.payload.id,
    singleSeaterId: singleSeater.payload.id,
    /** Tom with Ruth, five minutes, half an hour ago, unless told otherwise. */
    flight: ({ takeoff_at = minutesAgo(30), minutes = 5, ...fields } = {}) =>
      upsert('flights', {
        pilot_id: tom.member.id,
        instructor_id: ruth.member.id,
        aircraft_id: twoSeater.payload.id,
        launch: 'winch',
        takeoff_at,
        landing_at: toIso(toMillis(takeoff_at) + minutes * MINUTE_MS),
        ...fields,
      }),
    grade: ({ payload: flight }, code, grade, fields = {}) =>
      upsert('grades', {
        id: gradeIdFor(flight, exercise(code).id),
        flight_id: flight.id,
        student_id: flight.pilot_id,
        exercise_id: exercise(code).id,
        grade,
        ...fields,
      }),
    comment: ({ payload: flight }, text, fields = {}) =>
      upsert('comments', { flight_id: flight.id, student_id: flight.pilot_id, text, ...fields }),
    day: ({ date = today, ...fields } = {}) =>
      upsert('flight_days', {
        id: dayIdFor(id, date),
        date,
        state: 'active',
        instructor_ids: [ruth.member.id],
        student_ids: [tom.member.id],
        ...fields,
      }),
  };
}
