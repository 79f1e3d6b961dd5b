import { scaleOf } from '@turboprop/aero';
import type { Airframe, Quantity, UnitPrefs } from '@turboprop/domain';
import { getIn, type FormikProps } from 'formik';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconAction } from '../../../components/action.tsx';
import { Banner } from '../../../components/banner.tsx';
import { Card, Row, Stack } from '../../../components/layout.tsx';
import { ListRow } from '../../../components/list-row.tsx';
import { NumberField } from '../../../components/number-field.tsx';
import { TextField, type TextFieldProps } from '../../../components/text-field.tsx';
import type { IconName } from '../../../components/icon.tsx';
import { SPACE } from '../../../theme/theme.ts';
import type { AircraftForm } from './aircraft-form.ts';
import { figureText, retyped, type Figure, type FormErrors } from './figure.ts';

/** What every part of the editor works on. */
export interface Editing {
  formik: FormikProps<AircraftForm>;
  units: UnitPrefs;
  /** They show once the pilot has tried to save. */
  errors: FormErrors;
}

/** For the parts that show what a modification replaces. */
export interface Modifying {
  editing: Editing;
  base: Airframe;
}

interface FieldProps extends Pick<TextFieldProps, 'label' | 'aria-label' | 'hint' | 'placeholder'> {
  editing: Editing;
  path: string;
}

export function FormText({ editing, path, ...field }: FieldProps & TextFieldProps) {
  const { values, setFieldValue } = editing.formik;
  return (
    <TextField
      {...field}
      value={getIn(values, path) ?? ''}
      error={editing.errors[path]}
      onChangeText={(text) => setFieldValue(path, text)}
    />
  );
}

interface RowNameProps extends FieldProps {
  number: number;
  name: string;
  onRemove: () => void;
}

/** The name of one of a list's rows, with the button that removes the row. */
export const RowName = ({ number, name, onRemove, ...field }: RowNameProps) => (
  <FormText
    {...field}
    aria-label={`${field.label} ${number} name`}
    trailing={<IconAction label={`Remove ${name}`} icon="trash-can-outline" onPress={onRemove} />}
  />
);

interface FormFigureProps extends FieldProps {
  quantity: Quantity;
  signed?: boolean;
  /** For a narrow box: the unit goes in the label, and leaves the figure its room. */
  narrow?: boolean;
  /** Where its error is, if not at its own path. */
  errorPath?: string;
  onEdit?: () => void;
}

export function FormFigure({
  editing,
  path,
  errorPath = path,
  quantity,
  narrow,
  onEdit,
  ...field
}: FormFigureProps) {
  const { formik, units, errors } = editing;
  const { unit } = scaleOf(quantity, units);
  return (
    <NumberField
      {...field}
      {...(narrow ? { label: `${field.label} (${unit})`, accessibilityHint: unit } : { unit })}
      value={figureText(getIn(formik.values, path) as Figure, quantity, units)}
      error={errors[errorPath]}
      onChangeText={(text) => {
        onEdit?.();
        void formik.setFieldValue(path, retyped(text, quantity, units));
      }}
    />
  );
}

/** Fields side by side, whose errors may differ in height. */
export const FieldRow = ({ children }: { children: ReactNode }) => (
  <Row gap="sm" style={styles.fields}>
    {children}
  </Row>
);

/** Lines a button up with the boxes of the fields beside it. */
export const BesideFields = ({ children }: { children: ReactNode }) => (
  <Row gap="xs" style={styles.beside}>
    {children}
  </Row>
);

interface FormFoldProps {
  editing: Editing;
  /** The fields inside it, by the start of their paths. It opens when one of them is wrong. */
  paths: string[];
  icon: IconName;
  title: string;
  detail: string;
  children: ReactNode;
}

export function FormFold({ editing: { errors }, paths, children, ...row }: FormFoldProps) {
  const [open, setOpen] = useState(false);
  const isWrong = Object.keys(errors).some((path) => paths.some((start) => path.startsWith(start)));
  if (isWrong && !open) setOpen(true);
  const whole = errors[paths[0]!];
  return (
    <Card flush>
      <ListRow {...row} expanded={open} onPress={() => setOpen(!open)} />
      {open && (
        <Stack style={styles.folded}>
          {whole && <Banner tone="danger" message={whole} />}
          {children}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  beside: { marginTop: 23, marginHorizontal: -SPACE.xs },
  folded: { padding: SPACE.lg, paddingTop: 0 },
});
