import { isaTempC } from '@turboprop/aero';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  answer,
  BUNDLED,
  flagsOf,
  outputs,
  run,
  table,
  withTables,
} from './calculator-fixtures.ts';

const off = { antiIce: false };
const BY_DAY = { isaDevC: [-20, 20], weightLb: [8000, 15_000] };
const sinking = table(
  'singleEngineClimb',
  off,
  { pressureAltitudeFt: [0, 35_000], ...BY_DAY },
  () => ({ rateFpm: -450 }),
);
const manual = withTables(
  sinking,
  table('singleEngineCeiling', off, BY_DAY, () => ({ ceilingFt: 15_000 })),
);
const CRUISE = { pressureAltitudeFt: 25_000, isaDevC: 0, weightLb: 12_000 };
const drift = (more) => answer('driftDown', { ...CRUISE, ...more }, manual);

describe('drift-down', () => {
  it('comes down to the ceiling at the charted rate less 50 ft/min, at VYSE', () => {
    const still = drift().outputs;
    expect(still).toMatchObject({ levelFt: 15_000, timeMin: expect.closeTo(20) });
    // 125 KIAS is 170 KTAS at 20,000 ft.
    expect(still.distanceNm).toBeCloseTo(170 / 3, 0);
    expect(still.distanceNm - drift({ headwindKt: 60 }).outputs.distanceNm).toBeCloseTo(20);
  });

  it('holds a level that is below the ceiling', () => {
    expect(drift({ pressureAltitudeFt: 9000 }).outputs).toMatchObject({
      levelFt: 9000,
      timeMin: 0,
    });
  });

  it('is red below the terrain, unless the terrain ends in time', () => {
    const terrainFt = 16_000;
    expect(flagsOf(drift({ terrainFt })).belowTerrain).toBe('danger');
    const { terrainAtNm } = drift({ terrainFt }).outputs;
    expect(flagsOf(drift({ terrainFt, terrainNm: terrainAtNm - 1 })).nearTerrain).toBe('caution');
    expect(drift({ terrainFt, terrainNm: 10 }).outputs.marginFt).toBeGreaterThan(7000);
  });

  it('reads a manual’s ceiling at the OAT that it has', () => {
    const axes = { oatC: [-40, 10], weightLb: BY_DAY.weightLb };
    const byOat = table('singleEngineCeiling', off, axes, ({ oatC }) => ({
      ceilingFt: 18_000 - 100 * oatC,
    }));
    const { levelFt } = outputs('driftDown', CRUISE, withTables(sinking, byOat));
    expect(levelFt).toBeCloseTo(18_000 - 100 * isaTempC(levelFt), 0);
  });

  it.each(['A', 'B'])('settles %s at its single-engine ceiling', (variant) => {
    const days = fc.record({
      isaDevC: fc.integer({ min: -40, max: 30 }),
      weightLb: fc.integer({ min: 9000, max: 12_500 }),
      antiIce: fc.boolean(),
    });
    fc.assert(
      fc.property(days, (day) => {
        const { ceilingFt } = outputs('singleEngineCeiling', day, BUNDLED[variant]);
        const { levelFt } = outputs(
          'driftDown',
          { ...day, pressureAltitudeFt: 35_000 },
          BUNDLED[variant],
        );
        expect(levelFt).toBeCloseTo(Math.min(35_000, ceilingFt));
      }),
    );
  });
});

describe('the pressure controller', () => {
  const setting = (inputs) => run('pressureController', inputs, BUNDLED.B);
  const at = (elevationFt) => setting({ elevationFt, altimeterInHg: 29.92 });

  it('can be dialled for a low cruise', () => {
    expect(setting({ cruiseAltitudeFt: 5000 }).data.outputs.settingFt).toBe(-1000);
  });

  it('refuses a field above its dial, and cautions near either end', () => {
    expect(at(19_000).error.message).toBe('Outside charted data');
    expect(flagsOf(at(11_000).data).highCabin).toBe('caution');
    const lowest = setting({ elevationFt: -1266, altimeterInHg: 30.5 }).data;
    expect([lowest.outputs.settingFt, flagsOf(lowest).controllerLimit]).toEqual([-1000, 'caution']);
    expect(flagsOf(at(7838).data)).toEqual({});
  });
});

it.each(['A', 'B'])('a hotter start never makes the climb of %s cost less', (variant) => {
  const climbs = fc.record({
    fromAltitudeFt: fc.constantFrom(0, 3200, 7563),
    toAltitudeFt: fc.integer({ min: 12_000, max: 26_000 }),
    isaDevC: fc.integer({ min: -15, max: 20 }),
    weightLb: fc.integer({ min: 9000, max: 12_500 }),
  });
  fc.assert(
    fc.property(
      climbs,
      fc.integer({ min: -20, max: 25 }),
      fc.integer({ min: 1, max: 10 }),
      (climb, oatC, more) => {
        const [cool, hot] = [oatC, oatC + more].map((fromOatC) =>
          outputs('climb', { ...climb, fromOatC }, BUNDLED[variant]),
        );
        expect(hot.timeMin).toBeGreaterThanOrEqual(cool.timeMin - 1e-9);
        expect(hot.fuelLb).toBeGreaterThanOrEqual(cool.fuelLb - 1e-9);
      },
    ),
  );
  const fromAspen = { fromAltitudeFt: 7563, toAltitudeFt: 25_000, isaDevC: 0, weightLb: 12_000 };
  const [standard, summer] = [0, 30].map((fromOatC) =>
    outputs('climb', { ...fromAspen, fromOatC }, BUNDLED[variant]),
  );
  expect(summer.timeMin).toBeGreaterThan(1.03 * standard.timeMin);
});
