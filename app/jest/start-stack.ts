// Jest's global set-up. The stack gets a process of its own, since Jest cannot load its ES modules.
import { fork } from 'node:child_process';
import type { Addresses } from '@storytelling/dev/stack/stack';

export default async function startStack() {
  const stack = fork(require.resolve('./stack-process.mts'), { execArgv: ['--import', 'tsx'] });
  const { url, standInsUrl } = await new Promise<Addresses>((resolve, reject) => {
    stack.once('message', resolve).once('exit', () => reject(new Error('The stack did not start')));
  });
  stack.unref();
  stack.channel?.unref();
  Object.assign(process.env, {
    EXPO_PUBLIC_SERVER_URL: url,
    STAND_INS_URL: standInsUrl,
    // Leaves Node's fetch in place of Expo's, which needs native code.
    EXPO_PUBLIC_USE_RN_FETCH: '1',
  });
}
