import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../theme/theme.ts';

/** Asks for the target of that name. A new object asks again. */
export const WantedTarget = createContext<{ name: string } | undefined>(undefined);

/** How the nearest scrolling part brings a view into sight. */
export const Reveal = createContext<(view: View) => void>(() => {});

/** A part of a screen that scrolls into sight when it is wanted. */
export function ScrollTarget({ name, children }: { name: string; children: ReactNode }) {
  const view = useRef<View>(null);
  const wanted = useContext(WantedTarget);
  const reveal = useContext(Reveal);
  useEffect(() => {
    if (wanted?.name === name && view.current) reveal(view.current);
  }, [wanted, name, reveal]);
  return (
    <View ref={view} style={{ gap: SPACE.lg }}>
      {children}
    </View>
  );
}
