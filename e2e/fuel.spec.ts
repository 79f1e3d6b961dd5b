import { enterLoad, seedActiveAircraft } from './support/aircraft.ts';
import { test } from './support/feed.ts';
import { expect } from './support/fixtures.ts';
import { acceptWeather, pickAirport, planToWeather } from './support/plan.ts';

/** Within the margins of both Letter and A4. */
const PRINTED_PX = { width: 688, height: 950 };
const NO_FUEL = { seats: { Pilot: 200, 'Seat 1L': 180 }, fields: {} };

test.beforeEach(async ({ pilot }) => {
  await seedActiveAircraft(pilot);
  await pilot.signIn();
});

/** Counts what the page itself receives, from now on. */
async function countTaps(page) {
  await page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener('pointerdown', () => globalThis.taps++, { capture: true });
  });
  return () => page.evaluate(() => globalThis.taps);
}

/** From the weather step to the report, doing whatever the wizard asks on the way. */
async function finishPlan(ui) {
  await acceptWeather(ui);
  await expect(ui.button(/^Fuel plan/)).toBeVisible();
  if (await ui.text(/too little|Not loaded/).isVisible()) await ui.tap('Load this');
  await ui.tap('Next');
  await ui.tap('Generate Report');
  await expect(ui.button('Share')).toBeVisible();
}

test('a trip is repeated in at most 8 taps, and its next leg planned in at most 12', async ({
  page,
  ui,
}) => {
  await planToWeather(ui, { load: NO_FUEL });
  await finishPlan(ui);

  await page.goto('/app/');
  const repeating = await countTaps(page);
  await ui.tap('Plan Flight');
  await ui.tap('Fly again: KTEB to KBOS');
  await ui.tap('Next');
  await finishPlan(ui);
  await expect(page.getByRole('heading', { name: 'KTEB to KBOS' })).toBeVisible();
  expect(await repeating()).toBeLessThanOrEqual(8);

  await page.goto('/app/');
  const continuing = await countTaps(page);
  await ui.tap('Plan Flight');
  await ui.tap('Next leg: KTEB to KBOS');
  await pickAirport(ui, 'Destination', 'KALB');
  for (let step = 2; step < 5; step++) await ui.tap('Next');
  await finishPlan(ui);
  await expect(page.getByRole('heading', { name: 'KBOS to KALB' })).toBeVisible();
  await expect(ui.text(/in the tanks/)).toBeVisible();
  await expect(ui.text('No red flags')).toBeVisible();
  expect(await continuing()).toBeLessThanOrEqual(12);
});

test('an alternate, a policy and prices set the fuel, and the PDF has one kneeboard page', async ({
  page,
  ui,
}) => {
  await ui.tap('Plan Flight');
  await ui.tap('New flight');
  await enterLoad(ui, NO_FUEL);
  await ui.tap('Next');
  await pickAirport(ui, 'Departure', 'KTEB');
  await pickAirport(ui, 'Destination', 'KBOS');
  await ui.tap(/^Add an alternate/);
  await ui.tap(/^KBED/);
  for (let step = 2; step < 5; step++) await ui.tap('Next');
  await expect(ui.button('Refresh')).toBeEnabled();
  await ui.tap('Next');

  await ui.tap('Next');
  await expect(page.getByRole('alert')).toContainText('Load the fuel');
  await ui.tap(/^Fuel plan/);
  await expect(ui.text(/^KBED, \d+.nm/)).toBeVisible();
  await ui.tap(/^Fuel policy/);
  await ui.type('Least landing fuel', '1000');
  await ui.tap('Apply');
  await expect(ui.figure('Reserve').first()).toContainText('1,000');
  await ui.tap(/^Tankering/);
  await ui.type('Price at KTEB', '5.20');
  await ui.type('Price at KBOS', '8,10');
  await ui.tap('Apply');
  await ui.tap(/^Load [\d,]+.lb/);
  await expect(ui.text(/Weight, balance and runway lengths are within limits/)).toBeVisible();

  await ui.tap('Next');
  await ui.tap('Generate Report');
  await expect(page.getByRole('columnheader', { name: /ETA/ })).toBeVisible();
  await expect(ui.button(/^Alternate/)).toContainText('KBED');
  await expect(ui.button(/^Return: /)).toBeVisible();

  await ui.tap('Share');
  await ui.tap('Link');
  await expect(ui.text('Link copied')).toBeVisible();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await page.emulateMedia({ media: 'print' });
  await page.setViewportSize(PRINTED_PX);
  const kneeboard = page.locator('.kneeboard');
  await expect(kneeboard).toHaveCSS('break-before', 'page');
  await expect(kneeboard).toContainText(/ETA.*Required.*V1.*VREF.*educational/s);
  expect((await kneeboard.boundingBox()).height).toBeLessThan(PRINTED_PX.height);
});

test('a trip that is out of range becomes two plans in one tap', async ({ page, ui }) => {
  await planToWeather(ui, { from: ['KVNY'], to: ['KTEB'], load: NO_FUEL });
  await acceptWeather(ui);
  await expect(ui.text('Fuel at these airports is not confirmed')).toBeVisible();
  await ui
    .button(/legs of/)
    .first()
    .click();

  await finishPlan(ui);
  await expect(page.getByRole('heading', { name: /^KVNY to (?!KTEB)/ })).toBeVisible();
  await page.goto('/app/plans');
  await expect(ui.button(/^(?!KVNY)\w{4} to KTEB/)).toBeVisible();
});
