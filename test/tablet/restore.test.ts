import { ok } from '@storytelling/dev/families/caller';
import { writeStory } from '@storytelling/dev/families/story';
import { expect, test } from 'vitest';
import { savedValues } from '../server/story-calls';
import { stackForFile } from '../support/server';
import { FIRST_WORDS, newStory, tabletWith, textOnServer } from './tablet-with-story';

const stack = await stackForFile();

test('after a restore, tablets bring back what was written since, once', async () => {
  const old = await newStory(stack);
  const backup = await stack.server.command('backup');

  const drawing = {
    backdrop: 'forest',
    items: [{ type: 'sticker', name: 'key', x: 9, y: 9, size: 90 }],
  };
  const pip = { name: 'Pip', age: 7, emotion: 'brave' };
  await old.edit({
    [`page/${old.pageIds[0]}`]: 'Rewritten since',
    [`drawing/${old.pageIds[0]}`]: drawing,
  });
  const young = await writeStory(old.author, {
    pages: ['Begun since', 'Page two'],
    characters: [pip],
  });
  const { cells } = await young.draft();
  const regretted = await writeStory(old.author);
  const [busy, idle] = [await tabletWith(old), await tabletWith(old)];
  await ok(old.author.delete(regretted.path));
  busy.type('Typed while the server was down', 1);

  await stack.server.stop();
  await stack.server.command('restore', backup);
  await stack.server.start();
  await Promise.all([busy.family.catchUp(), idle.family.catchUp()]);

  expect([(await young.draft()).cells, await savedValues(young)]).toEqual([cells, []]);
  expect([await textOnServer(old, 0), await textOnServer(old, 1)]).toEqual([
    FIRST_WORDS,
    'Typed while the server was down',
  ]);
  expect((await savedValues(old)).filter((words) => words !== 'The end.')).toEqual([
    drawing,
    'Rewritten since',
  ]);
  expect([
    busy.drafts.draft(regretted.id),
    (await old.author.get(`${regretted.path}/draft`)).status,
  ]).toEqual([undefined, 410]);
});
