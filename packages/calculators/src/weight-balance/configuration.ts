import { formatQuantity } from '@turboprop/aero';
import {
  copyName,
  type AircraftConfig,
  type FixedItem,
  type UnitPrefs,
  type Variant,
} from '@turboprop/domain';
import { STANDARD_ITEMS } from './templates.ts';

type Range = [low: number, high: number];

/** Wide enough for any interior, and narrow enough to catch kilograms, a slipped digit or the other variant. */
const USUAL: Record<Variant, Record<'weightLb' | 'armIn' | 'stationIn' | 'seatIn', Range>> = {
  A: { weightLb: [8500, 11_000], armIn: [188, 210], stationIn: [30, 400], seatIn: [110, 400] },
  B: { weightLb: [7000, 9500], armIn: [176, 198], stationIn: [30, 370], seatIn: [110, 370] },
};

/** A heavier fixed item is more likely "2.125" read as thousands. */
const USUAL_ITEM_LB = 600;

function doubt(
  subject: string,
  value: number,
  [low, high]: Range,
  quantity: 'weight' | 'arm',
  units: UnitPrefs,
) {
  if (value >= low && value <= high) return undefined;
  const shown = (figure: number) => formatQuantity(figure, quantity, units);
  const usual = low > 0 ? `${shown(low)} to ${shown(high)}` : `under ${shown(high)}`;
  return `${subject} is ${shown(value)}. On this variant it is usually ${usual}.`;
}

/** The sentence to put to the pilot, if no seat is likely to be at this arm. */
export const seatArmDoubt = (label: string, armIn: number, variant: Variant, units: UnitPrefs) =>
  doubt(`The arm of ${label}`, armIn, USUAL[variant].seatIn, 'arm', units);

/** The same, if no fixed item is likely to weigh this much. */
export const itemWeightDoubt = (label: string, weightLb: number, units: UnitPrefs) =>
  doubt(`The weight of ${label}`, weightLb, [0, USUAL_ITEM_LB], 'weight', units);

/** Figures that are allowed but unlikely, each as a sentence to put to the pilot. */
export function implausibleFigures(aircraft: AircraftConfig, units: UnitPrefs): string[] {
  const { variant, emptyWeightLb, emptyArmIn, seats, fixedItems, modifications } = aircraft;
  const usual = USUAL[variant];
  return [
    doubt('The empty weight', emptyWeightLb, usual.weightLb, 'weight', units),
    doubt('The empty arm', emptyArmIn, usual.armIn, 'arm', units),
    ...fixedItems.map(({ label, weightLb }) => itemWeightDoubt(label, weightLb, units)),
    ...[...fixedItems, ...(modifications?.compartments ?? [])].map(({ label, armIn }) =>
      doubt(`The arm of ${label}`, armIn, usual.stationIn, 'arm', units),
    ),
    ...seats.map(({ label, armIn }) => seatArmDoubt(label, armIn, variant, units)),
  ].filter((sentence) => sentence !== undefined);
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

/** A copy whose edits never reach the original. */
export const duplicateAircraft = (
  aircraft: AircraftConfig,
  newId: () => string,
): AircraftConfig => ({
  ...aircraft,
  id: newId(),
  name: copyName(aircraft.name),
  favourite: false,
  seats: aircraft.seats.map((seat) => ({ ...seat })),
  fixedItems: aircraft.fixedItems.map((item) => ({ ...item, id: newId() })),
});
