import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,tools}/*/src/**/*.test.ts', 'apps/{api,cli}/src/**/*.test.ts'],
    setupFiles: ['./vitest.setup.ts'],
    // The default leaves one core free, which on two cores halves the speed.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
