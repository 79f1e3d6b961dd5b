packages:
  - 'apps/*'
  - 'packages/*'
  - 'tools/*'
  - 'e2e'

ignoredBuiltDependencies:
  - '@sentry/cli'
  - esbuild
