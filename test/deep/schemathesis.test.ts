import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ok } from '@storytelling/dev/families/caller';
import { befriend, newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import which from 'which';
import { stackForFile } from '../support/server';

const stack = await stackForFile();

// These would end the caller's session, or remove what the other routes are tried on.
const leftOut = [
  'POST /auth/sign-out',
  'POST /parent/lock',
  'DELETE /account',
  'DELETE /account/devices/{id}',
  'DELETE /children/{id}',
  'DELETE /stories/{id}',
  'DELETE /parent/stories/{id}',
];

/** Random ids would all be 404s, so routes about a story or a child get real ones. */
async function livedInFamily() {
  const [child, friend] = [await newChild(stack), await newChild(stack)];
  await befriend(child, friend);
  await (await writeStory(friend)).publish('everyone');
  await (await writeStory(child)).submit();
  const story = await writeStory(child, {
    characters: [{ name: 'Pip', age: 7, emotion: 'brave' }],
  });
  const picture = await story.illustrate();
  await story.publish('everyone');
  await ok(child.post(`${story.path}/comments`, { id: randomUUID(), text: 'My best one' }));

  const ids = {
    '^(/parent)?/stories/': story.id,
    '^(/parent)?/children/': child.id,
    '^/illustrations/': picture.id,
  };
  const config = [
    ...leftOut.map((name) => `include-name = "${name}"\nenabled = false`),
    ...Object.entries(ids).map(
      ([paths, id]) =>
        `include-path-regex = "${paths}"\nparameters = { "path.id" = "${id}", "path.pageId" = "${story.pageIds[0]}" }`,
    ),
  ];
  await writeFile(
    join(stack.dataDir, 'schemathesis.toml'),
    config.map((rule) => `[[operations]]\n${rule}\n`),
  );
  return { nobody: stack.nobody, device: child.family.device, child, parent: child.family.parent };
}

test.for(['nobody', 'device', 'child', 'parent'] as const)(
  'Schemathesis, calling as %s, finds no 5xx and no reply outside the schema',
  { timeout: 30 * 60_000 },
  async (who, { skip }) => {
    skip(!(await which('schemathesis', { nothrow: true })), 'needs: pip install schemathesis');
    const caller = (await livedInFamily())[who];
    const options = [
      '--checks=not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance',
      '--phases=coverage,fuzzing',
      '--max-examples=30',
      '--seed=1',
      '--suppress-health-check=all',
      ...Object.entries(caller.headers).map(([name, value]) => `--header=${name}: ${value}`),
    ];
    const { failed, all } = await execa({
      cwd: stack.dataDir,
      reject: false,
      all: true,
    })`schemathesis run ${stack.url}/openapi.json ${options}`;
    console.log(failed ? all : all.slice(all.indexOf('Test cases:')));
    expect(failed).toBe(false);
    if (who !== 'nobody') await ok(caller.get('/children'));
  },
);
