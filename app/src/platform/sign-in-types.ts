// What the platforms' sign-in modules have in common.
import type { Schemas } from '@storytelling/api';

export type TokenProvider = Exclude<Schemas['Provider'], 'email'>;

/** Null if the parent cancels. */
export type AppleSheet = (nonce: string) => Promise<Schemas['ProviderProof'] | null>;

/** Asks our server to begin a sign-in that comes back to `returnUrl`. */
export type StartSignIn = (returnUrl: string) => Promise<Schemas['BrowserSignIn']>;

export type ReturnedSignIn = Schemas['BrowserFinish'] & { provider: TokenProvider };
