import type { Selectors, TableKind } from '@turboprop/domain';
import type { ColumnName } from './columns.ts';

interface TableDescription {
  title: string;
  /** There is one table for each combination of these. */
  selectors: { [S in keyof Selectors]?: readonly NonNullable<Selectors[S]>[] };
  /** The bundled table's axes, in order. A manual's may give OAT for ISA deviation, or the reverse. */
  axes: readonly ColumnName[];
  outputs: readonly ColumnName[];
}

const antiIce = [false, true] as const;
const takeoffFlaps = ['up', 'approach'] as const;
const landingFlaps = ['up', 'down'] as const;
const FIELD = ['pressureAltitudeFt', 'oatC', 'weightLb'] as const;
const AIR = ['pressureAltitudeFt', 'isaDevC', 'weightLb'] as const;
const BY_SLOPE = ['referenceFt', 'slopePct', 'pressureAltitudeFt', 'weightLb'] as const;
const BY_WIND = ['referenceFt', 'headwindKt', 'pressureAltitudeFt', 'weightLb'] as const;
const CUMULATIVE = ['timeMin', 'fuelLb', 'distanceNm'] as const;

const takeoffTable = <const Outputs>(title: string, outputs: Outputs) =>
  ({ title, selectors: { flaps: takeoffFlaps, antiIce }, axes: FIELD, outputs }) as const;

const correction = <const Flaps, const Axes>(title: string, flaps: Flaps, axes: Axes) =>
  ({ title, selectors: { flaps }, axes, outputs: ['correctedFt'] }) as const;

/**
 * The shape of every kind of table. Runway distances are for a dry, level, paved runway in still
 * air; the slope table corrects them first and the wind table second. Climb and descent figures
 * are cumulative in still air, so a segment is its top less its bottom.
 */
export const CATALOGUE = {
  takeoffSpeeds: {
    title: 'Takeoff speeds',
    selectors: { flaps: takeoffFlaps },
    axes: ['weightLb'],
    outputs: ['v1Kt', 'vrKt', 'v2Kt'],
  },
  takeoff: takeoffTable('Takeoff field length', ['fieldLengthFt']),
  takeoffSlope: correction('Takeoff slope correction', takeoffFlaps, BY_SLOPE),
  // The slope decides whether stopping or going governs, and wind acts on the two differently.
  takeoffWind: correction('Takeoff wind correction', takeoffFlaps, [...BY_WIND, 'slopePct']),
  takeoffDistance: takeoffTable('All-engine takeoff distance', ['allEngineFt', 'groundRollFt']),
  takeoffDistanceSlope: correction('All-engine slope correction', takeoffFlaps, BY_SLOPE),
  takeoffDistanceWind: correction('All-engine wind correction', takeoffFlaps, BY_WIND),
  accelerateStop: takeoffTable('Accelerate-stop distance', ['accelerateStopFt']),
  accelerateStopSlope: correction('Accelerate-stop slope correction', takeoffFlaps, BY_SLOPE),
  accelerateStopWind: correction('Accelerate-stop wind correction', takeoffFlaps, BY_WIND),
  accelerateGo: takeoffTable('Accelerate-go distance', ['accelerateGoFt']),
  accelerateGoSlope: correction('Accelerate-go slope correction', takeoffFlaps, BY_SLOPE),
  // Uphill, more of the distance is flown, and a headwind shortens that part the most.
  accelerateGoWind: correction('Accelerate-go wind correction', takeoffFlaps, [
    ...BY_WIND,
    'slopePct',
  ]),
  netGradient: takeoffTable('Net one-engine takeoff gradient', ['gradientPct']),
  allEngineGradient: takeoffTable('All-engine climb gradient', ['gradientPct']),
  takeoffClimbWeight: {
    title: 'Climb-limited takeoff weight',
    selectors: { flaps: takeoffFlaps, antiIce },
    axes: ['pressureAltitudeFt', 'oatC'],
    outputs: ['maxWeightLb'],
  },
  torque: {
    title: 'Maximum torque',
    selectors: { rating: ['takeoff', 'climb', 'cruise'], antiIce },
    axes: ['pressureAltitudeFt', 'isaDevC'],
    outputs: ['torquePct'],
  },
  climb: {
    title: 'Time, fuel and distance to climb',
    selectors: { antiIce },
    axes: AIR,
    outputs: CUMULATIVE,
  },
  climbRate: { title: 'Rate of climb', selectors: { antiIce }, axes: AIR, outputs: ['rateFpm'] },
  cruise: {
    title: 'Cruise',
    selectors: { mode: ['normal', 'max', 'range', 'singleEngine'], antiIce },
    axes: AIR,
    outputs: ['tasKt', 'iasKt', 'torquePct', 'fuelFlowLbPerHr'],
  },
  holding: {
    title: 'Holding',
    selectors: { antiIce },
    axes: AIR,
    outputs: ['iasKt', 'torquePct', 'fuelFlowLbPerHr'],
  },
  serviceCeiling: {
    title: 'Service ceiling',
    selectors: { antiIce },
    axes: ['isaDevC', 'weightLb'],
    outputs: ['ceilingFt'],
  },
  singleEngineCeiling: {
    title: 'Single-engine service ceiling',
    selectors: { antiIce },
    axes: ['isaDevC', 'weightLb'],
    outputs: ['ceilingFt'],
  },
  singleEngineClimb: {
    title: 'Single-engine rate of climb',
    selectors: { antiIce },
    axes: AIR,
    outputs: ['rateFpm'],
  },
  stall: {
    title: 'Stall speed, wings level',
    selectors: { flaps: ['up', 'approach', 'down'] },
    axes: ['weightLb'],
    outputs: ['stallKcas'],
  },
  descent: {
    title: 'Time, fuel and distance to descend',
    selectors: { antiIce },
    axes: ['pressureAltitudeFt', 'isaDevC'],
    outputs: CUMULATIVE,
  },
  balkedLanding: {
    title: 'Balked landing climb',
    selectors: { antiIce },
    axes: FIELD,
    outputs: ['rateFpm', 'gradientPct'],
  },
  approachClimb: {
    title: 'Approach climb gradient',
    selectors: { antiIce },
    axes: FIELD,
    outputs: ['gradientPct'],
  },
  landingSpeeds: {
    title: 'Landing speed',
    selectors: { flaps: landingFlaps },
    axes: ['weightLb'],
    outputs: ['vrefKt'],
  },
  landing: {
    title: 'Landing distance',
    selectors: { flaps: landingFlaps },
    axes: FIELD,
    outputs: ['distanceFt', 'groundRollFt'],
  },
  landingReverse: {
    title: 'Landing distance with reverse',
    selectors: { flaps: landingFlaps },
    axes: FIELD,
    outputs: ['distanceFt', 'groundRollFt'],
  },
  landingSlope: correction('Landing slope correction', landingFlaps, BY_SLOPE),
  landingWind: correction('Landing wind correction', landingFlaps, BY_WIND),
} as const satisfies Record<TableKind, TableDescription>;

