import { DISCLAIMER } from '@turboprop/domain';
import { expect, goOffline, test } from './support/fixtures.ts';

test('acceptance 1: Home is unreachable until the disclaimer is accepted', async ({ page, ui }) => {
  for (const path of ['/', '/app', '/app/settings']) {
    await page.goto(path);
    await expect(ui.text(DISCLAIMER)).toBeVisible();
    await expect(page.getByRole('button')).toHaveText(['I understand']);
  }
  await ui.tap('I understand');
  await expect(ui.field('E-mail address')).toBeVisible();
  await page.reload();
  await expect(ui.field('E-mail address')).toBeVisible();
});

test('a magic link signs in once', async ({ page, server, ui }) => {
  await page.goto('/');
  await ui.tap('I understand');
  await ui.type('E-mail address', 'captain@example.com');
  const link = await server.linkAfter(() => ui.tap('Send sign-in link'));
  await page.goto(link);
  await ui.tap('Continue');
  await expect(ui.button('Add your first aircraft')).toBeVisible();
  expect(page.url()).not.toContain('token');

  await ui.tap('Settings');
  await ui.tap('Sign out');
  await expect(ui.field('E-mail address')).toBeVisible();
  await page.goto(link);
  await ui.tap('Continue');
  await expect(page.getByRole('alert')).toContainText(/link/);
});

test('acceptance 11: the app follows the device into dark mode', async ({ page, pilot }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await pilot.signIn({ trial: false });
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(241, 243, 249)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(20, 23, 43)');
});

test('a field’s error describes it, and a question takes the keyboard', async ({
  page,
  pilot,
  ui,
}) => {
  await pilot.signIn({ trial: false });
  await ui.tap('Add your first aircraft');
  await ui.type('Empty arm', 'abc');
  await ui.tap('Save');
  await expect(ui.field('Empty arm')).toHaveAccessibleDescription('This is not a number');
  await expect(ui.field('Empty arm')).toHaveAttribute('aria-invalid', 'true');

  await ui.tap('Back');
  await expect(page.getByRole('alertdialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toBeHidden();
  await expect(ui.button('Back')).toBeFocused();
  await expect(ui.field('Empty arm')).toHaveValue('abc');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('a signed-in pilot restarts offline with their settings', async ({ page, pilot, ui }) => {
    await pilot.signIn();
    await goOffline(page);
    await ui.tap('Settings');
    await ui.choose('kg');
    await expect(ui.text('Edits waiting: 1')).toBeVisible();
    await page.reload();
    await expect(page.getByRole('radio', { name: 'kg' })).toBeChecked();

    await page.context().setOffline(false);
    await expect(ui.text('No edits waiting')).toBeVisible();
  });
});
