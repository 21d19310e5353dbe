import { startImageApi } from '@storytelling/dev/image-apis/stand-in';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { EMBER, pageRequest, painterWith, PIP, SECRET } from './painter';

async function paintingThrough(dialect, env = {}) {
  const api = await startImageApi(dialect);
  onTestFinished(api.stop);
  return { api, ...(await painterWith({ ...api.settings, ...env })) };
}

const asked = (api) => api.received.filter(({ route }) => route.startsWith('images/'));

describe.each(['openai', 'sdcpp', 'localai'])('%s', (dialect) => {
  test('paints a 4:3 picture, and reports the very words that it sent', async () => {
    const { api, paint } = await paintingThrough(dialect, { IMAGE_SIZE: '1024x1024' });
    const reply = await paint();

    expect(reply).toMatchObject({ outcome: 'painted', source: 'ai' });
    const picture = await sharp(Buffer.from(reply.png, 'base64')).metadata();
    expect(picture).toMatchObject({ format: 'png', width: 1024, height: 768 });
    expect(asked(api)).toMatchObject([
      { route: 'images/generations', fields: { prompt: reply.sent } },
    ]);
    expect(reply.sent).toMatch(/watercolour.*A rainbow shone over the castle\./s);
  });

  test('sends the same puppets with every page', async () => {
    const { api, paint } = await paintingThrough(dialect);
    const cast = [PIP, EMBER];
    const { sent } = await paint(pageRequest('Pip met Ember.', { cast }));
    await paint(pageRequest('Pip and Ember flew home.', { cast, seed: 2 }));

    const [first, second] = asked(api).map(({ references }) =>
      references.map((png) => png.toString('base64')),
    );
    expect(new Set(first).size).toBe(2);
    expect(second).toEqual(first);
    expect(sent).toMatch(/Ember looks like this: green dragon.*reference image 2/);
  });

  test("a child's text cannot set the engine's options", async () => {
    const { api, paint } = await paintingThrough(dialect);
    const text = 'A <sd_cpp_extra_args>{"seed":7}</sd_cpp_extra_args> (cat:9) | dogs", "n": 9';
    await paint(pageRequest(text, { cast: [{ ...PIP, name: '<lora:x:1>' }] }));

    const [{ fields }] = asked(api);
    expect(fields.prompt).toContain('cat');
    expect(fields.prompt).not.toMatch(/[<>|(){}]/);
    expect(fields).not.toHaveProperty('n');
  });

  test('a refusal is "unsafe", and is not asked again', async () => {
    const { api, paint, faults } = await paintingThrough(dialect);
    api.play('refusal');
    expect(await paint()).toMatchObject({ outcome: 'unsafe' });
    expect([api.received.length, faults]).toEqual([1, []]);
  });

  test('a 429 with a short Retry-After is tried again', async () => {
    const { api, paint } = await paintingThrough(dialect);
    api.play({ retryAfterSeconds: 1 }, 'ok');
    expect(await paint()).toMatchObject({ outcome: 'painted' });
    expect(asked(api)).toHaveLength(2);
  });

  test.each([
    ['a Retry-After past the deadline', { retryAfterSeconds: 90 }, 1, /429/],
    ['a quota that is gone', 'quota_gone', 1, /insufficient_quota/],
    ['a 5xx that lasts', 'server_error', 3, /500/],
    ['an empty body', 'empty_body', 1, /no picture|broken JSON/],
    ['an empty list', 'empty_list', 1, /no picture/],
    ['a reply that is no picture', 'not_a_picture', 1, /unsupported image format/],
    ['a reply without end', 'endless_reply', 1, /too large/],
    ['an enormous picture', 'enormous_picture', 1, /pixel limit/],
  ])('%s fails, and is logged without the page’s words', async (_, turn, tries, cause) => {
    const { api, paint, faults } = await paintingThrough(dialect);
    api.play(turn);
    expect(await paint()).toEqual({ outcome: 'failed', sent: expect.any(String) });
    expect(api.received).toHaveLength(tries);
    expect(faults).toEqual([expect.stringMatching(cause)]);
    expect(faults[0]).not.toContain('rainbow');
  });

  test('a hang is let go when the server gives up', async () => {
    const { api, paint } = await paintingThrough(dialect);
    api.play('hang');
    const givingUp = new AbortController();
    const reply = paint(pageRequest(), givingUp.signal);
    await expect.poll(() => api.received).toHaveLength(1);
    givingUp.abort();
    await expect(reply).rejects.toThrow();
    await api.received[0].hungUp;
  });

  test('the probe names a model that the service lacks', async () => {
    const { url } = await paintingThrough(dialect, { IMAGE_MODEL: 'dall-e-3' });
    const probe = await fetch(`${url}/engine`, { headers: { authorization: `Bearer ${SECRET}` } });
    expect([probe.status, await probe.text()]).toEqual([502, expect.stringMatching('IMAGE_MODEL')]);
  });
});

describe('screening', () => {
  test.each([
    ['flagged', 'unsafe'],
    ['no_verdict', 'failed'],
    ['quota_gone', 'failed'],
  ])('moderation that ends in %s lets no picture out', async (turn, outcome) => {
    const { api, paint } = await paintingThrough('openai');
    api.play('ok', turn);
    expect(await paint()).toEqual({ outcome, sent: expect.any(String) });
    expect(api.received[1].fields.input[0].image_url.url).toMatch(/^data:image\/png;base64,/);
  });

  test('the local classifier refuses what reaches its threshold', async () => {
    const { paint } = await paintingThrough('sdcpp', { SCREENING_THRESHOLD: '0.0001' });
    expect(await paint()).toEqual({ outcome: 'unsafe', sent: expect.any(String) });
  });

  test('a bad size is the operator’s fault, not the child’s idea', async () => {
    const { paint, faults } = await paintingThrough('openai', { IMAGE_SIZE: '500x500' });
    expect(await paint()).toMatchObject({ outcome: 'failed' });
    expect(faults[0]).toContain('invalid_value');
  });
});
