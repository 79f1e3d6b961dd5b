import { enterLoad, seedActiveAircraft } from './support/aircraft.ts';
import { expect, goOffline, test } from './support/fixtures.ts';

test.use({ serviceWorkers: 'allow' });

test('offline, a pasted route is drawn, exported and imported again', async ({
  page,
  pilot,
  ui,
}) => {
  await seedActiveAircraft(pilot);
  await pilot.signIn();
  await goOffline(page);
  await ui.tap('Plan Flight');
  await ui.tap('New flight');
  await enterLoad(ui);
  await ui.tap('Next');
  await ui.tap('Paste or import a route');
  await ui.type('Route', 'KDAL N0290F240 SPS V102 PNH TBE DBL KASE');
  await ui.tap('Use this route');
  await ui.tap('Next');
  await expect(ui.text('Airways: V102')).toBeVisible();
  await expect(page.getByTestId('land')).toHaveAttribute('d', /^M/);
  const distance = await ui.figure('Route distance').textContent();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    ui.tap('Export as Garmin .fpl'),
  ]);
  expect(download.suggestedFilename()).toBe('KDAL-KASE.fpl');
  await ui.tap(/^Remove PNH/);
  await expect(ui.figure('Route distance')).not.toHaveText(distance);
  await ui.tap('Paste or import a route');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    ui.tap('Open a .fpl or GPX file'),
  ]);
  await chooser.setFiles(await download.path());
  await ui.tap('Use this route');
  await expect(ui.figure('Route distance')).toHaveText(distance);
});
