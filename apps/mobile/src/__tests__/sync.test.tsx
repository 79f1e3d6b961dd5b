import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { STORED_UNITS } from '@turboprop/domain';
import { differences } from '../screens/sync/differences.ts';
import { aircraftRecord } from './support/aircraft.ts';
import { changeDevice, renderApp, tap } from './support/render-app.tsx';
import { PILOT, standInApi } from './support/stand-in-api.ts';

const tail = aircraftRecord({ name: 'Shuttle', updatedAt: '2027-01-05T18:00:00Z' });

function answeringOnce(outcome) {
  const api = standInApi();
  let answer = outcome;
  api.on('PUT /aircraft', ({ body }) => {
    const outcomes = body.changes.map(({ id, data }) => {
      if (!answer) api.stored.aircraft.set(id, data);
      return { id, ...(answer ?? { status: 'saved', revision: 9 }) };
    });
    answer = undefined;
    return [200, { outcomes }];
  });
  return api;
}

it('lists differences in the pilot’s units, matching rows by name', () => {
  const [cabinet, raft] = [
    { label: 'Cabinet', weightLb: 22 },
    { label: 'Raft', weightLb: 44 },
  ];
  const mine = { emptyArmIn: 195, rvsmApproved: true, notes: '', fixedItems: [raft, cabinet] };
  const theirs = { emptyArmIn: 195.25, rvsmApproved: false, fixedItems: [cabinet] };
  expect(differences(mine, theirs, { ...STORED_UNITS, weight: 'kg' })).toEqual([
    ['Empty arm', '195.00 in', '195.25 in'],
    ['RVSM approved', 'Yes', 'No'],
    ['Fixed items, Raft, weight', '20 kg', '—'],
  ]);
});

it('shows both versions of a conflict, and syncs the one chosen', async () => {
  const data = { ...tail, emptyWeightLb: 9150 };
  const current = { id: tail.id, revision: 5, edit: { id: randomUUID(), count: 1 }, data };
  const api = answeringOnce({ status: 'conflict', current });
  await renderApp({ api, records: { aircraft: [tail] } });
  await tap('Review');
  await screen.findByText('9,000 lb');
  await screen.findByText('9,150 lb');

  await tap('Keep this edit: Aircraft: Shuttle');
  await tap('Sync now');
  await screen.findByText('Everything is synced');
  expect(api.stored.aircraft.get(tail.id)).toEqual(tail);
});

it('says what waits offline, and what the server refused', async () => {
  const api = standInApi();
  const outcomes = [{ id: tail.id, status: 'refused', message: 'variant: Unknown' }];
  api.on('PUT /aircraft', () => [200, { outcomes }]);
  await renderApp({ api, online: false, records: { aircraft: [tail] }, path: 'sync' });
  await screen.findByText(/only on this device$/);
  await screen.findByText('You are offline');
  await changeDevice({ online: true });
  await screen.findByText(/The server said: variant: Unknown/);
});

it('keeps an unreadable record until the pilot confirms discarding it', async () => {
  const key = `records/${PILOT.id}/report/record/${randomUUID()}`;
  await AsyncStorage.setItem(key, '{"version":1,"rev');
  await renderApp({ path: 'sync' });
  await tap('Discard');
  expect(await AsyncStorage.getItem(key)).not.toBeNull();
  await tap('Discard record');
  expect(await AsyncStorage.getItem(key)).toBeNull();
  expect(screen.queryByText('Cannot be read')).toBeNull();
});
