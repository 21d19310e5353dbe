// Any named place, at any time of day and in any weather.
import { isOneOf } from '../cast/look';
import { channels, mix } from '../draw/color';
import { oval } from '../draw/geometry';
import { glow, recolor } from '../draw/light';
import { seededRandom } from '../draw/random';
import { patch, place as put, svgDocument } from '../draw/svg';
import { HARDSHIPS } from './hardships';
import { relight } from './lighting';
import { bathtub, bed } from './parts/furniture';
import { HEIGHT, OUTDOORS, PLACES, WIDTH, type Place } from './places';
import type { Conditions, Layers, Setting } from './setting';
import { COUNTRYSIDE } from './settings/countryside';
import { HALLS } from './settings/halls';
import { HEAVENS } from './settings/heavens';
import { HOUSE } from './settings/house';
import { PLAYLANDS } from './settings/playlands';
import { TOWN } from './settings/town';
import { WATERS } from './settings/waters';
import { WILDS } from './settings/wilds';
import { drawSky, drawWeather, scatter } from './sky';

const SETTINGS: Record<Place, Setting> = {
  ...COUNTRYSIDE,
  ...WILDS,
  ...WATERS,
  ...HEAVENS,
  ...PLAYLANDS,
  ...TOWN,
  ...HOUSE,
  ...HALLS,
};

/** Whitens everything green, the lighter greens most. */
const snowedOn = (drawing: string): string =>
  recolor(drawing, (color) => {
    const [red = 0, green = 0, blue = 0] = channels(color);
    return green > red && green > blue
      ? mix(color, '#f0f5ff', Math.min(0.94, (green / 185) ** 2))
      : color;
  });

const FIREFLY_HAUNTS: readonly Place[] = ['forest', 'meadow', 'garden', 'jungle', 'river'];

export function drawBackdrop(place: Place, conditions: Conditions): Layers {
  const { time, weather, hardship, random } = conditions;
  const cover = (layer: string): string =>
    weather === 'snow' && place !== 'snow' && isOneOf(OUTDOORS, place) ? snowedOn(layer) : layer;
  const usual = SETTINGS[place](conditions);
  const isLand = isOneOf(OUTDOORS, place) && place !== 'sea' && place !== 'sky';
  const layers = hardship && isLand ? HARDSHIPS[hardship](usual, random) : usual;
  const back = relight(cover(layers.back), place, time);
  const front = relight(cover(layers.front), place, time);
  if (!isOneOf(OUTDOORS, place)) return { back, front };
  const fireflyCount = time === 'night' && FIREFLY_HAUNTS.includes(place) ? 14 : 0;
  const fireflies = scatter(
    random,
    fireflyCount,
    340,
    660,
    (x, y) => glow(x, y, 24, '#f6ff9a', 0.8) + patch(oval(x, y, 2.6), '#ffffdd'),
  );
  return { back: drawSky(conditions) + back + fireflies, front: front + drawWeather(conditions) };
}

/** Furniture that makes a room what it is. It is drawn apart, since a character may be in it. */
export const CENTREPIECES: Partial<Record<Place, () => Layers>> = {
  bedroom: () => bed('#6f8fdc'),
  hospital: () => bed('#7fd0c0'),
  bathroom: bathtub,
};

export function emptyCentrepiece(place: Place): string {
  const piece = CENTREPIECES[place]?.();
  return piece ? put(piece.back + piece.front, { x: 230, y: 618, scale: 0.92 }) : '';
}

/** An empty stage on a fine day. An unknown name gives the meadow. */
export function backdropSvg(name: string): string {
  const place = isOneOf(PLACES, name) ? name : 'meadow';
  const { back, front } = drawBackdrop(place, {
    time: 'day',
    weather: 'clear',
    random: seededRandom(place),
  });
  return svgDocument([0, 0, WIDTH, HEIGHT], back + emptyCentrepiece(place) + front);
}
