import { createContext, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, SPACE, usePalette } from '../theme/theme.ts';
import { IconAction } from './action.tsx';
import { Grow, Row, Stack } from './layout.tsx';
import { pressOnce } from './press-once.ts';
import { Words } from './words.tsx';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling to a `FlatList` inside. */
  tall?: boolean;
}

/** A sheet floats outside its screen, so whatever hides a screen must say so here. */
export const ScreenShown = createContext(true);

/** A panel over the bottom of the screen. Mount it to open it. iOS shows only one at a time. */
export function Sheet({ title, onClose, children, footer, tall }: SheetProps) {
  const { card, scrim } = usePalette();
  const insets = useSafeAreaInsets();
  const shown = useContext(ScreenShown);
  return (
    <Modal
      visible={shown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // Left out, an iPhone held sideways turns upright for as long as the sheet is open.
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: scrim, paddingTop: insets.top + SPACE.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={pressOnce(onClose)}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.panel,
            tall && styles.fill,
            { backgroundColor: card, paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Grow style={styles.title}>
              <Words size="heading" role="heading" aria-level={2}>
                {title}
              </Words>
            </Grow>
            <IconAction label="Close" icon="close" onPress={onClose} />
          </Row>
          {tall ? (
            <View style={[styles.fill, styles.body]}>{children}</View>
          ) : (
            <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          )}
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  fill: { flex: 1 },
  header: { padding: SPACE.sm, paddingLeft: SPACE.lg },
  title: { paddingVertical: SPACE.sm },
  body: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg, gap: SPACE.md },
  footer: { padding: SPACE.lg, paddingTop: 0 },
});
