// The names of every place, time and weather that can be drawn, apart from the drawings themselves.

// prettier-ignore
export const OUTDOORS = [
  'meadow', 'forest', 'beach', 'castle', 'garden', 'park', 'farm', 'village', 'town', 'road', 'market',
  'fair', 'pitch', 'zoo', 'jungle', 'savanna', 'desert', 'mountains', 'snow', 'river', 'sea', 'sky',
  'pool', 'sweetland', 'blockland',
] as const;
/** Places with a light of their own, which no time of day or weather reaches. */
const ELSEWHERE = ['space', 'underwater', 'cave', 'spaceship'] as const;
// prettier-ignore
export const INDOORS = [
  'bedroom', 'home', 'kitchen', 'bathroom', 'classroom', 'library', 'shop', 'hospital', 'castle_hall',
  'theatre',
] as const;
export const PLACES = [...OUTDOORS, ...ELSEWHERE, ...INDOORS] as const;

export type Place = (typeof PLACES)[number];
export type TimeOfDay = 'day' | 'dawn' | 'dusk' | 'night';
export type Weather = 'clear' | 'cloudy' | 'rain' | 'storm' | 'snow' | 'wind' | 'fog' | 'rainbow';
export type Hardship = 'drought' | 'flood' | 'fire';

export const WIDTH = 1024;
export const HEIGHT = 768;
