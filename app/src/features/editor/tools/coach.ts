// The coach picks a question that suits the story and the page. It only asks, and never twice.
import { coachQuestions as questions } from '../../../text/en/coach';

export interface CoachedStory {
  genre: keyof typeof questions.genres;
  theme: keyof typeof questions.themes;
  pages: readonly { id: string; text: string }[];
  characters: readonly { id: string; name: string; emotion: keyof typeof questions.emotions }[];
}

export interface Question {
  /** Begins with the question's source. It holds no word of the child's, so it is safe to store. */
  id: string;
  text: string;
}

/** Before this page, the last page is only as far as the child has got. */
const EARLIEST_ENDING = 4;

const numbered = (source: string, texts: readonly string[]): Question[] =>
  texts.map((text, index) => ({ id: `${source}/${index}`, text }));

/** The thing mentioned last comes first: it is what the child is thinking about. */
function aboutThings(pageText: string): Question[] {
  const words = pageText.toLowerCase().match(/\p{L}+/gu) ?? [];
  const things = Object.entries(questions.things);
  return words
    .reverse()
    .flatMap((word) =>
      things
        .filter(([cues]) => cues.split(' ').some((cue) => word === cue || word === `${cue}s`))
        .map(([cues, text]) => ({ id: `thing/${cues}`, text })),
    );
}

function aboutCast({ characters }: CoachedStory, pageText: string): Question[] {
  const [first, second] = characters;
  const isOffstage = (name: string): boolean =>
    pageText.trim() !== '' && !pageText.toLowerCase().includes(name.toLowerCase());
  const lists = characters.map(({ id, name, emotion }) => [
    ...numbered(
      `cast/${id}/${emotion}`,
      questions.emotions[emotion].map((ask) => ask(name)),
    ),
    ...numbered(`cast/${id}/offstage`, isOffstage(name) ? [questions.offstage(name)] : []),
    ...numbered(
      `cast/${id}`,
      questions.anyCharacter.map((ask) => ask(name)),
    ),
  ]);
  // Everyone gets a first question before anyone gets a second.
  const inTurns = lists
    .flatMap((list) => list.map((question, turn) => ({ question, turn })))
    .sort((one, other) => one.turn - other.turn)
    .map(({ question }) => question);
  const together = first && second ? [questions.together(first.name, second.name)] : [];
  return [...inTurns, ...numbered('cast/together', together)];
}

function aboutPlace(pageNumber: number, pageCount: number): Question[] {
  const of = (place: 'opening' | 'middle' | 'ending'): Question[] =>
    numbered(`place/${place}`, questions[place]);
  if (pageNumber === 1) return [...of('opening'), ...of('middle')];
  const isEnding = pageNumber === pageCount && pageNumber >= EARLIEST_ENDING;
  return isEnding ? [...of('ending'), ...of('middle')] : of('middle');
}

const sourceOf = (id: string): string => id.replace(/\/.*/, '');

/** `asked` holds the ids of this story's earlier questions, oldest first. */
export function nextQuestion(
  story: CoachedStory,
  pageId: string,
  asked: readonly string[],
): Question | undefined {
  const pageIndex = story.pages.findIndex(({ id }) => id === pageId);
  const pageText = story.pages[pageIndex]?.text ?? '';
  const all = [
    ...aboutThings(pageText),
    ...aboutCast(story, pageText),
    ...aboutPlace(pageIndex + 1, story.pages.length),
    ...numbered(`genre/${story.genre}`, questions.genres[story.genre]),
    ...numbered(`theme/${story.theme}`, questions.themes[story.theme]),
  ];
  // Two characters may share a name, so it is the words that must be new.
  const heard = new Set(all.filter(({ id }) => asked.includes(id)).map(({ text }) => text));
  // The source that has rested longest speaks next.
  const sources = asked.map(sourceOf);
  const lastTurn = ({ id }: Question): number => sources.lastIndexOf(sourceOf(id));
  return all
    .filter(({ text }) => !heard.has(text))
    .sort((one, other) => lastTurn(one) - lastTurn(other))[0];
}
