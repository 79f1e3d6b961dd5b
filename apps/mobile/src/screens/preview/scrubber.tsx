import Slider from '@react-native-community/slider';
import { TOUCH_TARGET, usePalette } from '../../theme/theme.ts';

export interface ScrubberProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  spokenValue: string;
  onChange: (share: number) => void;
}

export function Scrubber({ label, share, spokenValue, onChange }: ScrubberProps) {
  const { accent, outline } = usePalette();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: spokenValue }}
      value={share}
      step={0.002}
      onValueChange={onChange}
      tapToSeek
      thumbTintColor={accent}
      minimumTrackTintColor={accent}
      maximumTrackTintColor={outline}
      style={{ height: TOUCH_TARGET }}
    />
  );
}
