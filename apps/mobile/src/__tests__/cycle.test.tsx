import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, screen } from '@testing-library/react-native';
import { bundledCycle, bundledParts } from '@turboprop/bundled-data';
import { cycleInfoFor } from '@turboprop/cycle';
import { Provider } from 'react-redux';
import { cycleFiles } from '../services/cycle-files.ts';
import { recallDownloadedCycle, storeCycle } from '../services/cycle-storage.ts';
import { useCycle } from '../hooks/use-cycle.ts';
import { cycleRecalled } from '../store/cycle-slice.ts';
import { createAppStore } from '../store/store.ts';
import { launch, renderApp, tap } from './support/render-app.tsx';
import { standInApi } from './support/stand-in-api.ts';

jest
  .spyOn(require('expo-crypto'), 'digestStringAsync')
  .mockImplementation(async (_, text) => sha256(text));

const SAMPLE = JSON.parse(
  readFileSync(
    `${__dirname}/../../../../packages/bundled-data/src/__tests__/fixtures/cycle-1.json`,
    'utf8',
  ),
);
const sha256 = (text) => createHash('sha256').update(text).digest('hex');
const cycleOf = (date) => ({ ...SAMPLE, info: cycleInfoFor(date, 1) });
const OLD = cycleOf('2098-01-01');
const NEW = cycleOf('2099-01-01');
const TEXT = JSON.stringify(NEW);

function serverWith({ described = TEXT, sent = () => [200, described], manifest = {} } = {}) {
  const api = standInApi();
  const bytes = Buffer.byteLength(described);
  api.on('GET /db/cycle', () => [
    200,
    { ...NEW.info, format: 1, bytes, sha256: sha256(described), ...manifest },
  ]);
  api.on('GET /db/download', sent);
  return api;
}

/** The cycle that the app would use after a restart. */
async function cycleAtStart() {
  const store = createAppStore();
  store.dispatch(cycleRecalled(await recallDownloadedCycle()));
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  return { store, cycle: renderHook(useCycle, { wrapper }).result };
}

it('replaces the cycle whole, and Home shows it after a restart without reading a part', async () => {
  await storeCycle(OLD);
  let deliver;
  const sent = () => new Promise((resolve) => (deliver = resolve));
  await renderApp({ path: 'settings', api: serverWith({ sent }) });
  await tap('Update database');
  expect(await screen.findByRole('progressbar', { name: 'Database download' })).toBeTruthy();
  await act(async () => deliver([200, TEXT]));
  await screen.findByText('The database is updated');
  await expect(cycleFiles.read('20980101.1-navdata.json')).rejects.toThrow();

  screen.unmount();
  const reads = [
    jest.spyOn(cycleFiles, 'read').mockClear(),
    ...Object.keys(bundledParts).map((part) => jest.spyOn(bundledParts, part)),
  ];
  await launch();
  await screen.findByText('Database 1 Jan 2099');
  for (const read of reads) expect(read).not.toHaveBeenCalled();

  const { cycle } = await cycleAtStart();
  const navdata = await cycle.current.navdata();
  expect(navdata.airport('KASE')).toBeDefined();
  expect(navdata.airport('KTEB')).toBeUndefined();
  expect((await cycle.current.performance('B')).tables).toHaveLength(1);
});

it('keeps the current cycle through every kind of failed update', async () => {
  await storeCycle(OLD);
  await renderApp({ path: 'settings' });
  const write = cycleFiles.write;
  const fillUp = () =>
    jest
      .spyOn(cycleFiles, 'write')
      .mockImplementationOnce(write)
      .mockRejectedValueOnce(new Error());

  for (const [server, message, prepare] of [
    [{ sent: () => [503, ''] }, /could not answer/],
    [{ sent: () => [200, TEXT.slice(0, 9000)] }, /cut off or damaged/],
    [{ manifest: { format: 2 } }, /newer version of the app/],
    [{ sent: () => [200, TEXT.replace('7838', '1838')] }, /cut off or damaged/],
    [{ described: JSON.stringify({ ...NEW, terrain: {} }) }, /not valid/],
    [{}, /could not be saved/, fillUp],
    [{ manifest: OLD.info }, 'There is no newer database'],
  ]) {
    serverWith(server);
    prepare?.();
    await tap('Update database');
    await screen.findByText(message);
    expect(screen.getByLabelText('Cycle: 20980101.1')).toBeTruthy();
  }

  await expect(cycleFiles.read('20990101.1-navdata.json')).rejects.toThrow();
  const { cycle } = await cycleAtStart();
  expect(cycle.current.info).toEqual(OLD.info);
  expect((await cycle.current.navdata()).airport('KASE').elevFt).toBe(7838);
});

it('uses the bundled cycle when that is newer, or the record of the download is damaged', async () => {
  await storeCycle(cycleOf('2020-01-02'));
  expect((await cycleAtStart()).cycle.current).toBe(bundledCycle);
  await AsyncStorage.setItem('downloaded-cycle', '{"format');
  expect((await cycleAtStart()).cycle.current).toBe(bundledCycle);
});

it('returns to the bundled cycle, and says so, when a downloaded part has gone', async () => {
  await storeCycle(NEW);
  await cycleFiles.remove((name) => name.includes('terrain'));
  const { store, cycle } = await cycleAtStart();
  await act(() => expect(cycle.current.terrain()).rejects.toThrow());
  expect(cycle.current).toBe(bundledCycle);
  expect(store.getState().cycle.lost).toBe(true);
});
