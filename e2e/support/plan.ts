import { enterLoad } from './aircraft.ts';
import { expect } from './fixtures.ts';

export async function pickAirport(ui, end, code, runway = undefined) {
  await ui.tap(new RegExp(`^${end} airport`));
  await ui.type('Airport code or name', code);
  await ui
    .button(new RegExp(`^\\W*${code}\\b`))
    .first()
    .click();
  await expect(ui.button(new RegExp(`^${end} airport(, \\w+)?: ${code}`))).toBeVisible();
  if (runway)
    await ui
      .within(`${end} runway`)
      .getByRole('radio', { name: `Runway ${runway}`, exact: true })
      .click();
}

/** From Home, for a subscriber with an active aircraft, to the wizard's weather step. */
export async function planToWeather(
  ui,
  { from = ['KTEB', '24'], to = ['KBOS', '22L'], load = undefined } = {},
) {
  await ui.tap('Plan Flight');
  await ui.tap('New flight');
  await enterLoad(ui, load);
  await ui.tap('Next');
  await pickAirport(ui, 'Departure', ...from);
  await pickAirport(ui, 'Destination', ...to);
  await ui.tap('Next');
  await expect(ui.figure('Route distance')).toBeVisible();
  await ui.tap('Next');
  await ui.tap('Now');
  await ui.tap('Next');
  await expect(ui.button('Refresh')).toBeEnabled();
}

/** From the weather step to the next, confirming whatever conditions it offers. */
export async function acceptWeather(ui) {
  await expect(ui.button('Refresh')).toBeEnabled();
  const confirm = ui.button(/^Confirm \w+ conditions/);
  while ((await confirm.count()) > 0) await confirm.first().click();
  await ui.tap('Next');
}
