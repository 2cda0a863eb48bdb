import type { Club, Exercise, Member, NewClubRequest } from '@yawstring/contract';
import { toIso } from '@yawstring/format';
import { SFCL_MINIMUMS } from '../training/licence.ts';
import { STARTER_PHASES } from './starterSyllabus.ts';

export const NO_ICAO_CODE = 'ZZZZ';

interface Founding {
  founder: { id: string; email: string };
  timeZone: string;
  now: number;
  newId: () => string;
}

/** The rows that a club starts with: itself, its creator and the starter syllabus. */
export function newClubRows(
  { display_name, ...details }: NewClubRequest,
  { founder, timeZone, now, newId }: Founding,
): { club: Club; member: Member; exercises: Exercise[] } {
  const common = { club_id: newId(), deleted: false, updated_at: toIso(now) };
  return {
    club: {
      ...common,
      ...details,
      id: common.club_id,
      created_at: common.updated_at,
      time_zone: timeZone,
      language: 'en',
      phase_titles: STARTER_PHASES.map((phase) => phase.title),
      syllabus_checked: false,
      licence_minimums: SFCL_MINIMUMS,
      import_answers: {},
    },
    member: {
      ...common,
      id: newId(),
      user_id: founder.id,
      email: founder.email,
      display_name,
      roles: ['instructor', 'head'],
      active: true,
      joined_at: common.updated_at,
      earlier_experience: null,
      merged_into: null,
    },
    exercises: STARTER_PHASES.flatMap(({ letter, exercises }, phaseIndex) =>
      exercises.map((exercise, index) => {
        const [title, required_grade] =
          typeof exercise === 'string' ? ([exercise, 'S'] as const) : exercise;
        return {
          ...common,
          id: newId(),
          code: `${letter}${index + 1}`,
          title,
          phase: phaseIndex + 1,
          order: index + 1,
          required_grade,
          archived: false,
          previous_rules: [],
          added_at: null,
        };
      }),
    ),
  };
}
