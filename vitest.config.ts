import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{packages,app,server,simulation}/**/*.test.ts'],
    // The default leaves one of two cores idle, and many workers exhaust PostgreSQL's connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    // A worker loads the server's modules once, so each file must restore any global that it changes.
    isolate: false,
    // Keeps requests to the tests' own servers away from a developer's `http_proxy`.
    env: { no_proxy: '127.0.0.1' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
