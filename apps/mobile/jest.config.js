const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'] },
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
  transformIgnorePatterns: [
    // These ship as ES modules or untranspiled. pnpm keeps each under .pnpm/NAME@VERSION.
    'node_modules/\\.pnpm/(?!.*(react-native|expo|react-navigation|redux|exodus|hucre|metar-taf-parser|immer|d3-|internmap|rnmapbox|sentry|standard-navigation))',
    // Both projects load this at once, so each would transform the Babel config as the other reads it.
    'jest-expo/src/snapshot/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // The default leaves one core free, which on two cores halves the speed.
  maxWorkers: Math.max(2, require('node:os').availableParallelism() - 1),
  testTimeout: 60_000,
  // A worker grows with every file, and jest gives it only half a second to exit.
  workerIdleMemoryLimit: '500MB',
};
