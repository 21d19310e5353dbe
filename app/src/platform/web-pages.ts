// Opens addresses outside the app. Only a parent's screens may.
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

export async function openPage(url: string): Promise<void> {
  await openBrowserAsync(url);
}

/** The system's browser streams the file to disk, however large it is. */
export async function download(url: string): Promise<void> {
  await Linking.openURL(url);
}
