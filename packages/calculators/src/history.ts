import { invalid, MODELLED_DATA, ok, type Calculation, type Result } from '@turboprop/domain';
import { answerSchema, type Answer } from './core/answer.ts';
import type { InputValues } from './core/input.ts';

const VERSION = 1;

/** Freezes an answer as a record. Reopening it shows these figures, whatever the tables become. */
export function freezeCalculation(
  record: Pick<Calculation, 'id' | 'kind' | 'aircraft' | 'createdAt'>,
  inputs: InputValues,
  { outputs, ...shown }: Answer,
): Calculation {
  return { ...record, inputs, outputs, shown: { version: VERSION, ...shown } };
}

export function savedAnswer({ outputs, shown }: Calculation): Result<Answer> {
  // A result saved without the field says so among its sources.
  const modelled = Array.isArray(shown?.sources) && shown.sources.includes(MODELLED_DATA);
  const parsed = answerSchema.safeParse({ modelled, ...shown, outputs });
  return shown?.version === VERSION && parsed.success
    ? ok(parsed.data)
    : invalid('This result was saved by another version of the app. Update the app to read it.');
}
