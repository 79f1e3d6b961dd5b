import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { errorReplySchema, recordKinds } from '@turboprop/domain';
import { readConfig } from '../config.ts';
import { openLog } from '../middleware/logging.ts';
import { callerOf, startTestApi } from '../testing.ts';
import { aircraft, change, report } from './records.ts';

const webDir = mkdtempSync(join(tmpdir(), '.web-'));
mkdirSync(join(webDir, '_expo'));
writeFileSync(join(webDir, 'index.html'), '<title>Planner</title>');
writeFileSync(join(webDir, '_expo/app-1a2b.js'), 'run();'.repeat(5000));

const logged = [];
const log = openLog(readConfig({ LOG_LEVEL: 'info' }), { write: (line) => logged.push(line) });
const api = await startTestApi({ WEB_DIR: webDir }, { log });
afterAll(async () => {
  await api.close();
  rmSync(webDir, { recursive: true });
});

const PUBLIC = [
  'GET /',
  'GET /app{/*screen}',
  'GET /health/live',
  'GET /health/ready',
  'GET /auth/options',
  'POST /auth/magic-link',
  'POST /auth/verify',
  'POST /auth/apple',
  'POST /auth/apple/callback',
  'GET /open/sign-in',
  'GET /open/sign-in.js',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /share/:token',
];

const routesOf = (router) =>
  router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? routesOf(handle) : [];
    const methods = Object.keys(route.methods).map((method) => method.toUpperCase());
    return [route.path].flat().flatMap((path) => methods.map((method) => `${method} ${path}`));
  });
const ROUTES = routesOf(api.app.router);

/** Calls a route as a new pilot, since some routes end the session. */
async function walk(route, { id = randomUUID(), body = undefined, call = undefined }) {
  const [method, path] = route.split(' ');
  return (call ?? (await api.signIn()).call)(method, path.replace(/:\w+/, id), body);
}

function expectRefusal({ status, body }, route) {
  expect(`${route} ${status}`).toMatch(/ 4\d\d$/);
  expect(errorReplySchema.safeParse(body).success, route).toBe(true);
}

describe('every route', () => {
  it('of the specification is there', () => {
    expect(ROUTES).toEqual(
      expect.arrayContaining([
        ...PUBLIC,
        'GET /aircraft',
        'PUT /aircraft',
        'POST /plans',
        'POST /plans/:id/weather',
        'POST /reports',
        'POST /reports/:id/share',
        'DELETE /reports/:id',
        'GET /db/cycle',
        'GET /db/download',
        'DELETE /account',
      ]),
    );
  });

  it('but the public ones answers 401 without a session', async () => {
    for (const route of ROUTES.filter((name) => !PUBLIC.includes(name))) {
      for (const call of [api.call, callerOf(api.url, 'made-up')]) {
        expect((await walk(route, { call })).status, route).toBe(401);
      }
    }
  });

  it("keeps a pilot's records from another's token", async () => {
    const owner = await api.signIn();
    const { db, now } = api.services;
    const data = { id: randomUUID(), name: 'N350SECRET' };
    const write = { ...change(data), text: JSON.stringify(data) };
    for (const kind of recordKinds)
      await db.records.write({ userId: owner.user.id, kind, now: now() }, [write]);
    const link = (await owner.call('POST', `/reports/${data.id}/share`)).body;
    const before = (await owner.call('GET', '/revisions')).body;

    for (const route of ROUTES) {
      const reply = await walk(route, { id: data.id });
      if (route.includes('/:')) expectRefusal(reply, route);
      expect(reply.status, route).toBeLessThan(500);
      expect(JSON.stringify(reply.body), route).not.toMatch(
        new RegExp(`SECRET|${data.id}|${link.token}`),
      );
    }
    expect((await owner.call('GET', '/revisions')).body).toEqual(before);
    expect((await owner.call('POST', `/reports/${data.id}/share`)).body).toEqual(link);
  });

  const withBody = ROUTES.filter((route) => /^(PUT|POST)/.test(route));
  it.each([
    ['cut-off JSON', '{"changes":['],
    ['null', 'null'],
    ['an array', '[]'],
    ['an empty object', '{}'],
    ['wrong types', '{"changes":[null],"id":5,"email":{},"token":[],"identityToken":1}'],
    ['deep nesting', `{"changes":${'['.repeat(50_000)}${']'.repeat(50_000)}}`],
    ['6 MB', JSON.stringify({ padding: 'x'.repeat(6e6) })],
  ])('refuses a body of %s', async (_name, body) => {
    for (const route of withBody.filter((name) => name !== 'POST /auth/sign-out')) {
      expectRefusal(await walk(route, { body }), route);
    }
  });

  it.each(['x', '%00', '%E0%A4', "'--", 'x'.repeat(5000)])(
    'refuses malformed id %#',
    async (id) => {
      for (const route of ROUTES.filter((name) => name.includes('/:'))) {
        expectRefusal(await walk(route, { id }), route);
      }
    },
  );

  it.each(['after=-1', 'after=x', 'after=1e30', 'limit=0', 'limit=501', 'after=1&after=2'])(
    'of pages refuses %s',
    async (query) => expectRefusal(await walk(`GET /aircraft?${query}`, {}), query),
  );

  it('refuses a record that is nested too deeply to store', async () => {
    const extra = `{"extra":${'['.repeat(100_000)}${']'.repeat(100_000)},`;
    const body = JSON.stringify(aircraft()).replace('{', extra);
    expectRefusal(await walk('POST /aircraft', { body }), 'POST /aircraft');
  });
});

