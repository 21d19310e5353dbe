// Runs Expo's command line in the app, without it calling home.
import { execa, type ResultPromise } from 'execa';
import { appDir } from '../checkout';

export function expo(args: string[], env: Record<string, string> = {}): ResultPromise {
  return execa('expo', args, {
    cwd: appDir,
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
  });
}

/** Runs until this process ends. */
export function serveToExpoGo(host: string, port: number, serverUrl: string): void {
  expo(['start', '--go', '--port', String(port)], {
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    // Keeps Expo from downloading its desktop debugger.
    EXPO_UNSTABLE_HEADLESS: '1',
    CI: '0',
  }).catch(() => console.error("Expo Go's server stopped. The tablet's browser still works."));
}
