// React Native for Web gives the space bar to buttons only. Radios, switches and tabs need it too.
import type { KeyboardEvent } from 'react';

/** Props for a `Pressable`. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
