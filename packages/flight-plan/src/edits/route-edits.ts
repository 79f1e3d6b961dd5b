import type { Flaps, FlightPlan, PlanEnd, PlanSide, Runway, Waypoint } from '@turboprop/domain';
import { defaultEnd, listedRunway } from '../ends.ts';
import { endValueName, withEnd } from '../given/end-values.ts';
import type { PlanEdit } from './plan-edit.ts';

type PlanAirport = PlanEnd['airport'];

function withAirport(plan: FlightPlan, side: PlanSide, airport: PlanAirport): FlightPlan {
  const end = plan[side];
  if (end?.airport.icao === airport.icao) {
    return withEnd(plan, side, { airport: { ...end.airport, elevFt: airport.elevFt } });
  }
  return { ...plan, [side]: { ...defaultEnd(airport, side), ...(end && { flaps: end.flaps }) } };
}

export const chooseAirport = (side: PlanSide, airport: PlanAirport): PlanEdit => ({
  changes: 'airport',
  apply: (plan) => withAirport(plan, side, airport),
});

export const removeAlternate = (): PlanEdit => ({
  changes: 'route',
  apply: (plan) => ({ ...plan, alternate: undefined }),
});

/** Another runway end, or the same one with the pilot's own figures. */
export const setRunway = (side: PlanSide, runway: Runway): PlanEdit => ({
  changes: 'runway',
  gives: [endValueName(side, 'runway')],
  apply: (plan) => withEnd(plan, side, { runway }),
});

export const setFlaps = (side: PlanSide, flaps: Flaps): PlanEdit => ({
  changes: 'flap setting',
  apply: (plan) => withEnd(plan, side, { flaps }),
});

interface NewRoute {
  from?: PlanAirport;
  to?: PlanAirport;
  waypoints: Waypoint[];
}

/** The waypoints, with either end if it comes with them. */
export const setRoute = ({ from, to, waypoints }: NewRoute): PlanEdit => ({
  changes: 'route',
  gives: ['waypoints'],
  apply(plan) {
    const leaving = from ? withAirport(plan, 'departure', from) : plan;
    return { ...(to ? withAirport(leaving, 'arrival', to) : leaving), waypoints };
  },
});

/** An earlier plan's route, without its weather or what the pilot corrected for that day. */
export function repeatRoute({ departure, arrival, waypoints }: FlightPlan): PlanEdit {
  const afresh = (end?: PlanEnd) =>
    end && { airport: end.airport, runway: listedRunway(end), flaps: end.flaps };
  return {
    changes: 'route',
    gives: ['waypoints'],
    apply: (plan) => ({
      ...plan,
      departure: afresh(departure),
      arrival: afresh(arrival),
      waypoints,
    }),
  };
}

/** Undefined while the text in its fields is no time. */
export const setTime = (etd: string | undefined): PlanEdit => ({
  changes: 'time',
  typedIn: 'etd',
  apply: (plan) => ({ ...plan, etd }),
});
