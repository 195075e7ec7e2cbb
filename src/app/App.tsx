import { Provider } from 'jotai';
import { type ReactElement, useEffect } from 'react';

import { startAlarmEngine } from '../atoms/engine/startAlarmEngine';
import type { AppStore } from '../atoms/servicesAtom';
import { AppContent } from './AppContent';
import { AppProviders } from './AppProviders';
import { CrashBoundary } from './CrashBoundary';
import { SnackbarHost } from './SnackbarHost';

interface AppProps {
  store: AppStore;
}

export function App({ store }: AppProps): ReactElement {
  useEffect(() => startAlarmEngine(store), [store]);

  return (
    <Provider store={store}>
      <AppProviders>
        <CrashBoundary>
          <AppContent />
          <SnackbarHost />
        </CrashBoundary>
      </AppProviders>
    </Provider>
  );
}
