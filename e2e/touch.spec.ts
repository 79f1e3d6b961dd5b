import { expect, test } from './support/fixtures.ts';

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

    test('a double tap on Back leaves one screen, not two', async ({ page, pilot, ui }) => {
      await pilot.signIn({ trial: false });
      await ui.tap('Settings');
      await ui.tap(/^Sync/);
      await expect(page.getByRole('heading', { name: 'Sync', level: 1 })).toBeVisible();
      const { x, y } = await ui.button('Back').boundingBox();
      if (hasTouch) {
        // Each touch carries its own time, so a slow machine does not pull the two apart.
        const browser = await page.context().newCDPSession(page);
        const start = Date.now() / 1000;
        for (const [step, type] of ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'].entries()) {
          const touchPoints = type === 'touchStart' ? [{ x: x + 20, y: y + 20 }] : [];
          await browser.send('Input.dispatchTouchEvent', {
            type,
            touchPoints,
            timestamp: start + step * 0.06,
          });
        }
      } else {
        await page.mouse.dblclick(x + 20, y + 20);
      }
      await ui.button('Sign out').hover();
      await expect(page).toHaveURL(/settings$/);
    });
  });
}
