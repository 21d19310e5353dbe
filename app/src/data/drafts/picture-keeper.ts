// Keeps the pictures of a child's own stories on the tablet, for as long as they are on a page.
import type { ChildContext } from '../child-context';
import { Errand } from '../errand';
import type { DraftPage } from './draft';
import type { DraftStore } from './draft-store';

type Picture = NonNullable<DraftPage['image']> & { storyId: string };

export class PictureKeeper {
  private wanted = new Map<string, Picture>();
  private readonly kept = new Set<string>();
  private readonly errand: Errand;
  private readonly stopWatching: () => void;

  constructor(
    private readonly drafts: DraftStore,
    private readonly context: ChildContext,
  ) {
    this.errand = new Errand(context.device, () => this.keepAll(), { when: context.isOnline });
    this.stopWatching = drafts.shelf.subscribe(({ stories }) =>
      this.want(
        stories.flatMap(({ id, pages }) =>
          pages.flatMap(({ image }) => (image ? { ...image, storyId: id } : [])),
        ),
      ),
    );
  }

  fetchMissing(): void {
    if ([...this.wanted.keys()].some((id) => !this.kept.has(id))) void this.errand.run();
  }

  dropAll(): void {
    this.want([]);
  }

  close(): void {
    this.stopWatching();
    void this.errand.stop();
  }

  private want(pictures: Picture[]): void {
    const before = this.wanted;
    this.wanted = new Map(pictures.map((picture) => [picture.id, picture]));
    for (const { id, url, thumbnailUrl } of before.values()) {
      if (this.wanted.has(id)) continue;
      this.kept.delete(id);
      void Promise.allSettled([url, thumbnailUrl].map(this.context.device.pictures.drop));
    }
    this.fetchMissing();
  }

  private async keepAll(): Promise<void> {
    for (const { id, storyId } of this.wanted.values()) {
      if (this.kept.has(id)) continue;
      await this.keep(id).catch(async () => {
        // The signed URLs in a stored story expire within minutes.
        await this.drafts.refresh(storyId);
        await this.keep(id);
      });
    }
  }

  private async keep(id: string): Promise<void> {
    const picture = this.wanted.get(id);
    if (!picture) return;
    await this.context.device.pictures.keep(picture.thumbnailUrl);
    await this.context.device.pictures.keep(picture.url);
    this.kept.add(id);
  }
}
