import { DAY_MS, isWholeDate } from '@yawstring/format';
import IGCParser from 'igc-parser';
import type { Reading } from './readings.ts';

// igc-parser requires an A record (the logger's id), which some programs omit and no fix depends on.
const DEFAULT_A_RECORD = 'AXXX';
// Loggers write "HFDTE030418", "HFDTEDATE:030418" or "HFDTEDATE: 030418"; igc-parser rejects the last.
const DATE_HEADER_PREFIX = /^HFDTE[^\d\n]*/m;
// Hermes' Date.parse rolls an out-of-range hour or month over where V8 returns NaN, so both are validated here.
const INVALID_TIME_RECORD = /^B(?!(?:[01]\d|2[0-3])[0-5]\d[0-5]\d).*/gm;

function parseFixes(text: string): IGCParser.BRecord[] {
  const records = text
    .replaceAll('\r', '\n')
    .replace(DATE_HEADER_PREFIX, 'HFDTE')
    .replace(INVALID_TIME_RECORD, '');
  try {
    // `lenient` skips malformed headers, and a last line that a power loss truncated.
    const { date, fixes } = IGCParser.parse(`${DEFAULT_A_RECORD}\n${records}`, { lenient: true });
    return isWholeDate(date ?? '') ? fixes : [];
  } catch (cause) {
    throw new Error(
      "This is not an IGC file as a logger writes it: its date line (HFDTE…) can't be read.",
      { cause },
    );
  }
}

/** A logger's file as readings. What it throws is meant for the person who chose the file. */
export function readIgc(bytes: Uint8Array): Reading[] {
  const fixes = parseFixes(new TextDecoder().decode(bytes));
  const [first] = fixes;
  if (!first) throw new Error('This IGC file holds no positions with a date and a time.');

  // The two heights differ by the day's pressure, so one file keeps to one of them.
  const withGpsHeight = fixes.filter(({ gpsAltitude }) => gpsAltitude !== null).length;
  const height = withGpsHeight > fixes.length / 2 ? 'gpsAltitude' : 'pressureAltitude';
  // "V" marks a fix without satellites, except in a file that has no heights and marks them all.
  const marksLostFixes = fixes.some(({ valid }) => valid);
  let time = first.timestamp;
  return fixes.map((fix) => {
    // After one wild time of day the parser would move the rest of the flight to tomorrow.
    time = fix.timestamp - DAY_MS * Math.round((fix.timestamp - time) / DAY_MS);
    return marksLostFixes && !fix.valid
      ? { time }
      : { time, lat: fix.latitude, lon: fix.longitude, alt_m: fix[height] };
  });
}
