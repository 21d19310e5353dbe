// A child at one tablet, doing at random what the editor lets them do.
import type { Random } from '@storytelling/art/draw/random';
import { cellKey, type CellValue, type CellValues } from '../../app/src/data/drafts/cells';
import type { Draft } from '../../app/src/data/drafts/draft';
import { cellsOf } from '../../app/src/data/drafts/record';
import { withoutPage, withPageAt, withPagesAfter } from '../../app/src/features/editor/page-edits';
import { putBack } from '../../app/src/features/editor/saved-words/put-back';
import {
  FINISHED_PAGE_LENGTH,
  MOST_CHARACTERS,
  MOST_PAGES,
} from '../../app/src/features/editor/story-limits';
import type { TestTablet } from '../tablet/test-tablet';
import { marksIn, type Ledger } from './ledger';
import type { Reach } from './rare-paths';
import type { Witness } from './witness';

export interface World {
  random: Random;
  ledger: Ledger;
  witness: Witness;
  reach: Reach;
  newId(): string;
  /** Another family's story, to like and comment on. */
  sharedStoryId: string;
}

const MOST_STORIES = 2;
const ignore = () => {};

export class Writer {
  constructor(
    readonly number: number,
    readonly tablet: TestTablet,
    private readonly world: World,
  ) {}

  get stories() {
    const { drafts } = this.tablet;
    const shelved = drafts.shelf.getState().stories.flatMap(({ id }) => drafts.draft(id) ?? []);
    return shelved.sort((a, b) => a.id.localeCompare(b.id));
  }

  act() {
    const { random } = this.world;
    const { stories } = this;
    if (this.tablet.drafts.shelf.getState().loading) return;
    if (stories.length === 0 || (stories.length < MOST_STORIES && random.chance(0.03)))
      return this.create();
    if (random.chance(0.08)) return this.socialise();

    const draft = random.pick(stories);
    const story = this.tablet.drafts.story(draft.id);
    if (draft.deleted) this.keepAsNew(draft);
    else if (draft.editable) this.work(draft);
    else if (draft.status === 'approved') story.reopen();
    else if (random.chance(0.3) && !story.callOffFinish()) story.takeBack().catch(ignore);
  }

  keepAsNew({ id }: Draft) {
    this.world.reach('deleted story kept as new');
    const copyId = this.tablet.drafts.keepAsNew(id);
    for (const typed of this.world.ledger.owed.values()) {
      if (typed.storyId === id && typed.tablet === this.number) typed.storyId = copyId;
    }
  }

  create() {
    const { drafts } = this.tablet;
    const draft = drafts.draft(drafts.create({ title: 'A story', genre: 'space', theme: 'magic' }));
    // Nearly full, so that two tablets compete for the last place.
    if (draft && this.world.random.chance(0.3)) {
      for (let made = 1; made < MOST_CHARACTERS; made++)
        this.setCharacter(draft, this.world.newId());
      this.addPages(draft, MOST_PAGES - 2);
    }
  }

  private work(draft: Draft) {
    const { random, newId } = this.world;
    const story = this.tablet.drafts.story(draft.id);
    const order = draft.pages.map((page) => page.id);
    if (order.length === 0) return;
    const pageId = random.pick(order.slice(0, 3));
    const character = draft.characters[0];
    const isLongEnough = draft.pages.some((page) => page.text.length >= FINISHED_PAGE_LENGTH);
    const sticker = () => ({
      type: 'sticker' as const,
      name: this.mark(draft.id),
      x: 1,
      y: 1,
      size: 9,
    });

    const choices: [weight: number, act: () => unknown][] = [
      [20, () => this.edit(draft, { [cellKey.page(pageId)]: this.sentence(draft) })],
      [2, () => this.edit(draft, { title: this.mark(draft.id) })],
      [
        order.length === MOST_PAGES - 1 ? 30 : 4,
        () => order.length < MOST_PAGES && this.addPages(draft, 1),
      ],
      [2, () => order.length > 1 && this.edit(draft, withoutPage(order, pageId))],
      [2, () => this.edit(draft, withPageAt(order, pageId, 0))],
      [4, () => draft.characters.length < MOST_CHARACTERS && this.setCharacter(draft, newId())],
      [2, () => character && this.setCharacter(draft, character.id)],
      [1, () => character && this.edit(draft, { [cellKey.character(character.id)]: null })],
      [
        4,
        () =>
          this.edit(draft, { [cellKey.drawing(pageId)]: { backdrop: null, items: [sticker()] } }),
      ],
      [2, () => story.leave()],
      [6, () => isLongEnough && draft.status === 'draft' && story.finish()],
      [3, () => draft.savedCount > 0 && this.putSomethingBack(draft)],
      [1, () => random.chance(0.5) && this.remove(draft)],
    ];
    random.pick(choices.flatMap(([weight, act]) => Array<() => unknown>(weight).fill(act)))();
  }

  private edit({ id }: Draft, values: CellValues) {
    const story = this.tablet.drafts.story(id);
    const shown = cellsOf(story.record);
    this.world.ledger.release(Object.keys(values).map((key) => shown[key]));
    story.edit(values);
  }

  private addPages(draft: Draft, length: number) {
    const order = draft.pages.map((page) => page.id);
    const pages = Array.from({ length }, () => ({
      id: this.world.newId(),
      text: this.sentence(draft),
    }));
    this.edit(draft, withPagesAfter(order, order.at(-1), pages));
  }

  private setCharacter(draft: Draft, id: string) {
    this.edit(draft, {
      [cellKey.character(id)]: { name: this.mark(draft.id), age: 7, emotion: 'brave' },
    });
  }

  private putSomethingBack({ id }: Draft) {
    const { witness, ledger, reach } = this.world;
    const [saved] = witness.stories.get(id)?.saved ?? [];
    if (!saved || !putBack(this.tablet.drafts.story(id), saved.key, saved.value as CellValue))
      return;
    for (const mark of marksIn(saved.value)) ledger.mayReturn.add(mark);
    reach('saved words put back');
  }

  private remove({ id }: Draft) {
    const letGo = () =>
      this.world.ledger.releaseWhere(
        (typed) => typed.storyId === id && typed.tablet === this.number,
      );
    // What this child had typed goes by their own wish, even if the app dies on the way.
    letGo();
    this.tablet.drafts.story(id).remove().then(letGo, ignore);
  }

  private socialise() {
    const { random, sharedStoryId: storyId } = this.world;
    const { outbox } = this.tablet;
    if (random.chance(0.4))
      return void outbox.add({ kind: 'like', storyId, liked: random.chance(0.5) });
    const text = `${random.chance(0.3) ? 'Ring 0207946000' : 'I love it'}, ${this.mark(storyId)}`;
    void outbox.add({ kind: 'comment', storyId, text });
  }

  private sentence({ id }: Draft) {
    return `Once upon a time there was ${this.mark(id)}.`;
  }

  private mark(storyId: string) {
    return this.world.ledger.newMark({ tablet: this.number, storyId, at: this.tablet.clock.now() });
  }
}
