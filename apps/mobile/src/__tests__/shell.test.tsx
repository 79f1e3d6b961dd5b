import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DISCLAIMER, SETTINGS_ID } from '@turboprop/domain';
import { createLocalEntitlementService } from '../services/entitlement.ts';
import { darkTheme, lightTheme } from '../theme/theme.ts';
import { aircraftRecord } from './support/aircraft.ts';
import { mockDevice } from './support/device.ts';
import {
  changeDevice,
  launch,
  renderApp,
  storedRecords,
  tap,
  type,
} from './support/render-app.tsx';
import { PILOT, SESSION, standInApi } from './support/stand-in-api.ts';

const AIRCRAFT = aircraftRecord({ name: 'N350', updatedAt: '2027-01-05T18:00:00Z' });
const TABLE_SET = { id: randomUUID(), name: 'Manual', revision: '', variant: 'A', tables: [] };

const home = () => screen.findByRole('button', { name: 'Plan Flight' });
const expectGround = (theme) =>
  expect(screen.getByTestId('ground')).toHaveStyle({ backgroundColor: theme.palette.ground });

test('acceptance 1: the disclaimer stands before everything, even a link, until it is accepted', async () => {
  standInApi();
  await launch('settings');
  expect(await screen.findByText(DISCLAIMER)).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toHaveLength(1);

  await tap('I understand');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();

  screen.unmount();
  await launch();
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('a magic link signs in only after a tap, and the token goes to the secure store', async () => {
  const api = standInApi();
  await launch();
  await tap('I understand');
  await type('E-mail address', 'not an address');
  await tap('Send sign-in link');
  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  await type('E-mail address', ' Pilot@Example.com ');
  await tap('Send sign-in link');
  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  expect(api.calls.at(-1).body).toEqual({ email: PILOT.email, client: 'phone' });

  await changeDevice({ url: 'turboprop://app/sign-in#token=abc-123' });
  expect(api.calls.map(({ call }) => call)).not.toContain('POST /auth/verify');
  await tap('Continue');
  await home();
  await waitFor(() =>
    expect(api.stored.settings.get(SETTINGS_ID)).toHaveProperty('disclaimerAcceptedAt'),
  );
  expect([...mockDevice.secrets.values()]).toEqual([SESSION.token]);
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain(SESSION.token);
});

test('acceptance 11: the system theme follows the device, and a chosen one does not', async () => {
  await renderApp();
  await home();
  expectGround(lightTheme);
  await changeDevice({ colorScheme: 'dark' });
  expectGround(darkTheme);

  await tap('Settings');
  await tap('Light', 'radio');
  await waitFor(() => expectGround(lightTheme));
});

test('an expired session keeps the local data', async () => {
  const api = standInApi();
  api.on('GET /revisions', () => [401, { error: { message: 'Sign in again' } }]);
  await renderApp({
    api,
    settings: { units: { weight: 'kg', temperature: 'F', pressure: 'hPa', length: 'm' } },
  });
  expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
  expect(screen.getByText('kg, °F, hPa, m')).toBeOnTheScreen();
});

test('a sync that is under way at a change of account never uses the new token', async () => {
  const api = standInApi();
  const next = { token: 'next-token', user: { id: randomUUID(), email: 'next@example.com' } };
  let release;
  const held = new Promise((resolve) => (release = resolve));
  api.on('POST /auth/verify', () => [200, next]);
  api.on('PUT /aircraft', () => held.then(() => [200, { outcomes: [] }]));
  const records = { aircraft: [AIRCRAFT], tableSet: [TABLE_SET] };
  await renderApp({ api, records });
  await changeDevice({ url: 'turboprop://app/sign-in#token=abc-123' });
  await tap('Continue');
  await tap('I understand');
  await screen.findByText('Add your first aircraft');

  await act(async () => release());
  const sent = await waitFor(() => {
    const call = api.calls.find(({ body }) => body?.changes?.[0].id === TABLE_SET.id);
    expect(call).toBeDefined();
    return call;
  });
  expect(sent.authorization).toBeUndefined();
});

test('a tool that is open at expiry is hidden with its sheet, and comes back after a purchase', async () => {
  const settings = { activeConfigId: AIRCRAFT.id };
  await renderApp({ records: { aircraft: [AIRCRAFT] }, settings, path: 'weight-balance' });
  await tap('Load sheets');
  await type('Name for this load', 'Golf trip');

  await createLocalEntitlementService(PILOT.id).simulateExpiry();
  await changeDevice({ online: false });
  await changeDevice({ online: true });
  await screen.findByText('Unlock Weight and balance');
  expect(screen.queryByLabelText('Name for this load', { includeHiddenElements: true })).toBeNull();

  await tap(/^Monthly/);
  await tap('Subscribe');
  expect(await screen.findByLabelText('Name for this load')).toHaveDisplayValue('Golf trip');
});

test('signing out with unsynced edits asks first, and keeps them', async () => {
  await renderApp({ online: false, path: 'settings' });
  await tap('kg', 'radio');
  await tap('Sign out');
  await tap('Sign out anyway');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect((await storedRecords().fetchOne('settings', SETTINGS_ID)).data.units.weight).toBe('kg');
});

test('deleting the account removes the local copy, but only once the server has agreed', async () => {
  const api = await renderApp({ settings: { theme: 'dark' }, path: 'settings' });
  const keys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes(PILOT.id));
  api.on('DELETE /account', () => [503, '']);
  await tap('Delete account');
  await tap('Delete everything');
  expect(await screen.findByText(/error 503/)).toBeOnTheScreen();
  expect(await keys()).not.toEqual([]);

  api.on('DELETE /account', () => [204, '']);
  api.on('DELETE /shares', () => [401, '']);
  await tap('Delete account');
  await tap('Delete everything');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect(await keys()).toEqual([]);
  expect([...mockDevice.secrets.keys()]).toEqual(['old-tokens']);
});
