import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, afterEach, expect, it } from 'vitest';
import { TEST_ENV, callerOf, createTestDatabase, pilotOf } from '@turboprop/api/testing';

// These tests run the built command. It has to lie inside the package to find PGlite.
const cli = join(import.meta.dirname, '../..');
mkdirSync(join(cli, '.cache'), { recursive: true });
const scratch = mkdtempSync(join(cli, '.cache/serve-'));
execFileSync(process.execPath, [join(cli, 'build.js'), join(scratch, 'dist')]);
const database = await createTestDatabase();

const running = [];
afterEach(() => Promise.all(running.splice(0).map(({ stop }) => stop('SIGKILL'))));
afterAll(async () => {
  await database?.drop();
  rmSync(scratch, { recursive: true });
});

function run(env = {}) {
  const child = spawn(process.execPath, [join(scratch, 'dist/code/main.js'), 'serve'], {
    cwd: scratch,
    env: { ...TEST_ENV, TMPDIR: process.env.TMPDIR, DATABASE_URL: database?.url, ...env },
  });
  const output = { text: '' };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (data) => (output.text += data));
  const ended = once(child, 'close').then(([code]) => ({ code, text: output.text }));
  const stop = (signal) => (child.kill(signal), ended);
  running.push({ stop });
  return { output, ended, stop, pid: child.pid };
}

async function serve(env) {
  const { output, ...server } = run(env);
  await expect.poll(() => output.text, { timeout: 50_000 }).toContain('Ctrl-C');
  const [, url, token] = /(http:\/\/127\.0\.0\.1:\d+)\/app\/sign-in#token=(\S+)/.exec(output.text);
  const session = (await callerOf(url)('POST', '/auth/verify', { token })).body;
  return { ...server, url, pilot: pilotOf(url, session) };
}

it('keeps every acknowledged record through kill -9 during writes', async () => {
  const first = await serve();
  const acknowledged = [];
  async function writeUntilKilled() {
    for (;;) {
      const reply = await first.pilot
        .call('POST', '/flight-logs', {
          id: randomUUID(),
          planId: randomUUID(),
          configId: randomUUID(),
          variant: 'A',
          route: 'KTEB KBOS',
          plannedTimeMin: 42,
          plannedFuelLb: 560,
          actualTimeMin: 44,
          actualFuelLb: 585,
          loggedAt: '2027-01-05T18:00:00Z',
        })
        .catch(() => undefined);
      if (!reply) return;
      expect(reply.status).toBe(201);
      if (acknowledged.push(reply.body.id) === 150) await first.stop('SIGKILL');
    }
  }
  await Promise.all(Array.from({ length: 8 }, writeUntilKilled));

  const second = await serve();
  const { records } = (await second.pilot.call('GET', '/flight-logs')).body;
  expect(acknowledged.length).toBeGreaterThanOrEqual(150);
  expect(records.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  expect((await second.stop('SIGTERM')).code).toBe(0);
}, 120_000);

// A limit on the size of its files makes writes fail as they do on a disk that fills up unseen.
it.skipIf(database || spawnSync('prlimit', ['--version']).error)(
  'stops with the cause when the embedded database cannot write, and starts again',
  async () => {
    const { pid, pilot, ended } = await serve();
    execFileSync('prlimit', [`--pid=${pid}`, '--fsize=1']);
    await expect(pilot.call('POST', '/auth/sign-out')).rejects.toThrow();
    expect(await ended).toEqual({ code: 1, text: expect.stringMatching(/cannot go on.*MB free/) });
    const { url } = await serve();
    expect((await pilotOf(url, pilot).call('GET', '/account')).status).toBe(200);
  },
  120_000,
);

it('refuses a port or a folder in use, and stops cleanly on Ctrl-C', async () => {
  const { url, stop } = await serve();
  const { port } = new URL(url);
  const refusal = (words) => ({ code: 1, text: expect.stringMatching(`^${words}.*\n$`) });
  expect(await run({ PORT: port }).ended).toEqual(refusal(`Port ${port} is in use`));
  if (!database) expect(await run().ended).toEqual(refusal('Another Turboprop Planner is using'));
  expect((await callerOf(url)('GET', '/health/ready')).status).toBe(200);
  expect((await stop('SIGINT')).code).toBe(0);
});

it('does not start in production without its settings', async () => {
  const { code, text } = await run({ NODE_ENV: 'production' }).ended;
  expect(code).toBe(1);
  expect(text).toContain('SESSION_SECRET: Needed in production');
});

it('reads a feed in a thread of the built command, and still stops when told', async () => {
  const NOTAM_FEED = join(scratch, 'notams.txt');
  writeFileSync(NOTAM_FEED, '!TEB 01/001 TEB RWY 06 PAPI U/S 2001010000-PERM');
  const { pilot, stop } = await serve({ NOTAM_FEED });
  const end = (icao, lat, lon) => ({ airport: { icao, lat, lon, elevFt: 10 } });
  const route = {
    departure: end('KTEB', 40.85, -74.06),
    arrival: end('KBOS', 42.36, -71.01),
    waypoints: [],
    etd: new Date().toISOString(),
  };
  const { body } = await pilot.call('POST', `/plans/${randomUUID()}/weather`, { route });
  expect(body.notams.items).toMatchObject([{ id: '01/001', location: 'KTEB' }]);
  expect((await stop('SIGTERM')).code).toBe(0);
});
