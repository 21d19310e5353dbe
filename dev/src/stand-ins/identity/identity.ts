// The stand-in for Google's and Apple's sign-in, with its controls.
import { createPublicKey, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { Hono } from 'hono';
import { z } from 'zod';
import { Caller } from '../../families/caller';
import { BUNDLE_ID, type StandIn, type Surroundings } from '../stand-in';
import { newKey, storedKey } from '../stored';
import { AppleGrants, TEAM_ID } from './apple-grants';
import { Issuer, provider, PROVIDERS, type Provider } from './issuer';
import { openIdConnectRoutes } from './openid-connect';
import type { Parents } from './parents';

const claims = z.record(z.string(), z.unknown()).nullish();
const idTokenRequest = z.object({
  provider,
  sub: z.string(),
  email: z.string().nullish(),
  nonce: z.string().nullish(),
  claims,
});
const appleEvent = z.object({
  type: z.string(),
  sub: z.string(),
  email: z.string().optional(),
  claims,
});

export async function identityStandIn(
  surroundings: Surroundings,
  parents: Parents,
): Promise<StandIn & { issuers: Record<Provider, Issuer> }> {
  const { dir, url, serverUrl, outages } = surroundings;
  const clientKeyFile = join(dir, 'apple-sign-in.p8');
  const [googleKey, appleKey, clientKey] = await Promise.all([
    storedKey(join(dir, 'google-issuer.pem'), 'RS256'),
    storedKey(join(dir, 'apple-issuer.pem'), 'RS256'),
    storedKey(clientKeyFile, 'ES256'),
  ]);
  const issuers = { google: new Issuer('google', googleKey), apple: new Issuer('apple', appleKey) };
  const grants = new AppleGrants(createPublicKey(clientKey));

  const routes = new Hono()
    .use('/google/*', outages.gate('google'))
    .use('/apple/*', outages.gate('apple'))
    .route('/google', openIdConnectRoutes(surroundings, issuers.google, parents))
    .route(
      '/apple',
      openIdConnectRoutes(surroundings, issuers.apple, parents, grants.grantCode.bind(grants)),
    )
    .route('/apple', grants.routes())
    .post('/control/id-token', async (c) => {
      const { provider, claims, ...person } = idTokenRequest.parse(await c.req.json());
      return c.json({
        idToken: await issuers[provider].sign({ ...person, ...claims }),
        ...(provider === 'apple' && {
          authorizationCode: grants.grantCode(person.sub, PROVIDERS.apple.webClientId),
        }),
      });
    })
    .post('/control/rotate-key', async (c) => {
      const request = z.object({ provider }).parse(await c.req.json());
      issuers[request.provider].rotate(await newKey('RS256'));
      return c.json({});
    })
    .post('/control/apple-event', async (c) => {
      const { claims, ...event } = appleEvent.parse(await c.req.json());
      const events = JSON.stringify({ ...event, event_time: Date.now() });
      const payload = await issuers.apple.sign({
        aud: BUNDLE_ID,
        jti: randomUUID(),
        events,
        email_verified: null,
        ...claims,
      });
      const { status } = await new Caller(serverUrl).post('/auth/apple/notifications', { payload });
      return c.json({ status });
    })
    .get('/control/apple-tokens', (c) =>
      c.json({ live: grants.liveTokens(c.req.query('sub') ?? '') }),
    );

  const browserHosts = new Set(['localhost', '127.0.0.1', new URL(url).hostname]);
  const settings = {
    GOOGLE_CLIENT_IDS: PROVIDERS.google.webClientId,
    GOOGLE_DISCOVERY_URL: `${url}/google/.well-known/openid-configuration`,
    APPLE_BUNDLE_ID: BUNDLE_ID,
    APPLE_SERVICES_ID: PROVIDERS.apple.webClientId,
    APPLE_TEAM_ID: TEAM_ID,
    APPLE_SIGN_IN_KEY_ID: 'STANDINKEY',
    APPLE_SIGN_IN_KEY_FILE: clientKeyFile,
    APPLE_DISCOVERY_URL: `${url}/apple/.well-known/openid-configuration`,
    SIGN_IN_RETURN_URLS: [
      'storytelling://',
      'exp://',
      ...[...browserHosts].map((host) => `http://${host}`),
    ].join(),
  };
  return { routes, settings, issuers };
}
