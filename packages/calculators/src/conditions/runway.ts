import {
  MAX_RUNWAY_FACTOR,
  SURFACE_NAMES,
  TAKEOFF_RULE_NAMES,
  type RunwayCondition,
  type RunwayUse,
  type TakeoffRule,
} from '@turboprop/domain';
import { choice, either, group, number, toggle, type InputValues } from '../core/input.ts';
import { WIND_BY_DIRECTION, type WindByDirection } from './surface-wind.ts';

/** Left out, it is the aircraft's own. */
export const TAKEOFF_RULE = choice('takeoffRule', 'Runway rule', TAKEOFF_RULE_NAMES, {
  optional: true,
  hidden: true,
});

export const LANDING_FACTOR = number('landingFactor', 'Landing factor', 'number', {
  min: 1,
  max: MAX_RUNWAY_FACTOR,
  digits: 2,
  optional: true,
  hint: "Blank uses the aircraft's. 1.67 is 60 % of the runway.",
  carry: 'landing.factor',
});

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
    choice('surface', 'Surface', SURFACE_NAMES, { default: 'dry', carry: 'field.surface', when }),
    number('conditionCode', 'Runway condition code', 'number', {
      among: { values: [6, 5, 4, 3, 2, 1, 0], word: 'Code' },
      optional: true,
      carry: 'field.conditionCode',
      when,
    }),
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

export type RunwayInputs = ({ headwindKt: number } | WindByDirection) &
  RunwayCondition & {
    slopePct: number | null;
    runwayLengthFt?: number;
    capHeadwind: boolean;
    takeoffRule?: TakeoffRule;
    landingFactor?: number;
  };
