import { ok, sharedReportSchema, type FlightReport } from '@turboprop/domain';
import { NOT_FOUND } from '@turboprop/report';
import { useCallback } from 'react';
import { Screen } from '../../components/screen.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { useAsync } from '../../hooks/use-async.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { publicApi } from '../../services/api-client.ts';
import { ReportView } from './report-view.tsx';

/** Read-only, and fetched each time: nothing is kept that a revocation would have to reach. */
export function SharedReportScreen({ route }: ScreenProps<'SharedReport'>) {
  const { token } = route.params;
  const state = useAsync<FlightReport | null>(
    useCallback(async () => {
      const reply = await publicApi.call(
        sharedReportSchema,
        'GET',
        `/share/${encodeURIComponent(token)}`,
      );
      if (reply.success) return ok(reply.data.report);
      return reply.error.kind === 'server' && reply.error.status === 404 ? ok(null) : reply;
    }, [token]),
  );
  return (
    <Screen>
      <Awaiting state={state} label="Fetching the report">
        {(report) =>
          report ? (
            <ReportView report={report} />
          ) : (
            <EmptyState icon="link-variant-off" {...NOT_FOUND} />
          )
        }
      </Awaiting>
    </Screen>
  );
}
