import { airportSchema } from '@turboprop/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bundledCycle } from '../index.ts';

const navdata = await bundledCycle.navdata();
const all = navdata.airportsNear({ lat: 0, lon: 0 }, 11_000);
const codes = (airports) => airports.map(({ icao }) => icao);
const runway = (code, ident) => navdata.airport(code).runways.find((end) => end.ident === ident);

describe('the bundled airports', () => {
  it('are all valid, and each is found by its own code', () => {
    expect(all.length).toBeGreaterThan(20_000);
    const faulty = all.filter(
      (airport) =>
        !airportSchema.safeParse(airport).success ||
        navdata.airport(airport.icao) !== airport ||
        !navdata.search(airport.icao, 5).includes(airport) ||
        new Set(airport.runways.map(({ ident }) => ident)).size !== airport.runways.length ||
        airport.runways.some((end) => end.lengthFt <= 0 || end.landingFt <= 0),
    );
    expect(codes(faulty)).toEqual([]);
  });

  it('have true headings', () => {
    expect(runway('KSEA', '16L')).toMatchObject({ headingDeg: 180, headingEstimated: false });
    expect(runway('BIKF', '01').headingDeg).toBe(360);
  });

  it('have slopes and distances for each end', () => {
    expect(runway('KASE', '15')).toMatchObject({ slopePct: 1.97, lengthFt: 7006 });
    expect(runway('KASE', '33')).toMatchObject({ slopePct: -1.97, lengthFt: 8006 });
    expect(runway('KSAN', '27')).toMatchObject({ lengthFt: 9401, landingFt: 7591 });
  });

  it('are found across the antimeridian, nearest first', () => {
    const near = codes(navdata.airportsNear(navdata.airport('PADK'), 500));
    expect(near[0]).toBe('PADK');
    expect(near).toContain('PASY');
    expect(codes(navdata.airportsNear(navdata.airport('PADK'), 330))).not.toContain('PASY');
  });
});

describe('search', () => {
  it.each([
    [' kteb ', 'KTEB'],
    ['TEB', 'KTEB'],
    ['LHR', 'EGLL'],
    ['LEVY', 'LEVY'],
    ['ES-0052', 'LEVY'],
    ['1E2', '1E2'],
    ['teter', 'KTEB'],
    ['aspen air', 'KASE'],
    ['fran san', 'KSFO'],
    ['Zürich', 'LSZH'],
    ['zurich', 'LSZH'],
    ['tromso', 'ENTC'],
    ['O’Hare', 'KORD'],
    ['saint louis lambert', 'KSTL'],
    ['ft lauderdale exec', 'KFXE'],
    ['portland me', 'KPWM'],
    ['london', 'EGLL'],
  ])('puts first, for %j, %s', (query, icao) => expect(navdata.search(query)[0].icao).toBe(icao));

  it.each(['', ' - ', 'qqqqzz', 'constructor', 'boston '.repeat(1000)])(
    'finds nothing for case %#',
    (query) => expect(navdata.search(query)).toEqual([]),
  );

  it('finds any airport by the starts of its words, and a short list begins a long one', () => {
    const plain = all.filter(({ name }) => /^[a-z ]{3,90}$/i.test(name));
    fc.assert(
      fc.property(fc.nat(plain.length - 1), fc.integer({ min: 2, max: 8 }), (index, letters) => {
        const words = plain[index].name.split(' ');
        const query = words.map((word) => word.slice(0, letters)).join(' ');
        const found = codes(navdata.search(query, all.length));
        expect(found).toContain(plain[index].icao);
        expect(new Set(found).size).toBe(found.length);
        expect(codes(navdata.search(query, 3))).toEqual(found.slice(0, 3));
      }),
    );
  });
});

describe('waypoints', () => {
  const first = (text, code) => navdata.findWaypoints(text, navdata.airport(code))[0];

  it('choose among like idents by distance', () => {
    expect(first('bos', 'KTEB').name).toMatch(/^BOS Boston VOR/);
    expect(first('HFD', 'KTEB').name).toMatch(/^HFD Hartford VOR/);
    expect(first('TRA', 'LSZH').name).toMatch(/^TRA Trasadingen/);
    expect(first('TRA', 'RJAA').lon).toBeGreaterThan(100);
  });

  it('take a VOR by name, an airport, or coordinates', () => {
    expect(first('hartford', 'KTEB').name).toMatch(/^HFD Hartford VOR/);
    expect(first('KHPN', 'KTEB').name).toMatch(/^KHPN Westchester/);
    expect(first('4130N07254W', 'KTEB')).toEqual({
      lat: 41.5,
      lon: -72.9,
      name: 'N41°30.0′ W072°54.0′',
    });
  });
});
