import {
  afterFill,
  carryFrom,
  carryInto,
  NO_WEIGHT,
  withWays,
  type Calculator,
  type Carried,
  type Fill,
  type InputValues,
  type Situation,
} from '@turboprop/calculators';
import { useEffect, useState } from 'react';
import { showToast } from '../../../components/toast.tsx';
import { aircraftSeen, todayChanged } from '../../../store/conditions-slice.ts';
import { useAppSelector, useAppStore } from '../../../store/store.ts';
import { useInputForm } from './use-input-form.ts';

/** A saved calculation's inputs, and what they were given for. */
export interface Reopened extends Omit<Situation, 'carried'> {
  inputs: InputValues;
}

interface Options {
  calculator: Calculator;
  /** Wins over what is carried over. */
  preset: InputValues;
  /** The form starts from this alone, and never touches today's conditions. */
  reopened?: Reopened;
  /** The pilot's aircraft that is in view. */
  configId?: string;
  onSubmit: () => void;
}

/** The form of any calculator. It starts from the conditions carried over, and passes its own on. */
export function useCalculatorForm({ calculator, preset, reopened, configId, onSubmit }: Options) {
  const store = useAppStore();
  const today = useAppSelector((state) => state.conditions.today);
  const [own, setOwn] = useState<Situation | undefined>(reopened && { ...reopened, carried: {} });
  const form = useInputForm(
    calculator,
    () =>
      reopened
        ? withWays(calculator, reopened.inputs)
        : { ...carryInto(calculator, today.carried), ...preset },
    onSubmit,
  );
  const { inputs, filled, edited, put } = form;
  const { values, submitCount } = form.formik;
  const [picked, setPicked] = useState(false);

  useEffect(() => {
    const before = store.getState().conditions.configId;
    if (reopened || configId === undefined || configId === before) return;
    store.dispatch(aircraftSeen(configId));
    if (before === undefined) return;
    // A weight that was carried over or taken from a load is the other aircraft's. One typed here stays.
    carry(store, NO_WEIGHT);
    if (inputs.weightLb && inputs.weightLb === filled.weightLb) put({ weightLb: undefined });
  });

  // A form that has only been opened passes on nothing, least of all its defaults.
  const passesOn = !reopened && (picked || edited.length > 0 || submitCount > 0);
  useEffect(() => {
    if (passesOn) carry(store, carryFrom(calculator, values, inputs));
  }, [passesOn, store, calculator, values, inputs, configId]);

  const { airfield, report } = own ?? today;
  return {
    ...form,
    airfield,
    report,
    /** Fills this form with what the pilot has picked. */
    pick(stored: InputValues) {
      setPicked(true);
      put(stored);
    },
    /** Fills this form, and the fields that only other calculators have. */
    fill(fillOf: (situation: Situation) => Fill) {
      const before = own
        ? { ...own, carried: { ...own.carried, ...carryFrom(calculator, values, inputs) } }
        : store.getState().conditions.today;
      const fill = fillOf(before);
      if (own) setOwn(afterFill(before, fill));
      else store.dispatch(todayChanged(afterFill(before, fill)));
      setPicked(true);
      put(carryInto(calculator, fill.changes));
      if (fill.notice) showToast(fill.notice);
    },
  };
}

function carry(store: ReturnType<typeof useAppStore>, changes: Carried): void {
  const { today } = store.getState().conditions;
  store.dispatch(todayChanged({ ...today, carried: { ...today.carried, ...changes } }));
}

export type CalculatorFormState = ReturnType<typeof useCalculatorForm>;
