import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { RADIUS, SPACE, usePalette } from '../theme/theme.ts';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Words } from './words.tsx';

const READING_MS_PER_LETTER = 70;
/** Clears a screen's footer. */
const ABOVE_FOOTER = 84;

/** Confirms that something worked. Failures stay on the screen, in a banner. */
export function showToast(message: string): void {
  const visibilityTime = Math.max(2500, message.length * READING_MS_PER_LETTER);
  Toast.show({ text1: message, visibilityTime });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

/** In the theme's colours reversed, so that it stands clear of the cards under it. */
function Note({ message }: { message?: string }) {
  const { text, ground } = usePalette();
  return (
    <Row
      gap="sm"
      role="status"
      aria-live="polite"
      style={[styles.toast, { backgroundColor: text }]}
    >
      <Icon name="check-circle-outline" size={20} color={ground} />
      <Words size="strong" style={[styles.message, { color: ground }]}>
        {message}
      </Words>
    </Row>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Note message={text1} />,
};

export function ToastHost() {
  const bottomOffset = useSafeAreaInsets().bottom + ABOVE_FOOTER;
  return <Toast config={config} position="bottom" bottomOffset={bottomOffset} swipeable={false} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '88%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
