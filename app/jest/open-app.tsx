// Renders the whole app on a fresh install, talking to the real server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { signIn, type Child, type Family } from '@storytelling/dev/families/family';
import type { Addresses } from '@storytelling/dev/stack/stack';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { saveSession } from '../src/data/storage/stored-session';
import type { Device } from '../src/data/device';
import { serverUrl } from '../src/platform/server-url';
import { storage } from '../src/platform/storage';
import { App } from '../src/shell/app';
// Loaded now, so that a module which fails says why, and compiling it delays no request.
import '../src/shell/later-screens';

configure({ asyncUtilTimeout: 30_000 });
// A real server answers when it does, not inside `act`.
beforeAll(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

/** For `newFamily`, `newChild` and the like. */
export const stack = { url: serverUrl, standInsUrl: process.env.STAND_INS_URL } as Addresses;

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }), { nativeEvent: {} });
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** At Welcome, or with a family at the Profile Picker. */
export async function openApp(family?: Family) {
  await AsyncStorage.clear();
  if (family) {
    const { device, account } = await signIn(stack, family);
    const session = { token: String(device.token), account, childId: null, renewedAt: Date.now() };
    await saveSession({ storage } as Device, session);
  }
  render(<App />);
}

export async function openAsChild(child: Child) {
  await openApp(child.family);
  await press(child.nickname);
}

export async function openAsParent(family: Family) {
  await openApp(family);
  await press(/^Parent/);
  await type('PIN', family.pin);
}
