import { useCallback, useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { SPACE } from '../theme/theme.ts';
import { Reveal } from './scroll-target.tsx';

/** React Native and its web twin both have this method, which their types leave out. */
type WithContent = ScrollView & { getInnerViewRef(): View | null };

/** A scrolling part of a screen, which can bring a `ScrollTarget` into sight. */
export function Scroller({ ref, children, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroll = useRef<WithContent>(null);
  useImperativeHandle(ref, () => scroll.current!);
  const reveal = useCallback((view: View) => {
    const content = scroll.current?.getInnerViewRef();
    if (content)
      view.measureLayout(content, (_, y) => scroll.current?.scrollTo({ y: y - SPACE.sm }));
  }, []);
  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" tabIndex={0} {...props}>
      <Reveal value={reveal}>{children}</Reveal>
    </ScrollView>
  );
}
