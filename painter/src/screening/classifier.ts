// Screening on this machine, with the model that ships inside nsfwjs. It knows sexual content only.
import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { load } from 'nsfwjs';
import sharp from 'sharp';
import type { Screen } from './screened';

const SIDE = 224;
const UNFIT = ['Porn', 'Hentai', 'Sexy'];

await tf.setBackend('wasm');
const model = await load('MobileNetV2Mid');

export function classifier(threshold: number): Screen {
  return async (png) => {
    const pixels = await sharp(png).resize(SIDE, SIDE, { fit: 'fill' }).raw().toBuffer();
    const picture = tf.tensor3d(pixels, [SIDE, SIDE, 3], 'int32');
    const guesses = await model.classify(picture).finally(() => picture.dispose());
    const risk = guesses
      .filter(({ className }) => UNFIT.includes(className))
      .reduce((sum, { probability }) => sum + probability, 0);
    // Written this way round so that a score that is not a number refuses too.
    return !(risk < threshold);
  };
}
