import { newChild, newFamily } from '@storytelling/dev/families/family';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { openApp, openAsParent, press, stack, type } from '../../jest/open-app';

function putAppAway() {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener('background')));
}

test('a fresh install offers Apple or Google, and e-mail', async () => {
  await openApp();
  await screen.findByRole('button', { name: 'Sign in with Google' });
  await press('Use e-mail instead');
  await type('E-mail address', 'mum at home');
  await press('Send me a code');
  expect(await screen.findByRole('alert')).toHaveTextContent(/name@example.com/);
});

test('five wrong PINs lock the pad', async () => {
  await openApp(await newFamily(stack));
  await press(/^Parent/);
  for (let tries = 1; tries < 5; tries++) {
    await type('PIN', '0000');
    await screen.findByText('That isn’t the PIN. Try again.');
    await waitFor(() => expect(screen.getByLabelText('PIN')).toHaveDisplayValue(''));
  }
  for (const digit of '9876') await press(digit);
  await screen.findByText(/Try again in \d+ seconds/);
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Forgot PIN?' })).toBeEnabled();
});

test('leaving the dashboard locks it', async () => {
  await openAsParent(await newFamily(stack));
  await press('Lock and leave');
  await press(/^Parent/);
  expect(await screen.findByText('Grown-ups only')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('putting the app away locks a form, and the PIN brings it back as it was', async () => {
  const { family } = await newChild(stack);
  await openAsParent(family);
  await press('Children 1', 'tab');
  await press('Edit Mia');
  await type('Nickname', 'Mimi');
  await press(/^Explore/, 'switch');

  putAppAway();
  await screen.findByText('Grown-ups only');
  expect(screen.queryByLabelText('Nickname')).toBeNull();

  await type('PIN', family.pin);
  await press('Save');
  await screen.findByRole('button', { name: 'Edit Mimi' });
  expect((await family.device.get('/children')).body).toMatchObject({
    items: [{ nickname: 'Mimi', exploreOn: false, commentsOn: true }],
  });
});
