// Asks before a screen with unsaved changes is left by Back, a gesture or the browser.
import { usePreventRemove } from '@react-navigation/native';
import { t } from '../text/t';
import { useAudience } from './audience';
import { confirm } from './confirm';
import { useAppNavigation } from './routes';

export function useUnsavedGuard(hasUnsaved: boolean): void {
  const navigation = useAppNavigation();
  const audience = useAudience();
  usePreventRemove(hasUnsaved, async ({ data }) => {
    const { title, leave, stay } = t.common.unsaved;
    const question = { title, confirmLabel: leave, cancelLabel: stay, danger: true, audience };
    if (await confirm({ ...question, icon: 'ph:sign-out' })) navigation.dispatch(data.action);
  });
}
