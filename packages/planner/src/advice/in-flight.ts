import type { Flight } from '../flight.ts';
import { keepsReserve, type Ranking } from '../ranking.ts';
import type { Trip } from '../trip.ts';
import { isWorthAChange } from './comparison.ts';

/** The rest of the flight at the present level, whether or not that keeps the reserve. */
export const stayingFlight = ({ survey }: Trip, { options, short }: Ranking): Flight | undefined =>
  [...options, ...short].find((flight) => survey.aloft && flight.altitudeFt === survey.departureFt);

/**
 * The level to lead with: the level to file or, in flight, the present one unless a change is worth
 * asking for. ATC has assigned the present level, so its direction and RVSM do not count against it.
 */
export function leadingFlight(trip: Trip, ranking: Ranking): Flight | undefined {
  const { toFile, noLevel } = ranking;
  const stay = stayingFlight(trip, ranking);
  const canStay =
    stay &&
    keepsReserve(stay) &&
    !stay.tags.includes('terrain') &&
    noLevel?.code !== 'tankCapacity';
  return canStay && !(toFile && isWorthAChange(stay, toFile)) ? stay : toFile;
}
