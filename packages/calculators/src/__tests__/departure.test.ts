import { FT_PER_NM } from '@turboprop/aero';
import { STORED_UNITS } from '@turboprop/domain';
import { createPerformance } from '@turboprop/tables';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  CALCULATORS,
  climbInputs,
  compareRunwayEnds,
  heaviestWeight,
  offersRule,
  runwayFit,
} from '../index.ts';
import { answer, BUNDLED, flagsOf, outputs, run, shown, table } from './calculator-fixtures.ts';
import { DATA } from './loading-fixtures.ts';

const FIELD = { pressureAltitudeFt: [0, 12_000], oatC: [-30, 40], weightLb: [8000, 12_590] };
const selectors = { flaps: 'approach', antiIce: false };
const chart = (kind, cell, axes = FIELD) => table(kind, selectors, axes, cell);
const DISTANCES = [
  chart('takeoffDistance', () => ({ allEngineFt: 2600, groundRollFt: 1900 })),
  chart('accelerateStop', ({ weightLb }) => ({ accelerateStopFt: weightLb / 4 })),
  chart('accelerateGo', ({ weightLb }) => ({ accelerateGoFt: weightLb - 7000 })),
];
/** 4 % at 12,000 lb, and 1 % more for each 1,000 lb less. */
const GRADIENTS = [
  chart('netGradient', ({ weightLb }) => ({ gradientPct: 16 - weightLb / 1000 })),
  chart('allEngineGradient', () => ({ gradientPct: 15 })),
];
const FIELD_LENGTH = chart('takeoff', () => ({ fieldLengthFt: 3550 }));

const tailWith = (tables, runwayPolicy = undefined) =>
  createPerformance(
    DATA.B,
    { id: '', name: 'Manual', revision: '', variant: 'B', tables },
    { runwayPolicy },
  );
const manual = tailWith([...DISTANCES, ...GRADIENTS]);
const STOP_RULE = { takeoffRule: 'accelerateStop' };

const DAY = { pressureAltitudeFt: 0, oatC: 15, flaps: 'approach' };
const HEAVY = { ...DAY, weightLb: 12_000 };
const takeoff = (more, performance = manual) =>
  answer('takeoff', { ...HEAVY, ...more }, performance);
const mostLb = (more, performance = manual) =>
  outputs('maxTakeoffWeight', { ...DAY, ...more }, performance);
const diagramOf = ({ sections }, kind) =>
  sections.find(({ diagram }) => diagram?.kind === kind).diagram;

describe('the four takeoff distances', () => {
  it('shows B’s all-engine distance beside its field length, and names what governs', () => {
    const result = takeoff({ weightLb: 12_500, runwayLengthFt: 7000 }, BUNDLED.B);
    expect(result.outputs.allEngineFt / 2579).toBeCloseTo(1.03, 1);
    expect(result.outputs.fieldLengthFt).toBe(result.outputs.accelerateGoFt);
    expect(result.headline[0].note).toMatch(/Set by accelerate-go, with an engine failure at V1$/);
    expect(shown(result)['Runway rule']).toBe('Engine-out field length');
    const { availableFt, bars } = diagramOf(result, 'runway');
    expect([availableFt, ...bars.map(({ governs }) => governs)]).toEqual([
      7000,
      false,
      false,
      false,
      true,
    ]);
  });

  it.each([
    [12_000, 5000, 'accelerateGo'],
    [9000, 2990, 'takeoffDistance'],
  ])('at %d lb takes the longest of the imported tables', (weightLb, fieldLengthFt, governedBy) => {
    expect(takeoff({ weightLb }).outputs).toMatchObject({
      fieldLengthFt: expect.closeTo(fieldLengthFt),
      governedBy,
    });
  });

  it.each(['A', 'B'])('keep their order for %s on any runway', (variant) => {
    const days = fc.record({
      pressureAltitudeFt: fc.integer({ min: -2000, max: 8000 }),
      oatC: fc.integer({ min: -54, max: 30 }),
      weightLb: fc.integer({ min: 8000, max: 12_500 }),
      headwindKt: fc.integer({ min: -10, max: 30 }),
      slopePct: fc.constantFrom(-2, -0.5, 0, 1.2, null),
      surface: fc.constantFrom('dry', 'wet', 'dryGrass', 'wetGrass'),
      flaps: fc.constantFrom('up', 'approach'),
      antiIce: fc.boolean(),
    });
    fc.assert(
      fc.property(days, (day) => {
        const result = run('takeoff', day, BUNDLED[variant]);
        fc.pre(result.success);
        const found = result.data.outputs;
        expect(found.groundRollFt).toBeLessThan(found.allEngineFt);
        expect(found.netGradientPct).toBeLessThan(found.allEngineGradientPct);
        expect(found.fieldLengthFt).toBeCloseTo(
          Math.max(found.accelerateStopFt, found.accelerateGoFt, 1.15 * found.allEngineFt),
        );
      }),
    );
  });

  it('reads wind and slope from a graph’s own axes, and corrects nothing twice', () => {
    const axes = { ...FIELD, headwindKt: [-10, 20], slopePct: [-2, 2] };
    const graph = chart(
      'takeoff',
      (at) => ({ fieldLengthFt: 4000 - 30 * at.headwindKt + 200 * at.slopePct }),
      axes,
    );
    const lengthFt = (more) => takeoff(more, tailWith([graph])).outputs.fieldLengthFt;
    expect(lengthFt({ headwindKt: 10, slopePct: null })).toBeCloseTo(3900);
    expect(lengthFt({ headwindKt: 28, capHeadwind: true })).toBeCloseTo(3400);
  });

  it('says when the headline is modelled although the aircraft has a manual', () => {
    const own = tailWith([FIELD_LENGTH]);
    expect(takeoff({}, own).besideManual).toBeUndefined();
    expect(takeoff({ flaps: 'up' }, own).besideManual).toBe(true);
    expect(takeoff({}, BUNDLED.B).besideManual).toBeUndefined();
  });
});

