import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { Button, IconButton, TouchableRipple } from 'react-native-paper';
import { CONTROL_HEIGHT, RADIUS, SPACE, TOUCH_TARGET, usePalette } from '../theme/theme.ts';
import type { IconName } from './icon.tsx';
import { pressOnce } from './press-once.ts';

interface TapProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
  children?: ReactNode;
}

/** Anything that can be tapped: large enough for a thumb, and it shows the press. */
export function Tap({ style, onPress, children, ...props }: TapProps) {
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={pressOnce(onPress)}
      style={[styles.tap, style, props.disabled && styles.dimmed]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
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

const MODES = {
  primary: 'contained',
  secondary: 'contained-tonal',
  danger: 'contained-tonal',
  quiet: 'text',
} as const;

const spinner = ({ color }: { color: string }) => <ActivityIndicator color={color} aria-hidden />;

export function Action(props: ActionProps) {
  const { label, onPress, kind = 'secondary', icon, busy, disabled, spokenLabel } = props;
  const { danger, dangerSoft } = usePalette();
  return (
    <Button
      compact
      mode={MODES[kind]}
      {...(kind === 'danger' && { buttonColor: dangerSoft, textColor: danger })}
      icon={busy ? spinner : icon}
      accessibilityLabel={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={pressOnce(onPress)}
      maxFontSizeMultiplier={2}
      style={styles.action}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </Button>
  );
}

export function IconAction({
  label,
  icon,
  onPress,
  disabled,
}: Pick<ActionProps, 'label' | 'onPress' | 'disabled'> & { icon: IconName }) {
  return (
    <IconButton
      icon={icon}
      iconColor={usePalette().accent}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={pressOnce(onPress)}
      hitSlop={0}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({
  tap: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  dimmed: { opacity: 0.55 },
  action: { borderRadius: RADIUS, minWidth: TOUCH_TARGET, maxWidth: '100%' },
  content: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACE.xs },
  label: { flexShrink: 1, marginVertical: SPACE.xs },
  icon: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0 },
});
