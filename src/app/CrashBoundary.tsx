import { atom, useAtomValue, useSetAtom } from 'jotai';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { navigationStateAtom } from '../atoms/navigationAtoms';
import { activeSessionAtom } from '../atoms/stateAtoms';
import { useServices } from '../hooks/useServices';
import { ErrorScreen } from './ErrorScreen';

const activeSessionIdAtom = atom(get => get(activeSessionAtom)?.id);

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const isRinging = useAtomValue(activeSessionIdAtom) !== undefined;

  return (
    <ErrorScreen
      title={t('startup.crashTitle')}
      body={t(
        isRinging ? 'startup.crashWhileRingingBody' : 'startup.crashBody',
      )}
      onRetry={resetErrorBoundary}
    />
  );
}

/** Catches render errors. The engine keeps running above it, and a new session resets it. */
export function CrashBoundary({ children }: PropsWithChildren): ReactElement {
  const { logger } = useServices();
  const activeSessionId = useAtomValue(activeSessionIdAtom);
  const setNavigationState = useSetAtom(navigationStateAtom);

  function handleError(error: unknown): void {
    logger.logError('Failed to render', error);
    // Restoring the stack would reopen the screen that threw.
    setNavigationState(undefined);
  }

  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={handleError}
      resetKeys={[activeSessionId]}
    >
      {children}
    </ErrorBoundary>
  );
}
