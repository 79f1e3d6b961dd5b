import { formatNumber } from '@turboprop/aero';
import {
  STORED_UNITS,
  type Airframe,
  type PerformanceData,
  type Quantity,
  type UnitPrefs,
} from '@turboprop/domain';
import { unlikelyLimits } from '../airframe-checks.ts';
import { modelledCells } from './comparison.ts';
import { gridOf, withGrid, type Contents } from './contents.ts';
import { coverageFindings } from './coverage.ts';
import { FIELDS, type FieldName } from './fields.ts';
import { caution, note, showField, strideOf, type Finding, type Grid } from './grid.ts';
import type { Imported } from './import-table.ts';
import { isTemperature, shapeOf } from './shapes.ts';
import { isPart, type Slot } from './slots.ts';
import { upperMedian } from './trend.ts';
import { airspeedFindings, suspectCells } from './typing-errors.ts';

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
      // Only the direction counts, so that one mistyped cell cannot outweigh the rest.
      together += Math.sign(own) * model;
      ownSize += Math.abs(Math.sign(own) * model);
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

function unlikelyParts(slot: Slot, grid: Grid, airframe: Airframe, units: UnitPrefs): Finding[] {
  if (!isPart(slot.kind)) return [];
  const blank = { name: '', revision: '', variant: airframe.variant, tables: [] };
  const parts: Contents = withGrid(blank, slot, grid);
  return unlikelyLimits(parts, airframe, units).map(caution);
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
      .map(({ name, values, useFirstBelow }) => {
        const only = `The only ${FIELDS[name].label} is ${showField(name, values[0]!, units)}.`;
        return useFirstBelow
          ? note(`${only} It serves for any below it.`)
          : caution(
              `${only} Any other is outside charted data, unless the manual has a note for it.`,
            );
      }),
  ];
}

/** Compares a table with the modelled one, and points out likely typing errors. */
export function reviewTable(
  slot: Slot,
  { grid, findings = [], placeOf }: Pick<Imported, 'grid'> & Partial<Imported>,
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
    ...airspeedFindings(grid),
    ...unlikelyParts(slot, grid, airframe, units),
    ...coverageFindings(grid, modelled, units),
    ...suspectCells({ grid, placeOf }, modelled, units),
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
