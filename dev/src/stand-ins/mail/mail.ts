// The stand-in mail server: real SMTP in, an inbox page and `/control/mail` out.
import { once } from 'node:events';
import { callbackify } from 'node:util';
import { Hono } from 'hono';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import type { StandIn, Surroundings } from '../stand-in';
import { inboxPage, type Letter } from './inbox-page';

const MOST_KEPT = 5000;

export async function startMailStandIn(
  { url, outages }: Surroundings,
  host: string,
  port: number,
): Promise<StandIn & { stop: () => Promise<void> }> {
  const letters: Letter[] = [];

  async function receive(
    stream: SMTPServerDataStream,
    { envelope }: SMTPServerSession,
  ): Promise<void> {
    // The parser is slow to load, so it waits for the first letter.
    const { simpleParser } = await import('mailparser');
    const { subject = '', text = '' } = await simpleParser(stream);
    for (const { address } of envelope.rcptTo) {
      letters.unshift({ to: address.toLowerCase(), subject, text, receivedAt: new Date() });
    }
    letters.splice(MOST_KEPT);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, done) => {
      const unavailable = Object.assign(new Error('Try again later'), { responseCode: 421 });
      void outages.admits('mail').then((admitted) => done(admitted ? null : unavailable));
    },
    onData: callbackify(receive),
  });
  // A client that hangs up is reported as an error of the whole server.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, host), 'listening');

  const sentTo = (address = ''): Letter[] =>
    letters.filter(({ to }) => !address || to === address.trim().toLowerCase());

  return {
    routes: new Hono()
      .get('/inbox', (c) => c.html(inboxPage(sentTo(c.req.query('to')))))
      .get('/control/mail', (c) => c.json({ items: sentTo(c.req.query('to')) })),
    settings: {
      SMTP_URL: `smtp://${new URL(url).hostname}:${port}`,
      MAIL_FROM: 'Children Storytelling <hello@example.com>',
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
