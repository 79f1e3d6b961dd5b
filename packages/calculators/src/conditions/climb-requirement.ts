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

const OBSTACLES = Array.from({ length: MAX_OBSTACLES }, (_, index) => ({
  height: `obstacle${index + 1}HeightFt` as const,
  distance: `obstacle${index + 1}DistanceFt` as const,
}));
type ObstacleNames = (typeof OBSTACLES)[number];

const hasGradient = (values: InputValues) => isGiven(values.requiredFtPerNm);
const hasObstacle = (values: InputValues, { height, distance }: ObstacleNames) =>
  isGiven(values[height]) || isGiven(values[distance]);

function obstacleInputs(names: ObstacleNames, index: number): Input[] {
  const before = OBSTACLES[index - 1];
  // A form always offers one pair of fields more than is filled.
  const when = (values: InputValues) =>
    !before || hasObstacle(values, before) || hasObstacle(values, names);
  const hint = (text: string) => (before ? undefined : text);
  return [
    number(names.height, `Obstacle ${index + 1} height`, 'altitude', {
      positive: true,
      max: CLIMB_BOUNDS.heightFt,
      optional: true,
      hint: hint('Above the departure end'),
      when,
    }),
    number(names.distance, `Obstacle ${index + 1} distance`, 'runwayLength', {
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
  group('Obstacles', ...OBSTACLES.flatMap(obstacleInputs).map(carried)),
];

export type ClimbInputs = {
  requiredFtPerNm?: number;
  requiredToFt?: number;
  requiredEngines?: 'one' | 'all';
} & Partial<Record<ObstacleNames[keyof ObstacleNames], number>>;

/** A requirement as a calculator's inputs. Every name is present, so that it also clears a form. */
export function climbInputs(climb: ClimbRequirement | undefined): InputValues {
  const inputs: InputValues = {
    requiredFtPerNm: climb?.gradient?.ftPerNm,
    requiredToFt: climb?.gradient?.toAltitudeFt,
    requiredEngines: climb?.gradient?.engines ?? 'one',
  };
  OBSTACLES.forEach(({ height, distance }, index) => {
    inputs[height] = climb?.obstacles[index]?.heightFt;
    inputs[distance] = climb?.obstacles[index]?.distanceFt;
  });
  return inputs;
}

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
  for (const { height, distance } of OBSTACLES) {
    const [heightFt, distanceFt] = [inputs[height], inputs[distance]];
    if (heightFt !== undefined && distanceFt !== undefined)
      obstacles.push({ heightFt, distanceFt });
    else if (heightFt !== distanceFt) {
      const missing = heightFt === undefined ? height : distance;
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
