import type { Language } from './language.ts';
import { isVital, toWords } from './words.ts';

// Whisper learnt from subtitles. Given wind or silence, it writes what subtitles say then.

const MARKS = /[[(]no (audio|speech|sound)[\])]|<\|[^|]{0,30}\|>|[♪♫]|>>/gi;
const ENCLOSED = /\[[^[\]]{0,60}\]|\([^()]{0,60}\)|\*[^*]{1,60}\*/g;
const NOISE =
  /^\W+wind\W+$|music|musik|silence|stille|noise|static|blowing|howling|rumbling|roaring|revving|laugh|cough|sigh(s|ing)|throat|applau|inaudible|indistinct|beep|chirp|rauschen|geräusch|lach(t|en)\b|hust/i;
const CREDITS =
  /(thanks|thank you)( so much| very much)? for watching([.!]|\s*$)|(please )?(like and subscribe|subscribe to (my|our|the) channel)[.!]?|(subtitles by|untertitel(ung)? (der|des|im auftrag|von)) .{0,60}$|(vielen )?danke? f(ürs|ür's|ür das) zu(schauen|sehen)([.!]|\s*$)|(copyright )?(swr|wdr|zdf),? \d{4}\.?/gi;
const ONLY_COURTESIES =
  /^(?:[^\p{L}\d]|thank you(?: very much| so much)?|thanks|you|bye|the end|vielen dank|danke|tschüss)*$/iu;

/** The transcript on one line, without noise tags and invented sentences. Empty if that was all. */
export function spokenPart(transcript: string, language: Language | undefined): string {
  // Speech can be enclosed too: "(not the wind noise)".
  const withoutTags = (text: string, isTag: (enclosed: string) => boolean) =>
    text.replace(ENCLOSED, (enclosed) =>
      isTag(enclosed) && !toWords(enclosed).some((word) => isVital(word, language))
        ? ' '
        : enclosed,
    );
  const text = withoutTags(
    transcript.replace(/\s+/g, ' ').replace(MARKS, ' '),
    (enclosed) =>
      enclosed.startsWith('[') || (NOISE.test(enclosed) && toWords(enclosed).length <= 2),
  ).replace(CREDITS, ' ');
  return ONLY_COURTESIES.test(withoutTags(text, () => true)) ? '' : text.trim();
}
