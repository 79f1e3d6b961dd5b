import { createSign, generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test as base } from './support/fixtures.ts';

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Apple's key set, and its sign-in page, which posts the answer as a form. */
function standInApple(req, res) {
  const { pathname, searchParams: query } = new URL(req.url, 'http://127.0.0.1');
  if (pathname === '/keys')
    return res.end(JSON.stringify({ keys: [publicKey.export({ format: 'jwk' })] }));
  const iat = Math.floor(Date.now() / 1000);
  const content = `${encode({ alg: 'RS256' })}.${encode({
    iss: 'https://appleid.apple.com',
    aud: query.get('client_id'),
    nonce: query.get('nonce'),
    sub: 'ann',
    email: 'ann@example.com',
    email_verified: true,
    iat,
    exp: iat + 600,
  })}`;
  const signature = createSign('sha256').update(content).sign(privateKey, 'base64url');
  res.setHeader('Content-Type', 'text/html').end(`
    <form method="post" action="${query.get('redirect_uri')}">
      <input name="state" value="${query.get('state')}">
      <input name="id_token" value="${content}.${signature}">
      <button>Continue</button>
    </form>`);
}

const test = base.extend({
  serverSettings: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
    async ({}, use) => {
      const apple = createServer(standInApple).listen(0, '127.0.0.1');
      await once(apple, 'listening');
      const keys = `http://127.0.0.1:${apple.address().port}/keys`;
      await use({ APPLE_CLIENT_ID: 'com.example.planner', APPLE_KEYS_URL: keys });
      apple.close().closeAllConnections();
    },
    { scope: 'worker' },
  ],
});

test('signs in through Apple’s window', async ({ page, ui, serverSettings }) => {
  await page.addInitScript((standIn) => {
    const open = window.open;
    window.open = (url, ...rest) => open(`${standIn}/authorize${new URL(url).search}`, ...rest);
  }, new URL(serverSettings.APPLE_KEYS_URL).origin);
  await page.goto('/');
  await ui.tap('I understand');
  const [popup] = await Promise.all([page.waitForEvent('popup'), ui.tap('Sign in with Apple')]);
  await popup.getByRole('button').click({ noWaitAfter: true });
  await ui.tap('Settings');
  await expect(ui.text('ann@example.com')).toBeVisible();
});
