import { isaDeviationC, RAD_PER_DEG } from '@turboprop/aero';
import { COLUMNS } from '@turboprop/tables';
import { balkedLanding, climbLimitedWeightLb, netGradientPct } from '../physics/climb.ts';
import type { Totals } from '../physics/profile.ts';
import type { TakeoffDistance } from '../physics/runway.ts';
import { takeoffSpeeds, vrefKt, type LandingFlaps, type TakeoffFlaps } from '../physics/speeds.ts';
import {
  airOf,
  allEngineGradientCase,
  bestRateCase,
  figure,
  landingCase,
  oneEngineRateCase,
  profileCase,
  reverseCase,
  singleEngineCeilingCase,
  stallCase,
  standardDay,
  takeoffCase,
  type Day,
} from './cases.ts';
import type { Figure } from './figure.ts';
import { LANDING_SHAPE } from './landing-shape.ts';
import { calculated, read } from './read-tables.ts';

// The worked examples of flight manual 101-590010-147, section 5.
const DEPARTURE = { pressureAltitudeFt: 5430, oatC: 28, headwindKt: 9.5 };
const ARRIVAL = { pressureAltitudeFt: 4732, oatC: 32, headwindKt: 4.7 };
const EN_ROUTE = { pressureAltitudeFt: 18_000, oatC: -6 };
const SEA_LEVEL = standardDay(0);

const SPEED_WEIGHTS = [12_500, 12_000, 11_000, 10_000, 9000];
const speedUse = (weightLb: number) => (weightLb % 2000 === 0 ? 'held out' : 'fitted');
const speedDependence = (weightLb: number) => (weightLb === 12_500 ? 'input' : undefined);

const v2 = (flaps: TakeoffFlaps, speeds: number[]) =>
  SPEED_WEIGHTS.map((weightLb, index) =>
    figure('vSpeed', speedUse(weightLb), `V2, flaps ${flaps}, ${weightLb} lb`, speeds[index]!, {
      unit: 'kt',
      dependent: speedDependence(weightLb),
      model: (aircraft) => takeoffSpeeds(aircraft, flaps, weightLb).v2Kt,
      tables: read('takeoffSpeeds', 'v2Kt', { flaps }, { weightLb }),
    }),
  );

const vref = (flaps: 'up' | 'down', speeds: number[]) =>
  SPEED_WEIGHTS.map((weightLb, index) =>
    figure('vSpeed', speedUse(weightLb), `VREF, flaps ${flaps}, ${weightLb} lb`, speeds[index]!, {
      unit: 'kt',
      dependent: speedDependence(weightLb),
      model: (aircraft) => vrefKt(aircraft, flaps, weightLb),
      tables: read('landingSpeeds', 'vrefKt', { flaps }, { weightLb }),
    }),
  );

const takeoff = (
  output: Exclude<TakeoffDistance, 'fieldLengthFt'>,
  use: Figure['use'],
  flaps: TakeoffFlaps,
  weightLb: number,
  published: number,
) =>
  figure(
    output === 'accelerateGoFt' ? 'accelerateGo' : 'runway',
    use,
    `${COLUMNS[output].label}, flaps ${flaps}, ${weightLb} lb`,
    published,
    takeoffCase(output, DEPARTURE, flaps, weightLb),
  );

const withReverse = (
  use: Figure['use'],
  label: string,
  published: number,
  flaps: LandingFlaps,
  output?: 'groundRollFt',
) => figure('runway', use, label, published, reverseCase(ARRIVAL, flaps, 10_937, output));

const netGradient = (
  use: Figure['use'],
  flaps: TakeoffFlaps,
  weightLb: number,
  published: number,
) =>
  figure('climb', use, `Net gradient, flaps ${flaps}, ${weightLb} lb`, published, {
    unit: '%',
    step: 0.1,
    model: (aircraft) => netGradientPct(aircraft, flaps, airOf(DEPARTURE), weightLb),
    tables: calculated('takeoff', 'netGradientPct', { ...DEPARTURE, flaps, weightLb }),
  });

const balked = (
  use: Figure['use'],
  output: 'rateFpm' | 'gradientPct',
  unit: string,
  published: number,
) =>
  figure('climb', use, 'Balked landing', published, {
    unit,
    dependent: output === 'gradientPct' ? 'restated' : undefined,
    model: (aircraft) => balkedLanding(aircraft, airOf(ARRIVAL), 10_937)[output],
    tables: read('balkedLanding', output, {}, { ...ARRIVAL, weightLb: 10_937 }),
  });

export interface Leg {
  kind: 'climb' | 'descent';
  top: Day;
  totals: Totals;
}

const leg = (
  kind: Leg['kind'],
  top: Day,
  timeMin: number,
  fuelLb: number,
  distanceNm: number,
): Leg => ({ kind, top, totals: { timeMin, fuelLb, distanceNm } });

/** Each runs between sea level and its top. */
export const LEGS = {
  climbToField: leg('climb', { pressureAltitudeFt: 5433, oatC: 28 }, 3, 47, 8),
  climbToCruise: leg('climb', { pressureAltitudeFt: 26_000, oatC: -10 }, 21, 250, 62),
  descentFromCruise: leg('descent', standardDay(26_000), 17, 164, 82),
  descentFromField: leg('descent', standardDay(4732), 3, 36, 13),
};

export const legCase = ({ kind, top }: Leg, output: keyof Totals) =>
  profileCase(kind, output, top, 12_500);

