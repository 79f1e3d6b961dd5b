import { isaTempC } from '@turboprop/aero';
import type { PerfTable } from '@turboprop/domain';
import type { Chart } from '@turboprop/tables';
import { LEVEL_STEP_FT } from './wind-column.ts';

/**
 * A range of temperature and weight at one altitude, all of it charted, with no grid line inside.
 * A table is bilinear there, so four terms give each output exactly.
 */
export interface Patch {
  coldestC: number;
  warmestC: number;
  lightestLb: number;
  heaviestLb: number;
  /** For each output in turn: the constant, and the terms in degrees, in pounds and in both. */
  terms: number[];
  /** Axes on which the manual's note stands in for a value below the chart. */
  heldAxes: string[] | undefined;
}

export function valueOn(
  { terms }: Patch,
  output: number,
  isaDevC: number,
  weightLb: number,
): number {
  const at = output * 4;
  return (
    terms[at]! + terms[at + 1]! * isaDevC + (terms[at + 2]! + terms[at + 3]! * isaDevC) * weightLb
  );
}

/** It answers wherever `chart.lookUp` does, and nowhere else. */
export type PatchReader = (
  altitudeFt: number,
  isaDevC: number,
  weightLb: number,
) => Patch | undefined;

/** A chart at one altitude: its grid lines of temperature, and the patches read so far. */
interface ChartSheet {
  deviations: number[];
  patches: Map<number, Patch | null>;
  last: Patch | undefined;
}

/** Every value of an input at which the table bends or ends. */
const linesOf = ({ axes, bounds }: PerfTable, name: string): number[] => [
  ...axes.flatMap((axis) => (axis.name === name ? axis.values : [])),
  ...bounds
    .flatMap((bound) => (bound.name === name ? [bound.min, bound.max] : []))
    .filter((edge) => edge !== undefined),
];

/** Past its own lines a table is flat or refuses, so two far lines close the grid. */
const closed = (lines: number[], far: number): number[] =>
  [...new Set([-far, ...lines, far])].sort((a, b) => a - b);

/** Counts lines and the gaps between them together: 2i is on line i, and 2i + 1 just past it. */
function slotOf(lines: readonly number[], value: number): number {
  let line = 0;
  while (lines[line + 1]! <= value) line++;
  return value === lines[line] ? 2 * line : 2 * line + 1;
}

/** A point on a grid line has a patch of its own, so the patches beside it stop this far short. */
const HAIR = 1e-9;

function createPatchReader(chart: Chart, outputs: readonly string[]): PatchReader {
  const { table } = chart;
  const read = chart.reader(['pressureAltitudeFt', 'isaDevC', 'weightLb']);
  const places = outputs.map((name) => table.outputs.findIndex((output) => output.name === name));
  const hasNotes = table.axes.some((axis) => axis.useFirstBelow);
  const oats = linesOf(table, 'oatC');
  const deviations = closed(linesOf(table, 'isaDevC'), 1e3);
  const weights = closed(linesOf(table, 'weightLb'), 1e6);
  const sameAtAllAltitudes = oats.length + linesOf(table, 'pressureAltitudeFt').length === 0;
  const levelSheets: ChartSheet[] = [];
  const otherSheets = new Map<number, ChartSheet>();
  const point = [0.5, 0.5, 0.5];
  const [origin, warm, heavy, both] = [[0.5], [0.5], [0.5], [0.5]];

  function readCorner(isaDevC: number, weightLb: number, out: number[]): boolean {
    point[1] = isaDevC;
    point[2] = weightLb;
    return read(point, out);
  }

  function patchOf(
    altitudeFt: number,
    coldC: number,
    warmC: number,
    lightLb: number,
    heavyLb: number,
  ) {
    point[0] = altitudeFt;
    const charted =
      readCorner(coldC, lightLb, origin) &&
      readCorner(warmC, lightLb, warm) &&
      readCorner(coldC, heavyLb, heavy) &&
      readCorner(warmC, heavyLb, both);
    if (!charted) return undefined;
    const degrees = warmC - coldC;
    const pounds = heavyLb - lightLb;
    const terms: number[] = [];
    for (let output = 0; output < places.length; output++) {
      const place = places[output]!;
      const value = origin[place]!;
      const lightRise = warm[place]! - value;
      const perDegLb = (both[place]! - heavy[place]! - lightRise) / (degrees * pounds || 1);
      const perDeg = lightRise / (degrees || 1) - perDegLb * lightLb;
      const perLb = (heavy[place]! - value) / (pounds || 1) - perDegLb * coldC;
      terms.push(
        value - perDeg * coldC - (perLb + perDegLb * coldC) * lightLb,
        perDeg,
        perLb,
        perDegLb,
      );
    }
    const noted =
      hasNotes &&
      chart.lookUp({ pressureAltitudeFt: altitudeFt, isaDevC: coldC, weightLb: lightLb });
    return {
      coldestC: degrees ? coldC + HAIR : coldC,
      warmestC: degrees ? warmC - HAIR : warmC,
      lightestLb: pounds ? lightLb + HAIR : lightLb,
      heaviestLb: pounds ? heavyLb - HAIR : heavyLb,
      terms,
      heldAxes:
        noted && noted.success && noted.data.heldAxes.length ? noted.data.heldAxes : undefined,
    };
  }

  function sheetAt(altitudeFt: number, level: number): ChartSheet {
    const known = otherSheets.get(altitudeFt);
    if (known) return known;
    const fromOats = oats.map((oatC) => oatC - isaTempC(altitudeFt));
    const sheet = {
      deviations: oats.length ? closed([...deviations, ...fromOats], 1e3) : deviations,
      patches: new Map(),
      last: undefined,
    };
    if (level >= 0) levelSheets[level] = sheet;
    else otherSheets.set(altitudeFt, sheet);
    return sheet;
  }

  return (altitudeFt, isaDevC, weightLb) => {
    const levels = sameAtAllAltitudes ? 0 : altitudeFt / LEVEL_STEP_FT;
    const level = (levels | 0) === levels ? levels | 0 : -1;
    const sheet = (level >= 0 && levelSheets[level]) || sheetAt(altitudeFt, level);
    const { last } = sheet;
    if (
      last &&
      isaDevC >= last.coldestC &&
      isaDevC <= last.warmestC &&
      weightLb >= last.lightestLb &&
      weightLb <= last.heaviestLb
    ) {
      return last;
    }
    const { deviations: lines, patches } = sheet;
    const across = slotOf(lines, isaDevC);
    const down = slotOf(weights, weightLb);
    const key = across * 2 * weights.length + down;
    let patch = patches.get(key);
    if (patch === undefined) {
      const coldC = lines[across >> 1]!;
      const warmC = lines[(across + 1) >> 1]!;
      patch =
        patchOf(altitudeFt, coldC, warmC, weights[down >> 1]!, weights[(down + 1) >> 1]!) ?? null;
      patches.set(key, patch);
    }
    // Beside a blank or an edge, the chart itself has the last word.
    return (sheet.last = patch ?? patchOf(altitudeFt, isaDevC, isaDevC, weightLb, weightLb));
  };
}

const readers = new WeakMap<Chart, PatchReader>();

/** Each patch is read from the chart once, on first use. A chart is always asked for the same outputs. */
export function patchesOf<Output extends string>(
  chart: Chart<Output>,
  outputs: readonly Output[],
): PatchReader {
  let reader = readers.get(chart);
  if (!reader) readers.set(chart, (reader = createPatchReader(chart, outputs)));
  return reader;
}
