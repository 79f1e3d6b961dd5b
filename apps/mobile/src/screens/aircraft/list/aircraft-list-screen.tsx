import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action, IconAction } from '../../../components/action.tsx';
import { Banner, FailureBanner } from '../../../components/banner.tsx';
import { Card, Grow, Row } from '../../../components/layout.tsx';
import { ListRow } from '../../../components/list-row.tsx';
import { Screen, screenContent } from '../../../components/screen.tsx';
import { Awaiting, EmptyState } from '../../../components/states.tsx';
import { useSummaries } from '../../../hooks/use-records.ts';
import { useSettings } from '../../../hooks/use-settings.ts';
import { useTask } from '../../../hooks/use-task.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { SyncProgressNotice } from '../../sync/sync-progress.tsx';
import { AircraftFinder, type AircraftSummary } from '../aircraft-finder.tsx';
import { useFleet } from '../use-fleet.ts';
import { Menu, type MenuProps } from './menu.tsx';
import { useImport, type ImportOutcome } from './use-import.ts';

export function AircraftListScreen({ navigation: { navigate } }: ScreenProps<'AircraftList'>) {
  const state = useSummaries('aircraft');
  const { activeConfigId } = useSettings();
  const all = state.result?.success ? state.result.data : [];
  const active = all.find(({ id }) => id === activeConfigId);
  const fleet = useFleet();
  const importFile = useImport();
  const { error, busy, run } = useTask();
  const [menu, setMenu] = useState<MenuProps>();
  const [imported, setImported] = useState<ImportOutcome>();

  async function startImport() {
    const outcome = await run(importFile);
    setImported(outcome.success ? outcome.data : undefined);
  }

  async function duplicate(aircraft: AircraftSummary) {
    const copy = await run(() => fleet.duplicateListed(aircraft));
    if (copy.success) navigate('AircraftEditor', { id: copy.data.id });
  }

  const openMenu = (aircraft: AircraftSummary) =>
    setMenu({
      title: aircraft.name,
      items: [
        {
          label: 'Weight and balance',
          icon: 'scale-balance',
          onPress: () => navigate('WeightBalance', { configId: aircraft.id }),
        },
        {
          label: 'Flight log and learned factors',
          icon: 'notebook-outline',
          onPress: () => navigate('FlightLog', { configId: aircraft.id }),
        },
        {
          label: 'Make active',
          icon: 'check-circle-outline',
          onPress: () => run(() => fleet.activate(aircraft)),
        },
        { label: 'Duplicate', icon: 'content-copy', onPress: () => duplicate(aircraft) },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          kind: 'danger',
          onPress: () => run(() => fleet.remove(aircraft)),
        },
      ],
    });

  const rowActions = (aircraft: AircraftSummary) => (
    <View style={styles.actions}>
      <IconAction
        label={`${aircraft.favourite ? 'Remove from' : 'Add to'} favourites: ${aircraft.name}`}
        icon={aircraft.favourite ? 'star' : 'star-outline'}
        onPress={() => run(() => fleet.toggleFavourite(aircraft))}
      />
      <IconAction
        label={`More for ${aircraft.name}`}
        icon="dots-vertical"
        onPress={() => openMenu(aircraft)}
      />
    </View>
  );

  return (
    <Screen
      scroll={false}
      footer={
        <Row gap="xs">
          <Grow>
            <Action
              kind="primary"
              icon="plus"
              label="Add aircraft"
              onPress={() => navigate('AircraftEditor')}
            />
          </Grow>
          <Action kind="quiet" label="Import" busy={busy} onPress={startImport} />
          {all.length > 0 && (
            <Action
              kind="quiet"
              label="Export"
              spokenLabel="Export all"
              onPress={() => run(fleet.exportAll)}
            />
          )}
        </Row>
      }
    >
      <View style={[screenContent, styles.content]}>
        <SyncProgressNotice />
        {error && <FailureBanner error={error} />}
        {imported && (
          <Banner
            tone={imported.level}
            {...imported}
            action={{ label: 'Dismiss', onPress: () => setImported(undefined) }}
          />
        )}
        {all.length > 0 && (
          <Card flush>
            <ListRow
              icon="scale-balance"
              title="Weight and balance"
              detail={active ? 'Load the active aircraft' : 'Choose an aircraft to load'}
              onPress={() => navigate('WeightBalance')}
            />
          </Card>
        )}
        <Awaiting state={state} label="Loading aircraft">
          {() =>
            all.length === 0 ? (
              <EmptyState
                icon="airplane"
                title="Add your first aircraft"
                message="Enter its empty weight and arm and choose a cabin, or import a file from your crew."
              />
            ) : (
              <AircraftFinder
                fleet={all}
                marked={{ id: activeConfigId, label: 'Active' }}
                onPress={({ id }) => navigate('AircraftEditor', { id })}
                actions={rowActions}
              />
            )
          }
        </Awaiting>
      </View>
      {menu && <Menu {...menu} onClose={() => setMenu(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: 0, paddingBottom: 0 },
  actions: { flexDirection: 'row' },
});
