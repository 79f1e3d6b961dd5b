import type { AircraftConfig, RoutedPlan } from '@turboprop/domain';
import { runwayWeather, type PlanContext } from '@turboprop/flight-plan';
import { buildReport } from '@turboprop/report';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { Disclaimer } from '../../components/disclaimer.tsx';
import { Section } from '../../components/layout.tsx';
import { Panes } from '../../components/panes.tsx';
import { Awaiting } from '../../components/states.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useNow } from '../../hooks/use-now.ts';
import { usePlanContext } from '../../hooks/use-plan-context.ts';
import type { PlanProps } from '../../hooks/use-plan-editing.ts';
import type { useTask } from '../../hooks/use-task.ts';
import { trueNow } from '../../services/clock.ts';
import { useWide } from '../../theme/theme.ts';
import { FollowOnActions } from '../fuel/follow-on-actions.tsx';
import { ReportHead, ReportSummary } from '../reports/report-overview.tsx';
import { RunwayConditions } from '../weather/runway-conditions.tsx';

interface SummaryProps extends PlanProps<RoutedPlan> {
  /** The plan's aircraft as it is now stored. */
  saved: AircraftConfig | undefined;
}

const newReport = (
  { plan, saved }: Omit<SummaryProps, 'onEdit'>,
  context: PlanContext,
  now: Date,
) => buildReport(plan, { ...context, saved }, { id: randomUUID(), generatedAt: now.toISOString() });

function Summary({ plan, onEdit, saved, context }: SummaryProps & { context: PlanContext }) {
  const now = useNow();
  const wide = useWide();
  const report = useMemo(
    () => newReport({ plan, saved }, context, now),
    [plan, saved, context, now],
  );
  if (!report.success) return <FailureBanner error={report.error} />;
  // The weather step had only an estimate of this, and a headwind can outlast its reports.
  const arrivesAt = new Date(report.data.eta);
  const rest = (
    <>
      <Section label="After this flight">
        <FollowOnActions report={report.data} plan={plan} />
      </Section>
      <Disclaimer sources={report.data.labels} />
    </>
  );
  return (
    <Panes
      aside={
        <>
          <ReportSummary report={report.data} />
          {!wide && rest}
        </>
      }
    >
      {runwayWeather(plan, 'arrival', arrivesAt).status === 'confirm' && (
        <RunwayConditions plan={plan} side="arrival" at={arrivesAt} onEdit={onEdit} />
      )}
      <ReportHead report={report.data} />
      {wide && rest}
    </Panes>
  );
}

/** The top of the report that the plan would make now, with all of its flags. */
export function SummaryStep(props: SummaryProps) {
  return (
    <Awaiting state={usePlanContext(props.plan.aircraft)}>
      {(context) => <Summary {...props} context={context} />}
    </Awaiting>
  );
}

interface GenerateActionProps extends Omit<SummaryProps, 'onEdit'> {
  /** Weather is on its way, and belongs in the report. */
  waiting: boolean;
  task: ReturnType<typeof useTask>;
  onGenerated: (reportId: string) => Promise<void>;
}

export function GenerateAction({ waiting, task, onGenerated, ...props }: GenerateActionProps) {
  const { records } = useAccount();
  const { result } = usePlanContext(props.plan.aircraft);
  const generate = (context: PlanContext) =>
    task.run(async () => {
      const report = newReport(props, context, trueNow());
      const saved = report.success ? await records.save('report', report.data) : report;
      if (saved.success) await onGenerated(saved.data.id);
      return saved;
    });
  return (
    <Action
      kind="primary"
      label="Generate Report"
      busy={task.busy || waiting}
      disabled={!result?.success}
      onPress={() => result?.success && generate(result.data)}
    />
  );
}
