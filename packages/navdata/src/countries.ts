import { clamp } from '@turboprop/aero';
import type { LatLon } from '@turboprop/domain';
import rows from './countries.json';

// Rows of square cells from 90° N. "FR878 CH931" names each run and the column at which it begins.
const CELLS_PER_DEG = rows.length / 180;
const NOWHERE = '--';

/** The ISO code of the country or territory at a place, its waters included, to within about 10 nm. */
export function countryAt({ lat, lon }: LatLon): string | undefined {
  const row = rows[clamp(Math.floor((90 - lat) * CELLS_PER_DEG), 0, rows.length - 1)]!;
  const column = (lon + 180) * CELLS_PER_DEG;
  let code = NOWHERE;
  for (const run of row.split(' ')) {
    if (Number(run.slice(2)) > column) break;
    code = run.slice(0, 2);
  }
  return code === NOWHERE ? undefined : code;
}
