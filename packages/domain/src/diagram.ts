import { z } from 'zod';
import { alertLevelSchema } from './figure.ts';

/** Distances laid along a runway, from brake release. */
const runwayDiagramSchema = z.object({
  kind: z.literal('runway'),
  availableFt: z.number().optional(),
  bars: z.array(
    z.object({
      label: z.string(),
      lengthFt: z.number(),
      governs: z.boolean(),
      level: alertLevelSchema.optional(),
    }),
  ),
});
export type RunwayDiagram = z.infer<typeof runwayDiagramSchema>;

const pointSchema = z.tuple([z.number(), z.number()]);
export type PathPoint = [nm: number, ft: number];

/** Flight paths seen from the side. Each point is a distance in nm and a height in ft. */
const pathDiagramSchema = z.object({
  kind: z.literal('path'),
  xTitle: z.string(),
  yTitle: z.string(),
  lines: z.array(
    z.object({
      label: z.string(),
      role: z.enum(['main', 'other', 'required', 'ground']),
      points: z.array(pointSchema),
      level: alertLevelSchema.optional(),
    }),
  ),
  obstacles: z.array(z.object({ top: pointSchema, level: alertLevelSchema.optional() })),
});
export type PathDiagram = z.infer<typeof pathDiagramSchema>;

/** A picture of the rows that it stands above. It says nothing that they do not. */
export const diagramSchema = z.discriminatedUnion('kind', [runwayDiagramSchema, pathDiagramSchema]);
export type Diagram = z.infer<typeof diagramSchema>;
