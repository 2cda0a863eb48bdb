import { randomUUID } from 'node:crypto';
import { syllabusOf } from '@yawstring/domain';
import { DAY_MS, toIso } from '@yawstring/format';
import { ApiUser, upsert, type Site } from '../apiUser.ts';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../logins.ts';
import { CLUB, FLEET, INSTRUCTORS, LICENSED_PILOTS, STUDENTS } from './cast.ts';
import { addSampleTracks } from './sampleTracks.ts';
import { planSeason } from './season.ts';

/** Enters the sample club through the public API, each write under its author's own sign-in. */
export async function loadSampleClub(site: Site): Promise<ApiUser> {
  const now = Date.now();
  const signUp = (email: string) => ApiUser.signUp(site, email, SAMPLE_PASSWORD);
  const head = await (
    await signUp(SAMPLE_LOGINS.head.email)
  ).createClub({ ...CLUB, display_name: SAMPLE_LOGINS.head.name });
  const clubId = head.member.club_id;
  const instructors = [head];
  for (const { name, email } of INSTRUCTORS)
    instructors.push(await head.admit(await signUp(email), name, { role: 'instructor' }));

  const students = STUDENTS.map((student) => ({ ...student, id: randomUUID() }));
  await head.write([
    upsert('clubs', { id: clubId, syllabus_checked: true }),
    ...FLEET.map((aircraft) => upsert('aircraft', aircraft)),
    ...LICENSED_PILOTS.map((display_name) => upsert('members', { display_name, roles: [] })),
    ...students.map(({ id, name, reached, awayDays = 0 }) =>
      upsert('members', {
        id,
        display_name: name,
        joined_at: toIso(now - (8 + 6 * reached + awayDays) * DAY_MS),
      }),
    ),
  ]);
  for (const { id, name } of students) {
    const login = Object.values(SAMPLE_LOGINS).find((each) => each.name === name);
    if (login) await head.admit(await signUp(login.email), name, { role: null, member_id: id });
  }

  const { days, byInstructor } = planSeason({
    clubId,
    now,
    students,
    instructorIds: instructors.map(({ member }) => member.id),
    fleet: await head.rows('aircraft'),
    syllabus: syllabusOf(await head.rows('exercises')),
  });
  await head.write(days);
  for (const instructor of instructors)
    await instructor.write(byInstructor.get(instructor.member.id) ?? []);
  await addSampleTracks(head);
  return head;
}
