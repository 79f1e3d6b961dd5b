import { DISCLAIMER, ok, parse, variantSchema, type Result, type Variant } from '@turboprop/domain';
import type { Performance } from '@turboprop/tables';
import { z } from 'zod';
import { CALCULATOR_KINDS, CALCULATORS } from './catalogue.ts';
import { calculate, NEEDS_VARIANT } from './core/calculate.ts';
import type { InputValues } from './core/input.ts';
import { answerWeightBalance } from './weight-balance/index.ts';

const requestSchema = z.strictObject({
  kind: z.enum(['weightBalance', ...CALCULATOR_KINDS]),
  variant: variantSchema.optional(),
  inputs: z.record(z.string(), z.unknown()),
});

/** Answers one request of the command line: `{ kind, variant, inputs }`. */
export async function answerRequest(
  request: unknown,
  performanceOf: (variant: Variant) => Promise<Performance>,
): Promise<Result<object>> {
  const parsed = parse(requestSchema, request);
  if (!parsed.success) return parsed;
  const { kind, variant, inputs } = parsed.data;
  const performance = variant && (await performanceOf(variant));

  if (kind === 'weightBalance') {
    const balance = performance ? answerWeightBalance(performance, inputs) : NEEDS_VARIANT;
    return balance.success ? ok({ ...balance.data, inputs, disclaimer: DISCLAIMER }) : balance;
  }
  const answer = calculate(CALCULATORS[kind], inputs as InputValues, {
    performance,
    explain: true,
  });
  if (!answer.success) return answer;
  const { outputs, flags, sources, working } = answer.data;
  return ok({
    outputs,
    flags,
    source: sources.join('; '),
    inputs,
    working,
    disclaimer: DISCLAIMER,
  });
}
