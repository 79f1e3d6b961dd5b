import { loadBundledPerformance } from '@turboprop/bundled-data';
import { answerRequest } from '@turboprop/calculators';
import { CORRECTION_NAMES } from '@turboprop/domain';
import {
  airframeOf,
  BOOK_FIGURES,
  checkFigure,
  CORRECTIONS,
  createPerformance,
  limitConflicts,
  proposeCorrections,
  tablesShortOf,
} from '@turboprop/tables';
import { importTable, openTableFile, withGrid } from '@turboprop/tables/own';
import { describe, expect, it } from 'vitest';

const bundled = await loadBundledPerformance('B');
const modelled = createPerformance(bundled);
const calc = (performance, kind, inputs) =>
  answerRequest({ kind, variant: 'B', inputs }, async () => performance);
const corrected = (name, by, set, onOwnTables = false) =>
  createPerformance(bundled, set, { corrections: { [name]: { by, onOwnTables } } });

function setOf(...texts) {
  return texts.reduce(
    (set, text) => {
      const file = openTableFile(text, { variant: 'B', antiIce: false }).data;
      return withGrid(set, file, importTable(file, bundled.airframe).data.grid);
    },
    { name: 'Manual', revision: '', variant: 'B', tables: [] },
  );
}

const FIELD = { pressureAltitudeFt: 2000, oatC: 15, weightLb: 11_500 };
const AIR = { pressureAltitudeFt: 20_000, isaDevC: 0, weightLb: 11_500 };
const CRUISE = { ...AIR, mode: 'normal' };
const LANDING = { ...FIELD, flaps: 'down' };

describe('a correction', () => {
  it.each([
    ['cruiseSpeedPct', -4, 'cruise', CRUISE, 'tasKt', (kt) => kt * 0.96],
    ['fuelFlowPct', 3, 'cruise', CRUISE, 'fuelFlowLbPerHr', (flow) => flow * 1.03],
    ['fuelFlowPct', 3, 'holding', { ...AIR, timeMin: 30 }, 'fuelLb', (lb) => lb * 1.03],
    [
      'climbPct',
      10,
      'climb',
      { fromAltitudeFt: 0, toAltitudeFt: 20_000, isaDevC: 0, weightLb: 11_500 },
      'timeMin',
      (min) => min * 1.1,
    ],
    [
      'takeoffPct',
      10,
      'takeoff',
      { ...FIELD, flaps: 'approach' },
      'fieldLengthFt',
      (ft) => ft * 1.1,
    ],
    [
      'takeoffPct',
      10,
      'takeoff',
      { ...FIELD, flaps: 'approach' },
      'accelerateStopFt',
      (ft) => ft * 1.1,
    ],
    ['landingPct', 8, 'landing', LANDING, 'distanceFt', (ft) => ft * 1.08],
    ['vrefKt', 5, 'landing', LANDING, 'vrefKt', (kt) => kt + 5],
  ])(
    '%s changes its figure once, and is named (%#)',
    async (name, by, kind, inputs, output, expected) => {
      const [plain, { data }] = [
        await calc(modelled, kind, inputs),
        await calc(corrected(name, by), kind, inputs),
      ];
      expect(data.outputs[output]).toBeCloseTo(expected(plain.data.outputs[output]), 6);
      expect(data.flags.find(({ code }) => code === 'corrected').message).toContain(
        CORRECTIONS[name].label,
      );
    },
  );

  it('never shares a figure with another, and is not named where it touches nothing', async () => {
    for (const { kind, outputs } of bundled.tables) {
      for (const { name } of outputs) {
        expect(
          CORRECTION_NAMES.filter((each) => CORRECTIONS[each].touches(kind, name)).length,
        ).toBeLessThan(2);
      }
    }
    expect((await calc(corrected('landingPct', 8), 'cruise', CRUISE)).data.flags).toEqual(
      (await calc(modelled, 'cruise', CRUISE)).data.flags,
    );
  });

  it("that matched the model to the manual is not counted again on the manual's table", async () => {
    const set = setOf('Landing speed, flaps down\nWeight (lb),VREF\n9000,100\n12500,100');
    const [matched, supplement] = await Promise.all(
      [false, true].map((onOwn) => calc(corrected('vrefKt', 5, set, onOwn), 'landing', LANDING)),
    );
    expect([matched.data.outputs.vrefKt, supplement.data.outputs.vrefKt]).toEqual([100, 105]);
    expect(matched.data.flags.map(({ code }) => code)).toContain('correctionLeftOut');
  });
});

describe('a check against the manual', () => {
  const selectors = { flaps: 'up', mode: 'normal' };
  const check = (
    name,
    share,
    conditions = /^(cruise|climb)/.test(name) ? AIR : FIELD,
    performance = modelled,
  ) => {
    const { ours } = checkFigure(modelled, { name, selectors, conditions, value: 1 }).data;
    return checkFigure(performance, { name, selectors, conditions, value: ours * share }).data;
  };

  it.each(Object.keys(BOOK_FIGURES))('proposes what leaves every %s on the safe side', (name) => {
    const shares = [0.97, 1.021, 1.043];
    const [{ name: correction, by, withheld }] = proposeCorrections(
      shares.map((share) => check(name, share)),
    );
    expect(withheld).toBeUndefined();
    const after = shares.map((share) => check(name, share, undefined, corrected(correction, by)));
    expect(after.filter(({ isUnsafe, error }) => isUnsafe && Math.abs(error) > 1e-9)).toEqual([]);
    expect(Math.min(...after.map(({ error }) => Math.abs(error)))).toBeLessThan(1);
  });

  it('takes no margin away on one figure, and none that only a table can give', () => {
    expect(proposeCorrections([check('landing', 0.9)])).toMatchObject([
      { withheld: 'tooFewFigures' },
    ]);
    expect(proposeCorrections([0.9, 0.92, 0.91].map((share) => check('landing', share)))).toEqual([
      { name: 'landingPct', by: -8 },
    ]);
    expect(proposeCorrections([check('landing', 10)])).toMatchObject([{ withheld: 'tooFar' }]);
  });
});

