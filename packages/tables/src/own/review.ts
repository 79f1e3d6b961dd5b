import { formatNumber } from '@turboprop/aero';
import {
  STORED_UNITS,
  type PerformanceData,
  type Quantity,
  type UnitPrefs,
} from '@turboprop/domain';
import { modelledCells } from './comparison.ts';
import { gridOf } from './contents.ts';
import { FIELDS, type FieldName } from './fields.ts';
import { pointsOf, showField, showPoint, strideOf, type Finding, type Grid } from './grid.ts';
import type { Imported } from './import-table.ts';
import { outOfOrder } from './rules.ts';
import { isPart, isTemperature, shapeOf, type Slot } from './slots.ts';
import { findTrendBreaks, upperMedian } from './trend.ts';

const MOST_CELLS_NAMED = 10;
/** A larger table was not typed by hand, and would take a phone many seconds to search. */
const MOST_CELLS_SEARCHED = 20_000;
const HOTTEST = { oatC: 65, isaDevC: 50 };

const SHORT_FIELD_PCT = 25;
const LOWEST_TOP_FT = 500;
const LIGHTEST_LOAD_LB = 9000;

const UNIT_SUSPECTS: Partial<Record<Quantity, string>> = {
  weight: 'lb or kg',
  runwayLength: 'ft or m',
  altitude: 'ft or m',
  fuelFlow: 'lb/h or kg/h, total or per engine',
  moment: 'Moment or Moment/100',
  percent: '% or, for torque, ft-lb',
};

/** How one figure of the pilot's table stands to the modelled one, over the cells both have. */
export interface Difference {
  name: FieldName;
  typicalPct: number;
  leastPct: number;
  greatestPct: number;
}

/** What the pilot should see of a table before relying on it. */
export interface Review {
  blanks: number;
  /** The modelled figure for each cell of the grid. */
  modelled: (number | null)[];
  differences: Difference[];
  findings: Finding[];
}

const caution = (message: string): Finding => ({ level: 'caution', message });

function differencesOf({ outputs, data }: Grid, modelled: Review['modelled']): Difference[] {
  return outputs.flatMap((name, output) => {
    const percents: number[] = [];
    for (let index = output; index < data.length; index += outputs.length) {
      const [own, model] = [data[index], modelled[index]];
      if (own != null && model != null && model > 0) percents.push((own / model - 1) * 100);
    }
    if (percents.length === 0) return [];
    const leastPct = percents.reduce((a, b) => Math.min(a, b));
    const greatestPct = percents.reduce((a, b) => Math.max(a, b));
    return [{ name, typicalPct: upperMedian(percents)!, leastPct, greatestPct }];
  });
}

function wrongUnit(name: FieldName, ratio: number): Finding[] {
  const { label, quantity } = FIELDS[name];
  // A manual may differ this much from the model. Manuals define runway lengths in several ways.
  const furthest = quantity === 'runwayLength' ? 2.2 : 1.6;
  if (ratio < furthest && ratio > 1 / furthest) return [];
  const suspects = UNIT_SUSPECTS[quantity];
  const times = formatNumber(ratio, { digits: 2 });
  return [
    caution(
      `${label} is about ${times} times the modelled figure. Check its unit${suspects ? `: ${suspects}` : ''}.`,
    ),
  ];
}

/** Manuals also print a takeoff distance on all engines, which is far shorter and easily taken for it. */
function allEngineDistance(differences: Difference[]): Finding[] {
  const field = differences.find(({ name }) => name === 'fieldLengthFt');
  if (!field || field.typicalPct > -SHORT_FIELD_PCT) return [];
  return [
    caution(
      `Field length is about ${formatNumber(-field.typicalPct)} % shorter than the modelled one. It must allow for an engine failure: check that this is not the takeoff distance on all engines.`,
    ),
  ];
}

function suspectAxes(grid: Grid, model: Grid, units: UnitPrefs): Finding[] {
  return grid.axes.flatMap(({ name, values }) => {
    const last = values[values.length - 1]!;
    if (isTemperature(name) && last > HOTTEST[name as keyof typeof HOTTEST]) {
      return [
        caution(
          `${FIELDS[name].label} reaches ${showField(name, last, units)}. Check its unit: °C or °F.`,
        ),
      ];
    }
    if (name === 'pressureAltitudeFt' && last > 0 && last < LOWEST_TOP_FT) {
      return [
        caution(
          `${FIELDS[name].label} reaches only ${showField(name, last, units)}. Type it in full, not in thousands or as a flight level.`,
        ),
      ];
    }
    const modelValues = model.axes.find((axis) => axis.name === name)?.values;
    if (FIELDS[name].quantity !== 'weight' || !modelValues) return [];
    return wrongUnit(name, last / modelValues[modelValues.length - 1]!);
  });
}

/** A wind or a slope with the opposite sign, or a row typed backwards, runs against the model. */
function reversedAxes({ axes, outputs, data }: Grid, modelled: Review['modelled']): Finding[] {
  return axes.flatMap(({ name, values }, axis) => {
    const stride = strideOf(axes, axis) * outputs.length;
    let together = 0;
    let ownSize = 0;
    let modelSize = 0;
    let level = 0;
    for (let index = 0; index < data.length; index += outputs.length) {
      if (Math.floor(index / stride) % values.length === values.length - 1) continue;
      const own = (data[index + stride] ?? NaN) - (data[index] ?? NaN);
      const model = (modelled[index + stride] ?? NaN) - (modelled[index] ?? NaN);
      if (Number.isNaN(own + model)) continue;
      together += own * Math.sign(model);
      ownSize += Math.abs(own);
      modelSize += Math.abs(model);
      level += Math.abs(modelled[index]!);
    }
    if (together >= -0.8 * ownSize || modelSize < 0.02 * level) return [];
    const [figure, input] = [FIELDS[outputs[0]!].label, FIELDS[name].label];
    return [
      caution(
        `${figure} changes with ${input} the opposite way to the modelled table. Check the sign and the order of ${input}.`,
      ),
    ];
  });
}

