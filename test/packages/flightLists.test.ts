import { csvHeadings, csvRows } from '@yawstring/domain/flightLists/csv';
import { flightColumns } from '@yawstring/domain/flightLists/flightColumns';
import { LONGEST_LIST } from '@yawstring/domain/flightLists/limits';
import { alreadyLogged } from '@yawstring/domain/flightLists/sameFlight';
import { MINUTE_MS, toIso } from '@yawstring/format';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { clubInMemory } from '../support/clubInMemory.ts';
import { parseList, sheet, SHEET_HEADINGS } from '../support/files.ts';
import { holds } from '../support/properties.ts';

const summariseFlight = ({
  pilot,
  instructor,
  supervisor,
  guest,
  registration,
  launch,
  takeoff_at,
}) =>
  [
    pilot,
    instructor && `with ${instructor}`,
    supervisor && `under ${supervisor}`,
    guest && `taking ${guest}`,
    registration,
    launch,
    takeoff_at.slice(0, 16),
  ]
    .filter(Boolean)
    .join(' ');

const parseSingleRow = ({ date = '2025-07-19', takeoff = '13:05', landing = '15:00' }, ...rest) =>
  parseList(sheet(`"${date}",Ida Berg,,D-0815,winch,"${takeoff}","${landing}",`), ...rest);

const LISTS = [
  {
    layout: 'Vereinsflieger',
    rows: [
      'Flugart;Lfz.;Datum;Pilot;Begleiter/FI;Start;Landung;S.-Art',
      'S;D-0815;19.07.2025;Böhm, Ida;Kranz, Uwe;08:30;08:36;W',
      'C - Checkflug;D-0815;19.07.2025;Alt, Eva;Kranz, Uwe;09:00;09:20;F',
      'N;D-0815;19.07.2025;Alt, Eva;Alt, Max;10:00;10:20;G',
      'F;D-EFGH;19.07.2025;Zug, Leo;;09:00;09:08;E',
    ],
    flights: [
      'Ida Böhm with Uwe Kranz D-0815 winch 2025-07-19T08:30',
      'Eva Alt with Uwe Kranz D-0815 aerotow 2025-07-19T09:00',
      'Eva Alt taking Max Alt D-0815 bungee 2025-07-19T10:00',
    ],
  },
  {
    layout: 'Startkladde',
    rows: [
      'Reg.;Model;Type;Pilot/Student;Copilot/FI;Launch method;Departure;Landing;Date',
      'D-0815 (X1);ASK 13;Training (2);Böhm, Ida (FSV);Kranz, Uwe (FSV);WB;08:30Z;08:36Z;2025-07-19',
      'D-0815;ASK 13;Training (1);Böhm, Ida (FSV);(Supervisor: Kranz, Uwe (FSV));AT;09:00;09:20;2025-07-19',
      'D-0815;ASK 13;Passenger (E);Alt, Eva;(Passenger);SL;10:00;10:20;2025-07-19',
      'D-0815;ASK 13;Regular;???, ???;-;WA;11:00;11:20;2025-07-19',
    ],
    flights: [
      'Ida Böhm with Uwe Kranz D-0815 winch 2025-07-19T08:30',
      'Ida Böhm under Uwe Kranz D-0815 aerotow 2025-07-19T09:00',
      'Eva Alt taking Guest D-0815 self 2025-07-19T10:00',
    ],
  },
  {
    layout: 'Gliding App',
    rows: [
      'datum;registratie;gezagvoerder_naam;tweede_inzittende_naam;start_methode;is_fis;is_training;start_tijd;landings_tijd',
      '2025-07-19;PH-815;Piet Smit;Zoë Bos;lier;False;True;10:30:00;10:36:00',
      '2025-07-19;PH-815;Piet Smit;Zoë Bos;sleep;False;False;11:00:00;11:20:00',
      '2025-07-19;PH-815;Zoë Bos;;zelf;True;False;12:00:00;12:20:00',
      '2025-07-19;PH-TUG;Leo Zug;;sep-a;False;False;11:00:00;11:08:00',
    ],
    flights: [
      'Zoë Bos with Piet Smit PH-815 winch 2025-07-19T08:30',
      'Piet Smit taking Zoë Bos PH-815 aerotow 2025-07-19T09:00',
      'Zoë Bos PH-815 self 2025-07-19T10:00',
    ],
  },
  {
    layout: 'Typed sheet',
    rows: [
      'Date;Student;FI;Reg;Launch type;Launch;Flight time',
      "19/07/2025;Siân O'Neill;Solo;g-dabc;A/T;10:30;1:05",
      '19/07/2025;Łukasz Nowak;Ann Lee;G-DABC;W;1200;6',
      '19/07/2025;Ann Lee;;G-DABC;car tow;13:00;6',
    ],
    flights: [
      "Siân O'Neill G-DABC aerotow 2025-07-19T08:30",
      'Łukasz Nowak with Ann Lee G-DABC winch 2025-07-19T10:00',
    ],
  },
];

