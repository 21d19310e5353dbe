// One seed: a child writes on three tablets (or one) through a few bad minutes, then all heals.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { seededRandom } from '@storytelling/art/draw/random';
import { ok } from '@storytelling/dev/families/caller';
import { unlock, type Child } from '@storytelling/dev/families/family';
import { cellsOf } from '../../app/src/data/drafts/record';
import type { TestStack } from '../support/stack';
import { Disk } from '../tablet/disk';
import { TestTablet } from '../tablet/test-tablet';
import { VirtualClock } from '../tablet/virtual-clock';
import { BrokenPromise, Ledger, marksIn } from './ledger';
import { Network } from './network';
import type { Reach } from './rare-paths';
import { Witness, type Sabotage } from './witness';
import { Writer, type World } from './writer';

const STEPS = 90;
/** The five seconds of the autosave, and the time that storage itself takes. */
const UNSTORED_AT_MOST_MS = 5_500;
/** Outlasts the longest delay, the longest backoff and a poll. */
const HEALING_MS = 130_000;

export interface Setting {
  stack: TestStack;
  child: Child;
  sharedStoryId: string;
  reach: Reach;
  sabotage?: Sabotage;
  /** The first two tablets are tabs of one browser, and share its storage. */
  tabs?: boolean;
}

export class Run {
  private readonly clock = new VirtualClock();
  private readonly world: World;
  private readonly network: Network;
  private readonly writers: Writer[];
  private readonly storageTroubleAt = new Map<Disk, number>();
  private readonly browserDisk = new Disk();

  constructor(
    private readonly seed: number,
    private readonly setting: Setting,
  ) {
    const { child, reach, sabotage, sharedStoryId } = setting;
    const random = seededRandom(seed);
    const ledger = new Ledger();
    ledger.editsMayRepeat = setting.tabs === true;
    const witness = new Witness(child, ledger, reach, sabotage);
    let made = 0;
    // Unique on a server that has seen this seed before, yet always sorting the same way.
    const newId = () => (++made).toString(16).padStart(8, '0') + randomUUID().slice(8);
    this.world = { random, ledger, witness, reach, newId, sharedStoryId };
    this.network = new Network(this.clock, random, reach, witness.deliver);
    witness.onChange = (id) => this.network.announceChange(id);
    this.writers = Array.from({ length: seed % 4 === 0 ? 1 : 3 }, (_, number) =>
      this.newWriter(number),
    );
  }

  async play() {
    const { random } = this.world;
    await this.launchAll();
    this.writers[0]?.create();
    await this.clock.advance(3_000);

    this.network.faultRate = random.pick([0.02, 0.06, 0.12]);
    for (let step = 0; step < STEPS; step++) {
      if (step === STEPS / 2 && this.seed % 10 === 1) await this.restartServer();
      await this.step(random.pick(this.writers));
      await this.clock.advance(random.between(0, random.pick([50, 800, 3_000])));
    }

    await this.heal();
    this.checkLevel();
    await this.checkWords();
  }

  private newWriter(number: number) {
    const { random, ledger, newId } = this.world;
    const tablet: TestTablet = new TestTablet(this.setting.child, {
      clock: this.clock,
      disk: this.setting.tabs && number < 2 ? this.browserDisk : new Disk(),
      fetch: this.network.fetch,
      openSocket: () => this.network.openSocket(() => tablet.connected),
      storageMs: () => random.between(0, 8),
      random: () => random.between(0, 1),
      newId,
    });
    tablet.disk.onRecordWritten = (record) => {
      const named = [...tablet.disk.files].filter(([key]) => record.includes(key.slice(-36)));
      ledger.noteStored(record + named.join());
    };
    return new Writer(number, tablet, this.world);
  }

  private async step(writer: Writer) {
    const { random, reach } = this.world;
    const { tablet } = writer;
    if (tablet.disk.refusesWrites && random.chance(0.3)) this.mendStorage(writer);
    if (!tablet.connected && random.chance(0.25)) this.setConnected(tablet, true);
    if (!tablet.app.state.getState().started) return;
    if (!tablet.signedIn) return this.signInAgain(writer);
    if (tablet.family.storageHealth.state.getState().failing) reach('storage warning');

    if (random.chance(0.04)) this.kill(writer);
    else if (random.chance(0.05)) this.setConnected(tablet, false);
    else if (random.chance(0.02)) tablet.disk.refusesWrites = true;
    else writer.act();
    if (random.chance(0.2)) await this.review();
  }

  /** Half of the time the system does not notice. */
  private setConnected(tablet: TestTablet, connected: boolean) {
    if (this.world.random.chance(0.5)) tablet.setConnected(connected);
    else tablet.connected = connected;
  }

