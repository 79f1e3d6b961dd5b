import type {
  ClimbRequirement,
  Flaps,
  FlightPlan,
  PlanEnd,
  PlanSide,
  Runway,
  SkippedWord,
  Waypoint,
} from '@turboprop/domain';
import type { ReadRoute } from '@turboprop/route';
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

/** The gradient and obstacles of the departure runway end. */
export const setClimb = (climb: ClimbRequirement | undefined): PlanEdit => ({
  changes: 'figures',
  apply: (plan) => withEnd(plan, 'departure', { climb }),
});

interface NewRoute {
  from?: PlanAirport;
  to?: PlanAirport;
  waypoints: Waypoint[];
  /** Left out, those of the route before still stand. */
  skipped?: SkippedWord[];
}

/** The waypoints, with either end if it comes with them. */
export const setRoute = ({ from, to, waypoints, skipped }: NewRoute): PlanEdit => ({
  changes: 'route',
  gives: skipped ? ['waypoints', 'skipped'] : ['waypoints'],
  apply(plan) {
    const leaving = from ? withAirport(plan, 'departure', from) : plan;
    return {
      ...(to ? withAirport(leaving, 'arrival', to) : leaving),
      waypoints,
      ...(skipped && { skipped: skipped.length > 0 ? skipped : undefined }),
    };
  },
});

export type RouteEnds = Partial<Record<'departure' | 'arrival', PlanAirport>>;

/**
 * The edit that puts a pasted or imported route in a plan, or the end that the pilot must choose
 * first. `chosen` are the pilot's own airports, whose elevations stand.
 */
export function takeRoute(
  plan: FlightPlan,
  route: ReadRoute,
  chosen: RouteEnds,
): { edit: PlanEdit } | { lacks: keyof RouteEnds; why?: string } {
  const ends: RouteEnds = {};
  for (const side of ['departure', 'arrival'] as const) {
    const airport = route[side];
    if (!airport) return { lacks: side };
    const elevFt = airport.icao === chosen[side]?.icao ? chosen[side].elevFt : airport.elevFt;
    if (elevFt === null) {
      return {
        lacks: side,
        why: `The database has no elevation for ${airport.icao}. Choose it, to enter one.`,
      };
    }
    ends[side] = { ...airport, elevFt };
  }
  const edit = setRoute({ ...route, from: ends.departure, to: ends.arrival });
  return {
    edit: plan.waypoints.length > 0 ? { ...edit, replaces: 'the earlier waypoints' } : edit,
  };
}

/** The pilot has added what was skipped, or judged that it makes no difference. */
export const acceptSkipped = (): PlanEdit => ({
  changes: 'route',
  apply: (plan) => ({ ...plan, skipped: undefined }),
});

/** An earlier plan's route, without its weather or what the pilot corrected for that day. */
export function repeatRoute({ departure, arrival, waypoints, skipped }: FlightPlan): PlanEdit {
  const afresh = (end?: PlanEnd) =>
    end && { airport: end.airport, runway: listedRunway(end), flaps: end.flaps };
  return {
    changes: 'route',
    gives: ['waypoints', 'skipped'],
    apply: (plan) => ({
      ...plan,
      departure: afresh(departure),
      arrival: afresh(arrival),
      waypoints,
      skipped,
    }),
  };
}

/** Undefined while the text in its fields is no time. */
export const setTime = (etd: string | undefined): PlanEdit => ({
  changes: 'time',
  typedIn: 'etd',
  apply: (plan) => ({ ...plan, etd }),
});
