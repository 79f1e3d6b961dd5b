import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { MAX_BATCH_RECORDS, RECORD_KINDS } from '@turboprop/domain';
import { startServer } from './server.ts';

export { expect };

/** Home's tiles are named by all of their text, which starts with these. */
const TILES = ['Plan Flight', 'Aircraft', 'Calculators', 'Reports', 'Settings'];

/** The ways that a pilot touches a page. Screens lower in the stack are hidden, so these skip them. */
export function controls(page) {
  const exact = true;
  const button = (name) =>
    page.getByRole('button', {
      name: TILES.includes(name) ? new RegExp(`^${name} `) : name,
      exact,
    });
  const field = (name) => page.getByRole('textbox', { name, exact });
  return {
    button,
    field,
    text: (text) => page.getByText(text).filter({ visible: true }),
    /** A `Stat` or a `Fact`, by its label. */
    figure: (label) => page.getByRole('group', { name: `${label}:` }),
    within: (name) => page.getByRole('radiogroup', { name, exact }),
    tap: (name) => button(name).last().click(),
    type: (name, text) => field(name).fill(text),
    choose: (name) => page.getByRole('radio', { name, exact }).click(),
  };
}

/** react-native-web's remarks on props that Paper passes for a phone's sake. */
const PAPER_IN_A_BROWSER =
  /^(Animated: `useNativeDriver`|props\.pointerEvents is|"shadow\*" style props)/;

export const test = base.extend({
  /** Extra settings for the server: `test.use({ serverSettings })`, at the top of a file. */
  serverSettings: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverSettings }, use) => {
      const server = await startServer(serverSettings);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),

  /** Every test also fails on an error or a warning in the console. */
  page: async ({ page }, use) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      // The browser logs every refused request, and tests provoke those on purpose.
      const expected = [/^Failed to load resource|blocked by Playwright/, PAPER_IN_A_BROWSER].some(
        (pattern) => pattern.test(message.text()),
      );
      if (['error', 'warning'].includes(message.type()) && !expected)
        complaints.push(message.text());
    });
    await use(page);
    expect(complaints).toEqual([]);
  },
  ui: ({ page }, use) => use(controls(page)),

  /** A new account. `seed` puts records on the server, and `signIn` leaves the page on Home. */
  pilot: async ({ page, server, request, ui }, use) => {
    const email = `${randomUUID()}@example.com`;
    const newLink = () =>
      server.linkAfter(async () =>
        expect(await request.post('/auth/magic-link', { data: { email } })).toBeOK(),
      );
    let headers;
    await use({
      email,
      newLink,
      async seed(kind, records) {
        if (!headers) {
          const token = (await newLink()).split('token=')[1];
          const session = await (await request.post('/auth/verify', { data: { token } })).json();
          headers = { Authorization: `Bearer ${session.token}` };
        }
        for (let from = 0; from < records.length; from += MAX_BATCH_RECORDS) {
          const changes = records.slice(from, from + MAX_BATCH_RECORDS).map((data) => ({
            id: data.id,
            baseRevision: 0,
            edit: { id: randomUUID(), count: 1 },
            data,
          }));
          const reply = await request.put(RECORD_KINDS[kind].path, { headers, data: { changes } });
          expect((await reply.json()).outcomes.filter(({ status }) => status !== 'saved')).toEqual(
            [],
          );
        }
      },
      async signIn({ trial = true } = {}) {
        await page.goto(await newLink());
        await ui.tap('I understand');
        await ui.tap('Continue');
        await expect(ui.button('Plan Flight')).toBeVisible();
        if (!trial) return;
        await ui.tap(/^Subscription/);
        await ui.tap('Start 14-day free trial');
        await expect(ui.text('Every tool is open')).toBeVisible();
        await ui.tap('Back');
      },
    });
  },
});

/** With `test.use({ serviceWorkers: 'allow' })`: waits until the app is cached, then cuts the network. */
export async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}
