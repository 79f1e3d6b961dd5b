import { formatBearing, formatNumber, type SurfaceWind } from '@turboprop/aero';

/** "270° true at 12 kt, gusts 20 kt" */
export function describeWind({ windDirDeg, windKt, gustKt, sectorDeg }: SurfaceWind): string {
  if (windKt === 0 && !gustKt) return 'Calm';
  const direction = windDirDeg === 'VRB' ? 'Variable' : `${formatBearing(windDirDeg)} true`;
  return [
    `${direction} at ${formatNumber(windKt)} kt`,
    gustKt && `gusts ${formatNumber(gustKt)} kt`,
    sectorDeg && `varying ${sectorDeg.map(formatBearing).join(' to ')}`,
  ]
    .filter(Boolean)
    .join(', ');
}