  private mendStorage(writer: Writer) {
    writer.tablet.disk.refusesWrites = false;
    this.storageTroubleAt.set(writer.tablet.disk, this.clock.now());
  }

  private hadStorageTrouble(writer: Writer) {
    const since = this.clock.now() - (this.storageTroubleAt.get(writer.tablet.disk) ?? 0);
    return writer.tablet.disk.refusesWrites || since < UNSTORED_AT_MOST_MS;
  }

  private signInAgain(writer: Writer) {
    this.world.ledger.editsMayRepeat ||= this.hadStorageTrouble(writer);
    void writer.tablet.signIn();
  }

  private kill(writer: Writer) {
    const { ledger, reach } = this.world;
    const trouble = this.hadStorageTrouble(writer);
    if (writer.tablet.drafts.hasUnsentWork()) reach('killed with unsent work');
    ledger.editsMayRepeat ||= trouble;
    ledger.releaseWhere(
      ({ tablet, stored, at }) =>
        tablet === writer.number &&
        !stored &&
        (trouble || this.clock.now() - at < UNSTORED_AT_MOST_MS),
    );
    void writer.tablet.launch();
  }

  /** The parent reads a waiting story now, and decides some time later. */
  private async review() {
    const { random, witness, reach } = this.world;
    const { family } = this.setting.child;
    const id = [...witness.stories.values()].find((story) => story.status === 'pending')?.id;
    if (!id) return;
    const seen = await ok(
      family.parent.get<{ submissionId: string; story: object }>(`/stories/${id}/review`),
    );
    const decision = random.pick(['approve', 'approve', 'decline']);
    this.clock.after(random.between(0, random.pick([2_000, 40_000])), async () => {
      const { status } = await witness.deliver({
        method: 'POST',
        path: `/stories/${id}/decision`,
        headers: { ...family.parent.headers, 'content-type': 'application/json' },
        body: { submissionId: seen.submissionId, decision, visibility: 'family' },
      });
      if (status === 409) reach('stale decision');
      if (status >= 300 || decision !== 'approve') return;
      const approved = new Set(marksIn(witness.stories.get(id)?.cells));
      if (!isDeepStrictEqual(approved, new Set(marksIn(seen.story)))) {
        throw new BrokenPromise(2, 'the parent approved words that they had not read');
      }
    });
  }

  private async restartServer() {
    const { stack, child, reach } = this.setting;
    await stack.server.stop('SIGKILL');
    await stack.server.start();
    child.family.parent = await unlock(child.family.device, child.family.pin);
    reach('server restarted');
  }

  private async launchAll() {
    for (const { tablet } of this.writers) void tablet.launch().then(() => tablet.signIn());
    await this.clock.advance(5_000);
  }

  /** Nobody helps: the queues must empty by themselves. */
  private async heal() {
    this.network.faultRate = 0;
    for (const writer of this.writers) {
      writer.tablet.connected = true;
      this.mendStorage(writer);
    }
    await this.clock.advance(HEALING_MS);
    for (const { tablet } of this.writers) if (!tablet.signedIn) void tablet.signIn();
    await this.clock.advance(5_000);
    for (const writer of this.writers) {
      for (const draft of writer.stories) if (draft.deleted) writer.keepAsNew(draft);
    }
    await this.clock.advance(5_000);
  }

  private checkLevel() {
    const onServer = [...this.world.witness.stories.values()]
      .map(({ id, status, cells }) => ({ id, status, cells }))
      .sort((a, b) => a.id.localeCompare(b.id));
    for (const { number, tablet, stories } of this.writers) {
      if (tablet.family.state.getState().hasUnsentWork) {
        throw new BrokenPromise(4, `tablet ${number} still has unsent work`);
      }
      const onTablet = stories.map(({ id, status }) => ({
        id,
        status,
        cells: cellsOf(tablet.drafts.story(id).record),
      }));
      if (!isDeepStrictEqual(onTablet, onServer))
        throw new BrokenPromise(4, `tablet ${number} differs from the server`);
    }
  }

  private async checkWords() {
    const { ledger, witness, sharedStoryId } = this.world;
    const stories = [...witness.stories.values()];
    const comments = marksIn(
      await ok(this.setting.child.get(`/stories/${sharedStoryId}/comments`)),
    );
    const refusedComments = this.writers.map(({ tablet }) => tablet.outbox.entries);
    ledger.checkAllAreIn([stories, comments, refusedComments]);
    if (new Set(comments).size < comments.length)
      throw new BrokenPromise(3, 'a comment was posted twice');
    if (this.writers.length === 1 && !ledger.editsMayRepeat && witness.hasSavedWords) {
      throw new BrokenPromise(5, 'there are saved words');
    }
  }
}
