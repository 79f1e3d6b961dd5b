import { roundNumber } from '@turboprop/aero';
import {
  CORRECTION_NAMES,
  CORRECTION_RANGES,
  ok,
  type CorrectionName,
  type Result,
  type Selectors,
  type TableKind,
  type UnitPrefs,
} from '@turboprop/domain';
import type { ColumnName } from './columns.ts';
import type { Conditions } from './conditions.ts';
import { CORRECTIONS } from './corrections.ts';
import type { Performance } from './performance.ts';

const figure = (label: string, kind: TableKind, output: ColumnName) => ({ label, kind, output });

/** The figures of a manual that can be held against the modelled ones. */
export const BOOK_FIGURES = {
  allEngine: figure('Takeoff to 50 ft, all engines', 'takeoffDistance', 'allEngineFt'),
  accelerateStop: figure('Accelerate-stop', 'accelerateStop', 'accelerateStopFt'),
  accelerateGo: figure('Accelerate-go', 'accelerateGo', 'accelerateGoFt'),
  fieldLength: figure('Takeoff field length', 'takeoff', 'fieldLengthFt'),
  climbTime: figure('Time to climb from sea level', 'climb', 'timeMin'),
  climbFuel: figure('Fuel to climb from sea level', 'climb', 'fuelLb'),
  cruiseSpeed: figure('Cruise true airspeed', 'cruise', 'tasKt'),
  cruiseFlow: figure('Cruise fuel flow, both engines', 'cruise', 'fuelFlowLbPerHr'),
  landing: figure('Landing from 50 ft', 'landing', 'distanceFt'),
  vref: figure('VREF', 'landingSpeeds', 'vrefKt'),
};
export type BookFigureName = keyof typeof BOOK_FIGURES;

/** One figure from the book: on a dry, level runway in still air, with anti-ice off. */
export interface BookFigure {
  name: BookFigureName;
  selectors: Selectors;
  conditions: Conditions;
  value: number;
}

export interface BookCheck extends BookFigure {
  ours: number;
  /** How far ours is from the book's, in its correction's unit. */
  error: number;
  correction: CorrectionName;
  /** The correction that would bring ours to the book's. */
  needs: number;
  /** Ours promises more than the book does. */
  isUnsafe: boolean;
}

/** More speed is a promise. More of anything else is a margin. */
const safeSign = (name: CorrectionName) => (name === 'cruiseSpeedPct' ? -1 : 1);

/** Holds one figure against the tables of `modelled`, which must have no corrections of its own. */
export function checkFigure(
  modelled: Performance,
  book: BookFigure,
  units?: UnitPrefs,
): Result<BookCheck> {
  const { kind, output } = BOOK_FIGURES[book.name];
  const chart = modelled.chart(kind, { antiIce: false, ...book.selectors });
  const read = (conditions: Conditions) => chart.lookUp(conditions, units);
  const top = read(book.conditions);
  if (!top.success) return top;
  // The climb table's totals start below sea level.
  const bottom = kind === 'climb' ? read({ ...book.conditions, pressureAltitudeFt: 0 }) : undefined;
  if (bottom && !bottom.success) return bottom;
  const valueIn = ({ values }: { values: Partial<Record<string, number>> }) => values[output]!;
  const ours = valueIn(top.data) - (bottom ? valueIn(bottom.data) : 0);
  const correction = CORRECTION_NAMES.find((name) => CORRECTIONS[name].touches(kind, output))!;
  const gap = (from: number, to: number) =>
    CORRECTIONS[correction].unit === 'kt' ? to - from : (to / from - 1) * 100;
  const needs = gap(ours, book.value);
  const isUnsafe = safeSign(correction) * needs > 0;
  return ok({ ...book, ours, error: gap(book.value, ours), correction, needs, isUnsafe });
}

/** One or two figures cannot show that the model is too cautious everywhere. */
export const FIGURES_TO_RELAX = 3;

export interface Proposal {
  name: CorrectionName;
  by: number;
  /** Why there is nothing to apply, if there is not. */
  withheld?: 'tooFar' | 'tooFewFigures' | 'notNeeded';
}

/** For each correction, the least that leaves every figure checked on the safe side of the book. */
export function proposeCorrections(checks: readonly BookCheck[]): Proposal[] {
  return CORRECTION_NAMES.flatMap((name): Proposal[] => {
    const needs = checks
      .filter(({ correction }) => correction === name)
      .map((check) => check.needs);
    if (needs.length === 0) return [];
    const sign = safeSign(name);
    const step = CORRECTIONS[name].unit === 'kt' ? 1 : 0.5;
    const margin = roundNumber(Math.max(...needs.map((each) => sign * each)), {
      round: 'up',
      step,
    });
    const by = sign * margin + 0;
    const [least, most] = CORRECTION_RANGES[name];
    if (!(by >= least && by <= most)) return [{ name, by, withheld: 'tooFar' }];
    if (margin === 0) return [{ name, by: 0, withheld: 'notNeeded' }];
    return [
      {
        name,
        by,
        withheld: margin < 0 && needs.length < FIGURES_TO_RELAX ? 'tooFewFigures' : undefined,
      },
    ];
  });
}
