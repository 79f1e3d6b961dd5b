import { fail, ok, type Failure, type Refusal, type Result } from '@turboprop/domain';
import type { Chart, ColumnName } from '@turboprop/tables';
import { figure } from '../core/answer.ts';
import { FIGURE } from '../core/figures.ts';
import type { Worksheet } from '../core/worksheet.ts';
import type { RunwayCase } from './runway-case.ts';

export const UNKNOWN_SLOPE_PCT = 1;

const chain = <const Kind extends string, const Output>(kind: Kind, output: Output, name: string) =>
  ({ output, name, slope: `${kind}Slope`, wind: `${kind}Wind` }) as const;

/** The tables of runway distances, each with the figure that its slope and wind tables correct. */
const CHAINS = {
  takeoff: chain('takeoff', 'fieldLengthFt', ''),
  takeoffDistance: chain('takeoffDistance', 'allEngineFt', 'all engines'),
  accelerateStop: chain('accelerateStop', 'accelerateStopFt', 'accelerate-stop'),
  accelerateGo: chain('accelerateGo', 'accelerateGoFt', 'accelerate-go'),
  landing: chain('landing', 'distanceFt', ''),
};
export type DistanceKind = keyof typeof CHAINS;

export interface Distance {
  /** As charted, before the slope and wind tables. */
  chartedFt: number;
  /** Left out where the table has no ground roll. */
  chartedRollFt?: number;
  /** On a dry, paved runway. */
  dryFt: number;
  distanceFt: number;
}

const axisOf = ({ table }: Chart, name: ColumnName) =>
  table.axes.find((axis) => axis.name === name);

/** A manual's graph may have the wind or the slope as an axis of the distance table itself. */
const hasOwn = (sheet: Worksheet, kind: DistanceKind, runway: RunwayCase, name: ColumnName) =>
  !sheet.isModelled(kind, runway) && Boolean(axisOf(sheet.chart(kind, runway), name));

export function chartedHeadwindKt(sheet: Worksheet, kind: DistanceKind, runway: RunwayCase) {
  const holder = hasOwn(sheet, kind, runway, 'headwindKt') ? kind : CHAINS[kind].wind;
  return axisOf(sheet.chart(holder, runway), 'headwindKt')?.values.at(-1) ?? Infinity;
}

function creditedHeadwindKt(sheet: Worksheet, kind: DistanceKind, runway: RunwayCase): number {
  const { headwindKt, capHeadwind } = runway;
  if (!capHeadwind || headwindKt <= 0) return headwindKt;
  const mostKt = chartedHeadwindKt(sheet, kind, runway);
  if (headwindKt <= mostKt) return headwindKt;
  const most = sheet.show(FIGURE.speed(mostKt));
  sheet.flag('note', 'headwindCapped', `Headwind is credited up to the charted maximum, ${most}.`);
  return mostKt;
}

const CAP_HINT = 'Less headwind is on the safe side, so the charted maximum may be used.';

/** Whether a refusal is of a headwind beyond the chart, which `capHeadwind` gets past. */
export const isStrongHeadwind = (error: Failure): boolean =>
  error.kind === 'outsideChart' && error.detail.endsWith(CAP_HINT);

/** A table's refusal of a distance or a wind, in the pilot's terms. */
function reword(sheet: Worksheet, refusal: Refusal, at: Point): Refusal {
  const { error } = refusal;
  if (error.kind !== 'outsideChart') return refusal;
  const { input, min = 0, max = Infinity } = error;
  if (input === 'referenceFt' && at.referenceFt > max) {
    const longest = sheet.show(FIGURE.runwayAvailable(max));
    return fail({ ...error, detail: `The distance needed is beyond the charted ${longest}.` });
  }
  if (input !== 'headwindKt') return refusal;
  if (at.headwindKt > max) return fail({ ...error, detail: `${error.detail} ${CAP_HINT}` });
  if (at.headwindKt >= 0) return refusal;
  const tailwind = sheet.show(figure(-at.headwindKt, 'speed', { round: 'up' }));
  const most = sheet.show(FIGURE.speed(Math.max(0, -min)));
  return fail({ ...error, detail: `Tailwind is ${tailwind}; the chart runs up to ${most}.` });
}

type Point = Record<
  'pressureAltitudeFt' | 'oatC' | 'weightLb' | 'slopePct' | 'headwindKt' | 'referenceFt',
  number
>;

const ALONG = {
  distance: { along: 'oatC' },
  slope: { along: 'slopePct' },
  wind: { along: 'headwindKt' },
} as const;

