import type { FlightPlan, SummaryOf } from '@turboprop/domain';
import { planTitle } from '@turboprop/flight-plan';
import { Section } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { useRecord } from '../../hooks/use-records.ts';

const MOST = 5;

interface RecentRoutesProps {
  plans: readonly SummaryOf<'plan'>[];
  onPick: (plan: FlightPlan) => void;
}

function RouteRow({ id, onPick }: Pick<RecentRoutesProps, 'onPick'> & { id: string }) {
  const { result } = useRecord('plan', id);
  const plan = result?.success ? result.data : undefined;
  if (!plan) return null;
  return (
    <ListRow
      icon="history"
      title={planTitle(plan)}
      detail={plan.waypoints.length === 0 ? 'Direct' : `Waypoints: ${plan.waypoints.length}`}
      onPress={() => onPick(plan)}
    />
  );
}

/** The latest reported plan of each of the last few pairs of airports. */
export function RecentRoutes({ plans, onPick }: RecentRoutesProps) {
  const latest = new Map<string, string>();
  for (const { id, reported, from, to } of plans) {
    if (latest.size === MOST) break;
    if (reported && !latest.has(`${from} ${to}`)) latest.set(`${from} ${to}`, id);
  }
  if (latest.size === 0) return null;
  return (
    <Section flush label="Plan a route again">
      {[...latest.values()].map((id) => (
        <RouteRow key={id} id={id} onPick={onPick} />
      ))}
    </Section>
  );
}
