import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAtomValue, useSetAtom } from 'jotai';

import { accountApiAtom, forceSignOutAtom } from '../../../atoms/accountAtoms';
import { hasErrorCode } from '../../../core/api/ApiError';
import type { Credentials } from '../../../models/Account';
import { deleteAccount } from '../services/deleteAccount';

export function useDeleteAccount(
  credentials: Credentials,
): UseMutationResult<void, Error, { isRetry: boolean }> {
  const api = useAtomValue(accountApiAtom);
  const forceSignOut = useSetAtom(forceSignOutAtom);

  return useMutation({
    async mutationFn({ isRetry }) {
      try {
        await deleteAccount(api, credentials);
        await forceSignOut(credentials.token, 'accountDeleted');
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) {
          throw error;
        }
        // On a retry, the previous attempt succeeded and only its response was lost.
        await forceSignOut(
          credentials.token,
          isRetry ? 'accountDeleted' : 'deletionUnauthorized',
        );
      }
    },
  });
}
