import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACE, TOUCH_TARGET, usePalette } from '../theme/theme.ts';
import { Icon, type IconName } from './icon.tsx';
import { Words } from './words.tsx';

/** Anything that can be tapped: large enough for a thumb, and it shows the press. */
export function Tap({
  style,
  pressedStyle,
  disabled,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle>; pressedStyle?: ViewStyle }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.tap,
        style,
        (pressed || disabled) && styles.dimmed,
        pressed && pressedStyle,
      ]}
      {...props}
    />
  );
}

interface ActionProps {
  label: string;
  onPress: () => void;
  /** One `primary` to a screen. */
  kind?: 'primary' | 'secondary' | 'quiet' | 'danger';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Where the visible label alone would be ambiguous to a screen reader. */
  spokenLabel?: string;
}

export function Action(props: ActionProps) {
  const { label, onPress, kind = 'secondary', icon, busy, disabled, spokenLabel } = props;
  const palette = usePalette();
  const [backgroundColor, color] = {
    primary: [palette.accent, palette.onAccent],
    secondary: [palette.accentSoft, palette.accent],
    quiet: ['transparent', palette.accent],
    danger: [palette.dangerSoft, palette.danger],
  }[kind];
  return (
    <Tap
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.action, { backgroundColor }]}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Words size="strong" style={[styles.label, { color }]}>
        {label}
      </Words>
    </Tap>
  );
}

export function IconAction({
  label,
  icon,
  onPress,
  disabled,
}: Pick<ActionProps, 'label' | 'onPress' | 'disabled'> & { icon: IconName }) {
  return (
    <Tap aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.icon}>
      <Icon name={icon} size={24} color={usePalette().accent} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  tap: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  dimmed: { opacity: 0.55 },
  action: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
