// The four faces of the look, bundled with the app.
import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { useFonts } from 'expo-font';

const faces = { Fredoka_500Medium, Fredoka_600SemiBold, Lexend_400Regular, Lexend_500Medium };

/** Also true when loading failed: the system's face is better than no app. */
export function useFontsSettled(): boolean {
  const [loaded, failure] = useFonts(faces);
  // A browser redraws its text when a face arrives, so it need not wait.
  return process.env.EXPO_OS === 'web' || loaded || failure !== null;
}
