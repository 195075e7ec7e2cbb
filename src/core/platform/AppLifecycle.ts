import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(onChange: () => void): Unsubscribe;
}
