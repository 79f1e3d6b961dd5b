import { calculationSchema, STORED_UNITS } from '@turboprop/domain';
import { describe, expect, it } from 'vitest';
import {
  afterFill,
  CALCULATORS,
  carryInto,
  fillAirport,
  fillReport,
  fillRunway,
  forgetAirport,
  freezeCalculation,
  reportFlags,
  savedAnswer,
  savedSubject,
  savedUnits,
} from '../index.ts';
import { answer, BUNDLED, ORDINARY } from './calculator-fixtures.ts';
import released from './fixtures/calculation-v1.json';
import savedTakeoff from './fixtures/calculation-v2.json';

const end = (ident, surface = 'paved') => ({
  ident,
  headingDeg: 340,
  lengthFt: 8006,
  landingFt: 7006,
  slopePct: -2,
  surface,
});
const field = (icao, lat, lon, elevFt) => ({
  airport: { icao, lat, lon, elevFt, runways: [] },
  variationDeg: 9,
});
const ASPEN = field('KASE', 39.2, -106.9, 7838);
const SANTA_MONICA = field('KSMO', 34, -118.5, 177);
const NOW = new Date('2027-01-06T16:00:00Z');
const reportOf = (station, more) => ({
  station,
  observedAt: '2027-01-06T15:51:00Z',
  weather: { oatC: 2, altimeterInHg: 30.1, windDirDeg: 330, windKt: 8 },
  surface: 'dry',
  groups: '',
  ...more,
});
const CLIMB = { gradient: { ftPerNm: 465, toAltitudeFt: 10_000, engines: 'all' }, obstacles: [] };

const after = (start, ...steps) => steps.reduce((now, step) => afterFill(now, step(now)), start);
const typed = (situation, carried) => ({
  ...situation,
  carried: { ...situation.carried, ...carried },
});
const onForm = ({ carried }) => carryInto(CALCULATORS.takeoff, carried);
const paste = (place, more) => (now) => fillReport(now, reportOf(place.airport.icao, more), place);
const atAspen = after(
  { carried: {} },
  (now) => fillAirport(now, ASPEN),
  (now) => fillRunway(now, end('33'), CLIMB),
);

describe('carried conditions', () => {
  const icy = typed(atAspen, { 'field.surface': 'contaminated', 'field.conditionCode': 2 });
  const { airfield: _, ...unnamed } = icy;
  const lowAndUnplaced = typed({ ...unnamed, unplaced: true }, { 'field.elevation': 177 });

  it.each([icy, unnamed, lowAndUnplaced])(
    'do not follow a METAR to another airport',
    (situation) => {
      expect(onForm(after(situation, paste(SANTA_MONICA)))).toMatchObject({
        elevationFt: 177,
        oatC: 2,
        runwayLengthFt: undefined,
        runwayHeadingDeg: undefined,
        slopePct: null,
        surface: 'dry',
        conditionCode: undefined,
        requiredFtPerNm: undefined,
      });
      expect(paste(SANTA_MONICA)(situation).notice).toMatch(/^Cleared the runway/);
    },
  );

  it('keep a runway that was typed for the same airfield', () => {
    const own = { carried: { 'field.altitude': 7700, 'takeoff.length': 7500 } };
    expect(onForm(after(own, paste(ASPEN))).runwayLengthFt).toBe(7500);
  });

  it('give each runway end its own climb', () => {
    expect(onForm(atAspen)).toMatchObject({ requiredFtPerNm: 465, requiredEngines: 'all' });
    expect(
      onForm(after(atAspen, (now) => fillRunway(now, end('15')))).requiredFtPerNm,
    ).toBeUndefined();
    expect(onForm(after(atAspen, forgetAirport)).requiredFtPerNm).toBeUndefined();
  });

  it.each([
    ['dry', 'wet', 'wet'],
    ['dry', 'contaminated', 'contaminated'],
    ['wet', 'dry', 'wet'],
    ['wet', 'contaminated', 'contaminated'],
    ['dryGrass', 'wet', 'wetGrass'],
    ['unpaved', 'wet', 'unpaved'],
  ])('turn the pilot’s %s under a report of %s into %s', (own, surface, expected) => {
    expect(
      onForm(after(typed(atAspen, { 'field.surface': own }), paste(ASPEN, { surface }))).surface,
    ).toBe(expected);
  });

  it('let a report dry what a report wetted, and keep the rain across a grass strip', () => {
    const rain = after(atAspen, paste(ASPEN, { surface: 'wet' }));
    expect(onForm(after(rain, paste(ASPEN))).surface).toBe('dry');
    const grass = after(rain, (now) => fillRunway(now, end('36', 'unpaved')));
    expect(onForm(grass).surface).toBe('unpaved');
    expect(onForm(after(grass, (now) => fillRunway(now, end('33')))).surface).toBe('wet');
  });
});

