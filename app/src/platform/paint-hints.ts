// Styles that spare a browser work. A native view needs none of them.
import type { ViewStyle } from 'react-native';

export const paintHints: Record<'selfContained' | 'skippedOffScreen' | 'unlayered', ViewStyle> = {
  selfContained: {},
  skippedOffScreen: {},
  unlayered: {},
};
