import type { Stats, StatsQuery } from '@yawstring/contract';
import { addDays, getClubDate, instantAt, mondayOf } from '@yawstring/format';
import { selectClub } from '../infrastructure/postgres/records.ts';
import {
  countByExercise,
  countBySpan,
  countByStudent,
  selectFirstTakeoff,
} from '../infrastructure/postgres/stats.ts';
import type { Services } from './ports.ts';

export async function clubStats(
  { database }: Services,
  clubId: string,
  { from, to }: StatsQuery,
): Promise<Stats> {
  const zone = (await selectClub(database, clubId)).time_zone;
  const midnight = (date: string) => instantAt(date, '00:00', zone);
  const today = getClubDate(Date.now(), zone);
  const last = to && to < today ? to : today;
  const first =
    from ?? getClubDate((await selectFirstTakeoff(database, clubId)) ?? Date.now(), zone);
  const period = {
    clubId,
    start: from ? midnight(from) : '-infinity',
    end: midnight(addDays(last, 1)),
  };

  // Weeks are cut here, by the same calendar as everywhere else: PostgreSQL has its own list of zones.
  const mondays = [];
  for (let monday = mondayOf(first); monday <= last; monday = addDays(monday, 7))
    mondays.push(monday);
  const [flown, students, exercises] = await Promise.all([
    countBySpan(database, period, mondays.map(midnight)),
    countByStudent(database, period),
    countByExercise(database, period),
  ]);
  return {
    weeks: mondays.map((monday, index) => ({
      monday,
      flights: 0,
      minutes: 0,
      ...flown.get(index),
    })),
    students,
    exercises,
  };
}
