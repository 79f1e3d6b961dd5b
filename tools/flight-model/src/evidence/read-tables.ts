import { calculate, CALCULATORS, type InputValues } from '@turboprop/calculators';
import type { Selectors, TableKind } from '@turboprop/domain';
import type { Conditions, OutputOf, Performance } from '@turboprop/tables';

/** One reading, or NaN where the chart refuses. */
export const read =
  <K extends TableKind>(kind: K, output: OutputOf<K>, selectors: Selectors, at: Conditions) =>
  (performance: Performance): number => {
    const reading = performance.chart(kind, { antiIce: false, ...selectors }).lookUp(at);
    return reading.success ? reading.data.values[output] : NaN;
  };

/** An output of a calculator, as a pilot gets it, or NaN where it refuses. */
export const calculated =
  (kind: 'takeoff' | 'landing', output: string, inputs: InputValues) =>
  (performance: Performance): number => {
    const answer = calculate(CALCULATORS[kind], inputs, { performance });
    return answer.success ? Number(answer.data.outputs[output]) : NaN;
  };
