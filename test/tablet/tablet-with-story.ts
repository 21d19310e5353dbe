// The start of most tablet tests: a story on the server, and a tablet that has fetched it.
import { newChild } from '@storytelling/dev/families/family';
import { writeStory, type Story } from '@storytelling/dev/families/story';
import type { Addresses } from '@storytelling/dev/stack/stack';
import { cellKey } from '../../app/src/data/drafts/cells';
import { TestTablet, type Surroundings } from './test-tablet';

export const FIRST_WORDS = 'Pip went into the dark forest.';

export const newStory = async (stack: Addresses) =>
  writeStory(await newChild(stack), { pages: [FIRST_WORDS, 'The end.'] });

export class TabletWithStory extends TestTablet {
  constructor(
    private readonly remote: Story,
    surroundings?: Surroundings,
  ) {
    super(remote.author, surroundings);
  }

  get story() {
    return this.drafts.story(this.remote.id);
  }

  get storageWarning() {
    return this.family.storageHealth.state.getState().failing;
  }

  text(page = 0) {
    return this.story.draft?.pages[page]?.text;
  }

  type(text: string, page = 0) {
    this.story.edit({ [cellKey.page(this.remote.pageIds[page] ?? '')]: text });
  }

  /** Lets the next matching request through, but keeps its reply until `release`. */
  holdReply(path: string) {
    const { fetch } = this;
    let release = () => {};
    const arrived = new Promise<void>((onArrival) => {
      this.fetch = async (request, init) => {
        if (!request.url.endsWith(path)) return fetch(request, init);
        this.fetch = fetch;
        const response = await fetch(request, init);
        await new Promise<void>((onRelease, onAbort) => {
          init.signal.addEventListener('abort', onAbort);
          release = onRelease;
          onArrival();
        });
        return response;
      };
    });
    return { arrived, release: () => release() };
  }
}

export async function tabletWith(story: Story, surroundings?: Surroundings) {
  const tablet = new TabletWithStory(story, surroundings);
  await tablet.launch();
  await tablet.signIn();
  await tablet.family.catchUp();
  return tablet;
}

export async function textOnServer(story: Story, page = 0) {
  return (await story.draft()).cells[cellKey.page(story.pageIds[page] ?? '')];
}
