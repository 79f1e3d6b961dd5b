import { formatNumber } from '@turboprop/aero';
import { formatDate } from '@turboprop/domain';
import { Action, Tap } from '../../components/action.tsx';
import { Tag } from '../../components/figures.tsx';
import { Row, Stack } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { Words } from '../../components/words.tsx';
import { useEntitlement } from '../../hooks/use-entitlement.ts';
import { useRecord, useRecordCount } from '../../hooks/use-records.ts';
import { useSettings } from '../../hooks/use-settings.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useCycle } from '../../hooks/use-cycle.ts';
import { LostCycleBanner } from '../settings/lost-cycle-banner.tsx';
import { describeEntitlement } from '../subscription/describe-entitlement.ts';
import { HomeNotices } from './home-notices.tsx';
import { Tile } from './tile.tsx';

const figure = (count?: number) => (count === undefined ? undefined : formatNumber(count));

export function HomeScreen({ navigation: { navigate } }: ScreenProps<'Home'>) {
  const { units, activeConfigId } = useSettings();
  const aircraftCount = useRecordCount('aircraft');
  const reportCount = useRecordCount('report');
  const { result: active } = useRecord('aircraft', activeConfigId);
  const { effectiveDate } = useCycle().info;
  const entitlement = useEntitlement();
  const status = entitlement && describeEntitlement(entitlement);

  // In the footer, so that it moves no tile when the count arrives.
  const firstAircraft = aircraftCount === 0 && (
    <>
      <Words tone="note">
        Loading and flight plans start from your aircraft’s empty weight and cabin layout.
      </Words>
      <Action
        kind="primary"
        icon="plus"
        label="Add your first aircraft"
        onPress={() => navigate('AircraftEditor')}
      />
    </>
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
      <HomeNotices />
      <LostCycleBanner />
      <Stack>
        <Tile
          lead
          title="Plan Flight"
          detail="Find the best cruise altitude and get a full report"
          icon="airplane-takeoff"
          onPress={() => navigate('Plans')}
        />
        <Row>
          <Tile
            title="Aircraft"
            detail={(active?.success && active.data?.name) || 'Configurations and loading'}
            icon="airplane"
            figure={figure(aircraftCount)}
            onPress={() => navigate('AircraftList')}
          />
          <Tile
            title="Calculators"
            detail="Takeoff to landing, with the working"
            icon="calculator-variant-outline"
            onPress={() => navigate('Calculators')}
          />
        </Row>
        <Row>
          <Tile
            title="Reports"
            detail="Saved flights, to read and share"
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
    </Screen>
  );
}
