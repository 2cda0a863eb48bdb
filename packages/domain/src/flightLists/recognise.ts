import type { Aircraft, Member, Row } from '@yawstring/contract';
import type { ImportQuestion } from '@yawstring/contract/imports';
import { groupBy } from '../ordering.ts';
import { survivorOf } from '../training/record.ts';
import type { RowSet } from '../writes/rowSet.ts';
import { keyOf, oncePerText, wordsOf } from './cells.ts';
import { LEAVE_OUT, type Questions } from './questions.ts';
import type { ListedFlight } from './rowReader.ts';

/** Who or what a list's name stands for: a row of the club, a row to add, or a reason to skip. */
export type Recognised =
  | { id: string }
  | { reason: string }
  | { table: 'members' | 'aircraft'; fields: Partial<Row>; question: ImportQuestion };

const MOST_SUGGESTIONS = 5;

const NEW_PEOPLE = [
  { value: 'new-student', label: 'New student', roles: ['student'] },
  { value: 'new-instructor', label: 'New instructor', roles: ['instructor'] },
  { value: 'new-pilot', label: 'New licensed pilot', roles: [] },
] satisfies { value: string; label: string; roles: Member['roles'] }[];

const NEW_AIRCRAFT = [
  { value: 'new-single-seater', label: 'New single-seater', seats: 1 },
  { value: 'new-two-seater', label: 'New two-seater', seats: 2 },
];

/** Common trainers, for a list in which one happens to fly only solo. */
const TWO_SEATER_TYPES =
  /^(as)?k(a)?(2|7|13|21)(?!\d)|twin|g103|duo|dg(50|100)\d|puchacz|perkoz|bocian|blanik|arcus|janus/;

const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss', ø: 'oe', ł: 'l' };

/** The same for "Okafor Tom" and "tom okafor". */
const nameKey = (name: string) => wordsOf(name).sort().join(' ') || name;

const spelledOut = (name: string) =>
  wordsOf(name.toLowerCase().replace(/[äöüßøł]/g, (letter) => SPELLED_OUT[letter] ?? letter));

/** "T. Okafor", "Tom" and "Tom A. Okafor" may each be Tom Okafor. */
function mayBeSamePerson(a: string[], b: string[]): boolean {
  const [fewer, more] = a.length <= b.length ? [a, b] : [b, a];
  const abbreviates = (short: string, long: string) => long.startsWith(short) && !/\d/.test(long);
  const unmatched = more.filter((word) => !fewer.includes(word));
  return fewer.every(
    (word) =>
      more.includes(word) ||
      unmatched.some((other) => abbreviates(word, other) || abbreviates(other, word)),
  );
}

const optionsOf = (choices: ImportQuestion['options']) =>
  choices.map(({ value, label }) => ({ value, label }));

const undecided = ({ subject, answer }: ImportQuestion): Recognised => ({
  reason: answer ? `${subject} is left out.` : `${subject} is not identified yet.`,
});

export function personRecogniser(flights: ListedFlight[], rows: RowSet, questions: Questions) {
  const keyFor = oncePerText(nameKey);
  const keysOf = (names: (string | null)[]) => new Set(names.map((name) => name && keyFor(name)));
  const instructing = keysOf(flights.map((flight) => flight.instructor ?? flight.supervisor));
  const training = keysOf(flights.map((flight) => (flight.inTraining ? flight.pilot : null)));

  const standingFor = (id: string) => {
    const member = survivorOf(id, (next) => rows.find('members', next));
    return member?.deleted ? undefined : member;
  };
  const byName = groupBy(rows.all('members'), (member) => nameKey(member.display_name));
  const byWord = groupBy(
    rows.all('members').flatMap((member) => {
      const words = member.deleted ? [] : spelledOut(member.display_name);
      return words.filter((word) => word.length > 1).map((word) => ({ word, words, member }));
    }),
    ({ word }) => word,
  );
  const resembling = (words: string[]) =>
    words
      .flatMap((word) => byWord.get(word) ?? [])
      .flatMap((other) => (mayBeSamePerson(words, other.words) ? other.member : []));

  return oncePerText((name): Recognised => {
    const key = keyFor(name);
    const namesakes = [...new Set(byName.get(key)?.flatMap(({ id }) => standingFor(id) ?? []))];
    if (namesakes[0] && namesakes.length === 1) return { id: namesakes[0].id };

    const likely = [...new Set([...namesakes, ...resembling(spelledOut(name))])];
    const role = instructing.has(key) ? 'instructor' : training.has(key) ? 'student' : 'pilot';
    const question = questions.ask({
      kind: 'person',
      topic: key,
      subject: name,
      options: [
        ...likely.slice(0, MOST_SUGGESTIONS).map(({ id, display_name, joined_at }) => ({
          value: id,
          label: namesakes[1] ? `${display_name} (joined ${joined_at.slice(0, 10)})` : display_name,
        })),
        ...optionsOf(NEW_PEOPLE),
        LEAVE_OUT,
      ],
      assumed: likely.length > 0 ? undefined : `new-${role}`,
      alsoAccepts: (id) => standingFor(id) !== undefined,
    });
    const roles = NEW_PEOPLE.find(({ value }) => value === question.answer)?.roles;
    if (roles)
      return { table: 'members', fields: { display_name: question.subject, roles }, question };
    const member = standingFor(question.answer ?? '');
    return member ? { id: member.id } : undecided(question);
  });
}

export function aircraftRecogniser(flights: ListedFlight[], rows: RowSet, questions: Questions) {
  const keyFor = oncePerText((registration) => keyOf(registration) || registration);
  const flown = groupBy(flights, (flight) => keyFor(flight.registration));
  const fleet = rows
    .all('aircraft')
    .filter((aircraft) => !aircraft.deleted)
    .sort((a, b) => Number(b.active) - Number(a.active));
  const isInFleet = (id: string | null) => rows.find('aircraft', id)?.deleted === false;

  return oncePerText((registration): Recognised => {
    const key = keyFor(registration);
    const same = fleet.find((aircraft) => keyFor(aircraft.registration) === key);
    if (same) return { id: same.id };

    // Launch points write "XYZ" for G-CXYZ.
    const likely = fleet.filter((aircraft) => {
      const other = keyFor(aircraft.registration);
      return other.endsWith(key) || key.endsWith(other);
    });
    const own = flown.get(key) ?? [];
    const type = own.find((flight) => flight.aircraftType)?.aircraftType ?? 'Glider';
    const seatsTwo =
      own.some((flight) => flight.instructor ?? flight.guest) || TWO_SEATER_TYPES.test(keyOf(type));
    const question = questions.ask({
      kind: 'aircraft',
      topic: key,
      subject: registration,
      options: [
        ...likely
          .slice(0, MOST_SUGGESTIONS)
          .map((aircraft) => ({ value: aircraft.id, label: aircraft.registration })),
        ...optionsOf(NEW_AIRCRAFT),
        LEAVE_OUT,
      ],
      assumed: likely.length > 0 ? undefined : NEW_AIRCRAFT[Number(seatsTwo)]?.value,
      alsoAccepts: isInFleet,
    });
    const { answer, subject } = question;
    const seats = NEW_AIRCRAFT.find(({ value }) => value === answer)?.seats;
    const fields: Partial<Aircraft> = { registration: subject, type, seats };
    if (seats) return { table: 'aircraft', fields, question };
    return answer && isInFleet(answer) ? { id: answer } : undecided(question);
  });
}
