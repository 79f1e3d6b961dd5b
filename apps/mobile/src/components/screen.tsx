import { HeaderHeightContext } from '@react-navigation/elements';
import { createContext, useContext, useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, PANES_WIDTH, SPACE, usePalette } from '../theme/theme.ts';
import { Scroller } from './scroller.tsx';

interface ScreenProps {
  children: ReactNode;
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Turn off when the content is a `FlatList`, which then takes `screenContent` as its container style. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** How `Panes` says that it fills the screen and does its own scrolling. */
export const ScreenFilled = createContext<(filled: boolean) => void>(() => {});

export function Screen({ children, footer, scroll = true, scrollRef }: ScreenProps) {
  const { ground, raised } = usePalette();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const [filled, setFilled] = useState(false);
  const content = <ScreenFilled value={setFilled}>{children}</ScreenFilled>;
  const safeArea = {
    paddingTop: headerHeight > 0 ? 0 : insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.fill, safeArea, { backgroundColor: ground }]}>
      <KeyboardAvoidingView
        style={styles.fill}
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
      >
        {scroll ? (
          <Scroller
            ref={scrollRef}
            contentContainerStyle={filled ? styles.filled : styles.content}
            alwaysBounceVertical={!filled}
          >
            {content}
          </Scroller>
        ) : (
          <View style={filled ? styles.filled : styles.fill}>{content}</View>
        )}
        {footer && (
          <View style={[styles.footer, { borderTopColor: raised }]}>
            <View style={[styles.footerContent, filled && styles.underPanes]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const column = { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...column, flexGrow: 1, padding: SPACE.lg, gap: SPACE.lg },
  filled: {
    ...column,
    maxWidth: PANES_WIDTH,
    flex: 1,
    padding: SPACE.lg,
    paddingBottom: 0,
    gap: SPACE.lg,
  },
  // As wide as the panes of an upright tablet, so that their edges line up.
  underPanes: { maxWidth: 840 },
  footer: { borderTopWidth: 1 },
  footerContent: {
    ...column,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
  },
});

export const screenContent = styles.content;
