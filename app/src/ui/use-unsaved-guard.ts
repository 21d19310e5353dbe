// Asks before a screen with unsaved changes is left by Back, a gesture or the browser.
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { t } from '../text/t';
import { useAudience } from './audience';
import { confirm } from './confirm';
import { useAppNavigation } from './routes';

/** Returns the way to leave without the question, once the changes are saved. */
export function useUnsavedGuard(hasUnsaved: boolean): () => void {
  const navigation = useAppNavigation();
  const audience = useAudience();
  const [isDone, setDone] = useState(false);
  usePreventRemove(hasUnsaved && !isDone, async ({ data }) => {
    const { title, leave, stay } = t.common.unsaved;
    const question = { title, confirmLabel: leave, cancelLabel: stay, danger: true, audience };
    if (await confirm({ ...question, icon: 'ph:sign-out' })) navigation.dispatch(data.action);
  });
  // Leaving waits a render, for the guard to stand down.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);
  return () => setDone(true);
}
