// The stored form of one story's record. Drawings are large, so each is a file that the record names.
import { subfolder, type Folder } from '../storage/folder';
import { isDrawing, isDrawingKey, type Drawing } from './cells';
import { NO_STORY, exists, type StoryRecord } from './record';

const FORMAT = 1;

interface Envelope {
  format: number;
  /** Rises with each write, which shows when two tabs wrote from the same start. */
  revision: number;
  drawings: string[];
  record: StoryRecord;
}

const has = <Key extends string>(value: unknown, key: Key): value is Record<Key, unknown> =>
  typeof value === 'object' && value !== null && key in value;

function parseEnvelope(text: string): Envelope | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return has(value, 'format') ? (value as Envelope) : undefined;
  } catch {
    return undefined;
  }
}

export class RecordFile {
  private text: string | null = null;
  private revision = 0;
  private drawingNames = new Map<Drawing, string>();
  private readonly drawingFiles: Folder['files'];

  constructor(
    private readonly folder: Folder,
    private readonly storyId: string,
    private readonly newId: () => string,
  ) {
    this.drawingFiles = subfolder(folder, storyId).files;
  }

  /**
   * The stored record, unless it is still the one last read or written here.
   * `sawOurs` says whether its writer started from that one.
   */
  async readIfChanged(): Promise<{ record: StoryRecord; sawOurs: boolean } | undefined> {
    const text = await this.folder.records.getItem(this.storyId);
    if (text === this.text) return undefined;
    const { record, revision } = (text !== null && (await this.decode(text))) || {
      record: NO_STORY,
      revision: 0,
    };
    const sawOurs = this.text === null || revision > this.revision;
    this.text = text;
    this.revision = Math.max(revision, this.revision);
    return { record, sawOurs };
  }

  /** New drawings first, then the record, then old drawings out: a kill leaves it whole. */
  async write(record: StoryRecord): Promise<void> {
    const names = new Map<Drawing, string>();
    const recordJson = JSON.stringify(record, (_key, value: unknown) => {
      if (!isDrawing(value)) return value;
      const file = names.get(value) ?? this.drawingNames.get(value) ?? this.newId();
      names.set(value, file);
      return { file };
    });
    for (const [drawing, name] of names) {
      if (this.drawingNames.has(drawing)) continue;
      await this.drawingFiles.setItem(name, JSON.stringify(drawing));
      this.drawingNames.set(drawing, name);
    }

    const drawings = JSON.stringify([...names.values()]);
    const text = exists(record)
      ? `{"format":${FORMAT},"revision":${this.revision + 1},"drawings":${drawings},"record":${recordJson}}`
      : null;
    if (text === null) await this.folder.records.removeItem(this.storyId);
    else await this.folder.records.setItem(this.storyId, text);
    this.text = text;
    this.revision += 1;

    const unused = [...this.drawingNames].filter(([drawing]) => !names.has(drawing));
    this.drawingNames = names;
    // A story that goes takes every file with it, those that a kill left behind included.
    const leaving =
      text === null
        ? await this.drawingFiles.getAllKeys().catch(() => [])
        : unused.map(([, name]) => name);
    await Promise.allSettled(leaving.map((name) => this.drawingFiles.removeItem(name)));
  }

  private async decode(text: string): Promise<Envelope | undefined> {
    const envelope = parseEnvelope(text);
    if (!envelope) {
      // The server's copy takes its place, but a person could still pick words out of this one.
      await this.drawingFiles.setItem('damaged', text);
      return undefined;
    }
    if (envelope.format > FORMAT) throw new Error('A newer release of the app stored this story');

    const drawings = new Map<unknown, Drawing>();
    for (const name of envelope.drawings) {
      const json = await this.drawingFiles.getItem(name);
      if (json !== null) drawings.set(name, JSON.parse(json) as Drawing);
    }
    this.drawingNames = new Map([...drawings].map(([name, drawing]) => [drawing, String(name)]));
    if (envelope.drawings.length === 0) return envelope;

    const whole = JSON.parse(text, (key, value: unknown) => {
      if (has(value, 'file')) return drawings.get(value.file);
      // A change whose drawing has gone missing must not be read as a deletion.
      return isDrawingKey(key) && !has(value, 'now') ? undefined : value;
    }) as Envelope;
    const { snapshot } = whole.record;
    // An outdated version has the story, and so the missing drawing, fetched again.
    if (snapshot && drawings.size < envelope.drawings.length) snapshot.story.version = 0;
    return whole;
  }
}