describe('the accelerate-stop rule', () => {
  it('is offered only where accelerate-go alone fails, and only for B', () => {
    expect(flagsOf(takeoff({ runwayLengthFt: 4000 }))).toMatchObject({
      runwayExceeded: 'danger',
      takeoffRuleOffered: 'note',
    });
    expect(flagsOf(takeoff({ runwayLengthFt: 2900 })).takeoffRuleOffered).toBeUndefined();
    expect(
      flagsOf(takeoff({ weightLb: 15_000, runwayLengthFt: 3200 }, BUNDLED.A)).takeoffRuleOffered,
    ).toBeUndefined();
    expect(run('takeoff', { ...HEAVY, ...STOP_RULE }, BUNDLED.A).error.field).toBe('takeoffRule');
    const ofA = createPerformance(DATA.A, undefined, { runwayPolicy: STOP_RULE });
    expect(takeoff({}, ofA).outputs.takeoffRule).toBe('fieldLength');
  });

  it('limits the runway and the weight, is named, and leaves the field length as it was', () => {
    const ruled = tailWith(DISTANCES, STOP_RULE);
    const result = takeoff({ runwayLengthFt: 4000 }, ruled);
    expect(result.outputs).toMatchObject({
      requiredFt: expect.closeTo(3000),
      fieldLengthFt: expect.closeTo(5000),
    });
    expect(flagsOf(result)).toMatchObject({ accelerateGoExceeded: 'caution', takeoffRule: 'note' });
    expect(flagsOf(result).runwayExceeded).toBeUndefined();
    for (const kind of ['card', 'maxTakeoffWeight']) {
      const inputs = { ...(kind === 'card' ? HEAVY : DAY), runwayLengthFt: 2900 };
      const other = answer(kind, inputs, ruled);
      expect(other.outputs.maxWeightLb).toBe(11_600);
      expect(shown(other)['Runway rule']).toBe('Accelerate-stop and all engines');
    }
  });

  it('answers a hot day at Aspen, on which accelerate-go is off the chart', () => {
    const aspen = {
      pressureAltitudeFt: 7838,
      oatC: 28,
      weightLb: 12_500,
      flaps: 'up',
      runwayLengthFt: 8006,
    };
    expect(offersRule(run('takeoff', aspen, BUNDLED.B).error)).toBe(true);
    const result = answer('takeoff', { ...aspen, ...STOP_RULE }, BUNDLED.B);
    expect(result.outputs).toMatchObject({ fieldLengthFt: null, accelerateGoFt: null });
    expect(result.outputs.requiredFt).toBeLessThan(8006);
  });

  it('never lets modelled distances displace an imported field length', () => {
    for (const policy of [undefined, STOP_RULE]) {
      const result = takeoff({ runwayLengthFt: 4500 }, tailWith([FIELD_LENGTH], policy));
      expect(result.outputs).toMatchObject({ requiredFt: 3550, takeoffRule: 'fieldLength' });
      expect(result.outputs.accelerateGoFt).toBeGreaterThan(4500);
      expect(Object.values(flagsOf(result))).not.toContain('danger');
    }
    const whole = tailWith([FIELD_LENGTH, ...DISTANCES], STOP_RULE);
    expect(takeoff({}, whole).outputs.requiredFt).toBeCloseTo(3000);
  });
});

