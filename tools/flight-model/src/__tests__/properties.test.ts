import { isaTempC, speedOfSoundKt } from '@turboprop/aero';
import { createChart, isCorrection } from '@turboprop/tables';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CHAINS } from '../accuracy/chain.ts';
import { pointAt } from '../accuracy/interpolation.ts';
import { BUNDLED } from './bundled.ts';

const RISES = 1;
const FALLS = -1;
const worseWith = (sign, temperature) => ({
  pressureAltitudeFt: sign,
  [temperature]: sign,
  weightLb: sign,
});

/** Which way every output of a kind moves as an axis rises. */
const TRENDS = {
  takeoffSpeeds: { weightLb: RISES },
  takeoff: worseWith(RISES, 'oatC'),
  // Slope has its own tests: uphill shortens accelerate-stop.
  takeoffSlope: { referenceFt: RISES },
  takeoffWind: { referenceFt: RISES, headwindKt: FALLS },
  takeoffDistance: worseWith(RISES, 'oatC'),
  takeoffDistanceSlope: { referenceFt: RISES, slopePct: RISES },
  takeoffDistanceWind: { referenceFt: RISES, headwindKt: FALLS },
  accelerateStop: worseWith(RISES, 'oatC'),
  accelerateStopSlope: { referenceFt: RISES },
  accelerateStopWind: { referenceFt: RISES, headwindKt: FALLS },
  accelerateGo: worseWith(RISES, 'oatC'),
  accelerateGoSlope: { referenceFt: RISES, slopePct: RISES },
  accelerateGoWind: { referenceFt: RISES, headwindKt: FALLS },
  netGradient: worseWith(FALLS, 'oatC'),
  allEngineGradient: worseWith(FALLS, 'oatC'),
  // Weight has no trend: in a descent, a heavier aircraft can sink more slowly at the same speed.
  singleEngineClimb: { isaDevC: FALLS, pressureAltitudeFt: FALLS },
  landingReverse: worseWith(RISES, 'oatC'),
  takeoffClimbWeight: { pressureAltitudeFt: FALLS, oatC: FALLS },
  torque: { isaDevC: FALLS, pressureAltitudeFt: FALLS },
  climb: worseWith(RISES, 'isaDevC'),
  // Altitude has its own test: the rate jumps where the speed schedule steps.
  climbRate: { isaDevC: FALLS, weightLb: FALLS },
  serviceCeiling: { isaDevC: FALLS, weightLb: FALLS },
  singleEngineCeiling: { isaDevC: FALLS, weightLb: FALLS },
  stall: { weightLb: RISES },
  descent: { pressureAltitudeFt: RISES },
  balkedLanding: worseWith(FALLS, 'oatC'),
  approachClimb: worseWith(FALLS, 'oatC'),
  landingSpeeds: { weightLb: RISES },
  landing: worseWith(RISES, 'oatC'),
  landingSlope: { referenceFt: RISES, slopePct: FALLS },
  landingWind: { referenceFt: RISES, headwindKt: FALLS },
};

/** Which way anti-ice moves an output. */
const ANTI_ICE = {
  fieldLengthFt: RISES,
  groundRollFt: RISES,
  allEngineFt: RISES,
  accelerateStopFt: RISES,
  accelerateGoFt: RISES,
  maxWeightLb: FALLS,
  timeMin: RISES,
  fuelLb: RISES,
  rateFpm: FALLS,
  gradientPct: FALLS,
  ceilingFt: FALLS,
  tasKt: FALLS,
  iasKt: FALLS,
  torquePct: FALLS,
};

const DUST = 1e-6;
const share = fc.nat(1000).map((thousandths) => thousandths / 1000);

/** Checks `holds` at random points of a table, given a reader that is undefined off the chart. */
function everywhere(table, holds) {
  const chart = createChart(table);
  const read = (point) => chart.lookUp(point).data?.values;
  const shares = fc.tuple(...table.axes.map(() => share));
  fc.assert(
    fc.property(shares, share, (drawn, another) => {
      const point = pointAt(table, drawn);
      const here = read(point);
      fc.pre(here !== undefined);
      /** The point moved part of the way to the end of an axis. */
      const further = (name, end = table.axes.find((axis) => axis.name === name).values.at(-1)) =>
        read({ ...point, [name]: point[name] + another ** 3 * (end - point[name]) });
      return holds({ point, here, further, read });
    }),
    { numRuns: 300 },
  );
}

const moves = (sign, from, to, names = Object.keys(from)) =>
  to === undefined || names.every((name) => sign * (to[name] - from[name]) >= -DUST);

