import type { PerformanceData, Variant } from '@turboprop/domain';

export const dataFile = (variant: Variant): URL =>
  new URL(
    `../../../../packages/bundled-data/data/performance-${variant.toLowerCase()}.json`,
    import.meta.url,
  );

/** One table to a line, so that a change shows which tables it touched. */
export const dataFileText = ({ airframe, tables }: PerformanceData): string =>
  `{"airframe":${JSON.stringify(airframe)},"tables":[\n${tables.map((table) => JSON.stringify(table)).join(',\n')}\n]}\n`;
