import { formatDuration } from '@turboprop/aero';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../components/action.tsx';
import { Choice } from '../../components/choice.tsx';
import { Grow, Row, Stack } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { SPACE } from '../../theme/theme.ts';
import { Scrubber } from './scrubber';
import { SPEEDS, type Playback } from './use-playback.ts';

const SPEED_OPTIONS = SPEEDS.map((value) => ({ value, label: `${value}×` }));

export function Controls({ playback, durationMin }: { playback: Playback; durationMin: number }) {
  const { timeMin, playing, speed, toggle, seek, setSpeed } = playback;
  const elapsed = formatDuration(timeMin);
  const [label, icon] = playing
    ? (['Pause', 'pause'] as const)
    : timeMin < durationMin
      ? (['Play', 'play'] as const)
      : (['Replay', 'replay'] as const);
  return (
    <View style={styles.controls}>
      <Scrubber
        label="Flight time"
        share={timeMin / durationMin}
        spokenValue={`${elapsed} of ${formatDuration(durationMin)}`}
        onChange={(share) => seek(share * durationMin)}
      />
      <Row style={styles.bottom}>
        <Stack gap="xs" style={styles.play}>
          <Words size="small">{elapsed} flown</Words>
          <Action kind="primary" label={label} icon={icon} onPress={toggle} />
        </Stack>
        <Grow>
          <Choice label="Speed" options={SPEED_OPTIONS} value={speed} onChange={setSpeed} />
        </Grow>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: -SPACE.sm },
  bottom: { alignItems: 'flex-start' },
  play: { minWidth: 104 },
});
