// Whisper learnt from subtitles. Given wind or silence, it writes what subtitles say then.

const TAG = /\[[^[\]]{0,60}\]|\*[^*]{1,60}\*|<\|[^|]{0,30}\|>|[♪♫]|>>/g;
const IN_PARENTHESES = /\([^()]{0,60}\)/g;
const NOISE =
  /^\(wind\)$|music|musik|silence|stille|noise|static|blowing|howling|rumbling|roaring|revving|laugh|cough|sigh(s|ing)|throat|applau|inaudible|indistinct|beep|chirp|rauschen|geräusch|lach(t|en)\b|hust/i;
const CREDITS =
  /(thanks|thank you)( so much| very much)? for watching[.!]?|(please )?(like and subscribe|subscribe to (my|our|the) channel)[.!]?|(subtitles by|untertitel(ung)? (der|des|im auftrag|von)) .{0,60}$|(vielen )?danke? f(ürs|ür's|ür das) zu(schauen|sehen)[.!]?|(copyright )?(swr|wdr|zdf),? \d{4}\.?/gi;
const ONLY_COURTESIES =
  /^(?:[^\p{L}\d]|thank you(?: very much| so much)?|thanks|you|bye|the end|vielen dank|danke|tschüss)*$/iu;

/** The transcript on one line, without noise tags and invented sentences. Empty if that was all. */
export function spokenPart(transcript: string): string {
  const text = transcript
    .replace(/\s+/g, ' ')
    .replace(TAG, ' ')
    .replace(IN_PARENTHESES, (aside) => (isNoise(aside) ? ' ' : aside))
    .replace(CREDITS, ' ');
  return ONLY_COURTESIES.test(text.replace(IN_PARENTHESES, '')) ? '' : text.trim();
}

/** Speech can stand in parentheses too: "(not the wind noise)". */
const isNoise = (aside: string) =>
  NOISE.test(aside) &&
  aside.split(' ').length <= 2 &&
  !/\d|\b(no|not|left|right|kein)/i.test(aside);
