import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { issueLinks } from '../auth/magic-links.ts';
import { SETTING_NAMES, readConfig } from '../config.ts';
import { createTestDatabase, pilotOf, startTestApi } from '../testing.ts';
import { aircraft, change, openDevice, report } from './records.ts';

describe('settings', () => {
  const PRODUCTION = {
    SESSION_SECRET: 's'.repeat(32),
    PUBLIC_URL: 'https://planner.example.com',
    DATABASE_URL: 'postgres://planner:secret@db/planner',
    SMTP_URL: 'smtps://mail.example.com',
    MAIL_FROM: 'planner@example.com',
  };

  it('default to this machine alone', () => {
    expect(readConfig({ HOST: '', PORT: ' ' })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
  });

  it.each(Object.keys(PRODUCTION))('stop production without %s', (name) => {
    const env = { ...PRODUCTION, NODE_ENV: 'production' };
    expect(readConfig(env)[name]).toBe(PRODUCTION[name]);
    expect(() => readConfig({ ...env, [name]: '' })).toThrow(`${name}: Needed in production`);
  });

  it.each([
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'planner.example.com'],
    ['PUBLIC_URL', 'https://example.com/planner'],
    ['SESSION_SECRET', 'hunter2'],
    ['DATABASE_URL', 'mysql://planner:hunter2@db/planner'],
  ])('name a bad %s without repeating it', (name, value) => {
    expect(() => readConfig({ [name]: value })).toThrow(`${name}: `);
    expect(() => readConfig({ [name]: value })).not.toThrow('hunter2');
  });

  it('are all in .env.example', () => {
    const example = readFileSync(new URL('../../../../.env.example', import.meta.url), 'utf8');
    expect(SETTING_NAMES.filter((name) => !example.includes(`${name}=`))).toEqual([]);
  });
});

it('limits requests and sign-ins from one client, but never health checks', async () => {
  const api = await startTestApi({ REQUEST_LIMIT: '4', SIGN_IN_LIMIT: '2' });
  const statuses = [];
  for (let n = 0; n < 3; n++)
    statuses.push((await api.call('POST', '/auth/verify', { token: 'x' })).status);
  for (const path of ['/auth/options', '/auth/options', '/health/ready']) {
    statuses.push((await api.call('GET', path)).status);
  }
  await api.close();
  expect(statuses).toEqual([401, 401, 429, 200, 429, 200]);
});

describe.skipIf(!process.env.TEST_DATABASE_URL)('two copies on one PostgreSQL database', () => {
  let database, copies;
  beforeAll(async () => {
    database = await createTestDatabase();
    const env = { DATABASE_URL: database.url, MAGIC_LINK_LIMIT: '3', LOG_LEVEL: 'silent' };
    copies = await Promise.all([startTestApi(env), startTestApi(env)]);
  });
  afterAll(async () => {
    await Promise.all(copies.map((copy) => copy.close()));
    await database.drop();
  });

  const query = (sql) => copies[0].services.db.connection.query(sql);
  const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();
  async function onBoth() {
    const { token, user } = await copies[0].signIn();
    return copies.map(({ url }) => pilotOf(url, { token, user }));
  }

  it('that start together run each migration once', async () => {
    const counts = await query('SELECT count(*)::int AS runs FROM migrations GROUP BY name');
    expect([...new Set(counts.map(({ runs }) => runs))]).toEqual([1]);
  });

  it('let one magic link in once', async () => {
    for (let round = 0; round < 20; round++) {
      const token = (await issueLinks(copies[0].services, 'ann@example.com')).web.split('=')[1];
      const tries = copies.map(({ call }) => call('POST', '/auth/verify', { token }));
      expect(await statusesOf(tries)).toEqual([200, 401]);
    }
  });

  it('share the limit on links', async () => {
    const asks = [...copies, ...copies].map(({ call }) =>
      call('POST', '/auth/magic-link', { email: 'bob@example.com' }),
    );
    expect(await statusesOf(asks)).toEqual([202, 202, 202, 429]);
  });

  it('save one of two edits of a record, and give the other a conflict', async () => {
    const pilots = await onBoth();
    for (let round = 0; round < 20; round++) {
      const tail = aircraft();
      const { revision } = (await pilots[0].call('POST', '/aircraft', tail)).body;
      const edits = pilots.map(async ({ call }, n) => {
        const changes = [change({ ...tail, name: `Edit ${n}` }, revision)];
        return (await call('PUT', '/aircraft', { changes })).body.outcomes[0];
      });
      expect(await statusesOf(edits)).toEqual(['conflict', 'saved']);
    }
  });

  it('let a reader miss nothing that is written meanwhile', async () => {
    const pilots = await onBoth();
    const reader = await openDevice(pilots[0]);
    let writing = true;
    const writes = Array.from({ length: 200 }, (_, n) =>
      pilots[n % 2].call('POST', '/aircraft', aircraft()),
    );
    void Promise.all(writes).finally(() => (writing = false));
    while (writing) await reader.sync(pilots[0].transport);
    await reader.sync(pilots[1].transport);
    expect(reader.list('aircraft')).toHaveLength(200);
  });

  it('leave no link behind a report that is deleted as it is shared', async () => {
    const [one, two] = await onBoth();
    for (let round = 0; round < 20; round++) {
      const { id } = (await one.call('POST', '/reports', report())).body;
      await Promise.all([
        one.call('DELETE', `/reports/${id}`),
        two.call('POST', `/reports/${id}/share`),
      ]);
    }
    expect(await query('SELECT token FROM shares')).toEqual([]);
  });

  it('carry on after the database drops their connections', async () => {
    const pilots = await onBoth();
    await query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                 WHERE datname = current_database() AND pid <> pg_backend_pid()`);
    for (const { call } of pilots) {
      const status = async () => (await call('GET', '/account')).status;
      await expect.poll(status, { timeout: 20_000 }).toBe(200);
    }
  });
});
