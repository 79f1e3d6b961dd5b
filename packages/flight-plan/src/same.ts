import stringify from 'fast-json-stable-stringify';

/** Whether two pieces of a plan would be stored alike. */
export const isSame = (a: unknown, b: unknown): boolean => a === b || stringify(a) === stringify(b);
