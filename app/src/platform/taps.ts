// Tells the second half of a double tap from a tap of its own.
import type { GestureResponderEvent } from 'react-native';
import { followsLastTap } from './finger-taps';

export const isSecondTap = (event: GestureResponderEvent): boolean =>
  followsLastTap(event.nativeEvent);
