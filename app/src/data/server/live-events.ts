// The account's socket. An event only says what to fetch again, so a missed one costs nothing.
import type { Device, Socket } from '../device';
import { backoffMs } from '../errand';

const HEARTBEAT_MS = 25_000;
const ANSWER_MS = 8_000;
const POLL_MS = 60_000;
const LONGEST_RECONNECT_WAIT_MS = 30_000;

/** The server closes with 4000 plus the status that a request would get. */
const SESSION_OVER = [4401, 4410];

export interface LiveEvent {
  type: string;
  id: string;
}

interface Listener {
  token(): string;
  onEvent(event: LiveEvent): void;
  /** Events may have been missed: after each reconnect, and every minute without a socket. */
  onGap(): void;
}

export class LiveEvents {
  private socket: Socket | undefined;
  private failures = 0;
  private cancelNextStep: (() => void) | undefined;
  private cancelPoll: (() => void) | undefined;

  constructor(
    private readonly device: Device,
    private readonly listener: Listener,
  ) {}

  /** Connects now, unless there is a socket already. */
  connect(): void {
    if (this.socket) return;
    const socket = this.device.openSocket(`${this.device.serverUrl.replace(/^http/, 'ws')}/ws`);
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ token: this.listener.token() }));
    socket.onmessage = ({ data }) => this.hear(JSON.parse(String(data)) as LiveEvent);
    socket.onclose = ({ code }) => {
      this.reconnectLater();
      // Any request will now learn why.
      if (SESSION_OVER.includes(code)) this.listener.onGap();
    };
    this.next(ANSWER_MS, () => this.reconnectLater());
  }

  /** Gives up on the present socket, which a lost network leaves looking open. */
  reconnectLater(): void {
    this.hangUp();
    if (!this.cancelPoll) this.pollLater();
    const waitMs = backoffMs(this.failures++, LONGEST_RECONNECT_WAIT_MS, this.device.random());
    this.next(waitMs, () => this.connect());
  }

  close(): void {
    this.hangUp();
    this.cancelNextStep?.();
    this.cancelPoll?.();
  }

  private hear(message: LiveEvent): void {
    this.next(HEARTBEAT_MS, () => {
      this.socket?.send(JSON.stringify({ type: 'ping' }));
      this.next(ANSWER_MS, () => this.reconnectLater());
    });
    if (message.type === 'ready') {
      this.failures = 0;
      this.cancelPoll?.();
      this.cancelPoll = undefined;
      this.listener.onGap();
    } else if (message.type !== 'pong') {
      this.listener.onEvent(message);
    }
  }

  private pollLater(): void {
    this.cancelPoll = this.device.clock.after(POLL_MS, () => {
      this.pollLater();
      this.listener.onGap();
    });
  }

  private next(ms: number, step: () => void): void {
    this.cancelNextStep?.();
    this.cancelNextStep = this.device.clock.after(ms, step);
  }

  private hangUp(): void {
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }
}
