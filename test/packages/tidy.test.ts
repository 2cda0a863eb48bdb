import { STARTER_PHASES } from '@yawstring/domain/club/starterSyllabus';
import { speechPrompt } from '@yawstring/domain/dictation/prompt';
import { tidyTranscript } from '@yawstring/domain/dictation/tidy';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holds } from '../support/properties.ts';

const CODES = ['A1', 'A2', 'A3', 'A5', 'B7', 'B8', 'B12', 'C4', '11a'];
const tidy = (raw, language = 'en') => tidyTranscript(raw, language, CODES);

test.each([
  ['um the the approach was uh too fast', 'The approach was too fast.'],
  ['So, um, the, er, circuit was, you know, cramped.', 'The circuit was cramped.'],
  ['Yeah, um, so the-the turn was, I-I think, fine', 'The turn was, I think, fine.'],
  ['Too fast, um, but safe, you know.', 'Too fast, but safe.'],
  ['Right, so, well, you flew well. it was, like, smooth', 'You flew well. It was smooth.'],
  ['Um... I, I think it was it was fine. Uh.', 'I think it was fine.'],
  ['You, you were late w- with the b-b-brakes,', 'You were late with the brakes.'],
  [
    "i think i'd use the air breaks on the arrow tow",
    "I think I'd use the airbrakes on the aerotow.",
  ],
  ['Good look out. The round out in a cross wind!', 'Good lookout. The round-out in a crosswind!'],
  [
    'After the cable brake, 55 nots in the ask 21',
    'After the cable break, 55 knots in the ASK 21.',
  ],
  ['repeat b seven, B-8, b 12, c4 and exercise a one', 'Repeat B7, B8, B12, C4 and exercise A1.'],
  ['Good tow. Thanks for watching the tug.', 'Good tow. Thanks for watching the tug.'],
  ['[wind] Nose down. (wind blowing) *coughs* Thanks for watching!', 'Nose down.'],
])('tidies "%s"', (raw, expected) => expect(tidy(raw)).toBe(expected));

test.each([
  'Turn right, then left.',
  'Right, not left.',
  'Right rudder, right?',
  'Right, okay, left, poor.',
  'Which wing dropped? Right, so the recovery needs left rudder.',
  'So much better.',
  'Watch the (inner) wing and *not* the nose.',
  '(Too low on base.)',
  'A so-so landing on 2-2.',
  'You flew well, and I like that.',
  'Well done. Well above the glide path.',
  'Okay, but slow.',
  'It felt like a stall, like last week.',
  'You know the checks.',
  'Turn left, I mean, right.',
  'No no no, never never do that.',
  'Runway two two, QNH one zero zero eight, 5 5 knots.',
  'Call Kilo Kilo, or ER, and watch the AH.',
  'When you turn, turn gently.',
  'I told you you were very very low.',
  'Check the speed, the speed is life.',
  'Roll in in good time.',
  'Look out, then round out and hold off.',
  'Allow a 5 knot margin and a two second pause. A 3 out of 5.',
  'Plan B 7 times.',
  'Move it 5 mm, e.g. with the trim, at 1.5 g or -2 m/s.',
  'Re-release it (not the wind noise).',
  'Thank you for the flight.',
  'Uh-uh, too low.',
])('leaves "%s" as it is', (text) => expect(tidy(text)).toBe(text));

test.each([
  ['ähm er war äh um 20 km/h zu schnell', 'Er war um 20 km/h zu schnell.'],
  ['Also, die die Platz Runde war, sozusagen, zu eng', 'Die Platzrunde war zu eng.'],
  [
    'beim f schlepp nicht nicht steigen, dann b sieben',
    'Beim F-Schlepp nicht nicht steigen, dann B7.',
  ],
  ['Böen, die die Fläche heben, z. B. im 3. oder 4. Start.'],
  ['Das war eh gut, ca. zwei Meter, also nicht zu hoch.'],
])('German: "%s"', (raw, expected = raw) => expect(tidy(raw, 'de')).toBe(expected));

test('another language loses no word', () => {
  expect(tidy('er is um nie nie b7 [muziek]', 'nl')).toBe('Er is um nie nie B7.');
});

test.each([
  '',
  ' [BLANK_AUDIO]\n',
  '(wind blowing)',
  '[no audio]',
  '(water splashing on rocks)',
  '♪ ♪',
  '...',
  'Um, uh.',
  'you',
  'Thank you. Thank you.',
  'Thanks for watching!',
  'Subtitles by the Amara.org community',
  'Untertitel im Auftrag des ZDF, 2020',
  '* Musik *',
])('nothing is heard in "%s"', (raw) => expect(tidy(raw)).toBe(''));

test.each([
  [
    'en',
    "not never don't no left right up down 300 55 two fifty",
    'um|uh|er|like|well|you know|okay|the|you|turn|was',
  ],
  ['de', 'nicht nie kein links rechts 300 zwei fünfzig', 'äh|ähm|also|quasi|die|du|Kurve|war'],
])('no negation, direction or number is ever dropped (%s)', (language, vitalWords, others) => {
  const vital = vitalWords.split(' ');
  const vitalIn = (text) =>
    text
      .toLowerCase()
      .split(/[^\p{L}\d']+/u)
      .filter((word) => vital.includes(word));
  const piece = fc.tuple(
    fc.constantFrom(...vital, ...others.split('|')),
    fc.constantFrom(' ', ' ', ' ', ', ', ', ', '. ', '... ', '- ', '? '),
    fc.integer({ min: 1, max: 3 }),
  );
  holds(
    fc.property(fc.array(piece, { maxLength: 20 }), (pieces) => {
      const raw = pieces.map(([word, gap, times]) => (word + gap).repeat(times)).join('');
      expect(vitalIn(tidy(raw, language))).toEqual(vitalIn(raw));
      expect(tidy(raw, language)).not.toMatch(/\b(um|uh)\b|äh/i);
    }),
    1000,
  );
});

test('an engine caught in a loop is tidied to one phrase', () => {
  expect(tidy('and the glider '.repeat(4000))).toBe('And the glider.');
});

test('the prompt holds titles and terms, and fits what Whisper reads', () => {
  const syllabus = STARTER_PHASES.flatMap(({ exercises }) =>
    exercises.map((exercise) => ({ title: [exercise].flat()[0] })),
  );
  expect(speechPrompt('en', syllabus)).toMatch(/Round-out and hold-off.*yaw string/);
  expect(speechPrompt('de', syllabus)).toContain('Windenstart');
  expect(speechPrompt('fr', [{ title: 'Treuillée' }])).toBe('Treuillée.');
  expect(speechPrompt('en', Array(20).fill(syllabus).flat()).length).toBeLessThanOrEqual(750);
});
