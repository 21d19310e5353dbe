// Tells the second half of a double tap from a tap of its own.
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 500;
const FINGER_WIDTH = 32;

let last = { pageX: 0, pageY: 0, timestamp: -Infinity };

/** Must hear every tap. A screen reader's has no place, and so is never a second one. */
export function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  const { pageX, pageY, timestamp } = nativeEvent;
  const isSoon = timestamp - last.timestamp < DOUBLE_TAP_MS;
  const isNear = Math.hypot(pageX - last.pageX, pageY - last.pageY) < FINGER_WIDTH;
  last = { pageX, pageY, timestamp };
  return isSoon && isNear;
}
