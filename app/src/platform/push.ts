// Asks for permission to notify, and for the address by which Expo's push service reaches us.
import { isRunningInExpoGo } from 'expo';

/** Null if the parent does not allow notifications. */
async function ask(channelName: string): Promise<string | null> {
  // Loaded only now: importing it throws in Expo Go on Android.
  const notifications = await import('expo-notifications');
  // Android asks for permission only once the app has a channel.
  await notifications.setNotificationChannelAsync('default', {
    name: channelName,
    importance: notifications.AndroidImportance.DEFAULT,
  });
  const { granted } = await notifications.requestPermissionsAsync();
  return granted ? (await notifications.getExpoPushTokenAsync()).data : null;
}

export const askForPushToken: typeof ask | null = isRunningInExpoGo() ? null : ask;
