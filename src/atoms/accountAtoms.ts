import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { atom } from 'jotai';
import { RESET } from 'jotai/utils';

import { AccountApi } from '../core/api/AccountApi';
import { i18n } from '../core/i18n/i18n';
import {
  loadAccount,
  removeAccount,
  saveAccount,
  saveProfile,
} from '../core/storage/account';
import type { Account } from '../models/Account';
import type { Profile } from '../models/Profile';
import { servicesAtom } from './servicesAtom';
import { signInFormAtom } from './signInFormAtom';
import { snackbarAtom } from './snackbarAtoms';

export type SignOutReason =
  'accountDeleted' | 'deletionUnauthorized' | 'tokenExpired' | 'tokenRejected';

/** Separate from the storage mutex, so that a slow keychain never delays an alarm. */
const accountMutexAtom = atom(() => new Mutex());

export const hasAccountServerAtom = atom(
  get => get(servicesAtom).apiBaseUrl !== null,
);

export const accountApiAtom = atom(get => {
  const { apiBaseUrl, network, clock } = get(servicesAtom);
  if (apiBaseUrl === null) {
    throw new Error('accountApiAtom requires an apiBaseUrl');
  }
  return new AccountApi(apiBaseUrl, network, clock);
});

/** Null for a guest. Written only by the actions in this file. */
export const accountAtom = atom<Account | null>(null);

export const accountLoadStatusAtom = atom<'loading' | 'loaded' | 'failed'>(
  'loading',
);

/** Why the last token became invalid. Null after a sign-in or a voluntary sign-out. */
export const signOutReasonAtom = atom<SignOutReason | null>(null);

/** After a failure the user is a guest, nothing is removed, and the next call retries. */
export const loadAccountAtom = atom(null, (get, set): Promise<void> =>
  get(accountMutexAtom).runExclusive(async () => {
    if (get(accountLoadStatusAtom) === 'loaded') {
      return;
    }
    try {
      set(accountAtom, await loadAccount(get(servicesAtom)));
      set(accountLoadStatusAtom, 'loaded');
    } catch (error) {
      set(accountLoadStatusAtom, 'failed');
      throw error;
    }
  }),
);

export const signInAtom = atom(
  null,
  (get, set, account: Account): Promise<void> =>
    get(accountMutexAtom).runExclusive(async () => {
      await saveAccount(get(servicesAtom), account);
      set(accountAtom, account);
      set(signOutReasonAtom, null);
    }),
);

/** The caller holds the account mutex. */
const clearAccountAtom = atom(
  null,
  async (get, set, reason: SignOutReason | null): Promise<void> => {
    await removeAccount(get(servicesAtom));
    set(accountAtom, null);
    set(signOutReasonAtom, reason);
    set(signInFormAtom, RESET);
  },
);

/** Clears the token, the cached profile and the sign-in form. Also safe for a guest. */
export const signOutAtom = atom(null, (get, set): Promise<void> =>
  get(accountMutexAtom).runExclusive(() => set(clearAccountAtom, null)),
);

/** Signs out and tells the user why, unless `invalidToken` is no longer the one in use. */
export const forceSignOutAtom = atom(
  null,
  (get, set, invalidToken: string, reason: SignOutReason): Promise<void> =>
    get(accountMutexAtom).runExclusive(async () => {
      if (get(accountAtom)?.credentials.token === invalidToken) {
        await set(clearAccountAtom, reason);
        set(snackbarAtom, { text: i18n.t(`account.signOutReasons.${reason}`) });
      }
    }),
);

/** Ignores a `profile` that arrives after its user has signed out. */
export const cacheProfileAtom = atom(
  null,
  (get, set, profile: Profile): Promise<void> =>
    get(accountMutexAtom).runExclusive(async () => {
      const account = get(accountAtom);
      if (
        account?.profile.userId === profile.userId &&
        !isEqual(account.profile, profile)
      ) {
        await saveProfile(get(servicesAtom).keyValueStore, profile);
        set(accountAtom, { ...account, profile });
      }
    }),
);
