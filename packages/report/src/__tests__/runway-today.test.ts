import { randomUUID } from 'node:crypto';
import { dataOf } from '@turboprop/domain';
import { expect, it } from 'vitest';
import { navdata } from '../../../flight-plan/src/__tests__/pilot.ts';
import { plannedTrip } from '../../../flight-plan/src/__tests__/plans.ts';
import { answerPlan } from '../index.ts';

const NOW = '2027-01-06T12:00:00Z';
const { terrain, performance } = (await plannedTrip()).context;
const sources = {
  navdata,
  terrain,
  performanceOf: async () => performance,
  now: new Date(NOW),
  newId: randomUUID,
};

/** Teterboro's runway 24 to Boston's 22L, on a pasted briefing. */
async function planWith({ teb = '10SM CLR 10/01', bos = '10SM CLR 10/01', more = [] }) {
  const briefing = [
    `KTEB 061151Z 23008KT ${teb} A2992`,
    `KBOS 061154Z 21008KT ${bos} A2992`,
    'TAF KBOS 061120Z 0612/0718 21008KT P6SM SKC FM070000 27010KT P6SM SKC',
    ...more,
  ].join('\n\n');
  const request = {
    ...{ variant: 'A', from: 'KTEB', to: 'KBOS', fromRunway: '24', toRunway: '22L' },
    ...{ zeroFuelWeightLb: 11_000, fuelLb: 2500, taxiFuelLb: 100, altitudeFt: 21_000 },
    ...{ etd: NOW, now: NOW, briefing },
  };
  return dataOf(await answerPlan(request, sources));
}
const notam = (place, text) => `!${place} 01/001 ${place} ${text} 2701060000-2701070000`;
const codes = ({ flags }, level) =>
  flags.flatMap((flag) => (flag.level === level ? [flag.code] : []));
const partsOf = ({ report }, title) => report.sections.find((each) => each.title === title).parts;
const clear = await planWith({});

it('gives no distance in snow without a code, and one red flag that says why', async () => {
  const snowy = await planWith({ teb: '1SM +SN FZRA OVC005 M01/M02' });
  expect(snowy.takeoff).toMatchObject({ surface: 'contaminated', outputs: null });
  expect(codes(snowy, 'danger')).toEqual(['surfaceNeeded']);
  expect(codes(snowy, 'caution')).toContain('antiIce');
  expect(snowy.landing.outputs).toEqual(clear.landing.outputs);
});

it('lengthens a takeoff in rain', async () => {
  const { takeoff } = await planWith({ teb: '5SM RA OVC030 10/09' });
  expect(takeoff.surface).toBe('wet');
  expect(takeoff.outputs.fieldLengthFt / clear.takeoff.outputs.fieldLengthFt).toBeCloseTo(1.15, 2);
});

it.each([
  notam('BOS', 'RWY 22L FICON 1/1/1 100 PCT ICE'),
  'SWKB0012 KBOS 01061130\n(SNOWTAM 0012\nKBOS\n01061130 04R 3/1/3 100/100/100 NR/NR/NR ICE/ICE/ICE)',
])('lands by the code of %j', async (report) => {
  const { landing } = await planWith({ more: [report] });
  expect(landing).toMatchObject({ surface: 'contaminated', conditionCode: 1 });
  expect(landing.outputs.distanceFt).toBeGreaterThan(2 * clear.landing.outputs.distanceFt);
});

it('refuses a takeoff on ice', async () => {
  const icy = await planWith({ more: [notam('TEB', 'RWY 24 FICON 1/1/1 100 PCT ICE')] });
  expect(icy.takeoff.outputs).toBeNull();
  expect(icy.flags[0]).toMatchObject({
    level: 'danger',
    message: expect.stringContaining('Outside charted data'),
  });
});

it('lands on the declared distance, and names the notice', async () => {
  const text = 'RWY 22L DECLARED DIST: TORA 3000FT TODA 3000FT ASDA 3000FT LDA 2000FT';
  const short = await planWith({ more: [notam('BOS', text)] });
  expect(short.landing).toMatchObject({ availableFt: 2000, lengthSource: 'NOTAM 01/001' });
  expect(codes(short, 'danger')).toContain('runwayExceeded');
  expect(JSON.stringify(partsOf(short, 'Landing'))).toContain('Declared by NOTAM 01/001');
});

it('is red for the movement that a runway is closed to, and for no other', async () => {
  const oneWay = (place, ident) => notam(place, `RWY ${ident} AVAILABLE FOR DEPARTURES ONLY`);
  const leaving = await planWith({ more: [oneWay('TEB', '24')] });
  expect(leaving.flags.map(({ code }) => code)).toEqual(clear.flags.map(({ code }) => code));
  expect(codes(await planWith({ more: [oneWay('BOS', '22L')] }), 'danger')).toEqual([
    'runwayClosed',
  ]);
});

it('lists a flight restriction, the flight category, and a TAF one group to a line', async () => {
  const tfr = '!FDC 7/1234 ZNY NY..AIRSPACE TEMPORARY FLIGHT RESTRICTIONS 2701060000-2701070000';
  const answer = await planWith({ teb: '2SM BR OVC007 10/09', more: [tfr] });
  expect(partsOf(answer, 'NOTAM')).toContainEqual(
    expect.objectContaining({ title: 'ZNY 7/1234, airspace', raw: tfr }),
  );
  const reports = partsOf(answer, 'METAR/TAF');
  const part = (title) => reports.find((each) => each.title.startsWith(title));
  expect(part('KTEB METAR').groups[0].rows.map(({ cell }) => cell)).toEqual(['IFR', '700 ft']);
  expect(part('KBOS TAF').raw.split('\n')).toHaveLength(2);
});

it('shows the winds by station and level, and labels one that is held above them', async () => {
  const bulletin = [
    'FD1US1',
    'DATA BASED ON 060600Z',
    'VALID 061200Z   FOR USE 0800-1500Z. TEMPS NEG ABV 24000',
    'FT  3000    6000    9000   12000',
    'BDL 2720 2730-02 2740-07 2750-12',
  ].join('\n');
  const answer = await planWith({ more: [bulletin] });
  const [legs, ...rest] = partsOf(answer, 'Winds/Temps');
  const station = rest.find(({ title }) => title.startsWith('BDL, valid 6 Jan 2027'));
  expect(station.sources).toEqual(['FB bulletin']);
  expect(station.table.rows).toHaveLength(4);
  expect(legs.table.rows.every(({ cells }) => /held from 12,000/.test(cells[1]))).toBe(true);
  expect(codes(answer, 'caution')).toContain('windHeld');
  for (const title of ['Climb', 'Cruise', 'Descent', 'Landing']) {
    expect(JSON.stringify(partsOf(answer, title)), title).toMatch(/Wind held from 12,000/);
  }
});
