import { ok } from '@storytelling/dev/families/caller';
import { newFamily } from '@storytelling/dev/families/family';
import { screen, waitFor } from '@testing-library/react-native';
import { openAsParent, press, stack } from '../../../jest/open-app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest
    .fn()
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true }),
  getExpoPushTokenAsync: async () => ({ data: `ExponentPushToken[${Math.random()}]` }),
}));

test('a device is enrolled for push only once the parent allows notifications', async () => {
  const family = await newFamily(stack);
  const enrolled = async () =>
    (await ok(family.parent.get('/account/devices'))).items.filter(({ pushOn }) => pushOn);
  await openAsParent(family);
  await press('Settings');
  await press(/^Notify this device/, 'switch');
  await screen.findByText(/^Allow notifications for this app/);
  expect(await enrolled()).toEqual([]);

  await screen.findByRole('switch', { name: /^Notify this device/, checked: false });
  await press(/^Notify this device/, 'switch');
  await waitFor(async () => expect(await enrolled()).toHaveLength(1));
});
