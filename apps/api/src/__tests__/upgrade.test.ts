import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { afterAll, expect, it } from 'vitest';
import { connectEmbedded } from '@turboprop/db';
import { readRecord, recordKinds } from '@turboprop/domain';
import { createMemoryStorage } from '@turboprop/sync';
import device from '../../../../test-data/release-1/device.json';
import { pilotOf, startTestApi } from '../testing.ts';
import { openDevice } from './records.ts';

// Both were made through the screens of release 1, which left a conflict and an unsynced setting.
const ARCHIVE = new URL('../../../../test-data/release-1/data-folder.tar.br', import.meta.url);

const folder = await mkdtemp(join(tmpdir(), 'turboprop-upgrade-'));
execFileSync('tar', ['-xf', '-'], {
  cwd: folder,
  input: brotliDecompressSync(await readFile(ARCHIVE)),
});
const api = await startTestApi(
  {},
  { connect: () => connectEmbedded(folder), now: () => new Date(device.at) },
);
afterAll(() => api.close().finally(() => rm(folder, { recursive: true })));

const { user } = JSON.parse(device.keys.user);
const pilot = pilotOf(api.url, { user, token: device.keys['session-token'] });
const storedOf = (kind) =>
  Object.entries(device.records)
    .filter(([key]) => key.includes(`/${kind}/record/`))
    .map(([, text]) => JSON.parse(text).data);

it('carries the data folder and the device of release 1 across, and a new device gets it all', async () => {
  const phone = await openDevice(
    pilot,
    createMemoryStorage(new Map(Object.entries(device.records))),
  );
  expect(await phone.sync(pilot.transport)).toEqual({ success: true, data: { healed: 0 } });
  const [conflict, ...others] = phone.status().conflicts;
  expect([conflict.mine.emptyWeightLb, conflict.theirs.emptyWeightLb, others]).toEqual([
    8215,
    8240,
    [],
  ]);
  await phone.resolve(conflict, 'mine');
  await phone.sync(pilot.transport);

  const tablet = await openDevice(pilot);
  await tablet.sync(pilot.transport);
  const kinds = recordKinds.filter((kind) => storedOf(kind).length > 0);
  expect(kinds).toHaveLength(8);
  for (const kind of kinds) {
    const { records } = (await pilot.transport.pull(kind, 0)).data;
    expect(new Set(records.flatMap(({ data }) => data ?? [])), kind).toEqual(
      new Set(storedOf(kind)),
    );
    for (const store of [phone, tablet]) {
      const opened = (await store.select(kind, () => true)).data;
      const expected = storedOf(kind).map((data) => readRecord(kind, data).data);
      expect(new Set(opened), kind).toEqual(new Set(expected));
      expect(store.status()).toMatchObject({ unsynced: 0, unreadable: [] });
    }
  }
});

it('still opens the link that release 1 made', async () => {
  const [{ shareToken }] = storedOf('report');
  const page = await fetch(`${api.url}/share/${shareToken}`, { headers: { accept: 'text/html' } });
  expect(await page.text()).toContain('KTEB to KBOS');
});
