import type { Exercise } from '@yawstring/contract';
import { LANGUAGES } from './languages.ts';

/** Whisper reads a prompt's last 223 tokens, which is about this many characters. */
const LONGEST_PROMPT = 750;

/** What the engine is told to expect: as many syllabus titles as fit, then the gliding terms. */
export function speechPrompt(
  languageCode: string,
  syllabus: readonly Pick<Exercise, 'title'>[],
): string {
  const vocabulary = LANGUAGES[languageCode]?.vocabulary ?? '';
  let titles = '';
  for (const { title } of syllabus) {
    const longer = `${titles}${title}. `;
    if (longer.length + vocabulary.length <= LONGEST_PROMPT) titles = longer;
  }
  return (titles + vocabulary).trim();
}
