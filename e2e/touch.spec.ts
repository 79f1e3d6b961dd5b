import { enterLoad, seedActiveAircraft } from './support/aircraft.ts';
import { expect, test } from './support/fixtures.ts';

async function doubleTap(control, hasTouch) {
  await control.hover();
  const page = control.page();
  const box = await control.boundingBox();
  const point = { x: box.x + box.width - 20, y: box.y + 20 };
  if (!hasTouch) return page.mouse.dblclick(point.x, point.y);
  // Each touch carries its own time, so a slow machine does not pull the two apart.
  const browser = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (const [step, type] of ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'].entries()) {
    const touchPoints = type === 'touchStart' ? [point] : [];
    await browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: start + step * 0.06,
    });
  }
}

test('a phone’s link opens a page that hands the token on, unspent', async ({
  page,
  server,
  request,
  ui,
}) => {
  const link = await server.linkAfter(() =>
    request.post('/auth/magic-link', { data: { email: 'phone@example.com', client: 'phone' } }),
  );
  await page.goto(link);
  await expect(page.getByRole('link', { name: 'Open the app' })).toHaveAttribute(
    'href',
    `turboprop://app/sign-in${new URL(link).hash}`,
  );
  await page.getByRole('link', { name: /this browser/ }).click();
  await ui.tap('I understand');
  await ui.tap('Continue');
  await expect(ui.button('Plan Flight')).toBeVisible();
});

for (const hasTouch of [false, true]) {
  test.describe(hasTouch ? 'with a finger' : 'with a mouse', () => {
    test.use({ hasTouch });

    test.beforeEach(async ({ page, pilot, ui }) => {
      // On a touch screen the other steps would be double taps themselves, so keys press them.
      if (hasTouch)
        ui.tap = (name) => ui.button(name).last().and(page.locator(':enabled')).press('Enter');
      await seedActiveAircraft(pilot);
      await pilot.signIn();
    });

    test('a double tap moves one step, and removes one waypoint', async ({ ui }) => {
      await ui.tap('Plan Flight');
      await ui.tap('New flight');
      await enterLoad(ui);
      await ui.tap('Next');
      await ui.tap('Paste or import a route');
      await ui.type('Route', 'KDAL SPS PNH TBE KASE');
      await ui.tap('Use this route');
      await expect(ui.button(/^Destination airport: KASE/)).toBeVisible();

      await doubleTap(ui.button('Next'), hasTouch);
      await doubleTap(ui.button(/^Remove SPS/), hasTouch);
      await expect(ui.button(/^Remove SPS/)).toBeHidden();
      await ui.button(/^Remove PNH/).hover();
      await expect(ui.button(/^Remove (PNH|TBE)/)).toHaveCount(2);
    });

    test.describe('on a load that is out of limits', () => {
      test.beforeEach(async ({ ui }) => {
        await ui.tap('Aircraft');
        await ui.tap(/^Weight and balance/);
        await enterLoad(ui, { fields: { 'Fuel on board': 2000, 'Aft baggage': 600 } });
      });

      test('a double tap does not undo the fix', async ({ ui }) => {
        await doubleTap(ui.button('Apply fix'), hasTouch);
        await expect(ui.text('Every limit is met')).toBeVisible();
        await ui.tap('Undo');
        await expect(ui.field('Aft baggage')).toHaveValue('600');
      });

      test('a double tap, and one more, clear it no further than Undo', async ({ ui }) => {
        await doubleTap(ui.button('Clear the load'), hasTouch);
        await expect(ui.figure('Total weight at takeoff')).toContainText('9,000 lb');
        await ui.tap('Clear the load');
        await ui.tap('Undo');
        await expect(ui.figure('Total weight at takeoff')).toContainText('11,700 lb');
      });
    });
  });
}
