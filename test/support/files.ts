import { randomUUID } from 'node:crypto';
import { Questions } from '@yawstring/domain/flightLists/questions';
import { readFlightList } from '@yawstring/domain/flightLists/readFlightList';

export const SHEET_HEADINGS = 'Date,Pilot,Instructor,Glider,Launch,Takeoff,Landing,Remarks';

export const sheet = (...rows) => [SHEET_HEADINGS, ...rows].join('\n');

/** Parses `text` in chunks whose boundaries fall inside rows and cells. */
export async function parseList(text, answers = {}, zone = 'Europe/Berlin') {
  const chunkLength = text.length < 9_999 ? 7 : 9_999;
  const chunks = text.match(new RegExp(`[^]{1,${chunkLength}}`, 'g'));
  const questions = new Questions(answers);
  const list = await readFlightList(chunks, zone, questions);
  return {
    ...list,
    questions: questions.all,
    openQuestions: questions.all.filter(({ answer }) => answer === null),
  };
}

export async function download(user, path) {
  const response = await fetch(user.site.url + path, {
    headers: { authorization: `Bearer ${user.token}` },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  if (!response.ok) throw new Error(`GET ${path} answered ${response.status}: ${bytes}`);
  return bytes;
}

/** Uploads a flight list as the head, and gives the steps that can follow. */
export async function uploadList(head, body) {
  const path = `${head.clubPath}/imports/${randomUUID()}`;
  const response = await fetch(`${head.site.url}${path}?name=list.csv`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${head.token}`, 'content-type': 'application/octet-stream' },
    body,
  });
  if (!response.ok) throw new Error(`PUT ${path} answered ${response.status}`);
  return {
    preview: (answers = {}) => head.call('POST', `${path}/preview`, { answers }),
    save: (answers = {}) => head.call('POST', `${path}/save`, { answers }),
    undo: () => head.call('DELETE', path),
  };
}
