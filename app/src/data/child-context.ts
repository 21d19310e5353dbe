// What one child's draft store and outbox are given to work with.
import type { Api } from '@storytelling/api';
import type { Device } from './device';
import { Errand } from './errand';
import { failureOf } from './server/failure';
import type { Folder } from './storage/folder';
import type { StorageHealth } from './storage/health';

export interface ChildContext {
  device: Device;
  /** Calls the server as this child. */
  api: Api;
  /** This child's part of storage. */
  folder: Folder;
  storageHealth: StorageHealth;
  isOnline(): boolean;
}

/** Sends queued work while there is a connection, and says so when the server holds it up. */
export function sendingErrand(context: ChildContext, send: () => Promise<void>): Errand {
  return new Errand(context.device, send, {
    when: context.isOnline,
    onTrouble(error) {
      const failure = failureOf(error);
      if (failure?.kind === 'timeout' || failure?.kind === 'server') {
        context.device.notify({ kind: 'delayed' });
      } else if (failure?.kind === 'refused' && failure.status === 409) {
        // Something is full, and only the child can make room.
        context.device.notify({ kind: 'refused', code: failure.problem.code });
      }
    },
  });
}
