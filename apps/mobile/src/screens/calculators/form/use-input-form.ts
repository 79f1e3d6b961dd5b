import {
  blankForm,
  readForm,
  toForm,
  type FormValues,
  type HasForm,
  type InputValues,
} from '@turboprop/calculators';
import { useFormik } from 'formik';
import { useMemo, useState } from 'react';
import { useUnits } from '../../../hooks/use-settings.ts';

/** A Formik form over a description of inputs, which holds each input's zod rules. */
export function useInputForm(
  described: HasForm,
  start: () => InputValues,
  onSubmit: () => unknown,
) {
  const units = useUnits();
  const [filled, setFilled] = useState(start);
  const [initialValues] = useState(() => ({
    ...blankForm(described, units),
    ...toForm(described, filled, units),
  }));
  /** The fields that the pilot has changed by hand. */
  const [edited, setEdited] = useState<string[]>([]);
  const formik = useFormik<FormValues>({
    initialValues,
    validate: (values) => readForm(described, values, units, filled).errors,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: async () => onSubmit(),
  });
  const { values, setFieldValue } = formik;
  // Read on every render, so that a field's message follows what is typed without a delay.
  const { inputs, errors } = useMemo(
    () => readForm(described, values, units, filled),
    [described, values, units, filled],
  );

  return {
    formik,
    inputs,
    errors,
    filled,
    edited,
    edit(name: string, value: string | boolean) {
      setEdited((before) => (before.includes(name) ? before : [...before, name]));
      void setFieldValue(name, value);
    },
    /** Fills fields with stored values. */
    put(stored: InputValues) {
      setFilled((before) => ({ ...before, ...stored }));
      setEdited((before) => before.filter((name) => !(name in stored)));
      // Field by field: Formik's setValues would undo an earlier call made in the same event.
      for (const [name, value] of Object.entries(toForm(described, stored, units))) {
        void setFieldValue(name, value);
      }
    },
  };
}

export type InputForm = ReturnType<typeof useInputForm>;
