import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,pipeline,dev,test}/**/*.test.ts'],
    // The default leaves one core idle, which halves the speed of a 2-core machine.
    maxWorkers: 2,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