describe('the climb after takeoff', () => {
  const ftPerNm = (pct) => (pct / 100) * FT_PER_NM;

  it('says that obstacles are not assessed until something is given, and then what is not modelled', () => {
    expect(flagsOf(takeoff({})).obstacles).toBe('note');
    const flags = flagsOf(takeoff({ requiredFtPerNm: 200, requiredToFt: 2000 }));
    expect([flags.obstacles, flags.climbNotModelled]).toEqual([undefined, 'note']);
  });

  it('limits the weight by a gradient, on one engine unless told otherwise', () => {
    const gradient = { requiredFtPerNm: ftPerNm(5), requiredToFt: 3000 };
    expect(mostLb(gradient)).toMatchObject({ maxWeightLb: 11_000, limitedBy: 'gradient' });
    expect(takeoff(gradient).flags[0].message).toBe(
      'Weight is 1,000 lb above the gradient-limited weight of 11,000 lb.',
    );
    expect(answer('card', { ...HEAVY, ...gradient }, manual).outputs.maxWeightLb).toBe(11_000);
    const both = takeoff({ ...gradient, requiredEngines: 'all' });
    expect(flagsOf(both)).toMatchObject({ allEngineGradient: 'caution' });
    expect(both.outputs.limitedBy).toBe('structural');
  });

  it('counts the gradient that is lost with height, and a tailwind, but no headwind', () => {
    const limit = (more) =>
      mostLb({ pressureAltitudeFt: 5000, requiredFtPerNm: 250, ...more }, BUNDLED.B).maxWeightLb;
    expect(limit({ requiredToFt: 10_000 })).toBeLessThan(limit({ requiredToFt: 6000 }));
    expect(limit({ requiredToFt: 6000 })).toBeLessThan(limit({}));
    expect(limit({ headwindKt: -10 })).toBeLessThan(limit({}));
    expect(limit({ headwindKt: 20 })).toBe(limit({}));
  });

  it('clears an obstacle by 35 ft from where accelerate-go ends', () => {
    // At 12,000 lb the screen is 1,000 ft short of the end, and 4 % over 6,000 ft gains 240 ft.
    const over = (heightFt, more) =>
      takeoff({
        runwayLengthFt: 6000,
        obstacle1HeightFt: heightFt,
        obstacle1DistanceFt: 5000,
        ...more,
      });
    expect(flagsOf(over(240)).obstacleNotCleared).toBeUndefined();
    expect(flagsOf(over(241)).obstacleNotCleared).toBe('danger');
    expect(over(240).outputs).toMatchObject({ maxWeightLb: 12_000, limitedBy: 'obstacle' });
    expect(flagsOf(over(201, { runwayLengthFt: undefined })).obstacleNotCleared).toBe('danger');
    const { lines, obstacles } = diagramOf(over(241), 'path');
    expect(lines[0].points[0]).toEqual([expect.closeTo(-1000 / FT_PER_NM), 35]);
    expect(obstacles).toEqual([{ top: [5000 / FT_PER_NM, 241], level: 'danger' }]);
  });

  it('starts the path past the runway’s end where accelerate-go overruns it', () => {
    const ruled = tailWith([...DISTANCES, ...GRADIENTS], STOP_RULE);
    const near = takeoff(
      { runwayLengthFt: 4000, obstacle1HeightFt: 10, obstacle1DistanceFt: 500 },
      ruled,
    );
    expect(shown(near)['Obstacle of 10 ft at 500 ft']).toBe('Not met');
    const exactly = { requiredFtPerNm: ftPerNm(4), requiredToFt: 1000 };
    expect(
      flagsOf(takeoff({ ...exactly, runwayLengthFt: 5000 }, ruled)).gradientNotMet,
    ).toBeUndefined();
    expect(flagsOf(takeoff({ ...exactly, runwayLengthFt: 4000 }, ruled)).gradientNotMet).toBe(
      'danger',
    );
  });

  it.each([
    [{ obstacle2HeightFt: 100 }, 'obstacle2DistanceFt'],
    [{ requiredToFt: 5000 }, 'requiredFtPerNm'],
    [{ pressureAltitudeFt: 6000, requiredFtPerNm: 300, requiredToFt: 5000 }, 'requiredToFt'],
  ])('refuses %o', (more, field) => {
    expect(run('takeoff', { ...HEAVY, ...more }, manual).error.field).toBe(field);
  });

  it('is red where the climb runs off the chart', () => {
    expect(flagsOf(takeoff({ requiredFtPerNm: 200, requiredToFt: 14_000 })).gradientNotMet).toBe(
      'danger',
    );
  });

  it.each(['A', 'B'])(
    'gives %s a weight that meets every limit, where 1 lb more does not',
    (variant) => {
      const obstacle = fc.record({
        heightFt: fc.integer({ min: 20, max: 400 }),
        distanceFt: fc.integer({ min: 2000, max: 30_000 }),
      });
      const cases = fc.record({
        pressureAltitudeFt: fc.integer({ min: 0, max: 8000 }),
        oatC: fc.integer({ min: -10, max: 30 }),
        runwayLengthFt: fc.integer({ min: 3500, max: 10_000 }),
        headwindKt: fc.integer({ min: -10, max: 20 }),
        slopePct: fc.constantFrom(-1, 0, 1.5, null),
        takeoffRule: fc.constantFrom(
          'fieldLength',
          variant === 'B' ? 'accelerateStop' : 'fieldLength',
        ),
        flaps: fc.constantFrom('up', 'approach'),
      });
      fc.assert(
        fc.property(
          cases,
          fc.array(obstacle, { maxLength: 3 }),
          fc.integer({ min: 100, max: 350 }),
          (day, obstacles, ftPerNm) => {
            const gradient = {
              ftPerNm,
              toAltitudeFt: day.pressureAltitudeFt + 2500,
              engines: 'one',
            };
            const inputs = { ...day, ...climbInputs({ gradient, obstacles }) };
            const limitLb = heaviestWeight(BUNDLED[variant], 'takeoff', inputs).data?.weightLb;
            fc.pre(Boolean(limitLb));
            for (const [weightLb, fits] of [
              [limitLb, true],
              [limitLb + 1, false],
            ]) {
              const result = run('takeoff', { ...inputs, weightLb }, BUNDLED[variant]);
              expect(
                result.success && !result.data.flags.some(({ level }) => level === 'danger'),
              ).toBe(fits);
              expect(
                runwayFit(BUNDLED[variant], 'takeoff', { ...inputs, weightLb }).data?.fits ?? false,
              ).toBe(fits);
            }
          },
        ),
      );
    },
  );
});

