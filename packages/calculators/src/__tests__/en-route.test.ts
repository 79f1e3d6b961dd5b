import { STORED_UNITS } from '@turboprop/domain';
import { describe, expect, it } from 'vitest';
import {
  answer,
  BUNDLED,
  flagsOf,
  outputs,
  run,
  shown,
  table,
  withTables,
} from './calculator-fixtures.ts';

const antiIce = false;
const AIR = { pressureAltitudeFt: [0, 30_000], isaDevC: [-20, 37] };
const cumulative = ({ pressureAltitudeFt: ft, isaDevC }) => ({
  timeMin: (ft / 2000) * (1 + isaDevC / 100),
  fuelLb: ft / 100,
  distanceNm: ft / 500,
});
const manual = withTables(
  table('climb', { antiIce }, AIR, cumulative),
  table('descent', { antiIce }, AIR, cumulative),
  ...['normal', 'singleEngine'].map((mode) =>
    table('cruise', { mode, antiIce }, AIR, () => ({
      tasKt: 300,
      iasKt: 200,
      torquePct: 80,
      fuelFlowLbPerHr: 600,
    })),
  ),
  ...[false, true].map((on) =>
    table('holding', { antiIce: on }, AIR, () => ({
      iasKt: 135,
      torquePct: 40,
      fuelFlowLbPerHr: 401,
    })),
  ),
  table('singleEngineCeiling', { antiIce }, { isaDevC: [0, 20] }, () => ({ ceilingFt: 15_290 })),
  table(
    'torque',
    { rating: 'takeoff', antiIce },
    { pressureAltitudeFt: [0, 10_000, 20_000] },
    (at) => ({
      torquePct: at.pressureAltitudeFt > 10_000 ? 80 : 100,
    }),
  ),
);

describe('climb and descent', () => {
  const CLIMB = { fromAltitudeFt: 4000, toAltitudeFt: 24_000, weightLb: 12_000, isaDevC: 0 };

  it('lets the wind change the distance alone', () => {
    expect(outputs('climb', { ...CLIMB, headwindKt: 30 }, manual)).toMatchObject({
      timeMin: expect.closeTo(10),
      fuelLb: expect.closeTo(200),
      distanceNm: expect.closeTo(35),
    });
    const descent = { fromAltitudeFt: 24_000, toAltitudeFt: 4000, headwindKt: -30 };
    expect(outputs('descent', descent, manual).distanceNm).toBeCloseTo(45);
  });

  it('reads both ends at the deviation of a warmer top', () => {
    const toOatC = 15 - 24 * 1.9812 + 10;
    expect(outputs('climb', { ...CLIMB, toOatC }, manual).timeMin).toBeCloseTo(13.2 - 2.2);
    const { isaDevC: _, ...bare } = CLIMB;
    expect(run('climb', { ...bare, toOatC }, manual).error.field).toBe('isaDevC');
    expect(run('climb', { ...bare, toOatC, fromOatC: 7 }, manual).success).toBe(true);
    expect(run('climb', { ...CLIMB, toOatC: 30 }, manual).error.input).toBe('toOatC');
  });

  it('refuses a climb that goes down, a descent that goes up, and flying backward', () => {
    expect(run('climb', { ...CLIMB, toAltitudeFt: 3000 }, manual).error.field).toBe('toAltitudeFt');
    const upward = { fromAltitudeFt: 0, toAltitudeFt: 1 };
    expect(run('descent', upward, manual).error.field).toBe('toAltitudeFt');
    expect(run('climb', { ...CLIMB, headwindKt: 250 }, manual).error.field).toBe('headwindKt');
  });

  it('takes A to its certified ceiling from the maximum weight on a standard day', () => {
    const inputs = { fromAltitudeFt: 0, toAltitudeFt: 35_000, weightLb: 15_000, isaDevC: 0 };
    expect(flagsOf(answer('climb', inputs, BUNDLED.A))).toEqual({ slowClimb: 'caution' });
  });

  it('shows the part of the speed schedule that is flown', () => {
    const inputs = { ...CLIMB, fromAltitudeFt: 12_000 };
    const { rows } = answer('climb', inputs, BUNDLED.B).sections.at(-1);
    expect(rows.map(({ label, cell }) => [label, cell.value])).toEqual([
      ['To 20,000 ft', 140],
      ['To 24,000 ft', 130],
    ]);
  });
});

