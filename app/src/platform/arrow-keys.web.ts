// The left and right arrow keys, while a screen is in front and nothing else needs them.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

const HAS_OWN_ARROWS = 'input, textarea, [aria-modal="true"]';

export function useArrowKeys(onArrow: (side: 'left' | 'right') => void): void {
  const isFocused = useIsFocused();
  const onKey = useEffectEvent(({ key, target, altKey, metaKey }: KeyboardEvent) => {
    if (!isFocused || altKey || metaKey) return;
    if (target instanceof Element && target.closest(HAS_OWN_ARROWS)) return;
    if (key === 'ArrowLeft') onArrow('left');
    if (key === 'ArrowRight') onArrow('right');
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
