// Storage in a browser, which has no keychain, and which several tabs share.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, del, get, keys, set } from 'idb-keyval';
import type { DeviceStorage } from './storage-types';

const files = createStore('drawings', 'drawings');

export const storage: DeviceStorage = {
  records: AsyncStorage,
  files: {
    getItem: async (key) => (await get<string>(key, files)) ?? null,
    setItem: (key, text) => set(key, text, files),
    removeItem: (key) => del(key, files),
    getAllKeys: () => keys<string>(files),
  },
  secrets: AsyncStorage,
  watchOtherTabs(onWrite) {
    const listener = ({ key }: StorageEvent): void => {
      if (key !== null) onWrite(key);
    };
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};
