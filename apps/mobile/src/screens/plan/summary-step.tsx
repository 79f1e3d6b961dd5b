import type { RoutedPlan } from '@turboprop/domain';
import { buildReport, type PlanContext } from '@turboprop/planner';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Disclaimer } from '../../components/disclaimer.tsx';
import { Awaiting } from '../../components/states.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { usePlanContext } from '../../hooks/use-plan-context.ts';
import type { useTask } from '../../hooks/use-task.ts';
import { ReportOverview } from '../reports/report-overview.tsx';

const newReport = (plan: RoutedPlan, context: PlanContext) =>
  buildReport(plan, context, { id: randomUUID(), generatedAt: new Date().toISOString() });

function Summary({ plan, context }: { plan: RoutedPlan; context: PlanContext }) {
  const report = useMemo(() => newReport(plan, context), [plan, context]);
  if (!report.success) return <FailureBanner error={report.error} />;
  return (
    <>
      <ReportOverview report={report.data} />
      <Disclaimer sources={report.data.labels} />
    </>
  );
}

/** The top of the report that the plan would make now, with all of its flags. */
export function SummaryStep({ plan }: { plan: RoutedPlan }) {
  return (
    <Awaiting state={usePlanContext(plan.aircraft)}>
      {(context) => <Summary plan={plan} context={context} />}
    </Awaiting>
  );
}

interface GenerateActionProps {
  plan: RoutedPlan;
  task: ReturnType<typeof useTask>;
  onGenerated: (reportId: string) => Promise<void>;
}

export function GenerateAction({ plan, task, onGenerated }: GenerateActionProps) {
  const { records } = useAccount();
  const { result } = usePlanContext(plan.aircraft);
  const generate = (context: PlanContext) =>
    task.run(async () => {
      const report = newReport(plan, context);
      const saved = report.success ? await records.save('report', report.data) : report;
      if (saved.success) await onGenerated(saved.data.id);
      return saved;
    });
  return (
    <Action
      kind="primary"
      label="Generate Report"
      busy={task.busy}
      disabled={!result?.success}
      onPress={() => result?.success && generate(result.data)}
    />
  );
}
