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
