// The one way by which words get onto a page, typed, pasted or spoken. Nothing is ever cut short.
import { useDrafts, usePageText } from '../../../data/draft-hooks';
import { cellKey, type CellValues } from '../../../data/drafts/cells';
import { newId } from '../../../platform/ids';
import { INTERFACE_LANGUAGE } from '../../../text/languages';
import { lengthOf } from '../../../text/length';
import { languageByScript } from '../../../text/scripts';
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
  const { read } = usePageText(storyId, pageId);
  const key = cellKey.page(pageId);
  const words = t.editor.writing;

  /** Only as a page turns to another script, so that a child can still choose English again. */
  const languageFor = (text: string, shown: string): CellValues => {
    const language =
      drafts.draft(storyId)?.language === INTERFACE_LANGUAGE && languageByScript(text);
    return language && !languageByScript(shown) ? { language } : {};
  };

  const put = (text: string, shown: string, more?: CellValues): void =>
    drafts
      .story(storyId)
      .edit({ [key]: text, ...languageFor(text, shown), ...more }, { [key]: shown });

  const offerNewPages = async (text: string, shown: string): Promise<void> => {
    const [first = '', ...rest] = splitIntoPages(text, PAGE_LENGTH);
    if (pageOrderOf(drafts.draft(storyId)).length + rest.length > MOST_PAGES) {
      return showToast(words.bookFull, 'warning');
    }
    const question = { title: words.longTitle, message: words.longMessage(rest.length) };
    if (!(await confirm({ ...question, confirmLabel: words.longConfirm, icon: 'ph:plus' }))) return;
    const pages = rest.map((more) => ({ id: newId(), text: more }));
    put(first, shown, withPagesAfter(pageOrderOf(drafts.draft(storyId)), pageId, pages));
  };

  return (text, shown) => {
    const was = shown ?? read();
    const length = lengthOf(text);
    if (length <= PAGE_LENGTH) put(text, was);
    else if (length - lengthOf(was) > 1) void offerNewPages(text, was);
    else showToast(words.pageFull);
    return length <= PAGE_LENGTH;
  };
}
