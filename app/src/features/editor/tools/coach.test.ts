import fc from 'fast-check';
import { expect, test } from 'vitest';
import { coachQuestions } from '../../../text/en/coach';
import { nextQuestion } from './coach';

const storyWith = (texts, characters = []) => ({
  genre: 'mystery',
  theme: 'courage',
  pages: texts.map((text, index) => ({ id: `page ${index + 1}`, text })),
  characters,
});

function everyQuestion(story, pageId, asked = []) {
  const texts = [];
  for (let next; (next = nextQuestion(story, pageId, asked));) {
    asked.push(next.id);
    texts.push(next.text);
  }
  return texts;
}

test('it draws in turn on the page, the cast, the place in the story, the genre and the theme', () => {
  const story = storyWith(
    ['A monkey in the forest had two KEYS.'],
    [{ id: 'a', name: 'Pip', emotion: 'scared' }],
  );
  expect(everyQuestion(story, 'page 1').slice(0, 7)).toEqual([
    'Ooh, a key! What do you think it opens?',
    'Why is Pip scared?',
    'Who is your story about?',
    'What has gone missing?',
    'What feels too scary to try?',
    'What is moving between the trees?',
    'What would help Pip feel safe?',
  ]);
});

test('it asks about the ending only on the last page of a story that is well under way', () => {
  const story = storyWith(['', '', '', '']);
  expect(nextQuestion(story, 'page 3', []).text).toBe('What happens next?');
  expect(nextQuestion(story, 'page 4', []).text).toBe('How does the problem get fixed?');
});

test('through a whole story it only ever asks, and never the same thing twice', () => {
  const oneOf = (table) => fc.constantFrom(...Object.keys(table));
  const character = fc.record({
    id: fc.uuid(),
    name: fc.constantFrom('Pip', 'Fig'),
    emotion: oneOf(coachQuestions.emotions),
  });
  const stories = fc.record({
    genre: oneOf(coachQuestions.genres),
    theme: oneOf(coachQuestions.themes),
    pages: fc.array(fc.record({ id: fc.uuid(), text: oneOf(coachQuestions.things) }), {
      minLength: 1,
      maxLength: 6,
    }),
    characters: fc.array(character, { maxLength: 8 }),
  });
  const holds = (story) => {
    const asked = [];
    const texts = story.pages.flatMap(({ id }) => everyQuestion(story, id, asked));
    expect(texts.length).toBeGreaterThanOrEqual(20);
    expect(new Set(texts).size).toBe(texts.length);
    expect(texts.filter((text) => !text.endsWith('?'))).toEqual([]);
  };
  fc.assert(fc.property(stories, holds), { seed: 7, numRuns: 40 });
});
