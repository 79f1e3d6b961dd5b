import { scaleOf } from '@turboprop/aero';
import {
  gravestFirst,
  invalid,
  isPaved,
  ok,
  STORED_UNITS,
  type Flag,
  type Result,
  type Surface,
  type TableKind,
  type UnitPrefs,
} from '@turboprop/domain';
import { sourceFlags, type Performance } from '@turboprop/tables';
import { decimalsOf, figure, row, type Answer, type Row, type RunwayBar } from './answer.ts';
import { usesAircraft, type Airfield, type Calculator } from './calculator.ts';
import { chartedRange, restateTemperature } from './charted-range.ts';
import type { Input, InputValue, InputValues } from './input.ts';
import { readInputs } from './read-inputs.ts';
import { createNotes, createWorksheet, newTrail, type Notes, type Trail } from './worksheet.ts';

export interface CalculateOptions {
  /** Needed by all but the flight tools and the converter. */
  performance?: Performance;
  /** For the wording of flags, refusals and the working. Figures stay in stored units. */
  units?: UnitPrefs;
  /** Build the working too. */
  explain?: boolean;
  airfield?: Airfield;
  /** What must be said of where the inputs came from, such as an old report. */
  flags?: Flag[];
}

export const NEEDS_VARIANT = invalid('variant: Must be A or B', 'variant');

function echo(input: Input, value: InputValue, units: UnitPrefs): Row[] {
  if (input.hidden) return [];
  if (input.type === 'switch') return [row(input.label, value ? 'On' : 'Off')];
  if (input.type === 'choice') {
    return [row(input.label, input.options.find((option) => option.value === value)!.label)];
  }
  if (typeof value !== 'number') return [row(input.label, 'Unknown')];
  const scale = scaleOf(input.quantity, units);
  const decimals = decimalsOf(scale.show(value), input.digits ?? 2);
  const digits = input.quantity === 'altimeter' ? scale.digits : decimals;
  return [row(input.label, figure(value, input.quantity, { digits, unit: input.unit }))];
}

/** No altimeter setting in ordinary weather moves the pressure altitude further from the field. */
export const SAME_FIELD_FT = 1500;

/** An airport's runways say nothing once the pilot has typed the altitude of some other place. */
function isAt({ elevationFt, pressureAltitudeFt }: InputValues, airfield?: Airfield): boolean {
  const typedFt = elevationFt ?? pressureAltitudeFt;
  const fieldFt = airfield?.airport.elevFt ?? undefined;
  if (typeof typedFt !== 'number' || fieldFt === undefined) return true;
  return Math.abs(typedFt - fieldFt) <= SAME_FIELD_FT;
}

function noteOtherPlace({ airport }: Airfield, notes: Notes): void {
  const message = `This altitude is not that of ${airport.icao}: check the figures filled in from it.`;
  notes.flag('caution', 'otherPlace', message);
}

/** The label of the airport among an answer's inputs. Saved results are read by it. */
export const FILLED_FROM = 'Filled from';

/** Names the airport, and labels what its data only estimates for as long as that is in use. */
function noteAirfield({ airport, runway }: Airfield, values: InputValues, notes: Notes): Row {
  if (!runway || !('runwayNorth' in values || 'surface' in values)) {
    return row(FILLED_FROM, airport.icao);
  }
  if (runway.headingEstimated && values.runwayHeadingDeg === runway.headingDeg) {
    notes.flag('caution', 'headingEstimated', 'The runway heading is estimated from its number.');
  }
  if (runway.surface === 'unknown' && 'surface' in values && isPaved(values.surface as Surface)) {
    notes.flag('caution', 'surfaceUnknown', 'The surface is unknown, and is taken as paved.');
  }
  return row(FILLED_FROM, `${airport.icao} runway ${runway.ident}`);
}

/** Whether an aircraft with tables of its own still got this kind of table from the model. */
const isBesideManual = (
  kind: TableKind | undefined,
  { charts }: Trail,
  performance?: Performance,
) =>
  Boolean(performance?.tableSet?.tables.length) &&
  [...charts].find(({ table }) => table.kind === kind)?.table.source.kind === 'modelled';

/** Checks the inputs, which are in stored units, and runs the calculator. */
export function calculate(
  calculator: Calculator,
  inputs: InputValues,
  options: CalculateOptions = {},
): Result<Answer> {
  const { performance, units = STORED_UNITS, explain } = options;
  const read = readInputs(calculator, inputs, units);
  if (!read.success) return read;
  const { values, used } = read.data;
  // The description has just vouched for the shape that its own function takes.
  const checked = values as never;

  const trail = newTrail(explain);
  const notes = createNotes(trail, units);
  if (!usesAircraft(calculator)) notes.cite(calculator.source);
  const airfield = isAt(values, options.airfield) ? options.airfield : undefined;
  if (options.airfield && !airfield) noteOtherPlace(options.airfield, notes);
  const filledFrom = airfield ? [noteAirfield(airfield, values, notes)] : [];
  const sheet = performance && createWorksheet(performance, trail, units);
  const solved = !usesAircraft(calculator)
    ? calculator.solve(checked, notes)
    : sheet
      ? calculator.solve(checked, sheet)
      : NEEDS_VARIANT;
  if (!solved.success) return restateTemperature(solved, calculator, read.data, performance, units);
  const { restsOn, ...findings } = solved.data;
  const charted = usesAircraft(calculator) ? calculator : undefined;
  const runwayEnds = airfield && sheet && charted?.ends?.(checked, sheet, airfield);

  const isRead = (input: Input) =>
    input.type !== 'number' ||
    !input.ifCharted ||
    chartedRange(calculator, input, values, performance) !== undefined;
  return ok({
    sections: [],
    ...findings,
    ...(runwayEnds && { runwayEnds }),
    ...(isBesideManual(restsOn ?? charted?.tables[0], trail, performance) && {
      besideManual: true,
    }),
    given: [
      ...filledFrom,
      ...used.filter(isRead).flatMap((input) => echo(input, values[input.name]!, units)),
    ],
    flags: gravestFirst([
      ...trail.flags,
      ...(options.flags ?? []),
      ...sourceFlags([...trail.charts]),
    ]),
    sources: [...trail.sources.keys()],
    modelled: [...trail.sources.values()].includes(true),
    ...(trail.working && { working: trail.working }),
  });
}

/** The airport's runway ends alone, for when the chosen one has no answer. */
export function compareRunwayEnds(
  calculator: Calculator,
  inputs: InputValues,
  { performance, units = STORED_UNITS, airfield }: CalculateOptions,
): RunwayBar[] | undefined {
  const read = readInputs(calculator, inputs, units);
  if (!read.success || !performance || !airfield || !usesAircraft(calculator)) return undefined;
  if (!isAt(read.data.values, airfield)) return undefined;
  const sheet = createWorksheet(performance, newTrail(), units);
  const ends = calculator.ends?.(read.data.values as never, sheet, airfield);
  return ends?.some(({ requiredFt }) => requiredFt !== null) ? ends : undefined;
}
