import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readReportFeed } from './whole-feed.ts';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { notamsOf, readFbBulletins, readGrib2, readNotamFeed } from '../feeds/index.ts';
import { readMetar, readNotam, readTaf } from '../index.ts';
import { scheduleCovers } from '../notam-schedule.ts';
import { tafWindsAt } from '../taf.ts';

const bytes = (path) => readFileSync(join(process.env.REFERENCE_DIR, 'weather', path));
const text = (path) => bytes(path).toString();
const lines = (path) => text(path).trim().split('\n');
const json = (path) => JSON.parse(text(path));
const MARCH = new Date('2025-03-08T16:00:00Z');

describe('METARs', () => {
  it('reads every sample', () => {
    const all = lines('metar/metars-2025-03-08.txt');
    expect(all.filter((line) => !readMetar(line, MARCH).success)).toEqual([]);
    expect(readReportFeed('METAR', all.join('\n'), MARCH).data).toHaveLength(all.length);
  });

  const csv = text('metar/metars.cache.2025-01-27.csv');
  const decoded = Papa.parse(csv.slice(csv.indexOf('raw_text')), {
    header: true,
    skipEmptyLines: true,
  }).data;

  // NOAA gives whole knots, tenths of a degree and hundredths of an inch, with 0.00 for no altimeter.
  it.each([
    ['wind_dir_degrees', 'windDirDeg', 0],
    ['wind_speed_kt', 'windKt', 0.5],
    ['wind_gust_kt', 'gustKt', 0.5],
    ['temp_c', 'tempC', 0.05],
    ['altim_in_hg', 'altimeterInHg', 0.0101],
  ])('agrees with NOAA on %s', (column, name, tolerance) => {
    const pairs = decoded
      .filter((row) => row[column] !== '' && row[column] !== '0.00')
      .map((row) => ({
        raw: row.raw_text,
        theirs: row[column],
        ours: readMetar(row.raw_text, new Date(row.observation_time)).data?.[name] ?? null,
      }));
    const differing = pairs.filter(
      ({ ours, theirs }) =>
        ours === null || !(ours === theirs || Math.abs(ours - theirs) <= tolerance),
    );
    console.log(`${name}: ${pairs.length - differing.length} of ${pairs.length} agree`, differing);
    expect(differing.length / pairs.length).toBeLessThanOrEqual(0.001);
  });

  it('reads both bulk layouts, dated by their own columns', () => {
    const old = readReportFeed('METAR', csv, MARCH).data;
    expect(old).toHaveLength(decoded.length);
    expect(old.every(({ observedAt }) => /^2025-01-2[78]/.test(observedAt))).toBe(true);
    const current = readReportFeed(
      'METAR',
      text('metar/metars.cache.2026-03-20.excerpt.csv'),
      MARCH,
    ).data;
    expect(current.map(({ station }) => station).join()).toBe('KDTA,SKEJ,CYDQ,KJKA,KAXS,KQFW,EGLL');
  });
});

describe('TAFs', () => {
  it('reads every sample, and knows the wind for nearly every hour', () => {
    const all = lines('taf/tafs-2025-03-08.txt');
    const tafs = all.map((line) => readTaf(line, MARCH).data);
    expect(all.filter((_, index) => !tafs[index]?.validTo)).toEqual([]);
    // One line holds two forecasts.
    expect(readReportFeed('TAF', all.join('\n'), MARCH).data).toHaveLength(all.length + 1);
    const withGaps = tafs.filter((taf) => {
      const hours = (Date.parse(taf.validTo) - Date.parse(taf.validFrom)) / 3.6e6;
      return Array.from(
        { length: hours },
        (_, hour) => new Date(Date.parse(taf.validFrom) + hour * 3.6e6),
      ).some((at) => tafWindsAt(taf, at).length === 0);
    });
    console.log(
      `${tafs.length - withGaps.length} of ${tafs.length} TAFs give every hour a wind`,
      withGaps.map((taf) => taf.raw),
    );
    expect(withGaps.length / tafs.length).toBeLessThan(0.005);
  });

  it('reads the bulk XML', () => {
    expect(
      readReportFeed('TAF', text('taf/tafs.cache.2025-10-15.excerpt.xml'), MARCH).data,
    ).toMatchObject([
      { station: 'ZBSJ', observedAt: '2025-10-15T22:37:00.000Z' },
      { station: 'EFUT', observedAt: '2025-10-15T22:36:00.000Z' },
    ]);
  });
});

