// A browser counts a mouse's clicks itself, but not every browser counts a finger's taps.
import { followsLastTap } from './finger-taps';

const HAS_TOUCH = navigator.maxTouchPoints > 0;

/** A press from the keyboard has no count. */
export function isSecondTap({ detail: count, pageX, pageY, timeStamp }: MouseEvent): boolean {
  const follows = HAS_TOUCH && count > 0 && followsLastTap({ pageX, pageY, timestamp: timeStamp });
  return follows || count > 1;
}
