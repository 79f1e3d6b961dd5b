import { enterLoad, seedActiveAircraft } from './support/aircraft.ts';
import { expect, goOffline, test } from './support/fixtures.ts';
import { pickAirport, planToWeather } from './support/plan.ts';

test.beforeEach(async ({ pilot }) => {
  await seedActiveAircraft(pilot);
  await pilot.signIn();
});

test('acceptance 7: with weather fetched, exactly one ranked level is recommended', async ({
  page,
  ui,
}) => {
  await planToWeather(ui);
  await ui.tap('Use sample weather');
  await expect(ui.button('Use real weather')).toBeVisible();
  await ui.tap('Next');
  await ui.tap('Ranked list');
  await expect(page.getByRole('radio', { name: /Recommended/ })).toHaveCount(1);
  expect(await page.getByRole('radio', { name: /^(FL\d+|[\d,]+ ft),/ }).count()).toBeGreaterThan(3);
});

test('a draft survives a restart, on the step where it was left', async ({ page, ui }) => {
  await ui.tap('Plan Flight');
  await ui.tap('New flight');
  await ui.tap('Next');
  await expect(page.getByRole('alert')).toContainText('The pilot’s seat is empty');
  await enterLoad(ui);
  await ui.tap('Next');
  await pickAirport(ui, 'Departure', 'KTEB');
  await pickAirport(ui, 'Destination', 'KTEB');
  await ui.tap('Next');
  await ui.tap('Next');
  await expect(page.getByRole('alert')).toContainText('needs a waypoint');
  await ui.tap('Add a waypoint');
  await ui.type('Navaid, airport or coordinates', 'HFD');
  await ui.tap(/HFD Hartford/);
  await ui.tap('Next');
  await ui.type('Date, UTC', '2031-02-30');
  await expect(ui.text('Type it as 2027-03-21')).toBeVisible();
  await ui.type('Date, UTC', '2031-02-28');
  const stored = page.waitForRequest((request) => request.postData()?.includes('2031-02-28T09:05'));
  await ui.type('Time, UTC', '0905z');
  await ui.tap('Previous');
  await expect(ui.figure('Route distance')).toBeVisible();

  await stored;
  await page.reload();
  await expect(ui.text('HFD Hartford')).toBeVisible();
  await ui.tap('Next');
  await expect(ui.figure('Departure')).toContainText('09:05');
});

test('a refused Next goes to what is missing, and a retyped time loses nothing', async ({
  page,
  ui,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await planToWeather(ui, { to: ['KORD'] });
  await ui.tap('Use sample weather');
  await expect(ui.button('Use real weather')).toBeVisible();
  const confirm = ui.button('Confirm arrival conditions');
  await expect(confirm).not.toBeInViewport();
  await ui.tap('Next');
  await expect(confirm).toBeInViewport({ ratio: 1 });
  await confirm.click();

  await ui.tap('Previous');
  const time = await ui.field('Time, UTC').inputValue();
  await ui.field('Time, UTC').press('End');
  await ui.field('Time, UTC').press('Backspace');
  await ui.field('Time, UTC').press(time.at(-1));
  await expect(ui.text(/^Cleared for/)).toBeHidden();
  await ui.tap('Next');
  await expect(ui.text(/temperature and altimeter from the pilot/)).toBeVisible();
});

test('on a small phone, a refused Next shows the field in red, and the fuel may be blank again', async ({
  page,
  ui,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await ui.tap('Plan Flight');
  await ui.tap('New flight');
  await enterLoad(ui, { fields: { 'Fuel on board': '12x' } });
  await ui.button('Load sheets').scrollIntoViewIfNeeded();
  await expect(ui.field('Fuel on board')).not.toBeInViewport();
  await ui.tap('Next');
  await expect(ui.field('Fuel on board')).toBeInViewport({ ratio: 1 });
  await ui.type('Fuel on board', '2000');
  await ui.type('Fuel on board', '');
  await ui.tap('Next');
  await expect(ui.button(/^Departure airport/)).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 10: offline, Plan Flight says that a connection is needed', async ({
    page,
    ui,
  }) => {
    await goOffline(page);
    await ui.tap('Plan Flight');
    await expect(ui.text('Connection needed')).toBeVisible();
  });
});
