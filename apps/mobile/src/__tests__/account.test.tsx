import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { DISCLAIMER, SETTINGS_ID } from '@turboprop/domain';
import { AxiosError } from 'axios';
import sampleReport from '../../../../test-data/report-v1.json';
import * as fileAccess from '../services/file-access.ts';
import { aircraftRecord } from './support/aircraft.ts';
import { changeDevice, launch, renderApp, tap } from './support/render-app.tsx';
import { PILOT, SESSION, standInApi } from './support/stand-in-api.ts';

const tail = aircraftRecord({ name: 'Shuttle' });
const DOWN = () => [503, { error: { message: 'The database is unavailable.' } }];
const DELETED = () => [401, { error: { message: 'Deleted', code: 'accountDeleted' } }];
const callsTo = (api, route) => api.calls.filter(({ call }) => call === route);
const keysOf = async ({ id }) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(id));

async function signInAs(api, email) {
  const session = { token: randomUUID(), user: { id: randomUUID(), email } };
  api.on('POST /auth/verify', () => [200, session]);
  await changeDevice({ url: `turboprop://app/sign-in#token=${randomUUID()}` });
  await tap('Continue');
  await screen.findByText(DISCLAIMER);
  await tap('I understand');
  await screen.findByRole('button', { name: 'Plan Flight' });
}

describe('Home', () => {
  it('tells a failed first sync from an empty account', async () => {
    const api = standInApi();
    api.on('GET /revisions', DOWN);
    await renderApp({ api, subscribed: false });
    await screen.findByText('Your records have not been fetched yet');
    expect(screen.queryByText('Add your first aircraft')).toBeNull();
    api.on('GET /revisions', () => [200, { revisions: {} }]);
    await tap('Retry');
    await screen.findByText('Add your first aircraft');
  });

  it('says that edits are not getting through, and why', async () => {
    const api = await renderApp({ path: 'settings' });
    await waitFor(() => expect(api.stored.settings.size).toBe(1));
    api.on('PUT /settings', DOWN);
    await tap('kg', 'radio');
    await tap('Back');
    await screen.findByText('Your edits are not getting through');
    await screen.findByText('The database is unavailable. One edit is only on this device.');
  });
});

describe('a deleted account', () => {
  it('is named on its other device, also after a restart, with its copy to export or remove', async () => {
    const file = { write: jest.fn(), offer: jest.fn() };
    jest.spyOn(fileAccess, 'startFile').mockReturnValue(file);
    const api = standInApi();
    api.on('GET /revisions', DELETED);
    await renderApp({ api, subscribed: false, records: { aircraft: [tail] } });
    await screen.findByText('This account has been deleted');
    screen.unmount();
    await launch();
    await screen.findByText('1 aircraft');
    await tap('Export everything');
    await waitFor(() => expect(file.offer).toHaveBeenCalled());
    expect(JSON.parse(file.write.mock.calls.join('')).records.aircraft).toEqual([tail]);
    await tap('Remove from this device');
    await tap('Remove everything');
    await screen.findByLabelText('E-mail address');
    expect(await keysOf(PILOT)).toEqual([]);
  });

  it('is named when the reply to its deletion was lost, and loses its links if it is restored', async () => {
    const api = await renderApp({ path: 'settings' });
    api.on('DELETE /shares', DELETED);
    api.on('DELETE /account', () => {
      api.on('GET /account', DELETED);
      throw new AxiosError('Network Error', 'ERR_NETWORK');
    });
    await tap('Delete account');
    await tap('Delete everything');
    await screen.findByText('This account has been deleted');
    expect(callsTo(api, 'POST /auth/sign-out')).toEqual([]);

    screen.unmount();
    api.on('DELETE /shares', () => [204, '']);
    await launch();
    await waitFor(() => expect(callsTo(api, 'POST /auth/sign-out')).toHaveLength(1));
  });
});

it('offers an earlier account’s records to the same address, and to no other', async () => {
  const api = await renderApp({ records: { aircraft: [tail] } });
  await signInAs(api, 'other@example.com');
  expect(screen.queryByText(/earlier account/)).toBeNull();

  api.stored.aircraft.clear();
  await signInAs(api, PILOT.email);
  await tap('Add or remove');
  await tap('Add to this account');
  await waitFor(() => expect(api.stored.aircraft.get(tail.id)).toEqual(tail));
  expect(await keysOf(PILOT)).toEqual([]);
});

it('records a second pilot’s own acceptance of the notice, and ends the first one’s token', async () => {
  const api = await renderApp();
  const acceptedAt = () => api.stored.settings.get(SETTINGS_ID)?.disclaimerAcceptedAt;
  await waitFor(() => expect(acceptedAt()).toBeDefined());
  const first = acceptedAt();
  await signInAs(api, 'second@example.com');
  await waitFor(() => expect(acceptedAt() > first).toBe(true));
  expect(callsTo(api, 'POST /auth/sign-out')).toMatchObject([
    { authorization: `Bearer ${SESSION.token}` },
  ]);
});

it('shows a revocation that waits, warns at sign-out, and ends link and token later', async () => {
  const report = { ...sampleReport, shareToken: 'link', shared: true };
  const api = await renderApp({
    online: false,
    records: { report: [report] },
    path: `reports/${report.id}`,
  });
  api.on('DELETE /reports/:id/share', () => [204, '']);
  await tap('Share');
  await tap('Revoke link');
  await screen.findByText('The link is still public', { includeHiddenElements: true });

  screen.unmount();
  await launch('settings');
  await tap('Sign out');
  await screen.findByText(/^A link that you revoked is still public, until/);
  await tap('Sign out anyway');
  await screen.findByLabelText('E-mail address');
  await changeDevice({ online: true });
  const ending = () =>
    api.calls.filter(({ authorization }) => authorization).map(({ call }) => call);
  await waitFor(() =>
    expect(ending()).toEqual([`DELETE /reports/${report.id}/share`, 'POST /auth/sign-out']),
  );
});

describe('the subscription', () => {
  it('is bought only after a question, and its receipt goes to the account', async () => {
    const api = await renderApp({ subscribed: false, path: 'subscription' });
    await tap(/^Yearly/);
    await tap('Cancel');
    await tap(/^Yearly/);
    await tap('Subscribe');
    await waitFor(() =>
      expect([...api.stored.receipt.values()]).toMatchObject([{ productId: 'yearly' }]),
    );
  });

  it('is restored from the account, and never denied for want of a connection', async () => {
    const api = await renderApp({ subscribed: false, online: false, path: 'subscription' });
    await tap('Restore purchases');
    await screen.findByText('Connection needed');
    await changeDevice({ online: true });
    await tap('Restore purchases');
    await screen.findByText('This account has no purchase.');

    const data = { id: randomUUID(), productId: 'yearly', expiresAt: '2099-03-01T00:00:00.000Z' };
    const records = [{ id: data.id, revision: 50, edit: { id: randomUUID(), count: 1 }, data }];
    api.on('GET /revisions', () => [200, { revisions: { receipt: 50 } }]);
    api.on('GET /receipts', () => [200, { records, remaining: 0 }]);
    await tap('Restore purchases');
    await screen.findByText('Found: Yearly plan, until 1 Mar 2099.');
  });
});
