import { MAX_WAYPOINTS, type Waypoint } from '@turboprop/domain';
import { setRoute } from '@turboprop/flight-plan';
import { pointsOf } from '@turboprop/route';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { Card, Section } from '../../components/layout.tsx';
import { Panes } from '../../components/panes.tsx';
import { ScrollTarget } from '../../components/scroll-target.tsx';
import { Words } from '../../components/words.tsx';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import { useWide } from '../../theme/theme.ts';
import { WaypointSheet } from '../airports/waypoint-sheet.tsx';
import { EnterRoute } from '../route/enter-route.tsx';
import { ExportRoute } from '../route/export-route.tsx';
import { RouteDistance } from '../route/route-distance.tsx';
import { RouteMap } from '../route/route-map.tsx';
import { SkippedWords } from '../route/skipped-banner.tsx';
import { WaypointList } from '../route/waypoint-list.tsx';

export function WaypointsStep({ plan, onEdit }: PlanProps) {
  const wide = useWide();
  const [adding, setAdding] = useState(false);
  const { waypoints } = plan;
  const [departure, arrival] = [plan.departure?.airport, plan.arrival?.airport];
  const points = pointsOf({ departure, waypoints, arrival });
  const change = (changed: Waypoint[]) => onEdit(setRoute({ waypoints: changed }));

  const list = (
    <>
      <ScrollTarget name="route">
        <SkippedWords plan={plan} onEdit={onEdit} />
        <EnterRoute plan={plan} onEdit={onEdit} />
        <Section label="Route">
          <WaypointList points={points} onChange={change} />
          {waypoints.length < MAX_WAYPOINTS ? (
            <Action icon="plus" label="Add a waypoint" onPress={() => setAdding(true)} />
          ) : (
            <Words size="small">{`A route holds at most ${MAX_WAYPOINTS} waypoints.`}</Words>
          )}
        </Section>
      </ScrollTarget>
      <ExportRoute points={points} />
      {adding && (
        <WaypointSheet
          near={points.at(-2)!}
          onPick={(waypoint) => change([...waypoints, waypoint])}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
  return (
    <Panes aside={list} share={0.55}>
      <Card>
        <RouteDistance points={points} />
      </Card>
      <RouteMap points={points} height={wide ? 400 : 220} />
    </Panes>
  );
}
