import { expect, test } from 'vitest';
import { EMOTIONS, EXTRAS, HAIRS, HAIR_COLORS, KINDS, OUTFITS, SKINS } from './cast/look';
import { coverSvg } from './cover/cover';
import { EMBLEMS } from './cover/emblems';
import { LANDSCAPES } from './cover/landscapes';
import { AVATAR_KINDS, avatarBustSvg, avatarSvg } from './puppet/avatar';
import { portraitSvg, puppetSvg } from './puppet/puppet';
import { backdropSvg } from './scenery/backdrops';
import { PLACES } from './scenery/places';

const pip = { name: 'Pip', age: 7, emotion: 'happy' };
const wearing = (look: object) => puppetSvg({ ...pip, look });

test.each(
  Object.entries({
    kinds: () => KINDS.map((kind) => wearing({ kind })),
    skins: () => SKINS.map((skin) => wearing({ skin })),
    hairstyles: () => HAIRS.map((hair) => wearing({ hair })),
    'hair colours': () => HAIR_COLORS.map((hairColor) => wearing({ hairColor })),
    outfits: () => OUTFITS.map((outfit) => wearing({ kind: 'bear', outfit })),
    extras: () => [wearing({}), ...EXTRAS.map((extra) => wearing({ extras: [extra] }))],
    "emotions' faces": () => EMOTIONS.map((emotion) => portraitSvg({ ...pip, emotion })),
    "emotions' poses": () => EMOTIONS.map((emotion) => puppetSvg(pip, emotion)),
    avatars: () =>
      AVATAR_KINDS.flatMap((avatarKind) =>
        [avatarSvg, avatarBustSvg].map((draw) => draw({ avatarColor: '#7CC8F5', avatarKind })),
      ),
    covers: () =>
      Object.keys(LANDSCAPES).flatMap((genre) =>
        Object.keys(EMBLEMS).map((theme) => coverSvg(genre, theme)),
      ),
    backdrops: () => PLACES.map(backdropSvg),
  }),
)('the %s all differ, and use only what a tablet can draw', (_, draw) => {
  const drawings = draw();
  expect(new Set(drawings).size).toBe(drawings.length);
  for (const svg of drawings) {
    expect(svg).not.toMatch(/NaN|undefined|Infinity|paint-order/);
    expect(svg).not.toMatch(/<(?!\/|(svg|g|path|defs|linearGradient|radialGradient|stop)\b)/);
  }
});

test('an unknown name gets a plain picture, and never reaches the markup', () => {
  expect(backdropSvg('constructor')).toBe(backdropSvg('meadow'));
  expect(coverSvg('constructor', 'magic')).toBe(coverSvg('adventure', 'magic'));
  expect(
    puppetSvg({ name: '<b>', age: 7, emotion: '<b>', trait: '<b>', look: { skin: '<b>' } }),
  ).not.toContain('<b>');
});
