import { describe, expect, it } from 'vitest';
import { cleanFrequencies } from '../build/frequencies.ts';
import { buildNavdata } from '../build/index.ts';
import { cleanRunways } from '../build/runways.ts';
import { readSurface } from '../build/surface.ts';
import { openNavdata } from '../index.ts';

const field = { lat: 50, lon: 0, elevFt: 100, variationDeg: 15 };
const SOUTH = { lat: 50, lon: 0 };
const NORTH = { lat: 50.0137, lon: 0 };
const strip = (first, second, more = {}) => ({
  lengthFt: 5000,
  surface: 'ASP',
  ends: [first, second],
  ...more,
});
const firstEnd = (first, second = { ident: '17' }) =>
  cleanRunways([strip(first, second)], field)[0];

describe('runway headings', () => {
  const far = { ident: '17', position: NORTH };
  it.each([
    ['a stated one that the ends confirm', { headingDeg: 2, position: SOUTH }, far, 2, false],
    ['the ends, over a stated one', { headingDeg: 14, position: SOUTH }, far, 0, false],
    ['a stated one alone', { headingDeg: 7 }, undefined, 7, false],
    ['the number plus variation', {}, undefined, 5, true],
    ['not one that only repeats the number', { headingDeg: 350 }, undefined, 5, true],
    ['not the reciprocal', { headingDeg: 185 }, undefined, 5, true],
    ['not swapped ends', { position: NORTH }, { ident: '17', position: SOUTH }, 5, true],
    ['not ends miles apart', { position: { lat: 49, lon: 0.3 } }, far, 5, true],
  ])('take %s', (_name, end, other, headingDeg, headingEstimated) => {
    expect(firstEnd({ ident: '35', ...end }, other)).toMatchObject({
      headingDeg: expect.closeTo(headingDeg),
      headingEstimated,
    });
  });

  it.each([
    ['9', '09', 105],
    ['4l', '04L', 55],
    ['17T', '17T', 170],
    ['NE', 'NE', 60],
    ['161', '161', 176],
  ])('follow from the ident %s', (given, ident, headingDeg) => {
    expect(firstEnd({ ident: given })).toMatchObject({ ident, headingDeg });
  });
});

describe('runway ends', () => {
  it('slope opposite ways, and only when both elevations are believable', () => {
    const slopes = (farFt) =>
      cleanRunways([strip({ ident: '35', elevFt: 50 }, { ident: '17', elevFt: farFt })], field).map(
        (end) => end.slopePct,
      );
    expect(slopes(100)).toEqual([1, -1]);
    expect(slopes(undefined)).toEqual([null, null]);
    expect(slopes(1000)).toEqual([null, null]);
  });

  it('use declared distances, or else the displaced threshold', () => {
    expect(firstEnd({ ident: '35', displacedFt: 800 })).toMatchObject({
      lengthFt: 5000,
      landingFt: 4200,
    });
    expect(
      firstEnd({ ident: '35', displacedFt: 800, toraFt: 4900, asdaFt: 4700, ldaFt: 3900 }),
    ).toMatchObject({ lengthFt: 4700, landingFt: 3900 });
  });

  it.each([
    strip({ ident: '35' }, { ident: '17' }, { lengthFt: 2499 }),
    strip({ ident: '35' }, { ident: '17' }, { surface: 'WATER-E' }),
    strip({ ident: '35W' }, { ident: '17W' }, { surface: '' }),
    strip({ ident: 'H1' }, { ident: '' }),
  ])('do not qualify when short, on water or a helipad (%#)', (each) => {
    expect(cleanRunways([each], field)).toEqual([]);
  });

  it('each get an ident of their own', () => {
    const twins = [3000, 5000].map((lengthFt) =>
      strip({ ident: '9' }, { ident: '27' }, { lengthFt }),
    );
    expect(cleanRunways(twins, field).map((end) => `${end.ident} ${end.lengthFt}`)).toEqual([
      '09 5000',
      '27 5000',
      '09 (2) 3000',
      '27 (2) 3000',
    ]);
  });
});

it.each([
  ['paved', ['ASP', 'asphalt', 'ASPH-G', 'CONC-GRVD', 'Concrete/Grooved', 'PEM', 'Bitumen']],
  ['unpaved', ['TURF-G', 'GRS', 'GRE', 'Piçarra', 'ASPH-GRVL', 'UNPAVED', 'Blue ice', 'UNSEALED']],
  ['unknown', ['', 'UNK', 'X']],
])('recognises %s surfaces', (surface, spellings) => {
  expect(new Set(spellings.map(readSurface))).toEqual(new Set([surface]));
});

