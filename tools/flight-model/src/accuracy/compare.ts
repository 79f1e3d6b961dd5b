import { loadBundledPerformance } from '@turboprop/bundled-data';
import type { Variant } from '@turboprop/domain';
import { createPerformance } from '@turboprop/tables';
import { AIRCRAFT } from '../aircraft/aircraft.ts';
import { errorOf, meetsTarget, type Figure } from '../evidence/figure.ts';

export interface Comparison extends Figure {
  variant: Variant;
  /** From the bundled tables, or from the model where no table holds the figure. */
  value: number;
  error: number;
  met: boolean;
}

export async function compare(variant: Variant, figures: Figure[]): Promise<Comparison[]> {
  const performance = createPerformance(await loadBundledPerformance(variant));
  return figures.map((figure) => {
    const value = figure.tables?.(performance) ?? figure.model(AIRCRAFT[variant]);
    return {
      ...figure,
      variant,
      value,
      error: errorOf(figure, value),
      met: meetsTarget(figure, value),
    };
  });
}
