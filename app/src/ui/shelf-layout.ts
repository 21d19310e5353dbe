// Where each book stands on shelves of a given width.
import { BOOK } from '@storytelling/art/cover/closed-book';

export const PLANK = 54;

const spacings = {
  phone: { inset: 12, gap: 14, headroom: 30, narrowestBook: 136 },
  tablet: { inset: 28, gap: 24, headroom: 56, narrowestBook: 172 },
};

export interface ShelfSize {
  inset: number;
  gap: number;
  columns: number;
  bookWidth: number;
  bookHeight: number;
  rowHeight: number;
  /** The width left over at the end of a full shelf. */
  spare: number;
}

export function shelfSize(width: number, isPhone: boolean): ShelfSize {
  const { inset, gap, headroom, narrowestBook } = spacings[isPhone ? 'phone' : 'tablet'];
  const room = width - 2 * inset + gap;
  const columns = Math.max(2, Math.floor(room / (narrowestBook + gap)));
  const bookWidth = Math.min(BOOK.width, Math.floor(room / columns - gap));
  const bookHeight = Math.round((bookWidth * BOOK.height) / BOOK.width);
  const rowHeight = bookHeight + PLANK + headroom;
  return {
    inset,
    gap,
    columns,
    bookWidth,
    bookHeight,
    rowHeight,
    spare: room - columns * (bookWidth + gap),
  };
}

/** The places on the shelves in order, with a gap wherever a pair would have been parted. */
export function arrange<Item>(
  items: readonly Item[],
  columns: number,
  keepsWithNext?: (item: Item) => boolean,
): (Item | undefined)[] {
  const places: (Item | undefined)[] = [];
  for (const item of items) {
    if (places.length % columns === columns - 1 && keepsWithNext?.(item)) places.push(undefined);
    places.push(item);
  }
  return places;
}

/**
 * The `count` places from `from`, each in the turn of the one that it replaces. They are in their
 * own order when `from` is `first`.
 */
export function placesInTurn(from: number, count: number, first: number): number[] {
  return Array.from({ length: count }, (_, turn) => {
    const place = first + turn;
    return place + Math.ceil((from - place) / count) * count;
  });
}
