import { unpackPerformance, type PerformanceData, type Variant } from '@turboprop/domain';
import { loadOnce } from '@turboprop/navdata';

const unpacked = (file: { default: unknown }) => unpackPerformance(file.default);

// Bundlers need each path spelled out.
const LOADERS = {
  A: loadOnce(() => import('../data/performance-a.json').then(unpacked)),
  B: loadOnce(() => import('../data/performance-b.json').then(unpacked)),
};

/** One variant's limits and modelled tables. Each table is parsed the first time it is needed. */
export const loadBundledPerformance = (variant: Variant): Promise<PerformanceData> =>
  LOADERS[variant]();
