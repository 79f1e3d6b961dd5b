import { fileURLToPath } from 'node:url';
import axe from 'axe-core';
import { addFirstAircraft, enterLoad } from './support/aircraft.ts';
import { expect, test } from './support/fixtures.ts';
import { pickAirport } from './support/plan.ts';

/** With SCREENSHOTS set to a folder, the tour runs at every size in both themes and saves each screen. */
const folder = process.env.SCREENSHOTS;
const SIZES = [
  [360, 740],
  [390, 844],
  [820, 1180],
  [1180, 820],
];
const VIEWS = folder
  ? SIZES.map((size) => [size, ['light', 'dark']])
  : [
      [SIZES[0], ['light']],
      [SIZES[2], ['dark']],
    ];
const TABLE = fileURLToPath(
  new URL('../packages/tables/src/__tests__/fixtures/takeoff-grid.csv', import.meta.url),
);

/** Serious accessibility faults, and any text or control that runs off the side of the screen. */
async function faultsOn(page) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
        ),
      );
    const clipped = [...document.querySelectorAll('[dir=auto], input, button')]
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
      .map((element) => `clipped: ${element.textContent}`);
    return [...serious, ...clipped];
  });
}

for (const [[width, height], themes] of VIEWS) {
  test(`every screen is accessible and fits ${width} pt, ${themes.join(' and ')}`, async ({
    page,
    pilot,
    ui,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height });

    async function see(name, sign, { top = false } = {}) {
      await expect(sign.first()).toBeVisible();
      await page.evaluate(() => document.fonts.ready);
      for (const colorScheme of themes) {
        await page.emulateMedia({ colorScheme });
        if (folder) await capture(`${folder}/${width}-${colorScheme}/${name}.png`, top);
        expect.soft(await faultsOn(page), `${name}, ${colorScheme}`).toEqual([]);
      }
    }
    async function capture(path, top) {
      if (top)
        await page
          .locator('[tabindex="0"]')
          .evaluateAll((all) => all.forEach((box) => (box.scrollTop = 0)));
      await expect(page.getByRole('status')).toBeHidden();
      // Scrolling to a result, and a control's change of colour, are animated.
      await page.waitForTimeout(400);
      await page.screenshot({ path });
    }
    const open = (title) => ui.tap(new RegExp(`^${title} [A-Z]`));

    await page.emulateMedia({ colorScheme: themes[0] });
    await page.goto('/');
    await see('notice', ui.button('I understand'));
    await ui.tap('I understand');
    await see('sign-in', ui.field('E-mail address'));
    await page.goto(await pilot.newLink());
    await see('sign-in-link', ui.button('Continue'));
    await ui.tap('Continue');
    await see('home-empty', ui.button('Add your first aircraft'));
    await ui.tap('Plan Flight');
    await see('paywall', ui.text('Unlock Plan Flight'));
    await ui.tap('Start 14-day free trial');
    await expect(ui.text('No aircraft yet')).toBeVisible();
    await ui.tap('Back');

    await addFirstAircraft(ui, {
      name: 'Executive 350',
      weight: '9,950',
      arm: '196.5',
      registration: 'N350TP',
    });
    await see('aircraft-list', ui.button(/^More for/));
    await ui.tap(/^Executive 350/);
    await see('aircraft-editor', ui.field('Name'));
    await ui.tap('Back');
    await ui.tap(/^Weight and balance/);
    await enterLoad(ui, {
      seats: { Pilot: 200, Copilot: 180, 'Seat 1L': 170, 'Seat 2R': 210, 'Seat 3L': 150 },
      fields: { 'Fuel on board': 3000, 'Trip fuel': 1200, 'Aft baggage': 180 },
    });
    await see('weight-balance', ui.figure('CG'), { top: true });
    await ui.tap(/^Seat 1R: /);
    await see('seat', ui.button('Set weight'));
    await page.goto('/app');
    await see('home', ui.text('Executive 350'));

    await ui.tap('Calculators');
    await see('calculators', ui.button(/^Takeoff [A-Z]/));
    await open('Takeoff');
    await ui.tap('Fill from an airport');
    await ui.type('Airport code or name', 'aspen');
    await see('airport-search', ui.button(/^KASE/));
    await ui.tap(/^KASE/);
    await ui.choose('33');
    await ui.tap('Fill from a METAR');
    await ui.type('METAR', 'KASE 061853Z 32010KT 10SM CLR 22/M02 A3025');
    await ui.tap('Use this METAR');
    await ui.type('Weight', '14,000');
    await see('takeoff-form', ui.button('Calculate'), { top: true });
    await ui.tap('Calculate');
    await see('takeoff', ui.figure('Field length'));
    await ui.tap('Save to history');
    await ui.tap('Show the working');
    await page
      .getByRole('heading', { name: /^2\. / })
      .evaluate((heading) => heading.scrollIntoView());
    await see('working', page.getByRole('heading', { name: /^2\. / }));
    await ui.tap('Back');
    await open('Units Converter');
    await see('converter', ui.field('Value'));
    await ui.tap('Back');
    await open('History');
    await see('history', ui.button(/^Takeoff/));

    await page.goto('/app/plans');
    await see('plans', ui.text('Plan your first flight'));
    await ui.tap('New flight');
    await see('plan-load', ui.figure('CG'));
    await ui.tap('Next');
    await pickAirport(ui, 'Departure', 'KSNA');
    await pickAirport(ui, 'Destination', 'KLAS');
    await see('plan-airports', ui.text('KLAS'), { top: true });
    await ui.tap('Next');
    await see('plan-waypoints', ui.figure('Route distance'));
    await ui.tap('Next');
    await ui.tap('Now');
    await see('plan-time', ui.figure('Departure'));
    await ui.tap('Next');
    await see('plan-no-weather', ui.button('Use sample weather'));
    await ui.tap('Use sample weather');
    await see('plan-weather', ui.button('Refresh'), { top: true });
    await ui.tap('Next');
    await see('cruise-altitude', ui.button(/^Choose /));
    await ui.tap('Ranked list');
    await page.getByRole('radio', { name: /Recommended/ }).click();
    await see('levels', page.getByRole('radio', { name: /Recommended/, checked: true }));
    await ui.tap('Next');
    await see('plan-summary', ui.figure('Trip fuel'));
    await ui.tap('Generate Report');
    await see('report', ui.button('Share'));
    const closed = page.getByRole('button', { expanded: false });
    while ((await closed.count()) > 0) await closed.first().click();
    await see('report-open', ui.figure('V1'));
    await ui.tap('Share');
    await see('share', ui.button('PDF'));
    await ui.tap('Close');
    await ui.tap('3D Preview');
    await see('preview', page.getByRole('img', { name: /in 3D/ }));
    await ui.tap('Back');
    await ui.tap('Log this flight');
    await see('flight-log', ui.text('Flight log'));
    await page.goto('/app/reports');
    await see('reports', ui.button(/^KSNA to KLAS/));

    await page.goto('/app');
    await see('home-flown', ui.button(/^Next flight KSNA to KLAS/));
    await ui.tap(/^Best altitude/);
    await see('best-altitude-empty', ui.button(/^Departure airport/));
    await pickAirport(ui, 'Departure', 'KTEB');
    await pickAirport(ui, 'Destination', 'KORD');
    await see('best-altitude', ui.figure('Level to file'), { top: true });

    await page.goto('/app/settings/fuel-policy');
    await see('fuel-policy', page.getByRole('radio'));
    await page.goto('/app/settings');
    await see('settings', ui.button('Sign out'));
    await ui.tap('Delete account');
    await see('confirm', ui.button('Delete everything'));
    await ui.tap('Cancel');
    await ui.tap(/^Sync/);
    await see('sync', page.getByRole('heading', { name: 'Sync', level: 1 }));
    await ui.tap('Back');
    await ui.tap(/^Your manual’s tables/);
    await see('table-sets', ui.button('New table set'));
    await ui.tap('New table set');
    await ui.type('Name of the manual', 'N200 manual');
    await ui.type('Revision', 'C4');
    await ui.choose('Variant B');
    await ui.tap('Create set');
    await see('table-set', ui.button('Import a table'));
    await ui.tap('Import a table');
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      ui.tap('Choose a file'),
    ]);
    await chooser.setFiles(TABLE);
    await see('table-preview', ui.figure('Blank cells'));
  });
}
