import { Provider } from 'jotai';
import { type ReactElement, useEffect, useState } from 'react';

import { startAlarmEngine } from '../atoms/engine/startAlarmEngine';
import { createAppStore } from '../atoms/servicesAtom';
import type { DeviceServices } from '../core/platform/DeviceServices';
import { AppContent } from './AppContent';
import { AppProviders } from './AppProviders';
import { CrashBoundary } from './CrashBoundary';
import { SnackbarHost } from './SnackbarHost';

interface AppProps {
  services: DeviceServices;
}

export function App({ services }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(services));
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
