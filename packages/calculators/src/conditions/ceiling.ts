import { outsideChart, type Result, type Selectors } from '@turboprop/domain';
import type { OutputOf, WorkingOptions } from '@turboprop/tables';
import { FIGURE } from '../core/figures.ts';
import type { Worksheet } from '../core/worksheet.ts';
import { exceeds } from './aircraft.ts';
import type { Air } from './atmosphere.ts';

type FlightTable = 'climb' | 'descent' | 'cruise' | 'holding';

/**
 * Reads a table of flight at altitude. The modelled ones keep a row of cells above the ceiling so
 * that they can be read right up to it, and it is the ceiling that ends them.
 */
export function readAloft<K extends FlightTable>(
  sheet: Worksheet,
  kind: K,
  selectors: Selectors,
  conditions: Air & { weightLb?: number },
  curve?: WorkingOptions,
): Result<Record<OutputOf<K>, number>> {
  const read = sheet.read(kind, selectors, conditions, curve);
  const offAnAxis = !read.success && read.error.kind === 'outsideChart' && read.error.input;
  if (offAnAxis || kind === 'descent' || !sheet.isModelled(kind, selectors)) return read;

  const oneEngine = selectors.mode === 'singleEngine';
  const ceiling = sheet
    .aside()
    .read(oneEngine ? 'singleEngineCeiling' : 'serviceCeiling', selectors, conditions);
  if (!ceiling.success) return ceiling;
  const max = ceiling.data.ceilingFt;
  if (!exceeds(conditions.pressureAltitudeFt, max)) return read;
  const given = sheet.show(FIGURE.altitude(conditions.pressureAltitudeFt));
  const name = oneEngine ? 'single-engine ceiling' : 'service ceiling';
  return outsideChart(
    `Pressure altitude is ${given}; the ${name} at this weight and temperature is ${sheet.show(FIGURE.ceiling(max))}.`,
    { input: 'pressureAltitudeFt', max },
  );
}
