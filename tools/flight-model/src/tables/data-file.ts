import { packPerformance, type PerformanceData, type Variant } from '@turboprop/domain';

export const dataFile = (variant: Variant): URL =>
  new URL(
    `../../../../packages/bundled-data/data/performance-${variant.toLowerCase()}.json`,
    import.meta.url,
  );

/** One table to a line, so that a change shows which tables it touched. */
export function dataFileText(data: PerformanceData): string {
  const { airframe, tables } = packPerformance(data);
  return `{"airframe":${JSON.stringify(airframe)},"tables":[\n${tables.map((table) => JSON.stringify(table)).join(',\n')}\n]}\n`;
}
