import type { Language } from './language.ts';

/** A word with the punctuation around it. */
export interface Word {
  before: string;
  text: string;
  /** For comparing: lower case, with a plain apostrophe. */
  key: string;
  after: string;
}

const PARTS = /^([^\p{L}\p{N}]*)(.*[\p{L}\p{M}\p{N}])(.*)$/u;
const HAS_WORD = /[\p{L}\p{N}]/u;

export function toWords(text: string): Word[] {
  const words: Word[] = [];
  for (const piece of text.split(' ').filter(Boolean)) {
    const last = words.at(-1);
    if (HAS_WORD.test(piece)) {
      const [, before = '', text = '', after = ''] = PARTS.exec(piece) ?? [];
      words.push({ before, text, key: text.toLowerCase().replace('’', "'"), after });
    } else if (last && /^[,.;:!?]+$/.test(piece)) last.after ||= piece;
    else if (last) last.after += ` ${piece}`;
  }
  return words;
}

export const toText = (words: Word[]): string =>
  words.map(({ before, text, after }) => before + text + after).join(' ');

/** A negation, a direction or a number. */
export const isVital = ({ key }: Word, language: Language | undefined): boolean =>
  /\d/.test(key) ||
  key.split('-').some((part) => language?.vital.includes(part) || language?.numbers.includes(part));

/** Three dots are a pause, "e.g." is an abbreviation, and "3." may be an ordinal. */
function endsSentence({ key, after }: Word, next: Word, language: Language | undefined): boolean {
  if (/[!?]/.test(after)) return true;
  if (!after.includes('.') || after.includes('..')) return false;
  if (/^\p{Lu}/u.test(next.text)) return true;
  return !!language && !language.abbreviations.includes(key) && !/^(\d+|.)$/.test(key);
}

export function toSentences(words: Word[], language: Language | undefined): Word[][] {
  const sentences: Word[][] = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    if (!previous || endsSentence(previous, word, language)) sentences.push([]);
    sentences.at(-1)?.push(word);
  });
  return sentences;
}
