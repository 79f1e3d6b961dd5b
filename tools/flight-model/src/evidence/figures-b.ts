import { isaDeviationC, RAD_PER_DEG } from '@turboprop/aero';
import { balkedLanding, climbLimitedWeightLb, secondSegment } from '../physics/climb.ts';
import type { Totals } from '../physics/profile.ts';
import { takeoff } from '../physics/runway.ts';
import { takeoffSpeeds, vrefKt, type TakeoffFlaps } from '../physics/speeds.ts';
import {
  airOf,
  bestRateCase,
  fieldLengthCase,
  figure,
  landingCase,
  oneEngineRateCase,
  profileCase,
  runOf,
  singleEngineCeilingCase,
  stallCase,
  standardDay,
  type Case,
  type Day,
} from './cases.ts';
import type { Figure } from './figure.ts';
import { read } from './read-tables.ts';

// The worked examples of flight manual 101-590010-147, section 5.
const DEPARTURE = { pressureAltitudeFt: 5430, oatC: 28, headwindKt: 9.5 };
const ARRIVAL = { pressureAltitudeFt: 4732, oatC: 32, headwindKt: 4.7 };
const EN_ROUTE = { pressureAltitudeFt: 18_000, oatC: -6 };
const SEA_LEVEL = standardDay(0);

const SPEED_WEIGHTS = [12_500, 12_000, 11_000, 10_000, 9000];
const speedUse = (weightLb: number) => (weightLb % 2000 === 0 ? 'held out' : 'fitted');

const v2 = (flaps: TakeoffFlaps, speeds: number[]) =>
  SPEED_WEIGHTS.map((weightLb, index) =>
    figure('vSpeed', speedUse(weightLb), `V2, flaps ${flaps}, ${weightLb} lb`, speeds[index]!, {
      unit: 'kt',
      model: (aircraft) => takeoffSpeeds(aircraft, flaps, weightLb).v2Kt,
      tables: read('takeoffSpeeds', 'v2Kt', { flaps }, { weightLb }),
    }),
  );

const vref = (flaps: 'up' | 'down', speeds: number[]) =>
  SPEED_WEIGHTS.map((weightLb, index) =>
    figure('vSpeed', speedUse(weightLb), `VREF, flaps ${flaps}, ${weightLb} lb`, speeds[index]!, {
      unit: 'kt',
      model: (aircraft) => vrefKt(aircraft, flaps, weightLb),
      tables: read('landingSpeeds', 'vrefKt', { flaps }, { weightLb }),
    }),
  );

const allEngine = (
  day: Day,
  flaps: TakeoffFlaps,
  output: 'groundRollFt' | 'allEngineFt',
): Case => ({
  unit: 'ft',
  model: (aircraft) => takeoff(aircraft, runOf(day, flaps, 12_500), 50)[output],
});

const accelerateStop = (
  use: Figure['use'],
  flaps: TakeoffFlaps,
  weightLb: number,
  published: number,
) =>
  figure('runway', use, `Accelerate-stop, flaps ${flaps}, ${weightLb} lb`, published, {
    unit: 'ft',
    model: (aircraft) => takeoff(aircraft, runOf(DEPARTURE, flaps, weightLb)).accelerateStopFt,
  });

const accelerateGo = (
  use: Figure['use'],
  flaps: TakeoffFlaps,
  weightLb: number,
  published: number,
) =>
  figure(
    'accelerateGo',
    use,
    `Accelerate-go, flaps ${flaps}, ${weightLb} lb`,
    published,
    fieldLengthCase(DEPARTURE, flaps, weightLb),
  );

const netGradient = (
  use: Figure['use'],
  flaps: TakeoffFlaps,
  weightLb: number,
  published: number,
) =>
  figure('climb', use, `Net gradient, flaps ${flaps}, ${weightLb} lb`, published, {
    unit: '%',
    step: 0.1,
    model: (aircraft) =>
      secondSegment(aircraft, flaps, airOf(DEPARTURE), weightLb).gradientPct -
      aircraft.netMarginPct,
  });

const balked = (
  use: Figure['use'],
  output: 'rateFpm' | 'gradientPct',
  unit: string,
  published: number,
) =>
  figure('climb', use, 'Balked landing', published, {
    unit,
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

  figure(
    'runway',
    'fitted',
    'Takeoff roll, flaps up',
    2870,
    allEngine(DEPARTURE, 'up', 'groundRollFt'),
  ),
  figure(
    'runway',
    'fitted',
    'Takeoff to 50 ft, flaps up',
    4900,
    allEngine(DEPARTURE, 'up', 'allEngineFt'),
  ),
  figure(
    'runway',
    'fitted',
    'Takeoff roll, flaps approach',
    2700,
    allEngine(DEPARTURE, 'approach', 'groundRollFt'),
  ),
  figure(
    'runway',
    'held out',
    'Takeoff to 50 ft, flaps approach',
    3750,
    allEngine(DEPARTURE, 'approach', 'allEngineFt'),
  ),
  figure(
    'runway',
    'unverified',
    'Takeoff to 50 ft, flaps approach, sea level',
    2579,
    allEngine(SEA_LEVEL, 'approach', 'allEngineFt'),
  ),
  accelerateStop('fitted', 'up', 12_500, 4375),
  accelerateStop('held out', 'approach', 12_300, 4370),
  accelerateGo('fitted', 'up', 12_500, 10_950),
  accelerateGo('fitted', 'up', 10_470, 6370),
  accelerateGo('fitted', 'approach', 12_300, 8080),
  accelerateGo('held out', 'approach', 10_475, 5050),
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
  balked('fitted', 'rateFpm', 'ft/min', 1450),
  balked('fitted', 'gradientPct', '%', 12.8),

  ...profile('held out', LEGS.climbToField),
  ...profile('fitted', LEGS.climbToCruise),
  ...profile('fitted', LEGS.descentFromCruise),
  ...profile('held out', LEGS.descentFromField),
  figure('climb', 'fitted', 'Best rate of climb at 18000 ft', 1400, bestRateCase(EN_ROUTE, 12_405)),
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
