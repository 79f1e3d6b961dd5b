import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS, recordKinds, SETTINGS_ID, upgradeRecord } from '@turboprop/domain';
import { describe, expect, it } from 'vitest';
import sample from '../../../../test-data/device-v1.json';
import { createMemoryStorage, openRecordStore } from '../index.ts';

const userId = JSON.parse(sample.keys.user).user.id;
const keyOf = (kind, id) => `records/${userId}/${kind}/record/${id}`;
const entriesOf = (kind) =>
  Object.entries(sample.records)
    .filter(([key]) => key.startsWith(keyOf(kind, '')))
    .map(([, text]) => JSON.parse(text));

async function open(texts) {
  const values = new Map(Object.entries(texts));
  const storage = createMemoryStorage(values);
  const store = openRecordStore({ storage, userId, newId: randomUUID });
  await Promise.all(recordKinds.map((kind) => store.load(kind)));
  return { store, values };
}

describe('a device of version 1', () => {
  it.each(recordKinds.filter((kind) => kind !== 'receipt'))(
    'opens with every %s whole',
    async (kind) => {
      const { store } = await open(sample.records);
      const stored = entriesOf(kind).flatMap(({ data }) => data ?? []);
      expect(stored).not.toEqual([]);
      // Each upgrade has a test of its own, that it keeps every value.
      const upgraded = stored.map((data) => upgradeRecord(kind, data).data);
      expect(new Set(store.list(kind))).toEqual(new Set(upgraded));
    },
  );

  it('stores an upgraded record only when it is edited, and without a conflict', async () => {
    const { store, values } = await open(sample.records);
    const [plan] = store.list('plan');
    const storedPlan = () => JSON.parse(values.get(keyOf('plan', plan.id)));
    expect(storedPlan().data.version).toBeUndefined();
    await store.save('plan', { ...plan, status: 'draft' }, { basedOn: plan });
    expect(storedPlan()).toMatchObject({ data: { version: 2 }, pending: { rivals: [] } });
  });

  it('still has its outbox, conflicts and refusals', async () => {
    const { store } = await open(sample.records);
    expect(store.status()).toMatchObject({
      unsynced: 5,
      conflicts: [
        { source: 'account', mine: { emptyWeightLb: 8215 }, theirs: { emptyWeightLb: 8240 } },
        { source: 'device', mine: { fuelLb: 2600 }, theirs: { fuelLb: 2800 } },
      ],
      refused: [{ kind: 'flightLog', message: 'The request is too large.' }],
      unreadable: [],
    });
  });
});

describe('what a newer app saved', () => {
  const { data: aircraft } = entriesOf('aircraft').find(({ pending }) => !pending);
  const key = keyOf('aircraft', aircraft.id);
  const entry = (data, version = 1) => JSON.stringify({ version, revision: 3, data });
  const seats = aircraft.seats.map((seat) => ({ ...seat, heated: true }));
  const UPDATE = expect.stringMatching(/newer version of the app/);

  it.each([
    ['an entry of a later version', entry(aircraft, 2), false],
    ['a record of a later version', entry({ ...aircraft, version: 99 }), false],
    ['a record with a new field', entry({ ...aircraft, owner: 'Ann' }), true],
    ['a record with a new field deep inside', entry({ ...aircraft, seats }), true],
  ])('is never overwritten: %s', async (_name, text, readable) => {
    const { store, values } = await open({ [key]: text });
    expect(store.list('aircraft')).toEqual(readable ? [aircraft] : []);
    expect(store.status().unreadable).toMatchObject(readable ? [] : [{ reason: UPDATE }]);
    const saved = await store.save('aircraft', { ...aircraft, name: 'Renamed' });
    expect(saved.error.message).toEqual(UPDATE);
    expect([...values]).toEqual([[key, text]]);
  });

  it('keeps its new settings through a change to the others', async () => {
    const units = { ...DEFAULT_SETTINGS.units, speed: 'km/h' };
    const newer = { ...DEFAULT_SETTINGS, units, pinned: ['takeoff'] };
    const key = keyOf('settings', SETTINGS_ID);
    const { store, values } = await open({ [key]: entry(newer) });
    await store.save('settings', { ...DEFAULT_SETTINGS, theme: 'dark' });
    expect(JSON.parse(values.get(key)).data).toEqual({ ...newer, theme: 'dark' });
  });
});
