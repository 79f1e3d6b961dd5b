import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { clearInitialURL } from 'expo-linking';
import { Linking } from 'react-native';
import { rememberDisclaimer } from '../services/device.ts';
import { mockDevice } from './support/device.ts';
import { changeDevice, launch, renderApp, tap, type } from './support/render-app.tsx';
import { SESSION, standInApi } from './support/stand-in-api.ts';

const TOKEN = 'Zm9yLW9uZS11c2Utb25seQ_-';
const LINK = `https://planner.example.com/open/sign-in#token=${TOKEN}`;

const home = () => screen.findByRole('button', { name: /^Plan Flight/ });
const spent = (api) => api.calls.filter(({ call }) => call === 'POST /auth/verify');

async function startSignedOut() {
  const api = standInApi();
  await rememberDisclaimer(new Date().toISOString());
  await launch();
  return api;
}

async function restart() {
  await screen.unmountAsync();
  await launch();
}

test('a link that starts the app signs in, and does not return with a recreated activity', async () => {
  mockDevice.url = LINK;
  const api = await startSignedOut();
  await tap('Continue');
  await home();
  expect(spent(api).map(({ body }) => body)).toEqual([{ token: TOKEN }]);
  expect(clearInitialURL).toHaveBeenCalled();

  // The intent still holds the link.
  await restart();
  await home();
  expect(screen.queryByText('Finish signing in')).toBeNull();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(TOKEN);

  await changeDevice({ url: 'turboprop://app/sign-in#token=another' });
  await tap('Stay in this account');
  mockDevice.url = LINK;
  await restart();
  await home();
  expect(spent(api)).toHaveLength(1);
});

test.each([
  ['with the words around it', `Sign in to Turboprop Planner:\n${LINK}\n`],
  ['wrapped by a mail filter', `https://filter.example/?url=${encodeURIComponent(LINK)}&data=1`],
])('a link pasted %s signs in', async (_, pasted) => {
  const api = await startSignedOut();
  await tap('Paste a sign-in link');
  await type('Sign-in link', 'https://planner.example.com/open/sign-in');
  await tap('Sign in');
  expect(await screen.findByText('Paste the whole link from the e-mail')).toBeOnTheScreen();
  await type('Sign-in link', pasted);
  await tap('Sign in');
  await home();
  expect(spent(api).map(({ body }) => body)).toEqual([{ token: TOKEN }]);
});

test('a link opens its screen over Home, at a cold start and in the running app', async () => {
  const listen = jest.spyOn(Linking, 'addEventListener');
  await renderApp({ path: 'settings' });
  await screen.findByRole('button', { name: 'Sign out' });
  await tap('Back');
  await home();
  const [, onLink] = listen.mock.calls.findLast(([event]) => event === 'url');
  await act(async () => onLink({ url: 'turboprop://app/reports' }));
  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

test('the secure store keeps the session through a restart, and loses it at sign-out', async () => {
  const api = await renderApp();
  await home();
  await restart();
  await tap(/^Settings/);
  expect(api.calls.at(-1).authorization).toBe(`Bearer ${SESSION.token}`);
  await tap('Sign out');
  await screen.findByLabelText('E-mail address');
  expect(mockDevice.secrets.size).toBe(0);
});

test('a token that a restored phone cannot decrypt ends the session, and keeps the records', async () => {
  await renderApp({
    settings: { units: { weight: 'kg', temperature: 'F', pressure: 'hPa', length: 'm' } },
  });
  await home();
  jest
    .spyOn(require('expo-secure-store'), 'getItemAsync')
    .mockRejectedValueOnce(new Error('Could not decrypt'));
  await restart();
  expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
  expect(screen.getByText('kg, °F, hPa, m')).toBeOnTheScreen();
});
