import { HOUR_MS } from '@turboprop/aero';
import type { PlanSide, RoutedPlan } from '@turboprop/domain';
import {
  clockZ,
  readMetar,
  statesOf,
  tafSkyAt,
  type RunwayState,
  type Sky,
  type WeatherGroup,
} from '@turboprop/weather';
import { METAR_AIR_SERVES_MS, reportsAt } from './runway-weather.ts';

/** Snow that fell this long ago may not have been cleared. */
const SNOW_LIES_MS = 6 * HOUR_MS;

/** What the reports say of the sky over one end, and of what lies on its runway. */
export interface RunwaySky {
  sky: Sky;
  /** The report that gives `sky`, in words. */
  source: string;
  /** What falls or has just fallen, and the reports that say so. */
  falling: { weather: WeatherGroup[]; states: RunwayState[]; source: string }[];
  /** All that is reported or forecast from some hours before. */
  lately: { weather: WeatherGroup[]; states: RunwayState[] };
}

/**
 * The sky follows the report that gives the wind. What a METAR saw fall stays on the runway for as
 * long as its temperature serves, or until a forecast says otherwise.
 */
export function runwaySky(plan: RoutedPlan, side: PlanSide, at: Date): RunwaySky | undefined {
  const { airport, runway, conditions } = plan[side]!;
  const reports = reportsAt(plan, airport.icao, at);
  const pasted = conditions?.metar ? readMetar(conditions.metar, at) : undefined;
  const metar = pasted?.success ? pasted.data : reports.metar;
  const forecast = reports.taf && tafSkyAt(reports.taf, at);

  const observed = metar && {
    sky: metar,
    weather: metar.weather,
    states: statesOf(metar.runwayStates, runway.ident),
    source: `${pasted?.success ? `Pasted ${metar.station} ` : ''}METAR${metar.observedAt ? ` of ${clockZ(metar.observedAt)}` : ''}`,
  };
  const expected = forecast && {
    sky: forecast,
    weather: forecast.weather,
    states: [],
    source: `TAF at ${clockZ(at.toISOString())}`,
  };
  const leading = reports.metarServes ? observed : (expected ?? observed);
  if (!leading) return undefined;

  const ageMs = metar?.observedAt ? Math.abs(at.getTime() - Date.parse(metar.observedAt)) : 0;
  const recent = (ms: number) => (observed && ageMs <= ms ? observed : undefined);
  const earlier = reports.taf && tafSkyAt(reports.taf, new Date(at.getTime() - SNOW_LIES_MS), at);
  return {
    sky: leading.sky,
    source: leading.source,
    falling: [...new Set([leading, recent(METAR_AIR_SERVES_MS) ?? leading])],
    lately: {
      weather: [...(recent(SNOW_LIES_MS)?.weather ?? []), ...(earlier?.weather ?? [])],
      states: recent(SNOW_LIES_MS)?.states ?? [],
    },
  };
}
