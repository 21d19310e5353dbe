// expo-auth-session's side of a sign-in. Our server is the provider's client, and it makes the
// address, the state and the verifier, since a page on plain HTTP cannot hash a PKCE challenge.
import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';

export function authRequest(redirectUri: string, state: string): AuthRequest {
  return new AuthRequest({ clientId: 'app', redirectUri, state, usePKCE: false });
}

/** Nothing if the parent cancelled, or the answer belongs to another sign-in. */
export function codeOf(result: AuthSessionResult): string | undefined {
  return result.type === 'success' ? result.params.code : undefined;
}
