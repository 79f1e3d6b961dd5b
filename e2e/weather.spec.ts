import { seedActiveAircraft } from './support/aircraft.ts';
import { test } from './support/feed.ts';
import { expect } from './support/fixtures.ts';
import { planToWeather } from './support/plan.ts';

test('a failed item is marked alone, and a refresh brings its closure', async ({
  ui,
  pilot,
  feed,
}) => {
  await seedActiveAircraft(pilot);
  await pilot.signIn();
  feed.set('notam', 503);
  await planToWeather(ui);
  await expect(ui.figure('NOTAM')).toContainText('Failed');
  await expect(ui.figure('METAR/TAF')).toContainText('Fetched');
  await expect(ui.figure('Winds aloft')).toContainText('Fetched');

  feed.set('notam', (_url, res) => res.end('!TEB 01/001 TEB RWY 06/24 CLSD 2001010000-PERM'));
  await ui.tap('Refresh');
  await expect(ui.text('KTEB runway 24 is closed')).toBeVisible();
});
