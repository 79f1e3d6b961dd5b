import type { AircraftConfig, FixedItem, FuelPolicy, Load } from '@turboprop/domain';
import { withTypedWeights } from '../aircraft-changes.ts';
import type { PlanEdit } from './plan-edit.ts';

/** A load belongs to its aircraft, so another aircraft comes with its own. */
export const chooseAircraft = (aircraft: AircraftConfig, load: Load): PlanEdit => ({
  changes: 'aircraft',
  replaces: 'the load',
  apply: (plan) =>
    plan.aircraft.id === aircraft.id
      ? plan
      : { ...plan, aircraft, load, typedItemIds: [], editLeftOut: undefined },
});

/** Takes the aircraft as it is now stored. The load and the weights typed in the plan stay. */
export const updateAircraft = (saved: AircraftConfig): PlanEdit => ({
  changes: 'aircraft figures',
  apply: (plan) => ({
    ...plan,
    aircraft: withTypedWeights(saved, plan),
    typedItemIds: plan.typedItemIds.filter((id) => saved.fixedItems.some((item) => item.id === id)),
    editLeftOut: undefined,
  }),
});

/** Goes on with the plan's own copy. The report says so. */
export const leaveOutAircraftEdit = (saved: AircraftConfig): PlanEdit => ({
  changes: 'aircraft figures',
  apply: (plan) => ({ ...plan, editLeftOut: saved.updatedAt }),
});

export const setLoad = (load: Load): PlanEdit => ({
  changes: 'load',
  typedIn: 'load',
  apply: (plan) => ({ ...plan, load: { ...load, tripFuelLb: plan.load.tripFuelLb } }),
});

export const setFixedItems = (fixedItems: FixedItem[]): PlanEdit => ({
  changes: 'load',
  typedIn: 'fixedItems',
  apply(plan) {
    const retyped = fixedItems.filter(({ id, weightLb }) =>
      plan.aircraft.fixedItems.some((item) => item.id === id && item.weightLb !== weightLb),
    );
    return {
      ...plan,
      aircraft: { ...plan.aircraft, fixedItems },
      typedItemIds: [...new Set([...plan.typedItemIds, ...retyped.map(({ id }) => id)])],
    };
  },
});

export const setFuelPolicy = (fuelPolicy: FuelPolicy): PlanEdit => ({
  changes: 'fuel policy',
  apply: (plan) => ({ ...plan, fuelPolicy }),
});
