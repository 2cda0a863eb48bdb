import type { GradeSheet, WriteUp } from './gradeSheet.ts';

export interface WriteUpDraft extends WriteUp {
  /** The recordings whose text is in the comment. They are kept until it is saved. */
  dictated: string[];
}

export const draftNameOf = ({ flight, studentId }: GradeSheet): string =>
  `write-up/${flight?.id ?? studentId}`;

export const savedWriteUp = ({ ownComment }: GradeSheet): WriteUpDraft => ({
  grades: {},
  comment: ownComment?.text ?? '',
  raw_transcript: ownComment?.raw_transcript ?? null,
  dictated: [],
});
