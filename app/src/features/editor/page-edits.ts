// Edits to a story's pages, each as the cells that it sets.
import { cellKey, type CellValues } from '../../data/drafts/cells';

interface NewPage {
  id: string;
  text: string;
}

/** Places to end a page, best first: a sentence, a word, then anywhere but inside a letter or emoji. */
const BREAKS = [
  /^[^]*(?:[.!?…؟।]["'”’»]?\s+|[。！？\n])/u,
  /^[^]*\s/u,
  /^[^]*[^\u200D](?=[^\p{M}\u200D\u{1F3FB}-\u{1F3FF}])/u,
];

/** Cuts a text into pages of at most `most` code points. Joined, they are the text again. */
export function splitIntoPages(text: string, most: number): string[] {
  const pages: string[] = [];
  let rest = text;
  for (;;) {
    const ahead = [...rest.slice(0, 2 * most + 2)];
    if (ahead.length <= most) return [...pages, rest];
    const room = ahead.slice(0, most).join('');
    const endings = BREAKS.map((pattern) => pattern.exec(room)?.[0] ?? '');
    const page = endings.find((ending) => ending.length > room.length / 2) ?? room;
    pages.push(page);
    rest = rest.slice(page.length);
  }
}

export function withPagesAfter(
  order: string[],
  afterId: string | undefined,
  pages: NewPage[],
): CellValues {
  const at = order.findIndex((id) => id === afterId) + 1;
  return {
    order: [...order.slice(0, at), ...pages.map((page) => page.id), ...order.slice(at)],
    ...Object.fromEntries(pages.map(({ id, text }) => [cellKey.page(id), text])),
  };
}

export function withoutPage(order: string[], pageId: string): CellValues {
  return {
    order: order.filter((id) => id !== pageId),
    [cellKey.page(pageId)]: null,
    [cellKey.image(pageId)]: null,
    [cellKey.drawing(pageId)]: null,
  };
}

export function withPageAt(order: string[], pageId: string, index: number): CellValues {
  const others = order.filter((id) => id !== pageId);
  return { order: [...others.slice(0, index), pageId, ...others.slice(index)] };
}
