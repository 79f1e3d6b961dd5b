import { aircraftRecord } from './support/aircraft.ts';
import { controls, expect, test } from './support/fixtures.ts';

async function openTab(context, address) {
  const tab = await context.newPage();
  await tab.goto(address);
  return controls(tab);
}

test('every tab follows a change of account and a sign-out', async ({
  context,
  pilot,
  request,
  server,
  ui,
}) => {
  await pilot.seed('aircraft', [aircraftRecord({ name: 'Private tail' })]);
  await pilot.signIn({ trial: false });
  await ui.tap('Aircraft');
  await expect(ui.text('Private tail')).toBeVisible();

  const data = { email: `second-${pilot.email}` };
  const link = await server.linkAfter(() => request.post('/auth/magic-link', { data }));
  const other = await openTab(context, link);
  await other.tap('Continue');
  await expect(ui.button('I understand')).toBeVisible();
  await other.tap('I understand');
  await expect(other.button('Add your first aircraft')).toBeVisible();
  await expect(ui.text('Add your first aircraft')).toBeVisible();
  await expect(ui.text('Private tail')).toBeHidden();

  await other.tap('Settings');
  await other.tap('Sign out');
  await expect(ui.field('E-mail address')).toBeVisible();

  await (await openTab(context, await pilot.newLink())).tap('Continue');
  await ui.tap('Aircraft');
  await expect(ui.text('Private tail')).toBeVisible();
});

test('a link opened in another tab renews an ended session, and a form keeps its text', async ({
  context,
  page,
  pilot,
  request,
  ui,
}) => {
  const synced = page.waitForResponse(/\/settings\?seen/);
  await pilot.signIn({ trial: false });
  await synced;
  const token = await page.evaluate(() => localStorage.getItem('session-token'));
  await request.post('/auth/sign-out', { headers: { Authorization: `Bearer ${token}` } });
  await page.reload();
  await expect(ui.text('Your session has ended')).toBeVisible();
  await ui.tap('Add your first aircraft');
  await ui.type('Name', 'Half typed');

  const other = await openTab(context, await pilot.newLink());
  await other.tap('Continue');
  await expect(other.button('Plan Flight')).toBeVisible();
  // Either tab could send the record.
  await context.pages().at(-1).close();
  await ui.type('Basic empty weight', '9000');
  await ui.type('Empty arm', '195');
  const sent = page.waitForResponse((reply) => reply.url().includes('/aircraft?') && reply.ok());
  await ui.tap('Save');
  expect((await sent).request().postData()).toContain('Half typed');
});
