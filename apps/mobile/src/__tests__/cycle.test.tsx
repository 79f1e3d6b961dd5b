import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, screen } from '@testing-library/react-native';
import { bundledCycle, bundledParts } from '@turboprop/bundled-data';
import { CYCLE_FORMAT, cycleInfoFor } from '@turboprop/cycle';
import { Provider } from 'react-redux';
import { cycleFiles } from '../services/cycle-files.ts';
import { recallCycles, storeCycle } from '../services/cycle-storage.ts';
import { useCycle } from '../hooks/use-cycle.ts';
import { cyclesRecalled } from '../store/cycle-slice.ts';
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
const cycleOf = (date) => ({ ...SAMPLE, format: CYCLE_FORMAT, info: cycleInfoFor(date, 1) });
const OLD = cycleOf('2026-10-01');
const NEW = cycleOf('2026-11-01');
const TEXT = JSON.stringify(NEW);

function serverWith({ described = TEXT, sent = () => [200, described], manifest = {} } = {}) {
  const api = standInApi();
  const bytes = Buffer.byteLength(described);
  api.on('GET /db/cycle', () => [
    200,
    { ...NEW.info, format: CYCLE_FORMAT, bytes, sha256: sha256(described), ...manifest },
  ]);
  api.on('GET /db/download', sent);
  return api;
}

/** The cycle that the app would use after a restart. */
async function cycleAtStart() {
  const store = createAppStore();
  store.dispatch(cyclesRecalled(await recallCycles()));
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
  await expect(cycleFiles.read('20261001.1-navdata.json')).rejects.toThrow();

  screen.unmount();
  const reads = [
    jest.spyOn(cycleFiles, 'read').mockClear(),
    ...Object.keys(bundledParts).map((part) => jest.spyOn(bundledParts, part)),
  ];
  await launch();
  await screen.findByText('Database 1 Nov 2026');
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
    [{ manifest: { format: CYCLE_FORMAT + 1 } }, /newer version of the app/],
    [{ sent: () => [200, TEXT.replace('7838', '1838')] }, /cut off or damaged/],
    [{ described: JSON.stringify({ ...NEW, terrain: {} }) }, /not valid/],
    [{}, /could not be saved/, fillUp],
    [{ manifest: OLD.info }, 'There is no newer database'],
  ]) {
    serverWith(server);
    prepare?.();
    await tap('Update database');
    await screen.findByText(message);
    expect(screen.getByLabelText('Cycle: 20261001.1')).toBeTruthy();
  }

  await expect(cycleFiles.read('20261101.1-navdata.json')).rejects.toThrow();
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

it('returns to the bundled cycle when a part is damaged, and still says so after a restart', async () => {
  await storeCycle(NEW);
  await cycleFiles.write('20261101.1-terrain.json', '{"cut');
  const { store, cycle } = await cycleAtStart();
  await act(() => expect(cycle.current.terrain()).rejects.toThrow());
  expect(cycle.current).toBe(bundledCycle);
  expect(store.getState().cycle.lost).toBe(true);

  await renderApp({ path: 'settings', api: serverWith() });
  expect(await screen.findAllByText(/could not be read/)).not.toEqual([]);
  await tap('Update database');
  await screen.findByText('The database is updated');
  expect(screen.queryByText(/could not be read/)).toBeNull();
});

it('holds a cycle until its date, beside the one in use', async () => {
  await storeCycle(OLD);
  const future = cycleOf('2099-01-01');
  const api = serverWith({ described: JSON.stringify(future), manifest: future.info });
  await renderApp({ path: 'settings', api });
  await tap('Update database');
  await screen.findByText('Cycle 20990101.1 is held until 1 Jan 2099');
  expect(screen.getByLabelText('Cycle: 20261001.1')).toBeTruthy();

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2099, 0, 1));
  const onTheDay = await recallCycles().finally(() => clock.mockRestore());
  expect(onTheDay).toMatchObject({ downloaded: { info: future.info }, held: null });

  await tap('Discard');
  await tap('Use the app’s own database');
  await tap('Remove download');
  await screen.findByLabelText(`Cycle: ${bundledCycle.info.version}`);
  expect(await cycleFiles.names()).toEqual([]);
});

it('stores nothing of a download that is cancelled', async () => {
  let deliver;
  const sent = () => new Promise((resolve) => (deliver = resolve));
  await renderApp({ path: 'settings', api: serverWith({ sent }) });
  await tap('Update database');
  await tap('Cancel download');
  await act(async () => deliver([200, TEXT]));
  expect(screen.queryByRole('progressbar', { name: 'Database download' })).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
  expect((await recallCycles()).downloaded).toBeNull();
});

it('takes the airports of a cycle in format 1, with the bundled tables', async () => {
  await storeCycle({ ...NEW, format: 1 });
  const { cycle } = await cycleAtStart();
  expect((await cycle.current.navdata()).airport('KTEB')).toBeUndefined();
  const tables = jest.spyOn(bundledParts, 'performance').mockResolvedValueOnce('bundled');
  const again = (await cycleAtStart()).cycle;
  expect(await again.current.performance('B')).toBe('bundled');
  tables.mockRestore();
});
