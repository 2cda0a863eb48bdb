import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const outputDirectory = mkdtempSync(join(tmpdir(), 'yawstring-bundles-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** Exports the production bundle for `platform`, and returns the source paths in its source maps. */
async function listBundledSources(platform, flags) {
  const options = [
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
    '--source-maps',
    ...flags,
  ];
  const workerCount = Math.min(availableParallelism(), 4);
  await promisify(execFile)('npx', ['expo', 'export', ...options, `--max-workers=${workerCount}`], {
    cwd: 'app',
    maxBuffer: 2 ** 26,
    env: { ...process.env, NODE_ENV: 'production' },
  });
  const scriptDirectory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(scriptDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(scriptDirectory, name), 'utf8')).sources);
}

// Source maps need neither step, and the Hermes compiler has no build for Linux on Arm.
const NATIVE_FLAGS = ['--no-bytecode', '--no-minify'];

describe.each([
  ['android', NATIVE_FLAGS],
  ['ios', NATIVE_FLAGS],
  // The default flags let `npm run build` reuse this export's transform cache.
  ['web', []],
])('the %s bundle', (platform, flags) => {
  let sources, projectSources;
  beforeAll(async () => {
    sources = await listBundledSources(platform, flags);
    projectSources = sources.filter((path) => !path.includes('node_modules'));
  });

  test('contains the app', () => {
    expect(projectSources).toContainEqual(expect.stringContaining('StudentsScreen'));
  });

  test('contains nothing from dev/, test/, bench/ or server/', () => {
    expect(projectSources.filter((path) => /(^|\/)(dev|test|bench|server)\//.test(path))).toEqual(
      [],
    );
  });

  test('does not contain zod', () => {
    expect(sources.filter((path) => path.includes('node_modules/zod/'))).toEqual([]);
  });
});
