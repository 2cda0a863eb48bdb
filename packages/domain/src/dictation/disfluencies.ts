import type { Language } from './language.ts';
import { isVital, type Word } from './words.ts';

// Each function takes one sentence. In doubt a word stays: a stray "like" costs less than a lost "not".

const LONGEST_FALSE_START = 4;
const PAUSE = /^(,|\.{2,}|…| ?[-–—]+)$/;

const keysOf = (words: Word[]) => words.map(({ key }) => key).join(' ');

/** "The, um, approach" needs neither comma; "too fast, um, but safe" needs one. */
function closeGap(previous: Word, removed: Word, language: Language): Word {
  if (removed.after && !PAUSE.test(removed.after)) return { ...previous, after: removed.after };
  const runsOn = [...language.leadIns, ...language.links].includes(previous.key);
  return runsOn && PAUSE.test(previous.after) ? { ...previous, after: '' } : previous;
}

export function withoutFillers(sentence: Word[], language: Language): Word[] {
  const kept: Word[] = [];
  const fillerLength = (word: Word) => {
    // In capitals it is a call sign or an instrument.
    if (language.hesitation.test(word.key) && word.text !== word.text.toUpperCase()) return 1;
    const asides = word === sentence.at(-1) ? language.tags : word.after === ',' && language.asides;
    const aside = (asides || []).find((phrase) => {
      const { length } = phrase.split(' ');
      return keysOf(kept.slice(-length)) === phrase && kept.at(-length - 1)?.after === ',';
    });
    return aside?.split(' ').length ?? 0;
  };
  for (const word of sentence) {
    kept.push(word);
    const length = fillerLength(word);
    if (length === 0) continue;
    kept.length -= length;
    const previous = kept.pop();
    if (previous) kept.push(closeGap(previous, word, language));
  }
  return kept;
}

function isFalseStart(first: Word[], again: Word[], opens: boolean, language: Language): boolean {
  const [head, last] = [first[0], first.at(-1)];
  if (!head || !last || first.some((word) => isVital(word, language))) return false;
  if ([...first.slice(0, -1), ...again.slice(0, -1)].some(({ after }) => after)) return false;
  if (last.after === '-') return keysOf(again).startsWith(keysOf(first));
  if (keysOf(first) !== keysOf(again) || head.before) return false;
  if (last.after && !PAUSE.test(last.after)) return false;
  if (language.leadIns.includes(last.key)) return true;
  if (opens && language.subjects.includes(head.key)) return true;
  // "When you turn, turn gently", "I told you you were low" and "K K" are meant as said.
  const mayDouble = first.length === 1 && (language.doubles.includes(head.key) || !head.key[1]);
  return !last.after && !mayDouble;
}

/** "B-b-brakes" and "the-the", but not "re-release" or "so-so". */
function withoutStammer(word: Word, language: Language): Word {
  const starts = word.key.split('-');
  const key = starts.pop() ?? '';
  const isStammer =
    starts.length > 0 &&
    starts.every((start) => key.startsWith(start)) &&
    ((starts.length > 1 && key.length > 1) ||
      [...language.leadIns, ...language.subjects].includes(key));
  return isStammer && !isVital(word, language)
    ? { ...word, key, text: word.text.slice(-key.length) }
    : word;
}

export function withoutStutters(sentence: Word[], language: Language): Word[] {
  const kept: Word[] = [];
  for (const word of sentence) {
    kept.push(withoutStammer(word, language));
    for (let length = 1; length <= LONGEST_FALSE_START && 2 * length <= kept.length; length++) {
      const start = kept.length - 2 * length;
      if (isFalseStart(kept.slice(start, -length), kept.slice(-length), start === 0, language)) {
        kept.splice(start, length);
        break;
      }
    }
  }
  return kept;
}
