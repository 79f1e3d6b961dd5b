packages:
  - 'apps/*'
  - 'packages/*'
  - 'tools/*'
  - 'e2e'

ignoredBuiltDependencies:
  - '@sentry/cli'
  - esbuild

patchedDependencies:
  # A button's label wraps instead of being cut short, and a segment is a radio that says if it is chosen.
  react-native-paper@5.15.4: patches/react-native-paper.patch
