// The light in a place at each time of day.
import { isOneOf } from '../cast/look';
import { channels, fromChannels, mix } from '../draw/color';
import { recolor } from '../draw/light';
import { INDOORS, OUTDOORS, type Place, type TimeOfDay } from './places';

/** The first colour multiplies a surface's own, and the second is then added to it. */
type Lights = Partial<Record<TimeOfDay, readonly [light: string, air: string]>>;

const OUTSIDE: Lights = {
  dawn: ['#fff6e6', '#0a0404'],
  dusk: ['#f8d0b4', '#1a0820'],
  night: ['#5c82b8', '#0c1034'],
};
const INSIDE: Lights = { dusk: ['#fadcc4', '#100610'], night: ['#9a9ccc', '#140c2a'] };

/** Shows a daylight drawing at another time. A `strength` below 1 keeps faces bright. */
export function relight(drawing: string, place: Place, time: TimeOfDay, strength = 1): string {
  const lights = isOneOf(OUTDOORS, place) ? OUTSIDE : isOneOf(INDOORS, place) ? INSIDE : {};
  const [light, air] = lights[time]?.map(channels) ?? [];
  if (!light || !air) return drawing;
  return recolor(drawing, (color) => {
    const lit = channels(color).map(
      (value, at) => (value * (light[at] ?? 0)) / 255 + (air[at] ?? 0),
    );
    return mix(color, fromChannels(lit), strength);
  });
}
