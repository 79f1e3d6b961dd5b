import { useNavigation } from '@react-navigation/native';
import type { FlightReport } from '@turboprop/domain';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { Grow, Row, Stack } from '../../components/layout.tsx';
import { showToast } from '../../components/toast.tsx';
import { useAccount, useOnline } from '../../hooks/use-account.tsx';
import { useTask } from '../../hooks/use-task.ts';
import { flightLogParams } from '../cruise-altitude/routes.ts';
import { FollowOnActions } from '../fuel/follow-on-actions.tsx';
import { deleteReport, endLink, LINK_STAYS_LIVE } from './report-actions.ts';
import { ReportView } from './report-view.tsx';
import { RevocationNotice } from './revocation-notice.tsx';
import { ShareSheet } from './share-sheet.tsx';

/** The main things to do with a report. They stay in sight under it. */
export function ReportButtons({ report }: { report: FlightReport }) {
  const { navigate } = useNavigation();
  const [sharing, setSharing] = useState(false);
  return (
    <>
      <RevocationNotice reportId={report.id} />
      <Row>
        <Grow>
          <Action
            icon="cube-outline"
            label="3D Preview"
            onPress={() => navigate('Preview', { id: report.id })}
          />
        </Grow>
        <Grow>
          <Action
            kind="primary"
            icon="share-variant"
            label="Share"
            onPress={() => setSharing(true)}
          />
        </Grow>
        {sharing && <ShareSheet report={report} onClose={() => setSharing(false)} />}
      </Row>
    </>
  );
}

interface OwnReportProps {
  report: FlightReport;
  column?: boolean;
  onDeleted?: () => void;
}

/** A report as its owner sees it, on its own screen or beside the list. */
export function OwnReport({ report, column, onDeleted }: OwnReportProps) {
  const { navigate } = useNavigation();
  const account = useAccount();
  const online = useOnline();
  const confirm = useConfirm();
  const { busy, error, run } = useTask();

  async function remove() {
    const link = !report.shared ? '' : online ? ' Its link stops working.' : ` ${LINK_STAYS_LIVE}`;
    const agreed = await confirm({
      title: 'Delete this report?',
      message: `${report.title} is deleted from all your devices.${link}`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed || !(await run(() => deleteReport(account, report))).success) return;
    onDeleted?.();
    const live = report.shared && !(await endLink(account, report));
    showToast(live ? `Report deleted. ${LINK_STAYS_LIVE}` : 'Report deleted');
  }

  const onward = (
    <Stack gap="sm">
      <Row gap="sm">
        <Grow>
          <Action
            icon="chart-timeline-variant"
            label="In flight"
            spokenLabel="Best altitude in flight"
            onPress={() => navigate('BestAltitude', { planId: report.planId })}
          />
        </Grow>
        <Grow>
          <Action
            icon="notebook-edit-outline"
            label="Log this flight"
            onPress={() => navigate('FlightLog', flightLogParams(report.prediction))}
          />
        </Grow>
      </Row>
      <FollowOnActions report={report} />
    </Stack>
  );

  return (
    <ReportView report={report} column={column} onward={onward}>
      {error && <FailureBanner error={error} />}
      <Action
        kind="danger"
        icon="trash-can-outline"
        label="Delete report"
        busy={busy}
        onPress={remove}
      />
    </ReportView>
  );
}
