// Whether the app is in front. Once it is not, it may be killed without another word.
import { AppState } from 'react-native';

export function watchPresence(onChange: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is "inactive" under its own sheets, such as a purchase: the app has not been left.
    if (state !== 'inactive') onChange(state === 'active');
  });
  return () => subscription.remove();
}
