// Runs traces through the app's detector, stops the recording, and prints a JSON line for each.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { flightsIn } from '@yawstring/domain/tracks/detector';
import { readIgc } from '@yawstring/domain/tracks/readIgc';
import type { Reading } from '@yawstring/domain/tracks/readings';
import { toIso } from '@yawstring/format';
import Papa from 'papaparse';

const WITH_ZONE = /^\d{4}-\d\d-\d\d[T ].+(Z|[+-]\d\d:?\d\d)$/i;

function readCsv(bytes: Uint8Array): Reading[] {
  const { data, meta } = Papa.parse<Record<string, string | undefined>>(
    new TextDecoder().decode(bytes),
    {
      header: true,
      newline: '\n',
      skipEmptyLines: 'greedy',
      transformHeader: (name) => name.trim().toLowerCase(),
      transform: (cell) => cell.trim(),
    },
  );
  const has = (name: string) => meta.fields?.includes(name);
  if (!has('time') || !(has('speed') || (has('lat') && has('lon'))))
    throw new Error(
      'The first line must name the columns: time, with lat, lon and alt_m or speed.',
    );

  return data.map((row, index) => {
    const refuse = (name: string, wanted: string): never => {
      throw new Error(`Row ${index + 1}: ${name} "${row[name] ?? ''}" is not ${wanted}.`);
    };
    const number = (name: string) => {
      const value = row[name] ? Number(row[name]) : null;
      return Number.isNaN(value) ? refuse(name, 'a number such as 51.25') : value;
    };
    const time = WITH_ZONE.test(row.time ?? '') ? Date.parse(row.time ?? '') : NaN;
    return {
      time: isNaN(time) ? refuse('time', 'a time such as 2026-05-16T10:42:00Z') : time,
      lat: number('lat'),
      lon: number('lon'),
      alt_m: number('alt_m'),
      speed: number('speed'),
    };
  });
}

function readTrace(file: string): Reading[] {
  const stored = readFileSync(resolve(process.env.INIT_CWD ?? '', file));
  const bytes = /\.gz$/i.test(file) ? gunzipSync(stored) : stored;
  return /\.igc(\.gz)?$/i.test(file) ? readIgc(bytes) : readCsv(bytes);
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s replay -- FILE…   (.igc, .csv or .csv.gz)');
  process.exitCode = 2;
}
for (const file of files) {
  try {
    const flights = flightsIn(readTrace(file)).map(({ takeoff, landing }) => ({
      takeoff: toIso(takeoff),
      landing: landing === null ? null : toIso(landing),
    }));
    console.log(JSON.stringify({ file, flights }));
  } catch (error) {
    console.error(`${file}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
