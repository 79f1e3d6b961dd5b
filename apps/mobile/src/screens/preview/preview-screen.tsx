import { quantityParts } from '@turboprop/aero';
import type { FlightReport } from '@turboprop/domain';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../components/action.tsx';
import { Disclaimer, SourceTag } from '../../components/disclaimer.tsx';
import { Stat } from '../../components/figures.tsx';
import { Grow, Row, Stack } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { Scroller } from '../../components/scroller.tsx';
import { SideProfile } from '../../components/side-profile.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { Words } from '../../components/words.tsx';
import { useRecord } from '../../hooks/use-records.ts';
import { useUnits } from '../../hooks/use-settings.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { RADIUS, SPACE, usePalette, useWide } from '../../theme/theme.ts';
import { Controls } from './controls.tsx';
import { DraggableProfile } from './draggable-profile.tsx';
import { landingOf, pointAt } from './flight-path.ts';
import { FlightView } from './flight-view.tsx';
import { usePlayback } from './use-playback.ts';

/** The side profile is redrawn about once for each point of its width, not on every frame. */
const PROFILE_STEPS = 400;

function Preview({ report: { title, labels, profile } }: { report: FlightReport }) {
  const units = useUnits();
  const { card } = usePalette();
  const profileHeight = useWide() ? 240 : 150;
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const sideways = room.width > room.height;
  const landing = landingOf(profile);
  const playback = usePlayback(landing.timeMin);
  const aircraft = pointAt(profile, 'timeMin', playback.timeMin);
  const step = Math.round((aircraft.nm / landing.nm) * PROFILE_STEPS);
  const sideProfile = useMemo(() => {
    const position = pointAt(profile, 'nm', (step / PROFILE_STEPS) * landing.nm);
    return <SideProfile profile={profile} position={position} height={profileHeight} />;
  }, [profile, landing, step, profileHeight]);
  const figures = {
    Altitude: quantityParts(aircraft.altitudeFt, 'altitude', units),
    'To go': quantityParts(landing.nm - aircraft.nm, 'distance', units),
    Fuel: quantityParts(aircraft.fuelRemainingLb, 'weight', units, { round: 'down' }),
  };

  return (
    <Screen scroll={false}>
      <Scroller
        contentContainerStyle={styles.page}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        {/* The view takes whatever the figures, the profile and the controls leave of the screen. */}
        <Stack gap="sm" style={{ minHeight: room.height - SPACE.md }}>
          <Row wrap gap="xs">
            <Words size="strong" style={styles.title}>
              {title}
            </Words>
            {labels.map((label) => (
              <SourceTag key={label} source={label} />
            ))}
          </Row>
          <View style={[styles.card, sideways && styles.sideways, { backgroundColor: card }]}>
            <FlightView profile={profile} aircraft={aircraft} />
            <Stack gap="sm" style={[styles.readings, sideways && styles.beside]}>
              <Row wrap gap="xs">
                {Object.entries(figures).map(([label, parts]) => (
                  <Grow key={label} style={label === 'Altitude' ? styles.wide : styles.figure}>
                    <Stat label={label} {...parts} />
                  </Grow>
                ))}
              </Row>
              <DraggableProfile profile={profile} onSeek={playback.seek}>
                {sideProfile}
              </DraggableProfile>
              <Controls playback={playback} durationMin={landing.timeMin} />
            </Stack>
          </View>
        </Stack>
        <Words size="small">Heights are stretched. Summits are higher than drawn.</Words>
        <Disclaimer />
      </Scroller>
    </Screen>
  );
}

export function PreviewScreen({ route, navigation }: ScreenProps<'Preview'>) {
  const state = useRecord('report', route.params.id);
  const report = state.result?.success && state.result.data;
  if (report) return <Preview key={report.id} report={report} />;
  return (
    <Screen>
      <Awaiting state={state}>
        {() => (
          <EmptyState
            icon="file-question-outline"
            title="Report not found"
            message="It was deleted, or has not synced to this device yet."
          >
            <Action label="Open reports" onPress={() => navigation.popTo('Reports')} />
          </EmptyState>
        )}
      </Awaiting>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { padding: SPACE.lg, paddingTop: 0, gap: SPACE.md },
  card: { flexGrow: 1, borderRadius: RADIUS, overflow: 'hidden' },
  sideways: { flexDirection: 'row' },
  beside: { width: 380, maxWidth: '55%', justifyContent: 'center' },
  title: { flexGrow: 1, flexShrink: 1 },
  readings: { padding: SPACE.md },
  // Fixed shares, so that a figure does not shift when its neighbour gains a digit.
  wide: { flex: 1.15, minWidth: 104 },
  figure: { minWidth: 92 },
});
