import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../bin/workspace.js';
import { expect, test } from './support/fixtures.ts';

const SAMPLE = join(ROOT, 'packages/bundled-data/src/__tests__/fixtures/cycle-1.json');
const CYCLE_FILE = join(tmpdir(), `turboprop-cycle-${process.pid}.json`);

test.use({ serverSettings: { CYCLE_FILE } });
test.afterAll(() => rmSync(CYCLE_FILE, { force: true }));

test('a newer cycle replaces the database, but only when it arrives whole', async ({
  page,
  pilot,
  ui,
}) => {
  const info = { version: '20261101.1', effectiveDate: '2026-11-01' };
  writeFileSync(CYCLE_FILE, JSON.stringify({ ...JSON.parse(readFileSync(SAMPLE, 'utf8')), info }));
  await pilot.signIn({ trial: false });
  await ui.tap('Settings');

  await page.route(
    '**/db/download',
    async (route) => route.fulfill({ body: (await (await route.fetch()).text()).slice(0, -1) }),
    { times: 1 },
  );
  await ui.tap('Update database');
  await expect(page.getByRole('alert')).toContainText('cut off or damaged');
  await expect(ui.figure('Cycle')).not.toContainText(info.version);

  await ui.tap('Update database');
  await expect(ui.figure('Cycle')).toContainText(info.version);
  await page.goto('/');
  await expect(ui.text('Database 1 Nov 2026')).toBeVisible();
});
