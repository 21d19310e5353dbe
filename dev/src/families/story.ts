// Writes, illustrates and publishes stories through the public API, as a tablet would.
import { randomUUID } from 'node:crypto';
import pWaitFor from 'p-wait-for';
import { ok } from './caller';
import type { Child } from './family';

type Cells = Record<string, unknown>;

interface Draft {
  status: string;
  submissionId: string | null;
  imagesUsed: number;
  cells: Cells;
}

interface Picture {
  id: string;
  status: string;
}

export interface Manuscript {
  id?: string;
  title?: string;
  genre?: string;
  theme?: string;
  language?: string;
  pages?: string[];
  characters?: object[];
}

export class Story {
  constructor(
    readonly author: Child,
    readonly id: string,
    readonly pageIds: string[],
  ) {}

  get path(): string {
    return `/stories/${this.id}`;
  }

  async draft(): Promise<Draft> {
    return (await ok(this.author.get<{ story: Draft }>(`${this.path}/draft`))).story;
  }

  /** Sets cells as an editor that is up to date would, reopening an approved story. */
  async edit(cells: Cells): Promise<void> {
    const { status, submissionId, cells: shown } = await this.draft();
    const reopen = status === 'approved' ? submissionId : undefined;
    const batch = { batchId: randomUUID(), reopen, changes: changesTo(cells, shown) };
    await ok(this.author.post(`${this.path}/sync`, batch));
  }

  /** Generates a picture for a page (counted from 0) and waits until it is ready or has failed. */
  async paint(page = 0, style = 'storybook'): Promise<Picture> {
    const id = randomUUID();
    await ok(
      this.author.post(`${this.path}/illustrations`, { id, pageId: this.pageIds[page], style }),
    );
    return finishedPicture(this.author, id);
  }

  /** Paints a picture and, if it came out, attaches it to its page. */
  async illustrate(page = 0, style?: string): Promise<Picture> {
    const picture = await this.paint(page, style);
    if (picture.status === 'ready')
      await this.edit({ [`image/${this.pageIds[page]}`]: picture.id });
    return picture;
  }

  async submit(): Promise<this> {
    await ok(this.author.post(`${this.path}/submit`, { requestId: randomUUID() }));
    return this;
  }

  async takeBack(): Promise<void> {
    const { submissionId } = await this.draft();
    await ok(this.author.post(`${this.path}/take-back`, { submissionId }));
  }

  approve(visibility = 'friends'): Promise<this> {
    return this.decide({ decision: 'approve', visibility });
  }

  decline(note = ''): Promise<this> {
    return this.decide({ decision: 'decline', note });
  }

  async publish(visibility?: string): Promise<this> {
    await this.submit();
    return this.approve(visibility);
  }

  private async decide(decision: object): Promise<this> {
    const { parent } = this.author.family;
    const { submissionId } = await ok(parent.get<{ submissionId: string }>(`${this.path}/review`));
    await ok(parent.post(`${this.path}/decision`, { submissionId, ...decision }));
    return this;
  }
}

/** Waits until a picture is ready or has failed. */
export function finishedPicture(author: Child, id: string): Promise<Picture> {
  return pWaitFor(
    async () => {
      const picture = await ok(author.get<Picture>(`/illustrations/${id}`));
      return picture.status !== 'generating' && pWaitFor.resolveWith({ ...picture, id });
    },
    { interval: 50 },
  );
}

function changesTo(cells: Cells, shown: Cells): Cells {
  return Object.fromEntries(
    Object.entries(cells).map(([key, now]) => [key, { was: shown[key] ?? null, now }]),
  );
}

export async function writeStory(author: Child, manuscript: Manuscript = {}): Promise<Story> {
  const {
    id = randomUUID(),
    pages = ['One night Pip went into the dark forest and found a golden key.'],
    characters = [],
    ...details
  } = manuscript;
  const pageIds = pages.map(() => randomUUID());
  const cells = {
    title: 'Pip and the Golden Key',
    genre: 'adventure',
    theme: 'courage',
    ...details,
    order: pageIds,
    ...Object.fromEntries(pages.map((text, page) => [`page/${pageIds[page]}`, text])),
    ...Object.fromEntries(characters.map((character) => [`char/${randomUUID()}`, character])),
  };
  const batch = { batchId: randomUUID(), create: true, changes: changesTo(cells, {}) };
  await ok(author.post(`/stories/${id}/sync`, batch));
  return new Story(author, id, pageIds);
}
