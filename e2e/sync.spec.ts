import { aircraftRecord } from './support/aircraft.ts';
import { controls, expect, test } from './support/fixtures.ts';

test('a first sync shows its progress, and two tabs keep each other’s settings', async ({
  page,
  context,
  pilot,
  ui,
}) => {
  await pilot.seed(
    'aircraft',
    Array.from({ length: 600 }, (_, n) =>
      aircraftRecord({ name: `Tail ${n}`, updatedAt: '2027-01-05T18:00:00Z' }),
    ),
  );
  let release;
  const seen = new Promise((resolve) => (release = resolve));
  await page.route(/\/aircraft\?after=[1-9]/, (route) => seen.then(() => route.continue()));
  await pilot.signIn({ trial: false });
  await expect(ui.text('Fetching aircraft: 500 of 600')).toBeVisible();
  release();
  await expect(ui.text('Fetching aircraft')).toBeHidden();

  const other = await context.newPage();
  await Promise.all([page.goto('/app/settings'), other.goto('/app/settings')]);
  await expect(other.getByRole('radio', { name: 'Dark' })).toBeVisible();
  await ui.choose('kg');
  await controls(other).choose('Dark');
  await expect(other.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await page.reload();
  for (const name of ['kg', 'Dark'])
    await expect(page.getByRole('radio', { name, exact: true })).toBeChecked();
  await ui.tap(/^Sync/);
  await expect(ui.text('Everything is synced')).toBeVisible();
});
