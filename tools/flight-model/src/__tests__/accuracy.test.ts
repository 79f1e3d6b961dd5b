import { tableKindSchema } from '@turboprop/domain';
import { isCorrection } from '@turboprop/tables';
import { describe, expect, test } from 'vitest';
import { chainErrors, CHAINS } from '../accuracy/chain.ts';
import { compare } from '../accuracy/compare.ts';
import {
  INTERPOLATION_LIMIT_PCT,
  interpolationErrors,
  percentile,
} from '../accuracy/interpolation.ts';
import { standardDay, takeoffCase } from '../evidence/cases.ts';
import { TARGETS } from '../evidence/figure.ts';
import { FIGURES_A } from '../evidence/figures-a.ts';
import { FIGURES_B } from '../evidence/figures-b.ts';
import { LANDING_SHAPE } from '../evidence/landing-shape.ts';
import { BUNDLED } from './bundled.ts';

const FIGURES = { A: FIGURES_A, B: FIGURES_B };

describe.each(BUNDLED)('variant $variant', ({ variant, tables, performance, aircraft }) => {
  test('meets its target on every published figure', async () => {
    const missed = (await compare(variant, FIGURES[variant])).filter(
      ({ met, use }) => !met && use !== 'unverified',
    );
    expect(
      missed.map(({ label, published, value }) => `${label}: ${value} for ${published}`),
    ).toEqual([]);
  });

  test.each(tableKindSchema.options.filter((kind) => !isCorrection(kind)))(
    '%s answers every flyable point, and 99 in 100 within 1 per cent of the model',
    (kind) => {
      const errors = tables
        .filter((table) => table.kind === kind)
        .flatMap((table) => interpolationErrors(aircraft, table, 2000));
      expect(errors.every(Number.isFinite)).toBe(true);
      expect(percentile(errors, 0.99)).toBeLessThanOrEqual(INTERPOLATION_LIMIT_PCT);
    },
  );

  test.each(Object.keys(CHAINS))('%s stays near the model through slope and wind', (chain) => {
    const errors = chainErrors(aircraft, performance, chain, 1000);
    expect(errors.filter(Number.isNaN)).toEqual([]);
    expect(Math.min(...errors)).toBeGreaterThan(-TARGETS.runway.below);
    expect(Math.max(...errors)).toBeLessThan(TARGETS.runway.above);
  });
});

test('every published takeoff distance and gradient of B is read from the tables', () => {
  const runway = FIGURES_B.filter(
    ({ unit, target }) => unit === '%' || /runway|accelerateGo/.test(target),
  );
  expect(runway.length).toBeGreaterThan(20);
  expect(runway.filter(({ tables }) => !tables).map(({ label }) => label)).toEqual([]);
});

test('A lands with the same shape as the charts of B', async () => {
  expect((await compare('A', LANDING_SHAPE)).filter(({ met }) => !met)).toEqual([]);
});

test('A takes the safe side of its recalled speeds and flaps-up field length', () => {
  const { performance } = BUNDLED[0];
  const speeds = (kind, flaps, weightLb) =>
    performance.chart(kind, { flaps }).lookUp({ weightLb }).data.values;
  expect(speeds('landingSpeeds', 'down', 15_000).vrefKt).toBe(109);
  expect(speeds('landingSpeeds', 'down', 8000).vrefKt).toBe(100);
  expect(speeds('takeoffSpeeds', 'up', 15_000).v2Kt).toBe(117);
  const fieldFt = (day, flaps) =>
    takeoffCase('fieldLengthFt', day, flaps, 15_000).tables(performance);
  expect(fieldFt(standardDay(0), 'up')).toBeGreaterThanOrEqual(4000);
  const aspen = standardDay(7838);
  expect(fieldFt(aspen, 'up')).toBeGreaterThan(fieldFt(aspen, 'approach'));
});

test('B may take off flaps up at its full weight on the day of its manual’s example', () => {
  const chart = BUNDLED[1].performance.chart('takeoffClimbWeight', { flaps: 'up', antiIce: false });
  const { data } = chart.lookUp({ pressureAltitudeFt: 5430, oatC: 28 });
  expect(data.values.maxWeightLb).toBeGreaterThanOrEqual(12_500);
});
