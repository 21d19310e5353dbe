import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from './pressable';

test('a quick second tap counts on the same control or in another place, and not otherwise', () => {
  const pressed: string[] = [];
  render(
    <>
      {['one', 'other'].map((name) => (
        <Pressable key={name} aria-label={name} onPress={() => pressed.push(name)} />
      ))}
    </>,
  );
  const tap = (name: string, timestamp: number, pageX = 0) =>
    fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageX, pageY: 0, timestamp } });

  tap('one', 0);
  tap('one', 200);
  tap('other', 400);
  tap('other', 450);
  expect(pressed).toEqual(['one', 'one']);
  tap('one', 1000);
  tap('other', 1100, 100);
  expect(pressed).toEqual(['one', 'one', 'one', 'other']);
  for (const time of [1200, 1300, 1400, 1500]) tap('one', time, 100);
  expect(pressed.slice(4)).toEqual(['one']);
});
