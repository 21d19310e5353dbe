// The families that the tour visits: the demo's, one with the longest allowed texts, and one with nothing yet.
import { randomUUID } from 'node:crypto';
import { limits } from '@storytelling/api/limits';
import { seedDemo, signInEveryone } from '@storytelling/dev/demo/seed';
import { demoStories } from '@storytelling/dev/demo/stories';
import { ok } from '@storytelling/dev/families/caller';
import {
  addChild,
  befriend,
  newChild,
  newFamily,
  type Child,
} from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import type { TestStack } from '../support/stack';

export interface World {
  child: Child;
  friendId?: string;
  draftId?: string;
  pageId?: string;
  characterId?: string;
  waitingId?: string;
  approvedId?: string;
  /** A friend's story. */
  sharedId?: string;
}

async function partsOfDraft(child: Child, draftId: string) {
  const { cells } = (await ok(child.get(`/stories/${draftId}/draft`))).story;
  const characterId = Object.keys(cells)
    .find((key) => key.startsWith('char/'))
    ?.slice('char/'.length);
  return { draftId, pageId: cells.order[0], characterId };
}

export async function demoWorld(stack: TestStack): Promise<World> {
  await seedDemo(stack, new AbortController().signal);
  const named = await signInEveryone(stack);
  const idOf = (author: string, outcome: string) =>
    demoStories.find((story) => story.author === author && story.outcome === outcome).manuscript.id;
  return {
    child: named('Mia'),
    friendId: named('Asha').id,
    ...(await partsOfDraft(named('Mia'), idOf('Mia', 'draft'))),
    waitingId: idOf('Mia', 'waiting'),
    approvedId: idOf('Mia', 'everyone'),
    sharedId: idOf('Asha', 'everyone'),
  };
}

const fill = (words: string, { max }: { max: number }) => words.repeat(max).slice(0, max - 1) + 'w';

export async function longestWorld(stack: TestStack): Promise<World> {
  const nickname = fill('Wilhelmina', limits.Nickname);
  const sentence = 'Meanwhile the enormous woolly mammoth wondered where everyone had gone. ';
  const family = await newFamily(stack, {
    displayName: fill('Great-Grandmother ', limits.DisplayName),
  });
  const children = [];
  for (const letter of 'abcde')
    children.push(await addChild(family, { nickname, handle: fill(`wm${letter}`, limits.Handle) }));
  const [child] = children;
  const [friend, stranger] = [
    await newChild(stack, { nickname }),
    await newChild(stack, { nickname }),
  ];
  await befriend(child, friend);
  const request = await ok(stranger.post('/friend-requests', { handle: child.handle }));
  await ok(
    stranger.family.parent.post(`/friend-requests/${request.id}/decision`, { decision: 'approve' }),
  );

  const character = {
    name: fill('Montgomery', limits.CharacterName),
    age: 999,
    emotion: 'curious',
    trait: fill(sentence, limits.CharacterTrait),
  };
  const write = (author: Child) =>
    writeStory(author, {
      title: fill(sentence, limits.Title),
      pages: Array(limits.PageCount.max).fill(fill(sentence, limits.PageText)),
      characters: Array(limits.CharacterCount.max).fill(character),
    });
  const [shared, approved, waiting, draft] = [
    await write(friend),
    await write(child),
    await write(child),
    await write(child),
  ];
  await Promise.all([shared.illustrate(), draft.illustrate()]);
  await Promise.all([
    shared.publish('everyone'),
    approved.publish(),
    waiting.submit(),
    draft.submit(),
  ]);
  await draft.decline(fill(sentence, limits.DeclineNote));
  await ok(
    child.post(`${shared.path}/comments`, {
      id: randomUUID(),
      text: fill(sentence, limits.CommentText),
    }),
  );
  return {
    child,
    friendId: friend.id,
    ...(await partsOfDraft(child, draft.id)),
    waitingId: waiting.id,
    approvedId: approved.id,
    sharedId: shared.id,
  };
}

export async function emptyWorld(stack: TestStack): Promise<World> {
  return { child: await newChild(stack, {}, { subscription: null }) };
}
