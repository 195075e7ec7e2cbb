import { millisecondsInMinute } from 'date-fns/constants';
import { atom } from 'jotai';

import type { CancelTimer } from '../../core/platform/Clock';
import type { Unsubscribe } from '../../core/platform/Unsubscribe';
import { WAKE_WINDOW_MS } from '../../core/session/wakeWindow';
import type { StoredState } from '../../models/StoredState';
import { isInForegroundAtom } from '../deviceStatusAtoms';
import { requestedTabAtom } from '../navigationAtoms';
import { type AppStore, servicesAtom } from '../servicesAtom';
import { completedSessionAtom, startTaskAtom } from '../sessionActions';
import { nowAtom, storedStateAtom } from '../stateAtoms';
import { reconcileAlarmsAtom } from './reconcileAlarmsAtom';
import { resolveSessionsAtom } from './resolveSessionsAtom';
import { isStateLoadedAtom, loadStateAtom } from './storageAtoms';

/** Refills the repeats, restarts interrupted sound and postpones the iOS system alarm. */
const RINGING_INTERVAL_MS = 10_000;

/** Saved alarms fire on the minute, so only a test needs its own deadline. */
function getReconcileDelayMs(
  { openSessions, testAlarm }: StoredState,
  now: Date,
): number {
  return Math.min(
    millisecondsInMinute - (now.getTime() % millisecondsInMinute),
    openSessions.length > 0 ? RINGING_INTERVAL_MS : Infinity,
    testAlarm ? Date.parse(testAlarm.firesAt) - now.getTime() : Infinity,
  );
}

/** A tap opens the task, or the alarm list if nothing is ringing. */
const handleTapAtom = atom(
  null,
  async (get, set, occurrenceId: string): Promise<void> => {
    await set(resolveSessionsAtom, true);
    const { openSessions } = get(storedStateAtom);
    if (openSessions.length === 0) {
      set(completedSessionAtom, null);
      set(requestedTabAtom, 'Alarms');
    } else if (openSessions.some(({ id }) => id === occurrenceId)) {
      await set(startTaskAtom, openSessions[0].id);
    }
    await set(reconcileAlarmsAtom);
  },
);

const handleSystemAlarmTapAtom = atom(null, async (get, set): Promise<void> => {
  const occurrenceId =
    await get(servicesAtom).systemAlarm.consumeTappedOccurrenceId();
  if (occurrenceId !== null) {
    await set(handleTapAtom, occurrenceId);
  }
});

/** A Success screen that was left open would hide the alarm list and its warnings. */
const dismissStaleSuccessAtom = atom(null, (get, set): void => {
  const completedAt = get(completedSessionAtom)?.completedAt;
  const nowMs = get(servicesAtom).clock.getNow().getTime();
  if (completedAt && nowMs - Date.parse(completedAt) > WAKE_WINDOW_MS) {
    set(completedSessionAtom, null);
  }
});

/** Runs at launch, at foreground and when the user retries a failed load. */
export const openAppAtom = atom(null, async (_get, set): Promise<void> => {
  set(dismissStaleSuccessAtom);
  await set(loadStateAtom);
  await Promise.all([
    set(reconcileAlarmsAtom, { isAppOpening: true }),
    set(handleSystemAlarmTapAtom),
  ]);
});

/** A load that succeeds late completes the launch. */
const retryLoadAtom = atom(null, async (get, set): Promise<void> => {
  await set(loadStateAtom);
  await set(reconcileAlarmsAtom, { isAppOpening: get(isStateLoadedAtom) });
});

/** Reconciles on every event that can change what rings. It runs outside React, so no render error can stop it. */
export function startAlarmEngine(store: AppStore): Unsubscribe {
  const { alarmScheduler, appLifecycle, clock, logger, systemAlarm } =
    store.get(servicesAtom);
  let cancelTimer: CancelTimer | undefined;

  function logFailure(error: unknown): void {
    logger.logError('Failed to handle an alarm event', error);
  }

  function reconcileAlarms(): void {
    if (store.get(isStateLoadedAtom)) {
      store.set(reconcileAlarmsAtom).catch(logFailure);
    } else {
      store.set(retryLoadAtom).catch(logFailure);
    }
  }

  function restartTimer(): void {
    cancelTimer?.();
    const delayMs = getReconcileDelayMs(
      store.get(storedStateAtom),
      store.get(nowAtom),
    );
    cancelTimer = clock.startTimer(reconcileAlarms, delayMs);
  }

  function handleLifecycleChange(): void {
    store.set(isInForegroundAtom, appLifecycle.isInForeground());
    if (appLifecycle.isInForeground()) {
      store.set(openAppAtom).catch(logFailure);
    }
  }

  store.set(isInForegroundAtom, appLifecycle.isInForeground());
  store.set(openAppAtom).catch(logFailure);

  const subscriptions = [
    store.sub(nowAtom, restartTimer),
    appLifecycle.subscribe(handleLifecycleChange),
    alarmScheduler.subscribe(({ type, occurrenceId }) => {
      if (type === 'tapped') {
        store.set(handleTapAtom, occurrenceId).catch(logFailure);
      } else {
        reconcileAlarms();
      }
    }),
    systemAlarm.subscribe(() => {
      reconcileAlarms();
      store.set(handleSystemAlarmTapAtom).catch(logFailure);
    }),
  ];

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    cancelTimer?.();
  };
}
