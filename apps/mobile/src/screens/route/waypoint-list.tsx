import { formatQuantity } from '@turboprop/aero';
import type { Waypoint } from '@turboprop/domain';
import { formatCoordinates } from '@turboprop/navdata';
import { routeLengths } from '@turboprop/route';
import { IconAction } from '../../components/action.tsx';
import { Icon } from '../../components/icon.tsx';
import { Grow, Row } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { TOUCH_TARGET, usePalette } from '../../theme/theme.ts';

interface WaypointListProps {
  /** From the departure to the destination. */
  points: readonly Waypoint[];
  /** Gives the points between the two. */
  onChange: (waypoints: Waypoint[]) => void;
}

export function WaypointList({ points, onChange }: WaypointListProps) {
  const units = useUnits();
  const { accent } = usePalette();
  const { legsNm } = routeLengths(points);

  function splice(from: number, count: number, ...others: Waypoint[]) {
    onChange([...points.slice(1, from), ...others, ...points.slice(from + count, -1)]);
  }

  return points.map((point, index) => {
    const isWaypoint = index > 0 && index < points.length - 1;
    const name = point.name ?? formatCoordinates(point);
    const end = index === 0 ? 'airplane-takeoff' : 'airplane-landing';
    return (
      <Row key={index} gap="sm" style={{ minHeight: TOUCH_TARGET }}>
        <Icon name={isWaypoint ? 'triangle-outline' : end} color={accent} />
        <Grow>
          <Words size="strong">{name}</Words>
          {index > 0 && (
            <Words size="small">{`Leg of ${formatQuantity(legsNm[index]!, 'distance', units)}`}</Words>
          )}
        </Grow>
        {isWaypoint && index > 1 && (
          <IconAction
            label={`Move ${name} earlier`}
            icon="arrow-up"
            onPress={() => splice(index - 1, 2, point, points[index - 1]!)}
          />
        )}
        {isWaypoint && (
          <IconAction label={`Remove ${name}`} icon="close" onPress={() => splice(index, 1)} />
        )}
      </Row>
    );
  });
}
