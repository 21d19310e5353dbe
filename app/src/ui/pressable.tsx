// Everything that can be tapped. The second half of a double tap never reaches whatever the first
// brought under the finger, such as Approve for a story that the parent has yet to read.
import { useId, type ReactNode } from 'react';
import {
  Pressable as PlainPressable,
  type GestureResponderEvent,
  type PressableProps,
} from 'react-native';
import { isSecondTap } from '../platform/taps';

/** A child who taps on and on must get through. */
const MOST_ECHOES = 3;

let last = { control: '', echoes: 0 };

function isEcho(event: GestureResponderEvent, control: string): boolean {
  const echoes = isSecondTap(event) && control !== last.control && last.echoes < MOST_ECHOES;
  last = echoes ? { ...last, echoes: last.echoes + 1 } : { control, echoes: 0 };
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
