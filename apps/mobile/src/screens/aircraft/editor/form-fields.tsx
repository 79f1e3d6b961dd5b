import { scaleOf } from '@turboprop/aero';
import type { UnitPrefs } from '@turboprop/domain';
import { getIn, type FormikProps } from 'formik';
import { NumberField } from '../../../components/number-field.tsx';
import { TextField, type TextFieldProps } from '../../../components/text-field.tsx';
import type { AircraftForm, Figure, FormErrors } from './aircraft-form.ts';

/** What every part of the editor works on. The units are those that the form opened in. */
export interface Editing {
  formik: FormikProps<AircraftForm>;
  units: UnitPrefs;
}

interface FieldProps extends Pick<TextFieldProps, 'label' | 'aria-label' | 'hint'> {
  editing: Editing;
  path: string;
}

/** Errors show once the pilot has tried to save. */
export const errorsOf = ({ formik }: Editing): FormErrors =>
  formik.submitCount > 0 ? (formik.errors as FormErrors) : {};

export function FormText({ editing, path, ...field }: FieldProps & TextFieldProps) {
  const { values, setFieldValue } = editing.formik;
  return (
    <TextField
      {...field}
      value={getIn(values, path) ?? ''}
      error={errorsOf(editing)[path]}
      onChangeText={(text) => setFieldValue(path, text)}
    />
  );
}

export function FormFigure({
  editing,
  path,
  quantity,
  ...field
}: FieldProps & { quantity: 'weight' | 'arm' }) {
  const { values, setFieldValue } = editing.formik;
  return (
    <NumberField
      {...field}
      unit={scaleOf(quantity, editing.units).unit}
      value={(getIn(values, path) as Figure).text}
      error={errorsOf(editing)[path]}
      onChangeText={(text) => setFieldValue(path, { text })}
    />
  );
}
