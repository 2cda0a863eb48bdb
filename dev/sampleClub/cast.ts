import { SAMPLE_LOGINS } from '../logins.ts';

export const CLUB = { name: 'Heath Gliding Club', airfield_icao: 'ZZZZ', lat: 52.412, lon: -1.318 };
export const ZONE = 'Europe/London';

export const HEAD_NAME = SAMPLE_LOGINS.head.name;

export const INSTRUCTORS = [
  SAMPLE_LOGINS.instructor,
  SAMPLE_LOGINS['second instructor'],
  { name: 'Gareth Lloyd', email: 'gareth@heath.example' },
  { name: 'Marta Kowalska', email: 'marta@heath.example' },
];

export const LICENSED_PILOTS = ['Colin Frazer', 'Sabine Keller'];

export const FLEET = [
  { registration: 'G-CHKA', type: 'ASK 21', seats: 2 },
  { registration: 'G-CHKB', type: 'ASK 21', seats: 2 },
  { registration: 'G-CJDG', type: 'DG-1000', seats: 2 },
  { registration: 'G-DEKE', type: 'Ka 8', seats: 1 },
  { registration: 'G-DFLS', type: 'LS4', seats: 1 },
];

export const TWO_SEATERS = FLEET.filter(({ seats }) => seats === 2).map(
  ({ registration }) => registration,
);

export interface SampleStudent {
  name: string;
  /** How many exercises they have been taught. */
  exerciseCount: number;
  /** The minimum number of days since their last flight. */
  absenceDays?: number;
  /** How many of their latest flights end with a U. */
  unsureCount?: number;
  attendsToday?: boolean;
  pinnedComment?: string;
}

export const STUDENTS: SampleStudent[] = [
  { name: SAMPLE_LOGINS.student.name, exerciseCount: 15, unsureCount: 2, attendsToday: true },
  { name: SAMPLE_LOGINS['solo student'].name, exerciseCount: 42, attendsToday: true },
  {
    name: 'Lena Novak',
    exerciseCount: 18,
    attendsToday: true,
    pinnedComment:
      'Weighs 56 kg with a parachute. Check the ballast against the placard before every flight.',
  },
  { name: 'Ben Carter', exerciseCount: 10, attendsToday: true },
  { name: 'Sam Idris', exerciseCount: 28, attendsToday: true },
  { name: 'Zoë Whitfield', exerciseCount: 13, attendsToday: true },
  { name: 'Noah Feld', exerciseCount: 0, attendsToday: true },
  { name: 'Mara Lind', exerciseCount: 14, absenceDays: 22 },
  { name: 'Jonas Weber', exerciseCount: 5, absenceDays: 12 },
  { name: 'Inês Duarte', exerciseCount: 30, unsureCount: 1 },
  { name: 'Łukasz Wrona', exerciseCount: 22 },
  {
    name: 'Priya Raman',
    exerciseCount: 7,
    pinnedComment: 'Gets airsick after about 20 minutes of circling. Keep flights short for now.',
  },
  { name: 'Oliver Stone', exerciseCount: 36 },
  { name: 'Hannah Price', exerciseCount: 3 },
  { name: 'Dmitri Volkov', exerciseCount: 20, absenceDays: 48 },
  { name: 'Chloe Bennett', exerciseCount: 24 },
  { name: 'Finn Gallagher', exerciseCount: 1 },
  { name: 'Amara Eze', exerciseCount: 26, absenceDays: 11 },
  { name: 'George Attwood', exerciseCount: 11 },
  { name: 'Yusuf Demir', exerciseCount: 33 },
  { name: 'Freya Nilsson', exerciseCount: 16, unsureCount: 1 },
  { name: 'Callum Reid', exerciseCount: 8, absenceDays: 34 },
  { name: 'Mei Chen', exerciseCount: 39 },
  { name: 'Arthur Penn', exerciseCount: 6 },
];
