import type { RoutedPlan } from '@turboprop/domain';
import { runwayWeather, type PlanContext } from '@turboprop/flight-plan';
import { buildReport } from '@turboprop/report';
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
import { RunwayConditions } from '../weather/runway-conditions.tsx';
import type { StepProps } from './plan-edits.ts';

const newReport = (plan: RoutedPlan, context: PlanContext) =>
  buildReport(plan, context, { id: randomUUID(), generatedAt: new Date().toISOString() });

function Summary({ plan, onChange, context }: StepProps<RoutedPlan> & { context: PlanContext }) {
  const report = useMemo(() => newReport(plan, context), [plan, context]);
  if (!report.success) return <FailureBanner error={report.error} />;
  // The weather step had only an estimate of this, and a headwind can outlast its reports.
  const arrivesAt = new Date(report.data.eta);
  return (
    <>
      {runwayWeather(plan, 'arrival', arrivesAt).status === 'confirm' && (
        <RunwayConditions plan={plan} side="arrival" at={arrivesAt} onChange={onChange} />
      )}
      <ReportOverview report={report.data} />
      <Disclaimer sources={report.data.labels} />
    </>
  );
}

/** The top of the report that the plan would make now, with all of its flags. */
export function SummaryStep(props: StepProps<RoutedPlan>) {
  return (
    <Awaiting state={usePlanContext(props.plan.aircraft)}>
      {(context) => <Summary {...props} context={context} />}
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
