// Apple's token endpoints: a one-use code becomes a refresh token, which deletion revokes.
import { randomUUID, type KeyObject } from 'node:crypto';
import { Hono } from 'hono';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import { PROVIDERS } from './issuer';

export const TEAM_ID = 'STANDIN001';

type Grant = { sub: string; clientId: string; code?: string; refreshToken?: string };

const form = z.object({
  client_id: z.string(),
  client_secret: z.string(),
  code: z.string().default(''),
  token: z.string().default(''),
});

export class AppleGrants {
  private grants: Grant[] = [];

  constructor(private readonly clientKey: KeyObject) {}

  grantCode(sub: string, clientId: string): string {
    const code = randomUUID();
    this.grants.push({ sub, clientId, code });
    return code;
  }

  liveTokens(sub: string): number {
    return this.grants.filter((grant) => grant.sub === sub && grant.refreshToken).length;
  }

  routes(): Hono {
    return new Hono()
      .use('/auth/*', async (c, next) => {
        const { client_id, client_secret } = form.parse(await c.req.parseBody());
        const expected = { issuer: TEAM_ID, subject: client_id, audience: PROVIDERS.apple.issuer };
        const client = await jwtVerify(client_secret, this.clientKey, expected).catch(() => null);
        return client ? next() : c.json({ error: 'invalid_client' }, 400);
      })
      .post('/auth/token', async (c) => {
        const { client_id, code } = form.parse(await c.req.parseBody());
        const grant = this.grants.find((each) => each.code === code && each.clientId === client_id);
        if (!grant) return c.json({ error: 'invalid_grant' }, 400);
        grant.code = undefined;
        grant.refreshToken = randomUUID();
        return c.json({
          access_token: randomUUID(),
          token_type: 'Bearer',
          expires_in: 3600,
          refresh_token: grant.refreshToken,
        });
      })
      .post('/auth/revoke', async (c) => {
        const { client_id, token } = form.parse(await c.req.parseBody());
        this.grants = this.grants.filter(
          (grant) => grant.refreshToken !== token || grant.clientId !== client_id,
        );
        return c.body(null, 200);
      });
  }
}
