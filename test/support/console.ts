// A moderator who uses the console as a browser would: pages, forms and a cookie.
import { randomUUID } from 'node:crypto';
import pWaitFor from 'p-wait-for';
import type { TestStack } from './stack';

export async function addStaff(stack: TestStack) {
  const email = `moderator-${randomUUID().slice(0, 8)}@example.com`;
  await stack.server.command('staff', 'add', email);
  return email;
}

export function consoleCode(stack: TestStack, email: string) {
  return pWaitFor(async () => {
    const mail = (await stack.mailTo(email)).find(({ subject }) => subject.includes('code'));
    return !!mail && pWaitFor.resolveWith(mail.text.match(/\b\d{6}\b/)[0]);
  });
}

export class ConsoleVisitor {
  cookie = '';

  constructor(
    readonly url: string,
    readonly email = '',
  ) {}

  async open(path: string, form?: Record<string, string>, origin = this.url) {
    const response = await fetch(this.url + path, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: { cookie: this.cookie, ...(origin && { origin }) },
      redirect: 'manual',
    });
    const { status, headers } = response;
    this.cookie = headers.get('set-cookie')?.split(';')[0] ?? this.cookie;
    return { status, headers, html: await response.text() };
  }

  /** The path of the case that a list shows with this text, on any of its pages. */
  async find(text: string, list = '/', query = '') {
    const { html } = await this.open(list + query);
    const line = html.split('<li>').find((line, index) => index > 0 && line.includes(text));
    const next = html.match(/\?cursor=[^"]+/)?.[0];
    return line?.match(/\/cases\/[^"]+/)[0] ?? (next && this.find(text, list, next));
  }

  /** Opens a case, and returns a function that presses one of that page's buttons. */
  async look(text: string, list?: string) {
    const path = await this.find(text, list);
    if (!path) throw new Error(`The console lists no case with "${text}".`);
    const { html } = await this.open(path);
    const seen = html.match(/name="seen" value="([^"]+)"/)[1];
    return { path, html, press: (action: string) => this.open(path, { action, seen }) };
  }

  async rule(action: string, text: string, list?: string) {
    const { status } = await (await this.look(text, list)).press(action);
    if (status !== 303) throw new Error(`The console answered ${status} to ${action}.`);
  }
}

export async function newModerator(stack: TestStack) {
  const email = await addStaff(stack);
  const moderator = new ConsoleVisitor(stack.consoleUrl, email);
  await moderator.open('/sign-in', { email });
  await moderator.open('/sign-in/code', { email, code: await consoleCode(stack, email) });
  return moderator;
}
