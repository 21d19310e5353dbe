// Fills a new data folder with the demo families, through the public API. Every step is safe to repeat.
import { join } from 'node:path';
import { ok } from '../families/caller';
import { addChild, Child, newFamily } from '../families/family';
import type { Addresses, Stack } from '../stack/stack';
import { demoFamilies, moderatorEmail } from './families';
import { Progress } from './progress';
import { seedComments, seedFriends } from './seed-sharing';
import { seedStory } from './seed-story';
import { demoStories } from './stories';

export type ChildNamed = (nickname: string) => Child;

export async function signInEveryone(stack: Addresses): Promise<ChildNamed> {
  const children: Child[] = [];
  for (const demo of demoFamilies) {
    const family = await newFamily(stack, demo);
    const { items } = await ok(family.parent.get<{ items: Child[] }>('/children'));
    for (const details of demo.children) {
      const known = items.find(({ nickname }) => nickname === details.nickname);
      children.push(
        known
          ? new Child(family, known.id, known.nickname, known.handle)
          : await addChild(family, details),
      );
    }
  }
  return (nickname) => {
    const child = children.find((each) => each.nickname === nickname);
    if (!child) throw new Error(`The demo has no child called ${nickname}.`);
    return child;
  };
}

export async function seedDemo(stack: Stack, signal: AbortSignal): Promise<void> {
  const progress = new Progress(join(stack.dataDir, 'demo-steps'), signal);
  await progress.once('everything', async () => {
    const named = await signInEveryone(stack);
    await progress.once('moderator', () => stack.server.command('staff', 'add', moderatorEmail));
    await progress.once('friends', () => seedFriends(named));
    // After one failed picture the rest go without, and the next start paints them.
    let painterWorks = true;
    for (const story of demoStories) {
      const step = (): Promise<boolean> => seedStory(named(story.author), story, painterWorks);
      if (!(await progress.once(story.manuscript.id, step))) painterWorks = false;
    }
    await progress.once('comments', () => seedComments(named));
    return painterWorks;
  });
}
