import { fromWindVector, isaTempC } from '@turboprop/aero';
import { dataOf } from '@turboprop/domain';
import { describe, expect, it } from 'vitest';
import examples from '../../../../test-data/vectors.json';
import { scoreOf } from '../flight.ts';
import { budgetFuel } from '../fuel-budget.ts';
import { buildRoute, courseAt, positionAt } from '../index.ts';
import { orderLevels } from '../ranking.ts';
import { airAt } from '../air-field.ts';
import { tripOf, wind, withTable } from './trips.ts';

const casesOf = (id) => examples.vectors.find((vector) => vector.id === id).cases;

function expectWithin(actual, expected, tolerance) {
  for (const name of Object.keys(actual)) {
    expect(Math.abs(actual[name] - expected[name]), name).toBeLessThanOrEqual(tolerance[name]);
  }
}

describe('worked examples', () => {
  it.each(casesOf('V11'))('V11: winds between levels', ({ inputs, expected, tolerance }) => {
    const { lower, upper, altFt } = inputs;
    const levels = [upper, lower].map((l) => wind(l.altFt, l.deg, l.kt, l.tempC));
    const { air } = tripOf('KTEB', 'KBOS', { levels });
    const { isaDevC, ...vector } = airAt(air, air.cells[0], altFt);
    const { windDirDeg, windKt } = fromWindVector(vector);
    const tempC = isaTempC(altFt) + isaDevC;
    expectWithin({ fromDeg: windDirDeg, kt: windKt, tempC }, expected, tolerance);
  });

  it.each(casesOf('V15'))('V15: a route across 180°', ({ inputs, expected, tolerance }) => {
    const ends = [inputs.fromLatLon, inputs.toLatLon].map(([lat, lon]) => ({ lat, lon }));
    const route = dataOf(buildRoute(ends));
    const middle = positionAt(route, route.distanceNm / 2);
    const actual = {
      distanceNm: route.distanceNm,
      initialTrueDeg: courseAt(route, 0),
      finalTrueDeg: courseAt(route, route.distanceNm),
      midLat: middle.lat,
      midLon: middle.lon,
    };
    expectWithin(actual, expected, tolerance);
  });

  it.each(casesOf('V25'))('V25: ranking with $inputs.rampFuelLb lb', ({ inputs, expected }) => {
    const performance = withTable('cruise', { mode: 'normal', antiIce: false }, (table) => ({
      ...table,
      axes: [{ name: 'pressureAltitudeFt', unit: 'ft', values: [0, 20_000] }],
      data: new Array(2 * table.outputs.length).fill(inputs.reserveFlowPph),
    }));
    const fuel = { fuelLb: inputs.rampFuelLb, taxiFuelLb: inputs.taxiFuelLb };
    const { maxTripFuelLb } = dataOf(budgetFuel(tripOf('KTEB', 'KBOS', { performance, ...fuel })));
    const ranked = orderLevels(
      inputs.options.map((option) => ({
        ...option,
        altitudeFt: option.altFt,
        score: scoreOf(option),
        marginLb: maxTripFuelLb - option.fuelLb,
      })),
    );
    const rankedAltFt = ranked.map((option) => option.altitudeFt);
    expect({
      maxTripFuelLb,
      rankedAltFt,
      scores: ranked.map((option) => option.score),
      recommendedAltFt: rankedAltFt[0] ?? null,
      excludedAltFt: inputs.options.map((o) => o.altFt).filter((ft) => !rankedAltFt.includes(ft)),
    }).toEqual(expected);
  });
});