export type OutputOf<K extends TableKind> = (typeof CATALOGUE)[K]['outputs'][number];

export const describeKind = (kind: TableKind): TableDescription => CATALOGUE[kind];

/** The slope and wind tables, which correct another table's distance. */
export const isCorrection = (kind: TableKind): boolean =>
  describeKind(kind).outputs.includes('correctedFt');

const SELECTOR_ORDER = ['flaps', 'mode', 'rating', 'antiIce'] as const;

const SELECTOR_WORDS: Record<string, string> = {
  'flaps:up': 'flaps up',
  'flaps:approach': 'approach flap',
  'flaps:down': 'flaps down',
  'mode:normal': 'normal power',
  'mode:max': 'maximum power',
  'mode:range': 'maximum range',
  'mode:singleEngine': 'one engine',
  'rating:takeoff': 'takeoff rating',
  'rating:climb': 'climb rating',
  'rating:cruise': 'cruise rating',
  'antiIce:false': 'anti-ice off',
  'antiIce:true': 'anti-ice on',
};

const selectorPairs = (kind: TableKind, selectors: Selectors): string[] =>
  SELECTOR_ORDER.filter((name) => name in CATALOGUE[kind].selectors).map(
    (name) => `${name}:${selectors[name]}`,
  );

/** Names one table of a variant. Selectors that the kind does not use are ignored. */
export const tableKey = (kind: TableKind, selectors: Selectors): string =>
  [kind, ...selectorPairs(kind, selectors)].join('/');

/** "Cruise, normal power, anti-ice off". */
export const tableTitle = (kind: TableKind, selectors: Selectors): string =>
  [
    CATALOGUE[kind].title,
    ...selectorPairs(kind, selectors).map((pair) => SELECTOR_WORDS[pair]),
  ].join(', ');

/** Every combination of selectors that a kind has a table for. */
export const selectorCombinations = (kind: TableKind): Selectors[] =>
  Object.entries(describeKind(kind).selectors).reduce<Selectors[]>(
    (combinations, [name, values]) =>
      combinations.flatMap((partial) => values.map((value) => ({ ...partial, [name]: value }))),
    [{}],
  );
