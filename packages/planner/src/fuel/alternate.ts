import { distanceNm, initialCourseDeg, pointAlong } from '@turboprop/aero';
import {
  dataOf,
  fail,
  invalid,
  ok,
  type LatLon,
  type Result,
  type Runway,
} from '@turboprop/domain';
import type { Navdata } from '@turboprop/navdata';
import type { Performance } from '@turboprop/tables';
import { buildAirField, type Winds } from '../air-field.ts';
import { isExclusion } from '../exclusion.ts';
import { fly } from '../flight.ts';
import { budgetFuel, policyOf } from '../fuel-budget.ts';
import { canFile } from '../filing.ts';
import { buildRoute } from '../route.ts';
import { surveyRoute, type RouteEnd } from '../survey.ts';
import { highestLevelFt, lowestLevelFt, type Trip } from '../trip.ts';
import { LEVEL_STEP_FT } from '../wind-column.ts';
import { requiredFuel } from './required.ts';
import { arrivalOf, later, sideTrip, type Surroundings } from './side-trip.ts';
import { fittingRunway, isUsable, type UsableAirport } from './suitable-airport.ts';

/** Only to pick the forecast that is in date for the diversion. */
const ROUGH_NM_PER_MIN = 4.5;
/** Keeps a stretched leg flyable as the solved weight and its winds move the top of climb. */
const STRETCH = 1.1;
const SAME_AIRPORT_NM = 0.01;

/** The leg, made long enough to climb to the lowest level that can be filed and descend again. */
function stretched(leg: Trip, winds: Winds): Trip | undefined {
  let altitudeFt = lowestLevelFt(leg);
  while (altitudeFt <= highestLevelFt(leg) && !canFile(leg, altitudeFt))
    altitudeFt += LEVEL_STEP_FT;
  const budget = budgetFuel(leg);
  const flight = budget.success && fly(leg, budget.data, { altitudeFt, steps: [] });
  if (!flight) return undefined;
  // A climb that just fits may not fit once the leg's own fuel is on board.
  const justFitsNm = !isExclusion(flight) && leg.survey.route.distanceNm;
  const neededNm = isExclusion(flight) && flight.kind === 'tooHigh' ? flight.neededNm : justFitsNm;
  if (!neededNm) return undefined;
  const { from, courseDeg } = leg.survey.route.legs[0]!;
  const route = dataOf(buildRoute([from, pointAlong(from, courseDeg, neededNm * STRETCH)]));
  return { ...leg, survey: { ...leg.survey, route }, air: buildAirField(route, winds) };
}

/**
 * The trip with its alternate. The diversion is flown from the destination's runway at its own
 * level to file, with the least fuel that the policy allows there: with more on board it burns a
 * little more, but lands with more too.
 */
export function withAlternate(trip: Trip, alternate: RouteEnd, around: Surroundings): Result<Trip> {
  const from = arrivalOf(trip);
  const icao = alternate.name ?? 'The alternate';
  const directNm = distanceNm(from, alternate);
  if (directNm < SAME_AIRPORT_NM) {
    return invalid('The alternate must be another airport than the destination.', 'alternate');
  }
  const winds = later(around.winds, trip.survey.route.distanceNm / ROUGH_NM_PER_MIN);
  const survey = surveyRoute(from, [], alternate, around.terrain, around.at);
  if (!survey.success) return survey;
  const side = sideTrip(trip, survey.data, winds);
  const budget = budgetFuel({ ...side, alternate: undefined, taxiFuelLb: 0 });
  if (!budget.success) return budget;

  let leg: Trip = {
    ...side,
    alternate: undefined,
    fuelPolicy: { ...policyOf(trip), contingencyPct: 0 },
    taxiFuelLb: 0,
    fuelLb: budget.data.keptLb,
  };
  let need = requiredFuel(leg);
  if (need.status === 'unknown') {
    leg = stretched(leg, winds) ?? leg;
    need = requiredFuel(leg);
  }
  if (need.status !== 'solved') {
    const why =
      need.status === 'outOfRange'
        ? 'it is out of range at this weight'
        : 'no level that is assured clear of the terrain can be flown to it. Remove it, and add its fuel as extra fuel';
    return fail({ kind: 'noSolution', message: `${icao} cannot be the alternate: ${why}.` });
  }
  return ok({
    ...trip,
    alternate: {
      icao,
      altitudeFt: need.flight.altitudeFt,
      distanceNm: directNm,
      flownNm: leg.survey.route.distanceNm,
      courseDeg: initialCourseDeg(from, alternate),
      timeMin: need.flight.timeMin,
      fuelLb: need.parts.tripLb,
      winds: { source: leg.air.source, coverage: leg.air.coverage },
    },
  });
}

export interface SuggestedAlternate {
  airport: UsableAirport;
  runway: Runway;
  distanceNm: number;
}

const SUGGESTIONS = 4;
/** Tried in turn, so that a crowded area is not read far out. */
const REACHES_NM = [60, 150, 400];

/** The nearest usable airports with a runway for this landing weight. */
export function suggestAlternates(
  destination: LatLon,
  landingLb: number,
  performance: Performance,
  navdata: Pick<Navdata, 'airportsNear'>,
): SuggestedAlternate[] {
  const found: SuggestedAlternate[] = [];
  let searchedNm = SAME_AIRPORT_NM;
  for (const reachNm of REACHES_NM) {
    for (const airport of navdata.airportsNear(destination, reachNm)) {
      const nm = distanceNm(destination, airport);
      if (nm <= searchedNm || !isUsable(airport)) continue;
      const runway = fittingRunway(performance, airport, { landing: landingLb });
      if (runway) found.push({ airport, runway, distanceNm: nm });
      if (found.length === SUGGESTIONS) return found;
    }
    searchedNm = reachNm;
  }
  return found;
}
