import { DEFAULT_SETTINGS } from '@turboprop/domain';
import { aircraftRecord } from './support/aircraft.ts';
import { expect, test } from './support/fixtures.ts';

test('a B leaves Aspen against a gradient and an obstacle', async ({ page, pilot, ui }) => {
  const aircraft = aircraftRecord({ variant: 'B', emptyWeightLb: 8500, emptyArmIn: 186 });
  await pilot.seed('aircraft', [aircraft]);
  await pilot.seed('settings', [{ ...DEFAULT_SETTINGS, activeConfigId: aircraft.id }]);
  await pilot.signIn();
  await ui.tap('Calculators');
  await ui.tap(/^Takeoff V1/);
  await ui.tap('Fill from a METAR');
  await ui.type('METAR', 'KASE 061553Z 33008KT 10SM CLR 24/02 A3020');
  await ui.tap('Use this METAR');
  await ui.choose('33');
  await ui.type('Weight', '12000');
  await ui.tap('Calculate');
  await ui.tap('Limit by accelerate-stop');
  await ui.tap('Change the rule');
  await expect(ui.figure('Runway needed')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Distances along the runway/ })).toBeVisible();

  await ui.type('Required gradient', '200');
  await ui.type('Up to altitude', '10000');
  await ui.type('Obstacle 1 height', '150');
  await ui.type('Obstacle 1 distance', '9000');
  await ui.tap('Calculate');
  await expect(ui.text(/above the gradient-limited weight/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Side view/ })).toBeVisible();

  await ui.tap('Back');
  await ui.tap(/^What Can I Take/);
  await ui.tap('Calculate');
  await expect(ui.text('Set by: required gradient').first()).toBeInViewport();
});
