import { openCycle, type Cycle, type CycleParts } from '@turboprop/cycle';
import info from '../data/cycle-info.json';
import { loadBundledPerformance } from './performance.ts';

export const bundledParts: CycleParts = {
  navdata: async () => (await import('../data/navdata.json')).default,
  terrain: async () => (await import('../data/terrain.json')).default,
  performance: loadBundledPerformance,
};

export const bundledCycle: Cycle = openCycle(info, bundledParts);