describe('NOTAMs', () => {
  it.each(['icao-format', 'us-domestic-format'])('reads every sample in %s', (name) => {
    const texts = json(`notam/${name}.json`).map(({ raw }) => raw);
    const notams = texts.map((raw) => readNotam(raw).data);
    const unread = notams.filter(
      (notam) =>
        !notam?.text ||
        !notam.validFrom ||
        notam.end === 'unknown' ||
        (notam.schedule && scheduleCovers(notam.schedule, 0) === null),
    );
    expect(unread).toEqual([]);
    expect(readNotamFeed(texts.join('\n\n')).data.notices).toEqual(notams);
    expect(readNotamFeed(text(`notam/${name}.json`)).data.notices).toEqual(notams);
  });

  it('finds the same notices in GeoJSON as in text', () => {
    const read = (name) => readNotamFeed(text(`notam/${name}.json`)).data.notices;
    const [geo, domestic] = [read('faa-notamapi-v1-KOSH-2024-07'), read('us-domestic-format')];
    const facts = (notices) => notamsOf(notices, ['KOSH', 'OSH']).map(({ text, ...rest }) => rest);
    expect(facts(geo)).toEqual(facts(domestic));
    expect(facts([...geo, ...domestic])).toHaveLength(24);
  });

  it('reads the newer GeoJSON', () => {
    expect(
      readNotamFeed(text('notam/faa-geojson-2026-10.excerpt.json')).data.notices,
    ).toMatchObject([
      { cancellation: true, supersedes: '6/1966', location: 'STJ' },
      { end: 'estimated' },
      { schedule: 'MON-FRI 1400-2020' },
      { location: '1V0' },
      { end: 'permanent' },
    ]);
  });
});

describe('winds aloft', () => {
  it('matches every cell of every FB bulletin', () => {
    let cells = 0;
    for (const [name, expected] of Object.entries(json('fb/expected-decode.json'))) {
      const [bulletin] = readFbBulletins(text(`fb/${name}`), MARCH).data;
      expect([...bulletin.stations.keys()].sort()).toEqual(Object.keys(expected).sort());
      for (const [station, levels] of bulletin.stations) {
        const wanted = Object.entries(expected[station]).filter(([, cell]) => cell);
        expect(levels).toEqual(
          wanted.map(([ft, [deg, windKt, tempC]]) => ({
            altitudeFt: Number(ft),
            windDirDeg: deg ?? 0,
            windKt,
            tempC: tempC === null ? null : tempC + 0,
          })),
        );
        cells += levels.length;
      }
    }
    console.log(`${cells} FB cells match`);
  });

  it.each(Object.entries(json('grib2/expected-eccodes.json')))(
    'matches ecCodes on %s',
    (name, expected) => {
      const fields = readGrib2(bytes(`grib2/${name}`)).data;
      const wanted = expected.filter(
        (field) => field.levelType === 'isobaricInhPa' && field.name !== 'gh',
      );
      expect(fields.map((field) => [field.name, field.pressurePa / 100])).toEqual(
        wanted.map((field) => [field.name, field.level]),
      );
      wanted.forEach(({ points, ni, nj, mean }, index) => {
        const { valueAt } = fields[index];
        for (const point of points) expect(valueAt(point)).toBeCloseTo(point.value, 2);
        let sum = 0;
        for (let at = 0; at < ni * nj; at++) {
          sum += valueAt({
            lat: 90 - (Math.floor(at / ni) * 180) / (nj - 1),
            lon: ((at % ni) * 360) / ni,
          });
        }
        expect(sum / (ni * nj)).toBeCloseTo(mean, 3);
      });
      console.log(`${wanted.length} GRIB2 fields match`);
    },
  );
});
