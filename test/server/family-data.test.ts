import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Caller, ok } from '@storytelling/dev/families/caller';
import { addChild, befriend, newChild, newFamily, signIn } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { idTokenFor, mailedCode, postForm } from '../support/proofs';
import { stackForFile } from '../support/server';

const stack = await stackForFile({
  settings: {
    OPERATOR_NAME: 'Tales & Co',
    SUPPORT_EMAIL: 'help@example.com',
    OUTSIDE_PAINTER_NAME: 'Brush AI',
  },
});

/** A child with a picture, a friend, a like and a comment, whose every text holds `mark`. */
async function busyChild(mark) {
  const child = await newChild(stack, { nickname: mark, handle: mark });
  const friend = await newChild(stack, { nickname: 'Leo' });
  await befriend(child, friend);
  const story = await writeStory(child, {
    title: `../<b>${mark}</b>`,
    pages: [`A fox called ${mark}ina sailed across the sea.`],
    characters: [{ name: `${mark}ina`, age: 7, emotion: 'brave' }],
  });
  const picture = await story.illustrate();
  await story.publish();
  const friendsStory = await (await writeStory(friend)).publish();
  await ok(child.put(`${friendsStory.path}/like`));
  await ok(child.post(`${friendsStory.path}/comments`, { id: randomUUID(), text: `So ${mark}!` }));
  return { child, friend, story, picture, friendsStory };
}

async function tracesOf(marks) {
  const traces = [];
  for (const name of await readdir(stack.dataDir, { recursive: true })) {
    if (name.startsWith('backups')) continue;
    const bytes = await readFile(join(stack.dataDir, name)).catch(() => '');
    traces.push(
      ...marks
        .filter((mark) => name.includes(mark) || bytes.includes(mark))
        .map((mark) => `${mark} in ${name}`),
    );
  }
  return traces;
}

describe('the export', () => {
  test("holds readable stories, JSON and PNGs, and nothing of another family's", async () => {
    const { child, friend, picture, friendsStory } = await busyChild('zephyrling');
    const files = unzipSync(await ok(child.family.parent.get('/account/export')));
    const folder = 'stories by zephyrling/01 b zephyrling b';
    expect(Object.keys(files)).toEqual([
      'index.html',
      'account.json',
      `${folder}/story.html`,
      `${folder}/story.json`,
      `${folder}/${picture.id}.png`,
    ]);
    const [index, account, page, story, png] = Object.values(files).map((file) => strFromU8(file));

    expect(index).toContain(`href="${folder}/story.html"`);
    expect(page).toContain('../&lt;b&gt;zephyrling');
    expect(page).toContain('A fox called zephyrlingina sailed');
    expect(page).toContain(`src="${picture.id}.png"`);
    expect(png.slice(1, 4)).toBe('PNG');
    expect(JSON.parse(story)).toMatchObject({
      status: 'approved',
      characters: [{ age: 7 }],
      illustrations: [{ id: picture.id }],
    });
    expect(JSON.parse(account)).toMatchObject({
      account: { email: child.family.email },
      subscription: { status: 'active' },
      children: [
        {
          handle: 'zephyrling',
          friends: [{ nickname: 'Leo' }],
          likes: [{ storyId: friendsStory.id }],
          comments: [{ text: 'So zephyrling!' }],
        },
      ],
    });
    expect(account).not.toMatch(new RegExp(`argon2|${friend.handle}|${friend.family.email}`));
  });

  test('can be fetched once through a link that needs no header', async () => {
    const { path } = await ok((await newFamily(stack)).parent.post('/account/export/link'));
    expect(Object.keys(unzipSync(await ok(stack.nobody.get(path))))).toContain('account.json');
    expect((await stack.nobody.get(path)).status).toBe(404);
  });
});

describe('deletion', () => {
  test.each([
    ['child', 'quillowen', ({ id }) => `/children/${id}`],
    ['account', 'marzipanda', () => '/account'],
  ])('of the %s leaves no trace, and tells the tablets', async (kind, mark, pathOf) => {
    const { child, friend, story, picture, friendsStory } = await busyChild(mark);
    const sibling = await addChild(child.family);
    const marks = [mark, picture.id, ...(kind === 'account' ? [child.family.email] : [])];
    expect((await tracesOf(marks)).length).toBeGreaterThanOrEqual(marks.length);

    await ok(child.family.parent.delete(pathOf(child)));
    expect((await child.get('/friends')).body).toMatchObject({
      status: 410,
      code: `${kind}_deleted`,
    });
    expect((await sibling.get('/friends')).status).toBe(kind === 'child' ? 200 : 410);
    expect((await friend.get(story.path)).status).toBe(404);
    expect(await ok(friend.get('/friends'))).toEqual({ items: [] });
    expect(await ok(friend.get(friendsStory.path))).toMatchObject({ likeCount: 0 });
    await expect.poll(() => tracesOf(marks), { timeout: 60_000, interval: 250 }).toEqual([]);
  });

  test("revokes Apple's token once Apple is back, and warns that billing goes on", async () => {
    const family = await newFamily(stack, { provider: 'apple' });
    const liveTokens = async () =>
      (await ok(stack.standIns.get(`/control/apple-tokens?sub=${family.sub}`))).live;
    const { token } = await ok(stack.nobody.post('/auth/sign-in', await idTokenFor(stack, family)));
    await expect.poll(liveTokens).toBe(1);

    const recover = await stack.outage('apple', 'fail');
    await ok(family.parent.delete('/account'));
    await expect
      .poll(() => stack.mailTo(family.email))
      .toMatchObject([{ text: expect.stringContaining('go on billing') }]);
    await recover();
    await expect.poll(liveTokens).toBe(0);

    expect((await signIn(stack, family)).account.needsSetup).toBe(true);
    expect((await new Caller(stack.url, token).get('/children')).status).toBe(410);
  });

  test('from the public page takes the mailed code', async () => {
    const { email, device } = await newFamily(stack);
    const submit = async (fields) => (await postForm(`${stack.url}/delete-account`, fields)).text();
    expect(await submit({ email: '"><script>' })).toContain('value="&quot;&gt;&lt;script&gt;"');
    const code = await mailedCode(stack, email, () => submit({ email: email.toUpperCase() }));
    expect(await submit({ email, code: 'wrong' })).toContain('That code is wrong');
    expect((await device.get('/children')).status).toBe(200);
    expect(await submit({ email, code })).toContain('Your account has been deleted');
    expect((await device.get('/children')).status).toBe(410);
  });
});

test("the public pages are filled from the operator's settings", async () => {
  for (const path of ['/privacy', '/terms', '/support']) {
    expect(String(await ok(stack.nobody.get(path)))).toMatch(
      /Tales &amp; Co.*mailto:help@example.com/,
    );
  }
  expect(String(await ok(stack.nobody.get('/privacy')))).toContain('are sent to Brush AI');
  expect(await ok(stack.nobody.get('/account/notice'))).toMatchObject({
    outsidePainter: 'Brush AI',
  });
});
