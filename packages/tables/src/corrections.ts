import { formatNumber } from '@turboprop/aero';
import {
  CORRECTION_NAMES,
  type CorrectionName,
  type Corrections,
  type PerfTable,
  type TableKind,
} from '@turboprop/domain';
import { COLUMNS, type ColumnName } from './columns.ts';

interface Rule {
  label: string;
  unit: '%' | 'kt';
  touches(kind: TableKind, output: ColumnName): boolean;
}

/** The slope and wind tables start from a distance that is already corrected. */
const isRunwayDistance = (output: ColumnName) =>
  COLUMNS[output].quantity === 'runwayLength' && output !== 'correctedFt';

/** No figure is touched by two of these. */
export const CORRECTIONS: Record<CorrectionName, Rule> = {
  cruiseSpeedPct: {
    label: 'Cruise speed',
    unit: '%',
    touches: (kind, output) => kind === 'cruise' && COLUMNS[output].quantity === 'speed',
  },
  fuelFlowPct: {
    label: 'Fuel flow',
    unit: '%',
    touches: (_, output) => output === 'fuelFlowLbPerHr',
  },
  climbPct: {
    label: 'Climb time, fuel and distance',
    unit: '%',
    touches: (kind) => kind === 'climb' || kind === 'climbRate',
  },
  takeoffPct: {
    label: 'Takeoff distances',
    unit: '%',
    touches: (kind, output) => !kind.startsWith('landing') && isRunwayDistance(output),
  },
  landingPct: {
    label: 'Landing distances',
    unit: '%',
    touches: (kind, output) => kind.startsWith('landing') && isRunwayDistance(output),
  },
  vrefKt: { label: 'VREF', unit: 'kt', touches: (_, output) => output === 'vrefKt' },
};

/** "+3 %". */
export const correctionAmount = (name: CorrectionName, by: number): string =>
  `${formatNumber(by, { digits: Number.isInteger(by) ? 0 : 1, signed: true })} ${CORRECTIONS[name].unit}`;

/** "Fuel flow +3 %". */
export const describeCorrection = (name: CorrectionName, by: number): string =>
  `${CORRECTIONS[name].label} ${correctionAmount(name, by)}`;

/** A correction that bears on a table. */
export interface TableCorrection {
  words: string;
  /** False when it is for the modelled tables only, and this one is the manual's. */
  applied: boolean;
}

function adjust(name: CorrectionName, by: number, output: ColumnName, cell: number): number {
  if (CORRECTIONS[name].unit === 'kt') return cell + by;
  const factor = 1 + by / 100;
  // A climb that takes longer is a slower one, and a descent on the chart is never made milder.
  return output !== 'rateFpm' ? cell * factor : cell > 0 ? cell / factor : cell;
}

/** The table as this aircraft flies it, and the corrections that bear on it. */
export function correctTable(
  table: PerfTable,
  corrections: Corrections = {},
): { table: PerfTable; corrections: TableCorrection[] } {
  const outputs = table.outputs.map(({ name }) => name as ColumnName);
  const bearing: TableCorrection[] = [];
  let { data, conditions } = table;
  for (const name of CORRECTION_NAMES) {
    const { by, onOwnTables } = corrections[name] ?? {};
    const touched = outputs.map((output) => CORRECTIONS[name].touches(table.kind, output));
    if (!by || !touched.includes(true)) continue;
    const words = describeCorrection(name, by);
    const applied = Boolean(onOwnTables) || table.source.kind === 'modelled';
    bearing.push({ words, applied });
    if (!applied) continue;
    conditions = [...conditions, `With this aircraft's correction: ${words}`];
    data = data.map((cell, index) => {
      const output = index % outputs.length;
      return cell === null || !touched[output] ? cell : adjust(name, by, outputs[output]!, cell);
    });
  }
  return { table: { ...table, data, conditions }, corrections: bearing };
}
