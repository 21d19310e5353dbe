// A whole head, centred on the origin: skull, hair or ears, face and headwear.
import { isPerson, type Creature, type Look } from '../cast/look';
import { darken, mix } from '../draw/color';
import { oval } from '../draw/geometry';
import { line, paired, patch, place, shape } from '../draw/svg';
import type { Anatomy } from './anatomy';
import { ANIMALS } from './animals';
import { wornOnHead } from './extras';
import { FACE_X, drawFace, type Expression } from './faces';
import { drawHair } from './hair';
import { MAKE_BELIEVE } from './make-believe';
import { HAIR_PAINT, SKIN_PAINT } from './palette';

const CREATURE_ANATOMY: Record<Creature, (fur: string) => Anatomy> = {
  ...ANIMALS,
  ...MAKE_BELIEVE,
};

const ROUND_CHEEKS = 'M-55 2C-55-32-32-50 0-50S55-32 55 2C57 34 32 50 2 50S-57 34-55 2Z';

function personAnatomy({ kind, hair, hairColor, extras }: Look, skin: string): Anatomy {
  const crease = mix(skin, '#6b2a30', 0.3);
  const isCovered = extras.includes('headscarf') || extras.includes('turban');
  const { behind, front } = drawHair(isCovered ? 'bald' : hair, HAIR_PAINT[hairColor]);
  const wrinkles =
    kind === 'grandparent' ? paired(line('M37 0l6-2M37 5l6 2M21 22q4 5 2 11', crease, 1.8)) : '';
  const curl =
    kind === 'baby' && hair === 'bald'
      ? line('M-4-48q-6-14 8-14q8 6-1 9', HAIR_PAINT[hairColor], 4)
      : '';
  return {
    ears:
      behind +
      paired(shape(oval(54, 7, 10, 12), skin) + patch(oval(57, 7, 4, 6), darken(skin, 0.14))),
    markings: place(front, { x: -FACE_X }) + wrinkles + curl,
    nose: line('M-4 13q4 4.5 9 0', crease, 3),
  };
}

export function anatomyOf(look: Look): Anatomy {
  const skin = SKIN_PAINT[look.skin];
  return isPerson(look.kind) ? personAnatomy(look, skin) : CREATURE_ANATOMY[look.kind](skin);
}

export function drawHead(look: Look, expression: Expression): string {
  const skin = SKIN_PAINT[look.skin];
  const {
    ears = '',
    skull = ROUND_CHEEKS,
    markings = '',
    nose,
    lid = skin,
    eyesY = -1,
  } = anatomyOf(look);
  return (
    ears +
    shape(skull, skin) +
    place(markings, { x: FACE_X }) +
    drawFace(expression, { lid, eyesY, nose }) +
    wornOnHead(look.extras, { hairColor: HAIR_PAINT[look.hairColor], eyesY })
  );
}
