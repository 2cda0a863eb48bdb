import { getClubDate, DAY_MS, HOUR_MS, instantAt, toIso, toMillis } from '@yawstring/format';

export interface WrittenTime {
  /** `HH:mm:ss`. */
  time: string;
  /** `Z` or `+02:00`, where the cell names its own zone. */
  offset: string | undefined;
}

const CLOCK =
  /^(\d\d?)(?:[:.,h]?(\d\d))(?::(\d\d)(?:\.\d+)?)? ?(?:([ap])\.?m\.?)? ?(?:(z|utc|gmt)|([+-][01]\d):?([0-5]\d)|uhr|hrs|h|lt?)?$/;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Reads "9:05", "0905", "9.05", "1:30 pm", "09:12Z", a date with its time, or a share of a day. */
export function readClock(cell: string): WrittenTime | undefined {
  const text = cell.normalize('NFKC').toLowerCase();
  // "0.45" could be 10:48 or a quarter to one, so it is not read at all.
  const [, share] = /^(?:0|\d{5})[.,](\d|\d{3,})$/.exec(text) ?? [];
  if (share) {
    const seconds = Math.round((Number(`0.${share}`) * DAY_MS) / 1000);
    return { time: toIso(seconds * 1000).slice(11, 19), offset: undefined };
  }
  if (/^0[.,]/.test(text)) return undefined;

  const found = CLOCK.exec(text.replace(/^.{6,}?[t ](?=\d\d?:\d\d)/, '').replace(/\.$/, ''));
  if (!found) return undefined;
  const [, hours, minutes, seconds = '00', half, utc, offsetHours, offsetMinutes] = found;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  if (Number(hours) > (half === 'a' ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59)
    return undefined;
  return {
    time: `${twoDigits(hour)}:${minutes}:${seconds}`,
    offset: utc ? 'Z' : offsetHours && `${offsetHours}:${offsetMinutes}`,
  };
}

/** Minutes, from "65", "65 min", "1:05" or "1h05". */
export function readDuration(cell: string): number | undefined {
  const [, hours = 0, minutes] =
    /^(?:(\d\d?) ?[:h] ?)?(\d{1,4})(?::00|\.0)? ?(?:m|mins?)?$/i.exec(cell) ?? [];
  return minutes === undefined ? undefined : Number(hours) * 60 + Number(minutes);
}

export const instantOn = (date: string, { time, offset }: WrittenTime, zone: string): string =>
  offset ? toIso(`${date}T${time}${offset}`) : instantAt(date, time, zone);

/**
 * Whether a landing written earlier than its takeoff lies on the next date, and is no slip of the
 * pen. In New Zealand, midnight UTC falls in the middle of the flying day.
 */
export const passesMidnight = (
  takeoff: string,
  nextDayLanding: string,
  clubZone: string,
): boolean =>
  getClubDate(takeoff, clubZone) === getClubDate(nextDayLanding, clubZone) ||
  toMillis(nextDayLanding) - toMillis(takeoff) <= 2 * HOUR_MS;
