import { SAMPLE_LOGINS } from '../logins.ts';

export const CLUB = { name: 'Heath Gliding Club', airfield_icao: 'ZZZZ', lat: 52.412, lon: -1.318 };
export const ZONE = 'Europe/London';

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

export interface SampleStudent {
  name: string;
  /** How many exercises they have been taught. */
  reached: number;
  awayDays?: number;
  /** How many of their latest flights end with a U. */
  wobbles?: number;
  fliesToday?: boolean;
}

export const STUDENTS: SampleStudent[] = [
  { name: SAMPLE_LOGINS.student.name, reached: 15, wobbles: 2, fliesToday: true },
  { name: SAMPLE_LOGINS['solo student'].name, reached: 42, fliesToday: true },
  { name: 'Lena Novak', reached: 18, fliesToday: true },
  { name: 'Ben Carter', reached: 10, fliesToday: true },
  { name: 'Sam Idris', reached: 28, fliesToday: true },
  { name: 'Zoë Whitfield', reached: 13, fliesToday: true },
  { name: 'Noah Feld', reached: 0, fliesToday: true },
  { name: 'Mara Lind', reached: 14, awayDays: 22 },
  { name: 'Jonas Weber', reached: 5, awayDays: 12 },
  { name: 'Inês Duarte', reached: 30, wobbles: 1 },
  { name: 'Łukasz Wrona', reached: 22 },
  { name: 'Priya Raman', reached: 7 },
  { name: 'Oliver Stone', reached: 36 },
  { name: 'Hannah Price', reached: 3 },
  { name: 'Dmitri Volkov', reached: 20, awayDays: 48 },
  { name: 'Chloe Bennett', reached: 24 },
  { name: 'Finn Gallagher', reached: 1 },
  { name: 'Amara Eze', reached: 26, awayDays: 11 },
  { name: 'George Attwood', reached: 11 },
  { name: 'Yusuf Demir', reached: 33 },
  { name: 'Freya Nilsson', reached: 16, wobbles: 1 },
  { name: 'Callum Reid', reached: 8, awayDays: 34 },
  { name: 'Mei Chen', reached: 39 },
  { name: 'Arthur Penn', reached: 6 },
];
