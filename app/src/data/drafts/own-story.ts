// What a child can do to one of their stories, and when the result is stored and sent.
import { replaceEqualDeep } from '@tanstack/react-query';
import type { ChildContext } from '../child-context';
import { refusalCode, unwrap } from '../server/failure';
import type { Folder } from '../storage/folder';
import { changesBetween, type CellValues, type Changes } from './cells';
import { draftOf, type Draft } from './draft';
import { EditHistory } from './edit-history';
import {
  NO_STORY,
  cellsOf,
  edit,
  exists,
  hasUnsentEdits,
  uploadAgain,
  type StoryRecord,
} from './record';
import { StoredStory } from './stored-story';
import { StorySync } from './story-sync';

const TYPING_PAUSE_MS = 700;
const AUTOSAVE_MS = 5_000;

export class OwnStory {
  private lastDraft: Draft | undefined;
  private isDraftOutdated = false;
  private readonly stored: StoredStory;
  private readonly server: StorySync;
  private readonly history = new EditHistory();
  private cancelPause: (() => void) | undefined;
  private cancelAutosave: (() => void) | undefined;

  constructor(
    readonly id: string,
    folder: Folder,
    private readonly context: ChildContext,
    listener: { onChange(): void; onSettled(): void },
  ) {
    this.stored = new StoredStory(id, folder, context, {
      onSettled: listener.onSettled,
      onRecovered: () => void this.server.send(),
      onChange: () => {
        this.isDraftOutdated = true;
        listener.onChange();
      },
    });
    this.server = new StorySync(this.stored, context);
  }

  /** Parts that a change leaves alone keep their identity, so screens need not draw them again. */
  get draft(): Draft | undefined {
    if (this.isDraftOutdated) {
      const { canUndo, canRedo } = this.history;
      const progress = { stored: this.stored.isStored, canUndo, canRedo };
      const draft = exists(this.record) ? draftOf(this.id, this.record, progress) : undefined;
      this.lastDraft = replaceEqualDeep(this.lastDraft, draft);
      this.isDraftOutdated = false;
    }
    return this.lastDraft;
  }

  get record(): StoryRecord {
    return this.stored.record;
  }

  /** `shown` is what the screen showed for those cells, if that may be older than the draft. */
  edit(values: CellValues, shown?: CellValues): void {
    const cells = cellsOf(this.record);
    if (this.draft) this.history.add(changesBetween(cells, values));
    this.change(changesBetween({ ...cells, ...shown }, values));
  }

  /** Takes over another story's edits one by one, so that any bound for saved words get there. */
  copyFrom({ record }: OwnStory): void {
    const copy = uploadAgain(record, this.context.device.newId);
    this.stored.apply(() => copy);
  }

  /** Returns the keys of the cells that changed. */
  travel(direction: 'undo' | 'redo'): string[] {
    const changes = this.history.step(direction);
    this.change(changes);
    return Object.keys(changes);
  }

  /** Takes in what storage holds, and stores what it lacks. */
  store(): Promise<boolean> {
    return this.stored.save();
  }

  /** Stores and sends now. Says whether the server has every edit. */
  async sync(): Promise<boolean> {
    this.cancelPause?.();
    this.cancelAutosave?.();
    this.cancelAutosave = undefined;
    if (!this.stored.isStored) await this.store();
    return this.server.send();
  }

  refresh(): Promise<boolean> {
    return this.server.refresh();
  }

  /** Lets an approved story be edited, which will make it a draft again. */
  reopen(): void {
    const reopen = this.record.snapshot?.story.submissionId ?? undefined;
    void this.stored.commit((record) => ({ ...record, reopen }));
  }

  /** The editor was left. An approved story that was not changed after all asks again next time. */
  leave(): void {
    if (this.record.reopen) {
      this.stored.apply((record) =>
        hasUnsentEdits(record) ? record : { ...record, reopen: undefined },
      );
    }
    void this.sync();
  }

  /** Queues Finish behind the edits. Says whether the server has answered it. */
  finish(): Promise<boolean> {
    const finish = { requestId: this.context.device.newId(), sent: false };
    this.stored.apply((record) => ({ ...record, finish: record.finish ?? finish }));
    return this.sync();
  }

  /** Calls off a Finish that never left this tablet. Says whether there was one. */
  callOffFinish(): boolean {
    if (this.record.finish?.sent !== false) return false;
    void this.stored.commit((record) => ({ ...record, finish: undefined }));
    return true;
  }

  async takeBack(): Promise<void> {
    await this.sync();
    const submissionId = this.record.snapshot?.story.submissionId;
    if (this.record.finish || !submissionId) throw new Error('Finish is still on its way');
    const request = { params: { path: { id: this.id } }, body: { submissionId } };
    try {
      await this.server.takeIn(
        await unwrap(this.context.api.POST('/stories/{id}/take-back', request)),
      );
    } catch (error) {
      void this.refresh();
      throw error;
    }
  }

  /** Deletes the story on the server, and only then here. */
  async remove(): Promise<void> {
    // A story that the server has not heard of yet could otherwise arrive after its deletion.
    if (!this.record.snapshot) await this.sync();
    try {
      await this.context.api.DELETE('/stories/{id}', { params: { path: { id: this.id } } });
    } catch (error) {
      // The server had no room to make it, so this is the only copy.
      if (refusalCode(error) !== 'not_found' || this.record.snapshot) throw error;
    }
    await this.discard();
  }

  async discard(): Promise<void> {
    await this.stored.commit(() => NO_STORY);
  }

  /** Stops sending. Words that storage has refused so far are still offered to it. */
  async close(): Promise<void> {
    this.server.stop();
    await this.sync();
  }

  stopSaving(): Promise<void> {
    return this.stored.stopSaving();
  }

  private change(changes: Changes): void {
    const { clock, newId } = this.context.device;
    const editedAt = clock.now();
    this.stored.apply((record) => ({ ...edit(record, changes, newId), editedAt }));
    this.cancelPause?.();
    this.cancelPause = clock.after(TYPING_PAUSE_MS, () => void this.sync());
    this.cancelAutosave ??= clock.after(AUTOSAVE_MS, () => void this.sync());
  }
}
