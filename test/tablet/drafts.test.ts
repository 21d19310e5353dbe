import { ok } from '@storytelling/dev/families/caller';
import { addChild, newChild, signIn, Child } from '@storytelling/dev/families/family';
import { Story, writeStory } from '@storytelling/dev/families/story';
import { describe, expect, test } from 'vitest';
import { putBack } from '../../app/src/features/editor/saved-words/put-back';
import { savedValues } from '../server/story-calls';
import { stackForFile } from '../support/server';
import {
  FIRST_WORDS,
  newStory,
  tabletWith,
  textOnServer,
  type TabletWithStory,
} from './tablet-with-story';
import { TestTablet } from './test-tablet';
import { VirtualClock } from './virtual-clock';

const stack = await stackForFile();
const DAY = 24 * 60 * 60 * 1000;

describe('saving', () => {
  test.each<[string, (tablet: TabletWithStory) => unknown]>([
    ['Back', (tablet) => tablet.story.leave()],
    ['Finish', (tablet) => void tablet.story.finish()],
    ['leaving the app', (tablet) => tablet.app.setInFront(false)],
    ['a pause', (tablet) => tablet.clock.advance(1_000)],
  ])('%s right after typing keeps the last letters', async (_way, leave) => {
    const tablet = await tabletWith(await newStory(stack));
    tablet.connected = false;
    tablet.type('Every last letter of this stays.');
    await leave(tablet);
    await tablet.clock.advance(0);
    await tablet.launch();
    expect(tablet.text()).toBe('Every last letter of this stays.');
  });

  test('typing that never pauses is stored within five seconds', async () => {
    const tablet = await tabletWith(await newStory(stack));
    tablet.connected = false;
    for (let letters = 1; letters <= 25; letters++) {
      tablet.type('z'.repeat(letters));
      await tablet.clock.advance(200);
    }
    await tablet.launch();
    expect(tablet.text()).toBe('z'.repeat(25));
  });
});

describe('syncing', () => {
  test('a reply that comes during typing neither removes nor repeats text', async () => {
    const story = await newStory(stack);
    const tablet = await tabletWith(story);
    const reply = tablet.holdReply('/sync');
    tablet.type('Once');
    const syncing = tablet.story.sync();
    await reply.arrived;
    tablet.type('Once upon a time');
    reply.release();
    await syncing;
    expect(tablet.text()).toBe('Once upon a time');
    await tablet.story.sync();
    expect([await textOnServer(story), await savedValues(story)]).toEqual(['Once upon a time', []]);
  });

  test('with clocks a year apart the later arrival wins, and Put back swaps the two texts', async () => {
    const story = await newStory(stack);
    const ahead = await tabletWith(story, { clock: new VirtualClock(Date.now() + 365 * DAY) });
    const behind = await tabletWith(story);
    ahead.type('From next year');
    behind.type('From this year');
    await ahead.story.sync();
    await behind.story.sync();
    expect([await textOnServer(story), await savedValues(story)]).toEqual([
      'From this year',
      ['From next year'],
    ]);

    putBack(behind.story, `page/${story.pageIds[0]}`, 'From next year');
    await behind.story.sync();
    expect([await textOnServer(story), await savedValues(story)]).toEqual([
      'From next year',
      ['From this year'],
    ]);
  });

  test('half an emoji does not jam the queue', async () => {
    const story = await newStory(stack);
    const tablet = await tabletWith(story);
    for (const text of ['A dragon \ud83d', 'A dragon \ud83d and a 🦊']) {
      tablet.type(text);
      expect(await tablet.story.sync()).toBe(true);
    }
    expect([await textOnServer(story), await savedValues(story)]).toEqual([
      'A dragon \ufffd and a 🦊',
      [],
    ]);
  });

  test('a story written and finished offline reaches the parent whole, after a restart', async () => {
    const tablet = await tabletWith(await newStory(stack));
    tablet.setConnected(false);
    const id = tablet.drafts.create({ title: 'On the train', genre: 'funny', theme: 'family' });
    const page = `page/${tablet.drafts.draft(id)?.pages[0]?.id}`;
    tablet.drafts.setCell(id, page, 'The train went into a very long tunnel.');
    expect(await tablet.drafts.story(id).finish()).toBe(false);

    tablet.connected = true;
    await tablet.launch();
    await tablet.family.catchUp();
    expect(await new Story(tablet.child, id, []).draft()).toMatchObject({
      status: 'pending',
      cells: { [page]: 'The train went into a very long tunnel.' },
    });
  });

  test('unsent words of a story deleted elsewhere can become a new story', async () => {
    const story = await newStory(stack);
    const [writing, idle] = [await tabletWith(story), await tabletWith(story)];
    writing.type('Not sent yet');
    writing.type('Nor this', 1);
    putBack(writing.story, `page/${story.pageIds[1]}`, 'An older ending');
    await ok(story.author.delete(story.path));
    await Promise.all([writing.family.catchUp(), idle.family.catchUp()]);
    expect([writing.story.draft?.deleted, idle.disk.holds(FIRST_WORDS)]).toEqual([true, false]);

    const copy = new Story(story.author, writing.drafts.keepAsNew(story.id), story.pageIds);
    await writing.drafts.sync(copy.id);
    expect([await textOnServer(copy), await textOnServer(copy, 1)]).toEqual([
      'Not sent yet',
      'An older ending',
    ]);
    expect(await savedValues(copy)).toEqual(['Nor this']);
    expect(writing.story.draft).toBeUndefined();
  });
});

