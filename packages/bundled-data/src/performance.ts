import { performanceDataSchema, type PerformanceData, type Variant } from '@turboprop/domain';
import { loadOnce } from '@turboprop/navdata';

const validated = (file: { default: unknown }) => performanceDataSchema.parse(file.default);

// Bundlers need each path spelled out.
const LOADERS = {
  A: loadOnce(() => import('../data/performance-a.json').then(validated)),
  B: loadOnce(() => import('../data/performance-b.json').then(validated)),
};

/** One variant's limits and modelled tables, read and validated the first time they are needed. */
export const loadBundledPerformance = (variant: Variant): Promise<PerformanceData> =>
  LOADERS[variant]();
