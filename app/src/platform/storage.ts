// Storage on a tablet or phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { DeviceStorage } from './storage-types';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'drawings');
  directory.create({ idempotent: true });
  return directory;
}

const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const storage: DeviceStorage = {
  records: AsyncStorage,
  files: {
    async getItem(key) {
      const file = new File(folder(), key);
      return file.exists ? file.text() : null;
    },
    setItem: async (key, text) => new File(folder(), key).write(text),
    async removeItem(key) {
      const file = new File(folder(), key);
      if (file.exists) file.delete();
    },
    getAllKeys: async () =>
      folder()
        .list()
        .map((file) => file.name),
  },
  secrets: {
    getItem: (key) => SecureStore.getItemAsync(key, THIS_DEVICE_ONLY),
    setItem: (key, text) => SecureStore.setItemAsync(key, text, THIS_DEVICE_ONLY),
    removeItem: (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE_ONLY),
  },
  watchOtherTabs: () => () => {},
};
