// The Character Editor's form: what it holds while being typed, and the character that this makes.
import type { Schemas } from '@storytelling/api';
import { Character } from '@storytelling/api/zod';
import type { Look } from '@storytelling/art/cast/look';
import { lookOf } from '@storytelling/art/cast/look-of';
import { useMemo } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { parseWholeNumber } from '../../text/numbers';
import { resolverFor } from '../../ui/form-field';

const USUAL_AGE = 7;

const schema = Character.extend({
  name: z.string().trim().pipe(Character.shape.name),
  age: z.string().transform(parseWholeNumber).pipe(Character.shape.age),
  trait: z.string().trim().pipe(Character.shape.trait.unwrap()),
});

export type CharacterForm = UseFormReturn<z.input<typeof schema>, unknown, z.output<typeof schema>>;

export function valuesOf(character: Schemas['Character']): z.input<typeof schema> {
  const { name, age, emotion, trait = '' } = character;
  return { name, age: String(age), emotion, trait, look: lookOf(character) };
}

export function useCharacterForm(character: Schemas['Character'] | undefined): CharacterForm {
  return useForm({
    resolver: resolverFor(schema),
    defaultValues: character
      ? valuesOf(character)
      : { name: '', age: String(USUAL_AGE), emotion: 'happy', trait: '' },
  });
}

/** Until the child picks a look, it follows their words: typing "Dragon" brings on a dragon. */
export function useLook({ control }: CharacterForm, seed: string): Look {
  const look = useWatch({
    control,
    compute: ({ age, ...words }) => {
      const years = parseWholeNumber(age);
      return JSON.stringify(
        lookOf({ ...words, age: Number.isNaN(years) ? USUAL_AGE : years }, seed),
      );
    },
  });
  // Compared as text, so that typing redraws the wardrobe only when the look really changes.
  return useMemo(() => JSON.parse(look) as Look, [look]);
}
