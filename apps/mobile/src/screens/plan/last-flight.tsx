import { formatInstant } from '@turboprop/domain';
import { Section } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useRecord, useSummaries } from '../../hooks/use-records.ts';
import { FollowOnActions } from '../fuel/follow-on-actions.tsx';

/** The flight of the latest report, and the plans that can follow from it. */
export function LastFlight() {
  const reports = useSummaries('report').result;
  const { result } = useRecord('report', reports?.success ? reports.data[0]?.id : undefined);
  const report = result?.success ? result.data : undefined;
  if (!report) return null;
  return (
    <Section label="Last flight">
      <Words size="strong">{`${report.title} · ${formatInstant(report.etd)}`}</Words>
      <FollowOnActions report={report} />
    </Section>
  );
}
