import { MINUTE_MS } from '@turboprop/aero';
import {
  describeCondition,
  fieldConditionsSchema,
  flagSchema,
  formatInstant,
  instantSchema,
  SURFACE_NAMES,
  surfaceSchema,
  type Flag,
  type RunwayCondition,
  type Surface,
} from '@turboprop/domain';
import { z } from 'zod';
import type { Calculator } from '../core/calculator.ts';
import { everyField } from '../core/form.ts';
import type { InputValues } from '../core/input.ts';
import { carryWeather } from './carry.ts';

/** What the calculators keep of a METAR that has filled them. */
export const fieldReportSchema = z.object({
  station: z.string(),
  observedAt: instantSchema.nullable(),
  weather: fieldConditionsSchema.partial(),
  /** Of a paved runway, with the groups that say so. */
  surface: surfaceSchema,
  groups: z.string(),
  closed: flagSchema.optional(),
  /** Raised while the anti-ice is off. */
  antiIce: flagSchema.optional(),
});
export type FieldReport = z.infer<typeof fieldReportSchema>;

const CURRENT_MIN = 90;

/** How much of the weather a surface holds. */
export const WETNESS: Record<Surface, number> = {
  dry: 0,
  dryGrass: 0,
  unpaved: 0,
  wet: 1,
  wetGrass: 1,
  contaminated: 2,
};

const REPORTED_KEYS = ['field.oat', 'field.altimeter', 'field.windKt'];

/** Whether any figure of the report is still among a calculator's inputs. */
export function usesReport(calculator: Calculator, inputs: InputValues, report: FieldReport) {
  const reported = carryWeather(report.weather);
  return everyField(calculator).some(
    ({ name, carry = '' }) =>
      REPORTED_KEYS.includes(carry) && name in inputs && inputs[name] === reported[carry],
  );
}

function ageFlag({ station, observedAt, weather }: FieldReport, now: Date, icao?: string): Flag {
  const { windKt, oatC, altimeterInHg } = weather;
  const lacks = Object.entries({ wind: windKt, temperature: oatC, altimeter: altimeterInHg })
    .filter(([, value]) => value === undefined)
    .map(([name]) => name);
  const old =
    !observedAt || Math.abs(now.getTime() - Date.parse(observedAt)) > CURRENT_MIN * MINUTE_MS;
  const cautions = [
    old && (observedAt ? `It is not from the last ${CURRENT_MIN} minutes.` : 'It has no date.'),
    icao && icao !== station && `It is not from ${icao}.`,
    lacks.length > 0 && `It has no ${lacks.join(' or ')}.`,
  ].filter(Boolean);
  const time = observedAt ? `, ${formatInstant(observedAt)}` : '';
  const message = [`METAR for ${station}${time}.`, ...cautions].join(' ');
  return { level: cautions.length > 0 ? 'caution' : 'note', code: 'metar', message };
}

function surfaceFlag({ surface, groups }: FieldReport, given: RunwayCondition): Flag | undefined {
  const because = groups ? ` (${groups})` : '';
  const reported = `By the METAR the runway is ${SURFACE_NAMES[surface].toLowerCase()}${because}.`;
  if (given.conditionCode !== undefined || WETNESS[given.surface] !== WETNESS[surface]) {
    const drier = given.conditionCode === undefined && WETNESS[given.surface] < WETNESS[surface];
    const message = `${reported} Your own surface is used: ${describeCondition(given).toLowerCase()}.`;
    return { level: drier ? 'caution' : 'note', code: 'metar', message };
  }
  if (surface !== 'contaminated') {
    return surface === 'wet' ? { level: 'note', code: 'metar', message: reported } : undefined;
  }
  const message = `${reported} There is no distance until you give its surface or condition code.`;
  return { level: 'danger', code: 'surfaceNeeded', message };
}

/** What goes with any result that rests on the report. `icao` is the airport that it is used for. */
export function reportFlags(
  calculator: Calculator,
  inputs: InputValues,
  { report, icao, now }: { report?: FieldReport; icao?: string; now: Date },
): Flag[] {
  if (!report || !usesReport(calculator, inputs, report)) return [];
  const onRunway = 'surface' in inputs;
  return [
    ageFlag(report, now, icao),
    onRunway && report.closed,
    onRunway && surfaceFlag(report, inputs as RunwayCondition),
    inputs.antiIce === false && report.antiIce,
  ].filter((flag) => typeof flag === 'object');
}