describe('a report’s flags', () => {
  const levels = (more, inputs, calculator = CALCULATORS.takeoff) =>
    reportFlags(
      calculator,
      { oatC: 2, ...inputs },
      { report: reportOf('KASE', more), icao: 'KASE', now: NOW },
    ).map(({ level }) => level);
  const old = { observedAt: '2027-01-01T15:51:00Z' };

  it('go with any result that still has one of its figures', () => {
    expect([levels(), levels(old)]).toEqual([['note'], ['caution']]);
    expect(levels(old, {}, CALCULATORS.balkedLanding)).toEqual(['caution']);
    expect(levels(old, { oatC: 20 })).toEqual([]);
    expect(levels(old, {}, CALCULATORS.cruise)).toEqual([]);
  });

  it('are red for snow until the pilot gives the surface, and amber for ice without anti-ice', () => {
    const snow = { surface: 'contaminated', groups: '+SN' };
    expect(levels(snow, { surface: 'contaminated' })).toEqual(['note', 'danger']);
    expect(levels(snow, { surface: 'contaminated', conditionCode: 3 })).toEqual(['note', 'note']);
    expect(levels(snow, { surface: 'dry' })).toEqual(['note', 'caution']);
    const antiIce = { level: 'caution', code: 'antiIce', message: '' };
    expect([false, true].map((on) => levels({ antiIce }, { antiIce: on }).length)).toEqual([2, 1]);
  });
});

describe('a saved result', () => {
  const METRIC = { weight: 'kg', temperature: 'F', pressure: 'hPa', length: 'm' };
  function saved(kind, inputs, options = {}) {
    const result = answer(kind, inputs, BUNDLED.B, { explain: true, ...options });
    return freezeCalculation({ ...released, kind }, inputs, result, {
      units: options.units ?? STORED_UNITS,
    });
  }

  it.each([
    [STORED_UNITS, METRIC],
    [METRIC, STORED_UNITS],
  ])(
    'is shown in the units of its sentences, also when it did not store them',
    (units, current) => {
      const record = saved(
        'takeoff',
        { ...ORDINARY.takeoff, runwayLengthFt: 3000, weightLb: 12_550 },
        { units },
      );
      const unitsOf = (each) => savedUnits(each, savedAnswer(each).data, current);
      expect(unitsOf(record)).toEqual(units);
      const { length, weight, temperature } = units;
      expect(
        unitsOf({ ...record, shown: { ...record.shown, version: 1, units: undefined } }),
      ).toMatchObject({ length, weight, temperature });
    },
  );

  it('is told apart by its runway or its cruise mode', () => {
    expect(savedSubject(saved('cruise', { ...ORDINARY.cruise, mode: 'range' }))).toMatch(/range/i);
    expect(savedSubject(released)).toBeUndefined();
  });

  it('opens in format 2', () => {
    const record = calculationSchema.parse(savedTakeoff);
    const { version: _version, units: _units, report: _report, ...shown } = savedTakeoff.shown;
    expect(savedAnswer(record).data).toEqual({ ...shown, outputs: savedTakeoff.outputs });
    expect(savedSubject(record)).toBe('KASE runway 33');
  });
});