/** Moves `at.referenceFt` through one correction table, or refuses. */
function correct(
  sheet: Worksheet,
  kind: DistanceKind,
  cause: 'slope' | 'wind',
  runway: RunwayCase,
  at: Point,
): Refusal | undefined {
  const { along } = ALONG[cause];
  if (hasOwn(sheet, kind, runway, along)) return undefined;
  const table = CHAINS[kind][cause];
  // A correction of nothing still bounds the distance, but a modelled one must not bound a manual's.
  const idle = at[along] === 0;
  if (idle && sheet.isModelled(table, runway) && !sheet.isModelled(kind, runway)) return undefined;
  const corrected = (idle ? sheet.aside() : sheet).read(table, runway, at, ALONG[cause]);
  if (!corrected.success) return reword(sheet, corrected, at);
  if (!idle) at.referenceFt = corrected.data.correctedFt;
  return undefined;
}

/** Reads the distance, then corrects it for slope, for wind and for the surface. */
function onSlope(
  sheet: Worksheet,
  kind: DistanceKind,
  runway: RunwayCase,
  weightLb: number,
  slopePct: number,
): Result<Distance> {
  const { pressureAltitudeFt, oatC, surface } = runway;
  const headwindKt = creditedHeadwindKt(sheet, kind, runway);
  const at = { pressureAltitudeFt, oatC, weightLb, slopePct, headwindKt, referenceFt: 0 };
  const read = sheet.read(kind, runway, at, ALONG.distance);
  if (!read.success) return reword(sheet, read, at);
  const { output, name } = CHAINS[kind];
  const chartedFt = (at.referenceFt = read.data[output]);
  const slopeRefusal = correct(sheet, kind, 'slope', runway, at);
  const slopedFt = at.referenceFt;
  const refusal = slopeRefusal ?? correct(sheet, kind, 'wind', runway, at);
  if (refusal) return refusal;
  const dryFt = at.referenceFt;
  const distanceFt = dryFt * (surface?.factor ?? 1);

  if (distanceFt !== chartedFt) {
    sheet.step(name ? `Corrections to ${name}, in order` : 'Corrections, in order', () => {
      const charted = axisOf(sheet.chart(kind, runway), 'headwindKt')
        ? 'As charted'
        : 'Level, dry, no wind';
      const stages = [
        [charted, chartedFt],
        ['After slope', slopedFt],
        ['After wind', dryFt],
        [`${surface?.name}, × ${surface?.factor}`, distanceFt],
      ] as const;
      return stages
        .filter(([, ft], index) => ft !== stages[index - 1]?.[1])
        .map(([stage, ft]) => `${stage}: ${sheet.show(figure(ft, 'runwayLength'))}`)
        .join('\n');
    });
  }
  return ok({ chartedFt, chartedRollFt: read.data.groundRollFt, dryFt, distanceFt });
}

/** One distance with every correction. An unknown slope is the worse of uphill and downhill. */
export function readDistance(
  sheet: Worksheet,
  kind: DistanceKind,
  runway: RunwayCase,
  weightLb: number,
): Result<Distance> {
  if (runway.slopePct !== null) return onSlope(sheet, kind, runway, weightLb, runway.slopePct);
  const aside = sheet.aside();
  const up = onSlope(aside, kind, runway, weightLb, UNKNOWN_SLOPE_PCT);
  if (!up.success) return up;
  const down = onSlope(aside, kind, runway, weightLb, -UNKNOWN_SLOPE_PCT);
  if (!down.success) return down;
  const uphill = up.data.distanceFt >= down.data.distanceFt;
  if (sheet === aside) return uphill ? up : down;

  const taken = CHAINS[kind].name
    ? 'uphill or downhill is assumed, the worse case for each distance'
    : `${uphill ? 'uphill' : 'downhill'} is assumed, the worse case for ${runway.use}`;
  sheet.flag('caution', 'slopeUnknown', `Slope unknown: ${UNKNOWN_SLOPE_PCT} % ${taken}.`);
  return onSlope(sheet, kind, runway, weightLb, uphill ? UNKNOWN_SLOPE_PCT : -UNKNOWN_SLOPE_PCT);
}

/** The corrections are charted for the whole distance. Either way, this errs on the long side. */
export function groundRollFt(sheet: Worksheet, distance: Distance): number | null {
  const { chartedFt, chartedRollFt, distanceFt } = distance;
  if (chartedRollFt === undefined) return null;
  const addedFt = distanceFt - chartedFt;
  if (addedFt === 0) return chartedRollFt;
  const rollFt = addedFt > 0 ? chartedRollFt + addedFt : chartedRollFt * (distanceFt / chartedFt);
  sheet.step('Ground roll', () => {
    const [roll, before, after, result] = [chartedRollFt, chartedFt, distanceFt, rollFt].map((ft) =>
      sheet.show(figure(ft, 'runwayLength')),
    );
    return addedFt > 0
      ? `It takes the whole increase: ${roll} + ${after} − ${before} = ${result}`
      : `It shortens in proportion: ${roll} × ${after} ÷ ${before} = ${result}`;
  });
  return rollFt;
}
