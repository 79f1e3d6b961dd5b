import { formatNumber, formatQuantity } from '@turboprop/aero';
import {
  SAMPLE_WEATHER,
  ZERO_WIND,
  type Flag,
  type FlagCode,
  type TableSource,
} from '@turboprop/domain';
import { heldAxisNotes, sourceFlags, sourceLabel } from '@turboprop/tables';
import { warmestDevC, type AirField } from './air-field.ts';
import type { Airspace } from './airspace.ts';
import type { Flyer } from './flyer.ts';
import { allowanceChart, policyCharts, type FuelBudget } from './fuel-budget.ts';
import { describeFactors } from './learning.ts';
import { highestElevationFt, takeoffWeightLb, type Trip } from './trip.ts';

const caution = (code: FlagCode, message: string): Flag => ({ level: 'caution', code, message });
const note = (code: FlagCode, message: string): Flag => ({ level: 'note', code, message });

function windFlags({ source, coverage, lacksTemperatures }: AirField): Flag[] {
  if (source === 'none') return [caution('zeroWind', ZERO_WIND)];
  const flags: Flag[] = [];
  if (source === 'sample') flags.push(caution('sampleWeather', SAMPLE_WEATHER));
  if (source === 'typed') flags.push(note('typedWinds', 'Typed winds, held along the whole route'));
  if (coverage < 1) {
    const share = formatNumber(coverage * 100, { round: 'down' });
    const message = `Winds cover ${share} % of the route. The rest assumes zero wind and ISA.`;
    flags.push(caution('partialWinds', message));
  }
  if (lacksTemperatures) {
    flags.push(caution('isaAssumed', 'ISA assumed where the winds have no temperatures'));
  }
  return flags;
}

/** Read at takeoff weight, in the warmest air that the route has at the height of the terrain. */
function oneEngineFlags(trip: Trip): Flag[] {
  const { performance, air, cruise, units } = trip;
  const groundFt = highestElevationFt(trip);
  const reading = performance.chart('singleEngineCeiling', { antiIce: cruise.antiIce }).lookUp(
    {
      pressureAltitudeFt: groundFt,
      isaDevC: warmestDevC(air, groundFt),
      weightLb: takeoffWeightLb(trip),
    },
    units,
  );
  if (!reading.success) {
    const message = 'The one-engine ceiling is outside charted data: check it against the terrain.';
    return [caution('oneEngineCeiling', message)];
  }
  const { ceilingFt } = reading.data.values;
  if (ceilingFt >= groundFt) return [];
  const feet = (ft: number, round: 'up' | 'down') =>
    formatQuantity(ft, 'altitude', units, { round, step: 100 });
  const message = `The one-engine ceiling at ${trip.survey.aloft ? 'this' : 'takeoff'} weight, ${feet(ceilingFt, 'down')}, is below the highest terrain, ${feet(groundFt, 'up')}.`;
  return [{ level: 'danger', code: 'oneEngineCeiling', message }];
}

function heldFlags({ performance, units }: Trip, budget: FuelBudget, { held }: Flyer): Flag[] {
  const allowances = [budget.reserve, budget.approach].flatMap((each) =>
    each?.heldAxes.length
      ? [[allowanceChart(performance, each.power), each.heldAxes] as const]
      : [],
  );
  if (held.size + allowances.length === 0) return [];
  const messages = [...held, ...allowances].flatMap(([chart, axes]) =>
    heldAxisNotes(chart, [...axes], units).map((text) => `${chart.title}. ${text}`),
  );
  return [...new Set(messages)].map((message) => note('heldAxis', message));
}

function tripCharts(trip: Trip) {
  const {
    performance,
    cruise: { mode, antiIce },
  } = trip;
  const kinds = ['climb', 'cruise', 'descent', 'serviceCeiling', 'singleEngineCeiling'] as const;
  return [
    ...kinds.map((kind) => performance.chart(kind, { mode, antiIce })),
    ...policyCharts(trip),
  ];
}

/** The weight and tank limits that the load exceeds. */
export function limitFlags(trip: Trip): Flag[] {
  const { limits } = trip.performance.airframe;
  const checks = [
    ['zeroFuelWeight', 'Maximum zero-fuel weight', trip.zeroFuelWeightLb - limits.zeroFuelLb],
    ['rampWeight', 'Maximum ramp weight', trip.zeroFuelWeightLb + trip.fuelLb - limits.rampLb],
    ['takeoffWeight', 'Maximum takeoff weight', takeoffWeightLb(trip) - limits.takeoffLb],
    ['tankCapacity', 'Tank capacity', trip.fuelLb - limits.usableFuelLb],
  ] as const;
  return checks
    .filter(([, , overLb]) => overLb > 0)
    .map(([code, name, overLb]) => ({
      level: 'danger',
      code,
      message: `${name} exceeded by ${formatQuantity(overLb, 'weight', trip.units, { round: 'up' })}`,
    }));
}

const metricFlags = ({ metric }: Airspace): Flag[] =>
  metric.map((country) =>
    caution('metricLevels', `${country} uses metric levels, which are not covered.`),
  );

/** What a pilot must be told with any figure from this trip. */
export const tripFlags = (trip: Trip, budget: FuelBudget, flyer: Flyer): Flag[] => [
  ...oneEngineFlags(trip),
  ...metricFlags(trip.survey.airspace),
  ...windFlags(trip.air),
  ...heldFlags(trip, budget, flyer),
  ...sourceFlags(tripCharts(trip)),
  ...(trip.factors ? [note('learned', `Learned factors: ${describeFactors(trip.factors)}`)] : []),
];

/** The sources of the tables that a trip reads, each named once. */
export function tripSources(trip: Trip): TableSource[] {
  const sources = tripCharts(trip).map((chart) => chart.table.source);
  return [...new Map(sources.map((source) => [sourceLabel(source), source])).values()];
}
