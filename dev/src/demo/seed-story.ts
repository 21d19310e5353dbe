// Brings one demo story from wherever it was left to its outcome.
import { chosenEngine } from '@storytelling/painter/settings';
import type { Child } from '../families/family';
import { Story, writeStory } from '../families/story';
import type { DemoStory } from './stories';

const endings: Record<DemoStory['outcome'], (story: Story) => Promise<unknown>> = {
  draft: () => Promise.resolve(),
  waiting: (story) => story.submit(),
  declined: async (story) => (await story.submit()).decline('Add an ending'),
  friends: (story) => story.publish('friends'),
  everyone: (story) => story.publish('everyone'),
};

/** An AI picture costs money or minutes, so with such an engine the demo paints only its covers. */
function pagesToIllustrate({ pageIds }: Story): string[] {
  return (chosenEngine(process.env) ?? 'art') === 'art' ? pageIds : pageIds.slice(0, 1);
}

/** Answers whether the story has all its pictures. */
export async function seedStory(
  author: Child,
  demo: DemoStory,
  mayPaint: boolean,
): Promise<boolean> {
  const { manuscript, style, outcome } = demo;
  const found = await author.get<{ story: { cells: { order: string[] } } }>(
    `/stories/${manuscript.id}/draft`,
  );
  if (found.status === 410) return true;
  const story =
    found.status === 200
      ? new Story(author, manuscript.id, found.body.story.cells.order)
      : await writeStory(author, manuscript);

  const { status, cells } = await story.draft();
  const bare = pagesToIllustrate(story).filter((pageId) => !cells[`image/${pageId}`]);
  if (status === 'pending' && bare.length > 0) await story.takeBack();
  let painted = 0;
  for (const pageId of mayPaint ? bare : []) {
    const picture = await story.illustrate(story.pageIds.indexOf(pageId), style);
    if (picture.status !== 'ready') break;
    painted += 1;
  }
  if ((await story.draft()).status === 'draft') await endings[outcome](story);
  return painted === bare.length;
}
