// The bytes of a file that ships with the web app, such as a font.
import { Asset } from 'expo-asset';

export async function bundledBytes(module: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error(`A bundled file was answered with ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
