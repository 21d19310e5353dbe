// What a text box needs to show and change a text that a store owns.
import type { TextInputProps } from 'react-native';

export interface LiveText {
  read: () => string;
  subscribe: (onChange: () => void) => () => void;
  /** Tells no subscriber of changes until the returned function is called. */
  hold: () => () => void;
}

export interface LiveInputProps extends TextInputProps {
  text: LiveText;
  /** `shown` is what the box held before. Says whether the store took the new text. */
  onType: (next: string, shown: string) => boolean;
}
