import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { screen, waitFor } from '@testing-library/react-native';
import { speak } from 'expo-speech';
import { openAsChild, press, stack } from '../../../jest/open-app';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [
    { identifier: 'en-gb-x-rjs-local', language: 'en-GB', quality: 'Default' },
  ],
  speak: jest.fn(),
  stop: jest.fn(),
}));

async function utteranceOf(text) {
  await waitFor(() => expect(speak.mock.lastCall?.[0]).toBe(text));
  return speak.mock.lastCall[1];
}

test('a child hears their book, with the word lit and the page turning, and reaches the end', async () => {
  const child = await newChild(stack, { nickname: 'Mia' });
  const story = await writeStory(child, {
    title: 'Hoot',
    pages: ['An owl sat on a branch.', 'It flew away.'],
  });
  const items = [
    { type: 'stroke', color: '#E8404A', size: 20, points: [10, 10, 90, 90] },
    { type: 'sticker', name: 'star', x: 300, y: 300, size: 180 },
  ];
  await story.edit({ [`drawing/${story.pageIds[1]}`]: { backdrop: 'forest', items } });
  await story.publish('family');
  await openAsChild(child);
  await press('Hoot');

  // Nothing is laid out under Jest, so the book is told how much room it has.
  const book = await screen.findByLabelText('The book');
  book.props.onLayout({ nativeEvent: { layout: { width: 700, height: 900 } } });
  await press('Read to me');
  (await utteranceOf('Hoot')).onDone();
  (await utteranceOf('An owl sat on a branch.')).onBoundary({ charIndex: 3, charLength: 3 });
  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  expect(await screen.findByText('owl')).toHaveStyle({ color: '#FFFFFF' });

  await press('Pause reading');
  await press('Next');
  expect(await screen.findByRole('img', { name: 'Picture for page 2' })).toBeOnTheScreen();
  await press('Next');
  expect(await screen.findByText('Mia drew the picture on page 2.')).toBeOnTheScreen();
});
