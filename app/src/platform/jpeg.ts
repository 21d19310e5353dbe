// A picture on this device as JPEG. Screens load WebP, which many e-readers cannot show.
import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export async function jpegOf(localUri: string): Promise<Uint8Array> {
  const image = await ImageManipulator.manipulate(localUri).renderAsync();
  const { base64 = '' } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.92,
    base64: true,
  });
  return toByteArray(base64);
}
