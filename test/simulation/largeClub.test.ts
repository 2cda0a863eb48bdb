import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { LARGE_CLUB_STUDENTS } from '@yawstring/contract';
import { trafficLight } from '@yawstring/domain';
import { daysAgo, makeClub, upsert } from '../support/testClub.ts';
import { startTestSite } from '../support/testSite.ts';
import { transportInto } from './network.ts';
import { holdSyncLoops, phoneOf, saveOn } from './phones.ts';

let site, club;
beforeAll(async () => {
  holdSyncLoops();
  site = await startTestSite();
});
beforeEach(async () => {
  club = await makeClub(site);
});
afterAll(() => site.close());

async function addStudentsInAllColours() {
  const items = Array.from({ length: LARGE_CLUB_STUDENTS + 10 }, (_, index) => {
    const student = upsert('members', { display_name: `Student ${index}` });
    const flight = club.flight({
      pilot_id: student.payload.id,
      takeoff_at: daysAgo(1 + (index % 30)),
    });
    return [student, flight, club.grade(flight, 'A1', index % 7 === 0 ? 'U' : 'S')];
  });
  await club.head.write(items.flat());
}

async function fetchServerLights() {
  const lights = [];
  let page = { cursor: '', more: true };
  while (page.more) {
    page = await club.ruth.call('GET', `${club.ruth.clubPath}/traffic-light?cursor=${page.cursor}`);
    lights.push(...page.students);
  }
  return lights;
}

function getDeviceLight({ records }, studentId) {
  const { rows, syllabus } = records.directory();
  const getSummary = records.summaries();
  return trafficLight(rows.find('members', studentId), getSummary(studentId), syllabus, club);
}

/** Delivers the small tables and the traffic-light pages, but not the history. */
function sendExceptHistory(request) {
  if (request.path.endsWith('/pull') && !request.query.table)
    return Promise.reject(new Error('History pull blocked'));
  return transportInto(site.server)(request);
}

test.each([
  ["the server's pages, before the history arrives", sendExceptHistory],
  ['the history on the device', (request) => transportInto(site.server)(request)],
])("lights computed from %s equal the server's", async (_source, transport) => {
  await addStudentsInAllColours();
  const phone = await phoneOf(club.ruth, transport);
  const serverLights = await fetchServerLights();
  const deviceLights = serverLights.map(({ student_id }) => getDeviceLight(phone, student_id));
  expect(new Set(deviceLights.map(({ colour }) => colour)).size).toBe(3);
  expect(serverLights).toMatchObject(deviceLights);
});

test('a light reflects writes that are still in the outbox', async () => {
  await addStudentsInAllColours();
  const phone = await phoneOf(club.ruth, transportInto(site.server));
  const flight = club.flight();
  await saveOn(phone, flight, club.grade(flight, 'A1', 'U'));
  expect(getDeviceLight(phone, club.tom.member.id).reasons).toEqual(['unsure in last flight']);
});
