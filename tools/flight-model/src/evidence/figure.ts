import { clamp } from '@turboprop/aero';
import type { Performance } from '@turboprop/tables';
import type { Aircraft } from '../aircraft/aircraft.ts';

/** How far a figure may lie from the published one: a percentage, or an amount in its own unit. */
interface Target {
  title: string;
  below: number;
  above: number;
  absolute?: true;
  /** The limit on the root mean square of the errors, where there are enough figures for one. */
  rms?: number;
}

const within = (title: string, limit: number, more?: Partial<Target>): Target => ({
  title,
  below: limit,
  above: limit,
  ...more,
});

export const TARGETS = {
  cruiseSpeed: within('B cruise: speed', 4, { rms: 0.75 }),
  cruiseFlow: within('B cruise: fuel flow', 4, { rms: 1.5 }),
  cruiseTorque: within('B cruise: torque', 4, { rms: 1.5 }),
  cruiseIndicated: within('B cruise: indicated speed', 4, {
    rms: 1,
  }),
  rangeSpeed: within('B maximum range: speed', 7, { rms: 2 }),
  rangeFlow: within('B maximum range: fuel flow', 7, { rms: 2.5 }),
  trip: within('B whole trips: fuel', 2),
  climb: within('B climb, descent and gradients', 7),
  climbWeight: within('B climb-limited weight', 2),
  oneEngineRate: within('B one-engine rate of climb', 75, { absolute: true }),
  oneEngineCeiling: within('B one-engine ceiling', 8),
  vSpeed: within('B V-speeds and stall', 2, { absolute: true }),
  accelerateGo: within('B accelerate-go', 3, { above: 5 }),
  runway: within('Other runway distances', 3, { above: 10 }),
  landingShape: within('B landing distance, as a ratio to sea level', 3, { above: 8 }),
  speedOfA: within('A speeds', 4),
  highSpeedOfA: within('A speed at FL350', 6),
  rateOfA: within('A rates, times, flows and ceilings', 8),
};

/** Why a figure that must meet its target is still no test of the model. */
export const DEPENDENCE = {
  input: 'An input of the model, or matched by a parameter of its own',
  restated: 'Follows from another figure of the same case',
  assembled: 'Put together from other figures',
  chosen: 'Matched by choosing its configuration',
};

/** One published number, and how to get the same number from the model and from its tables. */
export interface Figure {
  target: keyof typeof TARGETS;
  label: string;
  published: number;
  /** Where two sources differ, the higher. Anything between the two has no error. */
  publishedHigh?: number;
  unit: string;
  /**
   * An unverified figure nudges the fit, but is no evidence of accuracy. A consulted one is kept from
   * the fit, but helped to choose a formula, so it counts with the fitted ones.
   */
  use: 'fitted' | 'consulted' | 'held out' | 'unverified';
  dependent?: keyof typeof DEPENDENCE;
  /** The chart's reading step: an error no larger than this meets any target. */
  step?: number;
  model(aircraft: Aircraft): number;
  /** Left out where no table holds the figure. */
  tables?(performance: Performance): number;
}

/** In the target's terms: per cent, or the figure's own unit. */
export function errorOf(figure: Figure, value: number): number {
  const { target, published, publishedHigh = published } = figure;
  const nearest = clamp(value, published, publishedHigh);
  return TARGETS[target].absolute ? value - nearest : 100 * (value / nearest - 1);
}

/** Only these count toward the totals. */
export const isEvidence = ({ use, dependent }: Figure): boolean =>
  use !== 'unverified' && !dependent;

export function meetsTarget(figure: Figure, value: number): boolean {
  const { below, above } = TARGETS[figure.target];
  const error = errorOf(figure, value);
  return (
    (error >= -below && error <= above) || Math.abs(value - figure.published) <= (figure.step ?? 0)
  );
}

export const rms = (errors: number[]): number => Math.hypot(...errors) / Math.sqrt(errors.length);
