import { newChild } from '@storytelling/dev/families/family';
import { writeStory, type Story } from '@storytelling/dev/families/story';
import { screen, waitFor } from '@testing-library/react-native';
import { openAsChild, press, stack, type } from '../../../jest/open-app';

const fig = {
  name: 'Fig',
  age: 3,
  emotion: 'curious',
  look: {
    kind: 'fox',
    skin: 'orange',
    hair: 'short',
    hairColor: 'black',
    outfit: 'none',
    extras: ['scarf'],
  },
};

function expectCast(story: Story, cast: object[]) {
  return waitFor(async () => {
    const cells = Object.entries((await story.draft()).cells);
    expect(
      cells.filter(([key]) => key.startsWith('char/')).map(([, value]) => value),
    ).toMatchObject(cast);
  });
}

test('a character is dressed, corrected and saved, and nothing typed is lost on the way', async () => {
  const story = await writeStory(await newChild(stack), { title: 'Moon Soup', characters: [] });
  await openAsChild(story.author);
  await press(/^Moon Soup/);
  await press('Add character');

  await type('Trait', 'A shy dragon');
  await screen.findByLabelText('Your character: Happy, Dragon');
  await type('Name', '🐉'.repeat(21));
  await type('Age', '1000');
  await press('Add to my story');
  await screen.findByText('Give your character a name, up to 20 letters.');
  expect(screen.getByText('Use a number from 0 to 999.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('🐉'.repeat(21));

  await type('Name', ' Ember ');
  await type('Age', ' ٢٠٠');
  await press('Older');
  await press('Brave', 'radio');
  await press('Extras', 'tab');
  await press('Wheelchair', 'checkbox');
  await press('Add to my story');
  await expectCast(story, [
    {
      name: 'Ember',
      age: 201,
      emotion: 'brave',
      trait: 'A shy dragon',
      look: { kind: 'dragon', extras: ['wheelchair'] },
    },
  ]);
});

test('an old friend joins a new story unchanged, and leaves only that one when removed', async () => {
  const mia = await newChild(stack);
  const earlier = await writeStory(mia, { title: 'Fig at Sea', characters: [fig] });
  const story = await writeStory(mia, { title: 'Moon Soup', characters: [] });
  await openAsChild(mia);
  await press(/^Moon Soup/);
  await press('Add character');
  await press('Old friends');
  await press('Fig');
  await press('Add to my story');
  await expectCast(story, [fig]);

  await press('Edit Fig');
  await press('Surprise me');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fig');
  await press('Remove');
  await press('Yes, remove');
  await expectCast(story, []);
  await expectCast(earlier, [fig]);
});