describe('modifications', () => {
  const limits = { rampLb: 13_510, takeoffLb: 13_420 };
  const envelope = bundled.airframe.envelope.map((corner) =>
    corner.weightLb === 12_500 ? { ...corner, weightLb: 13_420 } : corner,
  );
  const heavy = createPerformance(bundled, undefined, { modifications: { limits, envelope } });
  const load = {
    emptyWeightLb: 10_000,
    emptyArmIn: 190,
    items: [],
    fuelLb: 3400,
    taxiFuelLb: 90,
    tripFuelLb: 1000,
  };
  const conflicts = (modifications) =>
    limitConflicts(airframeOf(bundled.airframe, undefined, modifications))
      .map(({ message }) => message)
      .join();

  it('raise the limit in weight and balance, and are named as its source', async () => {
    const { data } = await calc(heavy, 'weightBalance', load);
    expect(data.flags).toEqual([]);
    expect(data.source).toMatch(
      /^This aircraft's modifications: weight limits, CG envelope\. The rest: Modelled/,
    );
  });

  it('never stretch a table, and say which to import', async () => {
    const { error } = await calc(heavy, 'takeoff', { ...FIELD, weightLb: 13_400, flaps: 'up' });
    expect(error.message).toBe('Outside charted data');
    expect(error.detail).toMatch(/Import ".*, flaps up.*" for this weight/);
    expect(tablesShortOf(modelled, 13_420)).toEqual(
      expect.arrayContaining(['Takeoff field length', 'Climb-limited takeoff weight', 'Cruise']),
    );
    expect(tablesShortOf(modelled, 12_500)).toEqual([]);
  });

  it('never blame the climb for the edge of its table', async () => {
    const limitAt = async (pressureAltitudeFt, oatC) => {
      const inputs = { pressureAltitudeFt, oatC, weightLb: 10_000, flaps: 'approach' };
      return (await calc(heavy, 'takeoff', inputs)).data.outputs;
    };
    expect(await limitAt(0, 0)).toMatchObject({ maxWeightLb: 12_590, limitedBy: 'chart' });
    expect((await limitAt(8000, 30)).limitedBy).toBe('climb');
  });

  it('ask for the slope and wind tables once the distance reaches the weight', () => {
    const set = setOf(
      'Takeoff field length, flaps up\nAltitude,OAT,Weight,Field length\n0,15,13420,7000',
    );
    const corrections = (performance) =>
      tablesShortOf(performance, 13_420).filter((title) => title.includes('correction'));
    expect(corrections(modelled)).toEqual([]);
    expect(corrections(createPerformance(bundled, set))).toContain('Takeoff slope correction');
  });

  it("never let a stored set's limit be capped in silence", async () => {
    const set = { name: 'Manual', tables: [], limits: { ...bundled.airframe.limits, ...limits } };
    const { data } = await calc(createPerformance(bundled, set), 'weightBalance', load);
    expect(data.flags.map(({ code }) => code)).toEqual(
      expect.arrayContaining(['takeoffWeight', 'limitsDisagree']),
    );
  });

  it.each([
    [{ limits }, /above the CG envelope/],
    [{ limits: { takeoffLb: 13_420 }, envelope }, /above the ramp weight/],
    [{ limits: { takeoffLb: 12_000 } }, /landing weight, 12,500 lb, is above the takeoff/],
    [{ limits: { usableFuelLb: 5192 } }, /beyond the fuel moments/],
    [{ envelope: [0, 1, 3, 2, 4].map((index) => envelope[index]) }, /crosses/],
    [{ fuelMoments: bundled.airframe.fuelMoments.toReversed() }, /more fuel and more moment/],
  ])('are refused with the cause when they disagree (%#)', (modifications, cause) => {
    expect(conflicts({ limits, envelope })).toBe('');
    expect(conflicts(modifications)).toMatch(cause);
  });
});

it.each([
  [
    'landing',
    LANDING,
    'groundRollFt',
    'Landing distance, flaps down\nAltitude,OAT,Distance\n2000,15,2900',
  ],
  [
    'cruise',
    CRUISE,
    'torquePct',
    'Cruise, normal power\nAltitude,ISA,TAS,Fuel flow\n20000,0,280,700',
  ],
  [
    'holding',
    { ...AIR, timeMin: 30 },
    'torquePct',
    'Holding\nAltitude,IAS,Fuel flow\n20000,140,400',
  ],
  [
    'balkedLanding',
    FIELD,
    'rateFpm',
    'Balked landing climb\nAltitude,OAT,Weight,Gradient\n2000,15,11500,12',
  ],
])('%s answers without a figure that the manual leaves out', async (kind, inputs, output, text) => {
  const { data, error } = await calc(createPerformance(bundled, setOf(text)), kind, inputs);
  expect(error).toBeUndefined();
  expect(data.source).toContain('Manual');
  expect(data.outputs[output] ?? null).toBeNull();
  expect(Object.values(data.outputs).filter(Number.isNaN)).toEqual([]);
});
