import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bundledCycle, bundledParts } from '@turboprop/bundled-data';
import { CYCLE_FORMAT, assembleCycleFile, cycleInfoFor, parseCycleFile } from '@turboprop/cycle';
import { afterAll, expect, it } from 'vitest';
import { cyclePublisher } from '../published-cycle.ts';
import { startTestApi } from '../testing.ts';

const folder = await mkdtemp(join(tmpdir(), 'cycle-'));
const CYCLE_FILE = join(folder, 'cycle.json');
const api = await startTestApi({ CYCLE_FILE });
const pilot = await api.signIn();
afterAll(() => Promise.all([api.close(), rm(folder, { recursive: true })]));

const publish = async (date) =>
  writeFile(
    CYCLE_FILE,
    JSON.stringify(await assembleCycleFile(cycleInfoFor(date, 1), bundledParts)),
  );

it('offers the bundled cycle unless the operator has a newer one', async () => {
  expect((await cyclePublisher(undefined)()).manifest).toMatchObject(bundledCycle.info);
  await publish('2020-01-02');
  expect((await pilot.call('GET', '/db/cycle')).body).toMatchObject(bundledCycle.info);
});

it.each(['gzip', 'identity'])('sends what the manifest describes, as %s', async (encoding) => {
  await publish('2099-01-01');
  const { body: manifest } = await pilot.call('GET', '/db/cycle');
  const response = await fetch(`${api.url}/db/download`, {
    headers: { authorization: `Bearer ${pilot.token}`, 'accept-encoding': encoding },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  expect(response.headers.get('content-encoding') ?? 'identity').toBe(encoding);
  expect(manifest).toEqual({
    version: '20990101.1',
    effectiveDate: '2099-01-01',
    format: CYCLE_FORMAT,
    bytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  });
  expect(parseCycleFile(String(bytes)).data.info.version).toBe(manifest.version);
});

it('never passes on a damaged or missing file', async () => {
  await writeFile(CYCLE_FILE, '{"format":1');
  expect((await pilot.call('GET', '/db/download')).status).toBe(503);
  await rm(CYCLE_FILE);
  expect((await pilot.call('GET', '/db/cycle')).status).toBe(503);
});

it.each(['/db/cycle', '/db/download'])('%s needs a session', async (path) => {
  expect((await api.call('GET', path)).status).toBe(401);
});
