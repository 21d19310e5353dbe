import { randomUUID } from 'node:crypto';
import { ok } from '@storytelling/dev/families/caller';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { expect, onTestFinished, test } from 'vitest';
import { databaseIn, inDatabase } from '../support/database';
import { stackForFile } from '../support/server';

const stack = await stackForFile({ settings: { NOTICE_DELAY_SECONDS: '0' } });

const subjectsOf =
  ({ email }) =>
  async () =>
    (await stack.mailTo(email)).map(({ subject }) => subject);
const pushedTo = (token) => async () =>
  (await ok(stack.standIns.get(`/control/push?to=${token}`))).items;
const pushOn = async ({ family }) =>
  (await ok(family.parent.get('/account/devices'))).items[0].pushOn;
const submitStory = async (child) => (await writeStory(child)).submit();

async function enrol({ parent }, name = randomUUID()) {
  const token = `ExponentPushToken[${name}]`;
  await ok(parent.put('/account/push', { token }));
  return token;
}

/** All notices so far: mail leaves in order, so none is still to come before this one arrives. */
async function noticesUntilNow(family) {
  await ok(family.parent.put('/parent/pin', { pin: family.pin }));
  await expect.poll(subjectsOf(family)).toContain('Your parent PIN was changed');
  return (await subjectsOf(family)()).filter((subject) => subject.includes('waiting'));
}

test("a waiting story is announced by mail and push, without the child's name or words", async () => {
  const child = await newChild(stack);
  const token = await enrol(child.family);
  await submitStory(child);
  await expect.poll(subjectsOf(child.family)).toEqual(['1 story is waiting for you']);
  await expect.poll(pushedTo(token)).toMatchObject([{ title: '1 story is waiting for you' }]);
  expect(
    JSON.stringify([await stack.mailTo(child.family.email), await pushedTo(token)()]),
  ).not.toMatch(/Mia|Pip|forest/);

  await submitStory(child);
  await submitStory(child);
  expect(await noticesUntilNow(child.family), 'the rest wait for the next batch').toHaveLength(1);
});

test('a waiting friend request and a waiting comment are announced too', async () => {
  const [asker, commenter, author] = [
    await newChild(stack),
    await newChild(stack),
    await newChild(stack),
  ];
  const story = await (await writeStory(author)).publish('everyone');
  await ok(asker.post('/friend-requests', { handle: author.handle }));
  await ok(commenter.post(`${story.path}/comments`, { id: randomUUID(), text: 'Lovely!' }));
  await expect.poll(subjectsOf(asker.family)).toEqual(['1 friend request is waiting for you']);
  await expect.poll(subjectsOf(commenter.family)).toEqual(['1 comment is waiting for you']);
});

test('the switch stops notices by mail, but neither push nor mail about the PIN', async () => {
  const child = await newChild(stack);
  const token = await enrol(child.family);
  await ok(child.family.parent.patch('/account', { noticesByMail: false }));
  await submitStory(child);
  await expect.poll(pushedTo(token)).toHaveLength(1);
  expect(await noticesUntilNow(child.family)).toEqual([]);
});

test('a push address is dropped when its app is gone, or another family enrols it', async () => {
  const [gone, earlier, later] = [
    await newChild(stack),
    await newChild(stack),
    await newChild(stack),
  ];

  await enrol(gone.family, 'gone');
  await submitStory(gone);
  await enrol(earlier.family, 'hand-me-down');
  await enrol(later.family, 'hand-me-down');
  await expect
    .poll(() => Promise.all([gone, earlier, later].map(pushOn)))
    .toEqual([false, false, true]);
});

test('a push address is dropped when the later receipt says that its app is gone', async () => {
  const child = await newChild(stack);
  await enrol(child.family, 'gone-later');
  await submitStory(child);
  const afterTheWait = () => {
    inDatabase(databaseIn(stack.dataDir), (db) =>
      db.exec("UPDATE jobs SET run_at = 0 WHERE kind = 'check_push_receipts'"),
    );
    return pushOn(child);
  };
  await expect.poll(afterTheWait).toBe(false);
});

test.each(['fail', 'hang'])(
  'mail outlasts a crash and a mail server that would %s, which delays nothing else',
  async (mode) => {
    const child = await newChild(stack);
    const token = await enrol(child.family);
    const recover = await stack.outage('mail', mode);
    onTestFinished(recover);
    await submitStory(child);
    await expect.poll(pushedTo(token)).not.toEqual([]);
    expect(await subjectsOf(child.family)()).toEqual([]);

    await stack.server.stop('SIGKILL');
    await stack.server.start();
    await recover();
    await expect.poll(subjectsOf(child.family)).toEqual(['1 story is waiting for you']);
  },
);
