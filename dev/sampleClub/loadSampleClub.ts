import { derivedId, syllabusOf } from '@yawstring/domain';
import { DAY_MS, toIso, toMillis } from '@yawstring/format';
import { ApiUser, upsert, type Site } from '../apiUser.ts';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../logins.ts';
import { CLUB, FLEET, HEAD_NAME, INSTRUCTORS, LICENSED_PILOTS, STUDENTS } from './cast.ts';
import { addSampleTracks } from './sampleTracks.ts';
import { planSeason } from './season.ts';
import type { AuthoredWrite } from './seasonWrites.ts';

/** A week before the student's first takeoff in `season`, or before `now` if there is none. */
function getJoinedAt(studentId: string, season: AuthoredWrite[], now: number): string {
  const takeoffs = season.flatMap(({ item: { payload } }) =>
    'pilot_id' in payload && payload.pilot_id === studentId && payload.takeoff_at
      ? toMillis(payload.takeoff_at)
      : [],
  );
  return toIso(Math.min(now, ...takeoffs) - 7 * DAY_MS);
}

/** Enters the sample club through the public API, each write under its author's own sign-in. */
export async function loadSampleClub(site: Site): Promise<ApiUser> {
  const now = Date.now();
  const signUp = (email: string) => ApiUser.signUp(site, email, SAMPLE_PASSWORD);
  const head = await signUp(SAMPLE_LOGINS.head.email);
  await head.createClub({ ...CLUB, display_name: HEAD_NAME });
  const instructors = [head];
  for (const { name, email } of INSTRUCTORS)
    instructors.push(await head.admit(await signUp(email), name, { role: 'instructor' }));

  const clubId = head.member.club_id;
  const getId = (name: string) =>
    instructors.find(({ member }) => member.display_name === name)?.member.id ??
    derivedId('sample', clubId, name);
  const season = planSeason({ clubId, getId }, syllabusOf(await head.rows('exercises')), now);

  await head.write([
    upsert('clubs', { id: clubId, syllabus_checked: true }),
    ...FLEET.map((aircraft) =>
      upsert('aircraft', { ...aircraft, id: getId(aircraft.registration) }),
    ),
    ...LICENSED_PILOTS.map((display_name) => upsert('members', { display_name, roles: [] })),
    ...STUDENTS.flatMap(({ name, pinnedComment }) => {
      const id = getId(name);
      const joined_at = getJoinedAt(id, season, now);
      const member = upsert('members', { id, display_name: name, joined_at });
      if (!pinnedComment) return [member];
      return [
        member,
        upsert('comments', {
          student_id: id,
          text: pinnedComment,
          pinned: true,
          created_at: joined_at,
        }),
      ];
    }),
  ]);
  for (const { name } of STUDENTS) {
    const login = Object.values(SAMPLE_LOGINS).find((candidate) => candidate.name === name);
    if (login)
      await head.admit(await signUp(login.email), name, { role: null, member_id: getId(name) });
  }

  // The head is first, because the other instructors' flights refer to the head's days.
  for (const instructor of instructors)
    await instructor.write(
      season
        .filter(({ author }) => author === instructor.member.display_name)
        .map(({ item }) => item),
    );
  await addSampleTracks(head);
  return head;
}
