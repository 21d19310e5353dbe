// The proofs that a parent brings from outside: an ID token, and a code from their mailbox.
import { randomUUID } from 'node:crypto';
import { ok } from '@storytelling/dev/families/caller';
import pWaitFor from 'p-wait-for';
import type { TestStack } from './stack';

/** A body for `/auth/sign-in`. */
export async function idTokenFor(
  stack: TestStack,
  { provider = 'google', sub = randomUUID(), email = `${sub}@example.com`, claims = {} } = {},
) {
  const { nonce } = await ok(stack.nobody.post<{ nonce: string }>('/auth/nonce'));
  const request = { provider, sub, email, nonce, claims };
  return {
    provider,
    ...(await ok(stack.standIns.post<{ idToken: string }>('/control/id-token', request))),
  };
}

/** The code that `ask` causes to be mailed to this address. */
export async function mailedCode(stack: TestStack, address: string, ask: () => Promise<unknown>) {
  const codes = async () =>
    (await stack.mailTo(address)).flatMap(({ text }) => /^\d{6}$/m.exec(text) ?? []);
  const before = (await codes()).length;
  await ask();
  await pWaitFor(async () => (await codes()).length > before);
  return (await codes())[0];
}

export function postForm(url: string, fields: Record<string, string>) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return fetch(url, {
    method: 'POST',
    headers,
    body: String(new URLSearchParams(fields)),
    redirect: 'manual',
  });
}

/** Does what a browser would on the provider's page. The function returned posts the result on. */
export async function answerAtProvider(url: string, answer = {}) {
  const page = await (await postForm(url, answer)).text();
  const fields = [...page.matchAll(/name="(\w+)" value="(.*?)"/g)].map(([, ...field]) => field);
  return () =>
    postForm(String(new URL(url).searchParams.get('redirect_uri')), Object.fromEntries(fields));
}
