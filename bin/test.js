import { findBrowser } from './find-browser.js';
import { installAndBuild, step } from './workspace.js';

installAndBuild();
step('Packages, API and command line', 'vitest run');
step('Screens, on the iOS and Android presets', 'npm test --prefix apps/mobile');

if (findBrowser()) {
  step('Browser tests', 'npm test --prefix e2e');
} else {
  console.log('\nThe browser tests did NOT run: no Chromium or Chrome was found.');
  console.log('Install one, or set CHROME_PATH.');
  if (process.env.REQUIRE_BROWSER) process.exit(1);
}