describe('every runway end', () => {
  const end = (ident, headingDeg) => ({
    ...{ ident, headingDeg, headingEstimated: false },
    ...{ lengthFt: 8000, landingFt: 8000, slopePct: 0, surface: 'paved' },
  });
  const runways = [end('09', 90), end('27', 270)];
  const airfield = {
    airport: { icao: 'TEST', elevFt: 0, runways },
    runway: runways[0],
    variationDeg: 0,
  };

  it('gives the chosen one the length that was typed for it', () => {
    const result = answer('takeoff', { ...HEAVY, runwayLengthFt: 4000 }, manual, { airfield });
    const { requiredFt, availableFt, level } = result.runway;
    expect(result.runwayEnds[0]).toMatchObject({ requiredFt, availableFt, level });
    expect(result.runwayEnds[1]).toMatchObject({ availableFt: 8000, level: undefined });
  });

  it('is shown when the chosen one is off the chart', () => {
    const inputs = { ...HEAVY, runwayHeadingDeg: 90, windDirDeg: 270, windKt: 18 };
    expect(run('takeoff', inputs, BUNDLED.B, { airfield }).error.detail).toMatch(/^Tailwind/);
    const options = { performance: BUNDLED.B, airfield, units: STORED_UNITS };
    expect(compareRunwayEnds(CALCULATORS.takeoff, inputs, options)).toMatchObject([
      { requiredFt: null },
      { requiredFt: expect.any(Number), level: undefined },
    ]);
  });

  it('holds each to its own remembered climb, and never to another’s', () => {
    const climb = { gradient: { ftPerNm: 0.05 * FT_PER_NM, engines: 'one' }, obstacles: [] };
    const notes = (inputs, climbs) =>
      answer('maxTakeoffWeight', inputs, manual, {
        airfield: { ...airfield, climbs },
      }).runwayEnds.map(({ note }) => note);
    const [limited, free] = [
      /11,000\slb \(required gradient\)/,
      /12,500\slb .*Obstacle clearance not assessed/,
    ].map((pattern) => expect.stringMatching(pattern));
    expect(notes({ ...DAY, ...climbInputs(climb) })).toEqual([limited, free]);
    expect(notes(DAY, { 'TEST/27': climb })).toEqual([free, limited]);
  });
});
