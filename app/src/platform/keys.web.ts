// What a keyboard and a screen reader need in a browser.
import type { KeyboardEvent } from 'react';

/** Props for a `Pressable`, which by itself takes the space bar only as a button. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}

/** Moves the focus into a screen that has just come up, unless a field of its own has it. */
export function takeFocus(screen: unknown): void {
  if (!(screen instanceof HTMLElement) || screen.contains(document.activeElement)) return;
  screen.tabIndex = -1;
  screen.focus({ preventScroll: true });
}
