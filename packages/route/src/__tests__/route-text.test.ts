import { distanceNm } from '@turboprop/aero';
import { bundledCycle } from '@turboprop/bundled-data';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readRouteText, rememberFixes, skippedFlags } from '../index.ts';

const navdata = await bundledCycle.navdata();
const now = new Date('2027-01-06');
const between = (from, to) => ({ departure: navdata.airport(from), arrival: navdata.airport(to) });

function read(text, more = {}) {
  const { departure, arrival, waypoints, skipped } = readRouteText(text, {
    navdata,
    now,
    ...more,
  }).data;
  const codes = [
    departure?.icao,
    ...waypoints.map(({ name }) => name.split(' ')[0]),
    arrival?.icao,
  ];
  const words = skipped.map(({ word, reason }) => `${word} ${reason}`);
  return { route: codes.join(' '), skipped: words, waypoints };
}

describe('a route string', () => {
  it.each([
    'KDAL SPS PNH TBE DBL KASE',
    'kdal sps\tpnh\r\ntbe\u00a0dbl kase\n',
    'KDAL..SPS..PNH..TBE..DBL..KASE',
    'KDAL./.SPS.PNH.TBE.DBL.KASE',
    'KDAL, SPS, PNH,TBE; DBL, KASE.',
    'KDAL-SPS-PNH - TBE–DBL-KASE',
    '"KDAL → SPS -> PNH > TBE DBL KASE"',
    'KDAL/SPS/PNH/TBE/DBL/KASE',
    'KDAL/13R DCT SPS DCT PNH DIRECT TBE DCT DBL DCT KASE/RW15',
    'KDAL N0290F240 SPS PNH/N0285F260 IFR TBE/M045F280 C/DBL/N0250F200F160 VFR KASE',
    '(FPL-N350KA-IG\n-B350/L-SDGR/S\n-KDAL1400\n-N0290F240 DCT SPS PNH TBE DBL DCT\n-KASE0225 KEGE\n-PBN/B2)',
  ])('reads %j as six points', (text) => {
    expect(read(text)).toMatchObject({ route: 'KDAL SPS PNH TBE DBL KASE', skipped: [] });
  });

  it('takes the VORs, and not the airports that share their codes', () => {
    const { waypoints } = read('SPS PNH TBE DBL', between('KDAL', 'KASE'));
    expect(waypoints.map(({ name }) => / VOR/.test(name))).toEqual([true, true, true, true]);
    expect(read('HFD BOS', between('KTEB', 'KBOS')).route).toBe('KTEB HFD BOS KBOS');
    expect(read('SPS PNH TBE').route).toBe(' SPS PNH TBE ');
  });

  it('names airways, procedures and unknown fixes as skipped', () => {
    expect(read('KTEB RUUDY6.MERIT.V3 HFD UL607 ROBUC3 KBOS')).toMatchObject({
      route: 'KTEB HFD KBOS',
      skipped: [
        'RUUDY6 procedure',
        'MERIT unknown',
        'V3 airway',
        'UL607 airway',
        'ROBUC3 procedure',
      ],
    });
  });

  it('never takes a word for an airfield with a like name or another code', () => {
    expect(navdata.airport('N87').name).toMatch(/Trenton/);
    expect(read('N87 LOGAN BDR1 HARTFORD LHR', between('KTEB', 'KBOS')).route).toBe('KTEB KBOS');
    expect(read('DCT N87 DCT KHFD', between('KTEB', 'KBOS')).route).toBe('KTEB N87 KHFD KBOS');
  });

  it('takes the namesake on the way, and skips one on another continent', () => {
    expect(navdata.navaids('BOS').length).toBeGreaterThan(0);
    expect(read('EGLL BOS DVR EBBR')).toMatchObject({
      route: 'EGLL DVR EBBR',
      skipped: ['BOS far'],
    });
    expect(navdata.navaids('DVR').length + navdata.navaids('SPA').length).toBeGreaterThan(2);
    const [spartanburg] = read('KATL SPA KRDU').waypoints;
    expect(distanceNm(spartanburg, navdata.airport('KGSP'))).toBeLessThan(30);
    expect(read('KTEB ORF ILM KTEB').route).toBe('KTEB ORF ILM KTEB');
  });

  it.each([
    '4130N07254W',
    '4130N07254W/N0250F230',
    'N41 30 W72 54',
    'N41°30.0′ W072°54.0′',
    '41.5/-72.9',
    '41.5, -72.9,',
    'N41300W072540',
    'N041.30.00;W072.54.00',
  ])('reads the position %s among other words', (position) => {
    const { waypoints, skipped } = read(`KTEB V3 ${position} HFD KBOS`);
    expect(skipped).toEqual(['V3 airway']);
    expect(waypoints).toMatchObject([{ lat: 41.5, lon: expect.closeTo(-72.9, 9) }, {}]);
  });

  it('reads a magnetic bearing and distance from a navaid', () => {
    const [hartford, point] = read('KTEB HFD HFD014030 KBOS').waypoints;
    expect(distanceNm(hartford, point)).toBeCloseTo(30, 6);
    expect(point.lon).toBeCloseTo(hartford.lon, 1);
    expect(point.lat).toBeGreaterThan(hartford.lat);
  });

  it('changes the ends only when it names both', () => {
    const ends = between('KTEB', 'KBOS');
    expect(read('KDAL SPS KASE', ends).route).toBe('KDAL SPS KASE');
    expect(read('KHFD', ends).route).toBe('KTEB KHFD KBOS');
    expect(read('KHFD KPVD', { ...ends, keepEnds: true }).route).toBe('KTEB KHFD KPVD KBOS');
    expect(read('N0250F230 DCT', ends).route).toBe('KTEB KBOS');
    expect(read('MDW DAL').route).toBe('KMDW KDAL');
  });

  it('flags what it skipped, each word once', () => {
    const { skipped } = readRouteText('KTEB V3 MERIT V3 KBOS', { navdata, now }).data;
    expect(skippedFlags(skipped)[0].message).toBe(
      'Skipped, and planned as direct. Airways: V3. Not in the database: MERIT.',
    );
    expect(skippedFlags([])).toEqual([]);
  });

  it('takes 200 waypoints and no more', () => {
    const text = (count) => `KTEB ${'HFD '.repeat(count)}KBOS`;
    expect(read(text(200)).waypoints).toHaveLength(200);
    for (const count of [201, 1000, 100_000]) {
      expect(readRouteText(text(count), { navdata, now }).error.message).toMatch(/200|5,000/);
    }
  });

  it('accounts for every word, whatever is typed', () => {
    const word = fc
      .stringMatching(/^[A-Z]{2,5}$/)
      .filter((text) => !/^(DCT|[IV]FR|[OG]AT)$/.test(text));
    fc.assert(
      fc.property(
        fc.array(word, { maxLength: 12 }),
        fc.string({ unit: 'grapheme' }),
        (words, junk) => {
          const { waypoints, skipped } = read(`KTEB ${words.join(' ')} KBOS`);
          expect(waypoints.length + skipped.length).toBe(words.length);
          for (const { name } of waypoints) expect(words).toContain(name.split(' ')[0]);
          expect(readRouteText(junk, { navdata, now }).success).toBe(true);
        },
      ),
    );
  });
});

it('never takes the alternate for the destination', () => {
  const { error } = readRouteText('KLAX SLI OCN KSAN ALTN KCRQ', { navdata, now });
  expect(error.message).toMatch(/^Leave the alternate out/);
});

describe('remembered fixes', () => {
  const merit = { name: 'MERIT', lat: 41.382, lon: -73.137 };

  it('are flown, where they are near the route', () => {
    const fixes = [{ ...merit, lat: -30 }, merit];
    expect(read('KTEB MERIT KBOS', { fixes }).waypoints).toEqual([merit]);
    expect(read('EGLL MERIT EBBR', { fixes }).skipped).toEqual(['MERIT far']);
  });

  it('move with a newer file, and the oldest go first', () => {
    const [moved, namesake] = [41.4, 10].map((lat) => ({ ...merit, lat }));
    expect(rememberFixes([merit, namesake], [moved, moved])).toEqual([moved, namesake]);
    const many = Array.from({ length: 1000 }, (_, n) => ({ ...merit, name: `FIX${n}` }));
    expect(rememberFixes(many, [merit])).toEqual([merit, ...many.slice(0, 999)]);
  });
});
