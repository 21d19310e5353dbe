// A part of the device's storage, such as one account's or one child's. Keys are dotted paths.
import type { DeviceStorage, TextStorage } from '../../platform/storage-types';

function under(prefix: string, storage: TextStorage): TextStorage {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, text) => storage.setItem(prefix + key, text),
    removeItem: (key) => storage.removeItem(prefix + key),
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export type Folder = Omit<DeviceStorage, 'secrets'>;

export function subfolder(parent: Folder, name: string): Folder {
  const prefix = `${name}.`;
  return {
    records: under(prefix, parent.records),
    files: under(prefix, parent.files),
    watchOtherTabs: (onWrite) =>
      parent.watchOtherTabs((key) => {
        if (key.startsWith(prefix)) onWrite(key.slice(prefix.length));
      }),
  };
}

export async function eraseFolder({ records, files }: Folder): Promise<void> {
  for (const storage of [records, files]) {
    for (const key of await storage.getAllKeys()) await storage.removeItem(key);
  }
}

/** Reads something that the app can do without, such as a preference. */
export async function recall<Value>(folder: Folder, key: string): Promise<Value | undefined> {
  try {
    const text = await folder.records.getItem(key);
    return text === null ? undefined : (JSON.parse(text) as Value);
  } catch {
    return undefined;
  }
}

/** Stores something that the app can do without. A child's words never go this way. */
export async function remember(folder: Folder, key: string, value: unknown): Promise<void> {
  await folder.records.setItem(key, JSON.stringify(value)).catch(() => {});
}
