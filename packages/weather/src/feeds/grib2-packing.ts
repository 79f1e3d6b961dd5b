/** GRIB2 data sections: simple packing (5.0), and complex packing with or without differencing. */

export class GribError extends Error {}

/** GRIB stores a negative number as a sign bit and a magnitude. */
export function signedAt(section: DataView, offset: number, bytes: 1 | 2 | 4): number {
  return bitReader(section, offset).signed(bytes * 8);
}

function bitReader(section: DataView, offset: number) {
  let position = offset * 8;
  const lastWord = section.byteLength - 4;
  const take = (width: number): number => {
    // Nearly every value lies within one 32-bit word.
    if (width > 0 && width <= 24 && position >>> 3 <= lastWord) {
      const word = section.getUint32(position >>> 3) << (position & 7);
      position += width;
      return word >>> (32 - width);
    }
    let value = 0;
    for (let left = width; left > 0;) {
      const free = 8 - (position & 7);
      const count = Math.min(free, left);
      const bits = (section.getUint8(position >>> 3) >> (free - count)) & ((1 << count) - 1);
      value = value * (1 << count) + bits;
      position += count;
      left -= count;
    }
    return value;
  };
  return {
    take,
    signed: (width: number): number => (take(1) ? -1 : 1) * take(width - 1),
    /** Each list is padded to a whole byte. */
    list(count: number, width: number): Float64Array {
      const values = new Float64Array(count);
      for (let at = 0; at < count; at++) values[at] = take(width);
      position = Math.ceil(position / 8) * 8;
      return values;
    },
  };
}

function unpackGroups(packing: DataView, data: DataView, values: Float64Array): void {
  const bits = bitReader(data, 5);
  const order = packing.getUint16(9) === 3 ? packing.getUint8(47) : 0;
  if (order > 2) throw new GribError(`differencing of order ${order} is not supported`);
  const descriptor = () => bits.signed(packing.getUint8(48) * 8);
  const firstValues = Array.from({ length: order }, descriptor);
  const leastDifference = order > 0 ? descriptor() : 0;

  const groupCount = packing.getUint32(31);
  if (groupCount > values.length) throw new GribError('it has more groups than points');
  const referenceWidth = packing.getUint8(19);
  const references = bits.list(groupCount, referenceWidth);
  const widths = bits.list(groupCount, packing.getUint8(36));
  const lengths = bits.list(groupCount, packing.getUint8(46));
  // The highest one or two codes of a group can stand for a missing value.
  const missingCodes = packing.getUint8(22);

  let at = 0;
  references.forEach((reference, group) => {
    const width = packing.getUint8(35) + widths[group]!;
    const length =
      group === groupCount - 1
        ? packing.getUint32(42)
        : packing.getUint32(37) + lengths[group]! * packing.getUint8(41);
    if (at + length > values.length) throw new GribError('its groups overrun the grid');
    const firstMissing = missingCodes ? 2 ** (width || referenceWidth) - missingCodes : Infinity;
    for (const end = at + length; at < end; at++) {
      const code = bits.take(width);
      values[at] = (width ? code : reference) >= firstMissing ? NaN : reference + code;
    }
  });
  if (at < values.length) throw new GribError('its groups do not fill the grid');
  if (order > 0) undoDifferences(values, firstValues, leastDifference);
}

function undoDifferences(values: Float64Array, firstValues: number[], least: number): void {
  let seen = 0;
  let last = 0;
  let beforeLast = 0;
  for (let at = 0; at < values.length; at++) {
    const difference = values[at]!;
    if (Number.isNaN(difference)) continue;
    const predicted = firstValues.length === 1 ? last : 2 * last - beforeLast;
    beforeLast = last;
    last = values[at] =
      seen < firstValues.length ? firstValues[seen++]! : predicted + difference + least;
  }
}

/** The values of one field, in scanning order. A missing one is NaN. */
export function unpack(
  points: number,
  packing: DataView,
  bitmap: DataView | undefined,
  data: DataView,
): Float32Array {
  const template = packing.getUint16(9);
  const count = packing.getUint32(5);
  if (bitmap ? count > points : count !== points)
    throw new GribError('its data do not fit its grid');
  const packed = new Float64Array(count);
  if (template === 0) packed.set(bitReader(data, 5).list(count, packing.getUint8(19)));
  else if (template === 2 || template === 3) unpackGroups(packing, data, packed);
  else throw new GribError(`packing template 5.${template} is not supported`);

  const reference = packing.getFloat32(11);
  const step = 2 ** signedAt(packing, 15, 2);
  const divisor = 10 ** signedAt(packing, 17, 2);
  const present = bitmap && bitReader(bitmap, 6);
  const values = new Float32Array(points);
  for (let at = 0, next = 0; at < points; at++) {
    const isPresent = (!present || present.take(1) === 1) && next < count;
    values[at] = isPresent ? (reference + packed[next++]! * step) / divisor : NaN;
  }
  return values;
}
