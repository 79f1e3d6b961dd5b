import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { seatTemplateOf } from '@turboprop/calculators';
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

describe('two versions are compared', () => {
  const compare = (mine, theirs, units = {}) =>
    differences(
      'aircraft',
      { ...tail, ...mine },
      { ...tail, ...theirs },
      { ...STORED_UNITS, ...units },
    );

  it('in the pilot’s units, with enough digits to differ, matching rows by name', () => {
    const raft = { id: randomUUID(), label: 'Raft', weightLb: 44, armIn: 300 };
    const mine = {
      emptyWeightLb: 9000.2,
      rvsmApproved: true,
      fixedItems: [raft, ...tail.fixedItems],
    };
    expect(compare(mine, { emptyArmIn: 195.004 }, { weight: 'kg' })).toEqual([
      ['Empty weight', '4,082.4 kg', '4,082.3 kg'],
      ['Empty arm', '195.000 in', '195.004 in'],
      ['Raft', '20 kg', '—'],
      ['RVSM approved', 'Yes', 'No'],
    ]);
  });

  it('in a few lines, when the whole cabin has changed', () => {
    const seatTemplate = 'highDensity';
    const { seats } = seatTemplateOf('A', seatTemplate);
    expect(compare({ seats, seatTemplate }, {}).map(([topic]) => topic)).toEqual([
      'Cabin',
      'Seats',
    ]);
  });

  it('where two long notes part', () => {
    const notes = (word) => ({ notes: `${'Hangar three. '.repeat(20)}Tanks ${word}.` });
    const [[, mine, theirs]] = compare(notes('full'), notes('empty'));
    expect([mine, theirs]).toEqual(['…three. Tanks full.', '…three. Tanks empty.']);
  });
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
