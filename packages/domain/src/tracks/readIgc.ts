import { DAY_MS } from '@yawstring/format';
import IGCParser from 'igc-parser';
import type { Reading } from './readings.ts';

function fixesIn(text: string): IGCParser.BRecord[] {
  try {
    // Loggers bend the format's headers, and a flat battery cuts the last line short.
    return IGCParser.parse(text.replaceAll('\r', '\n'), { lenient: true }).fixes;
  } catch (cause) {
    throw new Error(
      "This is not an IGC file as a logger writes it: its first line (A…) or its date line (HFDTE…) can't be read.",
      { cause },
    );
  }
}

/** A logger's file as readings. What it throws is meant for the person who chose the file. */
export function readIgc(bytes: Uint8Array): Reading[] {
  const fixes = fixesIn(new TextDecoder().decode(bytes)).filter((fix) => !isNaN(fix.timestamp));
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
