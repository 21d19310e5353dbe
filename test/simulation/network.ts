// A bad network between the tablets and the real server. It runs on the virtual clock and delivers
// one request at a time, so a seed always plays out the same way.
import type { Random } from '@storytelling/art/draw/random';
import type { Socket } from '../../app/src/data/device';
import { silentSocket } from '../tablet/test-tablet';
import type { VirtualClock } from '../tablet/virtual-clock';
import type { Reach } from './rare-paths';

export interface Letter {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: Record<string, unknown>;
}

export interface Answer {
  status: number;
  type: string;
  text: string;
}

const BAD_GATEWAY = { status: 502, type: 'text/html', text: 'Bad Gateway' };

export class Network {
  /** The chance of each kind of fault, for each request. */
  faultRate = 0;
  private sent = 0;
  private latestDelivered = 0;
  private readonly sockets = new Set<(message: object) => void>();

  constructor(
    private readonly clock: VirtualClock,
    private readonly random: Random,
    private readonly reach: Reach,
    private readonly deliver: (letter: Letter) => Promise<Answer>,
  ) {}

  fetch = async (request: Request, { signal }: { signal: AbortSignal }) => {
    const text = await request.text();
    const letter = {
      method: request.method,
      path: new URL(request.url).pathname,
      headers: Object.fromEntries(request.headers),
      body: text ? JSON.parse(text) : undefined,
    };
    const answer = await new Promise<Answer>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      this.carry(letter, reject, (reply) =>
        signal.aborted ? this.reach('reply too late') : resolve(reply),
      );
    });
    return new Response(answer.text || null, {
      status: answer.status,
      headers: { 'content-type': answer.type },
    });
  };

  /** Stands in for /ws, whose timing no seed could fix. Like any socket, it drops all or nothing. */
  openSocket(isConnected: () => boolean): Socket {
    const socket = silentSocket() as WebSocket;
    let broken = false;
    const hear = (message: object) =>
      this.clock.after(this.delay(), () => {
        broken ||= !isConnected() || this.fault(0.5);
        if (!broken) socket.onmessage?.({ data: JSON.stringify(message) } as MessageEvent);
      });
    socket.send = (text) => void hear({ type: String(text).includes('token') ? 'ready' : 'pong' });
    socket.close = () => void this.sockets.delete(hear);
    this.sockets.add(hear);
    this.clock.after(1, () => socket.onopen?.(new Event('open')));
    return socket;
  }

  announceChange(id: string) {
    for (const hear of this.sockets) hear({ type: 'story_changed', id });
  }

  private carry(
    letter: Letter,
    onReset: (error: Error) => void,
    onAnswer: (answer: Answer) => void,
  ) {
    const lose = (path: 'request lost' | 'reply lost') => {
      this.reach(path);
      const symptom = this.random.pick(['silence', 'reset', 'proxy'] as const);
      if (symptom === 'reset') onReset(new TypeError('Network request failed'));
      // The query cache would retry this one by the real clock.
      if (symptom !== 'proxy' || letter.path === '/children') return;
      this.reach('server error');
      onAnswer(BAD_GATEWAY);
    };
    if (this.fault()) return lose('request lost');
    if (this.fault(0.1)) letter.headers.authorization = 'Bearer expired';
    if (letter.method !== 'GET' && this.fault(2)) {
      this.post(letter, this.random.between(0, 20_000), () => {});
    }
    this.post(letter, this.delay(), (answer) => {
      if (this.fault()) lose('reply lost');
      else this.clock.after(this.delay(), () => onAnswer(answer));
    });
  }

  private post(letter: Letter, ms: number, onAnswer: (answer: Answer) => void) {
    const place = ++this.sent;
    this.clock.after(ms, async () => {
      if (place < this.latestDelivered) this.reach('requests reordered');
      this.latestDelivered = place;
      onAnswer(await this.deliver(letter));
    });
  }

  private fault(weight = 1) {
    return this.random.chance(this.faultRate * weight);
  }

  private delay() {
    return this.random.between(5, this.fault() ? 12_000 : 150);
  }
}
