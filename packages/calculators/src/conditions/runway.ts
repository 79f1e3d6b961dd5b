import { ok, outsideChart, type Result, type RunwayUse } from '@turboprop/domain';
import { choice, either, group, number, toggle, type InputValues } from '../core/input.ts';
import type { Notes } from '../core/worksheet.ts';
import {
  runwayWindOf,
  WIND_BY_DIRECTION,
  type RunwayWind,
  type WindByDirection,
} from './surface-wind.ts';

const SURFACES = { dry: 'Dry', wet: 'Wet', contaminated: 'Contaminated', unpaved: 'Unpaved' };

/** The distance for landing can be shorter, so the two never carry over to each other. */
export const lengthInput = (use: RunwayUse) =>
  number('runwayLengthFt', `Runway for ${use}`, 'runwayLength', {
    positive: true,
    max: 30_000,
    optional: true,
    carry: `${use}.length`,
  });

/** `when` says whether the wind and the state of the runway matter. */
export const runwayGroups = (
  lengths: ReturnType<typeof lengthInput>[],
  when?: (values: InputValues) => boolean,
) => [
  group(
    'Runway',
    ...lengths,
    number('slopePct', 'Slope', 'percent', {
      default: 0,
      unknowable: true,
      digits: 2,
      hint: 'Uphill is +. Blank if unknown.',
      carry: 'field.slope',
      when,
    }),
    choice('surface', 'Surface', SURFACES, { default: 'dry', carry: 'field.surface', when }),
  ),
  group(
    'Wind',
    either(
      'windWay',
      'Wind given as',
      {
        component: [
          'Component',
          number('headwindKt', 'Headwind', 'speed', {
            default: 0,
            hint: 'Negative is a tailwind.',
            carry: 'field.headwind',
          }),
        ],
        direction: ['Direction', ...WIND_BY_DIRECTION],
      },
      { carry: 'field.windWay', when },
    ),
    toggle('capHeadwind', 'Use the charted maximum headwind', { hidden: true }),
  ),
];

export type RunwayInputs = ({ headwindKt: number } | WindByDirection) & {
  slopePct: number | null;
  surface: keyof typeof SURFACES;
  runwayLengthFt?: number;
  capHeadwind: boolean;
};

export interface RunwayState extends RunwayWind {
  /** Null is unknown. */
  slopePct: number | null;
  wet: boolean;
  availableFt?: number;
  /** Credit no more than the charted headwind, instead of refusing a stronger one. */
  capHeadwind: boolean;
}

export function runwayOf(inputs: RunwayInputs, notes: Notes): Result<RunwayState> {
  const { slopePct, surface, runwayLengthFt, capHeadwind } = inputs;
  if (surface !== 'dry' && surface !== 'wet') {
    return outsideChart(`The runway is ${surface}; the charts are for dry or wet paved runways.`, {
      input: 'surface',
    });
  }
  const wind =
    'headwindKt' in inputs ? ok({ headwindKt: inputs.headwindKt }) : runwayWindOf(inputs, notes);
  if (!wind.success) return wind;
  const wet = surface === 'wet';
  return ok({ ...wind.data, slopePct, wet, availableFt: runwayLengthFt, capHeadwind });
}
