import { dataOf, readRecord, upgradeRecord } from '@turboprop/domain';
import { expect, it } from 'vitest';
import device from '../../../../test-data/device-v1.json';
import { briefingOf, confirmValue, unconfirmedValues, withEdits } from '../index.ts';

const [stored] = Object.entries(device.records)
  .filter(([key]) => key.includes('/plan/record/'))
  .map(([, text]) => JSON.parse(text).data);

const conditions = { oatC: -7, altimeterInHg: 30.2, windDirDeg: 340, windKt: 8 };
const winds = [{ altitudeFt: 24_000, windDirDeg: 60, windKt: 80 }];
const full = {
  ...stored,
  departure: { ...stored.departure, wet: true, conditions },
  arrival: { ...stored.arrival, wet: false, conditions: undefined },
  cruise: {
    mode: 'max',
    antiIce: true,
    extraFuelLb: 150,
    swapDirections: true,
    terrainFt: 9000,
    winds,
  },
};

it('opens a plan of version 1 with every value that it had', () => {
  const plan = dataOf(readRecord('plan', full));
  const { briefing, departure, arrival, cruise, ...unchanged } = full;
  expect(plan).toMatchObject({ ...unchanged, version: 2 });
  expect(briefingOf(plan)).toEqual(briefing);
  expect(plan.departure).toEqual({ ...departure, wet: undefined, condition: { surface: 'wet' } });
  expect(plan.arrival).toEqual({ ...arrival, wet: undefined });
  expect(plan.cruise).toEqual({ ...cruise, swapDirections: undefined, directionRule: 'westOdd' });
  expect(plan.fuelPolicy).toMatchObject({ reserveMin: 45, reservePower: 'normal' });
});

it('has the values confirmed that version 1 may have kept from another route or report', () => {
  const plan = dataOf(readRecord('plan', full));
  const doubtful = unconfirmedValues(plan);
  expect(doubtful.map(({ name }) => name)).toEqual([
    'departure.conditions',
    'typedWinds',
    'terrain',
    'directionRule',
  ]);
  const confirmed = withEdits(plan, doubtful.map(confirmValue), new Date(plan.updatedAt));
  expect(unconfirmedValues(confirmed)).toEqual([]);
  expect(confirmed).toMatchObject({ choice: full.choice, cruise: plan.cruise });
});

it('passes on fields that it does not know, and refuses a damaged or a newer plan', () => {
  expect(dataOf(upgradeRecord('plan', { ...full, pinned: true })).pinned).toBe(true);
  expect(readRecord('plan', { ...full, cruise: null }).error.field).toBe('cruise');
  expect(readRecord('plan', { ...full, version: 3 }).error.message).toMatch(/newer version/);
});
