import type { EventSocket } from '../../src/core/platform/AccountServices';
import { Emitter } from './Emitter';

interface SocketEvent {
  type: 'open' | 'message' | 'close';
  data?: unknown;
}

export class FakeSocket implements EventSocket {
  readonly url: string;
  readonly sentMessages: string[] = [];
  isOpen = false;
  private readonly events = new Emitter<SocketEvent>();

  constructor(url: string) {
    this.url = url;
  }

  addEventListener(
    type: SocketEvent['type'],
    listener: (event: SocketEvent) => void,
  ): void {
    this.events.subscribe(event => {
      if (event.type === type) {
        listener(event);
      }
    });
  }

  open(): void {
    this.isOpen = true;
    this.events.emit({ type: 'open' });
  }

  send(data: string): void {
    this.sentMessages.push(data);
  }

  receiveMessage(data: string): void {
    this.events.emit({ type: 'message', data });
  }

  /** As on Android, this does nothing to a socket that is still connecting. */
  close(): void {
    if (this.isOpen) {
      this.disconnect();
    }
  }

  disconnect(): void {
    this.isOpen = false;
    this.events.emit({ type: 'close' });
  }
}
