import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { bundledCycle } from '@turboprop/bundled-data';
import { BRIEFING_ITEMS, briefingSchema } from '@turboprop/domain';
import { runwayWeather } from '@turboprop/flight-plan';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { readConfig } from '../config.ts';
import { createFeedWeather } from '../feeds/briefing.ts';
import { routeStations } from '../feeds/stations.ts';
import { startTestApi } from '../testing.ts';
import { startStandInFeed } from './stand-in-feed.ts';

const START = new Date('2027-01-31T23:20:00Z');
let clock = START;
const now = () => clock;
const navdata = await bundledCycle.navdata();
const [feed, elsewhere] = await Promise.all([startStandInFeed(now), startStandInFeed(now)]);
const api = await startTestApi({ ...feed.env, LOG_LEVEL: 'silent' }, { now });
const pilot = await api.signIn();
const folder = await mkdtemp(join(tmpdir(), 'feeds-'));

/** The server keeps its settings. Feeds with others are read here, as its threads read them. */
let weather;
const configure = (env) => {
  weather = createFeedWeather({ settings: readConfig(env), now, warn() {} });
};
async function writeFeed(name, content, changedAt = START) {
  await writeFile(join(folder, name), content);
  await utimes(join(folder, name), changedAt, changedAt);
  return join(folder, name);
}
const end = (code) => ({
  airport: navdata.airport(code),
  runway: navdata.airport(code).runways[0],
});
const routeOf = (from, to, etd = '2027-01-31T23:50:00Z') => ({
  departure: end(from),
  arrival: end(to),
  waypoints: [],
  etd,
});
const post = (body) => pilot.call('POST', `/plans/${randomUUID()}/weather`, body);
async function brief({ route = routeOf('KTEB', 'KBOS'), sample } = {}) {
  const { body } = await post({ route, sample, items: weather && ['frequencies'] });
  const flight = { route, navdata, stations: routeStations(route, navdata) };
  const own = Object.entries(weather ?? {}).map(async ([item, read]) => [item, await read(flight)]);
  return briefingSchema.parse({ ...body, ...Object.fromEntries(await Promise.all(own)) });
}
const failed = (briefing) =>
  BRIEFING_ITEMS.filter((item) => briefing[item].status === 'unavailable');
const asked = (name, server = feed) => server.requests.filter((request) => request.feed === name);
const notam = (number, place, text, to = 'PERM') =>
  `!${place} 01/00${number} ${place} ${text} 2701010000-${to}`;

beforeEach(() => {
  clock = START;
  weather = undefined;
  for (const server of [feed, elsewhere]) {
    server.set('all', 'ok');
    server.requests.length = 0;
  }
});
afterAll(async () => {
  feed.close();
  elsewhere.close();
  await Promise.all([api.close(), rm(folder, { recursive: true })]);
});

