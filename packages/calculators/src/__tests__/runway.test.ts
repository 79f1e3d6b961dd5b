import { STORED_UNITS } from '@turboprop/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isStrongHeadwind, trueWindInputs } from '../index.ts';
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

const WEIGHTS = { weightLb: [10_000, 15_100] };
const FIELD = { pressureAltitudeFt: [0, 8000], oatC: [0, 40], ...WEIGHTS };
const REFERENCE = { referenceFt: [1000, 10_000] };
const base = ({ pressureAltitudeFt, oatC, weightLb }) =>
  pressureAltitudeFt / 10 + 20 * oatC + weightLb / 4;

const corrections = (use, flaps, perPct) => [
  table(`${use}Slope`, { flaps }, { ...REFERENCE, slopePct: [-2, 2] }, (at) => ({
    correctedFt: at.referenceFt * (1 + perPct * at.slopePct),
  })),
  table(`${use}Wind`, { flaps }, { ...REFERENCE, headwindKt: [-10, 30] }, (at) => ({
    correctedFt: at.referenceFt - 20 * at.headwindKt,
  })),
];
const antiIce = false;
const TABLES = [
  table('takeoff', { flaps: 'up', antiIce }, FIELD, (at) => ({ fieldLengthFt: base(at) })),
  table('takeoffSpeeds', { flaps: 'up' }, WEIGHTS, ({ weightLb }) => ({
    v1Kt: weightLb / 125,
    vrKt: 100.4,
    v2Kt: 110.5,
  })),
  table('takeoffClimbWeight', { flaps: 'up', antiIce }, FIELD, ({ oatC }) => ({
    maxWeightLb: 18_000 - 125 * oatC,
  })),
  ...corrections('takeoff', 'up', 0.1),
  table('landing', { flaps: 'down' }, FIELD, (at) => ({
    distanceFt: base(at) - 1000,
    groundRollFt: 1300,
  })),
  table('landingSpeeds', { flaps: 'down' }, WEIGHTS, () => ({ vrefKt: 101.1 })),
  ...corrections('landing', 'down', -0.05),
  table('approachClimb', { antiIce }, FIELD, ({ weightLb, oatC }) => ({
    gradientPct: 18.1 - weightLb / 1000 - oatC / 10,
  })),
  table('balkedLanding', { antiIce }, FIELD, ({ weightLb, pressureAltitudeFt }) => ({
    rateFpm: 1009,
    gradientPct: 24.2 - (weightLb + pressureAltitudeFt) / 1000,
  })),
];
const manual = withTables(...TABLES);

/** 200 + 400 + 3,000 = 3,600 ft to take off, and 2,600 ft to land. */
const DAY = { pressureAltitudeFt: 2000, oatC: 20, weightLb: 12_000 };
const takeoff = (more, options) =>
  answer('takeoff', { ...DAY, flaps: 'up', ...more }, manual, options);
const landing = (more, options) =>
  answer('landing', { ...DAY, flaps: 'down', ...more }, manual, options);

