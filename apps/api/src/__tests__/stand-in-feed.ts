import { once } from 'node:events';
import { createServer } from 'node:http';
import { HOUR_MS } from '@turboprop/aero';
import { airAloft } from '../stand-ins/sample-air.ts';
import {
  padded,
  sampleMetar,
  sampleNotams,
  sampleTaf,
  stamp,
} from '../stand-ins/sample-reports.ts';

const FEEDS = ['metar', 'taf', 'notam', 'winds'];
/** Every station reports the weather of this one place. */
const PLACE = { lat: 41, lon: -74, elevFt: 0 };
const FB_LEVELS = [6000, 12_000, 18_000, 24_000, 30_000, 39_000];
const FB_STATIONS = 'BOS JFK ALB BDL PSB CLE IND STL MKC GLD DEN GJT LAS ONT SFO ATL'.split(' ');

/** A bulletin that is for use from two hours ago until ten hours from now. */
function fbBulletin(nowMs) {
  const time = (hours) => stamp(nowMs - (nowMs % HOUR_MS) + hours * HOUR_MS).slice(4);
  const row = (name, cells) =>
    name.padEnd(3) + cells.map((cell) => String(cell).padStart(8)).join('');
  const group = (altitudeFt) => {
    const { windDirDeg, windKt, tempC } = airAloft(PLACE, altitudeFt, nowMs);
    const sign = altitudeFt > 24_000 ? '' : tempC < 0 ? '-' : '+';
    return padded(windDirDeg / 10, 2) + padded(windKt, 2) + sign + padded(tempC, 2);
  };
  return [
    'FD1US1',
    `DATA BASED ON ${time(-4)}Z`,
    `VALID ${time(3)}Z   FOR USE ${time(-2).slice(2)}-${time(10).slice(2)}Z. TEMPS NEG ABV 24000`,
    row('FT', FB_LEVELS),
    ...FB_STATIONS.map((name) => row(name, FB_LEVELS.map(group))),
  ].join('\n');
}

/**
 * Weather feeds on a free loopback port. Give the API `env`, then switch a feed ('metar', 'taf',
 * 'notam' or 'winds') with `set` to 'ok', 503, 404, 'slow', 'garbled', 'empty' or a handler. From
 * another process, `PUT {url}/notam/503` does the same, and `PUT {url}/all/ok` resets them all.
 */
export async function startStandInFeed(now = () => new Date()) {
  const modes = new Map();
  const requests = [];
  const set = (feed, mode) =>
    (feed === 'all' ? FEEDS : [feed]).forEach((name) => modes.set(name, mode));

  function content(feed, url) {
    const nowMs = now().getTime();
    if (feed === 'winds') return fbBulletin(nowMs);
    const write = { metar: sampleMetar, taf: sampleTaf, notam: sampleNotams }[feed];
    return url.searchParams
      .get('ids')
      .split(',')
      .flatMap((icao) => write({ ...PLACE, icao }, nowMs))
      .join('\n')
      .replace(/ RMK SAMPLE WEATHER|SAMPLE NOTAM\. /g, '');
  }

  const server = createServer((req, res) => {
    const url = new URL(req.url, `http://${req.headers.host}`);
    const [, feed, wanted] = url.pathname.split('/');
    if (req.method === 'PUT') {
      set(feed, wanted);
      return res.end();
    }
    requests.push({ feed, url, headers: req.headers });
    const mode = modes.get(feed) ?? 'ok';
    if (typeof mode === 'function') return mode(url, res);
    if (mode === 'slow') return res.flushHeaders();
    if (mode === 'garbled') return res.end('<html>\u0000\ufffd Service notice</html>');
    if (mode === 'ok') return res.end(content(feed, url));
    res.writeHead(mode === 'empty' ? 204 : Number(mode)).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    url,
    env: {
      METAR_FEED: `${url}/metar?ids={stations}`,
      TAF_FEED: `${url}/taf?ids={stations}`,
      NOTAM_FEED: `${url}/notam?ids={stations}`,
      WINDS_FEED: `${url}/winds`,
      FEED_CACHE_SECONDS: '0',
    },
    set,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}
