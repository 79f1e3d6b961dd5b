import { scaleOf } from '@turboprop/aero';
import { cellParts } from '@turboprop/calculators';
import type { ReportTable, UnitPrefs } from '@turboprop/domain';
import type { ShownTable } from './wording.ts';

/** The navigation log with bare figures. Its last column, the fuel, has its unit in its title. */
export const showLog = ({ columns, rows }: ReportTable, units: UnitPrefs): ShownTable => ({
  columns: [...columns.slice(0, -1), `${columns.at(-1)}\n${scaleOf('weight', units).unit}`],
  rows: rows.map(({ cells, strong }) => ({
    cells: cells.map((cell) => cellParts(cell, units).value),
    strong,
  })),
});
