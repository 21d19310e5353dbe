// Putting saved words back is an ordinary edit, which claims to have seen nothing in their place.
// So the server saves what is there now, and takes these off the list, in one step.
import { parseCellKey, type CellValue } from '../../../data/drafts/cells';
import type { OwnStory } from '../../../data/drafts/own-story';
import { withPagesAfter } from '../page-edits';
import { MOST_CHARACTERS, MOST_PAGES } from '../story-limits';

/** Says whether the story had room. A page that has gone comes back at the end. */
export function putBack(story: OwnStory, key: string, value: CellValue): boolean {
  const { pages = [], characters = [] } = story.draft ?? {};
  const { kind, id } = parseCellKey(key);
  const order = pages.map((page) => page.id);
  const needsPage = (kind === 'page' || kind === 'drawing') && !order.includes(id);
  const needsPart = kind === 'char' && !characters.some((character) => character.id === id);
  if (needsPage && order.length >= MOST_PAGES) return false;
  if (needsPart && characters.length >= MOST_CHARACTERS) return false;

  const page = needsPage && withPagesAfter(order, order.at(-1), [{ id, text: '' }]);
  story.edit({ ...page, [key]: value }, { [key]: null });
  return true;
}
