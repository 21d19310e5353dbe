import { expect, test } from 'vitest';
import { EditHistory } from './edit-history';

function historyOf(...texts: string[]) {
  const history = new EditHistory();
  texts.forEach((now, index) => history.add({ page: { was: texts[index - 1] ?? '', now } }));
  return history;
}

const letterByLetter = (text: string) => [...text].map((_, end) => text.slice(0, end + 1));

test('typing is undone and redone a word at a time', () => {
  const history = historyOf(...letterByLetter('Pip ran home'));
  const steps = (['undo', 'undo', 'undo', 'redo', 'redo'] as const).map(
    (way) => history.step(way).page?.now,
  );
  expect(steps).toEqual(['Pip ran ', 'Pip ', '', 'Pip ', 'Pip ran ']);
});

test('typing over everything is a step of its own', () => {
  const history = historyOf(...letterByLetter('Pip ran'), 'x', 'xy');
  history.step('undo');
  expect(history.step('undo')).toEqual({ page: { was: 'x', now: 'Pip ran' } });
});

test('letters rubbed out come back in one step', () => {
  const history = historyOf(...letterByLetter('Pip ran'), ...letterByLetter('Pip ra').reverse());
  expect(history.step('undo').page?.now).toBe('Pip ran');
});

test('a new edit ends redoing', () => {
  const history = historyOf('One', 'One two three');
  history.step('undo');
  history.add({ title: { was: 'A', now: 'B' } });
  expect([history.canUndo, history.canRedo]).toEqual([true, false]);
});