describe('takeoff', () => {
  it('corrects for slope, then wind, then a wet runway, and shows each stage', () => {
    const result = takeoff({ slopePct: 1, headwindKt: 10, surface: 'wet' }, { explain: true });
    expect(result.outputs.fieldLengthFt).toBeCloseTo((3600 * 1.1 - 200) * 1.15);
    expect(shown(result)).toMatchObject({ 'Field length': '4,330 ft', VR: '100 kt', V2: '111 kt' });
    expect(flagsOf(result)).toEqual({
      wetRunway: 'caution',
      obstacles: 'note',
      mixedSources: 'note',
    });
    expect(result.working.find((step) => step.title === 'Corrections, in order').text).toBe(
      'Level, dry, no wind: 3,600 ft\nAfter slope: 3,960 ft\nAfter wind: 3,760 ft\nWet, × 1.15: 4,324 ft',
    );
  });

  it.each([
    [-5, 3960],
    [-7.5, 4140],
    [-10, 4320],
    [5, 3510],
  ])('applies a correction charted per 5 kt of tailwind as charted: %d kt', (headwindKt, ft) => {
    const factors = { '-10': 1.2, '-5': 1.1, 0: 1, 10: 0.95 };
    const axes = { ...REFERENCE, headwindKt: [-10, -5, 0, 10] };
    const wind = table('takeoffWind', { flaps: 'up' }, axes, (at) => ({
      correctedFt: at.referenceFt * factors[at.headwindKt],
    }));
    const charted = withTables(...TABLES.filter(({ kind }) => kind !== wind.kind), wind);
    const inputs = { ...DAY, flaps: 'up', headwindKt };
    expect(outputs('takeoff', inputs, charted).fieldLengthFt).toBeCloseTo(ft);
  });

  it('shows the sum behind each wind component', () => {
    const wind = { runwayHeadingDeg: 80, runwayNorth: 'true', variationDeg: -10, windKt: 6 };
    const sum = (windDirDeg) =>
      takeoff({ ...wind, windDirDeg, gustKt: 9 }, { explain: true }).working[0].text.split('\n');
    expect(sum(120).slice(0, 4)).toEqual([
      'With the variation, the runway heading is 90° magnetic, as the wind is.',
      'The wind is 30° off the runway heading.',
      'Headwind = 6.0 kt × cos 30° = 5.2 kt',
      'Crosswind = 9.0 kt × sin 30° = 4.5 kt',
    ]);
    expect(sum(330)[2]).toBe('Tailwind = 9.0 kt × cos 60° = 4.5 kt');
  });

  it('builds the working only on request, and names every source', () => {
    expect(takeoff().working).toBeUndefined();
    expect(takeoff().sources).toEqual(['Test manual', 'Modelled data, not from a flight manual']);
  });

  it('gives a margin that agrees with the two figures as they are shown', () => {
    const margin = (runwayLengthFt) => takeoff({ weightLb: 12_004, runwayLengthFt }).runway.note;
    expect([8006, 3605, 3600].map(margin)).toEqual([
      '4,396 ft to spare',
      '0 ft to spare',
      '10 ft short',
    ]);
  });

  it('keeps V1 at or below VR', () => {
    expect(takeoff({ weightLb: 12_000 }).outputs.v1Kt).toBeCloseTo(96);
    expect(takeoff({ weightLb: 14_000 }).outputs.v1Kt).toBeCloseTo(100.4);
  });

  it.each([
    [3599.9, 'danger'],
    [3600, 'caution'],
    [4235, 'caution'],
    [4236, undefined],
  ])('on %d ft, judged before rounding, is %s', (runwayLengthFt, level) => {
    const result = takeoff({ runwayLengthFt });
    expect(result.runway.level).toBe(level);
    expect(result.flags.find((flag) => flag.level !== 'note')?.level).toBe(level);
  });

  it('is red above the climb limit or the structural limit, however long the runway', () => {
    const hot = takeoff({ oatC: 40, weightLb: 13_001, runwayLengthFt: 12_000 });
    expect(hot.flags[0].message).toBe(
      'Weight is 1 lb above the climb-limited takeoff weight of 13,000 lb.',
    );
    expect(hot.outputs).toMatchObject({ maxWeightLb: 13_000, limitedBy: 'climb' });
    expect(flagsOf(takeoff({ weightLb: 15_001 })).aboveMaxTakeoffWeight).toBe('danger');
    expect(flagsOf(takeoff({ weightLb: 15_000 }))).toEqual({
      obstacles: 'note',
      mixedSources: 'note',
    });
  });

  it('takes the worse of ±1 % for an unknown slope, and says so', () => {
    expect(takeoff({ slopePct: null }).outputs.fieldLengthFt).toBeCloseTo(3960);
    expect(landing({ slopePct: null }).outputs.distanceFt).toBeCloseTo(2730);
    expect(landing({ slopePct: null }).flags[0].message).toContain('1 % downhill');
  });

  it('refuses a headwind beyond the chart until it is capped, and never caps a tailwind', () => {
    const inputs = { ...DAY, flaps: 'up' };
    expect(isStrongHeadwind(run('takeoff', { ...inputs, headwindKt: 35 }, manual).error)).toBe(
      true,
    );
    const capped = takeoff({ headwindKt: 35, capHeadwind: true });
    expect(capped.outputs.fieldLengthFt).toBeCloseTo(3000);
    expect(flagsOf(capped).headwindCapped).toBe('note');
    const { error } = run('takeoff', { ...inputs, headwindKt: -11, capHeadwind: true }, manual);
    expect(error.detail).toBe('Tailwind is 11 kt; the chart runs up to 10 kt.');
    expect(isStrongHeadwind(error)).toBe(false);
  });

  it.each(['contaminated', 'unpaved'])('refuses a runway that is %s', (surface) => {
    const { error } = run('takeoff', { ...DAY, flaps: 'up', surface }, manual);
    expect(error.message).toBe('Outside charted data');
  });

  it("reads below a manual's first altitude only by its own note, and shows the note", () => {
    const inputs = { ...DAY, flaps: 'up', pressureAltitudeFt: -449 };
    expect(run('takeoff', inputs, manual).error.input).toBe('pressureAltitudeFt');
    const noted = TABLES.map((each) => ({
      ...each,
      axes: each.axes.map((axis) => ({
        ...axis,
        useFirstBelow: axis.name === 'pressureAltitudeFt',
      })),
    }));
    const result = answer('takeoff', inputs, withTables(...noted));
    expect(result.outputs.fieldLengthFt).toBeCloseTo(3400);
    expect(flagsOf(result).chartNote).toBe('note');
  });
});

