import type { Language } from './language.ts';
import type { Word } from './words.ts';

/** Writes "b seven", "B-7" and "b7" as the syllabus does. */
export function withExerciseCodes(
  sentence: Word[],
  codesByKey: ReadonlyMap<string, string>,
  language: Language | undefined,
): Word[] {
  const { numbers = [], units = [], letterWords = [], exerciseWords = [] } = language ?? {};
  const codeFor = (letters = '', number = '') => {
    const value = numbers.slice(0, 21).indexOf(number);
    const digits = value < 0 ? number : String(value);
    return /^\p{L}+ \d/u.test(`${letters} ${digits}`)
      ? codesByKey.get(letters + digits)
      : undefined;
  };
  const isQuantity = (number: Word, next: Word | undefined) =>
    /[%°]/.test(number.after) ||
    (!number.after && !!next && (units.includes(next.key) || numbers.includes(next.key)));

  const written: Word[] = [];
  sentence.forEach((word, index) => {
    const [letter, earlier] = [written.at(-1), written.at(-2)];
    const spaced = language && letter && !letter.after && !word.before;
    const code = spaced && codeFor(letter.key, word.key);
    // "A two-minute flight" and "a 3 out of 5" name no exercise.
    const isArticle =
      !!letter &&
      letterWords.includes(letter.key) &&
      (!earlier || (letter.text === letter.key && !exerciseWords.includes(earlier.key)));
    if (code && !isArticle && !isQuantity(word, sentence[index + 1])) {
      written.splice(-1, 1, { ...word, before: letter.before, text: code });
    } else {
      const [, letters, number] = /^(\p{L}+)-?(\d.*)$/u.exec(word.key) ?? [];
      written.push({ ...word, text: codeFor(letters, number) ?? word.text });
    }
  });
  return written;
}