describe('POST /plans/:id/weather', () => {
  it('briefs both ends and the stations between them', async () => {
    const briefing = await brief({ route: routeOf('KASE', 'KTEB') });
    expect(failed(briefing)).toEqual([]);
    expect(briefing.sample).toBe(false);
    const stations = briefing.reports.items
      .filter(({ kind }) => kind === 'TAF')
      .map(({ station }) => station);
    expect([stations[0], stations.at(-1), stations.length]).toEqual(['KASE', 'KTEB', 12]);
    expect(new Set(briefing.notams.items.map(({ location }) => location))).toEqual(
      new Set(['KASE', 'KTEB']),
    );
    const names = briefing.winds.items.map(({ name }) => name);
    expect(names).toEqual(expect.arrayContaining(['DEN', 'JFK']));
    expect(names).not.toContain('ATL');
    expect(briefing.frequencies.items).toContainEqual(
      expect.objectContaining({ airportIcao: 'KTEB', mhz: 119.5 }),
    );
  });

  it.each([false, true])('briefs the alternate as it does an end (sample: %s)', async (sample) => {
    const alternate = routeOf('KTEB', 'KPIT').arrival;
    const briefing = await brief({ route: { ...routeOf('KTEB', 'KBOS'), alternate }, sample });
    expect(briefing.reports.items.map(({ station }) => station)).toContain('KPIT');
    expect(briefing.notams.items.map(({ location }) => location)).toContain('KPIT');
    expect(briefing.frequencies.items.map(({ airportIcao }) => airportIcao)).toContain('KPIT');
    expect(Math.min(...briefing.winds.items.map(({ lon }) => lon))).toBeLessThan(-79);
  });

  it('gives only the items asked for', async () => {
    const { body } = await post({ route: routeOf('KTEB', 'KBOS'), items: ['winds'] });
    expect(Object.keys(body)).toEqual(['sample', 'winds']);
    expect(feed.requests).toHaveLength(1);
  });

  it('refuses a caller without a session, a bad route and a plan that it does not hold', async () => {
    expect((await api.call('POST', `/plans/${randomUUID()}/weather`, {})).status).toBe(401);
    expect((await post({ route: { ...routeOf('KTEB', 'KBOS'), etd: 'noon' } })).status).toBe(400);
    expect((await post()).status).toBe(404);
  });

  it.each([
    [503, 'answered 503', 2],
    [404, 'answered 404', 1],
    ['garbled', 'no readable NOTAM', 1],
  ])(
    'acceptance 8: a NOTAM feed that gives %s fails that item alone',
    async (mode, reason, attempts) => {
      feed.set('notam', mode);
      const briefing = await brief();
      expect(failed(briefing)).toEqual(['notams']);
      expect(briefing.notams.reason).toContain(reason);
      expect(asked('notam')).toHaveLength(attempts);
    },
  );

  it('gives up on a reply that never ends', async () => {
    configure({ ...feed.env, FEED_TIMEOUT_SECONDS: '0.05' });
    feed.set('winds', 'slow');
    expect((await brief()).winds.reason).toBe('The feed did not answer in time');
  });

  it('succeeds on the retry', async () => {
    feed.set('winds', (_url, res) => {
      feed.set('winds', 'ok');
      res.destroy();
    });
    expect(failed(await brief())).toEqual([]);
  });

  it('tells none found from unavailable', async () => {
    feed.set('all', 'empty');
    const briefing = await brief();
    expect([briefing.notams.items, briefing.reports.items, failed(briefing)]).toEqual([
      [],
      [],
      ['winds'],
    ]);
    feed.set('all', 'garbled');
    expect(failed(await brief())).toEqual(['reports', 'notams', 'winds']);
  });

  it('keeps the METARs when the TAFs fail, and says so', async () => {
    feed.set('taf', 503);
    const { reports } = await brief();
    expect(new Set(reports.items.map(({ kind }) => kind))).toEqual(new Set(['METAR']));
    expect(reports.note).toBe('TAFs are missing. The feed answered 503.');
  });

  it.each([
    ['has expired', routeOf('KTEB', 'KBOS', '2027-02-01T12:00:00Z')],
    ['is for somewhere else', routeOf('LSGG', 'EGLF')],
  ])('has no winds when the forecast %s', async (_case, route) => {
    expect((await brief({ route })).winds.reason).toContain('No forecast covers');
  });

  it('caches a reply with the time that it was fetched, and never a failure', async () => {
    configure({ ...feed.env, WINDS_FEED: `${feed.url}/winds?unseen`, FEED_CACHE_SECONDS: '300' });
    feed.set('notam', 404);
    await Promise.all([brief(), brief()]);
    feed.set('notam', 'ok');
    clock = new Date(START.getTime() + 299_000);
    expect(await brief()).toMatchObject({
      winds: { fetchedAt: START.toISOString() },
      notams: { status: 'fetched' },
    });
    expect(asked('winds')).toHaveLength(1);
    clock = new Date(START.getTime() + 300_000);
    await brief();
    expect(asked('winds')).toHaveLength(2);
  });
});

