// Signs in by leaving the page and coming back. Tablets block pop-ups, or lose sight of them.
import type { ReturnedSignIn, StartSignIn, TokenProvider } from './sign-in-types';

const UNDER_WAY = 'sign-in';

/** Read before the navigator rewrites the address. */
const arrivedAt = window.location.href;

export async function signInThroughBrowser(
  provider: TokenProvider,
  start: StartSignIn,
): Promise<ReturnedSignIn | null> {
  const { url, state, verifier } = await start(window.location.origin + window.location.pathname);
  sessionStorage.setItem(UNDER_WAY, JSON.stringify({ provider, state, verifier }));
  window.location.assign(url);
  return null;
}

export async function takeReturnedSignIn(): Promise<ReturnedSignIn | null> {
  const stored = sessionStorage.getItem(UNDER_WAY);
  if (!stored) return null;
  sessionStorage.removeItem(UNDER_WAY);
  const { state, ...underWay } = JSON.parse(stored) as Omit<ReturnedSignIn, 'code'> & {
    state: string;
  };
  const { authRequest, codeOf } = await import('./auth-request');
  const code = codeOf(authRequest(arrivedAt, state).parseReturnUrl(arrivedAt));
  return code ? { ...underWay, code } : null;
}
