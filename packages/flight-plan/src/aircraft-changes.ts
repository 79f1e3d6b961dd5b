import { formatQuantity } from '@turboprop/aero';
import type { AircraftConfig, FlightPlan, UnitPrefs } from '@turboprop/domain';
import { isSame } from './same.ts';

/** An aircraft without what no figure depends on. */
export function flyingFigures(aircraft: AircraftConfig) {
  const { name, registration, notes, favourite, weighedOn, updatedAt, ...figures } = aircraft;
  return figures;
}

/** `saved`, with the fixed weights that were typed in the plan. */
export const withTypedWeights = (
  saved: AircraftConfig,
  { aircraft, typedItemIds }: FlightPlan,
): AircraftConfig => ({
  ...saved,
  fixedItems: saved.fixedItems.map((item) => {
    const own = aircraft.fixedItems.find(({ id }) => id === item.id && typedItemIds.includes(id));
    return own ? { ...item, weightLb: own.weightLb } : item;
  }),
});

const PARTS: Partial<Record<keyof AircraftConfig, string>> = {
  variant: 'variant',
  rvsmApproved: 'RVSM approval',
  seatTemplate: 'seats',
  seats: 'seats',
  fixedItems: 'fixed items',
  tableSetId: 'tables',
  modifications: 'modifications',
  corrections: 'corrections',
  useLearnedFactors: 'learned factors',
  learnedFactorsOff: 'learned factors',
};

/** How the aircraft as it is now stored differs from a plan's copy, in a pilot's words. */
export function aircraftChanges(
  plan: FlightPlan,
  saved: AircraftConfig | undefined,
  units: UnitPrefs,
): string[] {
  if (saved?.id !== plan.aircraft.id) return [];
  const was = plan.aircraft;
  const is = withTypedWeights(saved, plan);
  const figure = (label: string, key: 'emptyWeightLb' | 'emptyArmIn', kind: 'weight' | 'arm') =>
    `${label} ${formatQuantity(is[key], kind, units)}, was ${formatQuantity(was[key], kind, units)}`;
  const keys = [
    ...['emptyWeightLb', 'emptyArmIn', 'name', 'registration'],
    ...Object.keys(flyingFigures({ ...was, ...is })),
  ];
  const changes = (keys as (keyof AircraftConfig)[])
    .filter((key) => !isSame(was[key], is[key]))
    .map((key) => {
      if (key === 'emptyWeightLb') return figure('empty weight', key, 'weight');
      if (key === 'emptyArmIn') return figure('empty arm', key, 'arm');
      return key === 'name' || key === 'registration' ? key : (PARTS[key] ?? 'settings');
    });
  return [...new Set(changes)];
}

/** Whether the pilot has yet to say what to do about an edit to the aircraft. */
export const awaitsAircraftChoice = (...args: Parameters<typeof aircraftChanges>): boolean =>
  args[0].editLeftOut !== args[1]?.updatedAt && aircraftChanges(...args).length > 0;
