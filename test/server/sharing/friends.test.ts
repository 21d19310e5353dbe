import { ok } from '@storytelling/dev/families/caller';
import { addChild, befriend } from '@storytelling/dev/families/family';
import { describe, expect, onTestFinished, test } from 'vitest';
import { databaseIn, inDatabase } from '../../support/database';
import { stackForFile } from '../../support/server';
import {
  ask,
  badgesOf,
  block,
  canRead,
  decideRequest,
  idsOf,
  itemsOf,
  outcome,
  sentRequest,
  setSwitches,
  shared,
  strangers,
} from './actions';

const stack = await stackForFile({ settings: { NOTICE_DELAY_SECONDS: '0' } });

const answer = (child, { id }, how) => outcome(child.post(`/friend-requests/${id}/${how}`));
const search = (child, handle) => child.get(`/friend-search?handle=${encodeURIComponent(handle)}`);
const waitingFor = (child) => itemsOf(child.family.parent, '/parent/friend-requests');

describe('a friend request', () => {
  test("goes to the sender's parent, then to the other child and their parent", async () => {
    const [ana, ben] = await strangers(stack, 2);
    const request = await ok(ask(ana, ben));
    expect(await waitingFor(ana)).toMatchObject([{ direction: 'sent', otherHandle: ben.handle }]);
    expect(await idsOf(ben, '/friend-requests')).toEqual([]);
    expect(await answer(ben, request, 'accept')).toBe('404 not_found');
    expect(await outcome(decideRequest(ben, request))).toBe('404 not_found');

    await ok(decideRequest(ana, request));
    const incoming = await itemsOf(ben, '/friend-requests');
    expect(incoming).toMatchObject([{ id: request.id, other: { nickname: ana.nickname } }]);
    expect(JSON.stringify(incoming)).not.toContain(ana.handle);
    expect(await waitingFor(ben)).toMatchObject([
      { direction: 'received', otherHandle: ana.handle },
    ]);
    await expect
      .poll(() => stack.mailTo(ben.family.email))
      .toContainEqual(expect.objectContaining({ subject: '1 friend request is waiting for you' }));

    expect(await answer(ana, request, 'accept')).toBe('404 not_found');
    expect([await answer(ben, request, 'accept'), await answer(ben, request, 'accept')]).toEqual([
      'ok',
      'ok',
    ]);
    expect(await itemsOf(ana, '/friends')).toMatchObject([
      { id: ben.id, parentSaidYes: true, handle: null },
    ]);
    expect(await ok(ben.get(`/friends/${ana.id}`))).toMatchObject({ parentSaidYes: false });
    expect((await badgesOf(ana)).friendRequests).toBe(0);
    expect((await badgesOf(ben)).friendRequests).toBe(1);

    await ok(decideRequest(ben, request));
    expect((await badgesOf(ben)).friendRequests).toBe(0);
    expect(await itemsOf(ben.family.parent, `/parent/children/${ben.id}/friends`)).toMatchObject([
      { handle: ana.handle, parentSaidYes: true },
    ]);
  });

  test('is refused to oneself, twice over, and to a friend', async () => {
    const [ana, ben, cy] = await strangers(stack, 3);
    expect(await outcome(ask(ana, ana))).toBe('422 own_handle');
    const twice = await Promise.all([outcome(ask(ana, ben)), outcome(ask(ana, ben))]);
    expect(twice.sort()).toEqual(['409 already_requested', 'ok']);
    await befriend(cy, ana);
    expect(await outcome(ask(ana, cy))).toBe('409 already_friends');
  });

  test("is nobody else's to answer", async () => {
    const [ana, ben, cy] = await strangers(stack, 3);
    const request = await sentRequest(ana, ben);
    for (const how of ['accept', 'reject', 'cancel'])
      expect(await answer(cy, request, how)).toBe('404 not_found');
    expect(await outcome(decideRequest(cy, request))).toBe('404 not_found');
    const byChild = ben.post(`/friend-requests/${request.id}/decision`, { decision: 'approve' });
    expect(await outcome(byChild)).toBe('403 parent_required');
  });

  test('can be taken back, or declined at home, and sent again', async () => {
    const [ana, ben] = await strangers(stack, 2);
    await ok(decideRequest(ana, await ok(ask(ana, ben)), 'decline'));
    const request = await sentRequest(ana, ben);
    expect(await itemsOf(ana, '/sent-friend-requests')).toMatchObject([{ status: 'sent' }]);
    expect(await answer(ana, request, 'cancel')).toBe('ok');
    expect(await answer(ben, request, 'accept')).toBe('404 not_found');
    expect(await outcome(decideRequest(ben, request))).toBe('409 request_closed');
    expect(await waitingFor(ben)).toEqual([]);
    expect(await outcome(ask(ana, ben))).toBe('ok');
  });

  test('once rejected, cannot come from that family for 30 days, even from a new profile', async () => {
    const [ana, ben] = await strangers(stack, 2);
    expect(await answer(ben, await sentRequest(ana, ben), 'reject')).toBe('ok');
    await ok(ana.family.parent.delete(`/children/${ana.id}`));
    const again = await addChild(ana.family);
    const pass = (days) =>
      inDatabase(databaseIn(stack.dataDir), (db) =>
        db.exec(`UPDATE rejections SET rejected_at = rejected_at - ${days} * 86400000`),
      );
    pass(29);
    expect(await outcome(ask(again, ben))).toBe('409 already_requested');
    pass(1);
    expect(await outcome(ask(again, ben))).toBe('ok');
  });

  test("is not sent if a sibling's was rejected while it waited for the parent", async () => {
    const [ana, ben] = await strangers(stack, 2);
    const waiting = await ok(ask(await addChild(ana.family), ben));
    await ok(decideRequest(ben, await sentRequest(ana, ben), 'decline'));
    await ok(decideRequest(ana, waiting));
    expect([await idsOf(ben, '/friend-requests'), await waitingFor(ben)]).toEqual([[], []]);
  });

  test('can be rejected by the receiving parent after their child accepted', async () => {
    const [ana, ben] = await strangers(stack, 2);
    await befriend(ana, ben, { bothParents: false });
    const [request] = await waitingFor(ben);
    expect(request.status).toBe('accepted');
    await ok(decideRequest(ben, request, 'decline'));
    expect(await idsOf(ana, '/friends')).toEqual([]);
    expect(await outcome(ask(ana, ben))).toBe('409 already_requested');
  });

  test('that crosses another makes one friendship', async () => {
    const [ana, ben] = await strangers(stack, 2);
    const [there, back] = [await sentRequest(ana, ben), await sentRequest(ben, ana)];
    expect(await Promise.all([answer(ben, there, 'accept'), answer(ana, back, 'accept')])).toEqual([
      'ok',
      'ok',
    ]);
    expect(await idsOf(ana, '/friends')).toEqual([ben.id]);
    expect([...(await waitingFor(ana)), ...(await waitingFor(ben))]).toEqual([]);
  });

  test('between siblings needs their parent once', async () => {
    const [ana] = await strangers(stack, 1);
    const brother = await addChild(ana.family);
    expect(await answer(brother, await sentRequest(ana, brother), 'accept')).toBe('ok');
    expect(await waitingFor(ana)).toEqual([]);
    expect(await itemsOf(brother, '/friends')).toMatchObject([{ parentSaidYes: true }]);
  });

  test('reaches a child under "ask me first" only after their parent', async () => {
    const [ana, ben] = await strangers(stack, 2);
    await setSwitches(ben, { friendRequests: 'ask_first' });
    const request = await sentRequest(ana, ben);
    expect(await idsOf(ben, '/friend-requests')).toEqual([]);
    expect(await answer(ben, request, 'accept')).toBe('404 not_found');
    await ok(decideRequest(ben, request));
    expect(await answer(ben, request, 'accept')).toBe('ok');
  });
});