it('names frequencies one way, in flight order, within the air band', () => {
  const source = Object.entries({
    'LCL/P': 118.3,
    twr: 118.3,
    TOWER: 338.2,
    'D-ATIS': 114.2,
    ILS: 118.9,
    GND: 110,
    LARS: 125.25,
  }).map(([type, mhz]) => ({ type, mhz }));
  expect(cleanFrequencies(source, 'keep')).toEqual([
    { type: 'ATIS', mhz: 114.2 },
    { type: 'Tower', mhz: 118.3 },
    { type: 'LARS', mhz: 125.25 },
  ]);
});

describe('building from source files', () => {
  const FILES = {
    'airports.csv': `ident,type,name,latitude_deg,longitude_deg,elevation_ft,iso_country,iso_region,municipality,gps_code,local_code
1E2,small_airport,"Terlingua | Ranch, The",29.45,-103.4,3769,US,US-TX,Alpine,,1E2
NA-0001,small_airport,Ørsta Dunes,-22,15,,NA,NA-ER,Arandis,FYAR,
XX-1,closed,Shut Field,10,10,5,NA,,,,
`,
    'runways.csv': `airport_ident,length_ft,surface,closed,le_ident,he_ident
1E2,4700,GRVL,0,2,20
NA-0001,6000,ASP,0,10,28
NA-0001,9000,ASP,1,01,19
XX-1,9000,ASP,0,01,19
`,
    'airport-frequencies.csv': 'airport_ident,type,frequency_mhz\n1E2,CTAF,122.9\n',
    'navaids.csv': 'ident,name,type,latitude_deg,longitude_deg\nMRF,Marfa,VOR-DME,30.3,-103.95\n',
    'countries.csv': 'code,name\nNA,Namibia\n',
  };
  const build = (ourAirports, nasr = undefined) =>
    buildNavdata({ ourAirports, nasr, date: new Date('2026-06-13') });

  it('keeps text as text, unknown as unknown, and only what is open', () => {
    const navdata = openNavdata(build(FILES).data);
    expect(navdata.airport('1E2').name).toBe('Terlingua Ranch, The');
    expect(navdata.search('orsta')).toMatchObject([
      {
        icao: 'FYAR',
        place: 'Arandis, Namibia',
        elevFt: null,
        runways: [{ ident: '10', slopePct: null }, { ident: '28' }],
      },
    ]);
    expect(navdata.airport('XX-1')).toBeUndefined();
  });

  it('gives the same cycle from files saved by a spreadsheet', () => {
    const saved = Object.entries(FILES).map(([name, text]) => [
      name,
      `\ufeff${text.replace(/\n/g, '\r\n')}\r\n`,
    ]);
    expect(build(Object.fromEntries(saved))).toEqual(build(FILES));
  });

  it('names the file at fault', () => {
    const runways = (text) => build({ ...FILES, 'runways.csv': text }).error.message;
    expect(runways(FILES['airports.csv'])).toBe('runways.csv has no column "airport_ident".');
    expect(runways(`${FILES['runways.csv']}1E2,47`)).toMatch(/^runways.csv, record 5: Too few/);
    expect(runways(FILES['runways.csv'].replace('4700', '"4,700"'))).toBe(
      'runways.csv, record 1: length_ft "4,700" is not a plain number.',
    );
  });

  it.each(['1E2', 'TX99'])("prefers the FAA's record, under the identifier %s", (faaId) => {
    const record = {
      ...{ faaId, name: 'TERLINGUA', city: 'ALPINE', country: 'US', lat: 29.451, lon: -103.4 },
      ...{ facilityType: 'AIRPORT', status: 'OPEN', elevationFt: 3770.4 },
      runways: [{ lengthFt: 4800, surfaceType: 'ASPH', ends: [{ id: '02', trueHeadingDeg: 29 }] }],
      frequencies: [{ use: 'DEPOT DP', frequencyMhz: 119.6 }],
    };
    expect(openNavdata(build(FILES, { records: [record] }).data).search('terl')).toMatchObject([
      {
        icao: faaId,
        elevFt: 3770,
        runways: [{ headingDeg: 29, lengthFt: 4800, surface: 'paved' }],
        frequencies: [{ type: 'CTAF', mhz: 122.9 }],
      },
    ]);
  });
});
