import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { accountApiAtom } from '../../../atoms/accountAtoms';
import type { SignOutEvent } from '../../../core/api/waitForSignOutEvent';

/**
 * Returns the server's event once `token` is invalid. The query's retry
 * reconnects the WebSocket with backoff, and unmounting closes it.
 */
export function useSignOutEvent(token: string): SignOutEvent | undefined {
  const api = useAtomValue(accountApiAtom);
  const { data } = useQuery({
    queryKey: ['signOutEvent', token],
    queryFn: ({ signal }) => api.watchToken(token, signal),
    retry: true,
  });
  return data;
}
