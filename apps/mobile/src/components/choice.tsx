import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACE, usePalette } from '../theme/theme.ts';
import { Tap } from './action.tsx';
import { Icon } from './icon.tsx';
import { Grow, Row, Stack } from './layout.tsx';
import { Words } from './words.tsx';

interface ChoiceProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | undefined;
  onChange: (value: T) => void;
}

/** Four labels with more letters than this do not fit across a phone. */
const LETTERS_IN_A_ROW = 24;

/** One of a few options, side by side. They wrap when they do not fit. */
export function Choice<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  const palette = usePalette();
  const letters = options.map((option) => option.label).join('').length;
  const inPairs = options.length === 2 || (options.length === 4 && letters > LETTERS_IN_A_ROW);
  return (
    <Stack gap="xs">
      <Words size="small" aria-hidden>
        {label}
      </Words>
      <Row wrap gap="xs" role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Tap
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                inPairs && styles.half,
                { backgroundColor: chosen ? palette.accent : palette.raised },
              ]}
            >
              <Words size="strong" style={[styles.label, chosen && { color: palette.onAccent }]}>
                {option.label}
              </Words>
            </Tap>
          );
        })}
      </Row>
    </Stack>
  );
}

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, detail, value, onChange }: ToggleProps) {
  const { accent, onAccent, outline, card } = usePalette();
  return (
    <Tap
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      <Grow>
        <Words>{label}</Words>
        {detail ? <Words size="small">{detail}</Words> : null}
      </Grow>
      <View
        style={[styles.track, value && styles.on, { backgroundColor: value ? accent : outline }]}
      >
        <View style={[styles.thumb, { backgroundColor: value ? onAccent : card }]}>
          {value && <Icon name="check" size={16} color={accent} />}
        </View>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: 10,
  },
  half: { flexBasis: '40%', paddingHorizontal: SPACE.xs },
  label: { textAlign: 'center' },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: { width: 50, padding: 3, borderRadius: 15 },
  on: { alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
