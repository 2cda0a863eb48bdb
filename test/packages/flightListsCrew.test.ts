import { expect, test } from 'vitest';
import { parseList, sheet } from '../support/files.ts';

const DUAL_CREW = { pilot: 'Ida Berg', instructor: 'Ann Lee' };

const buildCrewSheet = (crewHeadings) =>
  `Date;${crewHeadings};Glider;Launch;Up;Down\n19.07.2025;Ida Berg;Ann Lee;G-DABC;W;10:00;10:05`;

const buildStartkladdeList = (purpose, pilot, copilot) =>
  [
    'Kennz.;Flugtyp;Pilot/FS;Begleiter/FL;Startart;Start;Landung;Datum',
    `D-0815;${purpose};${pilot};${copilot};WA;08:30;08:36;2025-07-19`,
  ].join('\n');

const parseInstructorCell = (cell) =>
  parseList(sheet(`2025-07-19,Ida Berg,${cell},D-0815,winch,10:00,10:05,`));

async function parseWithSeating(text, seating, columnAnswers = {}) {
  const [{ key }] = (await parseList(text, columnAnswers)).openQuestions;
  return parseList(text, { ...columnAnswers, [key]: seating });
}

test.each(["Pilot's name;Instructor's name", 'Pilot;Instructor / P2'])(
  'the headings %s identify the instructor',
  async (headings) => {
    expect((await parseList(buildCrewSheet(headings))).flights).toMatchObject([DUAL_CREW]);
  },
);

test.each(['P1;P2', 'Student;PIC', 'Pilot;Duty instructor', 'Pilot;Coach'])(
  'the headings %s raise a seating question instead of giving a solo flight',
  async (headings) => {
    expect(await parseList(buildCrewSheet(headings))).toMatchObject({
      flights: [],
      openQuestions: [{ kind: 'seating' }],
    });
  },
);

test('a Vereinsflieger list without Flugart raises a seating question', async () => {
  const { openQuestions } = await parseList(
    'Datum;Pilot;Begleiter/FI;Lfz.;S.-Art;Start;Landung\n19.07.2025;Ida Berg;Ann Lee;D-0815;W;10:00;10:05',
  );
  expect(openQuestions).toMatchObject([{ kind: 'seating' }]);
});

test.each([
  ['instructor', DUAL_CREW],
  ['student', { pilot: 'Ann Lee', instructor: 'Ida Berg' }],
  ['supervisor', { pilot: 'Ida Berg', instructor: null, supervisor: 'Ann Lee' }],
  ['passenger', { pilot: 'Ida Berg', instructor: null, guest: 'Ann Lee' }],
])('the seating answer %s assigns both names', async (answer, expectedCrew) => {
  const { flights } = await parseWithSeating(buildCrewSheet('P1;P2'), answer);
  expect(flights).toMatchObject([expectedCrew]);
});

test('a German typed sheet is parsed without questions', async () => {
  const { flights } = await parseList(
    'Datum;Flugschüler;Fluglehrer;Kennzeichen Flugzeug;Startart;Start;Landung\n19.07.2025;Ida Berg;Ann Lee;D-0815;F;10:00;10:05',
  );
  expect(flights).toMatchObject([{ ...DUAL_CREW, registration: 'D-0815', launch: 'aerotow' }]);
});

const UNKNOWN_HEADER = 'Kiedy;Kto;Z kim;Czym;Jak;Od;Do';
const DATA_ROW = '19.07.2025;Ida Berg;Ann Lee;SP-1;winch;10:00;10:05';

test('an unrecognised header raises a question for the instructor column too', async () => {
  const { openQuestions } = await parseList(`${UNKNOWN_HEADER}\n${DATA_ROW}`);
  expect(openQuestions.map(({ subject }) => subject)).toEqual([
    'Date',
    'Pilot',
    'Instructor or second seat',
    'Registration',
    'Takeoff time',
    'Landing time',
  ]);
});

test.each([
  ['an unrecognised header', `${UNKNOWN_HEADER}\n${DATA_ROW}`],
  ['no header', DATA_ROW],
])('the columns of a sheet with %s can be mapped', async (_, text) => {
  // The first column questions are in the same order as the cells of `DATA_ROW`.
  const columnQuestions = (await parseList(text)).questions.slice(0, DATA_ROW.split(';').length);
  const answers = Object.fromEntries(columnQuestions.map(({ key }, index) => [key, `${index}`]));
  expect((await parseWithSeating(text, 'instructor', answers)).flights).toMatchObject([
    { ...DUAL_CREW, registration: 'SP-1', launch: 'winch', takeoff_at: '2025-07-19T08:00:00.000Z' },
  ]);
});

test.each(['Solo (supervised)', 'NA', 'NaN', '/', '0'])(
  'the placeholder %s is not an instructor',
  async (cell) => {
    expect((await parseInstructorCell(cell)).flights).toMatchObject([{ instructor: null }]);
  },
);

test.each(['#REF!', '#NAME?'])(
  'a row with the formula error %s as a name is skipped',
  async (cell) => {
    expect((await parseInstructorCell(cell)).skipped).toEqual([
      { line: 2, reason: expect.stringContaining(cell) },
    ]);
  },
);

test.each(['Schul (2)', 'Schulung (2)'])('the Startkladde purpose %s is dual', async (purpose) => {
  const { flights } = await parseList(buildStartkladdeList(purpose, 'Berg, Ida', 'Lee, Ann'));
  expect(flights).toMatchObject([DUAL_CREW]);
});

test('a dual Startkladde row without an instructor is skipped, not imported as solo', async () => {
  const { skipped } = await parseList(buildStartkladdeList('Schul (2)', 'Berg, Ida', '???, ???'));
  expect(skipped).toEqual([{ line: 2, reason: 'A dual flight, but no instructor is named.' }]);
});

test.each([
  ['Berg, Ida (LSV (Nord))', 'Ida Berg'],
  ['Lee, Al, Jr.', 'Al Lee Jr.'],
])('the name %s is parsed as %s', async (cell, expectedName) => {
  const { flights } = await parseList(buildStartkladdeList('Normal', cell, '-'));
  expect(flights).toMatchObject([{ pilot: expectedName }]);
});
