import type { Quantity } from '@turboprop/domain';
import { LIMIT_LABELS } from '../airframe-checks.ts';
import { COLUMNS } from '../columns.ts';

const field = (label: string, quantity: Quantity) => ({ label, quantity });

/** Every column that a file may have: those of the tables, and those of the loading data. */
export const FIELDS = {
  ...COLUMNS,
  forwardIn: field('Forward limit', 'arm'),
  aftIn: field('Aft limit', 'arm'),
  momentLbIn: field('Moment', 'moment'),
  rampLb: field(LIMIT_LABELS.rampLb, 'weight'),
  takeoffLb: field(LIMIT_LABELS.takeoffLb, 'weight'),
  landingLb: field(LIMIT_LABELS.landingLb, 'weight'),
  zeroFuelLb: field(LIMIT_LABELS.zeroFuelLb, 'weight'),
  usableFuelLb: field(LIMIT_LABELS.usableFuelLb, 'weight'),
};

export type FieldName = keyof typeof FIELDS;

const overObstacle = (own: string) =>
  ['', own, 'distance', 'total', 'total distance'].flatMap((name) =>
    ['over 50 ft', 'from 50 ft', 'to 50 ft', 'over 50 ft obstacle'].map((end) => `${name} ${end}`),
  );

/** What manuals and scripts call each column, beside its label. */
export const OTHER_NAMES: Partial<Record<FieldName, string[]>> = {
  pressureAltitudeFt: ['altitude', 'alt', 'pressure alt', 'press alt', 'pa', 'pressure height'],
  oatC: ['temperature', 'temp', 'outside air temperature'],
  isaDevC: ['isa', 'isa dev', 'delta isa'],
  weightLb: ['gross weight', 'takeoff weight', 'landing weight', 'mass'],
  headwindKt: ['wind', 'wind component'],
  slopePct: ['runway slope'],
  referenceFt: ['reference', 'reference distance'],
  correctedFt: ['corrected'],
  stallKcas: ['stall'],
  fieldLengthFt: ['takeoff field length', 'tofl'],
  distanceFt: ['distance', 'total distance', '50 ft', ...overObstacle('landing distance')],
  allEngineFt: [
    'takeoff distance',
    'distance',
    'total distance',
    '50 ft',
    ...overObstacle('takeoff distance'),
  ],
  accelerateStopFt: ['accelerate-stop distance', 'accel-stop', 'asd', 'distance'],
  accelerateGoFt: ['accelerate-go distance', 'accel-go', 'distance'],
  groundRollFt: ['roll', 'ground run'],
  maxWeightLb: ['max weight', 'maximum weight'],
  tasKt: ['tas', 'ktas'],
  iasKt: ['ias', 'kias'],
  fuelFlowLbPerHr: ['fuel flow', 'fuel flow total', 'ff'],
  rateFpm: ['rate'],
  gradientPct: ['climb gradient'],
  ceilingFt: ['service ceiling'],
  forwardIn: ['forward', 'fwd', 'fwd limit'],
  aftIn: ['aft'],
  rampLb: ['ramp'],
  takeoffLb: ['takeoff'],
  landingLb: ['landing'],
  zeroFuelLb: ['zero fuel'],
};

const LEAST_BY_QUANTITY: Partial<Record<Quantity, number>> = {
  weight: 1000,
  runwayLength: 100,
  speed: 20,
  fuelFlow: 20,
  arm: 20,
  moment: 0,
  time: 0,
  distance: 0,
};

const LEAST_BY_NAME: Partial<Record<FieldName, number>> = {
  headwindKt: -Infinity,
  referenceFt: 0,
  correctedFt: 0,
  fuelLb: 0,
  usableFuelLb: 100,
  torquePct: 0,
};

/** Below this a figure cannot be meant: it has lost a digit, or its decimal mark was misread. */
export const leastPossible = (name: FieldName): number =>
  LEAST_BY_NAME[name] ?? LEAST_BY_QUANTITY[FIELDS[name].quantity] ?? -Infinity;
