// What every place's drawing is given, and what it gives back.
import { box } from '../draw/geometry';
import type { Random } from '../draw/random';
import { HEIGHT, WIDTH, type Hardship, type TimeOfDay, type Weather } from './places';

export interface Conditions {
  time: TimeOfDay;
  weather: Weather;
  hardship?: Hardship;
  /** The sun or the moon is in the story, and is drawn as one of its figures. */
  isSkyInStory?: boolean;
  random: Random;
}

/** Characters go between the two layers, with their feet between y = 620 and 740. */
export interface Layers {
  back: string;
  front: string;
}

export type Setting = (conditions: Conditions) => Layers;

/** A strip across the whole picture, wide enough that no outline shows at its ends. */
export const strip = (top: number, bottom = HEIGHT + 20): string =>
  box(-20, top, WIDTH + 40, bottom - top);
