import { QueryClientProvider } from '@tanstack/react-query';
import { useAtomValue, useSetAtom } from 'jotai';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import {
  accountAtom,
  hasAccountServerAtom,
  loadAccountAtom,
} from '../../../atoms/accountAtoms';
import { isInForegroundAtom } from '../../../atoms/deviceStatusAtoms';
import { useServices } from '../../../hooks/useServices';
import { createQueryClient } from '../services/createQueryClient';
import { AccountSync } from './AccountSync';

/** Renders `children` at once: alarms never wait for the keychain or the server. */
export function AccountProvider({ children }: PropsWithChildren): ReactElement {
  const { logger } = useServices();
  const [queryClient] = useState(() => createQueryClient(logger));
  const hasAccountServer = useAtomValue(hasAccountServerAtom);
  const isInForeground = useAtomValue(isInForegroundAtom);
  const account = useAtomValue(accountAtom);
  const loadAccount = useSetAtom(loadAccountAtom);

  useEffect(() => {
    if (hasAccountServer && isInForeground) {
      loadAccount().catch(error =>
        logger.logError('Failed to load the account', error),
      );
    }
  }, [hasAccountServer, isInForeground, loadAccount, logger]);

  return (
    <QueryClientProvider client={queryClient}>
      {children}
      {account && isInForeground && (
        <AccountSync token={account.credentials.token} />
      )}
    </QueryClientProvider>
  );
}
