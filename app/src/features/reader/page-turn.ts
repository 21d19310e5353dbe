// How a leaf moves as the pages turn. It runs on the animation thread.
import type { ViewStyle } from 'react-native';

export interface Binding {
  width: number;
  peek: number;
  /** 1 for a book that opens to the left, and -1 for one that opens to the right. */
  side: number;
  reducedMotion: boolean;
}

const PEEKING_SCALE = 0.84;
/** The part of a turn that the leaf spends swinging on the spine, before it tucks in behind. */
const SWING = 0.75;

/** `place` is 0 for the open leaf, 1 for the next, and -1 for the one just turned. */
export function leafPose(place: number, { width, peek, side, reducedMotion }: Binding): ViewStyle {
  'worklet';
  const at = Math.max(-2, Math.min(2, reducedMotion ? Math.round(place) : place));
  const away = Math.min(1, Math.abs(at));
  const swinging = at < 0 && away < SWING;
  const tucked = at < 0 ? Math.max(0, (away - SWING) / (1 - SWING)) : away;
  const scale = at < 0 && !swinging ? PEEKING_SCALE : 1 - tucked * (1 - PEEKING_SCALE);
  const aside = Math.sign(at) * side * tucked * (peek + (width * (1 - PEEKING_SCALE)) / 2);
  const spine = (-side * width) / 2;
  const angle = swinging ? (-side * 90 * away) / SWING : 0;
  // Depth gives a leaf a layer of its own, which only a moving one is worth.
  const depth =
    away > 0 && away < 1 ? [{ perspective: width * 6 }, { rotateY: `${angle}deg` }] : [];
  return {
    opacity: Math.abs(at) < 2 ? 1 : 0,
    zIndex: swinging ? 30 : (at < 0 ? 10 : 20) - Math.ceil(Math.abs(at)) * 4,
    transform: [{ translateX: aside + spine }, ...depth, { translateX: -spine }, { scale }],
  };
}
