// The session between launches. The token is in the keychain and the rest in ordinary storage.
// An uninstall clears only the second, and a token without it counts for nothing.
import type { Schemas } from '@storytelling/api';
import type { Device } from '../device';
import { recall, remember } from './folder';

const SESSION = 'session';
const TOKEN = 'session-token';
const TOKEN_LIFE_MS = 30 * 24 * 60 * 60 * 1000;

export interface StoredSession {
  token: string;
  account: Schemas['SignedIn']['account'];
  childId: string | null;
  /** By this tablet's clock, so that a clock which is years out signs nobody out. */
  renewedAt: number;
}

export async function loadSession({ storage, clock }: Device): Promise<StoredSession | null> {
  const session = await recall<Omit<StoredSession, 'token'>>(storage, SESSION);
  if (!session || clock.now() - session.renewedAt > TOKEN_LIFE_MS) return null;
  const token = await storage.secrets.getItem(TOKEN).catch(() => null);
  return token ? { ...session, token } : null;
}

/** If storage refuses, the worst that follows is another sign-in. */
export async function saveSession(
  { storage }: Device,
  session: StoredSession | null,
): Promise<void> {
  if (session) {
    const { token, ...rest } = session;
    await Promise.allSettled([
      storage.secrets.setItem(TOKEN, token),
      remember(storage, SESSION, rest),
    ]);
  } else {
    await Promise.allSettled([
      storage.secrets.removeItem(TOKEN),
      storage.records.removeItem(SESSION),
    ]);
  }
}
