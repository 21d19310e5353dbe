// Whether an on-screen keyboard takes up part of the screen.
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { LEAST_KEYBOARD_HEIGHT, type KeyboardState } from './keyboard-state';

export function useKeyboard(): KeyboardState {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    // Android only tells afterwards.
    const subscriptions = [
      ...(['keyboardWillShow', 'keyboardDidShow'] as const).map((event) =>
        Keyboard.addListener(event, ({ endCoordinates }) =>
          setOpen(endCoordinates.height > LEAST_KEYBOARD_HEIGHT),
        ),
      ),
      ...(['keyboardWillHide', 'keyboardDidHide'] as const).map((event) =>
        Keyboard.addListener(event, () => setOpen(false)),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return { open, covered: 0 };
}
