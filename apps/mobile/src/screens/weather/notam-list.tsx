import { formatCount } from '@turboprop/aero';
import type { RoutedPlan } from '@turboprop/domain';
import { movementOf, notamsOfPlan, sidesOf } from '@turboprop/flight-plan';
import { isAirspace, notamTitle, reviewNotams } from '@turboprop/weather';
import { Stack } from '../../components/layout.tsx';
import { Fold } from '../../components/list-row.tsx';
import { Words } from '../../components/words.tsx';

function Notices({ plan }: { plan: RoutedPlan }) {
  const movements = sidesOf(plan).map((side) => movementOf(plan, side));
  return reviewNotams(notamsOfPlan(plan), movements).map(({ notam, flags }, index) => (
    <Stack key={index} gap="xs">
      <Words size="strong" tone={flags[0]?.level}>
        {notamTitle(notam)}
      </Words>
      <Words size="small" selectable>
        {notam.raw}
      </Words>
    </Stack>
  ));
}

/** Every notice of the briefing as it was issued, those on the planned runways first. */
export function NotamList({ plan }: { plan: RoutedPlan }) {
  const notams = notamsOfPlan(plan);
  if (notams.length === 0) return null;
  const airspace = notams.filter(isAirspace).length;
  return (
    <Fold
      title={`Read ${formatCount(notams.length, 'notice', 'notices')}`}
      detail={airspace > 0 ? `${airspace} on airspace, not checked against the route` : undefined}
    >
      <Notices plan={plan} />
    </Fold>
  );
}
