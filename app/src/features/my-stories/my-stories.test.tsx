import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { screen, waitFor } from '@testing-library/react-native';
import { openAsChild, press, stack, type } from '../../../jest/open-app';

test('a first story goes from the empty shelf to the server', async () => {
  const mia = await newChild(stack);
  await openAsChild(mia);
  await screen.findByText('Start your first tale!');
  await press('New Story');
  await press('Space', 'radio');
  await press('Magic', 'radio');

  await press('Start writing');
  await screen.findByText(/Give your story a title/);
  await type('Title', '🚀'.repeat(61));
  await screen.findByText('Use 60 characters or fewer.');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('🚀'.repeat(61));

  await type('Title', '🚀'.repeat(60));
  await press('Start writing');
  await waitFor(async () => {
    const { items } = (await mia.get<{ items: { id: string }[] }>('/drafts')).body;
    expect((await mia.get(`/stories/${items[0]?.id}/draft`)).body).toMatchObject({
      story: { cells: { title: '🚀'.repeat(60), genre: 'space', theme: 'magic' } },
    });
  });
});

test("the shelf follows a parent's decisions as they are made", async () => {
  const mia = await newChild(stack);
  const story = await (await writeStory(mia, { title: 'Moon Soup' })).submit();
  await openAsChild(mia);
  await screen.findByText('Waiting');

  await story.decline('Add an ending');
  for (const words of ['Draft', 'Declined note', 'Mum says', 'Add an ending']) {
    expect(await screen.findByText(words)).toBeOnTheScreen();
  }

  await story.publish();
  await screen.findByText('Hooray! “Moon Soup” is approved!');
  expect(screen.getByText('Approved')).toBeOnTheScreen();
  expect(screen.queryByText('Add an ending')).toBeNull();
});

test('a story is deleted only after the child confirms', async () => {
  const mia = await newChild(stack);
  const story = await writeStory(mia, { title: 'Moon Soup' });
  await openAsChild(mia);
  await press('More about Moon Soup');
  await press('Delete');
  await press('Keep it');
  expect((await mia.get(`${story.path}/draft`)).status).toBe(200);

  await press('Delete');
  await press('Yes, delete it');
  await screen.findByText('Start your first tale!');
  expect((await mia.get(`${story.path}/draft`)).status).toBe(410);
});
