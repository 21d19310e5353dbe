// Run once for each release, after `npm run build`: npx tsx test/released/make-tablet-storage.ts
import { writeFile } from 'node:fs/promises';
import { ok } from '@storytelling/dev/families/caller';
import { startTestStack } from '../support/stack';
import { newStory, tabletWith } from '../tablet/tablet-with-story';

const stack = await startTestStack();
const story = await newStory(stack);
const shared = await (await newStory(stack)).publish('everyone');
const tablet = await tabletWith(story);
await tablet.outbox.add({ kind: 'comment', storyId: shared.id, text: 'Ring me on 0207946000' });

tablet.connected = false;
const items = [{ type: 'stroke' as const, color: '#3366FF', size: 8, points: [10, 10, 200, 120] }];
tablet.story.edit({ [`drawing/${story.pageIds[0]}`]: { backdrop: 'forest', items } });
tablet.type('Sent, but never answered.');
await tablet.story.sync();
tablet.type('كان هناك تنين صغير يحب القمر 🌙', 1);
await tablet.story.store();

const fresh = tablet.drafts.story(
  tablet.drafts.create({ title: 'On the train', genre: 'funny', theme: 'family' }),
);
fresh.edit({
  [`page/${fresh.draft?.pages[0]?.id}`]: 'The train went into a very long tunnel.',
  [`char/${crypto.randomUUID()}`]: { name: 'Pip', age: 7, emotion: 'brave' },
});
await fresh.finish();
await tablet.outbox.add({ kind: 'like', storyId: shared.id, liked: true });
await tablet.outbox.add({ kind: 'comment', storyId: shared.id, text: 'I love the forest!' });

const release = {
  accountId: story.author.family.accountId,
  childId: story.author.id,
  records: Object.fromEntries(tablet.disk.records),
  files: Object.fromEntries(tablet.disk.files),
  stories: [fresh, tablet.story].map(({ draft }) => {
    const { id, title, status, pages, characters } = draft ?? {};
    return { id, title, status, pages, characters };
  }),
  outbox: tablet.outbox.entries,
};
const { version } = await ok(stack.nobody.get<{ version: string }>('/health'));
await stack.stop();
await writeFile(
  new URL(`tablet-storage-${version}.json`, import.meta.url),
  JSON.stringify(release),
);
