import { formatQuantity } from '@turboprop/aero';
import type { AircraftConfig, FixedItem, UnitPrefs, Variant } from '@turboprop/domain';
import { STANDARD_ITEMS } from './templates.ts';

type Range = [low: number, high: number];

/** Wide enough for any interior, and narrow enough to catch kilograms, a slipped digit or the other variant. */
const USUAL: Record<Variant, { weightLb: Range; armIn: Range; stationIn: Range }> = {
  A: { weightLb: [8500, 11_000], armIn: [188, 210], stationIn: [30, 400] },
  B: { weightLb: [7000, 9500], armIn: [176, 198], stationIn: [30, 370] },
};

/** Figures that are allowed but unlikely, each as a sentence to put to the pilot. */
export function implausibleFigures(aircraft: AircraftConfig, units: UnitPrefs): string[] {
  const { variant, emptyWeightLb, emptyArmIn, seats, fixedItems } = aircraft;
  const usual = USUAL[variant];
  const check = (
    subject: string,
    value: number,
    [low, high]: Range,
    quantity: 'weight' | 'arm',
  ) => {
    if (value >= low && value <= high) return [];
    const shown = (figure: number) => formatQuantity(figure, quantity, units);
    return [
      `${subject} is ${shown(value)}. On variant ${variant} it is usually ${shown(low)} to ${shown(high)}.`,
    ];
  };
  return [
    ...check('The empty weight', emptyWeightLb, usual.weightLb, 'weight'),
    ...check('The empty arm', emptyArmIn, usual.armIn, 'arm'),
    ...[...fixedItems, ...seats].flatMap(({ label, armIn }) =>
      check(`The arm of ${label}`, armIn, usual.stationIn, 'arm'),
    ),
  ];
}

/** A standard item that is still at its station moves to the other variant's. Any other stays put. */
export function itemOnVariant<T extends Pick<FixedItem, 'label' | 'armIn' | 'maxLb'>>(
  item: T,
  from: Variant,
  to: Variant,
): T {
  const index = STANDARD_ITEMS[from].findIndex(
    ({ label, armIn }) => label === item.label && armIn === item.armIn,
  );
  return index < 0 ? item : { ...item, maxLb: undefined, ...STANDARD_ITEMS[to][index] };
}

/** A copy that shares nothing with the original. */
export const duplicateAircraft = (
  aircraft: AircraftConfig,
  newId: () => string,
): AircraftConfig => ({
  ...aircraft,
  id: newId(),
  name: `${aircraft.name.slice(0, 35).trimEnd()} copy`,
  favourite: false,
  seats: aircraft.seats.map((seat) => ({ ...seat })),
  fixedItems: aircraft.fixedItems.map((item) => ({ ...item, id: newId() })),
});
