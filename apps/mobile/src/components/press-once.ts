import { Platform, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_REACH = 32;

/** What a phone's touch and a browser's click say. A keyboard or a screen reader gives no place. */
interface Press {
  pageX?: number;
  pageY?: number;
  timestamp?: number;
  timeStamp?: number;
  /** A browser's count of clicks in a row. It is 0 from a keyboard. */
  detail?: number;
}

let last: { x: number; y: number; at: number } | undefined;

function repeats({ pageX: x, pageY: y, timestamp, timeStamp, detail }: Press): boolean {
  // A mouse follows the system's own double-click setting. Safari does not count a finger's taps.
  if (Platform.OS === 'web' && (!detail || navigator.maxTouchPoints === 0)) return detail! > 1;
  // The touch's own time, since the first tap's work can keep the second waiting.
  const at = timestamp ?? timeStamp;
  if (x === undefined || y === undefined || at === undefined) return false;
  const near = last && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_REACH;
  if (near && Math.abs(at - last!.at) < DOUBLE_TAP_MS) return true;
  last = { x, y, at };
  return false;
}

/**
 * Drops the second half of a double tap. It goes by the place on the glass and not by the control,
 * because the first tap often puts another control under the finger.
 */
export const pressOnce = (onPress: () => void) => (event?: GestureResponderEvent) => {
  if (!repeats(event?.nativeEvent ?? {})) onPress();
};
