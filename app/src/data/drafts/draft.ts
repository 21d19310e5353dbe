// A child's own story as screens see it, worked out from its record.
import type { Schemas } from '@storytelling/api';
import { cellKey, parseCellKey, type Cells, type Character, type Drawing } from './cells';
import { cellsOf, hasUnsentEdits, type Snapshot, type StoryRecord } from './record';

type ServerStory = Snapshot['story'];
export type DraftPicture = ServerStory['pictures'][number];

export interface DraftPage {
  id: string;
  text: string;
  image: { id: string; url: string; thumbnailUrl: string } | null;
  drawing: Drawing | null;
}

export type DraftCharacter = Character & { id: string };

/** What only the running app knows of a story. */
interface Progress {
  /** Every edit is in this device's storage. */
  stored: boolean;
  canUndo: boolean;
  canRedo: boolean;
}

export interface Draft extends Progress {
  id: string;
  title: string;
  genre: Schemas['Genre'];
  theme: Schemas['Theme'];
  language: string;
  pages: DraftPage[];
  characters: DraftCharacter[];
  /** What it will be once the server has everything. */
  status: ServerStory['status'];
  visibility: ServerStory['visibility'];
  declineNote: string | null;
  imagesUsed: number;
  /** Attached pictures, and those being painted or not yet decided on. */
  pictures: DraftPicture[];
  overLimit: boolean;
  savedCount: number;
  editable: boolean;
  /** The server has every edit. */
  synced: boolean;
  finishQueued: boolean;
  /** It was deleted elsewhere while this tablet held unsent words. */
  deleted: boolean;
}

function idsOf(cells: Cells, kind: string): string[] {
  return Object.keys(cells)
    .map(parseCellKey)
    .filter((key) => key.kind === kind)
    .map((key) => key.id)
    .sort();
}

/** Lists each page once, as the server will when two tablets' orders disagree. */
function pagesOf(cells: Cells, pictures: DraftPicture[]): DraftPage[] {
  const present = idsOf(cells, 'page');
  const listed = ((cells.order ?? []) as string[]).filter((id) => present.includes(id));
  return [...new Set([...listed, ...present])].map((id) => {
    const picture = pictures.find((each) => each.id === cells[cellKey.image(id)]);
    const { url, thumbnailUrl } = picture ?? {};
    return {
      id,
      text: cells[cellKey.page(id)] as string,
      image: picture && url && thumbnailUrl ? { id: picture.id, url, thumbnailUrl } : null,
      drawing: (cells[cellKey.drawing(id)] ?? null) as Drawing | null,
    };
  });
}

function expectedStatus(record: StoryRecord, reopened: boolean): Draft['status'] {
  if (record.finish) return 'pending';
  if (reopened && hasUnsentEdits(record)) return 'draft';
  return record.snapshot?.story.status ?? 'draft';
}

export function draftOf(id: string, record: StoryRecord, progress: Progress): Draft {
  const cells = cellsOf(record);
  const story = record.snapshot?.story;
  const reopened = story?.status === 'approved' && record.reopen === story.submissionId;
  const status = expectedStatus(record, reopened);
  const pictures = story?.pictures ?? [];
  const deleted = record.deleted === true;
  return {
    id,
    title: (cells.title ?? '') as string,
    genre: (cells.genre ?? 'adventure') as Draft['genre'],
    theme: (cells.theme ?? 'friendship') as Draft['theme'],
    language: (cells.language ?? 'en') as string,
    pages: pagesOf(cells, pictures),
    characters: idsOf(cells, 'char').map((characterId) => ({
      ...(cells[cellKey.character(characterId)] as Character),
      id: characterId,
    })),
    status,
    visibility: story?.visibility ?? 'friends',
    declineNote: status === 'draft' ? (story?.declineNote ?? null) : null,
    imagesUsed: story?.imagesUsed ?? 0,
    pictures,
    overLimit: story?.overLimit ?? false,
    savedCount: story?.savedCount ?? 0,
    editable: !deleted && (status === 'draft' || (status === 'approved' && reopened)),
    synced: !hasUnsentEdits(record),
    finishQueued: record.finish !== undefined,
    deleted,
    ...progress,
  };
}

/** Being painted or undecided. One whose page is gone is offered on any, since its slot is spent. */
export function pictureOnEasel(
  { pictures, pages }: Draft,
  pageId: string,
): DraftPicture | undefined {
  return pictures.find(
    (picture) =>
      (picture.pageId === pageId || !pages.some(({ id }) => id === picture.pageId)) &&
      (picture.status === 'generating' || picture.undecided) &&
      !pages.some(({ image }) => image?.id === picture.id),
  );
}
