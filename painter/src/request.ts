// What the server asks for. Its words are already free of family names and contact details.
import { z } from 'zod';

const look = z.object({
  kind: z.string(),
  skin: z.string(),
  hair: z.string(),
  hairColor: z.string(),
  outfit: z.string(),
  extras: z.array(z.string()),
});

const character = z.object({
  name: z.string(),
  age: z.int().nonnegative(),
  emotion: z.enum(['happy', 'sad', 'brave', 'scared', 'angry', 'curious', 'silly']),
  trait: z.string().nullish(),
  look: look.partial().nullish(),
});

export const paintRequest = z.object({
  /** The page, the cast and the genre in one text, as the child saw it. */
  prompt: z.string().min(1),
  /** The page alone, for engines that read it themselves. */
  text: z.string(),
  genre: z.enum(['fairy_tale', 'adventure', 'mystery', 'space', 'animals', 'funny']),
  style: z.enum(['storybook', 'watercolour', 'cartoon']),
  aspectRatio: z.literal('4:3'),
  seed: z.uint32(),
  cast: z.array(character),
});

export type PaintRequest = z.infer<typeof paintRequest>;
