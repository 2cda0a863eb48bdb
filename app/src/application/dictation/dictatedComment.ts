import type { Transcript } from '@yawstring/contract/dictation';
import { TEXT_LIMITS } from '@yawstring/contract/terms';
import type { Problem } from '@yawstring/domain';

export interface CommentText {
  comment: string;
  raw_transcript: string | null;
}

/** What was typed without a full stop is not run into the next sentence. */
const separatorAfter = (text: string) =>
  /(^|\s)$/.test(text) ? '' : /[.!?,:;]$/.test(text) ? ' ' : '\n';

/** Adds a transcript after what is there, which it never changes. */
export const withTranscript = (
  { comment, raw_transcript }: CommentText,
  added: Transcript,
): CommentText => ({
  comment: comment + separatorAfter(comment) + added.text,
  raw_transcript: [raw_transcript, added.raw_transcript]
    .filter(Boolean)
    .join('\n')
    .slice(-TEXT_LIMITS.notes),
});

/** Typing stops at the limit, but a transcript can carry a comment past it. */
export function lengthProblems({ comment }: CommentText): Problem[] {
  const excess = comment.trim().length - TEXT_LIMITS.notes;
  const message = `The comment is too long. Shorten it by ${excess} characters.`;
  return excess > 0 ? [{ code: 'too_long', message }] : [];
}
