// One story's talk with the server, a request at a time: edits, then Finish, then a fresh copy.
import { sendingErrand, type ChildContext } from '../child-context';
import type { Errand } from '../errand';
import { finalRefusalCode, refusalCode, refusalOf, unwrap } from '../server/failure';
import type { Batch } from './batches';
import {
  dirtyBatches,
  hasUnsentEdits,
  markDeleted,
  receive,
  seal,
  uploadAgain,
  type Snapshot,
} from './record';
import type { StoredStory } from './stored-story';

export class StorySync {
  private outdated = false;
  private readonly errand: Errand;
  private readonly params: { path: { id: string } };

  constructor(
    private readonly story: StoredStory,
    private readonly context: ChildContext,
  ) {
    this.params = { path: { id: story.id } };
    this.errand = sendingErrand(context, () => this.drain());
  }

  /** Says whether the server now has every edit made before this call. */
  send(): Promise<boolean> {
    return this.errand.run();
  }

  refresh(): Promise<boolean> {
    this.outdated = true;
    return this.send();
  }

  async takeIn(reply: Snapshot, batchId?: string): Promise<void> {
    await this.story.commit((record) => receive(record, reply, batchId, this.context.device.newId));
  }

  stop(): void {
    void this.errand.stop();
  }

  private async drain(): Promise<void> {
    // Edits are sealed once a run. What is typed meanwhile waits for the next pause.
    let sealed = false;
    while (!this.story.record.deleted) {
      const { record } = this.story;
      const [batch] = record.sending;
      if (batch) {
        await this.minding(this.sendBatch(batch));
      } else if (hasUnsentEdits(record) && (!sealed || record.finish)) {
        const batches = dirtyBatches(record, this.context.device.newId);
        this.story.apply((latest) => seal(latest, batches));
        sealed = true;
      } else if (record.finish) {
        await this.minding(this.submit(record.finish.requestId));
      } else if (this.outdated) {
        await this.minding(this.fetch());
      } else {
        return;
      }
    }
  }

  /** Deals with the two answers that any request about a story can get. */
  private async minding(request: Promise<void>): Promise<void> {
    try {
      await request;
    } catch (error) {
      const code = refusalCode(error);
      const { record } = this.story;
      if (code === 'story_deleted') {
        await this.story.commit(markDeleted);
      } else if (code === 'not_found' && (record.snapshot || !hasUnsentEdits(record))) {
        await this.story.commit((latest) => uploadAgain(latest, this.context.device.newId));
      } else {
        throw error;
      }
      this.outdated = false;
    }
  }

  private async sendBatch(batch: Batch): Promise<void> {
    // Stored first, so that a retry after a kill repeats it exactly. If storage refuses, it goes
    // all the same: the server is then the only safe place for these words.
    if (!this.story.isStored) await this.story.save();
    const { params, context } = this;
    const { snapshot } = this.story.record;
    const known = snapshot && { epoch: snapshot.epoch, version: snapshot.story.version };
    const body = { ...batch, known, create: !known };
    const reply = await unwrap(context.api.POST('/stories/{id}/sync', { params, body }));
    for (const key of reply.leftOut) reply.story.cells[key] = snapshot?.story.cells[key];
    await this.takeIn(reply, batch.batchId);
  }

  private async submit(requestId: string): Promise<void> {
    const { params, context } = this;
    await this.story.commit((record) => ({ ...record, finish: { requestId, sent: true } }));
    try {
      const body = { requestId };
      await this.takeIn(await unwrap(context.api.POST('/stories/{id}/submit', { params, body })));
    } catch (error) {
      const code = finalRefusalCode(error);
      if (!code || code === 'not_found' || refusalOf(error)?.status === 410) throw error;
      context.device.notify({ kind: 'refused', code });
      this.outdated = true;
    }
    await this.story.commit((record) => ({ ...record, finish: undefined }));
  }

  private async fetch(): Promise<void> {
    const { params, context } = this;
    // Cleared first: news that comes while this request is out needs a request of its own.
    this.outdated = false;
    try {
      await this.takeIn(await unwrap(context.api.GET('/stories/{id}/draft', { params })));
    } catch (error) {
      this.outdated = true;
      throw error;
    }
  }
}
