import { z } from 'zod';
import { FLAG_CODES, NAMED_FLAG_CODES } from './flag-codes.ts';

const flagCodeSchema = z.union([
  z.enum(FLAG_CODES),
  z.templateLiteral([z.enum(NAMED_FLAG_CODES), ':', z.string()]),
]);
export type FlagCode = z.infer<typeof flagCodeSchema>;

/** Something a pilot must be told about a result. `danger` is red and `caution` amber. */
export const flagSchema = z.object({
  level: z.enum(['danger', 'caution', 'note']),
  /** A record from a newer version may have a code that this one lacks. Its words still show. */
  code: z.string().pipe(flagCodeSchema.catch('other')),
  message: z.string(),
});
export type Flag = z.infer<typeof flagSchema>;

/** Flags of one level keep their order. */
export const gravestFirst = (flags: readonly Flag[]): Flag[] =>
  flagSchema.shape.level.options.flatMap((level) => flags.filter((flag) => flag.level === level));
