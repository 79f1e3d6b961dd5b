import {
  blankForm,
  carryFrom,
  carryInto,
  NO_WEIGHT,
  readForm,
  toForm,
  type Calculator,
  type Carried,
  type FormValues,
  type InputValues,
} from '@turboprop/calculators';
import { useFormik } from 'formik';
import { useEffect, useMemo, useState } from 'react';
import { useUnits } from '../../../hooks/use-settings.ts';
import { aircraftSeen, conditionsCarried } from '../../../store/conditions-slice.ts';
import { useAppStore } from '../../../store/store.ts';

interface Options {
  calculator: Calculator;
  /** Wins over what is carried over. */
  preset: InputValues;
  /** Starts from the preset alone. */
  isolated: boolean;
  /** The pilot's aircraft that is in view. */
  configId?: string;
  onSubmit: () => void;
}

/** The form of any calculator. It starts from the conditions carried over, and passes its own on. */
export function useCalculatorForm({ calculator, preset, isolated, configId, onSubmit }: Options) {
  const store = useAppStore();
  const units = useUnits();
  const [filled, setFilled] = useState<InputValues>(() => ({
    ...(isolated ? {} : carryInto(calculator, store.getState().conditions.carried)),
    ...preset,
  }));
  const [initialValues] = useState(() => ({
    ...blankForm(calculator, units),
    ...toForm(calculator, filled, units),
  }));
  const formik = useFormik<FormValues>({
    initialValues,
    validate: (values) => readForm(calculator, values, units, filled).errors,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: async () => onSubmit(),
  });
  const { values, setFieldValue } = formik;
  // Read on every render, so that a field's message follows what is typed without a delay.
  const { inputs, errors } = useMemo(
    () => readForm(calculator, values, units, filled),
    [calculator, values, units, filled],
  );

  useEffect(() => {
    const before = store.getState().conditions.configId;
    if (configId === undefined || configId === before) return;
    store.dispatch(aircraftSeen(configId));
    if (before === undefined) return;
    // A weight that was carried over or taken from a load is the other aircraft's. One typed here stays.
    store.dispatch(conditionsCarried(NO_WEIGHT));
    if (!isolated && inputs.weightLb && inputs.weightLb === filled.weightLb) {
      put({ weightLb: undefined });
    }
  });

  const used = values !== initialValues || formik.submitCount > 0;
  useEffect(() => {
    if (used) store.dispatch(conditionsCarried(carryFrom(calculator, values, inputs)));
  }, [used, store, calculator, values, inputs, configId]);

  function put(stored: InputValues) {
    setFilled((before) => ({ ...before, ...stored }));
    // Field by field: Formik's setValues would undo an earlier call made in the same event.
    for (const [name, value] of Object.entries(toForm(calculator, stored, units))) {
      void setFieldValue(name, value);
    }
  }

  return {
    formik,
    inputs,
    errors,
    put,
    /** Fills this form, and the fields that only other calculators have. */
    fill(carried: Carried) {
      store.dispatch(conditionsCarried(carried));
      put(carryInto(calculator, carried));
    },
  };
}

export type CalculatorFormState = ReturnType<typeof useCalculatorForm>;
