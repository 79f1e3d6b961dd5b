import { z } from 'zod';

const endSchema = z
  .looseObject({ wet: z.boolean(), conditions: z.unknown().optional() })
  .transform(({ wet, ...end }) => ({ ...end, ...(wet && { condition: { surface: 'wet' } }) }));

const fixedItemsSchema = z.array(z.looseObject({ id: z.string(), weightLb: z.number() }));

/** The only rule that version 1 knew. */
const FUEL_POLICY = {
  reserveMin: 45,
  reservePower: 'normal',
  leastLandingLb: 0,
  contingencyPct: 0,
  approachMin: 0,
};

/**
 * Version 1 let some values outlive the route, hour or report that they were given for. They are
 * all kept, for the pilot to confirm. Nor did it say which fixed weights were typed in the plan,
 * so each that has a weight counts as typed.
 */
export const planFromVersion1 = z
  .looseObject({
    aircraft: z.looseObject({ fixedItems: fixedItemsSchema }),
    departure: endSchema.optional(),
    arrival: endSchema.optional(),
    briefing: z.unknown().optional(),
    cruise: z.looseObject({ swapDirections: z.boolean() }),
  })
  .transform(({ briefing, cruise: { swapDirections, ...cruise }, ...plan }) => {
    const doubtful = {
      typedWinds: cruise.winds,
      terrain: cruise.terrainFt,
      directionRule: swapDirections || undefined,
      'departure.conditions': plan.departure?.conditions,
      'arrival.conditions': plan.arrival?.conditions,
    };
    return {
      ...plan,
      fetched: briefing,
      pasted: [],
      cruise: { ...cruise, ...(swapDirections && { directionRule: 'westOdd' }) },
      fuelPolicy: FUEL_POLICY,
      typedItemIds: plan.aircraft.fixedItems.filter((item) => item.weightLb).map(({ id }) => id),
      givenFor: Object.fromEntries(
        Object.entries(doubtful)
          .filter(([, value]) => value !== undefined)
          .map(([name]) => [name, { unconfirmed: true }]),
      ),
    };
  });
