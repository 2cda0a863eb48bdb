import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { sheet } from '../support/files.ts';

test('import:check prints the flights, once it is told how dates are meant', () => {
  const folder = mkdtempSync(join(tmpdir(), 'yawstring-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'list.csv');
  writeFileSync(
    file,
    sheet(
      '01/06/2025,Ida Berg,Ann Lee,d-0815,winch,10:00,10:05,',
      '01/06/2025,Ann Lee,,D-0815,winch,11:00,11:00,',
    ),
  );
  const check = (...options) =>
    spawnSync(
      process.execPath,
      ['--import', 'tsx', 'scripts/importCheck.ts', file, '--zone', 'Europe/London', ...options],
      { encoding: 'utf8' },
    );

  expect(check()).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('--dates day-first'),
  });
  expect(JSON.parse(check('--dates', 'day-first').stdout)).toEqual({
    flights: [
      {
        pilot: 'Ida Berg',
        instructor: 'Ann Lee',
        registration: 'D-0815',
        launch: 'winch',
        takeoff_at: '2025-06-01T09:00:00Z',
        landing_at: '2025-06-01T09:05:00Z',
      },
    ],
    skipped: [{ line: 3, reason: 'A flight lasts at least 1 minute.' }],
  });
});
