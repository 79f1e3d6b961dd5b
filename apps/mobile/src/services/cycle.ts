import { bundledCycle } from '@turboprop/bundled-data';
import type { Cycle } from '@turboprop/navdata';

/** The database cycle in use. */
export const useCycle = (): Cycle => bundledCycle;
