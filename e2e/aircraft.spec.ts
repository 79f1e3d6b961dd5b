import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { writeAircraftFile } from '@turboprop/domain';
import { addFirstAircraft, aircraftRecord, enterLoad, loadSeat } from './support/aircraft.ts';
import { expect, goOffline, test } from './support/fixtures.ts';

const RED = '#b3261e';

async function importFile(page, ui, text) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), ui.tap('Import')]);
  await chooser.setFiles({
    name: 'aircraft.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test.beforeEach(async ({ page, pilot, ui }) => {
    await pilot.signIn();
    await goOffline(page);
    await addFirstAircraft(ui, { name: 'Trainer', weight: '9,000', arm: '195' });
  });

  test('acceptance 2: the first aircraft appears in the list and the empty state goes', async ({
    ui,
  }) => {
    await expect(ui.button(/^Trainer/)).toContainText('Variant A');
    await ui.tap('Back');
    await expect(ui.button('Plan Flight')).toBeVisible();
    await expect(ui.text('Add your first aircraft')).toBeHidden();
  });

  test('acceptance 3: 200 lb at 150 in gives 9,200 lb and 194.02 in', async ({ page, ui }) => {
    await ui.tap(/^Weight and balance/);
    await loadSeat(ui, 'Pilot', 200, 150);
    await expect(ui.figure('Total weight at takeoff')).toContainText('9,200 lb');
    await expect(ui.figure('CG')).toContainText('194.02 in');
    await expect(page.getByRole('row', { name: /^Zero fuel/ })).toContainText('1,785,000');
  });

  test('acceptance 4: past the aft limit the marker turns red and the banner names the limit', async ({
    page,
    ui,
  }) => {
    await ui.tap(/^Weight and balance/);
    await loadSeat(ui, 'Pilot', 200, 150);
    const marker = page.getByTestId('marker-takeoff');
    await expect(marker).not.toHaveAttribute('fill', RED);
    await ui.type('Aft baggage', '860');
    await expect(marker).toHaveAttribute('fill', RED);
    await expect(page.getByRole('alert')).toHaveText([
      /Aft CG limit \(208.00 in\) exceeded by 0.13 in/,
      /Aft baggage limit \(550\slb\) exceeded by 310\slb/,
    ]);

    await ui.button('Pilot: 200 lb').scrollIntoViewIfNeeded();
    await ui.tap(/2 limits exceeded/);
    await expect(page.getByRole('alert').first()).toBeInViewport();
    await ui.tap('Apply fix');
    await expect(marker).not.toHaveAttribute('fill', RED);
    await ui.tap('Load sheets');
    await ui.type('Name for this load', 'Golf trip');
    await ui.tap('Save load sheet');
    await expect(ui.button('Use Golf trip')).toBeVisible();
    await page.reload();
    await expect(ui.field('Wing lockers')).toHaveValue('310');

    await ui.tap('Clear the load');
    await expect(ui.figure('Total weight at takeoff')).toContainText('9,000 lb');
    await ui.tap('Load sheets');
    await ui.tap('Use Golf trip');
    await expect(ui.figure('Total weight at takeoff')).toContainText('10,060 lb');
  });
});

test('a change of variant keeps the weight of a seat that is gone', async ({ pilot, ui }) => {
  await pilot.signIn();
  await addFirstAircraft(ui, { name: 'Trainer' });
  await ui.tap(/^Weight and balance/);
  await enterLoad(ui, { seats: { Pilot: 200, 'Seat 4L': 180 }, fields: {} });
  await ui.tap('Back');
  await ui.tap(/^Trainer/);
  await ui.choose('Variant B');
  await expect(ui.field('Forward cabinet arm')).toHaveValue('158');
  await ui.tap('Save');
  await ui.tap(/^Weight and balance/);
  await expect(
    ui.text(/^180\slb is in a seat that this aircraft does not have/).first(),
  ).toBeVisible();
  await expect(ui.figure('Total weight at takeoff')).toContainText('9,380 lb');
  await ui.tap('Take it off');
  await expect(ui.figure('Total weight at takeoff')).toContainText('9,200 lb');
});

test('an aircraft is exported, deleted, imported and duplicated', async ({ page, pilot, ui }) => {
  await pilot.signIn({ trial: false });
  await addFirstAircraft(ui, { name: 'Zürich shuttle', registration: 'hb-gxx' });
  await ui.tap(/^Zürich shuttle/);
  const [download] = await Promise.all([page.waitForEvent('download'), ui.tap('Export')]);
  const file = await readFile(await download.path(), 'utf8');
  await ui.tap('Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(ui.text('Add your first aircraft')).toBeVisible();

  await importFile(page, ui, file.slice(0, 300));
  await expect(page.getByRole('alert')).toContainText('damaged');
  await importFile(page, ui, `\ufeff${file}`);
  await expect(page.getByRole('heading', { name: 'HB-GXX' })).toBeVisible();
  await importFile(page, ui, file.replace('9000', '9100'));
  await ui.tap('Keep both');
  await ui.tap('More for Zürich shuttle copy');
  await ui.tap('Duplicate');
  await expect(ui.field('Name')).toHaveValue('Zürich shuttle copy copy');
  await expect(ui.field('Basic empty weight')).toHaveValue('9100');
});

test('10,000 configurations scroll and can be searched, with only a screenful drawn', async ({
  page,
  pilot,
  ui,
}) => {
  const template = aircraftRecord();
  const fleet = Array.from({ length: 10_000 }, (_, index) => ({
    ...template,
    id: randomUUID(),
    name: `Layout ${index + 1}`,
    registration: `N${1 + (index >> 2)}KA`,
  }));
  await pilot.signIn({ trial: false });
  await page.context().setOffline(true);
  await ui.tap('Aircraft');
  await importFile(page, ui, writeAircraftFile(fleet));
  await expect(ui.text('Imported 10,000 aircraft')).toBeVisible({ timeout: 120_000 });

  const list = page.getByTestId('aircraft-rows');
  for (const [share, name] of [
    [0.5, 'Layout 5001'],
    [1, 'Layout 10000'],
    [0, 'Layout 1'],
  ]) {
    await list.evaluate((rows, to) => (rows.scrollTop = rows.scrollHeight * to), share);
    await expect(ui.button(`More for ${name}`)).toBeInViewport();
    expect(await list.getByRole('button', { name: /^More for/ }).count()).toBeLessThan(80);
  }

  await ui.type('Search aircraft', 'n2345ka');
  await expect(list.getByRole('button', { name: /^More for/ })).toHaveCount(4);
  await ui.tap('Add to favourites: Layout 9379');
  await ui.tap('Clear search');
  await expect(ui.button('Remove from favourites: Layout 9379')).toBeInViewport();
});
