import { atom } from 'jotai';

import { isProAt } from '../core/entitlement/access';
import type { OpenSession } from '../models/Session';
import { INITIAL_STATE } from '../models/StoredState';

/** Written only by the actions in this directory. */
export const storedStateAtom = atom(INITIAL_STATE);

/** The instant up to which sessions are resolved. It advances at least once a minute. */
export const nowAtom = atom(new Date(0));

export const alarmsAtom = atom(get => get(storedStateAtom).alarms);
export const testAlarmAtom = atom(get => get(storedStateAtom).testAlarm);
export const entitlementAtom = atom(get => get(storedStateAtom).entitlement);
export const settingsAtom = atom(get => get(storedStateAtom).settings);
export const noticesAtom = atom(get => get(storedStateAtom).notices);

export const isProAtom = atom(get =>
  isProAt(get(entitlementAtom), get(nowAtom)),
);

export const activeSessionAtom = atom(
  (get): OpenSession | null => get(storedStateAtom).openSessions.at(0) ?? null,
);
