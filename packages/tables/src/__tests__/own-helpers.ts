import { readFileSync } from 'node:fs';
import { createChart } from '../index.ts';
import { identify, importTable, openTableFile, withGrid } from '../own/index.ts';

/** The figures are invented. */
export const TAKEOFF_CSV = readFileSync(
  new URL('fixtures/takeoff-grid.csv', import.meta.url),
  'utf8',
);

export function read(text, chosen, assumed, answers) {
  const file = openTableFile(text, chosen);
  return file.success
    ? importTable(file.data, { fullTorqueFtLb: 2000 }, { assumed, answers })
    : file;
}

export function gridFrom(...args) {
  const { data, error } = read(...args);
  if (error) throw new Error(error.message);
  return data.grid;
}

export function chartFrom(chosen, grid) {
  const set = { name: 'Manual', revision: '', variant: 'B', tables: [] };
  return createChart(withGrid(set, identify(chosen).data, grid).tables[0]);
}
