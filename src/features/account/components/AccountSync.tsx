import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import {
  cacheProfileAtom,
  forceSignOutAtom,
  type SignOutReason,
} from '../../../atoms/accountAtoms';
import { nowAtom } from '../../../atoms/stateAtoms';
import { hasErrorCode } from '../../../core/api/ApiError';
import { isTokenExpired } from '../../../core/api/isTokenExpired';
import { useServices } from '../../../hooks/useServices';
import { useProfileQuery } from '../hooks/useProfileQuery';
import { useSignOutEvent } from '../hooks/useSignOutEvent';

interface AccountSyncProps {
  token: string;
}

/** While mounted, keeps the cached profile current and signs out once `token` is invalid. */
export function AccountSync({ token }: AccountSyncProps): null {
  const { logger } = useServices();
  const now = useAtomValue(nowAtom);
  const cacheProfile = useSetAtom(cacheProfileAtom);
  const forceSignOut = useSetAtom(forceSignOutAtom);
  const { data: profile, error: profileError } = useProfileQuery(token);
  const signOutEvent = useSignOutEvent(token);

  function getSignOutReason(): SignOutReason | null {
    if (signOutEvent === 'account_deleted') {
      return 'accountDeleted';
    }
    if (isTokenExpired(token, now)) {
      return 'tokenExpired';
    }
    const isRejected =
      signOutEvent === 'unauthorized' ||
      hasErrorCode(profileError, 'unauthorized');
    return isRejected ? 'tokenRejected' : null;
  }
  const signOutReason = getSignOutReason();

  useEffect(() => {
    if (signOutReason !== null) {
      forceSignOut(token, signOutReason).catch(error =>
        logger.logError('Failed to remove an invalid token', error),
      );
    }
  }, [forceSignOut, logger, signOutReason, token]);

  useEffect(() => {
    if (profile) {
      cacheProfile(profile).catch(error =>
        logger.logError('Failed to cache the profile', error),
      );
    }
  }, [cacheProfile, logger, profile]);

  return null;
}
