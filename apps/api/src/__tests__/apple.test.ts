import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { SignJWT, UnsecuredJWT, exportJWK, generateKeyPair } from 'jose';
import { afterAll, expect, it } from 'vitest';
import { startTestApi } from '../testing.ts';

const CLIENT_ID = 'com.example.planner';
const [apple, stranger] = [await generateKeyPair('RS256'), await generateKeyPair('RS256')];
const keys = [{ ...(await exportJWK(apple.publicKey)), kid: 'one', alg: 'RS256', use: 'sig' }];
let keysStatus = 503;
const keyServer = createServer((_req, res) =>
  res.writeHead(keysStatus).end(JSON.stringify({ keys })),
);
await once(keyServer.listen(0, '127.0.0.1'), 'listening');

const api = await startTestApi({
  APPLE_CLIENT_ID: CLIENT_ID,
  APPLE_KEYS_URL: `http://127.0.0.1:${keyServer.address().port}/keys`,
  LOG_LEVEL: 'silent',
});
afterAll(() => Promise.all([api.close(), keyServer.close()]));

const nowS = Math.floor(Date.now() / 1000);
const signWith =
  (key, kid = 'one') =>
  (claims) =>
    new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid }).sign(key.privateKey);

async function requestWith(claims = {}, sign = signWith(apple)) {
  const nonce = randomUUID();
  const identityToken = await sign({
    iss: 'https://appleid.apple.com',
    aud: CLIENT_ID,
    sub: randomUUID(),
    iat: nowS,
    exp: nowS + 86_400,
    nonce: createHash('sha256').update(nonce).digest('hex'),
    email: `${randomUUID()}@example.com`,
    email_verified: true,
    ...claims,
  });
  return { identityToken, nonce };
}
const post = async (request) => api.call('POST', '/auth/apple', await request);

it("says when Apple's keys cannot be fetched, and recovers", async () => {
  expect((await post(requestWith())).status).toBe(503);
  keysStatus = 200;
  expect((await post(requestWith())).status).toBe(200);
});

it('tells the app how to start', async () => {
  expect((await api.call('GET', '/auth/options')).body).toEqual({
    links: 'terminal',
    apple: { clientId: CLIENT_ID, redirectUri: `${api.url}/auth/apple/callback` },
  });
});

it('joins the account of a verified address, and finds it later without one', async () => {
  const { user } = await api.signIn();
  const first = await post(requestWith({ sub: 'ann', email: user.email, email_verified: 'true' }));
  const later = await post(requestWith({ sub: 'ann', email: undefined }));
  expect([first.body.user, later.body.user]).toEqual([user, user]);
});

it('takes a token only once', async () => {
  const request = await requestWith();
  expect([(await post(request)).status, (await post(request)).status]).toEqual([200, 401]);
});

it.each([
  ["another's signature", {}, signWith(stranger)],
  ['an unknown key', {}, signWith(stranger, 'two')],
  ['no signature', {}, (claims) => new UnsecuredJWT(claims).encode()],
  ['another issuer', { iss: 'https://example.com' }],
  ['another audience', { aud: 'com.example.other' }],
  ['a past expiry', { exp: nowS - 120 }],
  ['no expiry', { exp: undefined }],
  ["an hour's age", { iat: nowS - 3600 }],
  ['another nonce', { nonce: 'other' }],
  ['no nonce', { nonce: undefined }],
  ['an unverified address', { email_verified: 'false' }],
])('refuses a token with %s', async (_name, claims, sign?) => {
  expect((await post(requestWith(claims, sign))).status).toBe(401);
});

it("passes Apple's form on to the app and nowhere else", async () => {
  const relay = async (form) => {
    const options = { method: 'POST', body: new URLSearchParams(form), redirect: 'manual' };
    const response = await fetch(`${api.url}/auth/apple/callback`, options);
    return response.headers.get('location') ?? response.status;
  };
  expect(await relay({ state: 'phone.x1', id_token: 'a.b.c', code: 'c', user: '{}' })).toBe(
    'turboprop://app/apple#state=phone.x1&id_token=a.b.c',
  );
  expect(await relay({ state: 'web.x1', error: 'user_cancelled_authorize' })).toBe(
    `${api.url}/app/apple#state=web.x1&error=user_cancelled_authorize`,
  );
  expect(await relay({ state: 'https://example.com', id_token: 'a.b.c' })).toBe(400);
});
