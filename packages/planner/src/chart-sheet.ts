import { isaTempC } from '@turboprop/aero';
import type { PerfTable } from '@turboprop/domain';
import type { Chart } from '@turboprop/tables';

/** One output over a patch, exactly: at a fixed altitude a table's cell is bilinear. */
export interface Surface {
  isaDevC: number;
  weightLb: number;
  value: number;
  perDeg: number;
  perLb: number;
  perDegLb: number;
}

/** A rectangle of temperature and weight, all of it charted, with no grid line inside. */
export interface Patch<Output extends string> {
  coldestC: number;
  warmestC: number;
  lightestLb: number;
  heaviestLb: number;
  surfaces: Record<Output, Surface>;
  /** Axes on which the manual's note stands in for a value below the chart. */
  heldAxes: string[];
}

/** A chart at one altitude. It answers wherever `chart.lookUp` does, and nowhere else. */
type ChartSheet<Output extends string> = (
  isaDevC: number,
  weightLb: number,
) => Patch<Output> | undefined;

export function valueOn(surface: Surface, isaDevC: number, weightLb: number): number {
  const deg = isaDevC - surface.isaDevC;
  const lb = weightLb - surface.weightLb;
  return surface.value + deg * surface.perDeg + lb * (surface.perLb + deg * surface.perDegLb);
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

function createSheet<Output extends string>(
  chart: Chart<Output>,
  pressureAltitudeFt: number,
): ChartSheet<Output> {
  const { table } = chart;
  const fromOat = linesOf(table, 'oatC').map((oatC) => oatC - isaTempC(pressureAltitudeFt));
  const deviations = closed([...linesOf(table, 'isaDevC'), ...fromOat], 1e3);
  const weights = closed(linesOf(table, 'weightLb'), 1e6);
  const patches = new Map<number, Patch<Output> | undefined>();

  function patchOf(coldestC: number, warmestC: number, lightestLb: number, heaviestLb: number) {
    const read = (isaDevC: number, weightLb: number) => {
      const reading = chart.lookUp({ pressureAltitudeFt, isaDevC, weightLb });
      return reading.success ? reading.data : undefined;
    };
    const degrees = warmestC - coldestC;
    const pounds = heaviestLb - lightestLb;
    const origin = read(coldestC, lightestLb);
    const warm = origin && (degrees ? read(warmestC, lightestLb) : origin);
    const heavy = warm && (pounds ? read(coldestC, heaviestLb) : origin);
    const both = heavy && (!degrees ? heavy : !pounds ? warm : read(warmestC, heaviestLb));
    if (!origin || !warm || !heavy || !both) return undefined;
    const surfaces = {} as Record<Output, Surface>;
    for (const name of Object.keys(origin.values) as Output[]) {
      const value = origin.values[name];
      const lightRise = warm.values[name] - value;
      const heavyRise = both.values[name] - heavy.values[name];
      surfaces[name] = {
        isaDevC: coldestC,
        weightLb: lightestLb,
        value,
        perDeg: lightRise / (degrees || 1),
        perLb: (heavy.values[name] - value) / (pounds || 1),
        perDegLb: (heavyRise - lightRise) / (degrees * pounds || 1),
      };
    }
    return { coldestC, warmestC, lightestLb, heaviestLb, surfaces, heldAxes: origin.heldAxes };
  }

  return (isaDevC, weightLb) => {
    const across = slotOf(deviations, isaDevC);
    const down = slotOf(weights, weightLb);
    const key = across * 2 * weights.length + down;
    const known = patches.get(key);
    if (known) return known;
    if (!patches.has(key)) {
      const [cold, warm] = [deviations[across >> 1]!, deviations[(across + 1) >> 1]!];
      const [light, heavy] = [weights[down >> 1]!, weights[(down + 1) >> 1]!];
      patches.set(key, patchOf(cold, warm, light, heavy));
    }
    // Beside a blank or an edge, the chart itself has the last word.
    return patches.get(key) ?? patchOf(isaDevC, isaDevC, weightLb, weightLb);
  };
}

const sheetsByChart = new WeakMap<Chart, Map<number, ChartSheet<string>>>();

/** A chart's sheets by altitude. Each patch is read from the chart once, on first use. */
export function sheetsOf<Output extends string>(
  chart: Chart<Output>,
): (altitudeFt: number) => ChartSheet<Output> {
  const sheets = sheetsByChart.get(chart) ?? new Map<number, ChartSheet<string>>();
  sheetsByChart.set(chart, sheets);
  return (altitudeFt) => {
    let sheet = sheets.get(altitudeFt);
    if (!sheet) sheets.set(altitudeFt, (sheet = createSheet(chart, altitudeFt)));
    return sheet;
  };
}