describe('feeds', () => {
  it('follows pages and redirects, sending the headers to the set origin only', async () => {
    configure({ ...feed.env, NOTAM_FEED_HEADERS: 'Authorization: Bearer one | X-Key: two' });
    feed.set('notam', (url, res) => {
      const pageNum = Number(url.searchParams.get('pageNum') ?? 1);
      if (pageNum === 2) res.setHeader('link', `<${elsewhere.url}/notam>; rel="next"`);
      if (pageNum === 3) return res.writeHead(302, { location: `${elsewhere.url}/taf` }).end();
      res.end(
        JSON.stringify({ pageNum, totalPages: 2, items: [notam(pageNum, 'TEB', 'TWY A CLSD')] }),
      );
    });
    elsewhere.set('notam', (_url, res) =>
      res.writeHead(307, { location: `${feed.url}/notam?pageNum=3` }).end(),
    );
    elsewhere.set('taf', (_url, res) => res.end(notam(3, 'BOS', 'TWY B CLSD')));
    expect((await brief()).notams.items.map(({ id }) => id)).toEqual([
      '01/001',
      '01/002',
      '01/003',
    ]);
    const secrets = ({ headers }) => [headers.authorization, headers['x-key']].join('');
    expect(asked('notam').map(secrets)).toEqual(Array(3).fill('Bearer onetwo'));
    expect([...elsewhere.requests, ...asked('metar')].map(secrets)).toEqual(['', '', '']);
  });

  it.each([
    ['too many pages', (_url, res) => res.writeHead(200, { link: '</notam>; rel=next' }).end('[]')],
    ['answered 302', (_url, res) => res.writeHead(302, { location: '/notam' }).end()],
    ['bad link', (_url, res) => res.writeHead(302, { location: `file://${folder}/none` }).end()],
    ['too large', (_url, res) => res.end('x'.repeat(20_000))],
    ['too large', (_url, res) => res.end(gzipSync('x'.repeat(20_000)))],
    [
      'too large',
      (_url, res) =>
        res.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('x'.repeat(20_000))),
    ],
  ])('stops with "%s" (%#)', async (reason, handler) => {
    configure({ ...feed.env, FEED_MAX_MB: '0.01' });
    feed.set('notam', handler);
    expect((await brief()).notams.reason).toContain(reason);
  });

  it('reads files, gzipped or one per station, and keeps what is current', async () => {
    const metars = [
      'KTEB 312151Z 01005KT',
      'KTEB 312251Z 02005KT',
      'KBOS 201254Z 03005KT',
      'EGLL 312250Z 04005KT',
    ];
    const notams = [
      notam(1, 'TEB', 'RWY 06 PAPI U/S'),
      notam(2, 'TEB', 'RWY 01 CLSD', '2701020000'),
      notam(3, 'LAX', 'AD AP CLSD'),
    ];
    await writeFeed('all metars.gz', gzipSync(metars.join('\r\n')));
    await writeFeed('KBOS.taf', 'TAF KBOS 312320Z 0100/0206 05005KT\n  FM010600 06005KT');
    await writeFeed('notams', notams.join('\n'));
    configure({
      METAR_FEED: join(folder, 'all metars.gz'),
      TAF_FEED: join(folder, '{station}.taf'),
      NOTAM_FEED: join(folder, 'notams'),
      WINDS_FEED: `${join(folder, 'missing')} ${feed.env.WINDS_FEED}`,
      FEED_CACHE_SECONDS: '0',
    });
    const { reports, winds, ...briefing } = await brief();
    expect(reports.items.map(({ raw }) => raw)).toEqual([
      metars[1],
      'TAF KBOS 312320Z 0100/0206 05005KT FM010600 06005KT',
    ]);
    expect(reports.note).toBeUndefined();
    expect(briefing.notams.items).toMatchObject([{ id: '01/001', location: 'KTEB' }]);
    expect(winds.note).toBe('Some forecasts are missing. The feed’s file is missing.');
  });

  it('lists airspace notices: all that are served for the airports, or those near the route', async () => {
    const restriction = (number, place, where) =>
      notam(number, place, `AIRSPACE TEMPORARY FLIGHT RESTRICTIONS WI 3NM RADIUS OF ${where}`);
    const notices = [
      restriction(1, 'ZNY', '405100N0740400W'),
      restriction(2, 'ZLA', '340000N1182400W'),
      restriction(3, 'ZBW', 'THE STADIUM'),
      restriction(4, 'EGTT', 'THE STADIUM'),
      notam(5, 'LAX', 'AD AP CLSD'),
    ].join('\n');
    const listed = async () => (await brief()).notams.items.map(({ location }) => location);
    feed.set('notam', (_url, res) => res.end(notices));
    expect(await listed()).toEqual(['ZNY', 'ZLA', 'ZBW', 'EGTT']);
    configure({ ...feed.env, NOTAM_FEED: `${feed.url}/notam` });
    expect(await listed()).toEqual(['ZNY', 'ZBW']);
  });

  it('never takes last month’s reports and forecasts for this month’s', async () => {
    const copy = async (name, query = '') =>
      writeFeed(
        name,
        await (await fetch(`${feed.url}/${name}${query}`)).text(),
        new Date('2026-12-31T23:20Z'),
      );
    configure({
      METAR_FEED: await copy('metar', '?ids=KTEB'),
      WINDS_FEED: await copy('winds'),
      FEED_MAX_AGE_HOURS: '1000',
    });
    const { reports, winds } = await brief();
    expect(reports.reason).toBe('The feed’s reports are over 36 hours old');
    expect(winds.reason).toContain('No forecast covers');
  });

  it('does not find none when one feed has nothing and the other fails', async () => {
    feed.set('metar', 404);
    feed.set('taf', 'empty');
    expect((await brief()).reports.reason).toBe('The feed answered 404');
  });

  it.each([{ METAR_FEED: 'ftp://example.com/metars' }, { NOTAM_FEED_HEADERS: 'Bearer secret' }])(
    'refuses to start with %j',
    (env) => expect(() => readConfig(env)).toThrow(Object.keys(env)[0]),
  );
});

