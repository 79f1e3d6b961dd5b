import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Card } from '../../components/layout.tsx';
import { ListRow } from '../../components/list-row.tsx';
import { EmptyState } from '../../components/states.tsx';
import { useNow } from '../../hooks/use-now.ts';
import { useRecord, useSummaries } from '../../hooks/use-records.ts';
import { useWide } from '../../theme/theme.ts';
import { FlightCard } from './flight-card.tsx';
import { flightInView } from './flight-in-view.ts';

/** The next or last flight, and the plan that was left unfinished since. */
export function HomeFlights() {
  const { navigate } = useNavigation();
  const wide = useWide();
  const now = useNow();
  const { result: reports } = useSummaries('report');
  const flight = useMemo(
    () => (reports?.success ? flightInView(reports.data, now) : undefined),
    [reports, now],
  );
  const { result: report } = useRecord('report', flight?.id);
  const { result: plans } = useSummaries('plan');
  const draft = plans?.success ? plans.data[0] : undefined;
  return (
    <>
      {flight && report?.success && report.data && (
        <FlightCard next={flight.next} report={report.data} />
      )}
      {wide && reports?.success && !flight && (
        <EmptyState
          icon="airplane-clock"
          title="No flight planned"
          message="Your next flight’s level, time and fuel will be here."
        />
      )}
      {draft && !draft.reported && draft.from && draft.to && (
        <Card flush>
          <ListRow
            icon="pencil-outline"
            title={`Continue ${draft.from} to ${draft.to}`}
            onPress={() => navigate('Plan', { id: draft.id })}
          />
        </Card>
      )}
    </>
  );
}
