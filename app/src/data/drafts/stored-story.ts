// One story's record, in memory and in storage. A step shows at once and is stored soon after.
// Storage is read before each write, and unstored steps are replayed on whatever is found there,
// so neither another tab's work nor a record that could not be read at launch is overwritten.
import type { ChildContext } from '../child-context';
import type { Errand } from '../errand';
import type { Folder } from '../storage/folder';
import { NO_STORY, hasUnsentEdits, withUnsentOf, type StoryRecord } from './record';
import { RecordFile } from './record-file';

type Step = (record: StoryRecord) => StoryRecord;

export class StoredStory {
  record = NO_STORY;
  private unstored: Step[] = [];
  private storageHoldsEdits = false;
  private readonly file: RecordFile;
  private readonly saving: Errand;

  constructor(
    readonly id: string,
    folder: Folder,
    private readonly context: ChildContext,
    private readonly listener: { onChange(): void; onSettled(): void; onRecovered(): void },
  ) {
    this.file = new RecordFile(folder, id, context.device.newId);
    this.saving = context.storageHealth.errand(async () => {
      try {
        await this.catchUp();
        await this.write();
      } finally {
        listener.onChange();
        listener.onSettled();
      }
    }, listener.onRecovered);
  }

  get isStored(): boolean {
    return this.unstored.length === 0;
  }

  apply(step: Step): void {
    this.record = step(this.record);
    this.unstored.push(step);
    this.listener.onChange();
  }

  /** Brings memory and storage level, both ways. Says whether that worked. */
  save(): Promise<boolean> {
    return this.saving.run();
  }

  commit(step: Step): Promise<boolean> {
    this.apply(step);
    return this.save();
  }

  stopSaving(): Promise<void> {
    return this.saving.stop();
  }

  private async catchUp(): Promise<void> {
    const found = await this.file.readIfChanged();
    if (!found) return;
    this.storageHoldsEdits = hasUnsentEdits(found.record);
    const overwritten = !found.sawOurs && hasUnsentEdits(this.record) && !this.record.deleted;
    if (overwritten) {
      const mine = this.record;
      this.unstored = [(theirs) => withUnsentOf(mine, theirs, this.context.device.newId)];
    }
    this.record = this.unstored.reduce((record, step) => step(record), found.record);
    this.listener.onChange();
  }

  private async write(): Promise<void> {
    const { record } = this;
    const steps = this.unstored.length;
    if (steps === 0) return;
    try {
      await this.file.write(record);
    } catch (error) {
      // The server has it all. Left in storage, the old edits would be sent again over newer ones.
      if (this.storageHoldsEdits && !hasUnsentEdits(record)) await this.file.write(NO_STORY);
      throw error;
    }
    this.storageHoldsEdits = hasUnsentEdits(record);
    this.unstored.splice(0, steps);
  }
}
