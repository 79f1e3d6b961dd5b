import { createPerformance } from '@turboprop/tables';
import { describe, expect, it } from 'vitest';
import { answer, BUNDLED, flagsOf, outputs, run, shown } from './calculator-fixtures.ts';
import { DATA } from './loading-fixtures.ts';

const DAY = { pressureAltitudeFt: 2000, oatC: 10, weightLb: 11_000 };
const INPUTS = { takeoff: { ...DAY, flaps: 'approach' }, landing: { ...DAY, flaps: 'down' } };
const withPolicy = (runwayPolicy) => createPerformance(DATA.B, undefined, { runwayPolicy });
const work = (use, more, performance = BUNDLED.B) =>
  answer(use, { ...INPUTS[use], ...more }, performance);
const timesDry = (use, more, performance) =>
  work(use, more, performance).outputs.requiredFt / work(use).outputs.requiredFt;

describe('surfaces', () => {
  it.each([
    ['takeoff', { surface: 'dryGrass' }, 1.2],
    ['takeoff', { surface: 'wetGrass' }, 1.3],
    ['takeoff', { conditionCode: 6 }, 1],
    ['takeoff', { conditionCode: 5 }, 1.15],
    ['landing', { surface: 'dryGrass' }, 1.15],
    ['landing', { surface: 'wetGrass' }, 1.35],
    ['landing', { conditionCode: 6 }, 1.67],
    ['landing', { surface: 'wet', conditionCode: 5 }, 2],
    ['landing', { conditionCode: 4 }, 2.2],
    ['landing', { surface: 'contaminated', conditionCode: 3 }, 2.4],
    ['landing', { conditionCode: 2 }, 2.7],
    ['landing', { conditionCode: 1 }, 2.9],
  ])('a %s on %o takes × %d, and says so', (use, condition, factor) => {
    expect(timesDry(use, condition)).toBeCloseTo(factor);
    const said = work(use, condition).flags.some(({ message }) => message.includes(`× ${factor}`));
    expect(said).toBe(factor > 1);
  });

  it.each([
    ['takeoff', { conditionCode: 4 }],
    ['takeoff', { surface: 'contaminated', conditionCode: 5 }],
    ['landing', { conditionCode: 0 }],
    ['landing', { surface: 'contaminated' }],
    ['landing', { surface: 'unpaved', conditionCode: 6 }],
  ])('a %s on %o is outside charted data', (use, condition) => {
    expect(run(use, { ...INPUTS[use], ...condition }, BUNDLED.B).error.message).toBe(
      'Outside charted data',
    );
  });

  it.each([2.5, 7, '3'])('refuses %o as a code', (conditionCode) => {
    expect(run('landing', { ...INPUTS.landing, conditionCode }, BUNDLED.B).error.field).toBe(
      'conditionCode',
    );
  });

  it('takes an aircraft’s raised factor, and never a lowered one', () => {
    const own = withPolicy({ surfaceFactors: { landingCode3: 3, takeoffWet: 1.05 } });
    expect(timesDry('landing', { conditionCode: 3 }, own)).toBeCloseTo(3);
    expect(work('landing', { conditionCode: 3 }, own).flags[0].message).toContain('as raised');
    expect(timesDry('takeoff', { surface: 'wet' }, own)).toBeCloseTo(1.15);
  });

  it('gives the card’s return the landing’s own factor', () => {
    const back = (surface) =>
      outputs('card', { ...INPUTS.takeoff, surface }, BUNDLED.B).landingDistanceFt;
    expect(back('wetGrass') / back('dry')).toBeCloseTo(1.35);
  });
});

describe('the landing factor', () => {
  const operator = withPolicy({ landingFactor: 1.67 });

  it('must fit the runway, and limits the weight', () => {
    const runwayLengthFt = 4400;
    const result = work('landing', { runwayLengthFt }, operator);
    expect(result.outputs.distanceFt).toBe(work('landing').outputs.distanceFt);
    expect(result.flags[0].message).toMatch(/^Factored landing distance exceeds/);
    expect(result.headline[0]).toMatchObject({
      level: 'danger',
      note: expect.stringContaining('× 1.67'),
    });
    const { weightLb: _, ...day } = INPUTS.landing;
    const limit = outputs('maxLandingWeight', { ...day, runwayLengthFt }, operator);
    expect(limit.limitedBy).toBe('field');
    const atLimit = work('landing', { weightLb: limit.maxWeightLb });
    expect(atLimit.outputs.distanceFt * 1.67).toBeCloseTo(runwayLengthFt, 1);
  });

  it('multiplies a wet runway’s factor, but not a code’s, which has its own margin', () => {
    expect(timesDry('landing', { surface: 'wet' }, operator)).toBeCloseTo(1.67 * 1.15);
    expect(timesDry('landing', { conditionCode: 5 }, operator)).toBeCloseTo(2);
    expect(timesDry('landing', { conditionCode: 5, landingFactor: 2 }, operator)).toBeCloseTo(2.3);
    expect(shown(work('landing', { conditionCode: 5 }))).not.toHaveProperty(['÷ 0.6']);
  });
});

it('shows a landing with reverse, on which no limit counts', () => {
  const { outputs: found, flags } = work('landing', { runwayLengthFt: 2400 });
  expect(found.reverseDistanceFt).toBeLessThan(2400);
  expect(found.reverseRollFt).toBeLessThan(found.groundRollFt);
  expect(flags[0].code).toBe('runwayExceeded');
});

it.each([
  ['A', 20],
  ['B', 25],
])('holds the gust across the runway against the demonstrated crosswind of %s', (variant, kt) => {
  for (const use of ['takeoff', 'landing']) {
    const across = (gustKt) =>
      flagsOf(
        work(use, { runwayHeadingDeg: 360, windDirDeg: 90, windKt: 10, gustKt }, BUNDLED[variant]),
      ).crosswind;
    expect([across(kt), across(kt + 1)]).toEqual([undefined, 'caution']);
  }
});