describe('sample weather', () => {
  it('is never used unless it is asked for', async () => {
    const bare = await startTestApi({}, { now });
    const request = ['POST', `/plans/${randomUUID()}/weather`, { route: routeOf('KTEB', 'KBOS') }];
    const { body: briefing } = await (await bare.signIn()).call(...request).finally(bare.close);
    expect([briefing.sample, ...failed(briefing)]).toEqual([false, 'reports', 'notams', 'winds']);
    expect(briefing.winds.reason).toBe('No feed is set on the server');
  });

  it.each([
    ['KHPN', 'KFRG'],
    ['LSGG', 'EGLF'],
    ['PADK', 'UHPP'],
    ['ES-0052', 'LEMD'],
    ['SLLP', 'SPJC'],
  ])('is complete and labelled from %s to %s', async (from, to) => {
    const route = routeOf(from, to);
    const briefing = await brief({ route, sample: true });
    expect([briefing.sample, ...failed(briefing)]).toEqual([true]);
    expect(feed.requests).toEqual([]);
    for (const { raw } of [...briefing.reports.items, ...briefing.notams.items])
      expect(raw).toContain('SAMPLE');
    const plan = { ...route, fetched: briefing, pasted: [] };
    expect(runwayWeather(plan, 'departure').source).toMatch(/^Sample weather/);
    const arrival = runwayWeather(plan, 'arrival');
    expect(Object.values(arrival.conditions ?? arrival.prefill).map(Number.isFinite)).toEqual(
      Array(4).fill(true),
    );
  });
});
