import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toIso } from '@yawstring/format';
import { expect, onTestFinished, test } from 'vitest';

const START_TIME = Date.UTC(2026, 4, 16, 10);
const SPEEDS = [...Array(11).fill(0), ...Array(59).fill(25), ...Array(40).fill(0)];
const LINES = [
  'time,speed',
  ...SPEEDS.map((speed, index) => `${toIso(START_TIME + index * 1000)},${speed}`),
];

test.each([
  ['CR', LINES.join('\r')],
  ['mixed', LINES.join('\n').replace('\n', '\r\n')],
])('replay reads a CSV trace with %s line endings', (_, csv) => {
  const directory = mkdtempSync(join(tmpdir(), 'yawstring-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const file = join(directory, 'trace.csv');
  writeFileSync(file, csv);

  const output = execFileSync(process.execPath, ['--import', 'tsx', 'scripts/replay.ts', file]);
  expect(JSON.parse(output.toString())).toEqual({
    file,
    flights: [{ takeoff: '2026-05-16T10:00:10.000Z', landing: '2026-05-16T10:01:10.000Z' }],
  });
});
