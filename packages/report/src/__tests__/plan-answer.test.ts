import { randomUUID } from 'node:crypto';
import { calculate, CALCULATORS } from '@turboprop/calculators';
import { dataOf, flightReportSchema } from '@turboprop/domain';
import { answerRanking } from '@turboprop/planner';
import { expect, it } from 'vitest';
import { AIRCRAFT, navdata, NOW, terrain } from '../../../planner/src/__tests__/trips.ts';
import { answerPlan } from '../index.ts';

const sources = {
  performanceOf: async (variant) => AIRCRAFT[variant],
  navdata,
  terrain,
  now: NOW,
  newId: randomUUID,
};
const trip = { variant: 'A', from: 'KTEB', to: 'KBOS', zeroFuelWeightLb: 11_000, fuelLb: 2500 };
const briefing = 'KTEB 061151Z 00000KT 10SM 08/M03 A3012\nKBOS 061154Z 20009KT 10SM 05/M02 A2998';
const request = {
  ...trip,
  fromRunway: '6',
  toRunway: '22l',
  zeroFuelCgIn: 198,
  etd: '2027-01-06T07:10-05:00',
  now: '2027-01-06T12:00Z',
  briefing,
};
const answer = (changes = {}) => answerPlan({ ...request, ...changes }, sources);
const planned = async (changes) => dataOf(await answer(changes));
const codesOf = ({ flags }, level) =>
  flags.filter((flag) => flag.level === level).map(({ code }) => code);

it('plans at the level that rank would file, with the figures of the calculators', async () => {
  const plan = await planned();
  expect(plan.altitudeFt).toBe(dataOf(await answerRanking(trip, sources)).fileAltitudeFt);
  expect(codesOf(plan, 'danger')).toEqual([]);
  expect(flightReportSchema.parse(plan.report).etd).toBe('2027-01-06T12:10:00.000Z');

  const { elevFt, runways } = navdata.airport('KTEB');
  const { lengthFt, slopePct } = runways.find(({ ident }) => ident === '06');
  const inputs = {
    elevationFt: elevFt,
    altimeterInHg: 30.12,
    oatC: 8,
    slopePct,
    flaps: 'approach',
  };
  const { outputs } = dataOf(
    calculate(CALCULATORS.takeoff, { ...inputs, weightLb: 13_400 }, { performance: AIRCRAFT.A }),
  );
  expect(plan.takeoff).toMatchObject({
    availableFt: lengthFt,
    surface: 'dry',
    outputs: { fieldLengthFt: expect.closeTo(outputs.fieldLengthFt, 6), v1Kt: outputs.v1Kt },
  });
  expect(plan.landing.outputs.distanceFt).toBeGreaterThan(1500);
});

it('flies the level that it is given', async () => {
  expect(await planned({ altitudeFt: 9000 })).toMatchObject({
    altitudeFt: 9000,
    report: { profile: { topOfClimb: { altitudeFt: 9000 } } },
  });
});

it('reads a closure from the briefing, and gives no figure where there is no report', async () => {
  const plan = await planned({ briefing: '!TEB 01/012 TEB RWY 06/24 CLSD 2701061000-2701062200' });
  expect(codesOf(plan, 'danger')).toContain('runwayClosed');
  expect([plan.takeoff.outputs, plan.landing.outputs]).toEqual([null, null]);
});

it('takes typed conditions over the report, and names them', async () => {
  const fromConditions = { oatC: 35, altimeterInHg: 30.12, windDirDeg: 0, windKt: 0 };
  const [hot, reported] = [await planned({ fromConditions }), await planned()];
  expect(hot.takeoff.outputs.fieldLengthFt).toBeGreaterThan(reported.takeoff.outputs.fieldLengthFt);
  expect(hot.report.summary.groups.at(-1)).toMatchObject({
    title: 'Entered by the pilot',
    rows: [{ label: 'Conditions at KTEB', note: expect.stringContaining('METAR of 1151Z') }],
  });
});

it('limits the takeoff weight by the climb that it is given', async () => {
  const gradient = { ftPerNm: 400, toAltitudeFt: 3000, engines: 'one' };
  const plan = await planned({ fromClimb: { gradient, obstacles: [] } });
  expect(plan.takeoff.outputs.limitedBy).toBe('gradient');
});

it('is red, with no level, for more fuel than the tanks hold', async () => {
  const plan = await planned({ fuelLb: 4000 });
  expect([plan.altitudeFt, plan.report]).toEqual([null, null]);
  expect(codesOf(plan, 'danger')).toContain('tankCapacity');
});

it('says that the departure time has passed', async () => {
  expect(codesOf(await planned({ etd: '2027-01-06T08:00Z' }), 'danger')).toContain(
    'departurePassed',
  );
});

it('checks the balance only when it has a CG', async () => {
  expect(codesOf(await planned({ zeroFuelCgIn: 215 }), 'danger')).toContain('aftCg');
  const { report } = await planned({ zeroFuelCgIn: undefined });
  const [part] = report.sections.find(({ title }) => title === 'W&B').parts;
  expect([part.missing.message, part.loading]).toEqual(['unavailable', undefined]);
});

it.each([
  [{ fromRunway: '13' }, /^KTEB has no runway 13. It has .*24/],
  [{ etd: '2027-01-06T12:00' }, /^etd: Expected a time such as/],
  [{ briefing: 'Clear skies' }, /^No METAR, TAF, NOTAM or FB winds were found/],
  [{ to: 'ZZZZ9' }, /^No airport has the code ZZZZ9/],
  [{ toRunwya: '22L' }, /toRunwya/],
])('refuses %o with the cause', async (changes, message) => {
  expect((await answer(changes)).error.message).toMatch(message);
});
