import { atom } from 'jotai';

import { ActionError } from '../core/ActionError';
import { eraseRecords } from '../core/storage/eraseRecords';
import { type Entitlement, FREE_ENTITLEMENT } from '../models/Entitlement';
import type { Notices } from '../models/Notices';
import type { Settings } from '../models/Settings';
import { INITIAL_STATE } from '../models/StoredState';
import { changeStateAtom } from './engine/changeStateAtom';
import { savedHistoryAtom, storageMutexAtom } from './engine/storageAtoms';
import { servicesAtom } from './servicesAtom';

export const updateSettingsAtom = atom(
  null,
  (_get, set, changes: Partial<Settings>): Promise<void> =>
    set(changeStateAtom, ({ settings }) => ({
      settings: { ...settings, ...changes },
    })),
);

export const updateNoticesAtom = atom(
  null,
  (_get, set, changes: Partial<Notices>): Promise<void> =>
    set(changeStateAtom, ({ notices }) => ({
      notices: { ...notices, ...changes },
    })),
);

/** The store can restore a purchase, but only the phone knows of the Lifetime trial. */
function keepLifetimeTrial(entitlement: Entitlement): Entitlement {
  const { source, lifetimeTrialStartedAt } = entitlement;
  return source === 'localTrial'
    ? entitlement
    : { ...FREE_ENTITLEMENT, lifetimeTrialStartedAt };
}

/** Cancels everything scheduled and removes alarms, history, photos, codes and settings. */
export const eraseAlarmDataAtom = atom(
  null,
  async (get, set): Promise<void> => {
    await set(changeStateAtom, ({ entitlement, openSessions }) => {
      if (openSessions.length > 0) {
        throw new ActionError('alarmIsRinging');
      }
      return { ...INITIAL_STATE, entitlement: keepLifetimeTrial(entitlement) };
    });
    await get(storageMutexAtom).runExclusive(async () => {
      await eraseRecords(get(servicesAtom).keyValueStore);
      set(savedHistoryAtom, []);
    });
  },
);
