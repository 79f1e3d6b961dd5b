import { readFileSync } from 'node:fs';
import { importTable, openTableFile } from '../own/index.ts';

/** The figures are invented. */
export const TAKEOFF_CSV = readFileSync(
  new URL('fixtures/takeoff-grid.csv', import.meta.url),
  'utf8',
);

export function read(text, chosen, assumed) {
  const file = openTableFile(text, chosen);
  return file.success ? importTable(file.data, { fullTorqueFtLb: 2000 }, assumed) : file;
}

export function gridFrom(...args) {
  const { data, error } = read(...args);
  if (error) throw new Error(error.message);
  return data.grid;
}
