// Everything that can be tapped. The second half of a double tap never reaches whatever the first
// brought under the finger, such as Approve for a story that the parent has yet to read.
import { useId, type ReactNode } from 'react';
import {
  Pressable as PlainPressable,
  type GestureResponderEvent,
  type PressableProps,
} from 'react-native';
import { isSecondTap } from '../platform/taps';

let lastTapped: string | undefined;

function isEcho(event: GestureResponderEvent, control: string): boolean {
  const echoes = isSecondTap(event) && control !== lastTapped;
  // An echo is not remembered, or a third tap would pass as a repeat of it.
  if (!echoes) lastTapped = control;
  return echoes;
}

export function Pressable({ onPress, ...props }: PressableProps): ReactNode {
  // A button that now says something else counts as another.
  const control = `${useId()} ${props['aria-label']}`;
  return (
    <PlainPressable
      {...props}
      onPress={onPress && ((event) => isEcho(event, control) || onPress(event))}
    />
  );
}
