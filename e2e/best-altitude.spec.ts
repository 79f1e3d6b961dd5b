import { withSeat } from '@turboprop/calculators';
import { DEFAULT_SETTINGS, EMPTY_LOAD } from '@turboprop/domain';
import { aircraftRecord } from './support/aircraft.ts';
import { test } from './support/feed.ts';
import { expect } from './support/fixtures.ts';
import { pickAirport } from './support/plan.ts';

async function signIn(page, pilot, { loaded }) {
  const aircraft = aircraftRecord();
  const load = withSeat({ ...EMPTY_LOAD, fuelLb: 2600, taxiFuelLb: 100 }, aircraft.seats[0], 200);
  const { id, updatedAt } = aircraft;
  await pilot.seed('aircraft', [aircraft]);
  await pilot.seed('settings', [{ ...DEFAULT_SETTINGS, activeConfigId: id }]);
  if (loaded)
    await pilot.seed('loadSheet', [{ ...load, id, configId: id, name: 'Load', updatedAt }]);
  await pilot.signIn();
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

async function askFromHome(ui) {
  await ui.tap(/^Best altitude/);
  await pickAirport(ui, 'Departure', 'KTEB');
  await pickAirport(ui, 'Destination', 'KBOS');
}

test('the level to file takes five taps from Home, and fits the first screen with its picture', async ({
  page,
  pilot,
  ui,
  feed,
}) => {
  feed.set('all', 'ok');
  const taps = await signIn(page, pilot, { loaded: true });
  await askFromHome(ui);
  await expect(ui.figure('Level to file')).toBeInViewport({ ratio: 1 });
  await expect(ui.button('Winds: Forecast')).toBeVisible();
  await expect(page.getByRole('img', { name: /^The route from the side/ })).toBeInViewport({
    ratio: 1,
  });
  expect(await taps()).toBe(5);

  await ui.tap('Ranked list');
  await expect(page.getByRole('radio', { name: /Recommended/ })).toHaveCount(1);
  await ui.tap('Make this a plan');
  await expect(ui.field('Fuel on board')).toHaveValue('2600');
});

test('with just a weight it takes six', async ({ page, pilot, ui }) => {
  const taps = await signIn(page, pilot, { loaded: false });
  await askFromHome(ui);
  await expect(ui.field('Zero-fuel weight')).toBeFocused();
  await page.keyboard.type('10500');
  await ui.tap('Use this weight');
  await expect(ui.figure('Level to file')).toBeInViewport({ ratio: 1 });
  expect(await taps()).toBe(6);
});
