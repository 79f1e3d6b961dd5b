import { formatQuantity, quantityParts } from '@turboprop/aero';
import type { Waypoint } from '@turboprop/domain';
import { routeLengths } from '@turboprop/route';
import { Stat } from '../../components/figures.tsx';
import { Words } from '../../components/words.tsx';
import { useUnits } from '../../hooks/use-settings.ts';

export function RouteDistance({ points }: { points: readonly Waypoint[] }) {
  const units = useUnits();
  const { totalNm, detourNm } = routeLengths(points);
  return (
    <>
      <Stat hero label="Route distance" {...quantityParts(totalNm, 'distance', units)} />
      <Words tone="note">
        {points.length === 2
          ? 'Direct. Waypoints are optional.'
          : `${formatQuantity(detourNm, 'distance', units)} more than direct.`}
      </Words>
    </>
  );
}