describe('the bundled tables', () => {
  it.each(['A', 'B'])('give %s a takeoff torque on the coldest charted day', (variant) => {
    const day = { pressureAltitudeFt: -2000, oatC: -54, weightLb: 12_000, flaps: 'up' };
    expect(outputs('takeoff', day, BUNDLED[variant]).torquePct).toBe(100);
  });

  it.each(['A', 'B'])('never make flaps up the shorter takeoff for %s at sea level', (variant) => {
    for (let weightLb = 9000; weightLb <= 12_500 + (variant === 'A' ? 2500 : 0); weightLb += 500) {
      const day = { pressureAltitudeFt: 0, oatC: 15, weightLb };
      const [up, approach] = ['up', 'approach'].map(
        (flaps) => outputs('takeoff', { ...day, flaps }, BUNDLED[variant]).fieldLengthFt,
      );
      expect(up).toBeGreaterThanOrEqual(approach);
    }
  });
});

describe('what can I take?', () => {
  it('finds the heaviest weight, the hottest day and the margins', () => {
    const result = takeoff({ runwayLengthFt: 3850 });
    expect(result.outputs).toMatchObject({ maxWeightLb: 13_000, limitedBy: 'field' });
    expect(shown(result)).toMatchObject({
      'Hottest OAT at this weight': '32 °C',
      'Distance, 5 °C hotter': '3,700 ft',
      'Distance, 5 kt more tailwind': '3,700 ft',
    });
  });

  it("finds a hottest day that is barely above the chart's coldest", () => {
    const result = takeoff({ oatC: 0, runwayLengthFt: 3201 });
    expect(shown(result)['Hottest OAT at this weight']).toBe('0 °C');
  });

  it('says when no charted weight fits', () => {
    expect(takeoff({ runwayLengthFt: 2000 }).outputs.maxWeightLb).toBeNull();
    const { weightLb: _, ...day } = DAY;
    const { error } = run(
      'maxTakeoffWeight',
      { ...day, flaps: 'up', runwayLengthFt: 2000 },
      manual,
    );
    expect(error.detail).toMatch(/lightest charted weight is too heavy for the runway length/);
  });

  it.each([
    [{ oatC: 0 }, 15_000, 'structural'],
    [{ oatC: 30 }, 13_000, 'approachClimb'],
    [{ oatC: 0, pressureAltitudeFt: 8000 }, 13_000, 'balkedLanding'],
    [{ oatC: 20, runwayLengthFt: 2600 }, 12_000, 'field'],
  ])('limits the landing weight at %o', (more, maxWeightLb, limitedBy) => {
    const result = outputs('maxLandingWeight', { pressureAltitudeFt: 2000, ...more }, manual);
    expect(result).toMatchObject({ maxWeightLb, limitedBy });
  });

  const end = (ident, headingDeg, more) => ({
    ...{ ident, headingDeg, headingEstimated: false, lengthFt: 4400, landingFt: 2500 },
    ...{ slopePct: 0, surface: 'paved', ...more },
  });
  const runways = [end('09', 90), end('27', 270), end('18', 180, { surface: 'unpaved' })];
  const airfield = { airport: { icao: 'TEST', elevFt: 2000, runways }, variationDeg: 10 };

  it('compares every runway end, turning a magnetic wind to true', () => {
    const wind = { runwayHeadingDeg: 80, windDirDeg: 80, windKt: 8, gustKt: 10 };
    expect(takeoff(wind, { airfield }).runwayEnds).toMatchObject([
      { requiredFt: expect.closeTo(3440), availableFt: 4400, level: undefined },
      { requiredFt: expect.closeTo(3800), level: 'caution' },
      { requiredFt: null, level: 'danger' },
    ]);
    expect(landing(wind, { airfield }).runwayEnds[1]).toMatchObject({
      availableFt: 2500,
      level: 'danger',
    });
  });

  it('favours no runway end in a variable wind', () => {
    const wind = { runwayHeadingDeg: 90, ...trueWindInputs({ windDirDeg: 'VRB', windKt: 6 }) };
    const [east, west] = takeoff(wind, { airfield }).runwayEnds;
    expect([east.requiredFt, west.requiredFt]).toEqual(Array(2).fill(expect.closeTo(3720)));
  });

  it("does not move one runway's headwind to another, or an airport's runways to another place", () => {
    expect(takeoff({ headwindKt: 10 }, { airfield }).runwayEnds).toBeUndefined();
    const elsewhere = takeoff({ pressureAltitudeFt: 7000 }, { airfield });
    expect(elsewhere.runwayEnds).toBeUndefined();
    expect(flagsOf(elsewhere).otherPlace).toBe('caution');
  });

  it('compares no runway ends in a wind that the form has not asked for', () => {
    const day = { pressureAltitudeFt: 2000, oatC: 20 };
    const ends = (inputs) => answer('maxLandingWeight', inputs, manual, { airfield }).runwayEnds;
    expect(ends(day)).toBeUndefined();
    expect(ends({ ...day, runwayLengthFt: 2500 })).toHaveLength(3);
  });

  it.each(['A', 'B'])(
    'gives a weight for %s that raises no red flag, where 1 lb more does',
    (variant) => {
      const conditions = fc.record({
        pressureAltitudeFt: fc.integer({ min: -2000, max: 10_000 }),
        oatC: fc.integer({ min: -30, max: 30 }),
        runwayLengthFt: fc.integer({ min: 3000, max: 9000 }),
        headwindKt: fc.integer({ min: -10, max: 30 }),
        slopePct: fc.constantFrom(-2, -0.7, 0, 1.3, null),
        antiIce: fc.boolean(),
      });
      const uses = fc.constantFrom(
        ['maxTakeoffWeight', 'takeoff', 'approach'],
        ['maxTakeoffWeight', 'takeoff', 'up'],
        ['maxLandingWeight', 'landing', 'down'],
      );
      fc.assert(
        fc.property(conditions, uses, (day, [limitKind, kind, flaps]) => {
          const limit = run(limitKind, { ...day, flaps }, BUNDLED[variant]);
          fc.pre(limit.success);
          const isClear = (weightLb) => {
            const result = run(kind, { ...day, flaps, weightLb }, BUNDLED[variant]);
            return result.success && result.data.flags.every((flag) => flag.level !== 'danger');
          };
          const { maxWeightLb } = limit.data.outputs;
          expect([isClear(maxWeightLb), isClear(maxWeightLb + 1)]).toEqual([true, false]);
        }),
      );
    },
  );
});