test('unfriending ends access both ways, whether a child or their parent does it', async () => {
  const [ana, ben, cy] = await strangers(stack, 3);
  await Promise.all([befriend(ana, ben), befriend(ana, cy)]);
  const story = await shared(ana, 'friends');
  const byParent = `/parent/children/${ana.id}/friends/${cy.id}`;
  expect(await outcome(ben.family.parent.delete(byParent))).toBe('404 not_found');
  await ok(ben.delete(`/friends/${ana.id}`));
  expect([await canRead(ben, story), await canRead(cy, story)]).toEqual([false, true]);
  await ok(ana.family.parent.delete(byParent));
  expect(await idsOf(ana, '/friends')).toEqual([]);
  expect(await outcome(cy.get(`/friends/${ana.id}`))).toBe('404 not_found');
});

test('a child has 100 friends at most, even when the last two are accepted at once', async () => {
  const [ana, ...eldest] = await strangers(stack, 22);
  const younger = eldest.flatMap(({ family }) => [1, 2, 3, 4].map(() => addChild(family)));
  const [late, ...others] = [...eldest, ...(await Promise.all(younger))];
  const requests = await Promise.all(others.slice(0, 101).map((other) => sentRequest(other, ana)));
  const answers = await Promise.all(requests.map((request) => answer(ana, request, 'accept')));
  expect(answers.filter((it) => it !== 'ok')).toEqual(['409 friend_limit']);
  expect(await idsOf(ana, '/friends')).toHaveLength(100);
  expect(await outcome(ask(ana, late))).toBe('409 friend_limit');
});

describe('handle search', () => {
  test('finds the exact handle however it is typed, and tells nothing more of the child', async () => {
    const [ana, ben] = await strangers(stack, 2);
    expect(await ok(search(ana, ` @${ben.handle.toUpperCase()} `))).toEqual({
      id: ben.id,
      nickname: ben.nickname,
      avatarColor: '#FF9DB5',
      avatarKind: null,
      relation: 'stranger',
    });
    expect(await outcome(search(ana, ben.handle.slice(0, -1)))).toBe('404 not_found');
  });

  test('answers alike for blocked, closed and unknown handles', async () => {
    const [ana, blocker, closed] = await strangers(stack, 3);
    await block(blocker, ana);
    await setSwitches(closed, { friendRequests: 'closed' });
    const unknown = (await search(ana, 'nobody_at_all')).body;
    for (const other of [blocker, closed]) {
      expect((await search(ana, other.handle)).body).toEqual(unknown);
      expect((await ask(ana, other)).body).toEqual(unknown);
    }
  });

  test("shares one daily limit with requests, across a family's children", async () => {
    const restart = async (settings) => {
      await stack.server.stop();
      await stack.server.start(settings);
    };
    await restart({ RATE_LIMIT_SCALE: '1' });
    onTestFinished(() => restart());
    const [ana, ben] = await strangers(stack, 2);
    for (let guess = 0; guess < 95; guess++)
      expect(await outcome(search(ana, `guess_${guess}`))).toBe('404 not_found');
    expect(await outcome(ask(await addChild(ana.family), ben))).toBe('429 rate_limited');
    expect(await outcome(ask(ben, ana))).toBe('ok');
  });
});
