// The demo's stories. Their ids are fixed, so that seeding can pick up where it was stopped.
import type { Manuscript } from '../families/story';
import { bolt, ember, fig, juno, max, noor, pip, tembo } from './cast';

export interface DemoStory {
  author: string;
  style: 'storybook' | 'watercolour' | 'cartoon';
  /** Where the story is left: an audience means approved. */
  outcome: 'draft' | 'waiting' | 'declined' | 'friends' | 'everyone';
  manuscript: Manuscript & { id: string; title: string };
}

export const demoId = (number: number): string =>
  `de300000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const goldenKey: DemoStory = {
  author: 'Mia',
  style: 'storybook',
  outcome: 'everyone',
  manuscript: {
    id: demoId(1),
    title: 'Pip and the Golden Key',
    genre: 'adventure',
    theme: 'courage',
    characters: [pip, fig, ember],
    pages: [
      'One sunny morning Pip and Fig ran across the meadow. A blue butterfly showed them the way.',
      'That night Pip and Fig went into the dark forest. An owl watched them. Then Pip found a gold key by two mushrooms.',
      'The key opened a castle under a rainbow. Ember had been locked out for 100 years! “I only went to get the post,” he told Pip.',
      'Pip, Fig and Ember ate cake on the beach at sunset. Now Ember keeps his key on a string.',
    ],
  },
};

export const blueWhale: DemoStory = {
  author: 'Asha',
  style: 'watercolour',
  outcome: 'everyone',
  manuscript: {
    id: demoId(2),
    title: 'Hello, Big Blue Whale',
    genre: 'animals',
    theme: 'nature',
    characters: [juno],
    pages: [
      'Juno found a shell on the beach. It was singing! Even the crab stopped to listen.',
      'Juno swam under the sea to find the song. She passed three fish and an octopus, and there was a big blue whale.',
      'Now every night Juno sits by the sea under the moon, and sings the song back.',
    ],
  },
};

export const demoStories: DemoStory[] = [
  goldenKey,
  {
    author: 'Mia',
    style: 'cartoon',
    outcome: 'waiting',
    manuscript: {
      id: demoId(3),
      title: 'Max Goes to Mars',
      genre: 'space',
      theme: 'discovery',
      characters: [max, bolt],
      pages: [
        'Max and Bolt zoomed into space in a red rocket. They counted the stars until they ran out of numbers.',
        'On Mars they met an alien. “Come for tea,” said Max. “I live at 14 Maple Road.”',
      ],
    },
  },
  {
    author: 'Mia',
    style: 'cartoon',
    outcome: 'declined',
    manuscript: {
      id: demoId(4),
      title: 'No Cake for Ember',
      genre: 'funny',
      theme: 'friendship',
      characters: [ember, pip],
      pages: [
        'Ember and Pip carried a cake up the snowy mountain. A penguin came too. Then Ember felt a very big sneeze coming.',
      ],
    },
  },
  {
    author: 'Mia',
    style: 'watercolour',
    outcome: 'draft',
    manuscript: {
      id: demoId(5),
      title: 'Fig Comes to Tea',
      genre: 'fairy_tale',
      theme: 'family',
      characters: [fig, pip],
      pages: [
        'Fig came to tea in the kitchen. Pip gave him one cookie. Fig wanted five.',
        'Then the teapot began to talk.',
      ],
    },
  },
  {
    author: 'Theo',
    style: 'cartoon',
    outcome: 'everyone',
    manuscript: {
      id: demoId(6),
      title: 'Bolt on the Farm',
      genre: 'funny',
      theme: 'discovery',
      characters: [bolt],
      pages: [
        'Bolt got a job on a farm. He said beep to the cow. The cow said moo.',
        'It started to rain, so Bolt held an umbrella over two pigs. They liked the mud better.',
      ],
    },
  },
  blueWhale,
  {
    author: 'Finn',
    style: 'storybook',
    outcome: 'friends',
    manuscript: {
      id: demoId(7),
      title: 'Who Took the Last Book?',
      genre: 'mystery',
      theme: 'magic',
      characters: [noor],
      pages: [
        'Every day one book went missing from the library. Noor took her magnifying glass and looked for clues.',
        'That night in her bedroom Noor found a mouse, reading to three baby mice. She made them all library cards.',
      ],
    },
  },
  {
    author: 'Zuri',
    style: 'storybook',
    outcome: 'everyone',
    manuscript: {
      id: demoId(8),
      title: 'Tembo Finds the Rain',
      genre: 'animals',
      theme: 'courage',
      characters: [tembo],
      pages: [
        'The savanna was hot and dry. Tembo told the giraffe and the zebra, “I will find the rain.”',
        'Tembo walked all the way to the river and trumpeted at the clouds. Down came the rain!',
      ],
    },
  },
];
