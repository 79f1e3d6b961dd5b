import { DAY_MS, HOUR_MS, MINUTE_MS } from '@turboprop/aero';
import { invalid, ok, type LatLon, type Result } from '@turboprop/domain';
import { readGrid } from './grib2-grid.ts';
import { GribError, signedAt, unpack } from './grib2-packing.ts';

/** One wind component (m/s) or the temperature (K) on one pressure level. Times are in ms. */
export interface GribField {
  name: 'u' | 'v' | 't';
  pressurePa: number;
  basedOn: number;
  validAt: number;
  /** The memory that its values take. */
  bytes: number;
  /** NaN where the field has no value. */
  valueAt(point: LatLon): number;
}

/** By category and number, in the discipline of meteorology. */
const NAMES: Record<string, GribField['name']> = { '2/2': 'u', '2/3': 'v', '0/0': 't' };
const TIME_UNITS_MS: Record<number, number> = {
  0: MINUTE_MS,
  1: HOUR_MS,
  2: DAY_MS,
  10: 3 * HOUR_MS,
  11: 6 * HOUR_MS,
  12: 12 * HOUR_MS,
};
const PRESSURE_LEVEL = 100;
/** 100 hPa is about 53,000 ft. */
const LEAST_PRESSURE_PA = 10_000;
const NO_BITMAP = 255;
/** Four bytes each once unpacked, and a small file can claim any number. */
const MAX_VALUES = 100_000_000;
const MAGIC = 0x47_52_49_42;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const isGrib = (bytes: Uint8Array): boolean =>
  bytes.length >= 4 && viewOf(bytes).getUint32(0) === MAGIC;

function describe(
  identity: DataView,
  product: DataView,
): Omit<GribField, 'bytes' | 'valueAt'> | undefined {
  const name = NAMES[`${product.getUint8(9)}/${product.getUint8(10)}`];
  if (!name || product.getUint16(7) !== 0 || product.getUint8(22) !== PRESSURE_LEVEL)
    return undefined;
  const pressurePa = product.getUint32(24) / 10 ** signedAt(product, 23, 1);
  const unitMs = TIME_UNITS_MS[product.getUint8(17)];
  if (!unitMs || pressurePa < LEAST_PRESSURE_PA) return undefined;
  const [month = 0, ...rest] = [14, 15, 16, 17].map((offset) => identity.getUint8(offset));
  const basedOn = Date.UTC(identity.getUint16(12), month - 1, ...rest);
  return { name, pressurePa, basedOn, validAt: basedOn + signedAt(product, 18, 4) * unitMs };
}

/** A message can hold several fields: each section stands until another of its number comes. */
function* fieldsOf(message: Uint8Array, budget: { values: number }): Generator<GribField> {
  const sections: DataView[] = [];
  const section = (number: number) => {
    if (!sections[number]) throw new GribError(`section ${number} is missing`);
    return sections[number];
  };
  let bitmap: DataView | undefined;
  for (let at = 16; at < message.length - 4;) {
    const length = viewOf(message).getUint32(at);
    const current = viewOf(message.subarray(at, at + length));
    const number = current.getUint8(4);
    sections[number] = current;
    at += length;
    if (number === 6 && current.getUint8(5) === 0) bitmap = current;
    const field = number === 7 && describe(section(1), section(4));
    if (!field) continue;
    const grid = readGrid(section(3));
    if ((budget.values -= grid.points) < 0) {
      throw new GribError(`it holds more than ${MAX_VALUES / 1e6} million winds and temperatures`);
    }
    const masked = section(6).getUint8(5) !== NO_BITMAP;
    const values = unpack(grid.points, section(5), masked ? bitmap : undefined, current);
    yield { ...field, bytes: values.byteLength, valueAt: (point) => grid.valueAt(values, point) };
  }
}

/** Reads the winds and temperatures on pressure levels in a GRIB2 file, and skips the rest. */
export function readGrib2(bytes: Uint8Array): Result<GribField[]> {
  const fields: GribField[] = [];
  const budget = { values: MAX_VALUES };
  try {
    for (let rest = bytes; isGrib(rest);) {
      if (rest[7] !== 2) throw new GribError(`edition ${rest[7]} is not supported`);
      const length = Number(viewOf(rest).getBigUint64(8));
      if (length < 16 || length > rest.length) throw new GribError('it is cut short');
      if (rest[6] === 0) fields.push(...fieldsOf(rest.subarray(0, length), budget));
      rest = rest.subarray(length);
    }
  } catch (error) {
    // A DataView throws a RangeError on a read past the end of its section.
    if (!(error instanceof GribError || error instanceof RangeError)) throw error;
    const cause = error instanceof GribError ? error.message : 'a section is cut short';
    return invalid(`The GRIB file cannot be read: ${cause}`);
  }
  return fields.length > 0
    ? ok(fields)
    : invalid('The GRIB file holds no winds on pressure levels');
}
