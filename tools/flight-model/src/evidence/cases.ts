import { isaDeviationC, isaTempC } from '@turboprop/aero';
import type { CruiseMode, Flaps } from '@turboprop/domain';
import type { OutputOf } from '@turboprop/tables';
import { airAt, isaAir } from '../physics/air.ts';
import { singleEngineCeilingFt, singleEngineRateFpm, allEngineClimb } from '../physics/climb.ts';
import { cruise } from '../physics/level-flight.ts';
import { climbTo, descentFrom, type Totals } from '../physics/profile.ts';
import { landing, TAKEOFF, type TakeoffDistance } from '../physics/runway.ts';
import { stallKcas, type LandingFlaps, type TakeoffFlaps } from '../physics/speeds.ts';
import type { Figure } from './figure.ts';
import { calculated, read } from './read-tables.ts';

/** A question that can be put to the model and, where one holds the answer, to a table. */
export type Case = Pick<Figure, 'unit' | 'model' | 'tables' | 'step' | 'dependent'>;

export const figure = (
  target: Figure['target'],
  use: Figure['use'],
  label: string,
  published: number,
  question: Case,
): Figure => ({ target, use, label, published, ...question });

export interface Day {
  pressureAltitudeFt: number;
  oatC: number;
  headwindKt?: number;
  slopePct?: number;
}

export const standardDay = (pressureAltitudeFt: number): Day => ({
  pressureAltitudeFt,
  oatC: isaTempC(pressureAltitudeFt),
});

export const airOf = (day: Day) => airAt(day.pressureAltitudeFt, day.oatC);

export const runOf = <F>(day: Day, flaps: F, weightLb: number) => ({
  ...day,
  air: airOf(day),
  flaps,
  weightLb,
});

const STILL_AND_LEVEL = { headwindKt: 0, slopePct: 0 };

export const takeoffCase = (
  output: TakeoffDistance,
  day: Day,
  flaps: TakeoffFlaps,
  weightLb: number,
  antiIce = false,
) =>
  ({
    unit: 'ft',
    model: (aircraft) => TAKEOFF[output](aircraft, runOf(day, flaps, weightLb), antiIce),
    tables: calculated('takeoff', output, {
      ...STILL_AND_LEVEL,
      ...day,
      flaps,
      antiIce,
      weightLb,
    }),
  }) satisfies Case;

export const landingCase = (
  day: Day,
  flaps: LandingFlaps,
  weightLb: number,
  output: OutputOf<'landing'> = 'distanceFt',
) =>
  ({
    unit: 'ft',
    model: (aircraft) => landing(aircraft, runOf(day, flaps, weightLb))[output],
    tables: calculated('landing', output, { ...STILL_AND_LEVEL, ...day, flaps, weightLb }),
  }) satisfies Case;

export const reverseCase = (
  day: Day,
  flaps: LandingFlaps,
  weightLb: number,
  output: OutputOf<'landing'> = 'distanceFt',
): Case => ({
  unit: 'ft',
  model: (aircraft) => landing(aircraft, runOf(day, flaps, weightLb), true)[output],
  tables: calculated('landing', output === 'distanceFt' ? 'reverseDistanceFt' : 'reverseRollFt', {
    ...day,
    flaps,
    weightLb,
  }),
});

export const stallCase = (flaps: Flaps, weightLb: number): Case => ({
  unit: 'kt',
  dependent: 'input',
  model: (aircraft) => stallKcas(aircraft, flaps, weightLb),
  tables: read('stall', 'stallKcas', { flaps }, { weightLb }),
});

const CRUISE_UNITS = { tasKt: 'kt', iasKt: 'kt', torquePct: '%', fuelFlowLbPerHr: 'lb/h' };

export const cruiseCase = (
  output: OutputOf<'cruise'>,
  mode: CruiseMode,
  pressureAltitudeFt: number,
  isaDevC: number,
  weightLb: number,
) =>
  ({
    unit: CRUISE_UNITS[output],
    model: (aircraft) =>
      cruise(aircraft, mode, isaAir(pressureAltitudeFt, isaDevC), weightLb)[output],
    tables: read('cruise', output, { mode }, { pressureAltitudeFt, isaDevC, weightLb }),
  }) satisfies Case;

export const singleEngineCeilingCase = (isaDevC: number, weightLb: number): Case => ({
  unit: 'ft',
  model: (aircraft) => singleEngineCeilingFt(aircraft, isaDevC, weightLb, false),
  tables: read('singleEngineCeiling', 'ceilingFt', {}, { isaDevC, weightLb }),
});

export function oneEngineRateCase({ pressureAltitudeFt, oatC }: Day, weightLb: number): Case {
  const isaDevC = isaDeviationC(pressureAltitudeFt, oatC);
  return {
    unit: 'ft/min',
    model: (aircraft) => singleEngineRateFpm(aircraft, pressureAltitudeFt, isaDevC, weightLb),
    tables: read('singleEngineClimb', 'rateFpm', {}, { pressureAltitudeFt, isaDevC, weightLb }),
  };
}

/** At maximum continuous power and the best-rate speed, which the climb tables do not use. */
export const bestRateCase = (day: Day, weightLb: number, flaps: TakeoffFlaps = 'up'): Case => ({
  unit: 'ft/min',
  model: (aircraft) => allEngineClimb(aircraft, flaps, airOf(day), weightLb).rateFpm,
});

export const allEngineGradientCase = (day: Day, weightLb: number, flaps: TakeoffFlaps): Case => ({
  unit: '%',
  step: 0.1,
  model: (aircraft) => allEngineClimb(aircraft, flaps, airOf(day), weightLb).gradientPct,
  tables: read('allEngineGradient', 'gradientPct', { flaps }, { ...day, weightLb }),
});

const TOTALS = {
  timeMin: { unit: 'min', step: 1 },
  fuelLb: { unit: 'lb', step: 5 },
  distanceNm: { unit: 'nm', step: 2 },
};

/** Between sea level and `top`, at the ISA deviation of the top, as a manual's chart is read. */
export function profileCase(
  kind: 'climb' | 'descent',
  output: keyof Totals,
  top: Day,
  weightLb = 0,
) {
  const isaDevC = isaDeviationC(top.pressureAltitudeFt, top.oatC);
  const span = (totalAt: (altitudeFt: number) => number) =>
    totalAt(top.pressureAltitudeFt) - totalAt(0);
  return {
    ...TOTALS[output],
    // The descent's rate is given.
    dependent: kind === 'descent' && output === 'timeMin' ? 'input' : undefined,
    model: (aircraft) =>
      span(
        (ft) =>
          (kind === 'climb'
            ? climbTo(aircraft, ft, isaDevC, weightLb)
            : descentFrom(aircraft, ft, isaDevC))[output],
      ),
    tables: (performance) =>
      span((pressureAltitudeFt) =>
        read(kind, output, {}, { pressureAltitudeFt, isaDevC, weightLb })(performance),
      ),
  } satisfies Case;
}
