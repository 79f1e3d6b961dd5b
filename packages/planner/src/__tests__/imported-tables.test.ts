import { isaTempC } from '@turboprop/aero';
import { createChart } from '@turboprop/tables';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { patchesOf, valueOn } from '../chart-sheet.ts';
import { tripSources } from '../index.ts';
import { AIRCRAFT, altitudesOf, levelOf, rank, regrid, tripOf, withTable } from './trips.ts';

const NORMAL = { mode: 'normal', antiIce: false };
const bundled = AIRCRAFT.A.chart('cruise', NORMAL);
const fromBundled = (point) =>
  bundled.lookUp({ isaDevC: 0, weightLb: 12_000, ...point }).data?.values;
const range = (from, to, step) =>
  Array.from({ length: (to - from) / step + 1 }, (_, i) => from + i * step);

const ALTITUDE = { name: 'pressureAltitudeFt', values: range(0, 34_000, 2000) };
const WEIGHT = { name: 'weightLb', values: [11_000, 12_500, 15_000] };
const OAT = { name: 'oatC', values: range(-70, 40, 10) };
const DEVIATION = { name: 'isaDevC', values: range(-30, 30, 10) };
const shaped = (axes, rest = {}) => ({ ...regrid(bundled.table, axes, fromBundled), ...rest });

const SHAPES = {
  'the bundled table': bundled.table,
  'OAT, with blanks': shaped([ALTITUDE, OAT, WEIGHT]),
  'another order of axes': shaped([WEIGHT, DEVIATION, ALTITUDE]),
  'another order of outputs': regrid(
    { ...bundled.table, outputs: [...bundled.table.outputs].reverse() },
    [ALTITUDE, DEVIATION, WEIGHT],
    fromBundled,
  ),
  'altitude alone': shaped([ALTITUDE]),
  'one weight': shaped([ALTITUDE, DEVIATION, { name: 'weightLb', values: [12_500] }]),
  'notes on every axis': shaped(
    [ALTITUDE, DEVIATION, WEIGHT].map((axis) => ({ ...axis, useFirstBelow: true })),
  ),
  'bounds across the grid': shaped([ALTITUDE, DEVIATION, WEIGHT], {
    bounds: [
      { name: 'oatC', unit: '°C', min: -54, max: 25 },
      { name: 'weightLb', unit: 'lb', max: 14_200 },
    ],
  }),
};

describe('the fast path reads as the chart does', () => {
  const number = (min, max, lines) =>
    fc.oneof(
      fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100),
      fc.constantFrom(...lines),
    );

  it.each(Object.entries(SHAPES))('%s', (_, table) => {
    const chart = createChart(table);
    const outputs = ['fuelFlowLbPerHr', 'tasKt'];
    let answers = 0;
    const property = fc.property(
      fc.constantFrom(-500, 7815, ...range(0, 35_000, 1000)),
      number(-45, 45, [...DEVIATION.values, 30 + 1e-10, 37]),
      number(7500, 15_500, [...WEIGHT.values, 14_200]),
      (pressureAltitudeFt, isaDevC, weightLb) => {
        const reading = chart.lookUp({ pressureAltitudeFt, isaDevC, weightLb });
        const patch = patchesOf(chart, outputs)(pressureAltitudeFt, isaDevC, weightLb);
        expect(patch !== undefined).toBe(reading.success);
        if (!reading.success) return;
        answers++;
        expect(patch.heldAxes ?? []).toEqual(reading.data.heldAxes);
        outputs.forEach((name, output) =>
          expect(valueOn(patch, output, isaDevC, weightLb)).toBeCloseTo(
            reading.data.values[name],
            7,
          ),
        );
      },
    );
    fc.assert(property, { numRuns: 1500 });
    expect(answers).toBeGreaterThan(50);
  });
});

describe('a ranking on a pilot’s own tables', () => {
  const rankOn = (table, options = {}) => {
    const performance = withTable('cruise', NORMAL, () => table);
    const trip = tripOf('KTEB', 'KORD', { performance, ...options });
    return { trip, ...rank(trip) };
  };

  it('gives the same figures from OAT as from ISA deviation, and names both sources', () => {
    const byOat = shaped([ALTITUDE, { name: 'oatC', values: range(-60, 20, 2) }, WEIGHT]);
    const own = rankOn(byOat);
    const modelled = levelOf(rank(tripOf('KTEB', 'KORD')), 26_000);
    expect(levelOf(own, 26_000).fuelLb / modelled.fuelLb).toBeCloseTo(1, 2);
    expect(tripSources(own.trip).map((source) => source.kind)).toEqual(['modelled', 'imported']);
    expect(own.flags.find(({ code }) => code === 'mixedSources').message).toMatch(
      /^From your manual: Cruise\. The rest is modelled\.$/,
    );
  });

  it('excludes the levels beyond a narrower table or its bounds', () => {
    const narrow = shaped(
      [{ ...ALTITUDE, values: range(10_000, 30_000, 2000) }, DEVIATION, WEIGHT],
      {
        bounds: [{ name: 'oatC', unit: '°C', min: isaTempC(27_500) }],
      },
    );
    const { options, excluded } = rankOn(narrow, { fuelLb: 3600 });
    expect(Math.min(...altitudesOf(options))).toBe(10_000);
    expect(Math.max(...altitudesOf(options))).toBe(27_000);
    expect(excluded.every((level) => level.kind === 'uncharted')).toBe(true);
  });

  it('refuses once the weight falls off the chart, unless the manual’s note is on', () => {
    const light = { zeroFuelWeightLb: 10_000, fuelLb: 2400 };
    const weights = { name: 'weightLb', values: [11_000, 15_000] };
    expect(rankOn(shaped([ALTITUDE, weights]), light).excluded[0].detail).toMatch(/Weight is 10,/);
    const noted = rankOn(shaped([ALTITUDE, { ...weights, useFirstBelow: true }]), light);
    expect(noted.excluded[0].kind).toBe('fuel');
    expect(noted.flags.map((flag) => flag.code)).toContain('heldAxis');
  });

  it('takes a climb table in whole minutes, where some bands take no time', () => {
    const performance = withTable('climb', NORMAL, (table) => ({
      ...table,
      data: table.data.map((value) => value && Math.round(value)),
    }));
    const levels = [{ altitudeFt: 9000, windDirDeg: 280, windKt: 40 }];
    const own = levelOf(rank(tripOf('KTEB', 'KORD', { performance, levels })), 26_000);
    const modelled = levelOf(rank(tripOf('KTEB', 'KORD', { levels })), 26_000);
    expect(own.timeMin / modelled.timeMin).toBeCloseTo(1, 2);
  });
});
