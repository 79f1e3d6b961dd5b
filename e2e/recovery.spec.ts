import { aircraftRecord } from './support/aircraft.ts';
import { controls, expect, test } from './support/fixtures.ts';

async function secondDevice(browser, pilot) {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  const ui = controls(page);
  await page.goto(await pilot.newLink());
  await ui.tap('I understand');
  await ui.tap('Continue');
  await expect(ui.button('Aircraft')).toContainText('1');
  return { page, ui };
}

test.beforeEach(async ({ pilot }) => {
  await pilot.seed('aircraft', [aircraftRecord({ name: 'Shuttle' })]);
  await pilot.signIn({ trial: false });
});

async function sync(page) {
  await page.goto('/app/sync');
  await expect(controls(page).text('Last synced')).toBeVisible();
}

test('a deleted account’s other device says so, and can bring its copy into a new account', async ({
  browser,
  page,
  pilot,
  ui,
}) => {
  const other = await secondDevice(browser, pilot);
  await other.ui.tap('Settings');
  await other.ui.tap('Delete account');
  await other.ui.tap('Delete everything');
  await expect(other.ui.field('E-mail address')).toBeVisible();
  await other.page.close();

  await page.reload();
  await expect(ui.text('This account has been deleted')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    ui.tap('Export everything'),
  ]);
  expect(String(Buffer.concat(await (await download.createReadStream()).toArray()))).toContain(
    'Shuttle',
  );
  await ui.tap('Keep for a new account');
  await expect(ui.field('E-mail address')).toBeVisible();

  await page.goto(await pilot.newLink());
  await ui.tap('Continue');
  await ui.tap('I understand');
  await ui.tap('Add or remove');
  await ui.tap('Add to this account');
  await expect(ui.text('Left on this device')).toBeHidden();
  await expect(ui.text('Everything is synced')).toBeVisible();
  await (await secondDevice(browser, pilot)).page.close();
});

test('two weighings of one aircraft are compared, and both kept', async ({
  browser,
  page,
  pilot,
  ui,
}) => {
  const other = await secondDevice(browser, pilot);
  await page.route(/\/aircraft\?seen/, (route) => route.fulfill({ status: 503 }));
  for (const [device, weight] of [
    [ui, '9000.4'],
    [other.ui, '9000.1'],
  ]) {
    await device.tap('Aircraft');
    await device.tap(/^Shuttle/);
    await device.type('Basic empty weight', weight);
    await device.tap('Save');
    await expect(device.button('More for Shuttle')).toBeVisible();
  }
  await sync(other.page);
  await other.page.close();
  await ui.tap('Back');
  await expect(ui.text('Your edits are not getting through')).toBeVisible();

  await page.unrouteAll();
  await ui.tap('Retry');
  await ui.tap('Review');
  await expect(page.getByRole('row', { name: 'Empty weight 9,000.4 lb 9,000.1 lb' })).toBeVisible();
  await ui.tap(/^Keep both/);
  await expect(ui.text('Everything is synced')).toBeVisible();
  await page.goto('/app/aircraft');
  await expect(ui.text('Shuttle (copy)')).toBeVisible();
});

test('a double tap buys one year, which the account’s other device has too', async ({
  browser,
  page,
  pilot,
  ui,
}) => {
  await ui.tap(/^Subscription/);
  await ui.button(/^Yearly/).dblclick();
  const sent = page.waitForResponse(/\/receipts\?seen/);
  await ui.button('Subscribe').dblclick();
  await sent;
  const other = await secondDevice(browser, pilot);
  await other.ui.tap('Subscription: Subscribed');
  const until = new RegExp(`Yearly plan, until .* ${new Date().getUTCFullYear() + 1}`);
  for (const device of [ui, other.ui]) await expect(device.text(until)).toBeVisible();
  await other.page.close();
});
