import { z } from 'zod';
import { airframeSchema, type PerformanceData } from './airframe.ts';
import { perfTableSchema, type PerfTable } from './perf-table.ts';

/** A variant's data with each table's cells as JSON text, which costs nothing until it is needed. */
const packedSchema = z.object({
  airframe: airframeSchema,
  tables: z.array(z.object({ ...perfTableSchema.shape, data: z.string() })),
});
export type PackedPerformance = z.infer<typeof packedSchema>;

export const packPerformance = ({ airframe, tables }: PerformanceData): PackedPerformance => ({
  airframe,
  tables: tables.map((table) => ({ ...table, data: JSON.stringify(table.data) })),
});

/** Each table's cells are parsed and validated the first time that its `data` is read. */
export function unpackPerformance(packed: unknown): PerformanceData {
  const { airframe, tables } = packedSchema.parse(packed);
  return {
    airframe,
    tables: tables.map(({ data: text, ...description }) => {
      let cells: PerfTable['data'] | undefined;
      const parseCells = () =>
        perfTableSchema.parse({ ...description, data: JSON.parse(text) }).data;
      // Babel would run the getter once and copy its value if it stood beside a spread.
      return Object.defineProperty({ ...description }, 'data', {
        enumerable: true,
        get: () => (cells ??= parseCells()),
      }) as PerfTable;
    }),
  };
}
