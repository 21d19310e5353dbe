import { randomUUID } from 'node:crypto';
import { Caller, ok } from '@storytelling/dev/families/caller';
import { addChild, newChild } from '@storytelling/dev/families/family';
import { expect, test } from 'vitest';
import { stackForFile } from '../support/server';

const stack = await stackForFile();
type Paths = Record<string, Record<string, { 'x-caller': string }>>;
const { paths } = await ok(stack.nobody.get<{ paths: Paths }>('/openapi.json'));
const routes = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { 'x-caller': needs }]) => ({
    method: method.toUpperCase(),
    path,
    needs,
  })),
);

async function household() {
  const child = await newChild(stack);
  const deletedChild = await addChild(child.family);
  await ok(child.family.parent.delete(`/children/${deletedChild.id}`));
  return { child, deletedChild, ...child.family };
}

let home = await household();
const neighbour = await newChild(stack);
const ofDeletedAccount = await newChild(stack);
await ok(ofDeletedAccount.family.parent.delete('/account'));
const signedOut = await newChild(stack);
await ok(signedOut.family.parent.post('/auth/sign-out'));

const admitted = 'admitted';
const refusals = [
  '401 unauthorized',
  '403 child_required',
  '403 parent_required',
  '410 child_deleted',
  '410 account_deleted',
] as const;
const [badToken, needsChild, needsParent, childGone, accountGone] = refusals;
const always = (answer: string) => ({ device: answer, child: answer, parent: answer });

/** Each kind of caller, and what a route of each declared authority must answer them. */
function grid(): Record<string, [Caller, Record<string, string>]> {
  const { child, deletedChild, device, parent } = home;
  const asDevice = { device: admitted, child: needsChild, parent: needsParent };
  const [header, , signature] = String(device.token).split('.');
  const altered = [header, neighbour.token?.split('.')[1], signature].join('.');
  return {
    nobody: [stack.nobody, always(badToken)],
    'an altered token': [new Caller(stack.url, altered, neighbour.id), always(badToken)],
    'a signed-out tablet': [signedOut, always(badToken)],
    "a signed-out tablet's parent": [signedOut.family.parent, always(badToken)],
    'a deleted account': [ofDeletedAccount, always(accountGone)],
    'a tablet': [device, asDevice],
    "a tablet naming another family's child": [
      new Caller(stack.url, device.token, neighbour.id),
      asDevice,
    ],
    'a deleted child': [deletedChild, { ...asDevice, child: childGone }],
    'a child': [child, { ...asDevice, child: admitted }],
    'a parent': [parent, { ...asDevice, parent: admitted }],
  };
}

test.for(routes)('$method $path admits exactly: $needs', async ({ method, path, needs }) => {
  for (const who of Object.keys(grid())) {
    const [{ headers }, expected] = grid()[who] ?? expect.unreachable();
    const url = stack.url + path.replaceAll(/{\w+}/g, () => randomUUID());
    const reply = await fetch(url, { method, headers, redirect: 'manual' });
    const answer = `${reply.status} ${/"code":"(\w+)"/.exec(await reply.text())?.[1]}`;
    expect(refusals.find((refusal) => refusal === answer) ?? admitted, who).toBe(
      expected[needs] ?? admitted,
    );
    expect(reply.status, who).toBeLessThan(500);

    // Some routes sign out, lock or delete whoever they admit.
    if (method !== 'GET' && reply.ok && (await home.parent.get('/children')).status !== 200) {
      home = await household();
    }
  }
});

test('only signing in, notices, links that carry a pass and operations are open to anyone', () => {
  const open = routes.filter(({ needs }) => needs === 'anyone').map(({ path }) => path);
  const meantToBeOpen =
    /^\/(auth\/|pictures\/|exports\/|account\/notice$|health$|openapi\.json$|ws$)|\/notifications\b/;
  expect(open.filter((path) => !meantToBeOpen.test(path))).toEqual([]);
});
