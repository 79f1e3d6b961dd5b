import { formatDate } from '@turboprop/domain';
import { updateCycle } from '../../store/cycle-actions.ts';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../components/action.tsx';
import { Banner } from '../../components/banner.tsx';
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
  const update = useAppSelector((state) => state.cycle.update);
  return (
    <Section label="Database">
      <Stack gap="xs">
        <Fact label="Data of" value={formatDate(info.effectiveDate)} />
        <Fact label="Cycle" value={info.version} />
      </Stack>
      <LostCycleBanner />
      {update.stage === 'downloading' && <Progress share={update.share} />}
      {update.stage === 'upToDate' && <Banner tone="good" message="There is no newer database" />}
      {update.stage === 'updated' && <Banner tone="good" message="The database is updated" />}
      {update.stage === 'failed' && (
        <Banner tone="danger" message={update.error.message} detail="Your database is unchanged." />
      )}
      <Action
        icon="download"
        label="Update database"
        busy={update.stage === 'checking' || update.stage === 'downloading'}
        onPress={() => dispatch(updateCycle(api, info))}
      />
      <Words size="small">
        Airports from OurAirports and the FAA. Terrain from pvlib, Mapzen and CesiumJS. A cycle also
        holds the modelled tables.
      </Words>
    </Section>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: 3, overflow: 'hidden' } });
