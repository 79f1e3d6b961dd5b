import { isaDeviationC } from '@turboprop/aero';
import type { Entries, Entry } from './entries.ts';
import { strideOf, type Grid } from './grid.ts';
import { isTemperature, type Shape } from './shapes.ts';

/** A manual rounds the OAT of each ISA page to a whole degree. */
const SAME_PAGE_C = 1.1;

const countApart = (values: Iterable<number>, gap: number): number =>
  [...new Set(values)]
    .sort((a, b) => a - b)
    .filter((value, index, all) => index === 0 || value - all[index - 1]! > gap).length;

/** Pages are nearly always for a multiple of 5 °C. */
function pageDeviation(deviationC: number): number {
  const usual = Math.round(deviationC / 5) * 5;
  return (Math.abs(usual - deviationC) <= SAME_PAGE_C ? usual : Math.round(deviationC)) + 0;
}

/**
 * Pages for ISA−10, ISA and ISA+10 that were typed by their OAT column line up by ISA deviation,
 * and are read that way between altitudes. Each figure stays at exactly the OAT that it was given for.
 */
export function alignedByIsa(read: Entries, { allowedAxes }: Shape): Entries | undefined {
  const [altitude, oat] = [read.axes.indexOf('pressureAltitudeFt'), read.axes.indexOf('oatC')];
  if (altitude < 0 || oat < 0 || !allowedAxes.includes('isaDevC')) return undefined;
  const byAltitude = new Map<number, Set<number>>();
  for (const { point } of read.entries) {
    const oats = byAltitude.get(point[altitude]!) ?? new Set();
    byAltitude.set(point[altitude]!, oats.add(point[oat]!));
  }
  const lines = [...byAltitude].map(([ft, oats]) =>
    [...oats].map((c) => [c, isaDeviationC(ft, c)] as const),
  );
  const longest = Math.max(...lines.map(({ length }) => length));
  const pairs = lines.flat();
  const isAligned =
    countApart(
      pairs.map(([, deviation]) => deviation),
      SAME_PAGE_C,
    ) === longest &&
    countApart(
      pairs.map(([c]) => c),
      0,
    ) > longest;
  if (!isAligned) return undefined;
  const at = (entry: Entry, deviationC: number): Entry => ({
    ...entry,
    point: entry.point.map((value, axis) => (axis === oat ? deviationC : value)),
  });
  const axes = read.axes.map((name) => (name === 'oatC' ? 'isaDevC' : name));
  // With one page there is nothing to read along, so its rounded OATs are one deviation.
  if (longest === 1) {
    const entries = read.entries.map((entry) => at(entry, pageDeviation(pairs[0]![1])));
    return { ...read, axes, entries };
  }
  const entries = read.entries.map((entry) =>
    at(entry, isaDeviationC(entry.point[altitude]!, entry.point[oat]!)),
  );
  // Rounding puts the ISA+10 page at +9.6, so the outermost pages reach to their whole degree.
  const edges = [Math.min, Math.max].flatMap((outermost) => {
    const ends = new Set(lines.map((line) => outermost(...line.map(([, deviation]) => deviation))));
    const end = outermost(...ends);
    const edge = outermost(end, Math.round(end) + 0);
    const isShort = (deviation: number) =>
      ends.has(deviation) && deviation !== edge && Math.abs(deviation - end) <= SAME_PAGE_C;
    return entries.filter(({ point }) => isShort(point[oat]!)).map((entry) => at(entry, edge));
  });
  return { ...read, axes, entries: [...entries, ...edges] };
}

/**
 * Where an altitude has no row at all for a temperature that others have, reads it between that
 * altitude's own temperatures. A blank that was typed stays, and no line is extended past its ends.
 * Returns the number of cells filled.
 */
export function fillAlongAltitudes(
  { axes, outputs, data }: Pick<Grid, 'axes' | 'outputs' | 'data'>,
  isTyped: (index: number) => boolean,
): number {
  const altitude = axes.findIndex(({ name }) => name === 'pressureAltitudeFt');
  const temperature = axes.findIndex(({ name }) => isTemperature(name));
  if (altitude < 0 || temperature < 0) return 0;
  const { values } = axes[temperature]!;
  const strides = axes.map((_, axis) => strideOf(axes, axis) * outputs.length);
  const stepOf = (index: number, axis: number) =>
    Math.floor(index / strides[axis]!) % axes[axis]!.values.length;
  const charted = axes[altitude]!.values.map(() => new Set<number>());
  data.forEach(
    (_, index) =>
      isTyped(index) && charted[stepOf(index, altitude)]!.add(stepOf(index, temperature)),
  );
  if (charted.every(({ size }) => size === values.length)) return 0;

  const stride = strides[temperature]!;
  let filled = 0;
  for (let first = 0; first < data.length; first++) {
    if (stepOf(first, temperature) !== 0) continue;
    const own = [...charted[stepOf(first, altitude)]!].sort((a, b) => a - b);
    own.slice(1).forEach((high, at) => {
      const low = own[at]!;
      const [from, to] = [data[first + low * stride], data[first + high * stride]];
      if (from == null || to == null) return;
      for (let step = low + 1; step < high; step++, filled++) {
        const share = (values[step]! - values[low]!) / (values[high]! - values[low]!);
        data[first + step * stride] = Number((from + share * (to - from)).toPrecision(7));
      }
    });
  }
  return filled;
}
