import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const PHONE_SERVER_URL = 'https://phone-build.example';

const outputDirectory = mkdtempSync(join(tmpdir(), 'yawstring-bundles-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readBundleFiles(platform, extension) {
  const scriptDirectory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(scriptDirectory)
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(join(scriptDirectory, name), 'utf8'));
}

const readSourcePaths = (platform) =>
  readBundleFiles(platform, '.map').flatMap((sourceMap) => JSON.parse(sourceMap).sources);

/** Exports the production bundles, and returns the paths in their source maps by platform. */
async function exportBundles(platforms, flags, environment = {}) {
  const options = [
    ...platforms.map((platform) => `--platform=${platform}`),
    `--output-dir=${outputDirectory}`,
    `--max-workers=${Math.min(availableParallelism(), 4)}`,
    '--source-maps',
    ...flags,
  ];
  await promisify(execFile)('npx', ['expo', 'export', ...options], {
    cwd: 'app',
    maxBuffer: 2 ** 26,
    env: { ...process.env, NODE_ENV: 'production', ...environment },
  });
  return Object.fromEntries(platforms.map((platform) => [platform, readSourcePaths(platform)]));
}

let sourcesByPlatform;
beforeAll(async () => {
  sourcesByPlatform = {
    // Source maps need neither step, and the Hermes compiler has no build for Linux on Arm.
    ...(await exportBundles(['android', 'ios'], ['--no-bytecode', '--no-minify'])),
    // The default flags let `npm run build` reuse this export's transform cache.
    ...(await exportBundles(['web'], [], { EXPO_PUBLIC_SERVER_URL: PHONE_SERVER_URL })),
  };
});

describe.each(['android', 'ios', 'web'])('the %s bundle', (platform) => {
  let sources, projectSources;
  beforeAll(() => {
    sources = sourcesByPlatform[platform];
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

test('the web bundle ignores EXPO_PUBLIC_SERVER_URL', () => {
  const scripts = readBundleFiles('web', '.js');
  expect(scripts.some((script) => script.includes(PHONE_SERVER_URL))).toBe(false);
});
