// Plays a range of seeds against one real server, and counts the rare paths that they reach.
import { ok } from '@storytelling/dev/families/caller';
import { addChild, newChild, newFamily } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import type { TestStack } from '../support/stack';
import { RARE_PATHS, type RarePath } from './rare-paths';
import { Run, type Setting } from './run';

interface Batch extends Pick<Setting, 'sabotage' | 'tabs'> {
  first: number;
  last: number;
}

export async function simulate(stack: TestStack, { first, last, ...variation }: Batch) {
  const reached = Object.fromEntries(RARE_PATHS.map((path) => [path, 0])) as Record<
    RarePath,
    number
  >;
  const reach = (path: RarePath) => void reached[path]++;
  const shared = await (await writeStory(await newChild(stack))).publish('everyone');
  const family = await newFamily(stack);

  for (let seed = first; seed <= last; seed++) {
    const child = await addChild(family);
    try {
      await new Run(seed, { stack, child, sharedStoryId: shared.id, reach, ...variation }).play();
    } catch (cause) {
      throw new Error(
        `Seed ${seed}: ${String(cause)}\nReplay: ${variation.tabs ? 'TABS=1 ' : ''}SEED=${seed} npx vitest run test/simulation -t replay`,
        { cause },
      );
    }
    await ok(family.parent.delete(`/children/${child.id}`));
  }
  return { reached, missed: RARE_PATHS.filter((path) => reached[path] === 0) };
}
