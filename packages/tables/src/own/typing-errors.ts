import { casToTas } from '@turboprop/aero';
import type { UnitPrefs } from '@turboprop/domain';
import { valueOf } from '../conditions.ts';
import { FIELDS } from './fields.ts';
import { caution, pointAt, showField, showPoint, type Finding, type Grid } from './grid.ts';
import { outOfOrder } from './rules.ts';
import { findTrendBreaks, upperMedian } from './trend.ts';

const MOST_CELLS_NAMED = 10;
/** A larger table was not typed by hand, and would take a phone many seconds to search. */
const MOST_CELLS_SEARCHED = 20_000;
/** An indicated airspeed has instrument and position errors, but none this large. */
const AIRSPEEDS_AGREE = 0.06;

export interface TypedGrid {
  grid: Grid;
  /** Where a figure stood in its file. One that stood nowhere was worked out from others. */
  placeOf?: (index: number) => string | undefined;
}

/** The true airspeed follows from the indicated one and the air. */
export function airspeedFindings({ axes, outputs, data }: Grid): Finding[] {
  const [tas, ias] = [outputs.indexOf('tasKt'), outputs.indexOf('iasKt')];
  if (tas < 0 || ias < 0) return [];
  const asTyped: number[] = [];
  const swapped: number[] = [];
  for (let start = 0; start < data.length; start += outputs.length) {
    const [trueKt, indicatedKt] = [data[start + tas], data[start + ias]];
    if (trueKt == null || indicatedKt == null) continue;
    const point = pointAt(axes, start / outputs.length);
    const at = Object.fromEntries(axes.map(({ name }, axis) => [name, point[axis]!]));
    const air = [at.pressureAltitudeFt!, valueOf('oatC', at)!] as const;
    asTyped.push(Math.abs(casToTas(indicatedKt, ...air) / trueKt - 1));
    swapped.push(Math.abs(casToTas(trueKt, ...air) / indicatedKt - 1));
  }
  const error = upperMedian(asTyped) ?? 0;
  if (error > AIRSPEEDS_AGREE / 2 && upperMedian(swapped)! * 3 < error) {
    return [
      caution(
        'True and indicated airspeed look swapped. At altitude the true airspeed is the greater.',
      ),
    ];
  }
  if (!(error > AIRSPEEDS_AGREE)) return [];
  return [
    caution(
      'True and indicated airspeed do not fit each other at these altitudes. Check the two columns.',
    ),
  ];
}

/** The cells that look mistyped. `modelled` excuses a kink that the aircraft really has. */
export function suspectCells(
  { grid, placeOf }: TypedGrid,
  modelled: Grid['data'],
  units: UnitPrefs,
): Finding[] {
  const { axes, outputs, data } = grid;
  const where = (index: number) => {
    const place = placeOf?.(index);
    const point = showPoint(axes, pointAt(axes, Math.floor(index / outputs.length)), units);
    return place ? `${point} (${place})` : point;
  };
  const isTyped = data.map(
    (cell, index) => cell === null || !placeOf || placeOf(index) !== undefined,
  );
  // A figure that is the model's own is no slip of the pilot's.
  const searched = data.filter(
    (cell, index) => cell !== null && isTyped[index] && cell !== modelled[index],
  ).length;
  if (searched > MOST_CELLS_SEARCHED)
    return [caution('This table is too large to search for typing errors.')];
  const breaks =
    searched === 0 ? [] : findTrendBreaks(grid, MOST_CELLS_NAMED, { modelled, isTyped });
  const partlyBlank = data.findIndex(
    (cell, index) =>
      cell === null &&
      outputs.some((_, other) => data[index - (index % outputs.length) + other] !== null),
  );
  return [
    ...breaks.map(({ index, expected }) => {
      const name = outputs[index % outputs.length]!;
      const [typed, near] = [data[index]!, expected].map((value) => showField(name, value, units));
      return `${FIELDS[name].label} ${typed} breaks the trend at ${where(index)}. The cells beside it suggest about ${near}.`;
    }),
    ...outOfOrder(grid)
      .slice(0, 3)
      .map(({ index, cause }) => `${cause} at ${where(index)}.`),
    ...(partlyBlank < 0
      ? []
      : [`One figure is blank at ${where(partlyBlank)}, so none can be read there.`]),
  ].map(caution);
}
