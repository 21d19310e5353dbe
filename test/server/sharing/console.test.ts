import { ok } from '@storytelling/dev/families/caller';
import { newChild } from '@storytelling/dev/families/family';
import { describe, expect, test } from 'vitest';
import { addStaff, consoleCode, ConsoleVisitor, newModerator } from '../../support/console';
import { databaseIn, inDatabase } from '../../support/database';
import { stackForFile } from '../../support/server';
import { canRead, report, shared, strangers, visibleComment } from './actions';

const stack = await stackForFile();
const moderator = await newModerator(stack);
const [author, reporter, reader] = await strangers(stack, 3);

async function reportedStory() {
  const story = await shared(author);
  const picture = await story.illustrate();
  await story.publish('everyone');
  await ok(report(reporter, 'story', story));
  const page = await moderator.look(story.title);
  return { story, ...page, picturePath: `${page.path}/pictures/${picture.id}` };
}

const first = await reportedStory();

describe('signing in', () => {
  const destination = async (visit) => (await visit).headers.get('location');

  test('is needed for every page, picture and form', async () => {
    const visitor = new ConsoleVisitor(stack.consoleUrl);
    for (const path of ['/', '/decided', '/suspended', '/audit', first.path, first.picturePath])
      expect(await destination(visitor.open(path))).toBe('/sign-in');
    expect(await destination(visitor.open(first.path, { action: 'remove', seen: 'open-1' }))).toBe(
      '/sign-in',
    );
    expect(await canRead(reader, first.story)).toBe(true);
  });

  test('takes the mailed code once, and does not tell who is on the staff', async () => {
    const [email, outsider] = [await addStaff(stack), 'outsider@example.com'];
    const visitor = new ConsoleVisitor(stack.consoleUrl);
    const forOutsider = await visitor.open('/sign-in', { email: outsider });
    const forStaff = await visitor.open('/sign-in', { email: ` ${email.toUpperCase()} ` });
    expect(forOutsider.html.replaceAll(outsider, email)).toBe(forStaff.html);
    const code = await consoleCode(stack, email);
    expect(await stack.mailTo(outsider)).toEqual([]);

    const enter = (code) => visitor.open('/sign-in/code', { email, code });
    expect((await enter('12')).status).toBe(422);
    expect((await enter(code)).headers.get('set-cookie')).toContain('HttpOnly');
    expect((await enter(code)).status).toBe(422);
    expect((await visitor.open('/')).status).toBe(200);
  });

  test.each([
    ['signing out', (visitor) => visitor.open('/sign-out', {})],
    ['leaving the staff', (visitor) => stack.server.command('staff', 'remove', visitor.email)],
  ])('ends with %s', async (_, end) => {
    const visitor = await newModerator(stack);
    expect(await stack.server.command('staff', 'list')).toContain(visitor.email);
    const { cookie } = visitor;
    await end(visitor);
    visitor.cookie = cookie;
    expect(await destination(visitor.open('/'))).toBe('/sign-in');
  });
});

test("a form from another origin, even this host's other port, does nothing", async () => {
  for (const origin of [stack.url, 'https://example.com', 'null', '']) {
    const { status } = await moderator.open(
      first.path,
      { action: 'remove', seen: 'open-1' },
      origin,
    );
    expect(status).toBe(403);
  }
  expect(await canRead(reader, first.story)).toBe(true);
});

test('the staff are mailed that something waits, without its words', async () => {
  const waiting = async () =>
    (await stack.mailTo(moderator.email)).find(({ subject }) => subject.includes('waiting'));
  await expect.poll(waiting).toMatchObject({ text: expect.stringContaining(stack.consoleUrl) });
  expect(JSON.stringify(await waiting())).not.toContain(first.story.title);
});

test('a ruling on a page that is out of date is refused, and the audit log has the one that held', async () => {
  const { story, path, press } = await reportedStory();
  const colleague = await newModerator(stack);
  await colleague.rule('remove', story.title);
  expect((await press('restore')).status).toBe(409);
  expect(await canRead(reader, story)).toBe(false);
  const entries = (await moderator.open('/audit')).html
    .split('<tr>')
    .filter((row) => row.includes(path));
  expect(entries[0]).toMatch(new RegExp(`${colleague.email}.*Removed`));
  expect(entries.join()).not.toContain('Restored');
});

test('markup in any field stays text, and no mail repeats it', async () => {
  const markup = '"><script>x</script>';
  const child = await newChild(stack, { nickname: markup });
  const characters = [{ name: markup, age: 7, emotion: 'silly', trait: markup }];
  const story = await shared(child, 'everyone', {
    title: `${markup}!`,
    pages: [markup],
    characters,
  });
  const written = await visibleComment(child, story, `${markup}?`);
  for (const [kind, target] of Object.entries({ comment: written, story, profile: child }))
    await ok(report(reporter, kind, target));

  const escaped = '&quot;&gt;&lt;script&gt;x&lt;/script&gt;';
  expect((await moderator.open('/')).html).not.toContain('<script');
  for (const ending of ['!', '?', '<']) {
    const { html, press } = await moderator.look(escaped + ending);
    expect(html).toContain(escaped);
    expect(html).not.toContain('<script');
    await press('remove');
  }
  const outcomes = async () =>
    (await stack.mailTo(child.family.email)).filter(({ text }) => text.includes('moderator'));
  await expect.poll(outcomes).toHaveLength(3);
  expect(JSON.stringify(await stack.mailTo(child.family.email))).not.toContain('script');
});

test('a snapshot outlasts editing and deletion, shows nothing newer, and is gone in 28 days', async () => {
  const { story, path, picturePath } = await reportedStory();
  await story.edit({ [`page/${story.pageIds[0]}`]: 'Private new words' });
  const unreported = await story.paint();
  expect((await moderator.open(path)).html).not.toContain('Private new words');
  expect((await moderator.open(`${path}/pictures/${unreported.id}`)).status).toBe(404);

  await ok(author.delete(story.path));
  expect((await moderator.open(path)).html).toContain('found a golden key');
  expect((await moderator.open(picturePath)).headers.get('content-type')).toBe('image/webp');

  await stack.server.stop();
  inDatabase(databaseIn(stack.dataDir), (db) =>
    db.exec(`UPDATE snapshots SET taken_at = taken_at - 28 * 86400000;
             UPDATE snapshot_pictures SET taken_at = taken_at - 28 * 86400000;
             UPDATE schedules SET last_at = 0 WHERE name = 'forget_old_snapshots'`),
  );
  await stack.server.start();
  await expect.poll(async () => (await moderator.open(path)).html).toContain('no longer kept');
  expect((await moderator.open(picturePath)).status).toBe(404);
});
