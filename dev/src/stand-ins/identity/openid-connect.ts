// What both providers serve alike: discovery, published keys and the authorization page.
import { Hono } from 'hono';
import { z } from 'zod';
import type { Surroundings } from '../stand-in';
import { PROVIDERS, type Issuer } from './issuer';
import type { Parents } from './parents';
import { formPostPage, signInPage } from './sign-in-page';

const CANCELLED = { google: 'access_denied', apple: 'user_cancelled_authorize' };

const answer = z.object({
  sub: z.string().default(''),
  email: z.string().default(''),
  cancel: z.string().optional(),
});

export function openIdConnectRoutes(
  { url }: Surroundings,
  issuer: Issuer,
  parents: Parents,
  grantCode?: (sub: string, clientId: string) => string,
): Hono {
  const { provider } = issuer;
  const authorization = z.object({
    client_id: z.literal(PROVIDERS[provider].webClientId),
    response_type: z.literal(grantCode ? 'code id_token' : 'id_token'),
    response_mode: z.literal('form_post'),
    redirect_uri: z.url({ protocol: /^https?$/ }),
    state: z.string(),
    nonce: z.string(),
  });

  return new Hono()
    .get('/.well-known/openid-configuration', (c) =>
      c.json({
        issuer: PROVIDERS[provider].issuer,
        authorization_endpoint: `${url}/${provider}/authorize`,
        token_endpoint: `${url}/${provider}/auth/token`,
        revocation_endpoint: `${url}/${provider}/auth/revoke`,
        jwks_uri: `${url}/${provider}/keys`,
      }),
    )
    .get('/keys', async (c) =>
      c.json({ keys: await issuer.publishedKeys() }, 200, {
        'cache-control': 'public, max-age=21600',
      }),
    )
    .get('/authorize', (c) => {
      authorization.parse(c.req.query());
      return c.html(signInPage(provider, parents.offered()));
    })
    .post('/authorize', async (c) => {
      const request = authorization.parse(c.req.query());
      const { sub, email, cancel } = answer.parse(await c.req.parseBody());
      const reply = (fields: Record<string, string>): Response | Promise<Response> =>
        c.html(formPostPage(provider, request.redirect_uri, { state: request.state, ...fields }));
      if (cancel) return reply({ error: CANCELLED[provider] });

      const parent = parents.find(sub) ?? parents.withEmail(provider, email);
      return reply({
        id_token: await issuer.sign({ sub: parent.id, email: parent.email, nonce: request.nonce }),
        ...(grantCode && { code: grantCode(parent.id, request.client_id) }),
      });
    });
}
