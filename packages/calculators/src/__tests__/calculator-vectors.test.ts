import { convert } from '@turboprop/aero';
import { expect, it } from 'vitest';
import examples from '../../../../test-data/vectors.json' with { type: 'json' };
import { trueWindInputs } from '../index.ts';
import { answer, BUNDLED, outputs, run, shown, table, withTables } from './calculator-fixtures.ts';

const { fixtures } = examples;
const altimetry = ({ elevFt, altimeterInHg, qnhHpa }) => ({
  elevationFt: elevFt,
  altimeterInHg: altimeterInHg ?? convert('pressure', qnhHpa, 'hPa', 'inHg'),
});

const altitudes = fixtures.climbTime.axes[0].values;
const climbTable = table('climb', { antiIce: false }, { pressureAltitudeFt: altitudes }, (at) => {
  const index = altitudes.indexOf(at.pressureAltitudeFt);
  const { climbTime, climbFuel, climbDist } = fixtures;
  return {
    timeMin: climbTime.data[index],
    fuelLb: climbFuel.data[index],
    distanceNm: climbDist.data[index],
  };
});

const [pressureAltitudeFt, oatC, weightLb] = fixtures.field.axes.map((axis) => axis.values);
const fieldTable = {
  ...table(
    'takeoff',
    { flaps: 'up', antiIce: false },
    { pressureAltitudeFt, oatC, weightLb },
    () => ({
      fieldLengthFt: 0,
    }),
  ),
  data: fixtures.field.data,
};

const CONVERSIONS = {
  'lb>kg': ['weight', 'lb', 'kg'],
  'kg>lb': ['weight', 'kg', 'lb'],
  'inHg>hPa': ['pressure', 'inHg', 'hPa'],
  'hPa>inHg': ['pressure', 'hPa', 'inHg'],
  'psi>hPa': ['pressure', 'psi', 'hPa'],
  'C>F': ['temperature', 'C', 'F'],
  'F>C': ['temperature', 'F', 'C'],
  'deltaC>deltaF': ['temperatureDifference', 'C', 'F'],
  'ft>m': ['length', 'ft', 'm'],
  'nm>km': ['distance', 'nm', 'km'],
  'm/s>kt': ['speed', 'm/s', 'kt'],
  'usGal>lb@6.7': ['fuel', 'US gal', 'lb'],
  'L>lb@6.7': ['fuel', 'L', 'lb'],
};

/** Each worked example as a request, and which output answers each expected figure. */
const AS_REQUEST = {
  pressureAltitude: (i) => [run('pressureAltitude', altimetry(i)), { paFt: 'pressureAltitudeFt' }],
  densityAltitude: (i) => [
    run('densityAltitude', { pressureAltitudeFt: i.paFt, oatC: i.oatC }),
    { daFt: 'densityAltitudeFt', isaDevC: 'isaDevC' },
  ],
  casToTas: ({ paFt, ...i }) => [run('airspeed', { ...i, pressureAltitudeFt: paFt })],
  machToCas: ({ paFt, mach }) => [run('airspeed', { mach, pressureAltitudeFt: paFt, isaDevC: 0 })],
  staticTemp: (i) => [run('staticTemperature', i)],
  windTriangle: ({ courseTrueDeg, windFromTrueDeg, ...i }) => [
    run('windTriangle', { ...i, courseDeg: courseTrueDeg, windDirDeg: windFromTrueDeg }),
    { wcaDeg: 'correctionDeg', headingTrueDeg: 'headingDeg', gsKt: 'groundSpeedKt' },
  ],
  windComponents: (i) => [
    run('runwayWind', {
      runwayHeadingDeg: i.runwayTrueDeg,
      runwayNorth: 'true',
      windDirDeg: i.windDeg,
      windNorth: i.windRef,
      windKt: i.windKt,
      variationDeg: i.variationEastDeg,
    }),
  ],
  planningWind: (i) => [
    run('runwayWind', {
      runwayHeadingDeg: i.runwayTrueDeg,
      runwayNorth: 'true',
      ...trueWindInputs({
        windDirDeg: i.windDeg,
        windKt: i.unit ? convert('speed', i.speed, 'm/s', 'kt') : i.speed,
        gustKt: i.gust,
        sectorDeg: i.sector,
      }),
    }),
    { headwindKt: 'headwindKt', maxCrosswindKt: 'crosswindKt' },
  ],
  cabinAltitude: (i) => [
    run('cabinAltitude', { pressureAltitudeFt: i.paFt, differentialPsi: i.diffPsi }, BUNDLED.A),
    { cabinAltFt: 'cabinAltitudeFt' },
  ],
  controllerLanding: (i) => [run('pressureController', altimetry(i), BUNDLED.B)],
  greatCircle: ({ fromLatLon: [fromLat, fromLon], toLatLon: [toLat, toLon] }) => [
    run('greatCircle', { fromLat, fromLon, toLat, toLon }),
    {
      distanceNm: 'distanceNm',
      initialTrueDeg: 'initialCourseDeg',
      finalTrueDeg: 'finalCourseDeg',
    },
  ],
  interpolate: ({ point: [pressureAltitudeFt, oatC, weightLb] }) => [
    run('takeoff', { pressureAltitudeFt, oatC, weightLb, flaps: 'up' }, withTables(fieldTable)),
    { value: 'fieldLengthFt' },
  ],
  climb: (i) => [
    run(
      'climb',
      { fromAltitudeFt: i.fromPaFt, toAltitudeFt: i.toPaFt, weightLb: 12_000, isaDevC: 0 },
      withTables(climbTable),
    ),
  ],
  convert: ({ value, conversion }) => {
    const [measure, from, to] = CONVERSIONS[conversion];
    return [run('converter', { measure, value, from }), { value: to }];
  },
  gradient: ({ ftPerNm, gsKt }) => [
    run('gradient', { ftPerNm, groundSpeedKt: gsKt }),
    { percent: 'gradientPct', angleDeg: 'angleDeg', fpm: 'rateFpm' },
  ],
  stallScale: ({ refKcas, refWeightLb, ...i }) => {
    const stall = table('stall', { flaps: 'up' }, { weightLb: [13_000, 15_000] }, (at) => ({
      stallKcas: refKcas * Math.sqrt(at.weightLb / refWeightLb),
    }));
    return [run('stall', { ...i, flaps: 'up' }, withTables(stall))];
  },
};

