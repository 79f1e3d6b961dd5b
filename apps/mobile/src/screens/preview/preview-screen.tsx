import { clamp, quantityParts } from '@turboprop/aero';
import type { FlightReport } from '@turboprop/domain';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Action } from '../../components/action.tsx';
import { Disclaimer } from '../../components/disclaimer.tsx';
import { Stat, Tag } from '../../components/figures.tsx';
import { Card, Grow, Row, Stack } from '../../components/layout.tsx';
import { Screen } from '../../components/screen.tsx';
import { SideProfile } from '../../components/side-profile.tsx';
import { Awaiting, EmptyState } from '../../components/states.tsx';
import { Words } from '../../components/words.tsx';
import { useRecord } from '../../hooks/use-records.ts';
import { useUnits } from '../../hooks/use-settings.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { SPACE } from '../../theme/theme.ts';
import { Controls } from './controls.tsx';
import { DraggableProfile } from './draggable-profile.tsx';
import { landingOf, pointAt } from './flight-path.ts';
import { FlightView } from './flight-view.tsx';
import { usePlayback } from './use-playback.ts';

/** The side profile is redrawn about once for each point of its width, not on every frame. */
const PROFILE_STEPS = 400;

/** What the header, the figures, the side profile and the controls take of the screen's height. */
const AROUND_VIEW = 510;

function Preview({ report: { title, labels, profile } }: { report: FlightReport }) {
  const units = useUnits();
  const height = clamp(useWindowDimensions().height - AROUND_VIEW, 240, 460);
  const landing = landingOf(profile);
  const playback = usePlayback(landing.timeMin);
  const aircraft = pointAt(profile, 'timeMin', playback.timeMin);
  const step = Math.round((aircraft.nm / landing.nm) * PROFILE_STEPS);
  const sideProfile = useMemo(() => {
    const position = pointAt(profile, 'nm', (step / PROFILE_STEPS) * landing.nm);
    return <SideProfile profile={profile} position={position} height={150} />;
  }, [profile, landing, step]);
  const figures = {
    Altitude: quantityParts(aircraft.altitudeFt, 'altitude', units),
    'To go': quantityParts(landing.nm - aircraft.nm, 'distance', units),
    Fuel: quantityParts(aircraft.fuelRemainingLb, 'weight', units, { round: 'down' }),
  };

  return (
    <Screen footer={<Controls playback={playback} durationMin={landing.timeMin} />}>
      <Row wrap gap="xs" style={styles.heading}>
        <Words size="strong" style={styles.title}>
          {title}
        </Words>
        {labels.map((label) => (
          <Tag key={label} label={label} tone="caution" />
        ))}
      </Row>
      <Card flush>
        <FlightView profile={profile} aircraft={aircraft} height={height} />
        <Stack gap="sm" style={styles.readings}>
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
        </Stack>
      </Card>
      <Disclaimer />
      <Words size="small">
        Heights are stretched, and the ground is smoothed: summits stand higher than they are drawn.
      </Words>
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
  heading: { marginTop: -SPACE.md, marginBottom: -SPACE.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  readings: { padding: SPACE.md },
  // Fixed shares, so that a figure does not shift when its neighbour gains a digit.
  wide: { flex: 1.15, minWidth: 104 },
  figure: { minWidth: 92 },
});
