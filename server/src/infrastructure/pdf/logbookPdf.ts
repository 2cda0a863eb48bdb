import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Flight } from '@yawstring/contract';
import { formatLandingTime, capacityOf, logbookTotals, type Tallies } from '@yawstring/domain';
import { flightColumns } from '@yawstring/domain/flightLists/flightColumns';
import { capitalised, getClubTime, counted, hoursAndMinutes } from '@yawstring/format';
import type { MemberFile } from '../../application/exports/memberFile.ts';
import { Paper, type Column } from './paper.ts';

const FLIGHTS_PER_PAGE = 24;
const CAPACITIES = ['dual', 'solo', 'instructing'] as const;
const TALLIES = [...CAPACITIES, 'all'] as const;

const DETAILS: Column[] = [
  { title: 'No.', width: 30, right: true },
  { title: 'Date', width: 60 },
  { title: 'Type', width: 64 },
  { title: 'Registration', width: 64 },
  { title: 'Place', width: 90 },
  { title: 'Takeoff UTC', width: 62 },
  { title: 'Landing UTC', width: 62 },
  { title: 'Launch', width: 48 },
  { title: 'Instructor, or student taught', width: 134 },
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
    const supervisorNote = supervisor && `Supervised: ${supervisor}`;
    const guestNote = flight.guest_name && `Guest: ${flight.guest_name}`;
    const other = capacity === 'instructing' ? written.Pilot(flight) : written.Instructor(flight);
    const time = hoursAndMinutes(flight.duration_min ?? 0);
    return [
      String(number),
      written['Date (UTC)'](flight),
      written.Type(flight) ?? '',
      written.Registration(flight) ?? '',
      written.Place(flight),
      getClubTime(flight.takeoff_at, 'UTC'),
      formatLandingTime(flight.takeoff_at, flight.landing_at ?? 0, 'UTC'),
      capitalised(flight.launch),
      other ?? (guestNote || supervisorNote || ''),
      ...CAPACITIES.map((each) => (each === capacity ? time : '')),
      time,
    ];
  };
}

/** Renders `FLIGHTS_PER_PAGE` flights on each page, with page totals and running totals. */
export async function renderLogbookPdf(file: MemberFile): Promise<NodeJS.ReadableStream> {
  const { club, member, flights, printedOn } = file;
  const pageCount = Math.max(1, Math.ceil(flights.length / FLIGHTS_PER_PAGE));
  const letterhead = {
    title: 'Pilot logbook',
    holder: member.display_name,
    club: club.name,
    signers: ['Pilot', 'Instructor or head of training'],
    footnote: `Dates and times are UTC. Printed from Yawstring on ${printedOn}.`,
  };
  const paper = new Paper(letterhead, { layout: 'landscape' });
  const formatFlightCells = flightCells(file);
  const drawTotalRow = (title: string, totals: Tallies, style: 'soft' | 'bold') =>
    paper.drawRow(
      TOTAL_COLUMNS,
      [
        title,
        counted(totals.all.launches, 'launch', 'launches'),
        ...TALLIES.map((key) => hoursAndMinutes(totals[key].minutes)),
      ],
      style,
    );

  let runningTotals: Tallies = logbookTotals(member.id, [], member.earlier_experience);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const startIndex = pageIndex * FLIGHTS_PER_PAGE;
    const pageFlights = flights.slice(startIndex, startIndex + FLIGHTS_PER_PAGE);
    paper.pdf.addPage();
    paper.drawPageNumber(pageIndex + 1, pageCount);
    paper.drawHeaderRow(COLUMNS);
    pageFlights.forEach((flight, index) =>
      paper.drawRow(COLUMNS, formatFlightCells(flight, runningTotals.all.launches + index + 1)),
    );
    if (flights.length === 0) paper.drawRow([{ width: 1 }], ['No flights have been logged.']);

    const pageTotals = logbookTotals(member.id, pageFlights);
    const suffix = pageIndex === 0 && member.earlier_experience ? ' from earlier experience' : '';
    drawTotalRow('This page', pageTotals, 'soft');
    drawTotalRow(`Brought forward${suffix}`, runningTotals, 'soft');
    runningTotals = sumOf(runningTotals, pageTotals);
    drawTotalRow('Total', runningTotals, 'bold');
    await yieldToEventLoop();
  }
  paper.pdf.end();
  return paper.pdf;
}
