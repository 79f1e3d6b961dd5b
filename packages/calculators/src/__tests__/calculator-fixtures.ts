import { dataOf, STORED_UNITS } from '@turboprop/domain';
import { createPerformance } from '@turboprop/tables';
import { calculate, CALCULATORS, formatCell } from '../index.ts';
import { DATA } from './loading-fixtures.ts';

export const BUNDLED = { A: createPerformance(DATA.A), B: createPerformance(DATA.B) };

/** A manual's table whose cells come from a formula, so that every answer can be worked by hand. */
export function table(kind, selectors, axes, cell) {
  const points = Object.entries(axes).reduce(
    (partial, [name, values]) => partial.flatMap((at) => values.map((v) => ({ ...at, [name]: v }))),
    [{}],
  );
  return {
    id: kind,
    variant: 'A',
    kind,
    selectors,
    axes: Object.entries(axes).map(([name, values]) => ({ name, unit: '', values })),
    outputs: Object.keys(cell(points[0])).map((name) => ({ name, unit: '' })),
    bounds: [],
    data: points.flatMap((at) => Object.values(cell(at))),
    conditions: [],
    source: { kind: 'imported', name: 'Test manual', revision: '' },
  };
}

export const withTables = (...tables) =>
  createPerformance(DATA.A, { id: '', name: 'Test manual', revision: '', variant: 'A', tables });

export const run = (kind, inputs, performance = undefined, options = {}) =>
  calculate(CALCULATORS[kind], inputs, { performance, ...options });

export const answer = (...args) => dataOf(run(...args));
export const outputs = (...args) => answer(...args).outputs;
export const flagsOf = ({ flags }) => Object.fromEntries(flags.map((f) => [f.code, f.level]));

/** Every row of an answer as the pilot reads it, by label. */
export const shown = ({ headline, sections }, units = STORED_UNITS) =>
  Object.fromEntries(
    [...sections.flatMap((section) => section.rows), ...headline].map(({ label, cell }) => [
      label,
      formatCell(cell, units),
    ]),
  );

const FIELD = { pressureAltitudeFt: 2000, oatC: 20 };
const AIR = { pressureAltitudeFt: 12_000, isaDevC: 5 };
const weightLb = 11_000;

/** An ordinary request for each calculator that reads an aircraft's data, good for either variant. */
export const ORDINARY = {
  card: { ...FIELD, weightLb, flaps: 'approach' },
  takeoff: { ...FIELD, weightLb, flaps: 'approach' },
  maxTakeoffWeight: { ...FIELD, flaps: 'up' },
  torque: AIR,
  climb: { fromAltitudeFt: 1000, toAltitudeFt: 20_000, weightLb, isaDevC: 5 },
  cruise: { ...AIR, weightLb, mode: 'normal' },
  holding: { ...AIR, weightLb, timeMin: 30 },
  cabinAltitude: { pressureAltitudeFt: 25_000, differentialPsi: 6.5 },
  singleEngineCeiling: { weightLb, isaDevC: 5 },
  driftDown: { pressureAltitudeFt: 27_000, isaDevC: 5, weightLb },
  stall: { weightLb, flaps: 'up' },
  descent: { fromAltitudeFt: 20_000, toAltitudeFt: 1000 },
  landing: { ...FIELD, weightLb, flaps: 'down' },
  maxLandingWeight: FIELD,
  balkedLanding: { ...FIELD, weightLb },
  approachClimb: { ...FIELD, weightLb },
  pressureController: { elevationFt: 2000, altimeterInHg: 29.52 },
};
