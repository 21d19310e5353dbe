import { Caller, ok } from '@storytelling/dev/families/caller';
import { screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { answerAtProvider } from '../../../test/support/proofs';
import { openApp, press, stack } from '../../jest/open-app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  signInAsync: jest.fn(),
  AppleAuthenticationScope: { EMAIL: 1 },
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  makeRedirectUri: () => 'storytelling://sign-in',
}));

jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
  const callBack = await answerAtProvider(url);
  return { type: 'success', url: (await callBack()).headers.get('location') };
});
jest.mocked(signInAsync).mockImplementation(async ({ nonce }) => {
  const person = { provider: 'apple', sub: nonce, nonce };
  const { idToken, authorizationCode } = await ok(
    new Caller(stack.standInsUrl).post('/control/id-token', person),
  );
  return { identityToken: idToken, authorizationCode };
});

test.each(['Google', 'Apple'])('signing in with %s leads to Parent Setup', async (provider) => {
  await openApp();
  await press(`Sign in with ${provider}`);
  expect(await screen.findByText('Parent Setup')).toBeVisible();
  expect(signInAsync).toHaveBeenCalledTimes(provider === 'Apple' && Platform.OS === 'ios' ? 1 : 0);
});