function profile(use: Figure['use'], flown: Leg): Figure[] {
  const label = `${flown.kind === 'climb' ? 'Climb to' : 'Descent from'} ${flown.top.pressureAltitudeFt} ft`;
  return (['timeMin', 'fuelLb', 'distanceNm'] as const).map((output) =>
    figure('climb', use, label, flown.totals[output], legCase(flown, output)),
  );
}

export const FIGURES_B: Figure[] = [
  ...v2('up', [121, 119, 115, 111, 108]),
  ...v2('approach', [106, 105, 103, 101, 99]),
  ...vref('down', [103, 102, 99, 96, 93]),
  ...vref('up', [132, 130, 126, 122, 117]),
  figure('vSpeed', 'fitted', 'Stall, flaps up', 102, stallCase('up', 12_500)),
  figure('vSpeed', 'fitted', 'Stall, flaps down', 80, stallCase('down', 12_500)),
  figure('vSpeed', 'fitted', 'Stall, flaps approach, 11700 lb, 30° of bank', 96, {
    // The load factor of the turn is past the table's last weight.
    ...stallCase('approach', 11_700 / Math.cos(30 * RAD_PER_DEG)),
    tables: undefined,
  }),

  takeoff('groundRollFt', 'fitted', 'up', 12_500, 2870),
  takeoff('allEngineFt', 'fitted', 'up', 12_500, 4900),
  takeoff('groundRollFt', 'fitted', 'approach', 12_500, 2700),
  takeoff('allEngineFt', 'held out', 'approach', 12_500, 3750),
  figure(
    'runway',
    'unverified',
    'Takeoff to 50 ft, flaps approach, sea level',
    2579,
    takeoffCase('allEngineFt', SEA_LEVEL, 'approach', 12_500),
  ),
  takeoff('accelerateStopFt', 'fitted', 'up', 12_500, 4375),
  takeoff('accelerateStopFt', 'held out', 'approach', 12_300, 4370),
  takeoff('accelerateGoFt', 'fitted', 'up', 12_500, 10_950),
  takeoff('accelerateGoFt', 'fitted', 'up', 10_470, 6370),
  takeoff('accelerateGoFt', 'fitted', 'approach', 12_300, 8080),
  takeoff('accelerateGoFt', 'held out', 'approach', 10_475, 5050),
  netGradient('fitted', 'up', 10_650, 4.3),
  netGradient('held out', 'up', 9900, 5.2),
  netGradient('fitted', 'approach', 11_700, 2.1),
  netGradient('held out', 'approach', 10_625, 3.3),
  netGradient('fitted', 'approach', 9250, 5.2),
  figure('climbWeight', 'fitted', 'Climb-limited weight, flaps approach', 12_300, {
    unit: 'lb',
    model: (aircraft) => climbLimitedWeightLb(aircraft, 'approach', airOf(DEPARTURE)),
    tables: read('takeoffClimbWeight', 'maxWeightLb', { flaps: 'approach' }, DEPARTURE),
  }),

  figure(
    'runway',
    'fitted',
    'Landing roll, flaps down',
    1850,
    landingCase(ARRIVAL, 'down', 10_937, 'groundRollFt'),
  ),
  figure('runway', 'fitted', 'Landing, flaps down', 3000, landingCase(ARRIVAL, 'down', 10_937)),
  figure('runway', 'fitted', 'Landing, flaps up', 4100, landingCase(ARRIVAL, 'up', 10_937)),
  figure(
    'runway',
    'unverified',
    'Landing, flaps down, sea level',
    2845,
    landingCase(SEA_LEVEL, 'down', 12_500),
  ),
  withReverse('fitted', 'Landing roll with reverse, flaps down', 1240, 'down', 'groundRollFt'),
  withReverse('fitted', 'Landing with reverse, flaps down', 2260, 'down'),
  withReverse('fitted', 'Landing with reverse, flaps up', 2820, 'up'),
  ...LANDING_SHAPE,
  balked('fitted', 'rateFpm', 'ft/min', 1450),
  balked('fitted', 'gradientPct', '%', 12.8),

  ...profile('held out', LEGS.climbToField),
  ...profile('fitted', LEGS.climbToCruise),
  ...profile('fitted', LEGS.descentFromCruise),
  ...profile('held out', LEGS.descentFromField),
  figure('climb', 'fitted', 'Best rate of climb at 18000 ft', 1400, bestRateCase(EN_ROUTE, 12_405)),
  figure('climb', 'held out', 'Two-engine gradient at 18000 ft, flaps up', 8, {
    ...allEngineGradientCase(EN_ROUTE, 12_405, 'up'),
    dependent: 'restated',
  }),
  figure(
    'climb',
    'fitted',
    'Two-engine gradient at 18000 ft, flaps approach',
    6.9,
    allEngineGradientCase(EN_ROUTE, 12_405, 'approach'),
  ),
  figure('climb', 'held out', 'Best rate of climb at 18000 ft, flaps approach', 1190, {
    ...bestRateCase(EN_ROUTE, 12_405, 'approach'),
    dependent: 'restated',
  }),
  figure(
    'climb',
    'unverified',
    'Best rate of climb at sea level',
    2450,
    bestRateCase(SEA_LEVEL, 12_500),
  ),
  figure(
    'oneEngineRate',
    'fitted',
    'One-engine climb at 18000 ft',
    120,
    oneEngineRateCase(EN_ROUTE, 12_405),
  ),
  figure(
    'oneEngineRate',
    'unverified',
    'One-engine climb at sea level',
    740,
    oneEngineRateCase(SEA_LEVEL, 12_500),
  ),
  figure(
    'oneEngineCeiling',
    'held out',
    'One-engine ceiling',
    18_730,
    singleEngineCeilingCase(isaDeviationC(18_730, 0), 12_393),
  ),
];
