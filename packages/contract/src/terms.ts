// The contract's words and limits. This file is free of zod, so the app may import its values.

export const ROLES = ['student', 'instructor', 'head'] as const;
export type Role = (typeof ROLES)[number];

/** Lowest first: demonstrated, unsure, solid, mastered. */
export const GRADE_LETTERS = ['D', 'U', 'S', 'M'] as const;
export type GradeLetter = (typeof GRADE_LETTERS)[number];

export const LAUNCH_METHODS = ['winch', 'aerotow', 'self', 'bungee'] as const;
export type LaunchMethod = (typeof LAUNCH_METHODS)[number];

export const DAY_STATES = ['planned', 'active', 'debrief', 'closed'] as const;
export type DayState = (typeof DAY_STATES)[number];

/** Worst first. */
export const LIGHT_COLOURS = ['red', 'amber', 'green'] as const;
export type LightColour = (typeof LIGHT_COLOURS)[number];

/** Each table refers only to itself and to those before it. */
export const TABLES = [
  'clubs',
  'members',
  'aircraft',
  'exercises',
  'flight_days',
  'flights',
  'grades',
  'comments',
  'badges',
] as const;
export type Table = (typeof TABLES)[number];

/** Longest texts, in characters. */
export const TEXT_LIMITS = {
  code: 16,
  name: 100,
  title: 200,
  remarks: 2_000,
  notes: 10_000,
  email: 254,
  password: 200,
} as const;

export const SHORTEST_PASSWORD = 8;
export const SIGN_IN_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 8;
export const LARGEST_PUSH = 500;
export const LARGEST_PUSH_BYTES = 4 * 1024 * 1024;
export const HIGHEST_PHASE = 20;

/** Above this many students, the Students list comes from the server in pages. */
export const LARGE_CLUB_STUDENTS = 200;

/** Every answer carries the server's clock here, which also tells it from a hotspot's page. */
export const SERVER_TIME_HEADER = 'x-yawstring-time';

export const WEATHER_RANGES = {
  wind_deg: [0, 360],
  wind_kt: [0, 200],
  gust_kt: [0, 200],
  cloud_base_ft: [0, 60_000],
  visibility_km: [0, 200],
  qnh_hpa: [850, 1100],
} as const;
