import { planningWind, wrapDeg, wrapSignedDeg, type SurfaceWind } from '@turboprop/aero';
import { invalid, ok, type Result } from '@turboprop/domain';
import { decimalsOf, figure, row, type Row } from '../core/answer.ts';
import { FIGURE } from '../core/figures.ts';
import { choice, number, toggle, type Input, type InputValues } from '../core/input.ts';
import type { Notes, Worksheet } from '../core/worksheet.ts';
import { exceeds } from './aircraft.ts';

const NORTH = { magnetic: 'Magnetic', true: 'True' };
type North = keyof typeof NORTH;

export const COMPASS = { min: 0, max: 360 };
const WIND_SPEED = { min: 0, max: 200 };
const steady = (values: InputValues) => !values.windVariable;

const carried = <T extends Input>(input: T): T => ({ ...input, carry: `field.${input.name}` });

export const WIND_BY_DIRECTION: Input[] = [
  number('runwayHeadingDeg', 'Runway heading', 'angle', { ...COMPASS, when: steady }),
  choice('runwayNorth', 'Heading is', NORTH, { default: 'magnetic', when: steady }),
  number('windDirDeg', 'Wind from', 'angle', {
    ...COMPASS,
    when: steady,
    hint: 'ATIS winds are magnetic.',
  }),
  choice('windNorth', 'Wind is', NORTH, { default: 'magnetic', when: steady }),
  number('windKt', 'Wind speed', 'speed', WIND_SPEED),
  number('gustKt', 'Gust', 'speed', { ...WIND_SPEED, optional: true }),
  ...[
    number('sectorFromDeg', 'Varying from', 'angle'),
    number('sectorToDeg', 'Varying to', 'angle'),
  ].map((input) => ({ ...input, ...COMPASS, optional: true, rare: true, when: steady })),
  number('variationDeg', 'Magnetic variation', 'angle', {
    min: -180,
    max: 180,
    hint: 'East is positive, west negative',
    when: (values) => steady(values) && values.runwayNorth !== values.windNorth,
  }),
  toggle('windVariable', 'Variable direction (VRB)'),
].map(carried);

export interface WindByDirection {
  runwayHeadingDeg?: number;
  runwayNorth: North;
  windDirDeg?: number;
  windNorth: North;
  variationDeg?: number;
  windKt: number;
  gustKt?: number;
  sectorFromDeg?: number;
  sectorToDeg?: number;
  windVariable: boolean;
}

export interface RunwayWind {
  /** Negative is a tailwind. */
  headwindKt: number;
  /** Unknown when the wind was given as a component. */
  crosswindKt?: number;
}

/** A reported wind, which is true, as a calculator's inputs. */
export const trueWindInputs = ({
  windDirDeg,
  windKt,
  gustKt,
  sectorDeg,
}: Partial<SurfaceWind>) => ({
  windVariable: windDirDeg === 'VRB',
  windDirDeg: windDirDeg === 'VRB' ? undefined : windDirDeg,
  windNorth: 'true',
  windKt,
  gustKt,
  sectorFromDeg: sectorDeg?.[0],
  sectorToDeg: sectorDeg?.[1],
});

/** The runway heading from the same north as the wind. */
export function headingAsWind(inputs: WindByDirection): number {
  const { runwayHeadingDeg = 0, runwayNorth, windNorth, variationDeg = 0 } = inputs;
  if (runwayNorth === windNorth) return runwayHeadingDeg;
  return runwayHeadingDeg + (windNorth === 'true' ? variationDeg : -variationDeg);
}

