import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { savedAnswer } from '@turboprop/calculators';
import { Platform } from 'react-native';
import sample from '../../../../test-data/device-v1.json';
import { cycleFiles } from '../services/cycle-files.ts';
import { recallCycles } from '../services/cycle-storage.ts';
import { recallDevice } from '../services/device.ts';
import { createLocalEntitlementService } from '../services/entitlement.ts';
import { recordStorage } from '../services/record-storage.ts';
import { mockDevice } from './support/device.ts';
import { launch } from './support/render-app.tsx';
import { standInApi } from './support/stand-in-api.ts';

const { user } = JSON.parse(sample.keys.user);
const ENTITLEMENT = `entitlement/${user.id}`;

describe('a device of version 1', () => {
  beforeEach(async () => {
    await AsyncStorage.multiSet(Object.entries({ ...sample.keys, ...sample.records }));
    for (const [key, value] of Object.entries(sample.secrets)) mockDevice.secrets.set(key, value);
  });

  it('remembers its pilot, trial and cycle', async () => {
    expect(await recallDevice()).toEqual({
      user,
      note: {
        email: user.email,
        disclaimerAcceptedAt: sample.keys['disclaimer-accepted-at'],
        fetched: true,
      },
      token: sample.secrets['session-token'],
      disclaimerAcceptedAt: sample.keys['disclaimer-accepted-at'],
    });
    const held = await createLocalEntitlementService(user.id).noteContact(Date.UTC(2027, 0, 7));
    expect(held.data).toMatchObject({ inTrial: true, expiresAt: '2027-01-20T07:05:10.002Z' });
    const pointer = JSON.parse(sample.keys['downloaded-cycle']);
    for (const part of ['navdata', 'terrain', 'A', 'B']) {
      await cycleFiles.write(`${pointer.info.version}-${part}.json`, '{}');
    }
    const { downloaded, held: waiting } = await recallCycles();
    expect(downloaded ?? waiting).toEqual(pointer);
  });

  it('starts offline on its active aircraft', async () => {
    await AsyncStorage.removeItem('downloaded-cycle');
    standInApi();
    mockDevice.online = false;
    await launch();
    expect(await screen.findByText('Executive 350')).toBeTruthy();
  });

  it('shows its saved calculation whole', () => {
    const [, text] = Object.entries(sample.records).find(([key]) => /calculation.record/.test(key));
    const { data } = JSON.parse(text);
    const { version, ...shown } = data.shown;
    expect(savedAnswer(data).data).toEqual({ ...shown, outputs: data.outputs, modelled: true });
  });
});

it('leaves alone a subscription that a newer app saved', async () => {
  await AsyncStorage.setItem(ENTITLEMENT, '{"version":3}');
  const read = await createLocalEntitlementService(user.id).getEntitlement();
  expect(read.error.message).toMatch(/newer version/);
  expect(await AsyncStorage.getItem(ENTITLEMENT)).toBe('{"version":3}');
});

describe('a long record', () => {
  // The first part would end between the two halves of the emoji.
  const text = `${'空'.repeat(499_999)}🛩${'空'.repeat(1_100_000)}`;

  it('comes back whole, from values that Android can read', async () => {
    await recordStorage.setMany([['a', text]]);
    expect((await recordStorage.getMany(['a']))[0] === text).toBe(true);
    expect(await recordStorage.keys()).toEqual(['a']);
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const sizes = stored.map(([, value]) => Buffer.byteLength(value));
    expect(Math.max(...sizes) < 2_000_000).toBe(Platform.OS === 'android');
    expect(stored.every(([, value]) => value.isWellFormed())).toBe(true);
  });

  it('leaves nothing behind when it shrinks or is removed', async () => {
    await recordStorage.setMany(['a', 'b'].map((key) => [key, text]));
    await recordStorage.setMany([['a', text.slice(0, 600_000)]]);
    expect((await recordStorage.getMany(['a']))[0].length).toBe(600_000);
    await recordStorage.setMany([['a', 'short']]);
    await recordStorage.removeMany(['b']);
    expect(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).toEqual([['a', 'short']]);
  });

  it('opens from the parts of version 1', async () => {
    await AsyncStorage.multiSet(Object.entries({ a: '#2', 'a#0': '{"ver', 'a#1': 'sion":1}' }));
    expect(await recordStorage.getMany(['a'])).toEqual(['{"version":1}']);
  });
});
