import { DISCLAIMER, MODELLED_DATA, ZERO_WIND } from '@turboprop/domain';
import { addFirstAircraft } from './support/aircraft.ts';
import { expect, test } from './support/fixtures.ts';
import { planToWeather } from './support/plan.ts';

test('a new pilot goes from the printed link to a saved report for KTEB to KBOS', async ({
  page,
  server,
  ui,
}) => {
  await page.goto(server.startLink);
  await ui.tap('I understand');
  await ui.tap('Continue');
  await addFirstAircraft(ui);
  await ui.tap('Back');
  await ui.tap('Plan Flight');
  await ui.tap('Start 14-day free trial');
  await expect(ui.button('New flight')).toBeVisible();
  await ui.tap('Back');

  await planToWeather(ui);
  await ui.tap('Next');
  await ui.tap('Ranked list');
  await expect(page.getByRole('radio', { name: /Recommended/ })).toHaveCount(1);
  await ui.tap(/^Choose FL/);
  await ui.tap('Next');
  await expect(ui.figure('Trip fuel')).toContainText('lb');
  await ui.tap('Generate Report');
  await expect(ui.button('Share')).toBeVisible();

  await ui.tap('Back');
  await expect(page.getByRole('heading', { name: 'Reports', level: 1 })).toBeVisible();
  await page.reload();
  await ui.tap(/^KTEB to KBOS/);
  await expect(ui.button(/^Takeoff/)).toContainText('unavailable');
  await expect(ui.button(/^Winds\/Temps/)).toContainText(ZERO_WIND);
  await expect(ui.text(MODELLED_DATA).first()).toBeVisible();
  await expect(ui.text(DISCLAIMER)).toBeVisible();

  await ui.tap('3D Preview');
  await expect(page.getByRole('img', { name: /in 3D/ })).toBeVisible();
  await ui.tap('Back');
  await ui.tap('Log this flight');
  await expect(page.getByRole('heading', { name: 'Flight log', level: 1 })).toBeVisible();
});
