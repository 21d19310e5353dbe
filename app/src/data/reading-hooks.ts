// How the current child likes a page to look, in the editor and the reader alike.
import { USUAL_READING, type ReadingPreferences } from '../text/reading-preferences';
import { useChildPreference } from './preference-hooks';

export function useReadingPreferences(): [ReadingPreferences, (next: ReadingPreferences) => void] {
  return useChildPreference('reading', USUAL_READING);
}
