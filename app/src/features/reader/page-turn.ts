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
  return {
    opacity: Math.min(1, 2 - Math.abs(at)),
    zIndex: swinging ? 30 : (at < 0 ? 10 : 20) - Math.abs(at) * 4,
    transform: [
      { translateX: aside + spine },
      { perspective: width * 6 },
      { rotateY: `${swinging ? (-side * 90 * away) / SWING : 0}deg` },
      { translateX: -spine },
      { scale },
    ],
  };
}
