// The question before words are let go for good.
import { t } from '../../../text/t';
import { confirm } from '../../../ui/confirm';

export function confirmThrowingAway(): Promise<boolean> {
  const { throwAwayTitle: title, throwAwayMessage: message, throwAway } = t.editor.saved;
  return confirm({ title, message, confirmLabel: throwAway, danger: true });
}