describe('landing', () => {
  it('gives the unfactored distance, with the factors beside it, all rounded up', () => {
    expect(shown(landing())).toMatchObject({
      'Distance from 50 ft': '2,600 ft',
      VREF: '102 kt',
      '× 1.15': '2,990 ft',
      '÷ 0.7': '3,720 ft',
      '÷ 0.6': '4,340 ft',
    });
    expect(shown(landing(), { ...STORED_UNITS, length: 'm' })['Distance from 50 ft']).toBe('800 m');
  });

  it('corrects the ground roll on the long side', () => {
    expect(landing({ headwindKt: -10 }).outputs.groundRollFt).toBeCloseTo(1500);
    expect(landing({ headwindKt: 13 }).outputs.groundRollFt).toBeCloseTo(1170);
  });

  it('flags a weight above the structural limit or a go-around limit', () => {
    expect(flagsOf(landing({ weightLb: 15_050, oatC: 0 })).aboveMaxLandingWeight).toBe('danger');
    expect(flagsOf(landing({ weightLb: 14_001 })).aboveApproachClimbLimit).toBe('danger');
    expect(flagsOf(landing({ weightLb: 14_000 }))).toEqual({
      obstacles: 'note',
      mixedSources: 'note',
    });
  });
});

describe('go-around', () => {
  it('rounds gradients and rates down, and holds them against the rule', () => {
    const balked = answer('balkedLanding', { ...DAY, weightLb: 12_010 }, manual);
    expect(shown(balked)).toMatchObject({ Gradient: '10.1 %', 'Rate of climb': '1,000 ft/min' });
    const short = answer('approachClimb', { ...DAY, weightLb: 14_010 }, manual);
    expect(short.flags[0].message).toBe('The gradient of 2.0 % is below the required 2.1 %.');
  });

  it("shows a negative gradient, and checks a procedure's feet per mile", () => {
    const sinking = answer('approachClimb', { ...DAY, oatC: 40, weightLb: 15_000 }, manual);
    expect(shown(sinking).Gradient).toBe('−0.9 %');
    const against = (requiredFtPerNm) =>
      flagsOf(answer('approachClimb', { ...DAY, requiredFtPerNm }, manual)).gradientNotMet;
    expect([against(249), against(250)]).toEqual([undefined, 'danger']);
  });
});

it('puts a takeoff, an immediate return and the controller on one card', () => {
  const inputs = {
    ...DAY,
    flaps: 'up',
    runwayLengthFt: 6000,
    landingLengthFt: 2500,
    cruiseAltitudeFt: 9000,
  };
  const card = answer('card', inputs, manual);
  expect(shown(card)).toMatchObject({
    'Field length': '3,600 ft',
    V1: '96 kt',
    'Return VREF': '102 kt',
    'For a return': '2,500 ft',
    'For the cruise': '2,500 ft',
  });
  expect(card.flags[0].message).toBe(
    'Landing distance exceeds the 2,500 ft available: 100 ft short.',
  );
});
