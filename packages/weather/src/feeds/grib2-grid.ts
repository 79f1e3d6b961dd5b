import { wrapDeg } from '@turboprop/aero';
import type { LatLon } from '@turboprop/domain';
import { GribError, signedAt } from './grib2-packing.ts';

/** A little over a global grid of 0.1°. */
const MAX_POINTS = 7_000_000;
const EDGE = 1e-6;

interface Grid {
  points: number;
  /** Bilinear. NaN outside the grid, or beside a missing value. */
  valueAt(values: Float32Array, point: LatLon): number;
}

/** Reads section 3 for a regular latitude and longitude grid (template 3.0). */
export function readGrid(section: DataView): Grid {
  const template = section.getUint16(12);
  if (template !== 0) throw new GribError(`grid template 3.${template} is not supported`);
  const columns = section.getUint32(30);
  const rows = section.getUint32(34);
  if (columns < 2 || rows < 2 || columns * rows > MAX_POINTS) {
    throw new GribError('its grid is irregular or too large');
  }
  const basicAngle = section.getUint32(38);
  const unitDeg =
    basicAngle === 0 || basicAngle === 0xffff_ffff ? 1e-6 : basicAngle / section.getUint32(42);
  const degrees = (offset: number) => signedAt(section, offset, 4) * unitDeg;
  const scan = section.getUint8(71);
  const eastward = scan & 0x80 ? -1 : 1;
  const byColumn = Boolean(scan & 0x20);
  const zigzag = Boolean(scan & 0x10);
  const [firstLat, firstLon] = [degrees(46), degrees(50)];
  const latStep = (degrees(55) - firstLat) / (rows - 1);
  const lonStep = (wrapDeg(eastward * (degrees(59) - firstLon)) || 360) / (columns - 1);
  const wraps = Math.abs(lonStep * columns - 360) < lonStep / 2;

  function indexOf(column: number, row: number): number {
    const [line, along, length] = byColumn ? [column, row, rows] : [row, column, columns];
    return line * length + (zigzag && line % 2 === 1 ? length - 1 - along : along);
  }

  return {
    points: columns * rows,
    valueAt(values, { lat, lon }) {
      const x = wrapDeg(eastward * (lon - firstLon)) / lonStep;
      const y = (lat - firstLat) / latStep;
      if (!(y > -EDGE && y < rows - 1 + EDGE) || (!wraps && x > columns - 1 + EDGE)) return NaN;
      const column = Math.min(Math.floor(x), columns - (wraps ? 1 : 2));
      const row = Math.min(Math.max(0, Math.floor(y)), rows - 2);
      const alongRow = (at: number) =>
        values[indexOf(column, at)]! * (1 - (x - column)) +
        values[indexOf((column + 1) % columns, at)]! * (x - column);
      return alongRow(row) * (1 - (y - row)) + alongRow(row + 1) * (y - row);
    },
  };
}
