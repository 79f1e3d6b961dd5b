import type { ReportProfile } from '@turboprop/domain';
import { distanceAt } from '@turboprop/report/drawing';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { usePalette } from '../../theme/theme.ts';
import { pointAt } from './flight-path.ts';

/** A finger that first moves this far up or down is scrolling the screen. */
const SLOP = 10;

interface DraggableProfileProps {
  profile: ReportProfile;
  onSeek: (timeMin: number) => void;
  /** The side profile, as wide as this view. */
  children: ReactNode;
}

/** Moves the flight to the place under a finger that slides along the side profile. */
export function DraggableProfile({ profile, onSeek, children }: DraggableProfileProps) {
  const palette = usePalette();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ x }) => {
      const nm = distanceAt(profile, { ...size, palette }, x);
      onSeek(pointAt(profile, 'nm', nm).timeMin);
    });
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        {children}
      </View>
    </GestureDetector>
  );
}