/** The sum behind the components, with figures fine enough to carry into the wind table. */
function explainWind(inputs: WindByDirection, wind: Required<RunwayWind>, notes: Notes): string {
  const { windDirDeg = 0, windKt, gustKt, windNorth, runwayNorth, windVariable } = inputs;
  const fine = (kt: number) => notes.show(figure(Math.abs(kt), 'speed', { digits: 1 }));
  const degrees = (deg: number) => notes.show(figure(deg, 'angle', { digits: decimalsOf(deg, 1) }));
  const [along, across] = [wind.headwindKt, wind.crosswindKt].map(fine);
  const alongName = wind.headwindKt < 0 ? 'Tailwind' : 'Headwind';
  const headingDeg = wrapDeg(headingAsWind(inputs));
  const offDeg = Math.abs(wrapSignedDeg(windDirDeg - headingDeg));
  const peak = fine(gustKt ?? windKt);
  const sums =
    windVariable || inputs.sectorFromDeg !== undefined
      ? [`From its worst directions: ${alongName.toLowerCase()} ${along}, crosswind ${across}.`]
      : [
          `The wind is ${degrees(offDeg)} off the runway heading.`,
          wind.headwindKt < 0
            ? `Tailwind = ${peak} × cos ${degrees(180 - offDeg)} = ${along}`
            : `Headwind = ${fine(windKt)} × cos ${degrees(offDeg)} = ${along}`,
          `Crosswind = ${peak} × sin ${degrees(offDeg)} = ${across}`,
        ];
  return [
    runwayNorth !== windNorth &&
      !windVariable &&
      `With the variation, the runway heading is ${degrees(headingDeg)} ${windNorth}, as the wind is.`,
    ...sums,
    gustKt !== undefined && 'The gust counts for tailwind and crosswind, never for headwind.',
  ]
    .filter(Boolean)
    .join('\n');
}

export function runwayWindOf(inputs: WindByDirection, notes: Notes): Result<Required<RunwayWind>> {
  const { windDirDeg, windKt, gustKt, sectorFromDeg: from, sectorToDeg: to } = inputs;
  if (gustKt !== undefined && gustKt < windKt) {
    return invalid('The gust cannot be less than the wind speed', 'gustKt');
  }
  if ((from === undefined) !== (to === undefined)) {
    const missing = from === undefined ? 'sectorFromDeg' : 'sectorToDeg';
    return invalid('A varying wind needs both of its directions', missing);
  }
  const variable = inputs.windVariable || windDirDeg === undefined;
  const wind = planningWind(headingAsWind(inputs), {
    windDirDeg: variable ? 'VRB' : windDirDeg,
    windKt,
    gustKt,
    sectorDeg: from === undefined || to === undefined ? undefined : [from, to],
  });
  if (variable && (gustKt ?? windKt) > 0) {
    notes.flag('note', 'variableWind', 'A variable wind is taken as a full tailwind.');
  }
  notes.step('Wind components', () => explainWind(inputs, wind, notes));
  return ok(wind);
}

export function windRows({ headwindKt, crosswindKt }: RunwayWind): Row[] {
  const along =
    headwindKt < 0
      ? row('Tailwind', figure(-headwindKt, 'speed', { round: 'up' }))
      : row('Headwind', figure(headwindKt, 'speed', { round: 'down' }));
  if (crosswindKt === undefined) return [along];
  return [along, row('Crosswind', figure(crosswindKt, 'speed', { round: 'up' }))];
}

export const exceedsCrosswind = ({ airframe }: Worksheet, { crosswindKt = 0 }: RunwayWind) =>
  exceeds(crosswindKt, airframe.demonstratedCrosswindKt ?? Infinity);

/** The wind's components, with the crosswind against the demonstrated one. */
export function runwayWindRows(sheet: Worksheet, wind: RunwayWind): Row[] {
  const [along, across] = windRows(wind) as [Row, Row?];
  const mostKt = sheet.airframe.demonstratedCrosswindKt;
  if (!across || mostKt === undefined) return windRows(wind);
  const above = exceedsCrosswind(sheet, wind);
  const note = `${above ? 'Above' : 'Within'} the demonstrated ${sheet.show(FIGURE.speed(mostKt))}`;
  return [along, { ...across, note, level: above ? 'caution' : undefined }];
}

/** A demonstrated crosswind is no limitation, so it is amber. */
export function checkCrosswind(sheet: Worksheet, wind: RunwayWind): void {
  if (!exceedsCrosswind(sheet, wind)) return;
  const given = sheet.show(windRows(wind)[1]!.cell);
  const most = sheet.show(FIGURE.speed(sheet.airframe.demonstratedCrosswindKt!));
  sheet.flag(
    'caution',
    'crosswind',
    `The crosswind of ${given} is above the demonstrated ${most}.`,
  );
}

/** "Headwind 10 kt, crosswind 6 kt". */
export const describeWind = (wind: RunwayWind, notes: Notes): string =>
  windRows(wind)
    .map(({ label, cell }, index) => `${index ? label.toLowerCase() : label} ${notes.show(cell)}`)
    .join(', ');
