// Raw pixels, and the noise that paper and paint are made of.
import { seededRandom } from '@storytelling/art/draw/random';
import { HEIGHT, WIDTH } from '@storytelling/art/scenery/places';
import sharp, { type Sharp } from 'sharp';

/** A whole picture, three bytes a pixel. */
export type Pixels = Uint8Array | Uint8ClampedArray;

export const imageOf = (pixels: Pixels): Sharp =>
  sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } });

/** A value from about -1 to 1 for each pixel. */
type Noise = Float32Array;

/** Smooth noise, summed from layers of blobs of the given width, height and weight. */
async function noise(
  ...layers: (readonly [width: number, height: number, weight: number])[]
): Promise<Noise> {
  const sum = new Float32Array(WIDTH * HEIGHT);
  const random = seededRandom(layers.join());
  for (const [blobWidth, blobHeight, weight] of layers) {
    const [width, height] = [Math.ceil(WIDTH / blobWidth), Math.ceil(HEIGHT / blobHeight)];
    const specks = new Uint8Array(width * height).map(() => random.between(0, 256));
    const smooth = await sharp(specks, { raw: { width, height, channels: 1 } })
      .resize(WIDTH, HEIGHT, { fit: 'fill' })
      .extractChannel(0)
      .raw()
      .toBuffer();
    for (let at = 0; at < sum.length; at += 1)
      sum[at] = (sum[at] ?? 0) + ((smooth[at] ?? 0) / 128 - 1) * weight;
  }
  return sum;
}

export interface Paper {
  /** The paper's fine tooth. */
  grain: Noise;
  /** Large pools, where more or less paint settled. */
  pools: Noise;
  /** The unsteadiness of a hand. */
  wobble: Noise;
  /** Sideways marks of a dry brush. */
  strokes: Noise;
}

async function makePaper(): Promise<Paper> {
  return {
    grain: await noise([2.5, 2.5, 0.5], [5, 5, 0.5]),
    pools: await noise([170, 130, 0.55], [64, 52, 0.32], [22, 20, 0.15], [8, 8, 0.07]),
    wobble: await noise([26, 26, 0.7], [7, 7, 0.4]),
    strokes: await noise([70, 9, 0.5], [26, 4, 0.35], [150, 60, 0.4]),
  };
}

let paper: Promise<Paper> | undefined;

export const loadPaper = (): Promise<Paper> => (paper ??= makePaper());
