// Signs in through the system's browser sheet, which returns by the app's scheme.
import { makeRedirectUri } from 'expo-auth-session';
import { authRequest, codeOf } from './auth-request';
import type { ReturnedSignIn, StartSignIn, TokenProvider } from './sign-in-types';

export async function signInThroughBrowser(
  provider: TokenProvider,
  start: StartSignIn,
): Promise<ReturnedSignIn | null> {
  const returnUrl = makeRedirectUri({ path: 'sign-in' });
  const { url, state, verifier } = await start(returnUrl);
  const code = codeOf(await authRequest(returnUrl, state).promptAsync({}, { url }));
  return code ? { provider, code, verifier } : null;
}

/** The app keeps running under the sheet, so no sign-in is ever left to take up again. */
export async function takeReturnedSignIn(): Promise<ReturnedSignIn | null> {
  return null;
}
