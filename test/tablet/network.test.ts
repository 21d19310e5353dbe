import { ok } from '@storytelling/dev/families/caller';
import { describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import type { Socket } from '../../app/src/data/device';
import { savedValues } from '../server/story-calls';
import { stackForFile } from '../support/server';
import { newStory, tabletWith, textOnServer } from './tablet-with-story';
import { silentSocket } from './test-tablet';

const stack = await stackForFile();

describe('the connection', () => {
  test('drafts sync although the system goes on saying that it is offline', async () => {
    const story = await newStory(stack);
    const tablet = await tabletWith(story);
    tablet.setConnected(false);
    tablet.type('Written in the tunnel');
    await tablet.clock.advance(30_000);
    expect(tablet.app.connection.state.getState().status).toBe('offline');

    tablet.connected = true;
    await tablet.clock.advance(4_000);
    await expect.poll(() => textOnServer(story)).toBe('Written in the tunnel');
  });

  test('after eight silent seconds a batch stays queued, and repeating it is harmless', async () => {
    const story = await newStory(stack);
    const tablet = await tabletWith(story);
    const reply = tablet.holdReply('/sync');
    tablet.type('Sent twice');
    const syncing = tablet.story.sync();
    await reply.arrived;
    await story.edit({ [`page/${story.pageIds[0]}`]: 'Changed since' });
    await tablet.clock.advance(8_000);
    expect([await syncing, tablet.notices]).toEqual([false, [{ kind: 'delayed' }]]);

    await tablet.clock.advance(1_000);
    await expect.poll(() => tablet.text()).toBe('Changed since');
    expect(await savedValues(story)).toEqual([]);
  });

  test.each([
    ['a 5xx', () => new Response('{}', { status: 503 })],
    [
      "a hotel's sign-in page",
      () => new Response('<p>Welcome', { headers: { 'content-type': 'text/html' } }),
    ],
  ])('%s confirms nothing', async (_what, answer) => {
    const story = await newStory(stack);
    const tablet = await tabletWith(story);
    tablet.fetch = async () => answer();
    tablet.type('Still to be sent');
    await tablet.clock.advance(30_000);
    expect([tablet.app.connection.state.getState().status, tablet.story.draft?.synced]).toEqual([
      'unreachable',
      false,
    ]);

    tablet.fetch = fetch;
    await tablet.clock.advance(4_000);
    await expect.poll(() => textOnServer(story)).toBe('Still to be sent');
  });
});

describe('live events', () => {
  test("another tablet's edit and the parent's decision arrive with no timer's help", async () => {
    const story = await newStory(stack);
    const openSocket = (url: string) =>
      new WebSocket(url).on('error', () => {}) as unknown as Socket;
    const tablet = await tabletWith(story, { openSocket });
    await story.edit({ title: 'A better title' });
    await expect.poll(() => tablet.story.draft?.title).toBe('A better title');
    await (await story.submit()).decline('Add an ending');
    await expect.poll(() => tablet.story.draft?.declineNote).toBe('Add an ending');
    await tablet.app.stop();
  });

  test('a socket that stops answering is replaced, ever more slowly, and the app polls meanwhile', async () => {
    const openedAt: number[] = [];
    const polledAt: number[] = [];
    const first = silentSocket() as globalThis.WebSocket;
    let seconds = () => 0;
    const tablet = await tabletWith(await newStory(stack), {
      openSocket: () => (openedAt.push(seconds()) === 1 ? first : silentSocket()),
    });
    const start = tablet.clock.now();
    seconds = () => (tablet.clock.now() - start) / 1000;
    const replies = {
      '/drafts': await ok(tablet.child.get('/drafts')),
      '/children': await ok(tablet.child.get('/children')),
    };
    tablet.fetch = async ({ url }) => {
      const path = new URL(url).pathname as keyof typeof replies;
      if (path === '/drafts') polledAt.push(seconds());
      return Response.json(replies[path]);
    };

    first.onmessage?.({ data: '{"type":"ready"}' } as MessageEvent);
    await tablet.clock.advance(160_000);
    // A ping at 25 s has no answer by 33 s. Each try then has 8 s, and a wait that doubles.
    expect(openedAt).toEqual([0, 33.5, 42.5, 52.5, 64.5, 80.5, 104.5, 142.5]);
    expect(polledAt).toEqual([0, 93, 153]);
  });
});

describe('the outbox', () => {
  async function offlineReader() {
    const shared = await (await newStory(stack)).publish('everyone');
    const tablet = await tabletWith(await newStory(stack));
    tablet.setConnected(false);
    const relaunchOnline = async () => {
      tablet.connected = true;
      await tablet.launch();
      await tablet.family.catchUp();
    };
    return { shared, storyId: shared.id, tablet, relaunchOnline };
  }

  test('sends what was queued offline after a restart, fast taps on a heart as one', async () => {
    const { shared, storyId, tablet, relaunchOnline } = await offlineReader();
    for (const liked of [true, false, true])
      await tablet.outbox.add({ kind: 'like', storyId, liked });
    await tablet.outbox.add({ kind: 'comment', storyId, text: 'I love the fox!' });
    expect(tablet.outbox.entries).toHaveLength(2);

    await relaunchOnline();
    expect(await ok(tablet.child.get(shared.path))).toMatchObject({ likeCount: 1 });
    expect(await ok(tablet.child.get(`${shared.path}/comments`))).toMatchObject({
      items: [{ text: 'I love the fox!' }],
    });
    expect(tablet.outbox.entries).toEqual([]);
  });

  test('keeps a refused comment with its reason across restarts, and sends what is behind it', async () => {
    const { shared, storyId, tablet, relaunchOnline } = await offlineReader();
    await tablet.outbox.add({ kind: 'comment', storyId, text: 'Ring me on 0207946000' });
    await tablet.outbox.add({
      kind: 'report',
      report: { targetType: 'story', targetId: storyId, reason: 'scary' },
    });
    await relaunchOnline();
    await relaunchOnline();
    expect(tablet.outbox.entries).toMatchObject([
      { text: 'Ring me on 0207946000', refusedWith: 'comment_blocked' },
    ]);
    expect((await tablet.child.get(shared.path)).status).toBe(404);
  });
});

test('own pictures are kept once, whatever their URLs, and dropped with their story', async () => {
  const story = await newStory(stack);
  await story.illustrate();
  const log: string[] = [];
  const note = (verb: string) => async (url: string) =>
    void log.push(`${verb} ${new URL(url).pathname.split('/').at(-1)}`);
  const tablet = await tabletWith(story, { pictures: { keep: note('keep'), drop: note('drop') } });
  await tablet.story.refresh();
  await tablet.story.remove();
  expect(log).toEqual([
    'keep thumbnail.webp',
    'keep page.webp',
    'drop page.webp',
    'drop thumbnail.webp',
  ]);
});
