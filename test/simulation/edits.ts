import { compareText, dayIdFor, gradeIdFor, instructs } from '@yawstring/domain';
import { addDays, getClubDate, MINUTE_MS, toIso, toMillis } from '@yawstring/format';
import { monthShelf, pilotShelf } from '../../app/src/application/records/shelves.ts';
import { adding, editing, removing } from '../../app/src/application/records/writes.ts';

/** One save that a user might make from what the device shows; none if it shows too little. */
export async function randomWrites({ records, backend, clubId }, dice, newId) {
  const { members, aircraft, syllabus, club } = records.directory();
  if (aircraft.length === 0) return [];

  // The server's ids differ from run to run, so rows are chosen in an order that the seed decides.
  const anyOf = async (shelves, order) => {
    const rows = (await records.read(...shelves)).sort((a, b) => compareText(a[order], b[order]));
    // Everyone favours the same row, so that edits collide.
    return dice.chance(60) ? rows[0] : dice.pick(rows);
  };
  const everyones = (table) => members.map(({ id }) => pilotShelf(id, table));
  const flight = await anyOf(everyones('flights'), 'id');
  const grade = await anyOf(everyones('grades'), 'created_at');
  const comment = await anyOf(everyones('comments'), 'id');
  const day = await anyOf(records.months().map(monthShelf), 'date');
  const member = dice.pick(members);
  const byName = dice.pick(members.filter(({ user_id }) => !user_id));
  const twin = flight && (await anyOf([pilotShelf(flight.pilot_id, 'flights')], 'id'));

  // No two saves type the same, so each can be traced to the end.
  const typed = newId();
  const date = addDays(getClubDate(backend.now(), club.time_zone), -dice.pick([0, 1, 40]));
  const takeoff_at = toIso(backend.now() - dice.between(30, 3_000) * MINUTE_MS);
  const landingAfter = (takeoff) => toIso(toMillis(takeoff) + dice.between(1, 25) * MINUTE_MS);
  const instructor_id = dice.pick([null, ...members.filter(instructs).map(({ id }) => id)]);
  const takeoffDate = getClubDate(takeoff_at, club.time_zone);
  const takeoffDay = (await records.read(monthShelf(takeoffDate))).find(
    (row) => row.date === takeoffDate,
  );
  const newFlight = {
    id: newId(),
    day_id: dice.pick([null, (takeoffDay ?? day)?.id ?? null]),
    pilot_id: member.id,
    instructor_id,
    aircraft_id: aircraft[0].id,
    launch: 'winch',
    takeoff_at,
    landing_at: dice.chance(80) ? landingAfter(takeoff_at) : null,
    remarks: typed,
  };
  const grading = (graded, exercise = dice.pick(syllabus.slice(0, 3))) =>
    adding('grades', {
      id: gradeIdFor(graded, exercise.id),
      flight_id: graded.id,
      student_id: graded.pilot_id,
      exercise_id: exercise.id,
      grade: dice.pick(['D', 'U', 'S', 'M']),
    });
  const commenting = ({ id, pilot_id }) =>
    adding('comments', {
      id: newId(),
      flight_id: id,
      student_id: pilot_id,
      text: typed,
      raw_transcript: `um ${typed}`,
    });

  const saves = [
    [adding('flights', newFlight)],
    [adding('flights', newFlight), grading(newFlight)],
    [adding('flights', newFlight), grading(newFlight), commenting(newFlight)],
    [adding('members', { id: newId(), display_name: typed })],
    [adding('flight_days', { id: dayIdFor(clubId, date), date, programme: typed })],
    [editing('members', member, { display_name: typed })],
    byName && [editing('members', byName, { merged_into: member.id })],
    day && [
      editing('flight_days', day, { debrief: typed, state: dice.pick(['active', 'closed']) }),
    ],
    day && [editing('flight_days', day, { student_ids: [member.id] })],
    day && [removing('flight_days', day)],
    flight && [grading(flight)],
    flight && [commenting(flight)],
    flight && [editing('flights', flight, { remarks: typed })],
    flight && [editing('flights', flight, { landing_at: landingAfter(flight.takeoff_at) })],
    flight && [editing('flights', flight, { takeoff_at, landing_at: landingAfter(takeoff_at) })],
    flight && [editing('flights', flight, { instructor_id, day_id: newFlight.day_id })],
    flight && [editing('flights', flight, { pilot_id: member.id })],
    flight && [editing('flights', flight, { merged_into: twin.id })],
    flight && [
      flight.deleted ? editing('flights', flight, { deleted: false }) : removing('flights', flight),
    ],
    grade && [editing('grades', grade, { grade: dice.pick(['U', 'M']) })],
    grade && [removing('grades', grade)],
    comment && [editing('comments', comment, { text: typed })],
    comment && [editing('comments', comment, { pinned: !comment.pinned })],
    comment && [removing('comments', comment)],
  ];
  return dice.pick(saves.filter(Boolean));
}
