import { formatNumber } from '@turboprop/aero';
import { formatDate } from '@turboprop/domain';
import { useWindowDimensions } from 'react-native';
import { Action, Tap } from '../../components/action.tsx';
import { Tag } from '../../components/figures.tsx';
import { Row, Stack } from '../../components/layout.tsx';
import { Panes } from '../../components/panes.tsx';
import { Screen } from '../../components/screen.tsx';
import { Words } from '../../components/words.tsx';
import { useEntitlement } from '../../hooks/use-entitlement.ts';
import { useRecord, useRecordCount } from '../../hooks/use-records.ts';
import { useSettings } from '../../hooks/use-settings.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useCycle } from '../../hooks/use-cycle.ts';
import { LostCycleBanner } from '../settings/lost-cycle-banner.tsx';
import { describeEntitlement } from '../subscription/describe-entitlement.ts';
import { useFirstSyncFailed } from '../sync/use-sync-state.ts';
import { HomeFlights } from './home-flights.tsx';
import { HomeNotices } from './home-notices.tsx';
import { RecentCalculators, useRecentCalculators } from './recent-calculators.tsx';
import { Tile } from './tile.tsx';

const figure = (count?: number) => (count === undefined ? undefined : formatNumber(count));

export function HomeScreen({ navigation: { navigate } }: ScreenProps<'Home'>) {
  const { units, activeConfigId } = useSettings();
  const aircraftCount = useRecordCount('aircraft');
  const reportCount = useRecordCount('report');
  const { result: active } = useRecord('aircraft', activeConfigId);
  const { effectiveDate } = useCycle().info;
  const unfetched = useFirstSyncFailed();
  const entitlement = useEntitlement();
  const status = entitlement && describeEntitlement(entitlement);
  const { width, height } = useWindowDimensions();
  const recent = useRecentCalculators();

  // In the footer, so that it moves no tile when the count arrives.
  const firstAircraft = aircraftCount === 0 && !unfetched && (
    <Action
      kind="primary"
      icon="plus"
      label="Add your first aircraft"
      onPress={() => navigate('AircraftEditor')}
    />
  );

  return (
    <Screen footer={firstAircraft}>
      <Row wrap style={{ justifyContent: 'space-between', marginVertical: -12 }}>
        <Tap
          aria-label={`Subscription: ${status?.badge ?? 'checking'}`}
          onPress={() => navigate('Subscription')}
          style={{ justifyContent: 'center' }}
        >
          {status && <Tag label={status.badge} tone={status.tone} />}
        </Tap>
        <Words size="small">{`Database ${formatDate(effectiveDate)}`}</Words>
      </Row>
      <Panes
        stacked={height > width}
        aside={
          <>
            <HomeFlights />
            <RecentCalculators recent={recent} />
          </>
        }
      >
        <HomeNotices />
        <LostCycleBanner />
        <Stack gap="sm">
          <Row gap="sm">
            <Tile
              lead
              title="Plan Flight"
              detail="From load to report"
              icon="airplane-takeoff"
              onPress={() => navigate('Plans')}
            />
            <Tile
              lead
              title="Best altitude"
              detail="The level to file"
              icon="chart-timeline-variant"
              onPress={() => navigate('BestAltitude')}
            />
          </Row>
          <Row gap="sm">
            <Tile
              title="Aircraft"
              detail={(active?.success && active.data?.name) || 'Cabins and loading'}
              icon="airplane"
              figure={figure(aircraftCount)}
              onPress={() => navigate('AircraftList')}
            />
            <Tile
              title="Calculators"
              detail="Takeoff to landing"
              icon="calculator-variant-outline"
              onPress={() => navigate('Calculators')}
            />
          </Row>
          <Row gap="sm">
            <Tile
              title="Reports"
              detail="Read and share"
              icon="file-document-outline"
              figure={figure(reportCount)}
              onPress={() => navigate('Reports')}
            />
            <Tile
              title="Settings"
              detail={`${units.weight}, °${units.temperature}, ${units.pressure}, ${units.length}`}
              icon="cog-outline"
              onPress={() => navigate('Settings')}
            />
          </Row>
        </Stack>
      </Panes>
    </Screen>
  );
}
