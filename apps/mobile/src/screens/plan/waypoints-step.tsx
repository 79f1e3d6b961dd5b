import { distanceNm, formatQuantity, quantityParts } from '@turboprop/aero';
import { MAX_WAYPOINTS } from '@turboprop/domain';
import { routePoints, setRoute } from '@turboprop/flight-plan';
import { formatCoordinates } from '@turboprop/navdata';
import { useState } from 'react';
import { Action, IconAction } from '../../components/action.tsx';
import { Stat } from '../../components/figures.tsx';
import { Icon } from '../../components/icon.tsx';
import { Card, Grow, Row, Section } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { useUnits } from '../../hooks/use-settings.ts';
import { usePalette } from '../../theme/theme.ts';
import { WaypointSheet } from '../airports/waypoint-sheet.tsx';

export function WaypointsStep({ plan, onEdit }: PlanProps) {
  const units = useUnits();
  const { accent } = usePalette();
  const [adding, setAdding] = useState(false);
  const { waypoints } = plan;
  const points = routePoints(plan);
  const legs = points.map((point, index) => distanceNm(points[index - 1] ?? point, point));
  const totalNm = legs.reduce((sum, nm) => sum + nm);
  const extraNm = totalNm - distanceNm(points[0]!, points.at(-1)!);

  function moveEarlier(index: number) {
    const moved = [...waypoints];
    moved.splice(index - 1, 2, waypoints[index]!, waypoints[index - 1]!);
    onEdit(setRoute({ waypoints: moved }));
  }

  return (
    <>
      <Card>
        <Stat hero label="Route distance" {...quantityParts(totalNm, 'distance', units)} />
        <Words tone="note">
          {waypoints.length === 0
            ? 'Direct, on the great circle. Waypoints are optional.'
            : `${formatQuantity(extraNm, 'distance', units)} more than direct.`}
        </Words>
      </Card>
      <Section label="Route">
        {points.map((point, position) => {
          const index = position - 1;
          const isWaypoint = index in waypoints;
          const name = point.name ?? formatCoordinates(point);
          const icon = isWaypoint
            ? 'triangle-outline'
            : position === 0
              ? 'airplane-takeoff'
              : 'airplane-landing';
          return (
            <Row key={position} style={{ minHeight: 44 }}>
              <Icon name={icon} color={accent} />
              <Grow>
                <Words size="strong">{name}</Words>
                {position > 0 && (
                  <Words size="small">{`Leg of ${formatQuantity(legs[position]!, 'distance', units)}`}</Words>
                )}
              </Grow>
              {isWaypoint && index > 0 && (
                <IconAction
                  label={`Move ${name} earlier`}
                  icon="arrow-up"
                  onPress={() => moveEarlier(index)}
                />
              )}
              {isWaypoint && (
                <IconAction
                  label={`Remove ${name}`}
                  icon="close"
                  onPress={() =>
                    onEdit(setRoute({ waypoints: waypoints.filter((_, other) => other !== index) }))
                  }
                />
              )}
            </Row>
          );
        })}
        {waypoints.length < MAX_WAYPOINTS ? (
          <Action icon="plus" label="Add a waypoint" onPress={() => setAdding(true)} />
        ) : (
          <Words size="small">{`A route holds at most ${MAX_WAYPOINTS} waypoints.`}</Words>
        )}
      </Section>
      {adding && (
        <WaypointSheet
          near={points.at(-2)!}
          onPick={(waypoint) => onEdit(setRoute({ waypoints: [...waypoints, waypoint] }))}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
