// The one way by which words get onto a page, typed, pasted or spoken. Nothing is ever cut short.
import { useDrafts } from '../../../data/draft-hooks';
import { cellKey } from '../../../data/drafts/cells';
import { newId } from '../../../platform/ids';
import { lengthOf } from '../../../text/length';
import { t } from '../../../text/t';
import { confirm } from '../../../ui/confirm';
import { showToast } from '../../../ui/toast';
import { pageOrderOf } from '../open-page';
import { splitIntoPages, withPagesAfter } from '../page-edits';
import { MOST_PAGES, PAGE_LENGTH } from '../story-limits';

/** `shown` is the text that the child was looking at. Says whether the page took the new one. */
export type PageWriter = (text: string, shown?: string) => boolean;

export function usePageWriter(storyId: string, pageId: string): PageWriter {
  const drafts = useDrafts();
  const key = cellKey.page(pageId);
  const words = t.editor.writing;

  const offerNewPages = async (text: string, shown: string): Promise<void> => {
    const [first = '', ...rest] = splitIntoPages(text, PAGE_LENGTH);
    if (pageOrderOf(drafts.draft(storyId)).length + rest.length > MOST_PAGES) {
      return showToast(words.bookFull, 'warning');
    }
    const question = { title: words.longTitle, message: words.longMessage(rest.length) };
    if (!(await confirm({ ...question, confirmLabel: words.longConfirm, icon: 'ph:plus' }))) return;
    const pages = rest.map((more) => ({ id: newId(), text: more }));
    const added = withPagesAfter(pageOrderOf(drafts.draft(storyId)), pageId, pages);
    drafts.story(storyId).edit({ [key]: first, ...added }, { [key]: shown });
  };

  return (text, shown) => {
    const was = shown ?? drafts.draft(storyId)?.pages.find(({ id }) => id === pageId)?.text ?? '';
    const length = lengthOf(text);
    if (length <= PAGE_LENGTH) drafts.setCell(storyId, key, text, was);
    else if (length - lengthOf(was) > 1) void offerNewPages(text, was);
    else showToast(words.pageFull);
    return length <= PAGE_LENGTH;
  };
}
