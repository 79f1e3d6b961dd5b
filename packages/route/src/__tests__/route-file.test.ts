import { readFileSync } from 'node:fs';
import { distanceNm } from '@turboprop/aero';
import { bundledCycle } from '@turboprop/bundled-data';
import { ok } from '@turboprop/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { answerWithRoute, readRouteFile, writeRouteFile } from '../index.ts';

const navdata = await bundledCycle.navdata();
const sample = (format) =>
  readFileSync(new URL(`fixtures/teterboro-boston.${format}`, import.meta.url), 'utf8');
const [fpl, gpx] = [sample('fpl'), sample('gpx')];
const read = (content) => readRouteFile(Buffer.from(content), navdata);
const merit = { name: 'MERIT', lat: 41.38195, lon: -73.137431 };
const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

describe('a route file', () => {
  it.each([
    ['Garmin', fpl],
    ['GPX', gpx],
    ['UTF-16', utf16(fpl)],
    ['big-endian UTF-16', utf16(gpx).swap16()],
    ['a mark, a blank line and CRLF', `\ufeff\n${fpl}`.replaceAll('\n', '\r\n')],
    ['a namespace prefix', fpl.replace(/<(\/?)(?=[a-z])/g, '<$1fp:').replace('xmlns', 'xmlns:fp')],
    ['no types in the route', fpl.replace(/<waypoint-(type|country).*/g, '')],
    ['decimal commas', fpl.replace(/(<l\w+>-?\d+)\./g, '$1,')],
    ['CDATA and entities', gpx.replace('MERIT', '<![CDATA[MERIT]]>').replace('HFD', '&#72;FD')],
    [
      'a track',
      gpx
        .replace('<rte>', '<trk><trkseg>')
        .replace('</rte>', '</trkseg></trk>')
        .replaceAll('rtept', 'trkpt'),
    ],
    ['a list of points', gpx.replace(/<\/?rte>/g, '').replaceAll('rtept', 'wpt')],
    ['ends without names', gpx.replace(/<name>K\w+<\/name>/g, '')],
  ])('is read with %s', (_, content) => {
    expect(read(content).data).toMatchObject({
      departure: { icao: 'KTEB' },
      arrival: { icao: 'KBOS' },
      waypoints: [merit, { name: expect.stringMatching(/^HFD Hartford/), lat: 41.641106 }],
      fixes: [merit],
    });
  });

  it('keeps an end that is no known airport as a waypoint, whatever its code', () => {
    const { departure, waypoints } = read(gpx.replace('40.850101', '39.2')).data;
    expect(departure).toBeUndefined();
    expect(waypoints.map(({ name }) => name.split(' ')[0])).toEqual(['KTEB', 'MERIT', 'HFD']);
  });

  it('tells two places with one ident apart by their type', () => {
    const { waypoints } = read(fpl.replaceAll('MERIT', 'HFD')).data;
    expect(waypoints.map(({ lat }) => lat)).toEqual([41.38195, 41.641106]);
  });

  const nested = Array.from(
    { length: 9 },
    (_, n) => `<!ENTITY e${n + 1} "${`&e${n};`.repeat(10)}">`,
  );
  it.each([
    ['', /empty/],
    ['KTEB HFD KBOS', /not a Garmin/],
    ['<kml><Document/></kml>', /not a Garmin/],
    [Buffer.from([0x50, 0x4b, 3, 4, 0xff]), /not a Garmin/],
    [fpl.slice(0, fpl.lastIndexOf('<route-point>')), /cut short/],
    [fpl.replace('</lat>', '</lon>'), /damaged at line 8/],
    [fpl.replace('41.38195', ''), /longitude of MERIT is missing/],
    [gpx.replace('41.38195', '141'), /point 2 is missing or impossible/],
    [fpl.replace('MERIT', 'OTHER'), /no position for MERIT/],
    [fpl.replaceAll('MERIT', 'HFD').replaceAll('>INT<', '>VOR<'), /more than one position for HFD/],
    [gpx.replace(/<rte>[^]*<\/rte>/, '$&$&'), /holds 2 routes/],
    [
      gpx.replace(/<rtept.*MERIT.*/, (point) => point.repeat(200)),
      /201 waypoints. The most is 200/,
    ],
    [fpl + ' '.repeat(2 ** 21), /at most 2 MB/],
    [
      `<!DOCTYPE gpx [<!ENTITY e0 "ha">${nested.join('')}]><gpx>&e9;</gpx>`,
      /no route|not a Garmin/,
    ],
  ])('is refused in case %#', (content, message) => {
    expect(read(content).error.message).toMatch(message);
  });
});

