import type { Exercise, Member, StudentSummary } from '@yawstring/contract';
import { getClubDate, daysBetween } from '@yawstring/format';
import { isComplete } from './progress.ts';
import { daysSinceFlight, type ClubCalendar } from './trafficLight.ts';

export const STALLED_AFTER_DAYS = 30;

export interface Stall {
  cause: 'no flight' | 'no grade raised';
  days: number;
}

export function stallOf(
  member: Member,
  summary: StudentSummary,
  syllabus: readonly Exercise[],
  calendar: ClubCalendar,
): Stall | undefined {
  const daysSince = (instant: string | null) =>
    instant ? daysBetween(getClubDate(instant, calendar.zone), calendar.today) : Infinity;
  // A newcomer's days count from joining. Imported flights show that someone was here before that.
  const inClub = Math.max(
    daysSince(member.joined_at),
    daysSince(summary.first_takeoff_at ?? member.joined_at),
  );

  const grounded = Math.min(
    inClub,
    daysSinceFlight(member, summary.last_takeoff_at, calendar) ?? Infinity,
  );
  if (grounded > STALLED_AFTER_DAYS) return { cause: 'no flight', days: grounded };

  const level = Math.min(inClub, daysSince(summary.last_raised_at));
  const hasMoreToLearn = syllabus.some((exercise) => !isComplete(exercise, summary.grades));
  return hasMoreToLearn && level > STALLED_AFTER_DAYS
    ? { cause: 'no grade raised', days: level }
    : undefined;
}
