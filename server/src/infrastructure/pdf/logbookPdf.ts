import { setImmediate as otherRequests } from 'node:timers/promises';
import type { Flight } from '@yawstring/contract';
import { capacityOf, logbookTotals, type Tallies } from '@yawstring/domain';
import { flightColumns } from '@yawstring/domain/flightLists/flightColumns';
import { capitalised, clubTime, counted, hoursAndMinutes } from '@yawstring/format';
import type { MemberFile } from '../../application/exports/memberFile.ts';
import { Paper, type Column } from './paper.ts';

const FLIGHTS_PER_PAGE = 24;
const CAPACITIES = ['dual', 'solo', 'instructing'] as const;
const TALLIES = [...CAPACITIES, 'all'] as const;

const DETAILS: Column[] = [
  { title: 'No.', width: 34, right: true },
  { title: 'Date', width: 60 },
  { title: 'Type', width: 72 },
  { title: 'Registration', width: 64 },
  { title: 'Place', width: 100 },
  { title: 'Takeoff', width: 44 },
  { title: 'Landing', width: 44 },
  { title: 'Launch', width: 48 },
  { title: 'Instructor, or student taught', width: 140 },
];
const TIMES: Column[] = [
  { title: 'Dual', width: 44, right: true },
  { title: 'Solo', width: 44, right: true },
  { title: 'Instructing', width: 62, right: true },
  { title: 'Total', width: 46, right: true },
];
const COLUMNS = [...DETAILS, ...TIMES];
const TOTAL_COLUMNS = [
  { width: DETAILS.slice(0, -1).reduce((sum, { width }) => sum + width, 0) },
  ...COLUMNS.slice(DETAILS.length - 1),
];

const sumOf = (a: Tallies, b: Tallies) =>
  Object.fromEntries(
    TALLIES.map((key) => [
      key,
      { launches: a[key].launches + b[key].launches, minutes: a[key].minutes + b[key].minutes },
    ]),
  ) as Tallies;

function flightCells({ club, rows, member }: MemberFile) {
  const written = flightColumns(club, rows);
  return (flight: Flight, number: number) => {
    const capacity = capacityOf(flight, member.id);
    const supervisor = written['Supervised by'](flight);
    const other = capacity === 'instructing' ? written.Pilot(flight) : written.Instructor(flight);
    const time = hoursAndMinutes(flight.duration_min ?? 0);
    return [
      String(number),
      written['Date (UTC)'](flight),
      written.Type(flight) ?? '',
      written.Registration(flight) ?? '',
      written.Place(flight),
      clubTime(flight.takeoff_at, 'UTC'),
      clubTime(flight.landing_at ?? 0, 'UTC'),
      capitalised(flight.launch),
      other ?? (supervisor ? `Supervised: ${supervisor}` : ''),
      ...CAPACITIES.map((each) => (each === capacity ? time : '')),
      time,
    ];
  };
}

/** The pages of a paper logbook, each carrying its totals forward. */
export async function logbookPdf(file: MemberFile): Promise<NodeJS.ReadableStream> {
  const { club, member, flights, printedOn } = file;
  const pageCount = Math.max(1, Math.ceil(flights.length / FLIGHTS_PER_PAGE));
  const letterhead = {
    title: 'Pilot logbook',
    holder: member.display_name,
    club: club.name,
    signers: ['Pilot', 'Instructor or head of training'],
    footnote: `Dates and times are UTC. Printed from Yawstring on ${printedOn}.`,
  };
  const paper = new Paper(letterhead, 'landscape', pageCount);
  const cellsOf = flightCells(file);
  const totalRow = (title: string, totals: Tallies, style: 'soft' | 'bold') =>
    paper.row(
      TOTAL_COLUMNS,
      [
        title,
        counted(totals.all.launches, 'launch', 'launches'),
        ...TALLIES.map((key) => hoursAndMinutes(totals[key].minutes)),
      ],
      style,
    );

  let before: Tallies = logbookTotals(member.id, [], member.earlier_experience);
  for (let page = 0; page < pageCount; page++) {
    const onPage = flights.slice(page * FLIGHTS_PER_PAGE, (page + 1) * FLIGHTS_PER_PAGE);
    paper.pdf.addPage();
    paper.headings(COLUMNS);
    onPage.forEach((flight, index) =>
      paper.row(COLUMNS, cellsOf(flight, before.all.launches + index + 1)),
    );
    const here = logbookTotals(member.id, onPage);
    const fromEarlier = page === 0 && member.earlier_experience ? ' from earlier experience' : '';
    totalRow('This page', here, 'soft');
    totalRow(`Brought forward${fromEarlier}`, before, 'soft');
    totalRow('Total', (before = sumOf(before, here)), 'bold');
    await otherRequests();
  }
  paper.pdf.end();
  return paper.pdf;
}
