/** Text by key, as AsyncStorage has it. Any call may fail. */
export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface DeviceStorage {
  /** Small records. Android allows 6 MB in all, and a browser about 5. */
  records: TextStorage;
  /** Room for what would crowd the records out. */
  files: TextStorage;
  secrets: Omit<TextStorage, 'getAllKeys'>;
  /** Reports each record that another browser tab writes. Returns a way to stop. */
  watchOtherTabs(onWrite: (key: string) => void): () => void;
}
