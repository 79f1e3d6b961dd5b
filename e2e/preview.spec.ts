import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures.ts';

const saved = JSON.parse(
  readFileSync(new URL('../test-data/report-v1.json', import.meta.url), 'utf8'),
);
const report = { ...saved, labels: ['Modelled data', 'Sample weather'] };
const { stops } = report.profile;

test('a report is flown in 3D, free, with no request to a map or a crash service', async ({
  page,
  pilot,
  server,
  ui,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await pilot.seed('report', [report]);
  await pilot.signIn({ trial: false });
  await page.goto(`/app/preview/${report.id}`);

  const view = page.getByRole('img', { name: /terrain in 3D/ });
  const sideProfile = page.getByRole('img', { name: /^Side profile/ });
  const slider = page.getByRole('slider', { name: 'Flight time' });
  await expect(view).toContainText(stops[0].name);
  await expect(ui.text('Sample weather')).toBeVisible();
  await expect(ui.text('For educational use only')).toBeVisible();
  const atTakeoff = await sideProfile.innerHTML();

  await ui.tap('Play');
  await expect(slider).not.toHaveAttribute('aria-valuetext', /^0 min/);
  await ui.tap('Pause');
  expect(await sideProfile.innerHTML()).not.toBe(atTakeoff);

  await slider.fill('0.96');
  await expect(view).toHaveAccessibleName(/descent/);
  await ui.choose('240×');
  await ui.tap('Play');
  await expect(ui.button('Replay')).toBeVisible();
  await expect(ui.figure('To go')).toHaveAccessibleName('To go: 0 nm');
  await expect(view).toContainText(stops.at(-1).name);

  await slider.press('Home');
  await expect(view).toContainText(stops[0].name);

  const { x, y, width, height } = await sideProfile.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 1, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(ui.figure('To go')).toHaveAccessibleName('To go: 0 nm');
  expect([...origins]).toEqual([server.url]);
});
