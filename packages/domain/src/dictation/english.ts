import { spelling, SPELLING_ALPHABET, wordList, type Language } from './language.ts';

// "Look out" and "round out" are verbs too; only after one of these are they nouns.
const AS_NOUN = '(?<=\\b(?:the|a|your|his|their|good|much better|poor|nice|smooth|late|early) )';

export const ENGLISH: Language = {
  hesitation: /^(u+h*m+|u+h+|er|e+r+m+|a+h+|eh|h+m+|mmm+)$/,
  asides: ['you know', 'like', 'sort of', 'kind of', 'basically'],
  tags: ['you know', 'basically'],
  opener:
    /^(?:(?:so|well|ok|okay|alright|anyway|basically|like|you know), |(?:ok|okay) (?=so\b))(?!(?:but|not|though|except|apart|done|flown|above|below|clear)\b)/i,
  firstOpener:
    /^(?:(?:(?:all )?right|ok|okay|yeah),? )?so(?:,|(?= (?:the|that|today|we|you|your)\b)) /i,
  vital: [
    ...wordList(`
      no not never none nothing neither nor without cannot can't don't doesn't didn't won't isn't
      wasn't weren't aren't haven't hasn't hadn't shouldn't couldn't wouldn't mustn't
      left right up down forward back high low above below north south east west`),
    ...SPELLING_ALPHABET,
  ],
  numbers: wordList(`
    zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
    sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety
    hundred thousand oh niner`),
  units: wordList(`
    knot knots kt foot feet ft metre metres meter meters m km mile miles degree degrees second
    seconds minute minutes hour hours times more point percent o'clock`),
  leadIns: wordList('the a an i we he she they and but or if because your my our'),
  links: wordList('is was were are be to of at with for from than'),
  doubles: wordList(`
    very really much far too so nice had that you it her is was do in on to out off over for
    slowly gently well`),
  subjects: wordList("you you're it it's that that's this there i we he she they"),
  letterWords: ['a', 'i'],
  exerciseWords: ['exercise', 'exercises'],
  abbreviations: wordList('e.g i.e approx etc vs ft kt kts a.m p.m'),
  spellings: [
    spelling('i(?!\\.e)', 'I'),
    spelling('air[ -]?(?:brake|break)(s?)', 'airbrake$1'),
    spelling('(?:aero|arrow|airo)[ -]?(?:tow|toe)(s|ing|ed)?', 'aerotow$1'),
    spelling('aeroto', 'aerotow'),
    spelling('(cable|rope)[ -]?brake(s?)', '$1 break$2'),
    spelling('(cross|down|up|head|tail)-wind', '$1wind'),
    spelling('(cross|head|tail) wind', '$1wind'),
    spelling('(down|up) wind(?= leg)', '$1wind'),
    spelling('side[ -]slip(s|ped|ping)?', 'sideslip$1'),
    spelling('(?:yaw|yore)[ -]?string|(?<=the )your string', 'yaw string'),
    spelling('adverse (?:your|yore)', 'adverse yaw'),
    spelling('wench', 'winch'),
    spelling('therm[ao]-?ling', 'thermalling'),
    spelling('(?<=\\d )(?:nots|naughts)', 'knots'),
    spelling(`${AS_NOUN}look[ -]out`, 'lookout'),
    spelling(`${AS_NOUN}round out|roundout`, 'round-out'),
    spelling(`${AS_NOUN}hold off|holdoff`, 'hold-off'),
    spelling('(?<=the )ask[ -]?(13|21|23)', 'ASK $1'),
    spelling('q ?n ?h', 'QNH'),
    spelling('q ?f ?e', 'QFE'),
    spelling('flarm', 'FLARM'),
    spelling('(?:hasell|hassle)(?= checks?)', 'HASELL'),
  ],
  vocabulary:
    'Gliding debrief: winch launch, cable break, aerotow, tug, yaw string, airbrakes, aileron, rudder, elevator, canopy, vario, thermalling, sideslip, downwind, base leg. Good lookout in A1. In B7, fly the glider at 55 knots from 300 feet to the round-out.',
};
