import type { z } from 'zod';
import { parse, type RefusalCode } from '@turboprop/domain';

/** Throw it from a route to refuse the request. The message is shown to the pilot. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly detail: { field?: string; code?: RefusalCode } = {},
  ) {
    super(message);
  }
}

export const notFound = (): HttpError => new HttpError(404, 'Not found');

export const signInNeeded = (): HttpError => new HttpError(401, 'Sign in to continue.');

export const diskFull = (): HttpError =>
  new HttpError(507, 'The server’s disk is full. Tell whoever runs it.');

/** A part of the request, checked against its schema. Anything else is refused with 400. */
export function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = parse(schema, value);
  if (result.success) return result.data;
  const { error } = result;
  throw new HttpError(400, error.message, { field: 'field' in error ? error.field : undefined });
}
