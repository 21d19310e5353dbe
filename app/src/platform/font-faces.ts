// The four faces of the look, bundled with the app.
import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';

export const faces = {
  Fredoka_500Medium,
  Fredoka_600SemiBold,
  Lexend_400Regular,
  Lexend_500Medium,
};
