import { seedActiveAircraft } from './support/aircraft.ts';
import { test } from './support/feed.ts';
import { expect } from './support/fixtures.ts';
import { planToWeather } from './support/plan.ts';

const dayTime = () => new Date().toISOString().slice(8, 16).replace(/\D/g, '');

test('a winter day: the best end, the surface, anti-ice and a shortened runway', async ({
  ui,
  pilot,
  feed,
}) => {
  await seedActiveAircraft(pilot);
  await pilot.signIn();
  feed.set('metar', (_url, res) =>
    res.end(
      `KTEB ${dayTime()}Z 05009KT 1SM -SN OVC008 M02/M03 A2992\nKBOS ${dayTime()}Z 21010KT 10SM SCT030 08/01 A2992`,
    ),
  );
  feed.set('notam', (_url, res) =>
    res.end(
      [
        '!BOS 01/001 BOS RWY 22L DECLARED DIST: TORA 6000FT ASDA 6000FT LDA 5400FT 2001010000-PERM',
        '!BOS 01/002 BOS RWY 22L PAPI U/S 2001010000-PERM',
      ].join('\n'),
    ),
  );
  await planToWeather(ui);
  await expect(ui.text('Snow or ice is reported for KTEB runway 24')).toBeVisible();
  await expect(ui.figure('Flight category').first()).toContainText('IFR');
  await expect(ui.figure('Distance available').last()).toContainText('5,400');
  await expect(ui.text('Declared by NOTAM 01/001')).toBeVisible();

  await ui.tap('Say what the surface is');
  await ui.tap(/^Code 5/);
  await expect(ui.figure('Surface').first()).toContainText('code 5');
  await ui.tap('Use runway 06');
  await expect(ui.text('KTEB runway 06,')).toBeVisible();
  await expect(ui.figure('Surface').first()).toContainText('code 5');
  // The surface was given for the other end.
  await ui.tap('Keep');
  await ui.tap('Turn anti-ice on');
  await expect(ui.text('Anti-ice is off')).toHaveCount(0);

  await ui.tap('Next');
  await ui.tap(/^Choose FL/);
  await ui.tap('Next');
  await expect(ui.text('KBOS runway 22L is restricted')).toBeVisible();
  await expect(ui.text('PAPI')).toHaveCount(0);
});
