import type { PerformanceData, Variant } from '@turboprop/domain';
import type { Navdata, Terrain } from '@turboprop/navdata';

export interface CycleInfo {
  version: string;
  /** The date of the data, as YYYY-MM-DD. */
  effectiveDate: string;
}

/** One edition of the aviation database. Each part is loaded and parsed on first use. */
export interface Cycle {
  info: CycleInfo;
  performance(variant: Variant): Promise<PerformanceData>;
  navdata(): Promise<Navdata>;
  terrain(): Promise<Terrain>;
}
