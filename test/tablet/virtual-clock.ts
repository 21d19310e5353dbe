// A clock that moves only when told to, running what falls due in order.
import { setImmediate } from 'node:timers/promises';

interface Timer {
  at: number;
  task: () => unknown;
}

export class VirtualClock {
  private timers: Timer[] = [];

  constructor(private time = Date.now()) {}

  now = () => this.time;

  after = (ms: number, task: () => unknown) => {
    const timer = { at: this.time + ms, task };
    this.timers.splice(this.timers.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer);
    return () => void (this.timers = this.timers.filter((each) => each !== timer));
  };

  /** Time stands still while a task that returns a promise is at work. */
  async advance(ms: number) {
    const end = this.time + ms;
    for (;;) {
      await setImmediate();
      const [timer] = this.timers;
      if (!timer || timer.at > end) break;
      this.timers.shift();
      this.time = timer.at;
      await timer.task();
    }
    this.time = end;
  }
}
