// A browser never says that its keyboard is up. Chrome shortens the window, and Safari covers it.
import { useEffect, useState } from 'react';
import { LEAST_KEYBOARD_HEIGHT, type KeyboardState } from './keyboard-state';

export function useKeyboard(): KeyboardState {
  const [open, setOpen] = useState(false);
  const [covered, setCovered] = useState(0);
  useEffect(() => {
    const viewport = window.visualViewport;
    if (!viewport || navigator.maxTouchPoints === 0) return;
    let whole = { width: window.innerWidth, height: window.innerHeight };
    const measure = (): void => {
      const { clientWidth: width, clientHeight: height } = document.documentElement;
      if (width !== whole.width || height > whole.height) whole = { width, height };
      const visible = viewport.height * viewport.scale;
      const typing = document.activeElement?.matches('input, textarea') === true;
      const isOpen = typing && whole.height - visible > LEAST_KEYBOARD_HEIGHT;
      setOpen(isOpen);
      setCovered(isOpen ? Math.max(0, Math.round(height - visible)) : 0);
      // Safari has pushed the page up to show the caret, which the new layout makes needless.
      if (isOpen) window.scrollTo(0, 0);
    };
    viewport.addEventListener('resize', measure);
    return () => viewport.removeEventListener('resize', measure);
  }, []);
  return { open, covered };
}
