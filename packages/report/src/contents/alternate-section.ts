import { HOUR_MS, MINUTE_MS } from '@turboprop/aero';
import { FIGURE, row } from '@turboprop/calculators';
import type { Flag, ReportPart, ReportSection, RoutedPlan } from '@turboprop/domain';
import { reportsAt, runwayToday, runwayWeather, type RunwayToday } from '@turboprop/flight-plan';
import { levelName } from '@turboprop/planner';
import { tafSkyAt, type Sky } from '@turboprop/weather';
import { flightSources } from './climb-descent-sections.ts';
import type { FlightFacts } from './flight-facts.ts';
import { section, UNAVAILABLE } from './parts.ts';
import { lackOfConditions, landingSection } from './runway-sections.ts';

/** The standard alternate minima of the US for a non-precision approach: 800 ft and 2 sm. */
const MINIMA = { ceilingFt: 800, visibilityM: 3200 };

export const divertsAt = ({ arrivesAt, flown }: FlightFacts): Date =>
  new Date(arrivesAt.getTime() + Math.round(flown.trip.alternate?.timeMin ?? 0) * MINUTE_MS);

const isLow = ({ ceilingFt, visibilityM }: Sky): boolean =>
  (typeof ceilingFt === 'number' && ceilingFt < MINIMA.ceilingFt) ||
  (visibilityM !== null && visibilityM < MINIMA.visibilityM);

/** By the sky that the runway is planned with, and by the TAF an hour to each side. */
function minimaFlags(plan: RoutedPlan, icao: string, at: Date, { sky }: RunwayToday): Flag[] {
  const { taf } = reportsAt(plan, icao, at);
  const forecast = taf && tafSkyAt(taf, new Date(+at - HOUR_MS), new Date(+at + HOUR_MS));
  if (![sky, forecast].some((each) => each && isLow(each))) return [];
  const message = `The alternate, ${icao}, is reported or forecast under 800 ft or 2 sm. Check its alternate minima.`;
  return [{ level: 'caution', code: 'alternateMinima', message }];
}

/** The diversion, and the landing at its end, which is checked just as the destination's is. */
export function alternateSection(facts: FlightFacts): ReportSection | undefined {
  const { plan, flown } = facts;
  const { alternate } = plan;
  const diversion = flown.trip.alternate;
  if (!alternate || !diversion) return undefined;
  const { icao, altitudeFt, distanceNm, flownNm, timeMin, fuelLb, winds } = diversion;
  const at = divertsAt(facts);
  const weather = runwayWeather(plan, 'alternate', at);
  const runway = runwayToday(plan, 'alternate', at);
  const landing = landingSection({
    ...facts,
    plan: { ...plan, arrival: alternate, alternate: plan.arrival },
    arrivesAt: at,
    landingLb: Math.max(flown.trip.zeroFuelWeightLb, facts.landingLb - fuelLb),
    weather: { ...facts.weather, arrival: weather },
    runways: { ...facts.runways, arrival: runway },
  });

  const stretched = flownNm > distanceNm;
  const lacksWinds = winds.coverage < 1 && flown.winds.source !== 'none';
  const zeroWind =
    'The winds do not cover the leg to the alternate. Zero wind and ISA are assumed there.';
  const leg: ReportPart = {
    title: `From ${plan.arrival.airport.icao} to ${icao}`,
    flags: lacksWinds ? [{ level: 'caution', code: 'partialWinds', message: zeroWind }] : [],
    headline: [
      row('Level', levelName(flown, altitudeFt)),
      row('Time', FIGURE.time(timeMin)),
      row('Fuel', FIGURE.fuelRequired(fuelLb)),
    ],
    groups: [
      {
        rows: [
          row('Distance', FIGURE.distance(flownNm), {
            note: stretched ? 'Longer than direct, to climb clear of the terrain' : undefined,
          }),
        ],
      },
    ],
    sources: flightSources(facts),
  };
  const [main, ...rest] = landing.parts;
  const title = 'Alternate landing';
  const lacking = weather.status !== 'ready' && main!.missing?.message === UNAVAILABLE;
  return section(
    'Alternate',
    [[icao], ...landing.gist],
    [
      {
        ...main!,
        ...(lacking && lackOfConditions(title, 'alternate', weather)),
        title,
        flags: [...(main!.flags ?? []), ...minimaFlags(plan, icao, at, runway)],
      },
      leg,
      ...rest.map((part) =>
        part.title.startsWith(icao) ? part : { ...part, title: `${part.title} at ${icao}` },
      ),
    ],
  );
}
