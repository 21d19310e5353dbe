import { befriend, newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { screen } from '@testing-library/react-native';
import { openAsChild, press, stack } from '../../../jest/open-app';

test('a child finds a friend’s story in Explore and on their street, and can report them', async () => {
  const [mia, asha] = await Promise.all([newChild(stack), newChild(stack, { nickname: 'Asha' })]);
  await befriend(mia, asha);
  await (await writeStory(asha, { title: 'The Kite' })).publish('everyone');
  const book = () => screen.findByRole('button', { name: 'The Kite, by Asha' });
  await openAsChild(mia);

  await press('Explore', 'tab');
  expect(await book()).toBeOnTheScreen();
  await press('Friends', 'tab');
  await press('Visit Asha');
  expect(await book()).toBeOnTheScreen();

  await press('More');
  await press('Report');
  await press('It’s unkind', 'radio');
  await press('Send report');
  expect(await screen.findByText('This friend isn’t on your street any more')).toBeOnTheScreen();
});
