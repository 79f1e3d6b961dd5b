import { formatCount, formatQuantity } from '@turboprop/aero';
import {
  CLIMB_BOUNDS,
  invalid,
  MAX_OBSTACLES,
  ok,
  type ClimbRequirement,
  type Obstacle,
  type Result,
  type UnitPrefs,
} from '@turboprop/domain';
import { choice, group, isGiven, number, type Input, type InputValues } from '../core/input.ts';

const NUMBERS = Array.from({ length: MAX_OBSTACLES }, (_, index) => index + 1);
const heightName = (n: number) => `obstacle${n}HeightFt` as const;
const distanceName = (n: number) => `obstacle${n}DistanceFt` as const;

const hasGradient = (values: InputValues) => isGiven(values.requiredFtPerNm);
const hasObstacle = (values: InputValues, n: number) =>
  isGiven(values[heightName(n)]) || isGiven(values[distanceName(n)]);

function obstacleInputs(n: number): Input[] {
  // A form always offers one pair of fields more than is filled.
  const when = (values: InputValues) =>
    n === 1 || hasObstacle(values, n - 1) || hasObstacle(values, n);
  const hint = (text: string) => (n === 1 ? text : undefined);
  return [
    number(heightName(n), `Obstacle ${n} height`, 'altitude', {
      positive: true,
      max: CLIMB_BOUNDS.heightFt,
      optional: true,
      hint: hint('Above the departure end'),
      when,
    }),
    number(distanceName(n), `Obstacle ${n} distance`, 'runwayLength', {
      min: 0,
      max: CLIMB_BOUNDS.distanceFt,
      optional: true,
      hint: hint('Past the departure end'),
      when,
    }),
  ];
}

const GRADIENT: Input[] = [
  number('requiredFtPerNm', 'Required gradient', 'climbGradient', {
    positive: true,
    max: CLIMB_BOUNDS.ftPerNm,
    anySize: true,
    optional: true,
    hint: 'From the departure procedure',
  }),
  number('requiredToFt', 'Up to altitude', 'altitude', {
    positive: true,
    max: CLIMB_BOUNDS.toAltitudeFt,
    optional: true,
    hint: 'Above sea level',
  }),
  choice(
    'requiredEngines',
    'Meet the gradient on',
    { one: 'One engine', all: 'Both engines' },
    { default: 'one', when: hasGradient },
  ),
];

const carried = (input: Input): Input => ({ ...input, carry: `climb.${input.name}` });

export const CLIMB_GROUPS = [
  group('Departure gradient', ...GRADIENT.map(carried)),
  group('Obstacles', ...NUMBERS.flatMap(obstacleInputs).map(carried)),
];

export type ClimbInputs = {
  requiredFtPerNm?: number;
  requiredToFt?: number;
  requiredEngines?: 'one' | 'all';
} & Partial<Record<ReturnType<typeof heightName | typeof distanceName>, number>>;

/** A requirement as a calculator's inputs. Every name is present, so that it also clears a form. */
export const climbInputs = (climb: ClimbRequirement | undefined): InputValues => ({
  requiredFtPerNm: climb?.gradient?.ftPerNm,
  requiredToFt: climb?.gradient?.toAltitudeFt,
  requiredEngines: climb?.gradient?.engines ?? 'one',
  ...Object.fromEntries(
    NUMBERS.flatMap((n) => [
      [heightName(n), climb?.obstacles[n - 1]?.heightFt],
      [distanceName(n), climb?.obstacles[n - 1]?.distanceFt],
    ]),
  ),
});

/** The requirement that checked inputs give, if any. `fieldFt` is the airfield's elevation. */
export function climbRequirementOf(
  given: ClimbInputs | InputValues,
  fieldFt = -Infinity,
): Result<ClimbRequirement | undefined> {
  const inputs = given as ClimbInputs;
  const { requiredFtPerNm: ftPerNm, requiredToFt: toAltitudeFt, requiredEngines = 'one' } = inputs;
  if (toAltitudeFt !== undefined && ftPerNm === undefined) {
    return invalid('Enter the gradient that is required up to this altitude', 'requiredFtPerNm');
  }
  if (toAltitudeFt !== undefined && toAltitudeFt <= fieldFt) {
    return invalid('This altitude must be above the airfield', 'requiredToFt');
  }
  const obstacles: Obstacle[] = [];
  for (const n of NUMBERS) {
    const [heightFt, distanceFt] = [inputs[heightName(n)], inputs[distanceName(n)]];
    if (heightFt !== undefined && distanceFt !== undefined)
      obstacles.push({ heightFt, distanceFt });
    else if (heightFt !== distanceFt) {
      const missing = heightFt === undefined ? heightName(n) : distanceName(n);
      return invalid('An obstacle needs both its height and its distance', missing);
    }
  }
  if (ftPerNm === undefined) return ok(obstacles.length > 0 ? { obstacles } : undefined);
  return ok({ gradient: { ftPerNm, toAltitudeFt, engines: requiredEngines }, obstacles });
}

/** "465 ft/nm to 10,000 ft on one engine; 2 obstacles". */
export function describeClimb({ gradient, obstacles }: ClimbRequirement, units: UnitPrefs): string {
  const required = gradient && [
    formatQuantity(gradient.ftPerNm, 'climbGradient', units),
    gradient.toAltitudeFt && `to ${formatQuantity(gradient.toAltitudeFt, 'altitude', units)}`,
    gradient.engines === 'one' ? 'on one engine' : 'on both engines',
  ];
  return [
    required?.filter(Boolean).join(' '),
    obstacles.length > 0 && formatCount(obstacles.length, 'obstacle', 'obstacles'),
  ]
    .filter(Boolean)
    .join('; ');
}
