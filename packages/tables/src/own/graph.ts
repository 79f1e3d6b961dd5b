import { formatNumber } from '@turboprop/aero';
import {
  invalid,
  ok,
  outsideChart,
  STORED_UNITS,
  type Airframe,
  type Result,
  type UnitPrefs,
} from '@turboprop/domain';
import type { Conditions } from '../conditions.ts';
import { valueOf } from '../conditions.ts';
import { createInterpolator } from '../interpolator.ts';
import { FIELDS, type FieldName } from './fields.ts';
import { MAX_CELLS, note, pointCount, pointsOf, showField, type Grid } from './grid.ts';
import {
  describePanel,
  followPanel,
  isGuidePanel,
  PANEL_ROLES,
  readPanel,
  type Panel,
  type PanelChoice,
} from './guide-panel.ts';
import type { Identity } from './identity.ts';
import { importTable, type Imported, type ImportOptions } from './import-table.ts';
import { openSheets, type TableFile } from './open-tables.ts';
import { TOO_MANY_CELLS, type Sheet } from './sheet.ts';
import { shapeOf } from './shapes.ts';
import { kindTitle, SLOT_KINDS, isPart, type SlotKind } from './slots.ts';
import { suspectCells } from './typing-errors.ts';

/** A manual's graph: a first panel that gives a figure, and panels of guide lines that carry it on. */
export interface Graph {
  file: TableFile;
  first: Imported;
  panels: Panel[];
  /** The figure that the last panel gives. */
  output: FieldName;
}

/** The kinds whose figures a graph can give: one, or a distance with its ground roll. */
export const GRAPH_KINDS = SLOT_KINDS.filter((kind) => {
  const { outputs, usualAxes } = shapeOf(kind);
  const figures = outputs.filter((name) => name !== 'groundRollFt');
  return !isPart(kind) && usualAxes.includes('oatC') && figures.length === 1;
});

/** What the panels after the first can be, for this kind of table. */
export const panelRolesOf = (kind: SlotKind) => {
  const { allowedAxes, outputs } = shapeOf(kind);
  return PANEL_ROLES.filter((role) =>
    role === 'obstacle'
      ? FIELDS[outputs[0]!].quantity === 'runwayLength'
      : allowedAxes.includes(role),
  );
};

export interface GraphOptions extends Omit<ImportOptions, 'shape'> {
  /** What the pilot says each panel is, by its place among the sheets. */
  choices?: Record<number, PanelChoice>;
}

/** Reads a graph's panels, given from left to right. */
export function readGraph(
  [firstSheet, ...sheets]: Sheet[],
  { kind, variant, selectors }: Identity,
  airframe: Pick<Airframe, 'fullTorqueFtLb'>,
  { assumed = STORED_UNITS, answers, choices = {} }: GraphOptions = {},
): Result<Graph> {
  if (!GRAPH_KINDS.includes(kind))
    return invalid(`${kindTitle(kind)} cannot be read from a graph. Import it as a table.`);
  if (!firstSheet || isGuidePanel(firstSheet)) {
    return invalid(
      'The first panel must be the one for altitude and temperature, with its headings.',
    );
  }
  const inPanel = (index: number, message: string) => invalid(`Panel ${index + 1}: ${message}`);
  const shape = shapeOf(kind);
  const output = shape.outputs.find((name) => name !== 'groundRollFt')!;
  const context = { assumed, fullTorqueFtLb: airframe.fullTorqueFtLb, engines: 2 };
  const panels: Panel[] = [];
  for (const [at, sheet] of sheets.entries()) {
    const panel = readPanel(sheet, output, panelRolesOf(kind), context, choices[at + 1]);
    if (!panel.success) return inPanel(at + 1, panel.error.message);
    if (panels.some(({ role }) => role === 'obstacle'))
      return inPanel(at, 'the obstacle panel comes last.');
    if (panels.some(({ role }) => role === panel.data.role))
      return inPanel(at + 1, 'an earlier panel is for the same thing.');
    panels.push(panel.data);
  }

  const file = openSheets([firstSheet], { kind, variant, ...selectors })[0]!.opened!;
  if (!file.success) return inPanel(0, file.error.message);
  const isOwn = (name: FieldName) => !panels.some(({ role }) => role === name);
  const hasObstacle = panels.some(({ role }) => role === 'obstacle');
  const figure = hasObstacle ? 'groundRollFt' : output;
  const first = importTable(file.data, airframe, {
    assumed,
    answers,
    shape: {
      ...shape,
      requiredAxes: shape.requiredAxes.filter(isOwn),
      allowedAxes: shape.allowedAxes.filter(isOwn),
      outputs: [figure],
      requiredOutputs: [figure],
    },
  });
  if (!first.success) return inPanel(0, first.error.message);
  return ok({ file: file.data, first: first.data, panels, output });
}

