import {
  calculate,
  compareRunwayEnds,
  fillSources,
  reportFlags,
  type Calculator,
  type FormValues,
  type InputValues,
} from '@turboprop/calculators';
import { useMemo } from 'react';
import { useClimbs } from '../../../hooks/use-climbs.ts';
import { useNow } from '../../../hooks/use-now.ts';
import { useUnits } from '../../../hooks/use-settings.ts';
import { performanceOf, type AircraftState } from './aircraft-in-view.tsx';
import type { CalculatorFormState } from './use-calculator-form.ts';

/** A press of Calculate. It lapses as soon as the form, the aircraft or the airport changes. */
export interface Request {
  values: FormValues;
  subject: string;
  /** Inputs that an action sets, and no field. */
  extra?: InputValues;
}

export const subjectOf = ({ airfield }: CalculatorFormState, aircraft?: AircraftState): string =>
  [aircraft?.config?.id, aircraft?.variant, airfield?.airport.icao, airfield?.runway?.ident].join();

/** The answer to a request, for as long as the request stands. */
export function useCalculation(
  calculator: Calculator,
  form: CalculatorFormState,
  aircraft: AircraftState | undefined,
  request: Request | undefined,
) {
  const units = useUnits();
  const now = useNow();
  const { climbs } = useClimbs();
  const performance = performanceOf(aircraft);
  const { airfield, report } = form;
  const stands =
    Object.keys(form.errors).length === 0 &&
    request?.values === form.formik.values &&
    request.subject === subjectOf(form, aircraft) &&
    (!aircraft || performance !== undefined);
  const current = stands ? request : undefined;
  const inputs = useMemo(() => ({ ...form.inputs, ...current?.extra }), [form.inputs, current]);
  const options = useMemo(
    () => ({
      performance,
      units,
      airfield: airfield && fillSources(calculator).airport ? { ...airfield, climbs } : undefined,
      flags: reportFlags(calculator, inputs, { report, icao: airfield?.airport.icao, now }),
    }),
    [performance, units, airfield, climbs, calculator, inputs, report, now],
  );
  const outcome = useMemo(() => {
    const result = current && calculate(calculator, inputs, options);
    const refused = result?.success === false;
    return {
      result,
      otherEnds: refused ? compareRunwayEnds(calculator, inputs, options) : undefined,
    };
  }, [current, calculator, inputs, options]);

  return {
    ...outcome,
    current,
    inputs,
    reportFlags: options.flags,
    explain: () => calculate(calculator, inputs, { ...options, explain: true }),
  };
}

export type CalculationState = ReturnType<typeof useCalculation>;