describe.each(BUNDLED)('variant $variant', ({ variant, tables, performance, airframe }) => {
  const ofKind = (...kinds) => tables.filter(({ kind }) => kinds.includes(kind));
  const values = (kind, selectors, point) =>
    performance.chart(kind, selectors).lookUp(point).data?.values;

  test.each(tables)('$id has finite cells, its conditions and the right trends', (table) => {
    expect(table.data.every((cell) => cell === null || Number.isFinite(cell))).toBe(true);
    expect(table.conditions).not.toEqual([]);
    for (const [axis, sign] of Object.entries(TRENDS[table.kind] ?? {})) {
      everywhere(table, ({ here, further }) => moves(sign, here, further(axis)));
    }
  });

  test.each(tables.filter(({ selectors }) => selectors.antiIce))(
    '$id is never better than with anti-ice off',
    (table) => {
      everywhere(table, ({ point, here }) => {
        const off = values(table.kind, { ...table.selectors, antiIce: false }, point);
        return Object.keys(here).every((name) => moves(ANTI_ICE[name] ?? 0, off, here, [name]));
      });
      if (variant === 'A') expect(table.conditions.join()).toContain('assumed from variant B');
    },
  );

  test.each(ofKind('climbRate'))(
    '$id falls with altitude, except where the speed schedule steps',
    (table) => {
      everywhere(table, ({ point, here, further }) => {
        const band = airframe.climbSchedule.find(
          ({ upToFt }) => point.pressureAltitudeFt <= upToFt,
        );
        return moves(FALLS, here, further('pressureAltitudeFt', band.upToFt));
      });
    },
  );

  test.each(ofKind('takeoffSlope'))(
    '$id lengthens a long field uphill, though uphill can shorten accelerate-stop',
    (table) => {
      everywhere(table, ({ point, here, further }) => {
        const { referenceFt, slopePct } = point;
        if (slopePct < 0) return true;
        return referenceFt < 6000
          ? here.correctedFt > 0.97 * referenceFt
          : moves(RISES, here, further('slopePct'));
      });
    },
  );

  test.each(['takeoff, flaps up', 'takeoff, approach flap'])(
    '%s gains less than a tenth from the steepest downhill runway',
    (chain) => {
      for (const pressureAltitudeFt of [0, 4000, 8000]) {
        const [level, downhill] = [0, -2].map((slopePct) =>
          CHAINS[chain]({ pressureAltitudeFt, oatC: 20, slopePct }, 12_000, false).tables(
            performance,
          ),
        );
        expect(downhill / level).toBeGreaterThan(0.9);
      }
    },
  );

  test.each(tables.filter(({ kind }) => isCorrection(kind)))(
    '$id changes nothing on a level runway in still air',
    (table) => {
      everywhere(
        table,
        ({ point, read }) =>
          Math.abs(read({ ...point, slopePct: 0, headwindKt: 0 }).correctedFt - point.referenceFt) <
          DUST,
      );
    },
  );

  test.each(Object.keys(CHAINS))(
    '%s is never shorter when heavier, higher, hotter or with less headwind',
    (chain) => {
      const harder = { weightLb: 300, pressureAltitudeFt: 500, oatC: 3, headwindKt: -3 };
      const distanceFt = ({ weightLb, ...day }) =>
        CHAINS[chain](day, weightLb, false).tables(performance);
      const runs = fc.record({
        weightLb: fc.integer({ min: 8000, max: airframe.limits.rampLb - harder.weightLb }),
        pressureAltitudeFt: fc.integer({ min: -2000, max: 10_000 }),
        oatC: fc.integer({ min: -54, max: 28 }),
        headwindKt: fc.integer({ min: -7, max: 30 }),
        // Downhill is the exception: its credit grows where accelerate-go takes over.
        slopePct: share.map((part) => 2 * part),
      });
      fc.assert(
        fc.property(runs, fc.constantFrom(...Object.keys(harder)), (run, name) => {
          const harderFt = distanceFt({ ...run, [name]: run[name] + harder[name] });
          fc.pre(!Number.isNaN(harderFt));
          return harderFt >= distanceFt(run);
        }),
      );
    },
  );

  test.each(tables.filter(({ kind }) => kind.endsWith('Wind')))(
    '$id adds at least a quarter for 10 kt of tailwind',
    (table) => {
      everywhere(table, ({ point, read }) => {
        const correctedFt = read({ ...point, headwindKt: -10 })?.correctedFt ?? Infinity;
        return correctedFt >= 1.25 * point.referenceFt;
      });
    },
  );

  test.each(ofKind('takeoffDistance', 'landing', 'landingReverse'))(
    '$id has a ground roll shorter than its distance',
    (table) => {
      everywhere(table, ({ here }) => here.groundRollFt < (here.allEngineFt ?? here.distanceFt));
    },
  );

  test.each(ofKind('landingReverse'))('$id is shorter than without reverse', (table) => {
    everywhere(table, ({ point, here }) =>
      moves(RISES, here, values('landing', table.selectors, point)),
    );
  });

  test.each(
    ofKind('landing', 'landingReverse').filter(({ selectors }) => selectors.flaps === 'up'),
  )('$id is longer than with flaps down', (table) => {
    everywhere(table, ({ point, here }) =>
      moves(RISES, values(table.kind, { flaps: 'down' }, point) ?? here, here),
    );
  });

  test.each(ofKind('netGradient'))('$id is below the all-engine gradient', (table) => {
    everywhere(table, ({ point, here }) =>
      moves(RISES, here, values('allEngineGradient', table.selectors, point)),
    );
  });

  test.each(ofKind('singleEngineCeiling'))(
    '$id is where the rate of climb is 50 ft/min',
    (table) => {
      everywhere(table, ({ point, here: { ceilingFt } }) => {
        const at = { ...point, pressureAltitudeFt: Math.min(airframe.ceilingFt, ceilingFt) };
        const { rateFpm } = values('singleEngineClimb', table.selectors, at);
        return ceilingFt > airframe.ceilingFt - 500 || Math.abs(rateFpm - 50) < 15;
      });
    },
  );

  test.each(ofKind('takeoffSpeeds'))('$id keeps V1 ≤ VR ≤ V2', (table) => {
    everywhere(table, ({ here }) => here.v1Kt <= here.vrKt && here.vrKt <= here.v2Kt);
  });

  test.each(ofKind('cruise'))('$id keeps within VMO, MMO and the torque limit', (table) => {
    const { vmoKt, mmo } = airframe.speeds;
    everywhere(table, ({ point, here }) => {
      const mach = here.tasKt / speedOfSoundKt(isaTempC(point.pressureAltitudeFt) + point.isaDevC);
      return here.iasKt <= vmoKt && mach <= mmo + 0.001 && here.torquePct <= 100 + DUST;
    });
  });

  test.each(ofKind('cruise').filter(({ selectors }) => selectors.mode !== 'range'))(
    '$id is never faster when heavier',
    (table) => {
      everywhere(table, ({ here, further }) => moves(FALLS, here, further('weightLb'), ['tasKt']));
    },
  );

  test.each(ofKind('holding'))(
    '$id keeps the least speed for icing, and burns more when heavier',
    (table) => {
      everywhere(
        table,
        ({ here, further }) =>
          here.iasKt >= airframe.speeds.leastIcingKt - DUST &&
          moves(RISES, here, further('weightLb'), ['torquePct']),
      );
    },
  );

  test.each(ofKind('serviceCeiling', 'singleEngineCeiling'))(
    '$id has no blank, and climb and cruise answer right up to it',
    (table) => {
      expect(table.data).not.toContain(null);
      const readers =
        table.kind === 'serviceCeiling'
          ? [['climb'], ['climbRate'], ['cruise', 'normal'], ['cruise', 'max'], ['cruise', 'range']]
          : [['cruise', 'singleEngine']];
      everywhere(table, ({ point, here }) => {
        const top = { ...point, pressureAltitudeFt: Math.min(airframe.ceilingFt, here.ceilingFt) };
        return (
          here.ceilingFt <= airframe.ceilingFt + DUST &&
          readers.every(
            ([kind, mode]) => values(kind, { ...table.selectors, mode }, top) !== undefined,
          )
        );
      });
    },
  );
});

test('A keeps the commuter category’s margins over stall and minimum control speed', () => {
  const { performance, airframe } = BUNDLED[0];
  const { vmcaKt } = airframe.speeds;
  const weights = fc.integer({ min: 8000, max: airframe.limits.takeoffLb });
  fc.assert(
    fc.property(weights, (weightLb) => {
      const at = (kind, flaps) =>
        performance.chart(kind, { flaps }).lookUp({ weightLb }).data.values;
      const keeps = (speedKt, flaps, overStall, overVmca) =>
        speedKt + DUST >= Math.max(overStall * at('stall', flaps).stallKcas, overVmca * vmcaKt);
      return (
        ['up', 'approach'].every((flaps) => {
          const { vrKt, v2Kt } = at('takeoffSpeeds', flaps);
          return keeps(vrKt, flaps, 1.1, 1.05) && keeps(v2Kt, flaps, 1.2, 1.1);
        }) &&
        ['up', 'down'].every((flaps) => keeps(at('landingSpeeds', flaps).vrefKt, flaps, 1.3, 1.05))
      );
    }),
  );
});