describe('a share link', () => {
  async function shared() {
    const [pilot, data] = [await api.signIn(), report()];
    expect((await pilot.call('POST', '/reports', data)).status).toBe(201);
    const share = async () => (await pilot.call('POST', `/reports/${data.id}/share`)).body;
    const put = (...args) => pilot.call('PUT', '/reports', { changes: [change(...args)] });
    const { revision } = (await pilot.call('GET', '/reports')).body.records[0];
    return { pilot, data, share, put, revision, link: await share() };
  }
  const open = ({ token }) => api.call('GET', `/share/${token}`);

  it('acceptance 9: opens the report without an account, until the report is deleted', async () => {
    const { pilot, data, link } = await shared();
    expect(link.url).toBe(`${api.url}/share/${link.token}`);
    expect((await open(link)).body).toEqual({ report: data });
    expect((await pilot.call('DELETE', `/reports/${data.id}`)).status).toBe(204);
    expect((await open(link)).status).toBe(404);
    expect((await pilot.call('POST', `/reports/${data.id}/share`)).status).toBe(404);
  });

  it('is the same until it is revoked, and then a new one', async () => {
    const { pilot, data, link, share } = await shared();
    expect(await share()).toEqual(link);
    await pilot.call('DELETE', `/reports/${data.id}/share`);
    const next = await share();
    expect([(await open(link)).status, (await open(next)).status]).toEqual([404, 200]);
  });

  it('stays revoked when a report is deleted by sync and made again', async () => {
    const { data, link, put, revision } = await shared();
    await put(null, revision, data.id);
    expect((await put(data)).body.outcomes[0].status).toBe('saved');
    expect((await open(link)).status).toBe(404);
  });

  it('is revoked by syncing the report as not shared, also one that another device made since', async () => {
    const { data, link, put, share, revision } = await shared();
    const revoked = { ...data, shareToken: link.token, shared: false };
    await put(revoked, revision);
    expect((await open(link)).status).toBe(404);
    const next = await share();
    await put(revoked, revision);
    expect((await open(next)).status).toBe(404);
  });

  it('stays out of the log, like every token and address', async () => {
    const { pilot, link } = await shared();
    await open(link);
    await api.call('POST', '/auth/magic-link', { email: pilot.user.email });
    const [, token] = /#token=(\S+)/.exec(api.printed.at(-1));
    await api.call('POST', '/auth/verify', { token });
    await api.call('GET', '/account');
    expect(logged.join()).toContain('"route":"/share/:token","status":200');
    for (const secret of [link.token, pilot.token, token, pilot.user.email]) {
      expect(logged.join()).not.toContain(secret);
    }
  });
});

it('posting a record again is harmless, and never replaces another version', async () => {
  const [pilot, data] = [await api.signIn(), report()];
  const first = await pilot.call('POST', '/reports', data);
  expect((await pilot.call('POST', '/reports', data)).body).toEqual(first.body);
  expect((await pilot.call('POST', '/reports', { ...data, planId: randomUUID() })).status).toBe(
    409,
  );
});

it('offers no Apple sign-in until it is set up', async () => {
  expect((await api.call('GET', '/auth/options')).body.apple).toBeNull();
  const { status } = await api.call('POST', '/auth/apple', { identityToken: 'a.b.c', nonce: 'n' });
  expect(status).toBe(404);
});

it('serves the web app, compressed, with only its hashed files cached', async () => {
  for (const path of ['/', '/app', '/app/aircraft/12']) {
    const { body, headers } = await api.call('GET', path);
    expect([body, headers.get('cache-control')]).toEqual(['<title>Planner</title>', 'no-cache']);
    expect(headers.get('content-security-policy')).toContain("script-src 'self';");
  }
  const { headers } = await api.call('GET', '/_expo/app-1a2b.js');
  expect(headers.get('content-encoding')).toMatch(/gzip|br/);
  expect(headers.get('cache-control')).toContain('immutable');
  expect((await api.call('GET', '/_expo/app-old.js')).status).toBe(404);
});
