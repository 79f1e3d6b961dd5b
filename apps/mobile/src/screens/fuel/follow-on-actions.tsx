import {
  fail,
  isRouted,
  ok,
  type FlightReport,
  type Result,
  type RoutedPlan,
} from '@turboprop/domain';
import { FOLLOW_ONS, followOn, isPlanOf, stepIndex, type FollowOn } from '@turboprop/flight-plan';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { randomUUID } from 'expo-crypto';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Grow, Row, Stack } from '../../components/layout.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useUnits } from '../../hooks/use-settings.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { RouteParams } from '../../navigation/routes.ts';
import { trueNow } from '../../services/clock.ts';

const KINDS = Object.keys(FOLLOW_ONS) as FollowOn[];

interface FollowOnProps {
  report: FlightReport;
  /** The plan that is open, which may be ahead of its stored copy. */
  plan?: RoutedPlan;
}

/** Next leg, Return and Fly again. Each stores a new plan and opens it. */
export function FollowOnActions({ report, plan }: FollowOnProps) {
  const { records } = useAccount();
  const navigation = useNavigation<NativeStackNavigationProp<RouteParams>>();
  const units = useUnits();
  const { busy, error, run } = useTask();

  async function lastPlan(): Promise<Result<RoutedPlan>> {
    if (plan) return ok(plan);
    const found = await records.fetchOne('plan', report.planId);
    if (!found.success) return found;
    if (found.data && isRouted(found.data) && isPlanOf(found.data, report)) return ok(found.data);
    const message = 'This report’s plan has been changed or deleted. Start a new flight instead.';
    return fail({ kind: 'notFound', message });
  }

  async function start(kind: FollowOn) {
    const saved = await run(async () => {
      const last = await lastPlan();
      if (!last.success) return last;
      const { id, aircraft } = last.data;
      const logs = await records.select('flightLog', ({ configId }) => configId === aircraft.id);
      if (!logs.success) return logs;
      const logged = logs.data.find(({ planId }) => planId === id);
      const fresh = { id: randomUUID(), now: trueNow(), units };
      return records.save('plan', followOn(kind, last.data, report, fresh, logged));
    });
    const step = String(stepIndex(FOLLOW_ONS[kind].opensAt) + 1);
    if (saved.success) navigation.push('Plan', { id: saved.data.id, step });
  }

  return (
    <Stack gap="sm">
      <Row gap="sm">
        {KINDS.map((kind) => (
          <Grow key={kind}>
            <Action
              label={FOLLOW_ONS[kind].label}
              spokenLabel={`${FOLLOW_ONS[kind].label}: ${report.title}`}
              disabled={busy}
              onPress={() => start(kind)}
            />
          </Grow>
        ))}
      </Row>
      {error && <FailureBanner error={error} />}
    </Stack>
  );
}
