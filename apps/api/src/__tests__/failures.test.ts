import { once } from 'node:events';
import { fsyncSync, statfsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { connectEmbedded } from '@turboprop/db';
import { createTestDatabase, startTestApi } from '../testing.ts';
import { aircraft, openDevice, report } from './records.ts';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync), statfsSync: vi.fn(fs.statfsSync) };
});

const folder = await mkdtemp(join(tmpdir(), 'turboprop-failures-'));
const api = await startTestApi(
  { ACCOUNT_LIMIT_MB: '1', LOG_LEVEL: 'silent' },
  { connect: () => connectEmbedded(folder) },
);
afterAll(() => api.close().finally(() => rm(folder, { recursive: true })));
afterEach(() => statfsSync.mockReset());

const leaveFree = (mb) => statfsSync.mockReturnValue({ bavail: mb, bsize: 1e6 });

describe('the embedded database', () => {
  it('flushes a record to disk before it answers', async () => {
    const pilot = await api.signIn();
    fsyncSync.mockClear();
    await pilot.call('GET', '/revisions');
    expect(fsyncSync).not.toHaveBeenCalled();
    await pilot.call('POST', '/aircraft', aircraft());
    expect(fsyncSync).toHaveBeenCalled();
  });

  it('takes no more records on a nearly full disk, but still revokes and deletes', async () => {
    const [pilot, flight] = [await api.signIn(), report()];
    await pilot.call('POST', '/reports', flight);
    const { token } = (await pilot.call('POST', `/reports/${flight.id}/share`)).body;
    leaveFree(20);
    const refused = await pilot.call('POST', '/reports', report());
    expect(refused).toMatchObject({
      status: 507,
      body: { error: { message: expect.stringMatching(/disk is full/) } },
    });
    expect((await api.call('GET', '/health/ready')).status).toBe(503);
    expect((await pilot.call('DELETE', `/reports/${flight.id}`)).status).toBe(204);
    expect((await api.call('GET', `/share/${token}`)).status).toBe(404);
  });

  it('says how much room a first start needs', async () => {
    leaveFree(20);
    await expect(connectEmbedded(join(folder, 'new'))).rejects.toThrow(/20 MB free.*needs 72 MB/);
  });
});

it('keeps on the device what a full account cannot take, until there is room', async () => {
  const pilot = await api.signIn();
  const phone = await openDevice(pilot);
  const [first, second] = [1, 2].map(() => report({ title: 'x'.repeat(600_000) }));
  await phone.saveMany('report', [first, second]);
  await phone.sync(pilot.transport);
  expect(phone.status().refused).toMatchObject([
    { id: second.id, message: expect.stringMatching(/at most 1 MB/) },
  ]);
  await phone.remove('report', first.id);
  await phone.sync(pilot.transport);
  await phone.sync(pilot.transport);
  expect(phone.status()).toMatchObject({ unsynced: 0, refused: [] });
});

it.skipIf(!process.env.TEST_DATABASE_URL)(
  'is not ready, and still shuts down, when PostgreSQL stops answering',
  async () => {
    const database = await createTestDatabase();
    const url = new URL(database.url);
    const { hostname, port } = url;
    const sockets = [];
    const relay = createServer({ allowHalfOpen: true }, (client) => {
      const server = connect(Number(port), hostname);
      sockets.push(...[client, server].map((socket) => socket.on('error', () => {})));
      client.pipe(server).pipe(client);
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    url.host = `127.0.0.1:${relay.address().port}`;
    const behind = await startTestApi({ DATABASE_URL: url.href, LOG_LEVEL: 'silent' });
    expect((await behind.call('GET', '/health/ready')).status).toBe(200);

    for (const socket of sockets) socket.unpipe().pause();
    expect((await behind.call('GET', '/health/ready')).status).toBe(503);
    await behind.close();
    for (const socket of sockets) socket.destroy();
    relay.close();
    await database.drop();
  },
);
