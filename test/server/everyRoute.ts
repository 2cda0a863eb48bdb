import { randomUUID } from 'node:crypto';
import { addDays } from '@yawstring/format';
import { ApiUser } from '../../dev/apiUser.ts';
import { SAMPLE_PASSWORD } from '../../dev/logins.ts';
import { sheet } from '../support/files.ts';
import { makeClub, minutesAgo, newAddress, upsert } from '../support/testClub.ts';

export const CALLERS = [
  'no token',
  'another club',
  'retired',
  'no role',
  'student',
  'instructor',
  'head',
];

// The status that each of those callers gets; any success counts as 200.
const ANYONE = [200, 200, 200, 200, 200, 200, 200];
const ACCOUNTS = [401, 200, 200, 200, 200, 200, 200];
const MEMBERS = [401, 403, 403, 200, 200, 200, 200];
const ITS_STUDENT_AND_INSTRUCTORS = [401, 403, 403, 403, 200, 200, 200];
const ITS_PILOT_AND_INSTRUCTORS = [401, 404, 404, 403, 200, 200, 200];
const INSTRUCTORS = [401, 403, 403, 403, 403, 200, 200];
const HEAD = [401, 403, 403, 403, 403, 403, 200];

const CLUB = { name: 'Ridge Club', airfield_icao: 'ZZZZ', lat: 50, lon: 8, display_name: 'Olga' };
const RECORDING = Buffer.concat([Buffer.from('\0\0\0\x1cftypM4A \0\0\0\0M4A mp42isom')], 256);

const track = () => ({
  json: { points: [30, 29].map((ago) => ({ time: minutesAgo(ago), lat: 52, lon: -1 })) },
});
const flightList = () => ({
  params: { importId: randomUUID() },
  query: { name: 'list.csv' },
  body: new Blob([sheet('2025-06-14,Tom Okafor,Ruth Hale,D-1234,winch,10:00,10:05,')], {
    type: 'application/octet-stream',
  }),
});
async function uploadedList(scene) {
  const upload = flightList();
  await send(scene, scene.head, 'PUT /clubs/{clubId}/imports/{importId}', upload);
  return { params: upload.params, json: { answers: { zone: 'utc' } } };
}
async function importedList(scene) {
  const list = await uploadedList(scene);
  await send(scene, scene.head, 'POST /clubs/{clubId}/imports/{importId}/save', list);
  return { params: list.params };
}
async function mailedCode({ site, head }, email = newAddress()) {
  await head.call('POST', '/auth/link', { email });
  return { json: { email, code: site.inbox.latestTo(email).code } };
}
const inviteBy = async (head) =>
  (await head.call('POST', `${head.clubPath}/invites`, { role: 'student' })).code;

