import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

export const SPEEDS = [15, 60, 240];

/** A frame that comes later than this, as after the app was in the background, skips nothing. */
const LONGEST_FRAME_MS = 250;

export interface Playback {
  timeMin: number;
  playing: boolean;
  /** Times as fast as the real flight. */
  speed: number;
  toggle: () => void;
  seek: (timeMin: number) => void;
  setSpeed: (speed: number) => void;
}

/** The one clock behind the 3D view, the figures and the side profile. */
export function usePlayback(durationMin: number): Playback {
  const [timeMin, setTimeMin] = useState(0);
  const [started, setStarted] = useState(false);
  const [speed, setSpeed] = useState(60);
  const playing = started && timeMin < durationMin;

  useEffect(() => {
    if (!playing) return;
    let before: number | undefined;
    let frame = requestAnimationFrame(function advance(now) {
      const minutes = (Math.min(now - (before ?? now), LONGEST_FRAME_MS) * speed) / 60_000;
      before = now;
      setTimeMin((time) => Math.min(durationMin, time + minutes));
      frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [playing, speed, durationMin]);
  useFocusEffect(useCallback(() => () => setStarted(false), []));

  return {
    timeMin,
    playing,
    speed,
    setSpeed,
    toggle() {
      if (timeMin >= durationMin) setTimeMin(0);
      setStarted(!playing);
    },
    seek(time) {
      setStarted(false);
      setTimeMin(time);
    },
  };
}
