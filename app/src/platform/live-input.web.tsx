// A text box for a text that a store owns. A browser paints only once scripts are done, so the
// store gets a letter just after it has been painted, or sooner if anything else happens first.
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { LiveInputProps } from './live-input-types';
import { paintHints } from './paint-hints';

/** Each may be followed by a save, and by no further frame. */
const LEAVING_EVENTS = ['blur', 'pagehide', 'visibilitychange'];

export function LiveInput({ text, onType, style, ...input }: LiveInputProps): ReactNode {
  const box = useRef<TextInput & HTMLTextAreaElement>(null);
  /** The text on which the box and the store last agreed. */
  const shown = useRef('');
  const waiting = useRef<() => void>(undefined);
  const handOver = useLatestCallback(() => {
    const typed = waiting.current;
    waiting.current = undefined;
    typed?.();
  });

  useLayoutEffect(() => {
    const show = (): void => {
      handOver();
      if (text.read() === shown.current || !box.current) return;
      box.current.value = shown.current = text.read();
    };
    show();
    return text.subscribe(show);
  }, [text, handOver]);

  useLayoutEffect(() => {
    for (const name of LEAVING_EVENTS) addEventListener(name, handOver, true);
    return () => {
      for (const name of LEAVING_EVENTS) removeEventListener(name, handOver, true);
      handOver();
    };
  }, [handOver]);

  const type = (): void => {
    const area = box.current;
    if (!area) return;
    // Keys go one by one, or two quick ones at the end of a full page would look like a paste.
    handOver();
    const next = area.value;
    waiting.current = () => {
      const before = shown.current;
      shown.current = next;
      if (next !== before && !onType(next, before)) area.value = shown.current = before;
    };
    requestAnimationFrame(() => setTimeout(handOver));
  };
  return (
    <TextInput {...input} ref={box} onChangeText={type} style={[style, paintHints.selfContained]} />
  );
}
