// Loads the app's faces in a browser, which redraws its text when one arrives.
import { Asset } from 'expo-asset';
import { useEffect } from 'react';
import { faces } from './font-faces';

export function useFontsSettled(): boolean {
  useEffect(() => {
    for (const [family, file] of Object.entries(faces)) {
      const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`);
      document.fonts.add(face);
      // Fetched now, in case the network has gone by the time that it is first shown.
      face.load().catch(() => document.fonts.delete(face));
    }
  }, []);
  return true;
}
