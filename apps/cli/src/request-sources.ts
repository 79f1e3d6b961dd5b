import { bundledCycle } from '@turboprop/bundled-data';
import type { RequestSources } from '@turboprop/planner';
import { openPerformance, type PerformanceOptions } from './performance.ts';

/** What a flight's request is answered from. */
export const openSources = async (options: PerformanceOptions): Promise<RequestSources> => ({
  performanceOf: await openPerformance(options),
  navdata: await bundledCycle.navdata(),
  terrain: await bundledCycle.terrain(),
  now: new Date(),
});
