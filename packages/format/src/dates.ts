import { calendarDay, getClubDate, getClubTime, type Instant } from './calendar.ts';

const yearUnlessCurrent = (date: string, today: string) =>
  date.slice(0, 4) === today.slice(0, 4) ? '' : ' YYYY';

/** "8 May", or "8 May 2025" in another year. */
export const shortDate = (date: string, today: string): string =>
  calendarDay(date).format(`D MMM${yearUnlessCurrent(date, today)}`);

/** "Sat 15 May". */
export const weekdayDate = (date: string, today: string): string =>
  calendarDay(date).format(`ddd D MMM${yearUnlessCurrent(date, today)}`);

/** "today 10:48", or the date alone on any other day. */
export function recentMoment(instant: Instant, zone: string, today: string): string {
  const date = getClubDate(instant, zone);
  return date === today ? `today ${getClubTime(instant, zone)}` : shortDate(date, today);
}

/** A date box passes through empty text and years such as 0002 while its date is typed. */
export const isWholeDate = (text: string): boolean =>
  /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && calendarDay(text).format('YYYY-MM-DD') === text;
