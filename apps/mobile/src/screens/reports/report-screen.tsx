import type { FlightReport } from '@turboprop/domain';
import { NOT_FOUND } from '@turboprop/report';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { FailureBanner } from '../../components/banner.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { Grow, Row } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { showToast } from '../../components/toast.tsx';
import { useAccount, useOnline } from '../../hooks/use-account.tsx';
import { useRecord } from '../../hooks/use-records.ts';
import { useTask } from '../../hooks/use-task.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { flightLogParams } from '../cruise-altitude/routes.ts';
import { deleteReport, endLink, LINK_STAYS_LIVE } from './report-actions.ts';
import { ReportView } from './report-view.tsx';
import { ShareSheet } from './share-sheet.tsx';

type Props = Pick<ScreenProps<'Report'>, 'navigation'> & { report: FlightReport };

function OwnReport({ report, navigation }: Props) {
  const account = useAccount();
  const online = useOnline();
  const confirm = useConfirm();
  const { busy, error, run } = useTask();
  const [sharing, setSharing] = useState(false);

  async function remove() {
    const link = !report.shared ? '' : online ? ' Its link stops working.' : ` ${LINK_STAYS_LIVE}`;
    const agreed = await confirm({
      title: 'Delete this report?',
      message: `${report.title} is deleted from all your devices.${link}`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed || !(await run(() => deleteReport(account, report))).success) return;
    navigation.goBack();
    const live = report.shared && !(await endLink(account, report));
    showToast(live ? `Report deleted. ${LINK_STAYS_LIVE}` : 'Report deleted');
  }

  return (
    <Screen
      footer={
        <>
          {error && <FailureBanner error={error} />}
          <Row>
            <Grow>
              <Action
                icon="cube-outline"
                label="3D Preview"
                onPress={() => navigation.navigate('Preview', { id: report.id })}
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
          </Row>
        </>
      }
    >
      <ReportView report={report}>
        <Action
          icon="notebook-edit-outline"
          label="Log this flight"
          onPress={() => navigation.navigate('FlightLog', flightLogParams(report.prediction))}
        />
        <Action
          kind="danger"
          icon="trash-can-outline"
          label="Delete report"
          busy={busy}
          onPress={remove}
        />
      </ReportView>
      {sharing && <ShareSheet report={report} onClose={() => setSharing(false)} />}
    </Screen>
  );
}

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  const state = useRecord('report', route.params.id);
  const report = state.result?.success ? state.result.data : undefined;
  if (report) return <OwnReport report={report} navigation={navigation} />;
  return (
    <Screen>
      <Awaiting state={state}>
        {() => (
          <EmptyState
            icon="file-remove-outline"
            title={NOT_FOUND.title}
            message="It has been deleted, or has not reached this device yet."
          />
        )}
      </Awaiting>
    </Screen>
  );
}
