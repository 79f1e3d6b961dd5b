import type { Runway, RunwayUse } from '@turboprop/domain';

/** Each end of a runway offers one distance for takeoff and another for landing. */
export const RUNWAY_USES = {
  takeoff: { distance: 'lengthFt', label: 'Takeoff distance available' },
  landing: { distance: 'landingFt', label: 'Landing distance available' },
} as const satisfies Record<RunwayUse, { distance: keyof Runway; label: string }>;
