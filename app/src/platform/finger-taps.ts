// Tells the second half of a finger's double tap by its time and place.

const DOUBLE_TAP_MS = 500;
const FINGER_WIDTH = 32;

let last = { pageX: 0, pageY: 0, timestamp: -Infinity };

/** Must hear every tap. A screen reader's has no place, and so is never a second one. */
export function followsLastTap({ pageX, pageY, timestamp }: typeof last): boolean {
  const isSoon = timestamp - last.timestamp < DOUBLE_TAP_MS;
  const isNear = Math.hypot(pageX - last.pageX, pageY - last.pageY) < FINGER_WIDTH;
  last = { pageX, pageY, timestamp };
  return isSoon && isNear;
}
