import { folded } from '@yawstring/format';
import type { Spellings } from './layouts.ts';

/** A list repeats the same few names, dates and codes, so each is worked out once. */
export function oncePerText<Value>(read: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text) as Value;
  };
}

export const wordsOf = (text: string): string[] =>
  folded(text.normalize('NFKC')).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Letters and digits alone, so that "S.-Art" and "s art" are one heading. */
export const keyOf = (text: string): string => wordsOf(text).join('');

export const isAmong = (key: string | undefined, spellings = ''): boolean =>
  !!key && spellings.split(' ').includes(key);

/** What a code means. "W - Winde" and "Winch 2" are known by their first word. */
export function meaningOf<Meaning extends string>(
  text: string,
  ...tables: (Spellings<Meaning> | undefined)[]
): Meaning | undefined {
  const entries = tables.flatMap((table) => Object.entries(table ?? {}) as [Meaning, string][]);
  const find = (key?: string) => entries.find(([, spellings]) => isAmong(key, spellings))?.[0];
  return find(keyOf(text)) ?? find(wordsOf(text)[0]);
}

/** One line of plain text; empty where the cell only marks a missing value. */
export function tidied(cell: string): string {
  const text = cell
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return /^([-–—?, ]*|#?n\/a|none|null)$/i.test(text) ? '' : text;
}

const INNERMOST_BRACKETS = /[([][^()[\]]*[)\]]/g;

/** Removes bracketed text, nested up to two levels as in "(LSV (Nord))". */
export const stripBrackets = (text: string): string =>
  text.replace(INNERMOST_BRACKETS, ' ').replace(INNERMOST_BRACKETS, ' ').trim();

/** Converts "MÜLLER, JÖRG (LSV)" to "Jörg Müller", and "Lee, Al, Jr." to "Al Lee Jr.". */
export function parsePersonName(cell: string): string {
  const [surname, givenName, ...suffixes] = stripBrackets(cell).split(',').map(tidied);
  const name = [givenName, surname, ...suffixes].filter(Boolean).join(' ');
  const isInitials = !/\p{L}{3}/u.test(name);
  const isMixedCase = name !== name.toUpperCase() && name !== name.toLowerCase();
  if (isInitials || isMixedCase) return name;
  return name.toLowerCase().replace(/(?<![\p{L}\p{M}])\p{L}/gu, (letter) => letter.toUpperCase());
}

/** "d-1234 (WW)" reads "D-1234". */
export const parseRegistration = (cell: string): string =>
  tidied(stripBrackets(cell.normalize('NFKC')))
    .replace(/\p{Pd}/gu, '-')
    .replace(/\.$/, '')
    .toUpperCase();

export const isYes = (cell: string): boolean =>
  isAmong(wordsOf(cell)[0], 'true 1 yes y x ja wahr waar vrai');

/** A cell as a message quotes it. */
export const quoteText = (text: string): string =>
  `“${text.length > 40 ? `${[...text.slice(0, 80)].slice(0, 39).join('')}…` : text}”`;