/** Each route, who may call it, and what makes a sound request. */
export const EVERY_ROUTE = [
  ['GET /health', ANYONE],
  ['GET /openapi.json', ANYONE],
  ['POST /auth/link', ANYONE, () => ({ json: { email: newAddress(), invite_code: 'ABCD2345' } })],
  ['POST /auth/verify', ANYONE, mailedCode],
  [
    'POST /auth/sign-in',
    ANYONE,
    ({ tom }) => ({ json: { email: tom.email, password: SAMPLE_PASSWORD } }),
  ],
  ['POST /auth/sign-out', ACCOUNTS],
  ['GET /me', ACCOUNTS],
  ['PUT /me/password', ACCOUNTS, () => ({ json: { password: SAMPLE_PASSWORD } })],
  ['GET /me/data.zip', ACCOUNTS],
  ['POST /clubs', ACCOUNTS, () => ({ json: CLUB })],
  [
    'POST /clubs/join',
    [401, 409, 200, 200, 200, 200, 200],
    async ({ outsider }) => ({ json: { code: await inviteBy(outsider), display_name: 'New' } }),
  ],
  [
    'POST /clubs/join/preview',
    ACCOUNTS,
    async ({ head }) => ({ json: { code: await inviteBy(head) } }),
  ],
  [
    'POST /clubs/{clubId}/invites',
    HEAD,
    () => ({ json: { role: 'head', member_id: null, email: null } }),
  ],
  ['GET /clubs/{clubId}/invites', HEAD],
  [
    'DELETE /clubs/{clubId}/invites/{code}',
    HEAD,
    async ({ head }) => ({ params: { code: await inviteBy(head) } }),
  ],
  ['POST /clubs/{clubId}/push', MEMBERS, () => ({ json: { items: [] } })],
  ['GET /clubs/{clubId}/pull', MEMBERS, () => ({ query: { since: '', table: 'aircraft' } })],
  ['GET /clubs/{clubId}/traffic-light', INSTRUCTORS, () => ({ query: { cursor: '' } })],
  ['GET /clubs/{clubId}/history/{table}/{rowId}', HEAD],
  ['GET /clubs/{clubId}/deleted-flights', HEAD, () => ({ query: { cursor: '' } })],
  ['GET /clubs/{clubId}/weather', INSTRUCTORS],
  ['GET /clubs/{clubId}/stats', HEAD, ({ today }) => ({ query: { from: today, to: today } })],
  ['GET /clubs/{clubId}/dictation', INSTRUCTORS],
  [
    'POST /dictation',
    INSTRUCTORS,
    ({ id }) => ({ form: { club_id: id, audio: new Blob([RECORDING]) } }),
  ],
  ['PUT /flights/{flightId}/track', ITS_PILOT_AND_INSTRUCTORS, track],
  ['GET /flights/{flightId}/track', ITS_PILOT_AND_INSTRUCTORS],
  ['GET /clubs/{clubId}/imports', HEAD],
  ['PUT /clubs/{clubId}/imports/{importId}', HEAD, flightList],
  ['POST /clubs/{clubId}/imports/{importId}/preview', HEAD, uploadedList],
  ['POST /clubs/{clubId}/imports/{importId}/save', HEAD, uploadedList],
  ['DELETE /clubs/{clubId}/imports/{importId}', HEAD, importedList],
  ['GET /clubs/{clubId}/members/{memberId}/logbook.csv', ITS_STUDENT_AND_INSTRUCTORS],
  ['GET /clubs/{clubId}/members/{memberId}/logbook.pdf', ITS_STUDENT_AND_INSTRUCTORS],
  ['GET /clubs/{clubId}/members/{memberId}/training-record.pdf', ITS_STUDENT_AND_INSTRUCTORS],
  ['GET /clubs/{clubId}/archive.zip', HEAD],
  ['DELETE /me', [401, 409, 200, 200, 200, 200, 409]],
];

/** A club with one caller of each kind, and a flight of its student with a track. */
export async function setScene(site) {
  const club = await makeClub(site);
  const { head, ruth, peter: retired, tom } = club;
  const signUp = () => ApiUser.signUp(site, newAddress());
  const outsider = await (await signUp()).createClub(CLUB);
  const pilot = await head.admit(await signUp(), 'Lars Berg', { role: null });
  const flown = club.flight();
  await head.write([
    flown,
    upsert('members', { id: retired.member.id, roles: ['head'], active: false }),
  ]);
  const callers = [new ApiUser(site, ''), outsider, retired, pilot, tom, ruth, head];
  const scene = { ...club, site, outsider, pilot, flown, callers };
  await send(scene, tom, 'PUT /flights/{flightId}/track', track());
  return scene;
}

export async function send({ site, id, tom, flown }, { token }, route, request = {}) {
  const [method, path] = route.split(' ');
  const { id: flightId } = flown.payload;
  const params = {
    clubId: id,
    memberId: tom.member.id,
    flightId,
    table: 'flights',
    rowId: flightId,
    ...request.params,
  };
  const form = request.form && new FormData();
  for (const part of Object.entries(request.form ?? {})) form.set(...part);
  const json =
    request.json && new Blob([JSON.stringify(request.json)], { type: 'application/json' });

  const address = path.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const answer = await fetch(`${site.url}${address}?${new URLSearchParams(request.query)}`, {
    method,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    body: request.body ?? form ?? json,
  });
  return {
    status: answer.ok ? 200 : answer.status,
    bytes: Buffer.from(await answer.arrayBuffer()),
  };
}

let daysPlanned = 0;

/** For each table, a sound write about the student. */
export const EVERY_TABLE = {
  clubs: ({ id }) => upsert('clubs', { id, name: 'Renamed Club' }),
  members: () => upsert('members', { display_name: 'Noah Feld' }),
  aircraft: () => upsert('aircraft', { registration: 'D-9999', type: 'LS4', seats: 1 }),
  exercises: () => upsert('exercises', { code: 'X1', title: 'Extra', phase: 4, order: 1 }),
  flight_days: ({ day, today }) => day({ date: addDays(today, ++daysPlanned), state: 'planned' }),
  flights: ({ flight }) => flight(),
  grades: ({ grade, flown }) => grade(flown, 'A1', 'S', { id: randomUUID() }),
  comments: ({ comment, flown }) => comment(flown, 'Well flown.'),
  badges: ({ tom }) =>
    upsert('badges', { student_id: tom.member.id, kind: 'first_solo', earned_at: minutesAgo(1) }),
};
