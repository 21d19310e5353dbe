// Drawing a page's picture yourself.
import type { StickerName } from '@storytelling/art/drawing/sticker-names';
import type { Place } from '@storytelling/art/scenery/places';

export const drawing = {
  title: (page: number): string => `Draw page ${page}`,
  canvas: 'Your drawing',
  undo: 'Undo',
  toolbox: 'Tools',
  tools: {
    crayons: 'Crayons',
    eraser: 'Eraser',
    stickers: 'Stickers',
    cast: 'My cast',
    places: 'Places',
  },
  thickness: 'Thickness',
  thicknesses: { thin: 'Thin', medium: 'Medium', thick: 'Thick' },
  colour: 'Colour',
  // prettier-ignore
  crayons: {
    red: 'Red', orange: 'Orange', yellow: 'Yellow', lime: 'Light green', green: 'Green',
    sky: 'Light blue', blue: 'Blue', purple: 'Purple', pink: 'Pink', peach: 'Peach', tan: 'Tan',
    brown: 'Brown', darkBrown: 'Dark brown', grey: 'Grey', black: 'Black', white: 'White',
  },
  eraserHint: 'Rub a line, or tap a sticker, to take it away.',
  startAgain: 'Start again',
  cleared: 'All clean! Tap Undo to bring it back.',
  bigger: 'Bigger',
  smaller: 'Smaller',
  remove: 'Remove',
  cutoutHint: 'Tap one, then slide it where you like.',
  addCharacter: 'Make a character',
  plainPaper: 'Plain paper',
  full: 'Wow, this picture is full up! Rub something out to make room.',
  closed: 'This page can’t be drawn on now',
  closedHint: 'Go back to your story to see why.',
  // prettier-ignore
  places: {
    meadow: 'Meadow', forest: 'Forest', beach: 'Beach', castle: 'Castle', space: 'Space',
    underwater: 'Under the sea', jungle: 'Jungle', snow: 'Snow', mountains: 'Mountains',
    desert: 'Desert', farm: 'Farm', town: 'Town', park: 'Park', sky: 'Sky', cave: 'Cave',
    bedroom: 'Bedroom', classroom: 'School',
  } satisfies Partial<Record<Place, string>>,
  // prettier-ignore
  stickers: {
    sun: 'Sun', cloud: 'Cloud', rainbow: 'Rainbow', star: 'Star', 'crescent-moon': 'Moon',
    sparkles: 'Sparkles', 'high-voltage': 'Lightning', snowflake: 'Snowflake',
    'deciduous-tree': 'Tree', 'palm-tree': 'Palm tree', sunflower: 'Sunflower', mushroom: 'Mushroom',
    dog: 'Dog', cat: 'Cat', rabbit: 'Rabbit', pig: 'Pig', unicorn: 'Unicorn', sauropod: 'Dinosaur',
    't-rex': 'T. rex', elephant: 'Elephant', turtle: 'Turtle', bird: 'Bird',
    'lady-beetle': 'Ladybird', honeybee: 'Bee', snail: 'Snail', dolphin: 'Dolphin',
    'spouting-whale': 'Whale', octopus: 'Octopus', castle: 'Castle', house: 'House', tent: 'Tent',
    sailboat: 'Boat', automobile: 'Car', airplane: 'Plane', crown: 'Crown', key: 'Key',
    'gem-stone': 'Jewel', balloon: 'Balloon', 'wrapped-gift': 'Present', kite: 'Kite',
    'teddy-bear': 'Teddy', 'soccer-ball': 'Ball', snowman: 'Snowman', 'soft-ice-cream': 'Ice cream',
    pizza: 'Pizza', 'red-apple': 'Apple', lollipop: 'Lollipop', 'red-heart': 'Heart',
  } satisfies Record<StickerName, string>,
};
