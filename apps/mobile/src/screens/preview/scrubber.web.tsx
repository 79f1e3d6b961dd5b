import { TOUCH_TARGET, usePalette } from '../../theme/theme.ts';
import type { ScrubberProps } from './scrubber.tsx';

/** The browser's own slider, which also answers the keyboard. */
export function Scrubber({ label, share, spokenValue, onChange }: ScrubberProps) {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={spokenValue}
      max={1}
      step={0.002}
      value={share}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{ height: TOUCH_TARGET, margin: 0, accentColor: usePalette().accent }}
    />
  );
}
