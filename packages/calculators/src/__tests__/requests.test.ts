import { DISCLAIMER, MODELLED_DATA, STORED_UNITS } from '@turboprop/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  answerRequest,
  answerSchema,
  blankForm,
  CALCULATOR_KINDS,
  CALCULATORS,
  chartedRange,
  everyField,
  showingFields,
  usesAircraft,
} from '../index.ts';
import { BUNDLED, ORDINARY, outputs, run } from './calculator-fixtures.ts';

const ask = (request) => answerRequest(request, async (variant) => BUNDLED[variant]);
const EACH = ['A', 'B'].flatMap((variant) =>
  CALCULATOR_KINDS.filter((kind) => usesAircraft(CALCULATORS[kind])).map((kind) => [kind, variant]),
);

describe.each(EACH)('%s for variant %s', (kind, variant) => {
  const inputs = ORDINARY[kind];

  it('answers with its working, its source and the disclaimer', async () => {
    const { data } = await ask({ kind, variant, inputs });
    expect(data.working.length).toBeGreaterThan(0);
    expect(data.source).toContain(MODELLED_DATA);
    expect(data.disclaimer).toBe(DISCLAIMER);
    expect(data.flags.filter((flag) => flag.level === 'danger')).toEqual([]);
  });

  it('refuses just past each edge of the range that its form shows', () => {
    const calculator = CALCULATORS[kind];
    const known = kind === 'maxLandingWeight' ? { ...inputs, runwayLengthFt: 9000 } : inputs;
    const selectors = { ...blankForm(calculator, STORED_UNITS), ...known };
    const ranges = everyField(calculator)
      .filter((field) => field.type === 'number' && (field.name in known || 'default' in field))
      .map((field) => [field.name, chartedRange(calculator, field, selectors, BUNDLED[variant])])
      .filter(([, range]) => range);
    expect(ranges.length > 0).toBe(calculator.tables.length > 0);
    for (const [name, { min, max }] of ranges) {
      for (const value of [min - 0.01, max + 0.01]) {
        const result = run(kind, { ...known, [name]: value }, BUNDLED[variant]);
        const wrongWay = result.error?.field === 'toAltitudeFt';
        if (!wrongWay)
          expect(result.error?.message, `${name} ${value}`).toBe('Outside charted data');
      }
    }
  });
});

it.each([
  ['stall', 'bankDeg', [-1, 60.1]],
  ['cabinAltitude', 'pressureAltitudeFt', [-2001, 35_001]],
])('%s has edges of its own for %s', (kind, name, values) => {
  for (const value of values) {
    const { error } = run(kind, { ...ORDINARY[kind], [name]: value }, BUNDLED.A);
    expect(error).toMatchObject({ message: 'Outside charted data', input: name });
  }
});

it.each([
  ['takeoff', 'fieldLengthFt', { pressureAltitudeFt: 8000, oatC: 25 }],
  ['torque', 'torquePct', { pressureAltitudeFt: 20_000 }],
  ['climb', 'timeMin'],
  ['cruise', 'tasKt'],
  ['holding', 'fuelLb'],
  ['singleEngineCeiling', 'ceilingFt'],
  ['descent', 'fuelLb'],
  ['balkedLanding', 'gradientPct', { pressureAltitudeFt: 8000, oatC: 25 }],
  ['approachClimb', 'gradientPct', { pressureAltitudeFt: 8000, oatC: 25 }],
])('anti-ice changes the %s %s', (kind, name, more = {}) => {
  const [off, on] = [false, true].map((antiIce) =>
    outputs(kind, { ...ORDINARY[kind], ...more, antiIce }, BUNDLED.B),
  );
  expect(on[name]).not.toBe(off[name]);
});

describe('a request', () => {
  const takeoff = (more) =>
    ask({ kind: 'takeoff', variant: 'A', inputs: { ...ORDINARY.takeoff, ...more } });

  it.each([
    [{ headwind: 10 }, /^headwind: takeoff has no such input/],
    [{ weightLb: undefined }, /^weightLb: Weight is needed/],
    [{ flaps: undefined }, /^flaps: Flaps is needed/],
    [{ weightLb: -1 }, /^weightLb: Must be more than 0/],
    [{ weightLb: '12000' }, /^weightLb: Must be a number/],
    [{ oatC: null }, /^oatC: Must be a number/],
    [{ flaps: 'down' }, /^flaps: Must be one of: approach, up/],
    [{ antiIce: 'on' }, /^antiIce: Must be true or false/],
    [{ elevationFt: 0, altimeterInHg: 29.92 }, /cannot all be given together/],
    [{ headwindKt: 5, windKt: 5 }, /cannot all be given together/],
    [{ pressureAltitudeFt: undefined, elevationFt: 0 }, /^altimeterInHg: .* is needed/],
    [{ windKt: 5 }, /^runwayHeadingDeg: .* is needed/],
  ])('with %o is refused', async (more, message) => {
    expect((await takeoff(more)).error.message).toMatch(message);
  });

  it('needs a variant unless it is for a flight tool, and has no other parts', async () => {
    expect((await ask({ kind: 'stall', inputs: ORDINARY.stall })).error.field).toBe('variant');
    const tool = { kind: 'pressureAltitude', inputs: ORDINARY.pressureController };
    expect((await ask(tool)).success).toBe(true);
    expect((await ask({ ...tool, units: 'kg' })).success).toBe(false);
  });

  it('reaches weight and balance', async () => {
    const load = {
      items: [{ weightLb: 200, armIn: 150 }],
      fuelLb: 0,
      taxiFuelLb: 0,
      tripFuelLb: 0,
    };
    const inputs = { emptyWeightLb: 9000, emptyArmIn: 195, ...load };
    const { data } = await ask({ kind: 'weightBalance', variant: 'A', inputs });
    expect(data.outputs.zeroFuelCgIn).toBeCloseTo(194.02);
  });
});

const FIGURES = [
  0, 1, -1, 0.5, 6.5, 20, -40, 29.92, 90, 360, 3000, 11_000, 25_000, 1e9, -1e9, 1e-300,
];

it.each(CALCULATOR_KINDS)('%s gives finite JSON or a refusal, whatever it is given', (kind) => {
  const calculator = CALCULATORS[kind];
  const arbitrary = (field) =>
    field.type === 'switch'
      ? fc.boolean()
      : field.type === 'number'
        ? fc.oneof(
            { weight: 4, arbitrary: fc.constant(ORDINARY[kind]?.[field.name] ?? field.default) },
            fc.constantFrom(...FIGURES),
          )
        : fc.constantFrom(...(field.ways ?? field.options).map((option) => option.value));
  const fields = everyField(calculator);
  const form = fc.record(Object.fromEntries(fields.map((field) => [field.name, arbitrary(field)])));
  fc.assert(
    fc.property(form, fc.constantFrom(...FIGURES), (values, spare) => {
      const inputs = Object.fromEntries(
        showingFields(calculator, values)
          .filter((field) => field.type !== 'either')
          .map(({ name, optional }) => [name, values[name] ?? (optional ? undefined : spare)]),
      );
      const result = run(kind, inputs, BUNDLED.A, { explain: true });
      expect(JSON.stringify(result)).not.toMatch(/NaN|Infinity|undefined/);
      if (result.success) answerSchema.parse(result.data);
    }),
    { numRuns: 200 },
  );
});
