import { itemOnVariant, seatTemplateOf } from '@turboprop/calculators';
import {
  aircraftConfigSchema,
  type AircraftConfig,
  type Airframe,
  type FixedItem,
  type Seat,
  type SeatTemplateId,
  type UnitPrefs,
  type Variant,
} from '@turboprop/domain';
import { airframeOf, limitConflicts } from '@turboprop/tables';
import dayjs from 'dayjs';
import {
  figureOf,
  figureReader,
  typedRows,
  type Figure,
  type FormErrors,
  type Typed,
} from './figure.ts';
import {
  correctionsForm,
  modificationsForm,
  readCorrections,
  readModifications,
  type CorrectionsForm,
  type ModificationsForm,
} from './tail-form.ts';

export type ItemRow = Typed<FixedItem, 'weightLb' | 'armIn' | 'maxLb'>;
export type SeatRow = Typed<Seat, 'armIn'>;

export interface AircraftForm extends Omit<
  Typed<AircraftConfig, 'emptyWeightLb' | 'emptyArmIn'>,
  'fixedItems' | 'seats' | 'modifications' | 'corrections'
> {
  /** In place of the empty arm, while the weighing report is entered as weight and moment. */
  emptyMomentLbIn?: Figure;
  fixedItems: ItemRow[];
  seats: SeatRow[];
  modifications: ModificationsForm;
  corrections: CorrectionsForm;
}

/** The day on this device's calendar, as it is stored. */
export const dayOf = (date: Date): string => dayjs(date).format('YYYY-MM-DD');

export const formOf = (aircraft: AircraftConfig): AircraftForm => ({
  ...aircraft,
  emptyWeightLb: figureOf(aircraft.emptyWeightLb),
  emptyArmIn: figureOf(aircraft.emptyArmIn),
  fixedItems: typedRows(aircraft.fixedItems, 'weightLb', 'armIn', 'maxLb'),
  seats: typedRows(aircraft.seats, 'armIn'),
  modifications: modificationsForm(aircraft.modifications),
  corrections: correctionsForm(aircraft.corrections),
});

/** The empty arm, as typed or as the moment over the weight. */
export function emptyArmOf({ emptyWeightLb, emptyArmIn, emptyMomentLbIn }: AircraftForm): Figure {
  if (!emptyMomentLbIn) return emptyArmIn;
  const [momentLbIn, weightLb] = [emptyMomentLbIn.stored, emptyWeightLb.stored];
  if (momentLbIn === undefined || !weightLb) return { unreadable: emptyMomentLbIn.unreadable };
  // Only looking at the moment must not change the arm in its last digit.
  const isUntouched = momentLbIn === weightLb * (emptyArmIn.stored ?? NaN);
  return isUntouched ? emptyArmIn : figureOf(momentLbIn / weightLb);
}

export function withWeighingAs(form: AircraftForm, given: 'arm' | 'moment'): AircraftForm {
  const emptyArmIn = emptyArmOf(form);
  if (given === 'arm') return { ...form, emptyArmIn, emptyMomentLbIn: undefined };
  const momentLbIn = (form.emptyWeightLb.stored ?? NaN) * (emptyArmIn.stored ?? NaN);
  return { ...form, emptyArmIn, emptyMomentLbIn: figureOf(momentLbIn || undefined) };
}

/** The seats whose arms can be read, for the preview. */
export const readableSeats = ({ seats }: AircraftForm): Seat[] =>
  seats.flatMap((seat) =>
    seat.armIn.stored === undefined ? [] : [{ ...seat, armIn: seat.armIn.stored }],
  );

interface FormContext {
  units: UnitPrefs;
  today: string;
  /** The limits that modifications are laid over. */
  base: Airframe | undefined;
}

/** The configuration that a form describes, if it has no errors. The rules are those of the stored record. */
export function readForm(
  form: AircraftForm,
  { units, today, base }: FormContext,
): { aircraft?: AircraftConfig; errors: FormErrors } {
  const errors: FormErrors = {};
  const read = figureReader(errors);
  const parsed = aircraftConfigSchema.safeParse({
    ...form,
    registration: form.registration?.trim().toUpperCase() || undefined,
    weighedOn: form.weighedOn?.trim() || undefined,
    notes: form.notes?.trim() || undefined,
    emptyWeightLb: read.required('emptyWeightLb', form.emptyWeightLb),
    emptyArmIn: read.required('emptyArmIn', emptyArmOf(form)),
    fixedItems: read
      .rows('fixedItems', form.fixedItems, 'weightLb', 'armIn')!
      .map((item, index) => ({
        ...item,
        maxLb: read.optional(`fixedItems.${index}.maxLb`, item.maxLb),
      })),
    seats: read.rows('seats', form.seats, 'armIn'),
    modifications: readModifications(form.modifications, read, errors),
    corrections: readCorrections(form.corrections, read, errors),
  });
  for (const { path, message } of parsed.error?.issues ?? []) errors[path.join('.')] ??= message;
  if ((form.weighedOn?.trim() ?? '') > today) errors.weighedOn ??= 'This date is in the future';

  const modifications = parsed.data?.modifications;
  if (modifications && !base)
    errors.tableSetId = 'Modifications cannot be checked without these tables';
  if (modifications && base) {
    const inherited = limitConflicts(base, units).map(({ message }) => message);
    for (const { at, message } of limitConflicts(
      airframeOf(base, undefined, modifications),
      units,
    )) {
      const path = at === 'envelope' || at === 'fuelMoments' ? at : `limits.${at}`;
      if (!inherited.includes(message)) errors[`modifications.${path}`] ??= message;
    }
  }
  return { aircraft: Object.keys(errors).length === 0 ? parsed.data : undefined, errors };
}

export function hasEditedSeats(form: AircraftForm): boolean {
  const outline = (seats: Seat[]) =>
    seats.map(({ label, armIn, side }) => `${label} ${armIn} ${side}`).join();
  return (
    outline(readableSeats(form)) !== outline(seatTemplateOf(form.variant, form.seatTemplate).seats)
  );
}

export const withTemplate = (form: AircraftForm, seatTemplate: SeatTemplateId): AircraftForm => ({
  ...form,
  seatTemplate,
  seats: typedRows(seatTemplateOf(form.variant, seatTemplate).seats, 'armIn'),
});

/** The seats and standard items take the other variant's stations. What was given for this variant is let go. */
export function withVariant(form: AircraftForm, variant: Variant): AircraftForm {
  const fixedItems = form.fixedItems.map((row) => {
    if (row.armIn.stored === undefined) return row;
    const item = { label: row.label, armIn: row.armIn.stored, maxLb: row.maxLb.stored };
    const moved = itemOnVariant(item, form.variant, variant);
    return moved === item
      ? row
      : { ...row, armIn: figureOf(moved.armIn), maxLb: figureOf(moved.maxLb) };
  });
  const forVariant = {
    tableSetId: undefined,
    modifications: modificationsForm(),
    corrections: correctionsForm(),
    runwayPolicy: form.runwayPolicy && { ...form.runwayPolicy, takeoffRule: undefined },
  };
  return withTemplate({ ...form, ...forVariant, variant, fixedItems }, form.seatTemplate);
}
