const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  transform: { '\\.mjs$': require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'] },
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
  // These ship as ES modules or untranspiled. pnpm keeps each under .pnpm/NAME@VERSION.
  transformIgnorePatterns: [
    'node_modules/\\.pnpm/(?!.*(react-native|expo|react-navigation|redux|immer|d3-|internmap|rnmapbox|sentry|standard-navigation))',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
