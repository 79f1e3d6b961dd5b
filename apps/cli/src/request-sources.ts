import { bundledCycle } from '@turboprop/bundled-data';
import type { RequestSources } from '@turboprop/planner';
import { openPerformance } from './performance.ts';

/** What a flight's request is answered from. `tables` is a folder of the pilot's own. */
export const openSources = async (tables?: string): Promise<RequestSources> => ({
  performanceOf: await openPerformance(tables),
  navdata: await bundledCycle.navdata(),
  terrain: await bundledCycle.terrain(),
  now: new Date(),
});
