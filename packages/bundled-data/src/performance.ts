import { performanceDataSchema, type PerformanceData, type Variant } from '@turboprop/domain';

// Bundlers need each path spelled out.
const FILES: Record<Variant, () => Promise<{ default: unknown }>> = {
  A: () => import('../data/performance-a.json'),
  B: () => import('../data/performance-b.json'),
};

const loaded: Partial<Record<Variant, Promise<PerformanceData>>> = {};

/** One variant's limits and modelled tables, read and validated the first time they are needed. */
export function loadBundledPerformance(variant: Variant): Promise<PerformanceData> {
  return (loaded[variant] ??= FILES[variant]().then(
    (file) => performanceDataSchema.parse(file.default),
    (error: unknown) => {
      // The web build fetches the file, so a later call may succeed.
      delete loaded[variant];
      throw error;
    },
  ));
}
