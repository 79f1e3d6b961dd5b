import { z } from 'zod';
import { instantSchema, latLonSchema, type LatLon } from './common.ts';
import { MAX_WAYPOINTS } from './plan.ts';
import { BRIEFING_ITEMS } from './weather.ts';

const endSchema = z.object({
  airport: latLonSchema.extend({
    icao: z.string().min(1).max(16),
    elevFt: z.number().min(-2000).max(20_000),
  }),
});

/** The part of a plan that its weather depends on. */
export const briefingRouteSchema = z.object({
  departure: endSchema,
  arrival: endSchema,
  alternate: endSchema.optional(),
  waypoints: z.array(latLonSchema).max(MAX_WAYPOINTS).default([]),
  etd: instantSchema,
});
export type BriefingRoute = z.infer<typeof briefingRouteSchema>;

/** `POST /plans/:id/weather`. The reply is a briefing with only the `items` asked for. */
export const briefingRequestSchema = z.object({
  /** Left out, the route is that of the stored plan. */
  route: briefingRouteSchema.optional(),
  items: z.array(z.enum(BRIEFING_ITEMS)).default([...BRIEFING_ITEMS]),
  sample: z.boolean().default(false),
});
export type BriefingRequest = z.infer<typeof briefingRequestSchema>;

/** The airports whose runways a flight may use. */
export const airportsOf = <Airport>(route: {
  departure: { airport: Airport };
  arrival: { airport: Airport };
  alternate?: { airport: Airport };
}): Airport[] =>
  [route.departure, route.arrival, route.alternate].flatMap((end) => end?.airport ?? []);

/** From departure to destination. */
export const pathOf = ({ departure, waypoints, arrival }: BriefingRoute): LatLon[] => [
  departure.airport,
  ...waypoints,
  arrival.airport,
];

/** On to the alternate, if there is one: all that the winds must cover. */
export const wholePathOf = (route: BriefingRoute): LatLon[] =>
  route.alternate ? [...pathOf(route), route.alternate.airport] : pathOf(route);
