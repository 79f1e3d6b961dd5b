import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SegmentedButtons, Switch } from 'react-native-paper';
import { FIELD_RADIUS, SPACE, TOUCH_TARGET, usePalette } from '../theme/theme.ts';
import { Tap } from './action.tsx';
import { Grow, Stack } from './layout.tsx';
import { pressOnce } from './press-once.ts';
import { Words } from './words.tsx';

interface ChoiceProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | undefined;
  onChange: (value: T) => void;
  /** Where the options explain themselves, the label is only spoken. */
  bare?: boolean;
}

/** Labels with more letters than this do not fit across a phone. */
const LETTERS_IN_A_ROW = 24;

/** One of a few options, side by side. They wrap when they do not fit. */
export function Choice<T>({ label, options, value, onChange, bare }: ChoiceProps<T>) {
  const { accent, onAccent, ground, outline } = usePalette();
  const letters = options.map((option) => option.label).join('').length;
  const inPairs = options.length === 2 || (options.length === 4 && letters > LETTERS_IN_A_ROW);
  const { fontScale } = useWindowDimensions();
  // Larger text would break a word in a third of a phone.
  const inThrees = options.length > 4 && fontScale <= 1 && letters > LETTERS_IN_A_ROW;
  const chosen = options.findIndex((option) => option.value === value);
  return (
    <Stack gap="xs">
      {!bare && (
        <Words size="small" aria-hidden>
          {label}
        </Words>
      )}
      <View role="radiogroup" aria-label={label}>
        <SegmentedButtons
          value={String(chosen)}
          // Only a button's own handler is told where the finger was.
          onValueChange={() => {}}
          style={[styles.segments, { backgroundColor: outline, borderColor: outline }]}
          buttons={options.map((option, index) => ({
            value: String(index),
            label: option.label,
            accessibilityLabel: option.label,
            onPress: pressOnce(() => onChange(option.value)),
            checkedColor: onAccent,
            labelStyle: styles.label,
            style: [
              styles.segment,
              inPairs && styles.half,
              inThrees && styles.third,
              { backgroundColor: index === chosen ? accent : ground },
            ],
          }))}
        />
      </View>
    </Stack>
  );
}

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Keeps a browser's keyboard and screen reader on the row. */
const INERT = { inert: true, 'aria-hidden': true };

/** A switch whose whole row is the target. */
export function Toggle({ label, detail, value, onChange }: ToggleProps) {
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
      <View {...INERT} style={styles.switch}>
        <Switch value={value} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  // The gaps draw the lines between segments, on however many rows they take.
  segments: {
    flexWrap: 'wrap',
    gap: 1,
    borderWidth: 1,
    borderRadius: FIELD_RADIUS,
    overflow: 'hidden',
  },
  segment: {
    flex: undefined,
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderWidth: 0,
    borderRadius: 0,
  },
  third: { flexBasis: '30%' },
  half: { flexBasis: '40%' },
  label: { flexShrink: 1, marginVertical: SPACE.xs, marginHorizontal: -SPACE.md },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  switch: { pointerEvents: 'none', paddingRight: SPACE.xs },
});
