import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { SPACE } from '../theme/theme.ts';
import { Banner } from './banner.tsx';

/** Confirms that something worked. Failures stay on the screen, in a banner. */
export const showToast = (message: string): void =>
  Toast.show({ text1: message, visibilityTime: 2500 });

const config: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View role="status" aria-live="polite" style={styles.toast}>
        <Banner tone="good" message={text1 ?? ''} />
      </View>
    ),
};

export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + SPACE.sm} swipeable={false} />;
}

const styles = StyleSheet.create({ toast: { width: '70%', maxWidth: 420, pointerEvents: 'none' } });
