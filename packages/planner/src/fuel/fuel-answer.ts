import { finish } from '@turboprop/calculators';
import type { CruiseChoice } from '@turboprop/domain';
import type { Navdata } from '@turboprop/navdata';
import type { Trip } from '../trip.ts';
import { limitBroken, mostFuel, type FlightLimits } from './most.ts';
import { requiredFuel } from './required.ts';
import type { Surroundings } from './side-trip.ts';
import { FUEL_NOT_CONFIRMED, searchForStops, type FuelStop } from './stops.ts';

const stopAnswer = ({ airport, runway, legs, addedNm, addedMin, addedFuelLb }: FuelStop) => ({
  icao: airport.icao,
  name: airport.name,
  runway: runway.ident,
  addedNm,
  addedMin,
  addedFuelLb,
  legs: legs.map(({ waypoints: _, ...leg }) => leg),
  note: FUEL_NOT_CONFIRMED,
});

/** The `alternate`, `fuel` and `stops` of the command line's results. */
export function fuelAnswer(
  trip: Trip,
  choice: CruiseChoice | undefined,
  around: Surroundings & { navdata: Navdata },
  limits?: FlightLimits,
) {
  const need = requiredFuel(trip, choice);
  const fits =
    need.status === 'solved' && !limitBroken(trip, need.flight, need.parts.requiredLb, {});
  const most = fits ? mostFuel(trip, need, limits) : undefined;
  const needsStop = need.status === 'outOfRange' && !trip.survey.aloft;
  return {
    alternate: trip.alternate ?? null,
    fuel: fits
      ? {
          ...need.parts,
          altitudeFt: need.flight.altitudeFt,
          mostLb: most!.fuelLb,
          mostLimitedBy: most!.limit,
        }
      : null,
    stops: needsStop ? finish(searchForStops(trip, around, limits)).map(stopAnswer) : [],
  };
}