const csvDialects = fc.record({
  delimiter: fc.constantFrom(';', ',', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
  quotes: fc.boolean(),
  spaced: fc.boolean(),
  reversed: fc.boolean(),
  title: fc.constantFrom('', 'Flights, "July\n\n', 'sep=;\n'),
  transformText: fc.constantFrom(
    (text) => text,
    (text) => text.toUpperCase(),
    (text) => text.toLowerCase(),
    (text) => text.normalize('NFD'),
  ),
});

test.each(LISTS)(
  'a $layout list reads the same however it is saved',
  async ({ layout, rows, flights }) => {
    await holds(
      fc.asyncProperty(
        csvDialects,
        async ({ delimiter, newline, quotes, spaced, reversed, title, transformText }) => {
          const lines = [...rows, rows[0]].map((row) =>
            (reversed ? row.split(';').reverse() : row.split(';'))
              .map((cell) => Papa.unparse([[cell]], { delimiter, quotes }))
              .join(spaced ? `${delimiter} ` : delimiter),
          );
          const list = await parseList(transformText(title + lines.join(newline)));
          expect([list.layout, list.flights.map(summariseFlight), list.skipped.length]).toEqual([
            layout,
            flights,
            1,
          ]);
        },
      ),
      40,
    );
  },
);

test.each([
  '19/7/25',
  '7/19/2025',
  '19.07.2025',
  '2025/07/19',
  '20250719',
  '19-Jul-25',
  'Sat 19th July 2025',
  'July 19, 2025',
  '19. Juli 2025',
  '45857',
  '2025-07-19T00:00:00',
])('the date %s is read', async (date) =>
  expect((await parseSingleRow({ date })).flights[0].takeoff_at).toBe('2025-07-19T11:05:00.000Z'),
);

test.each([
  '1305',
  '13.05',
  '13h05',
  '1:05 PM',
  '13:05 Uhr',
  '11:05Z',
  '0.545139',
  '2025-07-19T12:05:00+01:00',
])('the time %s is read', async (takeoff) =>
  expect((await parseSingleRow({ takeoff })).flights[0].takeoff_at).toBe(
    '2025-07-19T11:05:00.000Z',
  ),
);

test.each([
  { date: '31/02/2025' },
  { date: '19 July' },
  { takeoff: '25:00' },
  { takeoff: '9.5' },
  { takeoff: '0.45' },
  { landing: '#REF!' },
])('%o is skipped, and quoted in the reason', async (cells) =>
  expect((await parseSingleRow(cells)).skipped).toEqual([
    { line: 2, reason: expect.stringContaining(Object.values(cells)[0]) },
  ]),
);

test('a date that could be day/month or month/day is asked, never guessed', async () => {
  expect(await parseSingleRow({ date: '07/06/2025' })).toMatchObject({
    flights: [],
    openQuestions: [{ key: 'dates' }],
  });
});

test('an ambiguous date follows the answered order', async () => {
  const { flights } = await parseSingleRow({ date: '07/06/2025' }, { dates: 'month-first' });
  expect(flights[0].takeoff_at).toContain('2025-07-06');
});

test.each(['06/06/2025', '07.06.2025'])('the date %s is unambiguous', async (date) => {
  const { flights } = await parseSingleRow({ date });
  expect(flights[0].takeoff_at).toContain('2025-06');
});

test('the time zone can be changed', async () => {
  const { key, answer } = (await parseSingleRow({})).questions.find(({ kind }) => kind === 'zone');
  expect(answer).toBe('Europe/Berlin');
  expect((await parseSingleRow({}, { [key]: 'UTC' })).flights[0].takeoff_at).toContain('T13:05');
});

test('a landing after midnight UTC is on the next date', async () => {
  const { flights } = await parseSingleRow(
    { takeoff: '22:00Z', landing: '03:00Z' },
    {},
    'Pacific/Auckland',
  );
  expect(flights[0].landing_at).toContain('07-20T03:00');
});

test('a mistyped landing time is not moved to the next date', async () => {
  const { flights } = await parseSingleRow({ takeoff: '12:50', landing: '2:10' });
  expect(flights[0].landing_at).toContain('07-19T00:10');
});

test('a quoted cell with a newline is parsed across chunk boundaries', async () => {
  const row = '2025-07-19, Ida Berg, , D-0815, winch, 10:00, 10:05, "said, ""up""\r\nand away"\r';
  const { flights } = await parseList(sheet(...Array(80).fill(row)));
  expect(flights.map(({ line, remarks }) => [line, remarks])).toEqual(
    Array.from({ length: 80 }, (_, index) => [2 + 2 * index, 'said, "up"\nand away']),
  );
});

test('a skipped row is named by its line in the file', async () => {
  const row = '2025-07-19,Ida Berg,,D-0815,winch,10:00,10:05';
  const text = [
    'July',
    '',
    SHEET_HEADINGS,
    `${row},"two\nlines"`,
    '',
    `${row},gusty, wet`,
    `${row},B\ufffden`,
    `${row},${'x'.repeat(2_001)}`,
    'Total,,,,,,0:20,',
  ];
  const { flights, skipped } = await parseList(text.join('\r\n'));
  expect(flights).toMatchObject([{ line: 4, remarks: 'two\nlines' }]);
  expect(skipped.map(({ line }) => line)).toEqual([7, 8, 9]);
});

test.each([
  ['is empty', ' \n'],
  ['no table', 'Dear all,\nsee you on Saturday.'],
  ['lines too long', 'x'.repeat(50_000)],
  [
    'Line 2 has a quotation mark',
    sheet('2025-07-19,"Ida,,D-1,w,10:00,10:05,', '2025-07-19,Eva,,D-1,w,11:00,11:05,'),
  ],
  ['more than 60,000 rows', sheet('x\n'.repeat(LONGEST_LIST + 1))],
])(
  'a file is refused: %s',
  async (message, text) => await expect(parseList(text)).rejects.toThrow(message),
);

test('any flight survives our own export, and no cell is a formula', async () => {
  const club = clubInMemory(Date.now());
  const columns = flightColumns(club.rows.all('clubs')[0], club.rows);
  const base = club.flight();
  const texts = fc
    .string({ unit: fc.constantFrom(...'=+-@\'",;\n Ł1a') })
    .map((text) => text.trim());
  await holds(
    fc.asyncProperty(
      fc.integer({ min: 1e9, max: 17e8 }),
      fc.integer({ min: 60, max: 50_400 }),
      texts,
      async (second, length, remarks) => {
        const flight = {
          takeoff_at: toIso(second * 1000),
          landing_at: toIso((second + length) * 1000),
          remarks,
        };
        const csv = csvHeadings(columns) + csvRows(columns, [{ ...base, ...flight }]);
        expect((await parseList(csv)).flights).toMatchObject([flight]);
        expect(
          Papa.parse(csv, { delimiter: ',' })
            .data.flat()
            .filter((cell) => /^[=+\-@]/.test(cell)),
        ).toEqual([]);
      },
    ),
  );
});

test('of a run of circuits, exactly those on a phone with another clock are matched', () => {
  const circuit = fc.record({
    wait: fc.integer({ min: 4, max: 30 }),
    minutes: fc.integer({ min: 1, max: 40 }),
    isLogged: fc.boolean(),
  });
  holds(
    fc.property(
      fc.array(circuit, { maxLength: 12 }),
      fc.integer({ min: -2, max: 2 }),
      (circuits, error) => {
        const flightsFrom = (minute) =>
          circuits.map(({ wait, minutes, isLogged }, index) => ({
            id: `${index}`,
            isLogged,
            pilot_id: 'tom',
            instructor_id: null,
            takeoff_at: toIso((minute += wait) * MINUTE_MS),
            landing_at: toIso((minute += minutes) * MINUTE_MS),
          }));
        const logged = flightsFrom(1_400 + error).filter(({ isLogged }) => isLogged);
        expect(alreadyLogged(flightsFrom(1_400), logged)).toEqual(
          new Set(logged.map(({ id }) => id)),
        );
      },
    ),
  );
});

test.each([
  ['UTC', '10:00'],
  ['UTC+0', '10:00'],
  ['UTC+2', '08:00'],
])('10:00 under the heading "Takeoff (%s)" is %s UTC', async (zoneLabel, expectedTime) => {
  const { flights } = await parseList(
    `Date,Pilot,Glider,Launch,Takeoff (${zoneLabel}),Landing\n2025-07-19,Ida Berg,D-0815,winch,10:00,10:07`,
  );
  expect(flights).toMatchObject([{ takeoff_at: `2025-07-19T${expectedTime}:00.000Z` }]);
});

test('a row with an empty landing cell uses its duration', async () => {
  const { flights } = await parseList(
    'Date,Pilot,Glider,Launch,Takeoff (UTC),Landing,Duration\n2025-07-19,Ida Berg,D-0815,winch,11:00,,7',
  );
  expect(flights).toMatchObject([{ landing_at: '2025-07-19T11:07:00.000Z' }]);
});
