import { isaTempC } from '@turboprop/aero';
import { runwayFit } from '@turboprop/calculators';
import type { Airport, Runway, RunwayUse } from '@turboprop/domain';
import type { Performance } from '@turboprop/tables';

/** An airport that a flight can be planned to. */
export type UsableAirport = Airport & { elevFt: number };

/** No weather is known when an airport is suggested, so its runway must fit on a poor day. */
const SCREENING_ISA_DEV_C = 15;
export const SCREENING_DAY = 'ISA+15 °C, no wind, and wet for the landing';

/** The database does not say who may land, so the name has to. */
const MILITARY =
  /\b(air ?base|air force|(reserve|guard|joint|space( force)?) base|naval|army|military|AFB|AAF|NAS|MCAS|NOLF|RAF|RAAF|RNZAF|RNAS|CFB)\b/i;
const SHARED_WITH_CIVIL = /Airport ?[/&]|International/;

/** It has a four-letter code, by which reports are asked for, and a paved runway, and is not military. */
export const isUsable = (airport: Airport): airport is UsableAirport =>
  /^[A-Z]{4}$/.test(airport.icao) &&
  airport.elevFt !== null &&
  airport.runways.some(({ surface }) => surface === 'paved') &&
  (!MILITARY.test(airport.name) || SHARED_WITH_CIVIL.test(airport.name));

const USES = {
  takeoff: { flaps: 'approach', surface: 'dry', length: 'lengthFt' },
  landing: { flaps: 'down', surface: 'wet', length: 'landingFt' },
} as const;

/** The longest paved runway end that takes each of these weights on the screening day. */
export function fittingRunway(
  performance: Performance,
  { runways, elevFt }: UsableAirport,
  weightsLb: Partial<Record<RunwayUse, number>>,
): Runway | undefined {
  const fits = (runway: Runway, use: RunwayUse) => {
    const weightLb = weightsLb[use];
    if (weightLb === undefined) return true;
    const { flaps, surface, length } = USES[use];
    const fit = runwayFit(performance, use, {
      pressureAltitudeFt: elevFt,
      oatC: isaTempC(elevFt) + SCREENING_ISA_DEV_C,
      headwindKt: 0,
      slopePct: runway.slopePct,
      runwayLengthFt: runway[length],
      surface,
      flaps,
      weightLb,
    });
    return fit.success && fit.data.fits;
  };
  return runways
    .filter(({ surface }) => surface === 'paved')
    .sort((a, b) => b.landingFt - a.landingFt)
    .find((runway) => fits(runway, 'takeoff') && fits(runway, 'landing'));
}
