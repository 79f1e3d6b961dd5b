import { quantityText, readQuantity } from '@turboprop/aero';
import { itemOnVariant, seatTemplateOf } from '@turboprop/calculators';
import {
  aircraftConfigSchema,
  type AircraftConfig,
  type FixedItem,
  type Seat,
  type SeatTemplateId,
  type UnitPrefs,
  type Variant,
} from '@turboprop/domain';
import dayjs from 'dayjs';

/** A figure as typed. Until it is edited it keeps its stored value, so that saving in kg never drifts. */
export interface Figure {
  text: string;
  stored?: number;
}

type Typed<T, K extends keyof T> = Omit<T, K> & Record<K, Figure>;
export type ItemRow = Typed<FixedItem, 'weightLb' | 'armIn'>;
export type SeatRow = Typed<Seat, 'armIn'>;

export interface AircraftForm extends Omit<
  Typed<AircraftConfig, 'emptyWeightLb' | 'emptyArmIn'>,
  'fixedItems' | 'seats'
> {
  fixedItems: ItemRow[];
  seats: SeatRow[];
}

/** By the path of the field, such as "seats.2.armIn". */
export type FormErrors = Record<string, string>;

export const BLANK: Figure = { text: '' };

/** The day on this device's calendar, as it is stored. */
export const dayOf = (date: Date): string => dayjs(date).format('YYYY-MM-DD');

const figureOf = (stored: number, quantity: 'weight' | 'arm', units: UnitPrefs): Figure => ({
  text: quantityText(stored, quantity, units),
  stored,
});

const seatRows = (seats: readonly Seat[], units: UnitPrefs): SeatRow[] =>
  seats.map((seat) => ({ ...seat, armIn: figureOf(seat.armIn, 'arm', units) }));

export const formOf = (aircraft: AircraftConfig, units: UnitPrefs): AircraftForm => ({
  ...aircraft,
  emptyWeightLb: figureOf(aircraft.emptyWeightLb, 'weight', units),
  emptyArmIn: figureOf(aircraft.emptyArmIn, 'arm', units),
  fixedItems: aircraft.fixedItems.map((item) => ({
    ...item,
    weightLb: figureOf(item.weightLb, 'weight', units),
    armIn: figureOf(item.armIn, 'arm', units),
  })),
  seats: seatRows(aircraft.seats, units),
});

function valueOf(
  { text, stored }: Figure,
  quantity: 'weight' | 'arm',
  units: UnitPrefs,
): number | string {
  if (stored !== undefined) return stored;
  const typed = readQuantity(text, quantity, units);
  return typed.success ? typed.data : typed.error.message;
}

/** The seats whose arms can be read, for the preview. */
export const readableSeats = ({ seats }: AircraftForm, units: UnitPrefs): Seat[] =>
  seats.flatMap((seat) => {
    const armIn = valueOf(seat.armIn, 'arm', units);
    return typeof armIn === 'number' ? [{ ...seat, armIn }] : [];
  });

/** The configuration that a form describes, if it has no errors. The rules are those of the stored record. */
export function readForm(
  form: AircraftForm,
  units: UnitPrefs,
  today: string,
): { aircraft?: AircraftConfig; errors: FormErrors } {
  const errors: FormErrors = {};
  const read = (path: string, figure: Figure, quantity: 'weight' | 'arm') => {
    const value = valueOf(figure, quantity, units);
    if (typeof value === 'string') errors[path] = value;
    return value;
  };
  const parsed = aircraftConfigSchema.safeParse({
    ...form,
    registration: form.registration?.trim().toUpperCase() || undefined,
    weighedOn: form.weighedOn?.trim() || undefined,
    notes: form.notes?.trim() || undefined,
    emptyWeightLb: read('emptyWeightLb', form.emptyWeightLb, 'weight'),
    emptyArmIn: read('emptyArmIn', form.emptyArmIn, 'arm'),
    fixedItems: form.fixedItems.map((item, index) => ({
      ...item,
      weightLb: read(`fixedItems.${index}.weightLb`, item.weightLb, 'weight'),
      armIn: read(`fixedItems.${index}.armIn`, item.armIn, 'arm'),
    })),
    seats: form.seats.map((seat, index) => ({
      ...seat,
      armIn: read(`seats.${index}.armIn`, seat.armIn, 'arm'),
    })),
  });
  for (const { path, message } of parsed.error?.issues ?? []) errors[path.join('.')] ??= message;
  if ((form.weighedOn?.trim() ?? '') > today) errors.weighedOn ??= 'This date is in the future';
  return { aircraft: Object.keys(errors).length === 0 ? parsed.data : undefined, errors };
}

export function hasEditedSeats(form: AircraftForm, units: UnitPrefs): boolean {
  const outline = (seats: Seat[]) =>
    seats.map(({ label, armIn, side }) => `${label} ${armIn} ${side}`).join();
  return (
    outline(readableSeats(form, units)) !==
    outline(seatTemplateOf(form.variant, form.seatTemplate).seats)
  );
}

export const withTemplate = (
  form: AircraftForm,
  seatTemplate: SeatTemplateId,
  units: UnitPrefs,
): AircraftForm => ({
  ...form,
  seatTemplate,
  seats: seatRows(seatTemplateOf(form.variant, seatTemplate).seats, units),
});

/** The seats and standard items take the other variant's stations, and the table set, being of one variant, is let go. */
export function withVariant(form: AircraftForm, variant: Variant, units: UnitPrefs): AircraftForm {
  const fixedItems = form.fixedItems.map((row) => {
    const armIn = valueOf(row.armIn, 'arm', units);
    if (typeof armIn === 'string') return row;
    const moved = itemOnVariant({ ...row, armIn }, form.variant, variant);
    return { ...moved, armIn: figureOf(moved.armIn, 'arm', units) };
  });
  return withTemplate(
    { ...form, variant, fixedItems, tableSetId: undefined },
    form.seatTemplate,
    units,
  );
}
