import { formatNumber, wrapDeg, type SurfaceWind } from '@turboprop/aero';

const bearing = (deg: number) => `${String(wrapDeg(Math.round(deg)) || 360).padStart(3, '0')}°`;

/** "270° true at 12 kt, gusts 20 kt" */
export function describeWind({ windDirDeg, windKt, gustKt, sectorDeg }: SurfaceWind): string {
  if (windKt === 0 && !gustKt) return 'Calm';
  const direction = windDirDeg === 'VRB' ? 'Variable' : `${bearing(windDirDeg)} true`;
  return [
    `${direction} at ${formatNumber(windKt)} kt`,
    gustKt && `gusts ${formatNumber(gustKt)} kt`,
    sectorDeg && `varying ${sectorDeg.map(bearing).join(' to ')}`,
  ]
    .filter(Boolean)
    .join(', ');
}
