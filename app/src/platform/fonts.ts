// Loads the app's faces on iOS and Android, where text must wait for them.
import { useFonts } from 'expo-font';
import { faces } from './font-faces';

/** Also true when loading failed: the system's face is better than no app. */
export function useFontsSettled(): boolean {
  const [loaded, failure] = useFonts(faces);
  return loaded || failure !== null;
}
