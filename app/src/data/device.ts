// All that the data layer takes from outside. The app passes the real things; tests pass their own.
import type { DeviceStorage } from '../platform/storage-types';

interface Clock {
  now(): number;
  /** Runs a task once, later. Returns a way to cancel it. */
  after(ms: number, task: () => void): () => void;
}

export type Socket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

/** What happened in the background that the child should hear about. */
export type Notice = { kind: 'delayed' } | { kind: 'refused'; code: string };

export interface Device {
  serverUrl: string;
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  openSocket(url: string): Socket;
  storage: DeviceStorage;
  pictures: { keep(url: string): Promise<void>; drop(url: string): Promise<void> };
  clock: Clock;
  newId(): string;
  random(): number;
  notify(notice: Notice): void;
}
