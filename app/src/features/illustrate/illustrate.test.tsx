import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { screen } from '@testing-library/react-native';
import { openAsChild, press, stack } from '../../../jest/open-app';

test('a child picks a style, generates a picture and attaches it', async () => {
  const child = await newChild(stack);
  await writeStory(child, {
    title: 'The Key',
    characters: [{ name: 'Pip', age: 7, emotion: 'brave' }],
  });
  await openAsChild(child);
  await press('The Key');
  await press('Illustrate');
  expect(await screen.findByText('Brave Pip')).toBeOnTheScreen();

  await press('Cartoon', 'radio');
  await press('Generate');
  expect(await screen.findByText('1 of 9 used')).toBeOnTheScreen();
  await press('Attach to page');
  expect(await screen.findByLabelText('Picture for page 1')).toBeOnTheScreen();
});