const CASES = examples.vectors
  .filter(({ fn }) => fn in AS_REQUEST)
  .flatMap(({ id, fn, cases }) => cases.map((each, index) => ({ ...each, id, fn, index })));

it('has a worked example for each of these calculators', () => {
  expect(new Set(CASES.map(({ fn }) => fn))).toEqual(new Set(Object.keys(AS_REQUEST)));
});

it.each(CASES)('$id $fn, case $index', ({ fn, inputs, expected, tolerance }) => {
  const [result, names] = AS_REQUEST[fn](inputs);
  if (expected.error) return expect(result.error.message).toBe(expected.error);
  for (const name of Object.keys(names ?? expected)) {
    const actual = result.data.outputs[names?.[name] ?? name];
    expect(Math.abs(actual - expected[name]), name).toBeLessThanOrEqual(tolerance[name]);
  }
});

it('finds the wind that a heading and a ground speed came from', () => {
  const flown = { courseDeg: 76, tasKt: 300, headingDeg: 66.88376, groundSpeedKt: 366.67887 };
  expect(shown(answer('windTriangle', flown))).toEqual({
    'Wind from': '290°',
    'Wind speed': '85 kt',
  });
});

it.each([
  ['isaDeviation', { pressureAltitudeFt: 18_000, oatC: -10 }, { isaDevC: 10.66 }],
  ['airspeed', { tasKt: 307.67289, pressureAltitudeFt: 28_000, oatC: -30 }, { casKt: 195 }],
  [
    'timeSpeedDistance',
    { distanceNm: 420, groundSpeedKt: 280, fuelFlowLbPerHr: 600 },
    { fuelLb: 900 },
  ],
  ['timeSpeedDistance', { distanceNm: 420, timeMin: 90 }, { groundSpeedKt: 280 }],
  ['timeSpeedDistance', { groundSpeedKt: 280, timeMin: 90 }, { distanceNm: 420 }],
  ['gradient', { rateFpm: 1240, groundSpeedKt: 160 }, { ftPerNm: 465 }],
  [
    'topOfDescent',
    { fromAltitudeFt: 25_000, toAltitudeFt: 1000, groundSpeedKt: 300, rateFpm: 1500 },
    { distanceNm: 80, timeMin: 16 },
  ],
  [
    'topOfDescent',
    { fromAltitudeFt: 10_000, toAltitudeFt: 0, groundSpeedKt: 240 },
    { distanceNm: 31.4 },
  ],
  ['fuelOrder', { requiredLb: 2000, onBoardLb: 660 }, { usGal: 200, litres: 757.08 }],
  ['fuelOrder', { requiredLb: 500, onBoardLb: 660 }, { usGal: 0 }],
  [
    'weightShift',
    { weightLb: 10_000, cgIn: 209, fromArmIn: 359, toArmIn: 159, movedLb: 100 },
    { newCgIn: 207 },
  ],
  [
    'weightShift',
    { weightLb: 10_000, cgIn: 209, fromArmIn: 359, toArmIn: 159, targetCgIn: 208 },
    { movedLb: 50 },
  ],
  ['converter', { measure: 'fuel', value: 100, from: 'US gal' }, { lb: 670 }],
  ['converter', { measure: 'fuel', value: 100, from: 'US gal', lbPerUsGal: 6.8 }, { lb: 680 }],
  ['converter', { measure: 'time', value: 1.5, from: 'h' }, { min: 90 }],
])('%s works %o', (kind, inputs, expected) => {
  const actual = outputs(kind, inputs);
  for (const [name, value] of Object.entries(expected)) expect(actual[name]).toBeCloseTo(value, 2);
});

it.each([
  ['airspeed', { casKt: 600, pressureAltitudeFt: 35_000, isaDevC: 0 }, 'casKt'],
  ['runwayWind', { runwayHeadingDeg: 90, windDirDeg: 90, windKt: 20, gustKt: 10 }, 'gustKt'],
  [
    'runwayWind',
    { runwayHeadingDeg: 90, windDirDeg: 90, windKt: 20, windNorth: 'true' },
    'variationDeg',
  ],
  [
    'weightShift',
    { weightLb: 10_000, cgIn: 209, fromArmIn: 159, toArmIn: 359, targetCgIn: 208 },
    'targetCgIn',
  ],
  ['converter', { measure: 'weight', value: 1, from: 'ft' }, 'from'],
  ['converter', { measure: 'temperature', value: -300, from: 'C' }, 'value'],
  ['pressureAltitude', { elevationFt: 0, altimeterInHg: 1013 }, 'altimeterInHg'],
])('%s refuses %o', (kind, inputs, field) => {
  expect(run(kind, inputs).error).toMatchObject({ kind: 'invalidInput', field });
});
