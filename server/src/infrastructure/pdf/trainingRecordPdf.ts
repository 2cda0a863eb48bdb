import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Comment, GradeLetter } from '@yawstring/contract';
import {
  compareText,
  currentGrades,
  getTrainingTotals,
  isComplete,
  pathToLicence,
  phasesOf,
  phaseTitle,
  syllabusOf,
  type Timeline,
} from '@yawstring/domain';
import { getClubDate, hoursAndMinutes } from '@yawstring/format';
import type { MemberFile } from '../../application/exports/memberFile.ts';
import { CELL_PADDING, MARGIN, Paper, ROW_HEIGHT, type Column } from './paper.ts';

export interface TrainingFile extends MemberFile {
  timeline: Timeline;
  comments: Comment[];
}

const GRADE_NAMES: Record<GradeLetter, string> = {
  D: 'Demonstrated',
  U: 'Unsure',
  S: 'Solid',
  M: 'Mastered',
};
const MINIMUMS: Column[] = [
  { title: 'Requirement', width: 300 },
  { title: 'Needed', width: 70, right: true },
  { title: 'So far', width: 70, right: true },
  { title: 'Met', width: 70, right: true },
];
const EXERCISES: Column[] = [
  { title: 'Code', width: 32 },
  { title: 'Exercise', width: 200 },
  { title: 'Grade', width: 68 },
  { title: 'Date', width: 58 },
  { title: 'Instructor', width: 90 },
  { title: 'Complete', width: 75, right: true },
];
const PHASE_COLUMNS = [{ width: 5 }, { width: 1, right: true }];

function drawSectionTitle(paper: Paper, title: string): void {
  paper.ensureSpace(5 * ROW_HEIGHT);
  paper.write(title, MARGIN, paper.y + 8, paper.width, 'name');
  paper.y += 22;
}

const nameIn = ({ rows }: MemberFile, id: string) => rows.find('members', id)?.display_name ?? '';

function drawProgress(paper: Paper, file: TrainingFile): void {
  const { club, member, rows, timeline } = file;
  const syllabus = syllabusOf(rows.all('exercises'));
  const grades = currentGrades(timeline.grades);
  const totals = getTrainingTotals(member, timeline.flights);

  drawSectionTitle(paper, 'Licence minimums');
  paper.drawHeaderRow(MINIMUMS);
  for (const { title, unit, have, need, met } of pathToLicence(
    totals,
    club.licence_minimums,
    syllabus,
    grades,
  )) {
    const amount = unit === 'minutes' ? hoursAndMinutes : String;
    paper.drawRow(MINIMUMS, [title, amount(need), amount(have), met ? '✓ Yes' : 'Not yet']);
  }

  paper.y += ROW_HEIGHT;
  drawSectionTitle(paper, 'Exercises');
  paper.drawHeaderRow(EXERCISES);
  const latestGrades = new Map(
    timeline.grades.map((counted) => [counted.grade.exercise_id, counted]),
  );
  for (const { phase, exercises } of phasesOf(syllabus)) {
    const complete = exercises.filter((exercise) => isComplete(exercise, grades));
    const title = phaseTitle(club, phase);
    const progress = `${complete.length} of ${exercises.length}`;
    if (paper.ensureSpace(2 * ROW_HEIGHT)) paper.drawHeaderRow(EXERCISES);
    paper.drawRow(PHASE_COLUMNS, [title, progress], 'bold');
    for (const exercise of exercises) {
      if (paper.ensureSpace(ROW_HEIGHT)) {
        paper.drawHeaderRow(EXERCISES);
        paper.drawRow(PHASE_COLUMNS, [`${title}, continued`, progress], 'bold');
      }
      const { grade, at = '' } = latestGrades.get(exercise.id) ?? {};
      const gradeCells = grade && [
        GRADE_NAMES[grade.grade],
        getClubDate(at, club.time_zone),
        nameIn(file, grade.instructor_id),
        complete.includes(exercise)
          ? '✓ Yes'
          : `Needs ${GRADE_NAMES[exercise.required_grade].toLowerCase()}`,
      ];
      paper.drawRow(EXERCISES, [exercise.code, exercise.title, ...(gradeCells ?? ['Not graded'])]);
    }
  }
}

async function drawComments(paper: Paper, file: TrainingFile): Promise<void> {
  const takeoffs = new Map(file.flights.map((flight) => [flight.id, flight.takeoff_at]));
  const comments = file.comments
    .map((comment) => ({
      ...comment,
      at: takeoffs.get(comment.flight_id ?? '') ?? comment.created_at,
    }))
    .sort((a, b) => compareText(a.at, b.at) || compareText(a.created_at, b.created_at));

  paper.y += ROW_HEIGHT;
  drawSectionTitle(paper, 'Comments');
  if (comments.length === 0) paper.paragraph('No comments have been written.');
  for (const { at, author_id, text } of comments) {
    const byline = `${getClubDate(at, file.club.time_zone)} · ${nameIn(file, author_id)}`;
    if (paper.ensureSpace(3 * ROW_HEIGHT)) drawSectionTitle(paper, 'Comments, continued');
    paper.rule(paper.y);
    paper.write(byline, MARGIN + CELL_PADDING, paper.y + 9, paper.width, 'label');
    paper.y += ROW_HEIGHT;
    paper.paragraph(text);
    paper.y += CELL_PADDING + 1;
    await yieldToEventLoop();
  }
}

export async function renderTrainingRecordPdf(file: TrainingFile): Promise<NodeJS.ReadableStream> {
  const letterhead = {
    title: 'Training record',
    holder: file.member.display_name,
    club: file.club.name,
    signers: ['Student', 'Head of training'],
    footnote: `Dates follow the club's calendar, and the minimums are the club's. Printed from Yawstring on ${file.printedOn}.`,
  };
  const paper = new Paper(letterhead, { layout: 'portrait', bufferPages: true });
  paper.pdf.addPage();
  drawProgress(paper, file);
  await drawComments(paper, file);
  const pageCount = paper.pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    paper.pdf.switchToPage(pageIndex);
    paper.drawPageNumber(pageIndex + 1, pageCount);
  }
  paper.pdf.end();
  return paper.pdf;
}
