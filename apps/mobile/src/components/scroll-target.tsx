import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { SPACE } from '../theme/theme.ts';

/** Asks for the target of that name. A new object asks again. */
export const WantedTarget = createContext<{ name: string } | undefined>(undefined);

/** How the nearest scrolling part brings a view into sight. */
export const Reveal = createContext<(view: View) => void>(() => {});

/** The name that a field has while it shows an error. */
export const MISTAKE = 'mistake';

interface ScrollTargetProps {
  name: string | undefined;
  gap?: keyof typeof SPACE;
  children: ReactNode;
}

/** A part of a screen that scrolls into sight when it is wanted. */
export function ScrollTarget({ name, gap = 'lg', children }: ScrollTargetProps) {
  const view = useRef<View>(null);
  const wanted = useContext(WantedTarget);
  const reveal = useContext(Reveal);
  // Taking the wanted name later moves nothing, or the screen would jump under the typing.
  const answer = useEffectEvent((asked: string) => {
    if (asked === name && view.current) reveal(view.current);
  });
  useEffect(() => {
    if (wanted) answer(wanted.name);
  }, [wanted]);
  return (
    <View ref={view} style={{ gap: SPACE[gap] }}>
      {children}
    </View>
  );
}
