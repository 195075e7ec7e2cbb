import { Provider } from 'jotai';
import { type ReactElement, useLayoutEffect, useState } from 'react';

import { startAlarmEngine } from '../atoms/engine/startAlarmEngine';
import { resetUiStateAtom } from '../atoms/resetUiStateAtom';
import type { AppStore } from '../atoms/servicesAtom';
import { AppContent } from './AppContent';
import { AppProviders } from './AppProviders';
import { CrashBoundary } from './CrashBoundary';
import { SnackbarHost } from './SnackbarHost';

interface AppProps {
  store: AppStore;
}

export function App({ store }: AppProps): ReactElement | null {
  const [isUiStateReset, setIsUiStateReset] = useState(false);

  // At mount, because Android can destroy the previous activity after creating this one.
  useLayoutEffect(() => {
    store.set(resetUiStateAtom);
    setIsUiStateReset(true);
    return startAlarmEngine(store);
  }, [store]);

  if (!isUiStateReset) {
    return null;
  }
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
