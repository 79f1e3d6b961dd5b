import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { SPACE, useWide } from '../theme/theme.ts';
import { ScreenFilled } from './screen.tsx';
import { Scroller } from './scroller.tsx';

interface PanesProps {
  children: ReactNode;
  /** The right-hand pane. On a phone it follows the children. */
  aside: ReactNode;
  /** When it changes, the right-hand pane starts afresh from its top. */
  asideKey?: string;
  /** On a tablet only: stays under the right-hand pane. */
  asideFooter?: ReactNode;
  /** On a phone only: stays in sight above the rest, which scrolls. */
  pinned?: ReactNode;
  /** One column on a tablet too, where there is too little to fill two. */
  stacked?: boolean;
  /** The first pane's part of the width, from 0 to 1. */
  share?: number;
  /** Turn off when the children are a `FlatList`. */
  scroll?: boolean;
  /** Of the children's pane, whenever they do not scroll with the screen. */
  scrollRef?: Ref<ScrollView>;
}

/** With less, as above a keyboard or on a phone on its side, the pinned part would leave no room. */
const ROOM_TO_PIN = 280;

const Notices = createContext<{ notices: ReactNode; take: (taken: boolean) => void } | undefined>(
  undefined,
);

/** Puts notices above its children or, when those are `Panes` that fill the screen, inside the first, so that they scroll away. */
export function WithNotices({ notices, children }: { notices: ReactNode; children: ReactNode }) {
  const [taken, take] = useState(false);
  return (
    <Notices value={{ notices, take }}>
      {!taken && notices}
      {children}
    </Notices>
  );
}

function Pane({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  return (
    <Scroller ref={ref} contentContainerStyle={styles.content}>
      {children}
    </Scroller>
  );
}

/**
 * Two panes that scroll apart on a tablet, and one column on a phone. It takes the rest of its
 * `Screen`, so it comes last there, with no `Stack` or `View` around it.
 */
export function Panes(props: PanesProps) {
  const {
    children,
    aside,
    asideKey,
    asideFooter,
    pinned,
    share = 0.5,
    scroll = true,
    scrollRef,
  } = props;
  const wide = useWide() && !props.stacked;
  const fills = wide || Boolean(pinned);
  const [height, setHeight] = useState(Infinity);
  const setFilled = useContext(ScreenFilled);
  useLayoutEffect(() => {
    setFilled(fills);
    return () => setFilled(false);
  }, [fills, setFilled]);
  const { notices, take } = useContext(Notices) ?? {};
  useLayoutEffect(() => {
    take?.(fills && scroll);
    return () => take?.(false);
  }, [fills, scroll, take]);

  if (wide) {
    return (
      <View style={[styles.fill, styles.row]}>
        <View style={[styles.pane, { flex: share }]}>
          {scroll ? (
            <Pane ref={scrollRef}>
              {notices}
              {children}
            </Pane>
          ) : (
            children
          )}
        </View>
        <View key={asideKey} testID="aside" style={[styles.pane, { flex: 1 - share }]}>
          <Pane>{aside}</Pane>
          {asideFooter && <View style={styles.footer}>{asideFooter}</View>}
        </View>
      </View>
    );
  }
  const column = (
    <>
      {children}
      {aside}
    </>
  );
  if (!pinned) return column;
  return (
    <View
      style={[styles.fill, styles.stack]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      {height >= ROOM_TO_PIN && pinned}
      <Pane ref={scrollRef}>
        {notices}
        {column}
      </Pane>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minHeight: 0 },
  row: { flexDirection: 'row', gap: SPACE.lg },
  stack: { gap: SPACE.sm },
  footer: { paddingVertical: SPACE.md },
  pane: { minWidth: 0 },
  content: { gap: SPACE.lg, paddingBottom: SPACE.lg },
});
