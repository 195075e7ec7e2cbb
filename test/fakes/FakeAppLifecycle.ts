import type { AppLifecycle } from '../../src/core/platform/AppLifecycle';
import { Emitter } from './Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly changes = new Emitter();
  private state: 'foreground' | 'background' = 'foreground';

  subscribe = this.changes.subscribe;

  isInForeground(): boolean {
    return this.state === 'foreground';
  }

  setState(state: 'foreground' | 'background'): void {
    this.state = state;
    this.changes.emit();
  }
}
