import type { z } from 'zod';
import { invalid, ok, type Result } from './result.ts';

const WORDING: z.core.ParseContext<z.core.$ZodIssue> = {
  error: ({ code, input }) =>
    code === 'invalid_type' && input === undefined ? 'Missing' : undefined,
};

/** Checks `value` against `schema`; the refusal names the first field at fault. */
export function parse<T>(schema: z.ZodType<T>, value: unknown): Result<T> {
  const parsed = schema.safeParse(value, WORDING);
  if (parsed.success) return ok(parsed.data);
  const { path, message } = parsed.error.issues[0]!;
  const field = path.join('.');
  return field ? invalid(`${field}: ${message}`, field) : invalid(message);
}
