import { readFileSync } from 'node:fs';
import { aircraftRecord } from './support/aircraft.ts';
import { expect, goOffline, test } from './support/fixtures.ts';

test.use({ serviceWorkers: 'allow' });

const PAGE = readFileSync(
  new URL('../packages/tables/src/__tests__/fixtures/takeoff-grid.csv', import.meta.url),
);
const MANUAL = 'N200 manual, revision C4';

test('an imported takeoff table changes the result and its source, also after a restart offline', async ({
  page,
  pilot,
  ui,
}) => {
  const aircraft = { name: 'N200', variant: 'B', emptyWeightLb: 8200, emptyArmIn: 186 };
  await pilot.seed('aircraft', [aircraftRecord(aircraft)]);
  await pilot.signIn();

  async function takeoff() {
    await ui.tap('Calculators');
    await ui.tap(/^Takeoff [A-Z]/);
    await ui.type('Pressure altitude', '2000');
    await ui.type('OAT', '10');
    await ui.type('Weight', '11,500');
    await ui.choose('Up');
    await ui.tap('Calculate');
  }
  const fieldLength = ui.figure('Field length').first();

  await takeoff();
  await expect(fieldLength).toBeVisible();
  await expect(fieldLength).not.toContainText('3,290');
  await expect(ui.text(MANUAL)).toHaveCount(0);

  await page.goto('/app/settings');
  await ui.tap(/^Your manual’s tables/);
  await ui.tap('New table set');
  await ui.type('Name of the manual', 'N200 manual');
  await ui.type('Revision', 'C4');
  await ui.choose('Variant B');
  await ui.tap('Create set');
  await page.getByRole('switch', { name: 'N200' }).click();
  await ui.tap('Import a table');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), ui.tap('Choose a file')]);
  await chooser.setFiles({ name: 'takeoff.csv', mimeType: 'text/csv', buffer: PAGE });
  await expect(ui.figure('Blank cells')).toContainText('4 of 72');
  await ui.tap('Save table');
  await expect(ui.button('Takeoff field length, flaps up, anti-ice off')).toBeVisible();

  for (const offline of [false, true]) {
    if (offline) await goOffline(page);
    await page.goto('/app');
    await takeoff();
    await expect(fieldLength).toContainText('3,290 ft');
    await expect(ui.text(MANUAL).first()).toBeVisible();
    await expect(ui.text('Partly modelled')).toBeVisible();
  }

  await ui.choose('Approach');
  await ui.tap('Calculate');
  await expect(ui.text('Modelled, not your manual')).toBeVisible();

  await ui.choose('Up');
  await ui.type('Pressure altitude', '7000');
  await ui.tap('Calculate');
  await expect(ui.text('Outside charted data')).toBeVisible();
  await expect(fieldLength).toBeHidden();
});
