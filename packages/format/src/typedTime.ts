import { calendarDay } from './calendar.ts';

/** Adds the colon while a time is typed on a number pad: "905" reads "9:05", "1042" "10:42". */
export function withTimeColon(typed: string): string {
  const digits = typed.replace(/\D/g, '').slice(0, 4);
  return digits.length < 3 ? digits : `${digits.slice(0, -2)}:${digits.slice(-2)}`;
}

/** `HH:mm`, or null when the text is no time of day. */
export function readTime(text: string): string | null {
  const time = text.trim().padStart(5, '0');
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(time) ? time : null;
}

export const shiftTime = (time: string, minutes: number): string =>
  calendarDay(`2000-01-02T${time}`).add(minutes, 'minute').format('HH:mm');
