import { formatNumber } from '@turboprop/aero';
import { flightCategory, type Sky } from './sky.ts';

/** "800 ft", "None" or "Unknown". A ceiling is given in feet everywhere. */
export const describeCeiling = ({ ceilingFt }: Sky): string =>
  ceilingFt === null ? 'Unknown' : ceilingFt === 'none' ? 'None' : `${formatNumber(ceilingFt)} ft`;

export const describeCategory = (sky: Sky): string => flightCategory(sky) ?? 'Unknown';
