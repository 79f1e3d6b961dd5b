import Slider from '@react-native-community/slider';
import { TOUCH_TARGET, usePalette } from '../../theme/theme.ts';

export interface ScrubberProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  spokenValue: string;
  onChange: (share: number) => void;
}

/** Whole steps from 1: the library never passes a 0 on to the slider, and sums of a fraction miss the end. */
const STEPS = 500;

export function Scrubber({ label, share, spokenValue, onChange }: ScrubberProps) {
  const { accent, outline } = usePalette();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: spokenValue }}
      minimumValue={1}
      maximumValue={1 + STEPS}
      step={1}
      value={1 + Math.round(share * STEPS)}
      onValueChange={(value) => onChange((value - 1) / STEPS)}
      tapToSeek
      thumbTintColor={accent}
      minimumTrackTintColor={accent}
      maximumTrackTintColor={outline}
      style={{ height: TOUCH_TARGET }}
    />
  );
}
