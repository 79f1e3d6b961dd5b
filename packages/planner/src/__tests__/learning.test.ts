import { bundledCycle } from '@turboprop/bundled-data';
import { STORED_UNITS } from '@turboprop/domain';
import { createPerformance } from '@turboprop/tables';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { doubtsAbout, learnFactors, switchLearning } from '../index.ts';
import { altitudesOf, levelOf, rank, tripOf } from './trips.ts';

const AIRCRAFT = { id: 'one', variant: 'A' };
const flown = (speed, flow, rest = {}) => ({
  configId: 'one',
  variant: 'A',
  plannedTimeMin: 120,
  plannedFuelLb: 1400,
  actualTimeMin: 120 / speed,
  actualFuelLb: (1400 * flow) / speed,
  ...rest,
});
const times = (count, make) => Array.from({ length: count }, make);

describe('learning an aircraft', () => {
  it('recovers a 4 % flow bias within 1.5 points from ten flights with 2 % noise', () => {
    const uniform = fc.sample(fc.noBias(fc.integer({ min: 1, max: 999_999 })), 40_000);
    const draw = () => uniform.pop() / 1e6;
    const noise = () =>
      1 + 0.02 * Math.sqrt(-2 * Math.log(draw())) * Math.cos(2 * Math.PI * draw());
    const misses = times(1000, () => {
      const logs = times(10, () => flown(noise(), 1.04 * noise()));
      return Math.abs(learnFactors(AIRCRAFT, logs).factors.flow - 1.04);
    });
    // Ten such flights have a standard error of 0.66 points, so no fit can manage it every time.
    expect(misses.filter((miss) => miss <= 0.015).length).toBeGreaterThanOrEqual(950);
  });

  it('applies from the third flight, also on an aircraft stored with the old switch off', () => {
    const applies = (aircraft, count) =>
      learnFactors(
        aircraft,
        times(count, () => flown(1, 1.04)),
      ).applies;
    const stored = { ...AIRCRAFT, useLearnedFactors: false };
    expect([2, 3].map((count) => applies(stored, count))).toEqual([false, true]);
    const eager = { ...AIRCRAFT, useLearnedFactors: true };
    expect([0, 1].map((count) => applies(eager, count))).toEqual([false, true]);
    const off = switchLearning(eager, false);
    expect(applies(off, 10)).toBe(false);
    expect(applies(switchLearning(off, true), 3)).toBe(true);
  });

  it('leaves out flights planned before a correction, so that none counts twice', () => {
    const corrected = { ...AIRCRAFT, corrections: { fuelFlowPct: { by: 4 } } };
    const logs = [flown(1, 1.04), flown(1, 1, { corrections: 'fuelFlowPct:4' })];
    expect(learnFactors(corrected, logs)).toMatchObject({
      used: [logs[1]],
      otherTables: [logs[0]],
    });
  });

  it('questions a figure far from the plan', () => {
    expect(doubtsAbout(flown(1.05, 1.1), STORED_UNITS)).toEqual([]);
    expect(doubtsAbout(flown(1, 1, { actualTimeMin: 245 }), STORED_UNITS)).toEqual([
      '4 h 05 min is 104 % more than the planned 2 h 00 min.',
    ]);
  });

  it('trusts few flights little', () => {
    const flowAfter = (count) =>
      learnFactors(
        AIRCRAFT,
        times(count, () => flown(1, 1.1)),
      ).factors.flow;
    expect(flowAfter(0)).toBe(1);
    expect(flowAfter(1)).toBeCloseTo(1.02, 2);
    expect(flowAfter(2)).toBeCloseTo(1.05, 2);
    expect(flowAfter(30)).toBeCloseTo(1.1, 2);
  });

  it('tells speed from flow', () => {
    const { factors } = learnFactors(
      AIRCRAFT,
      times(40, () => flown(0.95, 1)),
    );
    expect(factors).toEqual({ speed: expect.closeTo(0.95, 3), flow: expect.closeTo(1, 9) });
  });

  it('ignores outliers, slips, other aircraft and other tables', () => {
    const usual = [flown(1, 1.03), flown(0.99, 1.04), flown(1.01, 1.05), flown(1, 1.04)];
    const odd = [flown(0.85, 1.04), flown(1, 0.47)];
    const others = [flown(1, 0.9, { tableSetId: 'manual' }), flown(1, 0.9, { configId: 'two' })];
    const learned = learnFactors(AIRCRAFT, [...usual, ...odd, ...others]);
    expect(learned.factors).toEqual(learnFactors(AIRCRAFT, usual).factors);
    expect(learned.outliers).toEqual(odd);
    expect(learned.otherTables).toEqual([others[0]]);
    expect(learnFactors(AIRCRAFT, [odd[1]]).used).toEqual([]);
  });
});

describe('a ranking with learned factors', () => {
  const withFlow = (flow) =>
    rank(tripOf('KTEB', 'KORD', { fuelLb: 2750, factors: { speed: 1, flow } }));
  const plain = rank(tripOf('KTEB', 'KORD', { fuelLb: 2750 }));

  it('raises the burn and the reserve, and leaves the tables’ burn alone', () => {
    const thirsty = withFlow(1.06);
    const [before, after] = [levelOf(plain, 32_000), levelOf(thirsty, 32_000)];
    expect(after.fuelLb).toBeCloseTo(before.fuelLb * 1.06, 6);
    expect(after.tableFuelLb).toBe(before.fuelLb);
    expect(thirsty.reserve.fuelLb).toBeCloseTo(plain.reserve.fuelLb * 1.06, 6);
    expect(thirsty.options.length).toBeLessThan(plain.options.length);
  });

  it.each([
    [-20, 1, 1],
    [-5, 1.03, 1],
    [-5, 1.1, 0.95 * 1.1],
    [4, 0.9, 1.04],
  ])(
    'keeps the reserve whole with a %d %% flow correction and a factor of %d',
    async (by, flow, times) => {
      const data = await bundledCycle.performance('A');
      const performance = createPerformance(data, undefined, {
        corrections: { fuelFlowPct: { by } },
      });
      const { reserve } = rank(
        tripOf('KTEB', 'KBOS', { performance, factors: { speed: 1, flow } }),
      );
      expect(reserve.fuelLb).toBeCloseTo(rank(tripOf('KTEB', 'KBOS')).reserve.fuelLb * times, 6);
    },
  );

  it('never lets a thrifty aircraft shrink the reserve or win back a level', () => {
    const thrifty = withFlow(0.9);
    expect(thrifty.reserve).toEqual(plain.reserve);
    expect(altitudesOf(thrifty.excluded)).toEqual(altitudesOf(plain.excluded));
    expect(plain.excluded.length).toBeGreaterThan(0);
  });
});
