import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import device from '../../../../test-data/release-1/device.json';
import { mockDevice } from './support/device.ts';
import { launch, tap } from './support/render-app.tsx';
import { standInApi } from './support/stand-in-api.ts';

beforeEach(async () => {
  const { 'session-token': token, ...keys } = device.keys;
  await AsyncStorage.multiSet(Object.entries({ ...keys, ...device.records }));
  mockDevice.secrets.set('session-token', token);
  mockDevice.online = false;
  standInApi();
  const [made, start] = [Date.parse(device.at), performance.now()];
  jest.spyOn(Date, 'now').mockImplementation(() => Math.round(made + performance.now() - start));
});
afterEach(() => Date.now.mockRestore());

describe('what the screens of release 1 stored shows, offline,', () => {
  it.each([
    ['subscription', ['Yearly plan, until 20 Jan 2028.']],
    ['aircraft', ['Executive 350', 'Medevac 200']],
    ['plans', ['KASE to KDEN', 'KTEB to KBOS']],
    ['history', [/^Field length: /]],
    ['tables', ['N200 manual']],
    ['sync', ['8,215 lb', '8,240 lb']],
  ])('on %s', async (path, texts) => {
    await launch(path);
    for (const text of texts) expect(await screen.findAllByText(text)).not.toEqual([]);
    expect(screen.queryByText('Cannot be read')).toBeNull();
  });

  it('in its load sheets', async () => {
    await launch('weight-balance');
    await tap('Load sheets');
    expect(await screen.findByText('Golf trip')).toBeTruthy();
  });

  it('in its report', async () => {
    await launch('reports');
    await screen.findByText('Shared');
    await tap(/^KTEB to KBOS/);
    await tap(/^Takeoff/);
    expect(await screen.findAllByText(/^V1/)).not.toEqual([]);
  });
});
