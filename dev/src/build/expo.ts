// Runs Expo's command line in the app, without it calling home.
import { execa, type ResultPromise } from 'execa';
import { appDir } from '../checkout';

export function expo(args: string[], env: Record<string, string> = {}): ResultPromise {
  return execa('expo', args, {
    cwd: appDir,
    preferLocal: true,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
  });
}
