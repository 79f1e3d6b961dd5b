import { randomUUID } from 'node:crypto';
import { DISCLAIMER, MODELLED_DATA } from '@turboprop/domain';
import sample from '../test-data/report-v1.json' with { type: 'json' };
import { seedActiveAircraft } from './support/aircraft.ts';
import { test } from './support/feed.ts';
import { controls, expect, goOffline } from './support/fixtures.ts';
import { planToWeather } from './support/plan.ts';

async function openSavedReport({ pilot, ui }) {
  await pilot.seed('report', [{ ...sample, id: randomUUID() }]);
  await pilot.signIn({ trial: false });
  await ui.tap(/^Reports/);
  await ui.tap(/^KTEB to KBOS/);
}

async function copyLink({ page, ui }) {
  await ui.tap('Link');
  await expect(ui.text('Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('acceptance 8: with the NOTAM feed at 503, the report is made and its NOTAM section is unavailable', async ({
  feed,
  pilot,
  ui,
}) => {
  await seedActiveAircraft(pilot);
  await pilot.signIn();
  feed.set('notam', 503);
  await planToWeather(ui);
  await ui.tap('Next');
  await ui.tap(/^Choose FL/);
  await ui.tap('Next');
  await ui.tap('Generate Report');

  await expect(ui.button(/^NOTAM/)).toContainText('unavailable');
  await expect(ui.button(/^METAR\/TAF/)).toContainText(/\d+ reports/);
  await ui.tap(/^Takeoff/);
  await expect(ui.figure('V1')).toContainText('kt');
});

test('acceptance 9: a link opens the report read-only, and is not found once it is deleted', async ({
  browser,
  page,
  pilot,
  ui,
}) => {
  await openSavedReport({ pilot, ui });
  await ui.tap('Share');
  await expect(ui.text('registration and seat weights')).toBeVisible();
  const link = await copyLink({ page, ui });

  const visitor = await browser.newPage();
  const seen = controls(visitor);
  const reply = await visitor.goto(link);
  expect(reply.headers()['cache-control']).toBe('no-store');
  await expect(visitor.getByRole('heading', { level: 1 })).toHaveText('KTEB to KBOS');
  await expect(visitor.locator('details > summary > h2')).toHaveCount(10);
  await expect(visitor.locator('header')).toContainText(MODELLED_DATA);
  await expect(visitor.locator('footer')).toContainText(DISCLAIMER);
  await expect(visitor.locator('button, input, form')).toHaveCount(0);

  const inApp = await visitor.getByRole('link', { name: 'Open in the app' }).getAttribute('href');
  await visitor.goto(new URL(inApp.replace('turboprop:/', ''), link).href);
  await seen.tap('I understand');
  await expect(seen.button(/^Landing/)).toContainText('VREF');
  await expect(seen.button(/^(Share|Delete)/)).toHaveCount(0);

  await ui.tap('Close');
  await ui.tap('Delete report');
  await ui.tap('Delete');
  await expect(ui.text('Report deleted')).toBeVisible();
  await visitor.reload();
  await expect(seen.text('not found')).toBeVisible();
  expect((await visitor.goto(link)).status()).toBe(404);
  await expect(seen.text('not found')).toBeVisible();
  await visitor.close();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('offline, a report opens and prints, and a revoked link ends on reconnecting', async ({
    page,
    pilot,
    request,
    ui,
  }) => {
    await openSavedReport({ pilot, ui });
    await ui.tap('Share');
    const link = await copyLink({ page, ui });
    await goOffline(page);
    await page.reload();
    await ui.tap('Share');
    await ui.tap('PDF');
    await expect(page.frameLocator('iframe').locator('footer')).toContainText(DISCLAIMER);
    await ui.tap('Revoke link');
    await expect(ui.text('stays live until this device reconnects')).toBeVisible();
    await expect(await request.get(link)).toBeOK();

    await page.context().setOffline(false);
    await expect.poll(async () => (await request.get(link)).status()).toBe(404);
    const next = await copyLink({ page, ui });
    expect(next).not.toBe(link);
    await expect(await request.get(next)).toBeOK();
  });
});