/** A mistyped axis value makes a line of its own, whose blanks shut off the lines on either side. */
function emptyLines({ axes, outputs, data }: Grid, units: UnitPrefs): Finding[] {
  return axes.flatMap(({ name, values }, axis) => {
    const stride = strideOf(axes, axis) * outputs.length;
    const filled = values.map(() => 0);
    data.forEach((cell, index) => {
      if (cell !== null) filled[Math.floor(index / stride) % values.length]!++;
    });
    return values
      .filter((_, at) => filled[at]! * 2 < Math.min(filled[at - 1] ?? 0, filled[at + 1] ?? 0))
      .slice(0, 3)
      .map((value) =>
        caution(
          `${FIELDS[name].label} ${showField(name, value, units)} is mostly blank, so the chart cannot be read on either side of it. If it is mistyped or not in your manual, correct or delete it.`,
        ),
      );
  });
}

function suspectCells(
  { grid, placeOf }: Pick<Imported, 'grid' | 'placeOf'>,
  units: UnitPrefs,
): Finding[] {
  const { axes, outputs, data } = grid;
  if (data.length > MOST_CELLS_SEARCHED) {
    return [caution('This table is too large to search for typing errors.')];
  }
  const points = pointsOf(axes);
  const where = (index: number) => {
    const place = placeOf(index);
    const point = showPoint(axes, points[Math.floor(index / outputs.length)]!, units);
    return place ? `${point} (${place})` : point;
  };
  const breaks = findTrendBreaks(grid, MOST_CELLS_NAMED).map(({ index, expected }) => {
    const name = outputs[index % outputs.length]!;
    const [typed, near] = [data[index]!, expected].map((value) => showField(name, value, units));
    return caution(
      `${FIELDS[name].label} ${typed} breaks the trend at ${where(index)}. The cells beside it suggest about ${near}.`,
    );
  });
  const swapped = outOfOrder(grid).slice(0, 3);
  const partlyBlank = data.findIndex(
    (cell, index) =>
      cell === null &&
      outputs.some((_, other) => data[index - (index % outputs.length) + other] !== null),
  );
  return [
    ...breaks,
    ...swapped.map(({ index, cause }) => caution(`${cause} at ${where(index)}.`)),
    ...(partlyBlank < 0
      ? []
      : [caution(`One figure is blank at ${where(partlyBlank)}, so none can be read there.`)]),
  ];
}

/** Manuals give the lowest corner as "11,000 lb or less", and a polygon has no "or less". */
function shortEnvelope({ kind }: Slot, { axes }: Grid, units: UnitPrefs): Finding[] {
  const lowest = axes[0]?.values[0];
  if (kind !== 'envelope' || lowest! <= LIGHTEST_LOAD_LB) return [];
  return [
    caution(
      `Any load under ${showField('weightLb', lowest!, units)} will be outside this envelope. If the manual says "or less", add a row for a weight below the empty weight.`,
    ),
  ];
}

function axisNotes({ kind }: Slot, { axes }: Grid, units: UnitPrefs): Finding[] {
  const has = (name: FieldName) =>
    axes.some((axis) => axis.name === name || (isTemperature(axis.name) && isTemperature(name)));
  const absent = shapeOf(kind).usualAxes.filter((name) => !has(name));
  return [
    ...absent.map((name): Finding => ({
      level: 'note',
      message: `There is no ${FIELDS[name].label} column, so these figures are used whatever it is.`,
    })),
    ...axes
      .filter(({ values }) => values.length === 1)
      .map(({ name, values }) =>
        caution(
          `The only ${FIELDS[name].label} is ${showField(name, values[0]!, units)}. Any other is outside charted data.`,
        ),
      ),
  ];
}

/** Compares a table with the modelled one, and points out likely typing errors. */
export function reviewTable(
  slot: Slot,
  { grid, findings = [], placeOf = () => undefined }: Pick<Imported, 'grid'> & Partial<Imported>,
  { airframe, tables }: PerformanceData,
  units: UnitPrefs = STORED_UNITS,
): Review {
  const model = gridOf({ ...airframe, tables }, slot)!;
  const modelled = modelledCells(grid, model);
  const differences = differencesOf(grid, modelled);
  const isModel =
    !isPart(slot.kind) &&
    grid.data.every((cell, index) => cell === null || cell === modelled[index]);
  const all = [
    ...(isModel
      ? [
          caution(
            'These are the modelled figures. In a set they will be labelled as those of your manual.',
          ),
        ]
      : []),
    ...suspectAxes(grid, model, units),
    ...differences.flatMap(({ name, typicalPct }) => wrongUnit(name, 1 + typicalPct / 100)),
    ...allEngineDistance(differences),
    ...reversedAxes(grid, modelled),
    ...emptyLines(grid, units),
    ...suspectCells({ grid, placeOf }, units),
    ...shortEnvelope(slot, grid, units),
    ...axisNotes(slot, grid, units),
    ...findings,
  ];
  return {
    blanks: grid.data.filter((cell) => cell === null).length,
    modelled,
    differences,
    findings: [
      ...all.filter(({ level }) => level === 'caution'),
      ...all.filter(({ level }) => level === 'note'),
    ],
  };
}
