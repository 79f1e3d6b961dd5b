import { createHash } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { launch, tap } from './support/render-app.tsx';
import { SESSION, standInApi } from './support/stand-in-api.ts';

jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: () => {},
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (_algorithm, text) => createHash('sha256').update(text).digest('hex'),
  };
});

const APPLE = {
  clientId: 'com.example.planner',
  redirectUri: 'https://example.com/auth/apple/callback',
};

async function openSignIn(apple) {
  const api = standInApi();
  api.on('GET /auth/options', () => [200, { links: 'mail', apple }]);
  api.on('POST /auth/apple', () => [200, SESSION]);
  await launch();
  await tap('I understand');
  return () => api.calls.filter(({ call }) => call === 'POST /auth/apple');
}

const appleAnswers = (fields) =>
  openAuthSessionAsync.mockImplementationOnce(async (url, returnUrl) => {
    const state = new URL(url).searchParams.get('state');
    return { type: 'success', url: `${returnUrl}#${new URLSearchParams({ state, ...fields })}` };
  });

it('shows no Apple button until the server is set up for it', async () => {
  await openSignIn(null);
  await screen.findByRole('button', { name: 'Send sign-in link' });
  expect(screen.queryByRole('button', { name: 'Sign in with Apple' })).toBeNull();
});

it('signs in with Apple, after a cancelled try and an answer to another request', async () => {
  const posted = await openSignIn(APPLE);
  appleAnswers({ error: 'user_cancelled_authorize' });
  await tap('Sign in with Apple');
  expect(screen.queryByText(/Apple did not/)).toBeNull();

  appleAnswers({ state: 'phone.other', id_token: 'x.y.z' });
  await tap('Sign in with Apple');
  await screen.findByText(/Apple did not sign you in/);
  expect(posted()).toEqual([]);

  appleAnswers({ id_token: 'a.b.c' });
  await tap('Sign in with Apple');
  await screen.findByRole('button', { name: 'Plan Flight' });
  const [{ body }] = posted();
  const [url, returnUrl] = openAuthSessionAsync.mock.lastCall;
  expect([body.identityToken, returnUrl]).toEqual(['a.b.c', 'turboprop://app/apple']);
  expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
    client_id: APPLE.clientId,
    redirect_uri: APPLE.redirectUri,
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'email',
    state: expect.stringMatching(/^phone\./),
    nonce: createHash('sha256').update(body.nonce).digest('hex'),
  });
});
