// Makes flat colour look painted, pixel by pixel.
import { HEIGHT, WIDTH } from '@storytelling/art/scenery/places';
import { imageOf, loadPaper, type Pixels } from './paper';

const PAPER_WHITE = [255, 252, 243];
const LAMPLIGHT = [1.03, 1.01, 0.975];
const AREA = WIDTH * HEIGHT;
const ROW = WIDTH * 3;

const clamp = (value: number, low: number, high: number): number =>
  value < low ? low : value > high ? high : value;

/** A channel from 0 to 1 under more paint (above 0) or less. White and black stay as they are. */
const pigment = (value: number, extra: number): number => value - (value - value * value) * extra;

/** A channel's value part of the way to the pixels on its right and below it. */
function between(pixels: Pixels, at: number, right: number, down: number): number {
  const upper = (pixels[at] ?? 0) * (1 - right) + (pixels[at + 3] ?? 0) * right;
  const lower = (pixels[at + ROW] ?? 0) * (1 - right) + (pixels[at + ROW + 3] ?? 0) * right;
  return upper * (1 - down) + lower * down;
}

/** Thin washes that pool, bleed and dry darker at their edges, inside a ragged margin of bare paper. */
export async function watercolour(flat: Pixels): Promise<Pixels> {
  const [{ grain, pools, wobble }, soft] = await Promise.all([
    loadPaper(),
    imageOf(flat).blur(3).raw().toBuffer(),
  ]);
  const painted = new Uint8ClampedArray(AREA * 3);
  for (let at = 0; at < AREA; at += 1) {
    const x = at % WIDTH;
    const y = (at - x) / WIDTH;
    const [tooth, pool, sway] = [grain[at] ?? 0, pools[at] ?? 0, wobble[at] ?? 0];
    // Read backwards, the same noise serves as a second, unrelated one.
    const [bloom, lift] = [pools[AREA - 1 - at] ?? 0, wobble[AREA - 1 - at] ?? 0];
    const fromX = clamp(x + sway * 2, 0, WIDTH - 2);
    const fromY = clamp(y + lift * 2, 0, HEIGHT - 2);
    const from = (Math.floor(fromY) * WIDTH + Math.floor(fromX)) * 3;
    const margin = Math.min(x, y, WIDTH - x, HEIGHT - y) - 19 + pool * 11 + sway * 4 + tooth * 3;
    const cover = clamp(margin / 2, 0, 1);
    const tideLine = bloom > 0.22 ? Math.max(-0.22, 0.3 - (bloom - 0.22) * 7) : 0;
    const density = 0.12 + pool * 0.75 + tooth * 0.17 + tideLine + Math.max(0, 0.7 - margin / 10);
    for (let channel = 0; channel < 3; channel += 1) {
      const sharp =
        between(flat, from + channel, fromX - Math.floor(fromX), fromY - Math.floor(fromY)) / 255;
      const blurred = (soft[from + channel] ?? 0) / 255;
      const thinned = sharp + (1 - sharp) * (0.1 + 0.3 * sharp);
      const dried = pigment(thinned, density + clamp((blurred - sharp) * 9, -0.5, 0.9));
      painted[at * 3 + channel] =
        (PAPER_WHITE[channel] ?? 0) * (1 - cover + cover * dried) * (1 - tooth * 0.012);
    }
  }
  return painted;
}

/** Thick, warm paint with the marks of a dry brush, deepening towards the corners. */
export async function gouache(flat: Pixels): Promise<Pixels> {
  const { grain, strokes } = await loadPaper();
  const painted = new Uint8ClampedArray(AREA * 3);
  for (let at = 0; at < AREA; at += 1) {
    const fromCentre = ((at % WIDTH) / WIDTH - 0.5) ** 2 + (at / AREA - 0.5) ** 2;
    const density = (grain[at] ?? 0) * 0.13 + (strokes[at] ?? 0) * 0.12 + fromCentre * 0.7 - 0.09;
    const shade = 1 - fromCentre * fromCentre * 0.3;
    for (let channel = 0; channel < 3; channel += 1) {
      painted[at * 3 + channel] =
        255 *
        pigment((flat[at * 3 + channel] ?? 0) / 255, density) *
        shade *
        (LAMPLIGHT[channel] ?? 1);
    }
  }
  return painted;
}
