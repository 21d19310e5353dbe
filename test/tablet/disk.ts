// A tablet's storage in memory, with Android's limits. It outlives the app, and can be made to fail.
import type { DeviceStorage, TextStorage } from '../../app/src/platform/storage-types';

const LARGEST_READ = 2 * 1024 * 1024;
const RECORDS_QUOTA = 6 * 1024 * 1024;

type Contents = Partial<Record<'records' | 'files' | 'secrets', Record<string, string>>>;

export class Disk {
  readonly records: Map<string, string>;
  readonly files: Map<string, string>;
  readonly secrets: Map<string, string>;
  refusesWrites = false;
  refusesRead = (_key: string) => false;
  onRecordWritten = (_text: string) => {};
  private readonly tabs = new Set<{ storage: DeviceStorage; onWrite: (key: string) => void }>();

  constructor({ records = {}, files = {}, secrets = {} }: Contents = {}) {
    this.records = new Map(Object.entries(records));
    this.files = new Map(Object.entries(files));
    this.secrets = new Map(Object.entries(secrets));
  }

  /** One running app's, or one tab's, way in. `wait` passes the time that each call takes. */
  open(wait = () => Promise.resolve()) {
    const area = (texts: Map<string, string>): TextStorage => {
      const tellOtherTabs = (key: string) => {
        if (texts !== this.records) return;
        for (const tab of this.tabs) if (tab.storage !== storage) tab.onWrite(key);
      };
      return {
        getAllKeys: () => wait().then(() => [...texts.keys()]),
        getItem: async (key) => {
          await wait();
          const text = texts.get(key) ?? null;
          if (this.refusesRead(key) || Buffer.byteLength(text ?? '') > LARGEST_READ) {
            throw new Error('Row too big to fit into CursorWindow');
          }
          return text;
        },
        setItem: async (key, text) => {
          await wait();
          if (this.refusesWrites || (texts === this.records && !this.hasRoom(key, text))) {
            throw new Error('database or disk is full');
          }
          texts.set(key, text);
          if (texts === this.records) this.onRecordWritten(text);
          tellOtherTabs(key);
        },
        removeItem: async (key) => {
          await wait();
          if (texts.delete(key)) tellOtherTabs(key);
        },
      };
    };
    const storage: DeviceStorage = {
      records: area(this.records),
      files: area(this.files),
      secrets: area(this.secrets),
      watchOtherTabs: (onWrite) => {
        const tab = { storage, onWrite };
        this.tabs.add(tab);
        return () => void this.tabs.delete(tab);
      },
    };
    return storage;
  }

  holds(words: string) {
    return [...this.records.values(), ...this.files.values()].some((text) => text.includes(words));
  }

  private hasRoom(key: string, text: string) {
    let bytes = Buffer.byteLength(text);
    for (const [other, stored] of this.records)
      bytes += other === key ? 0 : Buffer.byteLength(stored);
    return bytes <= RECORDS_QUOTA;
  }
}