/** The figure after each panel. It stops short where the figure leaves a panel's guide lines. */
function trace(start: number, panels: Panel[], valueFor: (panel: Panel) => number): number[] {
  const figures = [start];
  for (const panel of panels) {
    const next = followPanel(panel, figures[figures.length - 1]!, valueFor(panel));
    if (next === undefined) break;
    figures.push(next);
  }
  return figures;
}

const obstacleFt = ({ values }: Panel) => values[values.length - 1]!;

export interface GraphStep {
  label: string;
  name: FieldName;
  value: number;
}

/** One case through the graph, panel by panel, as a pilot would trace it with a pencil. */
export function followGraph(
  { first, panels, output }: Graph,
  conditions: Conditions,
  units = STORED_UNITS,
): Result<GraphStep[]> {
  const { axes, outputs, data } = first.grid;
  const out: number[] = [];
  const read = createInterpolator(
    axes.map(({ values }) => values),
    1,
    data,
  );
  if (
    !read(
      axes.map(({ name }) => valueOf(name, conditions) ?? NaN),
      out,
    )
  ) {
    return outsideChart('The first panel has no line for these conditions.');
  }
  const valueFor = (panel: Panel) =>
    panel.role === 'obstacle' ? obstacleFt(panel) : (conditions[panel.role] ?? panel.reference);
  const figures = trace(out[0]!, panels, valueFor);
  if (figures.length <= panels.length)
    return outsideChart(`These conditions leave the guide lines of panel ${figures.length + 1}.`);
  return ok(
    figures.map((value, index) => {
      const panel = panels[index - 1];
      if (!panel)
        return {
          label: axes
            .map(({ name }) => showField(name, valueOf(name, conditions)!, units))
            .join(', '),
          name: outputs[0]!,
          value,
        };
      if (panel.role === 'obstacle')
        return { label: `Over ${formatNumber(valueFor(panel))} ft`, name: output, value };
      return {
        label: `${FIELDS[panel.role].label} ${showField(panel.role, valueFor(panel), units)}`,
        name: outputs[0]!,
        value,
      };
    }),
  );
}

/** The graph as one ordinary table, traced at every line of every panel. */
export function tableOfGraph(
  { file, first, panels, output }: Graph,
  units: UnitPrefs = STORED_UNITS,
): Result<Imported> {
  const shape = shapeOf(file.kind);
  const added = panels.flatMap(({ role, values }) =>
    role === 'obstacle' ? [] : [{ name: role, values }],
  );
  const axes: Grid['axes'] = [...first.grid.axes, ...added].sort(
    (a, b) => shape.allowedAxes.indexOf(a.name) - shape.allowedAxes.indexOf(b.name),
  );
  const hasRoll = panels.some(({ role }) => role === 'obstacle');
  const outputs = shape.outputs.filter((name) => name === output || hasRoll);
  if (pointCount(axes) * outputs.length > MAX_CELLS)
    return invalid(`${TOO_MANY_CELLS} Give the panels fewer columns.`);

  const placeOf = (name: string) => axes.findIndex((axis) => axis.name === name);
  const places = first.grid.axes.map(({ name }) => placeOf(name));
  const read = createInterpolator(
    first.grid.axes.map(({ values }) => values),
    1,
    first.grid.data,
  );
  const out: number[] = [];
  const data = pointsOf(axes).flatMap((point) => {
    const figures = read(
      places.map((place) => point[place]!),
      out,
    )
      ? trace(out[0]!, panels, (panel) =>
          panel.role === 'obstacle' ? obstacleFt(panel) : point[placeOf(panel.role)]!,
        )
      : [];
    const figureOf = (name: FieldName) =>
      figures[name === output ? panels.length : panels.length - 1]!;
    return outputs.map((name) =>
      figures.length > panels.length ? Number(figureOf(name).toPrecision(5)) : null,
    );
  });
  if (data.every((cell) => cell === null)) {
    return invalid(
      "No figure of the first panel meets the guide lines of the others. Check the panels' units.",
    );
  }

  const working = ['altitude and temperature', ...panels.map(describePanel)].map(
    (words, index) => `(${index + 1}) ${words}`,
  );
  const conditions = [
    ...first.grid.conditions,
    `Traced through a graph's panels, between the two nearest guide lines: ${working.join('; ')}`,
  ];
  const beyond = data.includes(null) && !first.grid.data.includes(null);
  return ok({
    grid: { ...first.grid, axes, outputs, data, conditions },
    findings: [
      ...suspectCells(first, [], units),
      ...first.findings,
      ...(beyond
        ? [note('Where a figure leaves the guide lines of a panel, the table is blank.')]
        : []),
    ],
    openUnits: [
      ...new Set([
        ...first.openUnits,
        ...(added.some(({ name }) => name === 'weightLb') ? (['weight'] as const) : []),
      ]),
    ],
    placeOf: () => undefined,
  });
}
