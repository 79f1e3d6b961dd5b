import { secondSegment } from '../physics/climb.ts';
import { takeoffSpeeds } from '../physics/speeds.ts';
import {
  bestRateCase,
  cruiseCase,
  takeoffCase,
  figure,
  landingCase,
  airOf,
  profileCase,
  singleEngineCeilingCase,
  stallCase,
  standardDay,
} from './cases.ts';
import type { Figure } from './figure.ts';
import { read } from './read-tables.ts';

const SEA_LEVEL = standardDay(0);
const MAX_LB = 15_000;

const takeoffSpeed = (label: string, output: 'v1Kt' | 'vrKt' | 'v2Kt', published: number) =>
  figure('speedOfA', 'fitted', `${label}, flaps approach`, published, {
    unit: 'kt',
    dependent: 'input',
    model: (aircraft) => takeoffSpeeds(aircraft, 'approach', MAX_LB)[output],
    tables: read('takeoffSpeeds', output, { flaps: 'approach' }, { weightLb: MAX_LB }),
  });

const timeTo = (altitudeFt: number) =>
  profileCase('climb', 'timeMin', standardDay(altitudeFt), MAX_LB);

/** The manufacturer's figures as the aviation press quotes them, often without the weight. */
export const FIGURES_A: Figure[] = [
  takeoffSpeed('V1', 'v1Kt', 99),
  takeoffSpeed('VR', 'vrKt', 104),
  takeoffSpeed('V2', 'v2Kt', 109),
  figure('speedOfA', 'fitted', 'Stall, flaps up', 96, stallCase('up', MAX_LB)),
  figure('speedOfA', 'fitted', 'Stall, flaps down', 81, stallCase('down', MAX_LB)),
  figure(
    'runway',
    'fitted',
    'Field length, flaps approach',
    3300,
    takeoffCase('fieldLengthFt', SEA_LEVEL, 'approach', MAX_LB),
  ),
  figure(
    'runway',
    'unverified',
    'Field length, flaps up',
    4000,
    takeoffCase('fieldLengthFt', SEA_LEVEL, 'up', MAX_LB),
  ),
  figure(
    'runway',
    'unverified',
    'Field length at 5000 ft and 25 °C',
    5376,
    takeoffCase('fieldLengthFt', { pressureAltitudeFt: 5000, oatC: 25 }, 'approach', MAX_LB),
  ),
  figure('runway', 'fitted', 'Landing, flaps down', 2692, {
    ...landingCase(SEA_LEVEL, 'down', MAX_LB),
    dependent: 'input',
  }),
  figure('rateOfA', 'fitted', 'Best rate of climb', 2731, bestRateCase(SEA_LEVEL, MAX_LB)),
  figure('rateOfA', 'fitted', 'One-engine climb, taken to be at V2, flaps approach', 552, {
    unit: 'ft/min',
    dependent: 'chosen',
    model: (aircraft) => secondSegment(aircraft, 'approach', airOf(SEA_LEVEL), MAX_LB).rateFpm,
  }),
  figure('rateOfA', 'fitted', 'One-engine ceiling', 21_500, singleEngineCeilingCase(0, MAX_LB)),
  figure('rateOfA', 'unverified', 'Climb to FL250', 15, timeTo(25_000)),
  figure('rateOfA', 'fitted', 'Climb to FL300', 20, timeTo(30_000)),
  figure(
    'speedOfA',
    'fitted',
    'Maximum cruise, FL240, 12000 lb',
    312,
    cruiseCase('tasKt', 'max', 24_000, 0, 12_000),
  ),
  figure(
    'rateOfA',
    'unverified',
    'Maximum cruise, FL240, 12000 lb',
    773,
    cruiseCase('fuelFlowLbPerHr', 'max', 24_000, 0, 12_000),
  ),
  figure(
    'speedOfA',
    'held out',
    'Maximum cruise, FL280, 14000 lb',
    295,
    cruiseCase('tasKt', 'max', 28_000, 0, 14_000),
  ),
  figure(
    'highSpeedOfA',
    'fitted',
    'Maximum cruise, FL350, 12600 lb',
    267,
    cruiseCase('tasKt', 'max', 35_000, 0, 12_600),
  ),
  figure(
    'speedOfA',
    'fitted',
    'Maximum range, FL330, 12000 lb',
    237,
    cruiseCase('tasKt', 'range', 33_000, 0, 12_000),
  ),
  figure(
    'rateOfA',
    'unverified',
    'Maximum range, FL330, 12000 lb',
    362,
    cruiseCase('fuelFlowLbPerHr', 'range', 33_000, 0, 12_000),
  ),
];
