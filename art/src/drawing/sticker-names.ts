// The stickers, by their Noto Emoji names. Drawings store these names, so none may be taken away.
// All are free of gradients, which a phone paints slowly.

// prettier-ignore
export const STICKER_NAMES = [
  'sun', 'cloud', 'rainbow', 'star', 'crescent-moon', 'sparkles', 'high-voltage', 'snowflake',
  'deciduous-tree', 'palm-tree', 'sunflower', 'mushroom',
  'dog', 'cat', 'rabbit', 'pig', 'unicorn', 'sauropod', 't-rex', 'elephant', 'turtle', 'bird',
  'lady-beetle', 'honeybee', 'snail', 'dolphin', 'spouting-whale', 'octopus',
  'castle', 'house', 'tent', 'sailboat', 'automobile', 'airplane',
  'crown', 'key', 'gem-stone', 'balloon', 'wrapped-gift', 'kite', 'teddy-bear', 'soccer-ball',
  'snowman', 'soft-ice-cream', 'pizza', 'red-apple', 'lollipop', 'red-heart',
] as const;

export type StickerName = (typeof STICKER_NAMES)[number];
