import { mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { HOUR_MS } from '@turboprop/aero';
import { ok } from '@turboprop/domain';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { readConfig } from '../config.ts';
import { createFeed } from '../feeds/feed.ts';
import { startStandInFeed } from './stand-in-feed.ts';

const NOW = new Date('2027-03-01T02:20:00Z');
const hoursAgo = (hours) => new Date(NOW.getTime() - hours * HOUR_MS);
const [server, elsewhere] = await Promise.all([startStandInFeed(), startStandInFeed()]);
const folder = await mkdtemp(join(tmpdir(), 'feeds-'));
const read = vi.fn((bytes) => ok({ items: [bytes.toString()] }));

function open(name, source, env = {}) {
  const settings = readConfig({ [`${name}_FEED`]: source, FEED_CACHE_SECONDS: '0', ...env });
  const feed = createFeed({ settings, now: () => NOW, warn() {} }, name, read);
  return (wanted) => feed({ stations: ['KTEB'], timesMs: [], ...wanted });
}
const notams = (env) => open('NOTAM', `${server.url}/notam?id={station}`, env);

async function file(content, changedAt) {
  const path = join(folder, 'feed');
  await writeFile(path, content);
  await utimes(path, changedAt, changedAt);
  return path;
}

beforeEach(() => {
  read.mockClear();
  for (const each of [server, elsewhere]) each.requests.length = 0;
});
afterAll(async () => {
  server.close();
  elsewhere.close();
  await rm(folder, { recursive: true });
});

describe('a feed that failed', () => {
  it.each([
    [202, ''],
    [206, 'half of them'],
    [304, ''],
  ])('is not taken for an answer when it gives %i', async (status, body) => {
    server.set('notam', (_url, res) => res.writeHead(status).end(body));
    expect(await notams()()).toMatchObject({ items: [], failure: `The feed answered ${status}` });
  });

  it.each(['', '\ufeff\r\n', gzipSync('')])('is not an empty file (%#)', async (content) => {
    server.set('notam', (_url, res) => res.end(content));
    for (const source of [await file(content, NOW), `${server.url}/notam`]) {
      expect((await open('NOTAM', source)()).failure).toBe('The feed’s file is empty');
    }
    expect((await notams()()).failure).toBeUndefined();
  });

  it.each(['NOTAM', 'METAR', 'TAF'])('is not a %s file that nobody updates', async (name) => {
    async function sourcesChanged(at) {
      server.set('notam', (_url, res) => res.setHeader('last-modified', at.toUTCString()).end('A'));
      const sources = [await file('A', at), `${server.url}/notam`];
      return Promise.all(sources.map((source) => open(name, source)()));
    }
    const aged = { items: ['A'], fetchedAt: hoursAgo(3) };
    expect(await sourcesChanged(hoursAgo(3))).toMatchObject([aged, aged]);
    const dead = {
      items: [],
      failure: 'The feed’s file has not changed since 1 Mar 2025, 02:20 UTC',
    };
    expect(await sourcesChanged(hoursAgo(730 * 24))).toMatchObject([dead, dead]);
    expect((await sourcesChanged(hoursAgo(-5)))[0].fetchedAt).toEqual(NOW);
  });

  it('dates a forecast from its file, and leaves its age to the forecast', async () => {
    expect((await open('WINDS', await file('A', hoursAgo(30)))()).fetchedAt).toEqual(NOW);
    expect(read.mock.calls[0][1]).toEqual(hoursAgo(30));
  });
});

it('reads content again only when it has changed', async () => {
  const feed = open('METAR', await file('A', hoursAgo(1)));
  await Promise.all([feed(), feed()]);
  await file('A', NOW);
  expect(await feed()).toMatchObject({ items: ['A'], fetchedAt: NOW });
  expect(read).toHaveBeenCalledTimes(1);
  await file('B', NOW);
  expect((await feed()).items).toEqual(['B']);
});

describe('placeholders', () => {
  const echo = (missing) => (url, res) =>
    res.writeHead(url.search.includes(missing) ? 404 : 200).end(url.search.slice(1));
  const timesMs = [2, 3, 4.5].map((hours) => hoursAgo(-hours).getTime());
  const winds = (env) => open('WINDS', `${server.url}/winds?{date}.t{cycle}z.f{hour}`, env);

  it('name the forecast hours of the flight in the latest cycle', async () => {
    server.set('winds', echo('nothing'));
    expect((await winds()({ timesMs })).items).toEqual([
      '20270301.t00z.f003',
      '20270301.t00z.f006',
    ]);
    const hourly = winds({ WINDS_FEED_CYCLE_HOURS: '1', WINDS_FEED_STEP_HOURS: '1' });
    expect((await hourly({ timesMs: [timesMs[0]] })).items).toEqual(['20270301.t02z.f002']);
  });

  it('take the same times from the cycle before, until the latest is published', async () => {
    server.set('winds', echo('20270301'));
    expect(await winds()({ timesMs })).toMatchObject({
      items: ['20270228.t18z.f009', '20270228.t18z.f012'],
    });
    server.set('winds', echo('2027'));
    expect((await winds()({ timesMs })).failure).toBe('The feed answered 404');
  });

  it('never take an earlier day’s notices for today’s', async () => {
    const feed = open('NOTAM', `${server.url}/notam?{year}-{month}-{day}/{station}`);
    server.set('notam', echo('nothing'));
    expect((await feed()).items).toEqual(['2027-03-01/KTEB']);
    server.set('notam', echo('03-01'));
    expect((await feed()).failure).toBe('The feed answered 404');
  });
});

describe('OAuth 2 client credentials', () => {
  const client = {
    NOTAM_FEED_TOKEN_URL: `${elsewhere.url}/token`,
    NOTAM_FEED_CLIENT_ID: 'planner',
    NOTAM_FEED_CLIENT_SECRET: 'secret',
    NOTAM_FEED_SCOPE: 'notams read',
  };
  const bodies = [];
  function issueTokens(seconds) {
    bodies.length = 0;
    elsewhere.set('token', async (_url, res) => {
      bodies.push((await res.req.toArray()).join(''));
      const token = {
        access_token: `t${bodies.length}`,
        token_type: 'Bearer',
        expires_in: seconds,
      };
      res.setHeader('content-type', 'application/json').end(JSON.stringify(token));
    });
  }
  const refuse = (token) => (_url, res) => {
    const { authorization } = res.req.headers;
    res.writeHead(authorization.includes(token) ? 401 : 200).end(authorization);
  };

  it('share one token, and renew it when it is refused', async () => {
    issueTokens(3600);
    server.set('notam', refuse('nothing'));
    const [feed, wanted] = [notams(client), { stations: ['KTEB', 'KBOS'] }];
    expect((await feed(wanted)).items).toEqual(['Bearer t1', 'Bearer t1']);
    expect(elsewhere.requests[0].headers.authorization).toBe(`Basic ${btoa('planner:secret')}`);
    server.set('notam', refuse('t1'));
    expect((await feed(wanted)).items).toEqual(['Bearer t2', 'Bearer t2']);
    expect(bodies).toEqual(Array(2).fill('grant_type=client_credentials&scope=notams+read'));
    server.set('notam', refuse('Bearer'));
    expect((await feed()).failure).toBe('The feed refused the server’s sign-in');
  });

  it('renew a token before it runs out', async () => {
    issueTokens(0.05);
    server.set('notam', refuse('nothing'));
    const feed = notams(client);
    await feed();
    await setTimeout(60);
    expect((await feed()).items).toEqual(['Bearer t2']);
  });

  it('send neither secret nor token on to another origin', async () => {
    elsewhere.set('token', (_url, res) => res.writeHead(307, { location: server.url }).end());
    expect((await notams(client)()).failure).toBe('The server could not sign in to the feed');
    expect(server.requests).toEqual([]);
    issueTokens(3600);
    server.set('notam', (_url, res) =>
      res.writeHead(302, { location: `${elsewhere.url}/taf` }).end(),
    );
    elsewhere.set('taf', (_url, res) => res.end(String(res.req.headers.authorization)));
    expect((await notams(client)()).items).toEqual(['undefined']);
  });

  it('must be whole', () => {
    expect(() => readConfig({ TAF_FEED_CLIENT_ID: 'planner' })).toThrow(/TAF_FEED_TOKEN_URL/);
  });
});

describe('a provider’s limits', () => {
  it('keep the requests at once to the setting', async () => {
    let [open, most] = [0, 0];
    server.set('notam', async (url, res) => {
      most = Math.max(most, ++open);
      while (most < 2) await setTimeout(1);
      await setTimeout(5);
      open--;
      res.end(url.search);
    });
    const stations = ['A', 'B', 'C', 'D', 'E', 'F'];
    expect((await notams({ FEED_REQUESTS_AT_ONCE: '2' })({ stations })).items).toHaveLength(6);
    expect(most).toBe(2);
  });

  it('are waited out when the wait is short', async () => {
    const times = [];
    server.set('notam', (_url, res) =>
      res.writeHead(times.push(Date.now()) === 1 ? 429 : 200, { 'retry-after': '1' }).end('A'),
    );
    expect((await notams()()).items).toEqual(['A']);
    expect(times[1] - times[0]).toBeGreaterThanOrEqual(1000);
  });

  it.each([
    [429, '600'],
    [503, new Date(Date.now() + 1_800_000).toUTCString()],
  ])('hold every request back after a %i with a long one', async (status, wait) => {
    server.set('notam', (_url, res) => res.writeHead(status, { 'retry-after': wait }).end());
    const feed = notams();
    for (const station of ['KTEB', 'KBOS']) {
      expect((await feed({ stations: [station] })).failure).toMatch(/asks to be left for \d\d min/);
    }
    expect(server.requests).toHaveLength(1);
  });
});
