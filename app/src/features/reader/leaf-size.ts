// How big a leaf is, and how it is laid out, in the room that the screen leaves for it.

export interface Size {
  width: number;
  height: number;
}

export interface LeafSize extends Size {
  /** The words stand beside the picture, as on a phone held sideways. */
  sideways: boolean;
  /** Too small for a tablet's type and margins. */
  small: boolean;
  /** How much of each neighbouring leaf shows. */
  peek: number;
}

export const PICTURE_SHAPE = 4 / 3;
export const LEAF_BORDER = 6;

const THREE_LINES = 150;

export function leafSizeIn(stage: Size): LeafSize {
  const sideways = stage.height < 400 && stage.width > stage.height * 1.5;
  const widest = stage.width * (stage.width < 600 ? 0.94 : 0.9);
  const width = Math.floor(
    sideways
      ? widest
      : Math.min(widest, Math.max(280, (stage.height - THREE_LINES) * PICTURE_SHAPE)),
  );
  const small = sideways || width < 480;
  return {
    width,
    height: Math.floor(Math.min(stage.height, width * (small ? 1.7 : 1.2))),
    sideways,
    small,
    peek: Math.min((stage.width - width) / 2, width * 0.3),
  };
}
