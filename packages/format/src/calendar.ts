import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** ISO 8601 text, or milliseconds since the epoch. */
export type Instant = string | number;

export const toMillis = (instant: Instant): number =>
  typeof instant === 'number' ? instant : Date.parse(instant);

/** Records hold instants only in this spelling, so they compare as text. */
export const toIso = (instant: Instant): string => new Date(instant).toISOString();

// dayjs' time-zone plugin builds a formatter per call and re-parses locale text, which Hermes
// cannot read. One cached Intl formatter per zone gives the offset instead.
const zones = new Map<string, { formatter: Intl.DateTimeFormat; offsets: Map<number, number> }>();

// Hermes rejects a zone that the phone's tz database lacks, and older Android has only these names.
const LEGACY_ZONE_NAMES: Record<string, string> = {
  'America/Nuuk': 'America/Godthab',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

function measureOffset(millis: number, timeZone: string): number {
  let zone = zones.get(timeZone);
  if (!zone) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: LEGACY_ZONE_NAMES[timeZone] ?? timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    zones.set(timeZone, (zone = { formatter, offsets: new Map() }));
  }
  let offset = zone.offsets.get(millis);
  if (offset === undefined) {
    const numbers = zone.formatter.format(millis).match(/\d+/g) ?? [];
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = numbers.map(Number);
    offset = Date.UTC(year, month - 1, day, hour % 24, minute) - millis;
    zone.offsets.set(millis, offset);
  }
  return offset;
}

function getZoneOffset(millis: number, zone: string): number {
  const startOf = (step: number) => Math.floor(millis / step) * step;
  const atMidnight = measureOffset(startOf(DAY_MS), zone);
  if (atMidnight === measureOffset(startOf(DAY_MS) + DAY_MS, zone)) return atMidnight;
  // Clocks change on this day, always on a quarter hour.
  return measureOffset(startOf(15 * MINUTE_MS), zone);
}

/** What a clock on the clubhouse wall shows at that instant. */
export function wallClock(instant: Instant, zone: string): Dayjs {
  const millis = toMillis(instant);
  return dayjs.utc(millis + getZoneOffset(millis, zone));
}

/** A `YYYY-MM-DD` date, free of the device's time zone. */
export const calendarDay = (date: string): Dayjs => dayjs.utc(date);

const dateOf = (day: Dayjs) => day.toISOString().slice(0, 10);

export const getClubDate = (instant: Instant, zone: string): string =>
  dateOf(wallClock(instant, zone));

export const getClubTime = (instant: Instant, zone: string): string =>
  wallClock(instant, zone).toISOString().slice(11, 16);

/** The instant at which the club's clock shows `time` (`HH:mm`) on `date`. */
export function instantAt(date: string, time: string, zone: string): string {
  const asIfUtc = Date.parse(`${date}T${time}Z`);
  const nearby = asIfUtc - getZoneOffset(asIfUtc, zone);
  return toIso(asIfUtc - getZoneOffset(nearby, zone));
}

export const addDays = (date: string, days: number): string =>
  dateOf(calendarDay(date).add(days, 'day'));

export const daysBetween = (from: string, to: string): number =>
  Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);

export const mondayOf = (date: string): string =>
  addDays(date, -((calendarDay(date).day() + 6) % 7));
