// What the parent's device list calls this device: its kind, never the name its owner gave it.
import { Platform } from 'react-native';

export function deviceName(): string | undefined {
  if (Platform.OS === 'android') return Platform.constants.Model.slice(0, 40) || undefined;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
