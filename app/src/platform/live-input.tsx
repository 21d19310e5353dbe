// A text box for a text that a store owns. A device draws each letter without waiting for React.
import { useLayoutEffect, useRef, useSyncExternalStore, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { LiveInputProps } from './live-input-types';

export function LiveInput({ text, onType, ...input }: LiveInputProps): ReactNode {
  const value = useSyncExternalStore(text.subscribe, text.read);
  // Keys can come faster than renders, and the store can hear from another tablet between the two.
  const shown = useRef(value);
  useLayoutEffect(() => {
    shown.current = value;
  }, [value]);
  const type = (next: string): void => {
    if (onType(next, shown.current)) shown.current = next;
  };
  return <TextInput {...input} value={value} onChangeText={type} />;
}
