// Runs traces through the app's detector, stops the recording, and prints a JSON line for each.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { flightsIn } from '@yawstring/domain/tracks/detector';
import { readIgc } from '@yawstring/domain/tracks/readIgc';
import type { Reading } from '@yawstring/domain/tracks/readings';
import { toIso } from '@yawstring/format';
import Papa from 'papaparse';

const ZONED_TIMESTAMP = /^\d{4}-\d\d-\d\d[T ].+(Z|[+-]\d\d:?\d\d)$/i;

type CsvRow = Record<string, string | undefined>;

function parseReading(row: CsvRow, rowIndex: number): Reading {
  const createCellError = (column: string, expected: string) =>
    new Error(`Row ${rowIndex + 1}: ${column} "${row[column] ?? ''}" is not ${expected}.`);
  const parseNumber = (column: string) => {
    const value = row[column] ? Number(row[column]) : null;
    if (Number.isNaN(value)) throw createCellError(column, 'a number such as 51.25');
    return value;
  };
  const timestamp = row.time ?? '';
  const time = ZONED_TIMESTAMP.test(timestamp) ? Date.parse(timestamp) : NaN;
  if (Number.isNaN(time)) throw createCellError('time', 'a timestamp such as 2026-05-16T10:42:00Z');
  return {
    time,
    lat: parseNumber('lat'),
    lon: parseNumber('lon'),
    alt_m: parseNumber('alt_m'),
    speed: parseNumber('speed'),
  };
}

function readCsv(bytes: Uint8Array): Reading[] {
  // Papa Parse supports one line ending per file.
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const { data, meta } = Papa.parse<CsvRow>(text, {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (column) => column.trim().toLowerCase(),
    transform: (cell) => cell.trim(),
  });
  const hasColumn = (column: string) => meta.fields?.includes(column);
  if (!hasColumn('time') || !(hasColumn('speed') || (hasColumn('lat') && hasColumn('lon'))))
    throw new Error(
      'The first line must name the columns: time, with lat, lon and alt_m or speed.',
    );
  return data.map(parseReading);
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
