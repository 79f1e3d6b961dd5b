import { ok, type Result, type RoutedPlan } from '@turboprop/domain';
import {
  briefingOf,
  fuelledTrip,
  isFuelBlank,
  planTrip,
  planWinds,
  surveyAhead,
  surveyPlan,
  type PlanContext,
  type Present,
} from '@turboprop/flight-plan';
import {
  buildAirField,
  rankAltitudes,
  terrainProfile,
  type AirField,
  type Ranking,
  type Surroundings,
  type TerrainPoint,
  type Trip,
} from '@turboprop/planner';
import { useMemo } from 'react';

/** A trip and all that the tool shows of it. */
export interface Ranked {
  trip: Trip;
  /** A failure here leaves the trip's settings to be changed. */
  ranking: Result<Ranking>;
  ground: TerrainPoint[];
  /** The briefing's winds, even while typed ones replace them. */
  forecast: AirField;
  around: Surroundings;
}

/** The same object for as long as the plain data in it is the same, however often the plan is copied. */
function useSettled<T extends object>(value: T | undefined): T | undefined {
  const json = JSON.stringify(value);
  return useMemo(() => (json ? (JSON.parse(json) as T) : undefined), [json]);
}

interface Overrides {
  /** In place of the load. */
  zeroFuelLb?: number;
  /** In place of the departure and the fuel at the ramp. */
  present?: Present;
}

/** Ranks a plan. The terrain and the winds are sampled again only when they change. */
export function useRanked(
  plan: RoutedPlan | undefined,
  context: Required<PlanContext> | undefined,
  { zeroFuelLb, present }: Overrides = {},
): Result<Ranked> | undefined {
  const briefing = plan && briefingOf(plan);
  const terrain = context?.terrain;
  const route = useSettled(
    plan && {
      departure: plan.departure,
      waypoints: plan.waypoints,
      arrival: plan.arrival,
      etd: plan.etd,
      present,
    },
  );
  const weather = useSettled(
    plan && {
      etd: present?.at ?? plan.etd,
      briefing: briefing && { sample: briefing.sample, winds: briefing.winds },
      typed: plan.cruise.winds,
    },
  );
  const inputs = useSettled(
    plan && {
      aircraft: plan.aircraft,
      cruise: plan.cruise,
      fuelPolicy: plan.fuelPolicy,
      alternate: plan.alternate?.airport,
      loadFor: isFuelBlank(plan.load) ? plan.choice : undefined,
      // The trip fuel is a result of the ranking, so choosing a level must not rank again.
      load: {
        ...plan.load,
        tripFuelLb: 0,
        ...(present && { fuelLb: present.fuelLb, taxiFuelLb: 0 }),
      },
    },
  );

  const surveyed = useMemo(() => {
    if (!route || !terrain) return undefined;
    const survey = route.present
      ? surveyAhead(route, route.present, terrain)
      : surveyPlan(route, terrain);
    return survey.success
      ? ok({ survey: survey.data, ground: terrainProfile(survey.data, terrain) })
      : survey;
  }, [route, terrain]);

  const aired = useMemo(() => {
    if (!surveyed?.success || !weather || !terrain) return undefined;
    const { route } = surveyed.data.survey;
    const winds = planWinds(weather, weather.typed);
    const forecast = buildAirField(route, planWinds(weather));
    return {
      ...surveyed.data,
      forecast,
      air: winds.kind === 'typed' ? buildAirField(route, winds) : forecast,
      around: { terrain, winds, at: new Date(weather.etd) },
    };
  }, [surveyed, weather, terrain]);

  return useMemo(() => {
    if (surveyed && !surveyed.success) return surveyed;
    if (!aired || !inputs || !context) return undefined;
    const { survey, air, ...shown } = aired;
    const loaded = planTrip(inputs, survey, air, context);
    const direct = { ...loaded, zeroFuelWeightLb: zeroFuelLb ?? loaded.zeroFuelWeightLb };
    const trip = fuelledTrip(direct, inputs.alternate, shown.around, inputs.loadFor);
    return ok(
      trip.success
        ? { ...shown, trip: trip.data, ranking: rankAltitudes(trip.data) }
        : { ...shown, trip: direct, ranking: trip },
    );
  }, [surveyed, aired, inputs, context, zeroFuelLb]);
}
