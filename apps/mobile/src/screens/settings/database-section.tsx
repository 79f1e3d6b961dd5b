import { bundledCycle } from '@turboprop/bundled-data';
import { formatDate } from '@turboprop/domain';
import { cancelCycleUpdate, leaveCycle, updateCycle } from '../../store/cycle-actions.ts';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../components/action.tsx';
import { Banner } from '../../components/banner.tsx';
import { useConfirm } from '../../components/confirm.tsx';
import { Fact } from '../../components/figures.tsx';
import { Section, Stack } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useCycle } from '../../hooks/use-cycle.ts';
import { useAppDispatch, useAppSelector } from '../../store/store.ts';
import { usePalette } from '../../theme/theme.ts';
import { LostCycleBanner } from './lost-cycle-banner.tsx';

function Progress({ share }: { share: number }) {
  const { accent, raised } = usePalette();
  const percent = Math.floor(share * 100);
  return (
    <Stack gap="xs">
      <View
        accessible
        role="progressbar"
        aria-label="Database download"
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: raised }]}
      >
        <View style={{ flex: 1, width: `${percent}%`, backgroundColor: accent }} />
      </View>
      <Words size="small">
        {share < 1 ? `Downloading: ${percent} %` : 'Checking the download…'}
      </Words>
    </Stack>
  );
}

export function DatabaseSection() {
  const { api } = useAccount();
  const { info } = useCycle();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { update, downloaded, held, lost } = useAppSelector((state) => state.cycle);
  const busy = update.stage === 'checking' || update.stage === 'downloading';

  async function returnToBundled() {
    const sure = await confirm({
      title: 'Remove the downloaded database?',
      message: `The app’s own, of ${formatDate(bundledCycle.info.effectiveDate)}, is used until you update again.`,
      confirmLabel: 'Remove download',
      destructive: true,
    });
    if (sure) await dispatch(leaveCycle('downloaded'));
  }

  return (
    <Section label="Database">
      <Stack gap="xs">
        <Fact label="Data of" value={formatDate(info.effectiveDate)} />
        <Fact label="Cycle" value={info.version} />
      </Stack>
      <LostCycleBanner />
      {held && (
        <Banner
          tone="note"
          message={`Cycle ${held.info.version} is held until ${formatDate(held.info.effectiveDate)}`}
          action={
            busy ? undefined : { label: 'Discard', onPress: () => dispatch(leaveCycle('held')) }
          }
        />
      )}
      {update.stage === 'downloading' && <Progress share={update.share} />}
      {update.stage === 'upToDate' && <Banner tone="good" message="There is no newer database" />}
      {update.stage === 'updated' && <Banner tone="good" message="The database is updated" />}
      {update.stage === 'failed' && (
        <Banner tone="danger" message={update.error.message} detail="Your database is unchanged." />
      )}
      <Action
        icon="download"
        label="Update database"
        busy={busy}
        onPress={() => dispatch(updateCycle(api))}
      />
      {busy && <Action kind="quiet" label="Cancel download" onPress={cancelCycleUpdate} />}
      {!busy && (downloaded || lost) && (
        <Action kind="quiet" label="Use the app’s own database" onPress={returnToBundled} />
      )}
      <Words size="small">
        Airports from OurAirports and the FAA. Terrain from pvlib, Mapzen and CesiumJS. A cycle also
        holds the modelled tables.
      </Words>
    </Section>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: 3, overflow: 'hidden' } });
