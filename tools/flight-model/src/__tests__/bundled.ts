import { loadBundledPerformance } from '@turboprop/bundled-data';
import { VARIANTS } from '@turboprop/domain';
import { createPerformance } from '@turboprop/tables';
import { AIRCRAFT } from '../aircraft/aircraft.ts';

export const BUNDLED = await Promise.all(
  VARIANTS.map(async (variant) => {
    const data = await loadBundledPerformance(variant);
    return { variant, ...data, performance: createPerformance(data), aircraft: AIRCRAFT[variant] };
  }),
);
