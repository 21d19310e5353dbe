import { fireEvent, render, screen } from '@testing-library/react-native';
import { Canvas } from './canvas';

const finger = (locationX, locationY) => ({
  nativeEvent: { changedTouches: [{ identifier: 1, locationX, locationY }] },
});

test('a line that is still being drawn when the screen closes is kept, over the cutouts', () => {
  const items = [
    { type: 'sticker', name: 'castle', x: 300, y: 300, size: 180 },
    { type: 'character', characterId: 'pip', x: 600, y: 400, size: 380 },
  ];
  const onTouched = jest.fn();
  render(
    <Canvas
      drawing={{ backdrop: 'forest', items }}
      characters={[{ id: 'pip', name: 'Pip', age: 7, emotion: 'brave' }]}
      width={512}
      hand={{ holds: 'crayon', color: '#E8404A', size: 20 }}
      onTouched={onTouched}
    />,
  );
  const glass = screen.getByRole('img', { name: 'Your drawing' });
  fireEvent(glass, 'responderStart', finger(10, 10));
  fireEvent(glass, 'responderMove', finger(100, 50));
  screen.unmount();

  const line = { type: 'stroke', color: '#E8404A', size: 20, points: [20, 20, 200, 100] };
  expect(onTouched.mock.calls).toEqual([[[...items, line], undefined]]);
});
