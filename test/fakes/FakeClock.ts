import type { CancelTimer, Clock } from '../../src/core/platform/Clock';
import { Emitter } from './Emitter';

interface Timer {
  remainingMs: number;
  onTimeout: () => void;
}

export class FakeClock implements Clock {
  readonly changes = new Emitter();
  private readonly timers = new Set<Timer>();
  private nowMs: number;

  constructor(now: Date) {
    this.nowMs = now.getTime();
  }

  getNow(): Date {
    return new Date(this.nowMs);
  }

  startTimer(onTimeout: () => void, delayMs: number): CancelTimer {
    const timer = { remainingMs: delayMs, onTimeout };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Jumps to `now`, and runs each timer that has expired by then once. */
  setNow(now: Date): void {
    const elapsedMs = Math.max(0, now.getTime() - this.nowMs);
    const timers = [...this.timers];
    this.nowMs = now.getTime();
    this.changes.emit();
    for (const timer of timers) {
      timer.remainingMs -= elapsedMs;
      if (timer.remainingMs <= 0 && this.timers.delete(timer)) {
        timer.onTimeout();
      }
    }
  }
}