describe('an exported route', () => {
  const [from, to] = ['KTEB', 'KBOS'].map((name) => ({ ...navdata.airport(name), name }));

  it.each(['fpl', 'gpx'])('comes back from %s as it was', (format) => {
    const { waypoints } = read(fpl).data;
    const route = [...waypoints, { name: 'N42°00.0′ W072°00.0′', lat: 42, lon: -72 }, merit];
    const { name, text } = writeRouteFile(format, [from, ...route, to], navdata);
    expect(name).toBe(`KTEB-KBOS.${format}`);
    if (format === 'fpl') route[2].name = 'WPT1';
    expect(read(text).data).toMatchObject({ departure: { icao: 'KTEB' }, waypoints: route });
  });

  it('keeps every position, whatever the names', () => {
    const point = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
      name: fc.oneof(
        fc.constantFrom('WPT1', 'KTEB', '<a>&amp;"', '\u0001'),
        fc.string({ maxLength: 60 }),
      ),
    });
    fc.assert(
      fc.property(fc.array(point), fc.constantFrom('fpl', 'gpx'), (points, format) => {
        const { text } = writeRouteFile(format, [from, ...points, to], navdata);
        expect(text).not.toContain('\u0001');
        for (const [, ident] of text.matchAll(/<identifier>(.*)</g)) {
          expect(ident).toMatch(/^[A-Z0-9]{1,12}$/);
        }
        const { waypoints } = read(text).data;
        expect(waypoints).toHaveLength(points.length);
        waypoints.forEach((each, at) => expect(distanceNm(each, points[at])).toBeLessThan(0.001));
      }),
    );
  });
});

describe('a request with a route', () => {
  const files = { fpl, adrift: gpx.replace('40.850101', '39.2').replace('KTEB', 'L52') };
  const sources = {
    navdata,
    now: new Date(0),
    readFile: async (name) => ok(Buffer.from(files[name])),
  };
  async function answer(request) {
    const result = await answerWithRoute(request, sources, async (got) =>
      ok({ ...got, flags: [] }),
    );
    const { waypoints, ...rest } = result.data ?? result.error;
    return { ...rest, via: waypoints?.map(({ name }) => name.split(' ')[0]) };
  }

  it.each([
    [
      { from: 'KTEB', to: 'KBOS' },
      { skipped: [], via: undefined, flags: [] },
    ],
    [
      { from: 'TEB', to: 'KBOS', route: 'KTEB V3 HFD DCT MERIT', fuelLb: 9 },
      { skipped: ['V3', 'MERIT'], via: ['HFD'], fuelLb: 9, flags: [{ code: 'routeSkipped' }] },
    ],
    [{ route: 'KTEB HFD KBOS' }, { from: 'KTEB', to: 'KBOS', via: ['HFD'] }],
    [{ routeFile: 'fpl' }, { from: 'KTEB', to: 'KBOS', via: ['MERIT', 'HFD'], skipped: [] }],
    [{ routeFile: 'fpl', aloft: { lat: 41.5, lon: -72.9 } }, { via: ['HFD'] }],
    [{ route: 'HFD PVD', to: 'KBOS', aloft: { lat: 41, lon: -73.5 } }, { via: ['HFD', 'PVD'] }],
    [
      { routeFile: 'adrift', from: 'KACY' },
      { from: 'KACY', via: ['L52', 'MERIT', 'HFD'] },
    ],
    [{ routeFile: 'adrift' }, { message: expect.stringMatching(/begins at L52.*give from/) }],
    [{ routeFile: 'fpl', to: 'KPVD' }, { message: 'The route ends at KBOS, but to is KPVD.' }],
    [{ route: 'HFD', waypoints: [] }, { message: 'Give only one of route and waypoints.' }],
    [{ route: 7 }, { field: 'route' }],
  ])('answers %j', async (request, expected) => {
    expect(await answer(request)).toMatchObject(expected);
  });
});
