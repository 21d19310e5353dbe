// Signing in with Apple or Google, for screens.
import type { Api, Schemas } from '@storytelling/api';
import { useEffect } from 'react';
import { appleSheet } from '../platform/apple-sign-in';
import { signInThroughBrowser, takeReturnedSignIn } from '../platform/browser-sign-in';
import { deviceName } from '../platform/device-name';
import type { ReturnedSignIn, TokenProvider } from '../platform/sign-in-types';
import { useServerAction, useServerQuery, type ServerQuery } from './server-hooks';
import { refusalOf, unwrap } from './server/failure';
import { useSessionActions } from './session-hooks';

/** A sign-in that begins now, or one that a browser has just come back from. */
type Attempt = { provider: TokenProvider } | ReturnedSignIn;

interface ProviderSignIn {
  signInWith(provider: TokenProvider): void;
  busy: boolean;
  /** The provider that the last try could not reach. */
  unreachable: TokenProvider | undefined;
}

/** Null if the parent cancels, or while a browser is away at the provider. */
async function prove(api: Api, attempt: Attempt): Promise<Schemas['ProviderProof'] | null> {
  if ('code' in attempt) return unwrap(api.POST('/auth/browser/finish', { body: attempt }));
  const { provider } = attempt;
  if (provider === 'apple' && appleSheet) {
    return appleSheet((await unwrap(api.POST('/auth/nonce'))).nonce);
  }
  const returned = await signInThroughBrowser(provider, (returnUrl) =>
    unwrap(api.POST('/auth/browser/start', { body: { provider, returnUrl } })),
  );
  return returned && prove(api, returned);
}

function useProviderSignIn(
  actor: 'public' | 'device',
  present: (api: Api, body: Schemas['SignInRequest']) => Promise<unknown>,
): ProviderSignIn {
  const { mutate, isPending, error, variables } = useServerAction(
    actor,
    async (api, attempt: Attempt) => {
      const proof = await prove(api, attempt);
      if (proof)
        await present(api, { ...proof, provider: attempt.provider, deviceName: deviceName() });
      return {};
    },
  );
  useEffect(() => {
    void takeReturnedSignIn().then((returned) => returned && mutate(returned));
  }, [mutate]);
  return {
    signInWith: (provider) => mutate({ provider }),
    busy: isPending,
    unreachable: error && !refusalOf(error) ? variables?.provider : undefined,
  };
}

interface SignIn extends ProviderSignIn {
  providers: ServerQuery<'/auth/providers'>;
  /** The ways to sign in that both this server and this device have. */
  offered: Schemas['Provider'][];
}

export function useSignIn(): SignIn {
  const { signIn } = useSessionActions();
  const providers = useServerQuery('public', '/auth/providers');
  const has = {
    ...providers.data,
    apple: providers.data?.[appleSheet ? 'apple' : 'appleInBrowser'],
  };
  return {
    ...useProviderSignIn('public', async (api, body) =>
      signIn(await unwrap(api.POST('/auth/sign-in', { body }))),
    ),
    providers,
    offered: (['apple', 'google', 'email'] as const).filter((provider) => has[provider]),
  };
}

/** Signs the same parent in again, as a PIN reset needs. It never changes the account. */
export function useFreshSignIn(): ProviderSignIn {
  return useProviderSignIn('device', (api, body) => api.POST('/auth/confirm', { body }));
}
