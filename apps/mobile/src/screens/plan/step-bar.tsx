import { StyleSheet, View } from 'react-native';
import { Tap } from '../../components/action.tsx';
import { Row } from '../../components/layout.tsx';
import { usePalette } from '../../theme/theme.ts';

interface StepBarProps {
  titles: readonly string[];
  current: number;
  /** The last step that the plan is complete enough for. */
  furthest: number;
  onPick: (step: number) => void;
}

export function StepBar({ titles, current, furthest, onPick }: StepBarProps) {
  const { accent, raised } = usePalette();
  return (
    <Row gap="xs" style={styles.bar}>
      {titles.map((title, step) => (
        <Tap
          key={title}
          aria-label={`Step ${step + 1}: ${title}`}
          disabled={step > furthest}
          onPress={() => onPick(step)}
          style={styles.target}
        >
          <View
            style={[
              styles.segment,
              { backgroundColor: step <= furthest ? accent : raised },
              step > current && step <= furthest && styles.ahead,
            ]}
          />
        </Tap>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -16, marginBottom: -12 },
  target: { flex: 1, minWidth: 0, justifyContent: 'center' },
  ahead: { opacity: 0.35 },
  segment: { height: 6, borderRadius: 3 },
});
