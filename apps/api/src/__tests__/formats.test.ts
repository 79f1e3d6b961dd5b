import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { connectEmbedded, connectPostgres } from '@turboprop/db';
import { recordKinds } from '@turboprop/domain';
import { createMemoryStorage } from '@turboprop/sync';
import device from '../../../../test-data/device-v1.json';
import { createTestDatabase, pilotOf, startTestApi } from '../testing.ts';
import { aircraft, change, openDevice } from './records.ts';

const DUMP = new URL('../../../../test-data/database-v1.sql', import.meta.url);
/** A day on which the sample's session is live. */
const now = () => new Date('2027-01-07T12:00:00Z');
const session = { user: JSON.parse(device.keys.user).user, token: device.secrets['session-token'] };

/** The server's side of the device sample: each entry's record as it was last synced. */
const syncedOf = (kind) =>
  Object.entries(device.records)
    .filter(([key]) => key.includes(`/${kind}/record/`))
    .map(([key, text]) => ({ id: key.split('/').at(-1), ...JSON.parse(text) }))
    .filter(({ revision }) => revision > 0)
    .map(({ id, revision, data, pending }) => {
      const known = pending ? (pending.base ?? pending.rivals[0]?.data) : data;
      const onlyHere = pending && pending.rivals[0]?.source !== 'account' && !pending.base;
      return onlyHere ? { id, revision } : { id, revision, data: known };
    });

let folder, database, api, pilot;
const connect = () =>
  database ? connectPostgres(database.url, () => {}) : connectEmbedded(folder);

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'turboprop-formats-'));
  database = await createTestDatabase();
  const sql = await readFile(DUMP, 'utf8');
  if (database) {
    const client = new pg.Client(database.url);
    await client.connect();
    await client.query(sql).finally(() => client.end());
  } else {
    const pglite = await PGlite.create(join(folder, 'database'));
    await pglite.exec(sql).finally(() => pglite.close());
  }
  api = await startTestApi({}, { connect, now });
  pilot = pilotOf(api.url, session);
}, 120_000);

afterAll(async () => {
  await api?.close();
  await database?.drop();
  await rm(folder, { recursive: true, force: true });
});

describe('a database of version 1', () => {
  it('keeps its pilot signed in', async () => {
    expect((await pilot.call('GET', '/account')).body).toEqual(session.user);
  });

  it.each(recordKinds)('gives back every %s whole', async (kind) => {
    const { records } = (await pilot.transport.pull(kind, 0)).data;
    const synced = syncedOf(kind);
    expect(records.filter(({ data }) => data)).toHaveLength(synced.length);
    expect(synced.map(({ id }) => records.find((record) => record.id === id))).toMatchObject(
      synced,
    );
  });

  it('still opens its shared link', async () => {
    const [{ data: report }] = syncedOf('report');
    const path = `/share/${report.shareToken}`;
    expect((await api.call('GET', path)).body).toEqual({ report });
    const page = await fetch(api.url + path, { headers: { accept: 'text/html' } });
    expect(await page.text()).toContain('KSNA to KLAS');
  });

  it('takes the outbox of a device of version 1', async () => {
    const storage = createMemoryStorage(new Map(Object.entries(device.records)));
    const store = await openDevice(pilot, storage);
    await store.sync(pilot.transport);
    expect(store.status()).toMatchObject({ unsynced: 2, conflicts: [{}, {}], refused: [] });
    expect((await pilot.transport.pull('settings', 0)).data.records[0].data.theme).toBe('dark');
  });
});

describe('what a newer release wrote', () => {
  it('is relayed with its new fields, and refused if its version is later', async () => {
    const { transport } = await api.signIn();
    const extended = aircraft({ owner: { name: 'Ann' } });
    const reply = await transport.push('aircraft', [
      change(extended),
      change(aircraft({ version: 99 })),
    ]);
    expect(reply.data.outcomes[1].message).toMatch(/newer version/);
    expect((await transport.pull('aircraft', 0)).data.records).toMatchObject([{ data: extended }]);
  });

  it('stops the server: a later migration, or the files of another PostgreSQL', async () => {
    await api.services.db.connection.query(
      "INSERT INTO migrations (name, run_on) VALUES ('999_later', '2099-01-01')",
    );
    await api.close();
    api = undefined;
    await expect(connect()).rejects.toThrow(/newer version/);
    if (database) return;
    await writeFile(join(folder, 'database/PG_VERSION'), '99\n');
    await expect(connect()).rejects.toThrow(/is for PostgreSQL 99/);
  }, 60_000);
});