describe('cruise', () => {
  const CRUISE = { pressureAltitudeFt: 18_000, isaDevC: 0, weightLb: 12_000 };

  it('gives Mach, the flow per engine and the range', () => {
    const result = answer('cruise', CRUISE, manual);
    expect(shown(result)).toMatchObject({
      Mach: '0.485',
      'Fuel flow per running engine': '300 lb/h',
      'Still-air range': '50.0 nm/100 lb',
    });
    expect(result.comparison.rows.map((row) => row.chosen)).toEqual([true, false, false, false]);
    const oneEngine = outputs('cruise', { ...CRUISE, mode: 'singleEngine' }, manual);
    expect(oneEngine.fuelFlowPerEngineLbPerHr).toBeCloseTo(600);
    const units = { ...STORED_UNITS, weight: 'kg' };
    const metric = shown(answer('cruise', CRUISE, manual, { units }), units);
    expect(metric['Still-air range']).toBe('110.2 nm/100 kg');
  });

  it('is red where a chart runs past the temperature limit', () => {
    const hot = { ...CRUISE, pressureAltitudeFt: 26_000, isaDevC: 32 };
    expect(flagsOf(answer('cruise', hot, manual)).tooHot).toBe('danger');
  });

  it('is red above MMO, but not where a table is held to it', () => {
    const cold = { pressureAltitudeFt: 28_875, isaDevC: -40, weightLb: 8400, mode: 'max' };
    const held = answer('cruise', cold, BUNDLED.B);
    expect(held.outputs.mach).toBeCloseTo(0.52, 3);
    expect(flagsOf(held)).toEqual({});
    const cells = () => ({ tasKt: 360, iasKt: 250, torquePct: 80, fuelFlowLbPerHr: 600 });
    const fast = withTables(table('cruise', { mode: 'normal', antiIce }, AIR, cells));
    expect(flagsOf(answer('cruise', CRUISE, fast)).overspeed).toBe('danger');
  });

  it('ends a modelled table at the ceiling', () => {
    const day = { isaDevC: 10, weightLb: 12_000 };
    const { ceilingFt } = outputs('singleEngineCeiling', day, BUNDLED.B);
    const at = (pressureAltitudeFt) =>
      run('cruise', { ...day, pressureAltitudeFt, mode: 'singleEngine' }, BUNDLED.B);
    expect(at(ceilingFt - 1).success).toBe(true);
    expect(at(ceilingFt + 1).error.detail).toContain('single-engine ceiling');
  });
});

it('works a hold both ways, rounding fuel up and time down, and minds the icing speed', () => {
  const hold = (more) =>
    answer('holding', { pressureAltitudeFt: 8000, oatC: 0, weightLb: 12_000, ...more }, manual);
  expect(shown(hold({ timeMin: 15 }))['Fuel required']).toBe('101 lb');
  expect(shown(hold({ fuelLb: 600 }))['Holding time']).toBe('1 h 29 min');
  expect(flagsOf(hold({ timeMin: 15 }))).toEqual({});
  expect(flagsOf(hold({ timeMin: 15, antiIce: true }))).toEqual({ belowIcingSpeed: 'caution' });
  expect(flagsOf(hold({ timeMin: 600 }))).toEqual({ aboveFuelCapacity: 'danger' });
});

it('rounds the single-engine ceiling down, and holds it against the terrain', () => {
  const over = (terrainFt) =>
    answer('singleEngineCeiling', { weightLb: 12_000, isaDevC: 10, terrainFt }, manual);
  expect(shown(over(12_000))).toMatchObject({
    Ceiling: '15,200 ft',
    'Margin over terrain': '+3,200 ft',
  });
  expect(flagsOf(over(14_000)).nearTerrain).toBe('caution');
  expect(flagsOf(over(15_291)).belowTerrain).toBe('danger');
});

it('says when temperature limits the torque, and gives ft·lb for B', () => {
  const at = (pressureAltitudeFt, performance) =>
    answer('torque', { pressureAltitudeFt, oatC: 0 }, performance);
  expect(shown(at(10_000, manual))).toMatchObject({ 'Limited by': 'Torque' });
  expect(shown(at(12_510, manual))).toMatchObject({
    'Maximum torque': '94.9 %',
    'Limited by': 'Temperature',
  });
  expect(shown(at(0, BUNDLED.B))['Maximum torque']).toBe('2,230 ft·lb');
});

describe('pressurisation', () => {
  const cabin = (pressureAltitudeFt, differentialPsi) =>
    run('cabinAltitude', { pressureAltitudeFt, differentialPsi }, BUNDLED.A);

  it('cautions above 10,000 ft, shows no cabin below sea level, and keeps the limit', () => {
    expect(flagsOf(cabin(35_000, 6.5).data)).toEqual({ highCabin: 'caution' });
    expect(flagsOf(cabin(10_000, 6.5).data)).toEqual({ seaLevelCabin: 'note' });
    expect(shown(cabin(10_000, 6.5).data)['Cabin altitude']).toBe('0 ft');
    expect(cabin(20_000, 6.61).error.detail).toBe('Differential is 6.7 psi; the limit is 6.6 psi.');
  });

  it('sets the controller for 1,000 ft above the cruise level', () => {
    const { settingFt } = outputs('pressureController', { cruiseAltitudeFt: 24_000 }, BUNDLED.A);
    expect(settingFt).toBeCloseTo(5604.69, 0);
  });
});
