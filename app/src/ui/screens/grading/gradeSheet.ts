import type { Comment, Exercise, Flight, Grade, GradeLetter, Member } from '@yawstring/contract';
import {
  currentGrades,
  gradeIdFor,
  recommendations,
  survivorOf,
  whyWriteUpIsLocked,
  type CurrentGrades,
} from '@yawstring/domain';
import { toIso } from '@yawstring/format';
import { adding, editing, removing, type Write } from '../../../application/records/writes.ts';
import type { PilotRecord } from '../../state/records.ts';

/** What stands on the Grade exercises screen before the instructor touches it. */
export interface GradeSheet {
  studentId: string;
  /** Absent for a ground lesson. */
  flight: Flight | undefined;
  /** Where the student stood at takeoff, and what the card then recommended. */
  before: CurrentGrades;
  briefed: Exercise[];
  /** The flight's grade that counts for each exercise. */
  given: Map<string, Grade>;
  /** Those, and any that a merge left beside them. */
  everyGiven: Grade[];
  ownComment: Comment | undefined;
  otherComments: Comment[];
}

export interface WriteUp {
  /** By exercise id; null takes a given grade away. */
  grades: Record<string, GradeLetter | null>;
  comment: string;
  raw_transcript: string | null;
}

export function gradeSheet(
  studentId: string,
  flight: Flight | undefined,
  record: PilotRecord,
  club: { me: Member; syllabus: Exercise[] },
  now: number,
): GradeSheet {
  const flights = new Map(record.flights.map((each) => [each.id, each]));
  const isOnFlight = ({ flight_id }: Grade | Comment) =>
    !!flight && !!flight_id && survivorOf(flight_id, (id) => flights.get(id))?.id === flight.id;
  const before = currentGrades(
    record.timeline.grades.filter(({ at }) => !flight || at < flight.takeoff_at),
  );
  const comments = record.comments.filter(isOnFlight);
  const ownComment = comments.find(
    (comment) => comment.author_id === club.me.id && !whyWriteUpIsLocked(club.me, comment, now),
  );
  return {
    studentId,
    flight,
    before,
    briefed: recommendations(club.syllabus, before),
    given: new Map(
      record.timeline.grades
        .filter(({ grade }) => isOnFlight(grade))
        .map(({ grade }) => [grade.exercise_id, grade]),
    ),
    everyGiven: record.grades.filter((grade) => !grade.deleted && isOnFlight(grade)),
    ownComment,
    otherComments: comments.filter((comment) => comment !== ownComment),
  };
}

export function chosenGrade(
  sheet: GradeSheet,
  writeUp: WriteUp,
  exerciseId: string,
): GradeLetter | undefined {
  const chosen = writeUp.grades[exerciseId];
  return chosen === undefined ? sheet.given.get(exerciseId)?.grade : (chosen ?? undefined);
}

export function writesOfWriteUp(
  sheet: GradeSheet,
  writeUp: WriteUp,
  now: number,
  newId: () => string,
): Write[] {
  const { flight, ownComment } = sheet;
  const common = {
    student_id: sheet.studentId,
    flight_id: flight?.id ?? null,
    created_at: toIso(now),
  };

  const grades = Object.entries(writeUp.grades).flatMap(([exercise_id, grade]) => {
    if (grade === null)
      return sheet.everyGiven
        .filter((given) => given.exercise_id === exercise_id)
        .map((given) => removing('grades', given));
    const given = sheet.given.get(exercise_id);
    if (given) return editing('grades', given, { grade });
    return adding('grades', {
      ...common,
      id: flight ? gradeIdFor(flight, exercise_id) : newId(),
      exercise_id,
      grade,
      earned_at: flight ? null : common.created_at,
    });
  });

  const comment = { text: writeUp.comment.trim(), raw_transcript: writeUp.raw_transcript };
  if (ownComment)
    return [
      ...grades,
      comment.text ? editing('comments', ownComment, comment) : removing('comments', ownComment),
    ];
  return comment.text
    ? [...grades, adding('comments', { ...common, ...comment, id: newId() })]
    : grades;
}
