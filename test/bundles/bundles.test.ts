import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';

const output = mkdtempSync(join(tmpdir(), 'yawstring-bundles-'));
const expo = (...words) =>
  promisify(execFile)('npx', ['expo', ...words], {
    cwd: 'app',
    maxBuffer: 2 ** 26,
    env: { ...process.env, NODE_ENV: 'production' },
  });

// Hermes' compiler has no build for Linux on Arm, and the source maps need no bytecode.
beforeAll(() =>
  expo(
    'export',
    '--platform',
    'all',
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    output,
  ).then(() => undefined),
);
afterAll(() => rmSync(output, { recursive: true }));

test.each(['android', 'ios', 'web'])(
  'the %s bundle holds nothing from dev/, test/ or the server',
  (platform) => {
    const folder = join(output, '_expo/static/js', platform);
    const sources = readdirSync(folder)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);
    const own = sources.filter((path) => !path.includes('node_modules'));
    expect(own.join()).toContain('StudentsScreen');
    expect(own.filter((path) => /(^|\/)(dev|test|bench|server)\//.test(path))).toEqual([]);
    expect(sources.filter((path) => path.includes('node_modules/zod/'))).toEqual([]);
  },
);
