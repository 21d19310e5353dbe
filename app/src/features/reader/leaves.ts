// A story as the reader turns through it: the cover, each page once, and the closing page.
import type { Schemas } from '@storytelling/api';
import type { Draft } from '../../data/drafts/draft';
import { creditsOf } from '../../text/credits';
import { INTERFACE_LANGUAGE } from '../../text/languages';
import { t } from '../../text/t';
import { titleOf } from '../../ui/cover';

/** What the server's story and a draft on this tablet have in common. */
export type ReadableStory = Pick<
  Draft,
  'id' | 'title' | 'genre' | 'theme' | 'language' | 'pages' | 'characters'
> & {
  author: Schemas['Person'];
};

export type StoryPage = ReadableStory['pages'][number];

/** What the leaf at `index` is called, and what the voice says there. */
export function describeLeaf(
  story: ReadableStory,
  index: number,
): { place: string; words: string; language: string } {
  const { pages, language } = story;
  if (index === 0) return { place: t.reader.cover, words: titleOf(story), language };
  const page = pages[index - 1];
  if (page) return { place: t.reader.place(index, pages.length), words: page.text, language };
  const credits = creditsOf(story).map(({ text }) => text);
  return {
    place: t.reader.theEnd,
    words: `${t.reader.theEnd}. ${credits.join(' ')}`,
    language: INTERFACE_LANGUAGE,
  };
}
