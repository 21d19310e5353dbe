// What the parent's device list calls this device: its kind, never the name its owner gave it.
import { Platform } from 'react-native';

export function deviceName(): string | undefined {
  if (Platform.OS === 'android') return Platform.constants.Model || undefined;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
