import { clamp } from '@turboprop/aero';
import { levenbergMarquardt } from 'ml-levenberg-marquardt';
import type { Aircraft, ParameterName, ParameterSet } from '../aircraft/aircraft.ts';
import { errorOf, TARGETS, type Figure } from '../evidence/figure.ts';

/** An unverified figure counts this many times less than a published one. */
const UNVERIFIED_DOUBT = 1.5;
/** Stands in for the miss of a trial aircraft that cannot fly a case at all. */
const WORST_MISS = 50;
const SIGNIFICANT_DIGITS = 4;

/** A figure's error, in units of the error that its target makes ordinary. */
function miss(figure: Figure, aircraft: Aircraft): number {
  const { below, above, rms } = TARGETS[figure.target];
  // Where a long distance is more tolerable than a short one, aim a little long.
  const aim = (above - below) / 4;
  const stepError = errorOf(figure, figure.published + (figure.step ?? 0));
  const ordinary = rms ?? Math.max(below, stepError) / 4;
  const doubt = figure.use === 'unverified' ? UNVERIFIED_DOUBT : 1;
  const scaled = (errorOf(figure, figure.model(aircraft)) - aim) / (ordinary * doubt);
  return Number.isNaN(scaled) ? WORST_MISS : clamp(scaled, -WORST_MISS, WORST_MISS);
}

/**
 * Least squares over every figure that is fitted or unverified. It starts from the middle of each
 * plausible range, never from the last fit, so the same figures always give the same values.
 */
export function fit(
  base: Aircraft,
  sheet: ParameterSet,
  figures: Figure[],
): Partial<Record<ParameterName, number>> {
  const free = Object.entries(sheet).flatMap(([name, { plausible }]) =>
    plausible
      ? {
          name,
          middle: (plausible[0] + plausible[1]) / 2,
          reach: (plausible[1] - plausible[0]) / 2,
        }
      : [],
  );
  const used = figures.filter(({ use }) => use === 'fitted' || use === 'unverified');
  // The search runs over offsets: any offset gives a value inside the plausible range.
  const valuesAt = (offsets: number[]) =>
    free.map(
      ({ name, middle, reach }, index) =>
        [name, middle + reach * Math.tanh(offsets[index]!)] as const,
    );
  const residuals = Array.from({ length: used.length + free.length }, (_, index) => index);

  const { parameterValues } = levenbergMarquardt(
    { x: residuals, y: residuals.map(() => 0) },
    (offsets) => {
      const aircraft = { ...base, ...Object.fromEntries(valuesAt(offsets)) };
      return (index) =>
        index < used.length ? miss(used[index]!, aircraft) : offsets[index - used.length]!;
    },
    {
      initialValues: free.map(() => 0),
      damping: 1000,
      dampingStepDown: 2,
      gradientDifference: 0.002,
      maxIterations: 80,
    },
  );
  return Object.fromEntries(
    valuesAt(parameterValues).map(([name, value]) => [
      name,
      Number(value.toPrecision(SIGNIFICANT_DIGITS)),
    ]),
  );
}
