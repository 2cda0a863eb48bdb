import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{packages,app,server,simulation,dev}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
