// Apple's own sign-in sheet.
import { isRunningInExpoGo } from 'expo';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import type { AppleSheet } from './sign-in-types';

const showSheet: AppleSheet = async (nonce) => {
  try {
    const requestedScopes = [AppleAuthenticationScope.EMAIL];
    const { identityToken, authorizationCode } = await signInAsync({ nonce, requestedScopes });
    return identityToken ? { idToken: identityToken, authorizationCode } : null;
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
};

/** In Expo Go, Apple would make the token out to Expo Go and not to this app. */
export const appleSheet: AppleSheet | null = isRunningInExpoGo() ? null : showSheet;
