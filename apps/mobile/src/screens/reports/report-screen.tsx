import { NOT_FOUND } from '@turboprop/report';
import { Screen } from '../../components/screen.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { useRecord } from '../../hooks/use-records.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { OwnReport, ReportButtons } from './own-report.tsx';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  const state = useRecord('report', route.params.id);
  const report = state.result?.success ? state.result.data : undefined;
  if (report) {
    return (
      <Screen footer={<ReportButtons report={report} />}>
        <OwnReport report={report} onDeleted={navigation.goBack} />
      </Screen>
    );
  }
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
