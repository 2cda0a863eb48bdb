const twoDigits = (value: number) => String(value).padStart(2, '0');

/** 292 minutes read "4:52", as in a paper logbook. */
export const hoursAndMinutes = (minutes: number): string =>
  `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;

/** "5 min", or "1 h 05" from an hour up. */
export const spokenDuration = (minutes: number): string =>
  minutes < 60 ? `${minutes} min` : hoursAndMinutes(minutes).replace(':', ' h ');

/** A running timer: "0:41:07". */
export function stopwatch(millis: number): string {
  const seconds = Math.max(0, Math.floor(millis / 1000));
  return `${hoursAndMinutes(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;
}

/** Minutes from "4:52", "4h52", "4" or "4.5" hours. "4.30" could mean either, so it is not read. */
export function readHours(text: string): number | null {
  const [, hours, minutes, tenths] =
    /^(\d{1,4})(?: ?[:h] ?([0-5]\d)?|[.,](\d))?$/i.exec(text.trim()) ?? [];
  return hours === undefined
    ? null
    : Number(hours) * 60 + Number(minutes ?? 0) + 6 * Number(tenths ?? 0);
}