describe('sessions', () => {
  test('a 401 erases nothing, and the words go out after signing in again', async () => {
    const story = await newStory(stack);
    const { family, id, nickname, handle } = story.author;
    const tablet = await tabletWith(story);
    const { device } = await signIn(stack, family);
    await tablet.signIn(new Child({ ...family, device }, id, nickname, handle));
    await ok(device.post('/auth/sign-out'));

    tablet.type('Written while signed out');
    await tablet.story.sync();
    await tablet.launch();
    expect(tablet.signedIn).toBe(false);
    await tablet.signIn(story.author);
    await tablet.family.catchUp();
    expect(await textOnServer(story)).toBe('Written while signed out');
  });

  test('open text and a late reply stay out of the next account', async () => {
    const story = await newStory(stack);
    const tablet = await tabletWith(story);
    const reply = tablet.holdReply('/sync');
    tablet.type('A secret');
    const syncing = tablet.story.sync();
    await reply.arrived;
    tablet.type('A secret, and more');

    const stranger = await newChild(stack);
    await tablet.signIn(stranger);
    reply.release();
    expect(await syncing).toBe(false);
    await tablet.family.catchUp();
    expect(tablet.drafts.shelf.getState().stories).toEqual([]);
    expect(await ok(stranger.get('/drafts'))).toMatchObject({ items: [] });

    await tablet.signIn(story.author);
    await tablet.family.catchUp();
    expect(await textOnServer(story)).toBe('A secret, and more');
  });

  test('a first launch starts signed out, though the keychain outlived an uninstall', async () => {
    const tablet = await tabletWith(await newStory(stack));
    tablet.kill();
    tablet.disk.records.clear();
    await tablet.launch();
    expect([tablet.disk.secrets.size, tablet.signedIn]).toEqual([1, false]);
  });

  test('a session works offline until its token expires, and use renews it', async () => {
    const story = await newStory(stack);
    const { disk } = await tabletWith(story);
    const launchOnDay = async (day: number, connected: boolean) => {
      const tablet = new TestTablet(story.author, {
        disk,
        clock: new VirtualClock(Date.now() + day * DAY),
      });
      tablet.connected = connected;
      await tablet.launch();
      return tablet;
    };
    const renewing = await launchOnDay(20, true);
    await expect
      .poll(() => renewing.app.state.getState().session?.renewedAt)
      .toBe(renewing.clock.now());
    expect((await launchOnDay(49, false)).signedIn).toBe(true);
    expect((await launchOnDay(51, false)).signedIn).toBe(false);
  });

  test("a deleted child's copies are erased, a brother's only with the account", async () => {
    const story = await newStory(stack);
    const { family } = story.author;
    await writeStory(await addChild(family, { nickname: 'Max' }), { pages: ['Max flew to Mars.'] });
    const tablet = await tabletWith(story);
    await expect.poll(() => tablet.disk.holds('Max flew')).toBe(true);

    await ok(family.parent.delete(`/children/${story.author.id}`));
    await tablet.family.catchUp();
    await expect.poll(() => tablet.disk.holds(FIRST_WORDS)).toBe(false);
    expect(tablet.disk.holds('Max flew')).toBe(true);

    await ok(family.parent.delete('/account'));
    await tablet.family.catchUp();
    await expect
      .poll(() => [...tablet.disk.records.keys(), ...tablet.disk.secrets.keys()])
      .toEqual([]);
  });

  test('the parent token never reaches storage, and goes with five idle minutes or the app', async () => {
    const tablet = await tabletWith(await newStory(stack));
    const token = tablet.child.family.parent.token ?? '';
    const visit = () => tablet.app.state.getState().parent;
    tablet.connected = false;
    tablet.app.unlockParent(token);
    await tablet.clock.advance(4 * 60_000);
    visit()?.noteTouch();
    await tablet.clock.advance(4 * 60_000);
    expect(visit()).not.toBeNull();
    expect([...tablet.disk.records.values(), ...tablet.disk.secrets.values()].join()).not.toContain(
      token,
    );
    await tablet.clock.advance(60_000);
    expect(visit()).toBeNull();

    tablet.app.unlockParent(token);
    tablet.app.setInFront(false);
    expect(visit()).toBeNull();
  });
});
