import { AppState } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';

export const appLifecycle: AppLifecycle = {
  // iOS reports `inactive` while the app is visible under a system prompt or Control Center.
  isInForeground: () => AppState.currentState !== 'background',
  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', () => onChange());
    return () => subscription.remove();
  },
};
