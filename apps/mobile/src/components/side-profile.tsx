import {
  describeSideProfile,
  drawSideProfile,
  type Place,
  type SideView,
} from '@turboprop/report/drawing';
import { usePalette } from '../theme/theme.ts';
import { Drawing, Shapes } from './plot.tsx';

interface SideProfileProps {
  profile: SideView;
  /** Where the aircraft is during a playback. */
  position?: Place;
  height?: number;
}

export function SideProfile({ profile, position, height = 200 }: SideProfileProps) {
  const palette = usePalette();
  return (
    <Drawing label={describeSideProfile(profile)} height={height}>
      {(width) => (
        <Shapes shapes={drawSideProfile(profile, { width, height, palette }, position)} />
      )}
    </Drawing>
  );
}
