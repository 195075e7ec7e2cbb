import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAtomValue, useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import { accountApiAtom, signInAtom } from '../../../atoms/accountAtoms';
import { snackbarAtom } from '../../../atoms/snackbarAtoms';
import type { IdentityProvider } from '../../../core/api/types';
import { useServices } from '../../../hooks/useServices';
import { authenticateWithProvider } from '../services/authenticateWithProvider';

export function useProviderSignIn(): UseMutationResult<
  void,
  Error,
  IdentityProvider
> {
  const { t } = useTranslation();
  const { authorizationBrowser } = useServices();
  const api = useAtomValue(accountApiAtom);
  const signIn = useSetAtom(signInAtom);
  const showSnackbar = useSetAtom(snackbarAtom);

  return useMutation({
    async mutationFn(provider) {
      const account = await authenticateWithProvider(
        api,
        authorizationBrowser,
        provider,
      );
      if (account === null) {
        showSnackbar({ text: t('account.signIn.cancelled') });
      } else {
        await signIn(account);
      }
    },
  });
}
