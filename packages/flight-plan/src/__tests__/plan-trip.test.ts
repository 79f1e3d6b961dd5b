import { randomUUID } from 'node:crypto';
import { createAircraft } from '@turboprop/calculators';
import {
  dataOf,
  DEFAULT_CRUISE_OPTIONS,
  EMPTY_LOAD,
  flightPredictionSchema,
} from '@turboprop/domain';
import { describe, expect, it } from 'vitest';
import { flyPlan } from '../index.ts';
import { AIRCRAFT, navdata, NOW, terrain, wind } from '../../../planner/src/__tests__/trips.ts';

describe('a plan', () => {
  const updatedAt = NOW.toISOString();
  const basics = { name: 'Test', variant: 'A', emptyWeightLb: 10_000, emptyArmIn: 198, updatedAt };
  const column = { lat: 35, lon: -116.5, reachNm: 200, validAt: updatedAt };
  const plan = {
    id: randomUUID(),
    aircraft: createAircraft(basics, randomUUID),
    load: { ...EMPTY_LOAD, fuelLb: 2000, taxiFuelLb: 100 },
    departure: { airport: navdata.airport('KSNA') },
    arrival: { airport: navdata.airport('KLAS') },
    waypoints: [],
    etd: updatedAt,
    pasted: [],
    fetched: {
      sample: true,
      winds: { status: 'fetched', items: [{ ...column, levels: [wind(9000, 220, 50, 0)] }] },
    },
    cruise: DEFAULT_CRUISE_OPTIONS,
    choice: { altitudeFt: 21_000, steps: [] },
  };
  const flyIt = (changes = {}, flightLogs = []) =>
    dataOf(flyPlan({ ...plan, ...changes }, { performance: AIRCRAFT.A, terrain, flightLogs }));

  it('is flown in its forecast over its terrain, as plain data', () => {
    // The trip is what it was flown from, and holds the tables with their blank cells.
    const { trip, ...flown } = flyIt();
    expect(flown.points[0].weightLb).toBe(11_900);
    expect(flown.winds).toEqual({ source: 'sample', coverage: 1, windsTopFt: 9000 });
    expect(flown.flags.map((flag) => flag.message)).toEqual(['Sample weather']);
    expect(Math.max(...flown.terrain.map((point) => point.highestFt))).toBe(
      flown.highestElevationFt,
    );
    expect(flightPredictionSchema.parse(flown.prediction).route).toBe('KSNA–KLAS');
    expect(JSON.stringify(flown)).not.toContain('null');
  });

  it('prefers typed winds, and takes zero wind when the fetch failed', () => {
    const cruise = { ...plan.cruise, winds: [wind(9000, 40, 50, 0)] };
    expect(flyIt({ cruise }).flight.headwindKt).toBeGreaterThan(45);
    expect(flyIt({ fetched: { winds: { status: 'unavailable' } } }).winds.source).toBe('none');
  });

  it('uses logged flights from the third on, and never in the prediction', () => {
    const { prediction, flight } = flyIt();
    const actual = { actualTimeMin: flight.timeMin, actualFuelLb: flight.fuelLb * 1.1 };
    const logs = [{ ...prediction, ...actual }];
    const learned = flyIt({}, [...logs, ...logs, ...logs]);
    expect(flyIt({}, logs).flight).toEqual(flight);
    expect(learned.flight.fuelLb).toBeGreaterThan(flight.fuelLb);
    expect(learned.prediction).toEqual(prediction);
  });
});
