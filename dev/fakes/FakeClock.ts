import type { Clock } from '../../src/platform/device';
import type { Unsubscribe } from '../../src/platform/subscription';

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

/** Stands still until it is advanced. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  private nowMs: number;

  /** A `now` string without an offset, such as `2027-01-08T12:00`, is a local time. */
  constructor(now: string | number) {
    this.nowMs = new Date(now).getTime();
  }

  getNowMs(): number {
    return this.nowMs;
  }

  setTimer(delayMs: number, callback: () => void): Unsubscribe {
    const timer = { dueAtMs: this.nowMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  advanceBy(durationMs: number): void {
    this.setNow(this.nowMs + durationMs);
  }

  /** Jumps to `now`, then runs the timers that have become due. */
  setNow(now: string | number): void {
    this.nowMs = new Date(now).getTime();
    const dueTimers = [...this.timers].filter(timer => timer.dueAtMs <= this.nowMs);
    for (const timer of dueTimers) {
      this.timers.delete(timer);
      timer.callback();
    }
  }
}
