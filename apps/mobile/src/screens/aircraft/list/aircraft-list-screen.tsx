import { formatNumber } from '@turboprop/aero';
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
import { fullName } from '../describe-aircraft.ts';
import { ImportDifferences } from '../share/import-differences.tsx';
import { useExport } from '../share/use-export.tsx';
import { useImport } from '../share/use-import.ts';
import { useFleet } from '../use-fleet.ts';
import { Menu, type MenuProps } from './menu.tsx';

export function AircraftListScreen({ navigation: { navigate } }: ScreenProps<'AircraftList'>) {
  const state = useSummaries('aircraft');
  const { activeConfigId } = useSettings();
  const all = state.result?.success ? state.result.data : [];
  const active = all.find(({ id }) => id === activeConfigId);
  const fleet = useFleet();
  const importing = useImport();
  const { startExport, exportSheet } = useExport();
  const { error, busy, run } = useTask();
  const [menu, setMenu] = useState<MenuProps>();
  const [selected, setSelected] = useState<ReadonlySet<string>>();
  const chosen = selected ? all.filter(({ id }) => selected.has(id)) : [];

  async function removeChosen() {
    const removed = await run(() => fleet.remove(chosen));
    if (removed.success && removed.data) setSelected(undefined);
  }

  async function duplicate(aircraft: AircraftSummary) {
    const copy = await run(() => fleet.duplicateListed(aircraft));
    if (copy.success) navigate('AircraftEditor', { id: copy.data.id });
  }

  const openMenu = (aircraft: AircraftSummary) =>
    setMenu({
      title: fullName(aircraft),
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
          label: 'Select several',
          icon: 'checkbox-multiple-marked-outline',
          onPress: () => setSelected(new Set([aircraft.id])),
        },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          kind: 'danger',
          onPress: () => run(() => fleet.remove([aircraft])),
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

  if (importing.pending) {
    return (
      <ImportDifferences
        plan={importing.pending}
        onSave={importing.save}
        onCancel={importing.cancel}
      />
    );
  }
  const footer = selected ? (
    <Row gap="xs">
      <Grow>
        <Action
          kind="danger"
          icon="trash-can-outline"
          label={`Delete ${formatNumber(chosen.length)}`}
          busy={busy}
          disabled={chosen.length === 0}
          onPress={removeChosen}
        />
      </Grow>
      <Action
        kind="quiet"
        label="Export"
        spokenLabel="Export the selected"
        disabled={chosen.length === 0}
        onPress={() => run(() => startExport(chosen))}
      />
      <Action kind="quiet" label="Done" onPress={() => setSelected(undefined)} />
    </Row>
  ) : (
    <Row gap="xs">
      <Grow>
        <Action
          kind="primary"
          icon="plus"
          label="Add aircraft"
          onPress={() => navigate('AircraftEditor')}
        />
      </Grow>
      <Action kind="quiet" label="Import" busy={busy} onPress={() => run(importing.start)} />
      {all.length > 0 && (
        <Action
          kind="quiet"
          label="Export"
          spokenLabel="Export all"
          onPress={() => run(() => startExport(all))}
        />
      )}
      {all.length > 1 && (
        <IconAction
          label="Select several"
          icon="checkbox-multiple-marked-outline"
          onPress={() => setSelected(new Set())}
        />
      )}
    </Row>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <View style={[screenContent, styles.content]}>
        <SyncProgressNotice />
        {error && <FailureBanner error={error} />}
        {importing.outcome && (
          <Banner
            tone={importing.outcome.level}
            {...importing.outcome}
            action={{ label: 'Dismiss', onPress: importing.dismiss }}
          />
        )}
        {all.length > 0 && !selected && (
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
                selection={selected && { ids: selected, onChange: setSelected }}
              />
            )
          }
        </Awaiting>
      </View>
      {exportSheet}
      {menu && <Menu {...menu} onClose={() => setMenu(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: 0, paddingBottom: 0 },
  actions: { flexDirection: 'row' },
});
