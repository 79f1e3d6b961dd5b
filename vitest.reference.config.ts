import { defineConfig } from 'vitest/config';

// These checks read data that may not be redistributed, from the folder that REFERENCE_DIR names.
const available = Boolean(process.env.REFERENCE_DIR);
if (!available) console.log('Reference checks skipped: REFERENCE_DIR is not set.');

export default defineConfig({
  test: {
    include: available ? ['{apps,packages,tools}/*/src/**/*.reference.ts'] : [],
    passWithNoTests: !available,
    testTimeout: 300_000,
  },
});
