import { invalid, type Refusal } from '@turboprop/domain';
import { ORDERED_LIMITS } from '../airframe-checks.ts';
import { FIELDS, type FieldName } from './fields.ts';
import { strideOf } from './grid.ts';
import type { ReadGrid } from './read-grid.ts';
import { isPart, kindTitle, type Part, type SlotKind } from './slots.ts';

/** Pairs of figures in one row, of which the first can never be the greater. */
const ORDERED_PAIRS: [FieldName, FieldName][] = [
  ['v1Kt', 'vrKt'],
  ['vrKt', 'v2Kt'],
  ['groundRollFt', 'distanceFt'],
  ['forwardIn', 'aftIn'],
  ['groundRollFt', 'allEngineFt'],
  ...ORDERED_LIMITS,
];

/** Each figure that is greater than one that it cannot exceed. */
export function outOfOrder({ outputs, data }: Pick<ReadGrid, 'outputs' | 'data'>) {
  const found: { index: number; cause: string }[] = [];
  for (const [lesser, greater] of ORDERED_PAIRS) {
    const [a, b] = [outputs.indexOf(lesser), outputs.indexOf(greater)];
    if (a < 0 || b < 0) continue;
    for (let start = 0; start < data.length; start += outputs.length) {
      if ((data[start + a] ?? -Infinity) <= (data[start + b] ?? Infinity)) continue;
      const cause = `${FIELDS[lesser].label} is greater than ${FIELDS[greater].label}`;
      found.push({ index: start + a, cause });
    }
  }
  return found;
}

/** A chart may have gaps and oddities. A limit may not. */
function checkPart(part: Part, grid: ReadGrid): Refusal | undefined {
  const { axes, data, placeOf } = grid;
  const title = kindTitle(part);
  if (axes[0] && axes[0].values.length < 2)
    return invalid(`${title}: at least two rows are needed.`);
  const blank = data.indexOf(null);
  if (blank >= 0) return invalid(`${title}: ${placeOf(blank) ?? 'a cell'} must not be blank.`);
  const [wrong] = outOfOrder(grid);
  return wrong && invalid(`${title}: in ${placeOf(wrong.index)}, ${wrong.cause}.`);
}

/** A segment is its top less its bottom, so a total that falls would give fuel and time back. */
function checkTotals({ axes, outputs, data, placeOf }: ReadGrid): Refusal | undefined {
  // The altitude is the first axis of both tables.
  const stride = strideOf(axes, 0) * outputs.length;
  const lastFilled: number[] = [];
  for (const [index, total] of data.entries()) {
    if (total === null) continue;
    const below = lastFilled[index % stride];
    if (below !== undefined && total < data[below]!) {
      const { label } = FIELDS[outputs[index % outputs.length]!];
      return invalid(
        `${label} in ${placeOf(index)} is less than at a lower altitude, in ${placeOf(below)}. The figures must be totals from the lowest altitude.`,
      );
    }
    lastFilled[index % stride] = index;
  }
  return undefined;
}

/** Refuses figures that each could be right, but not together. */
export function checkRules(kind: SlotKind, grid: ReadGrid): Refusal | undefined {
  if (isPart(kind)) return checkPart(kind, grid);
  return kind === 'climb' || kind === 'descent' ? checkTotals(grid) : undefined;
}
