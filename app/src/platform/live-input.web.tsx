// A text box for a text that a store owns. A browser paints only once scripts are done, so the
// store takes each key at once, but React hears of it after the letter has been painted.
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { LiveInputProps } from './live-input-types';
import { paintHints } from './paint-hints';

export function LiveInput({ text, onType, style, ...input }: LiveInputProps): ReactNode {
  const box = useRef<TextInput & HTMLTextAreaElement>(null);
  const shown = useRef('');
  useLayoutEffect(() => {
    const show = (): void => {
      shown.current = text.read();
      if (box.current && box.current.value !== shown.current) box.current.value = shown.current;
    };
    show();
    return text.subscribe(show);
  }, [text]);

  const type = (next: string): void => {
    const release = text.hold();
    requestAnimationFrame(() => setTimeout(release));
    if (onType(next, shown.current)) shown.current = next;
    else if (box.current) box.current.value = shown.current;
  };
  return (
    <TextInput {...input} ref={box} onChangeText={type} style={[style, paintHints.selfContained]} />
  );
}
