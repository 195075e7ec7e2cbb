import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

import {
  deleteAlarmAtom,
  saveAlarmAtom,
  setAlarmEnabledAtom,
  skipNextOccurrenceAtom,
  undoSkipAtom,
} from '../../src/atoms/alarmActions';
import { changeStateAtom } from '../../src/atoms/engine/changeStateAtom';
import { completeSessionAtom } from '../../src/atoms/sessionActions';
import { ActionError } from '../../src/core/ActionError';
import { createDraft } from '../../src/core/alarm/drafts';
import { buildCodeSet, buildEntitlement } from '../support/builders';
import { flushPromises } from '../support/flushPromises';
import type { AppProcess } from './AppProcess';
import type { Edit, Night } from './scenario';
import type { SimulatedPhone } from './SimulatedPhone';

let saveCount = 0;

/** Resolves to false if the app refused the action with a message, or died during it. */
async function tryAction(action: Promise<void>) {
  try {
    return await Promise.race([
      action.then(() => true),
      flushPromises().then(() => false),
    ]);
  } catch (error) {
    if (error instanceof ActionError) {
      return false;
    }
    throw error;
  }
}

function startEdit(
  { store, state }: AppProcess,
  { action, alarmId, time, repeatDays, taskType }: Edit,
) {
  switch (action) {
    case 'save':
      // The model recognizes a save by its new label.
      return store.set(saveAlarmAtom, {
        ...createDraft(alarmId),
        time,
        repeatDays,
        taskType,
        label: `Save ${++saveCount}`,
        codeSet: buildCodeSet({ id: alarmId }),
      });
    case 'toggle':
      return store.set(
        setAlarmEnabledAtom,
        alarmId,
        !state.alarms.find(({ id }) => id === alarmId)?.enabled,
      );
    case 'delete':
      return store.set(deleteAlarmAtom, alarmId);
    case 'skip':
      return store.set(skipNextOccurrenceAtom, alarmId);
    case 'undoSkip':
      return store.set(undoSkipAtom, alarmId);
  }
}

async function editAlarm(phone: SimulatedPhone, edit: Edit) {
  phone.app.remainingCallCount = edit.fatalCallIndex ?? Infinity;
  await tryAction(startEdit(phone.app, edit));
  phone.app.remainingCallCount = Infinity;
  if (!phone.app.isAlive) {
    phone.failingCall = null;
    await phone.openApp();
  }
  phone.model.recordEdit(
    edit.alarmId,
    phone.app.state.alarms.find(({ id }) => id === edit.alarmId),
    phone.now,
  );
}

async function setProEnd(phone: SimulatedPhone, proEnd: Date) {
  const entitlement = buildEntitlement({
    source: 'monthly',
    expiresAt: proEnd.toISOString(),
  });
  if (
    await tryAction(
      phone.app.store.set(changeStateAtom, () => ({ entitlement })),
    )
  ) {
    phone.model.proEnd = proEnd;
  }
}

async function completeTasks(phone: SimulatedPhone) {
  await phone.openApp();
  for (const { id } of phone.app.state.openSessions) {
    phone.checkInvariant(
      'repeatedAlarm',
      !phone.completedIds.has(id),
      `${id} has a second session`,
    );
    phone.checkInvariant(
      'stopWithoutTask',
      phone.isSounding,
      `${id} is silent before its task`,
    );
    await phone.app.store.set(completeSessionAtom, id);
    if (phone.app.isSaved) {
      phone.completedIds.add(id);
    }
  }
  phone.checkInvariant(
    'soundWithoutTask',
    !phone.isSounding,
    'Sound after the last task',
  );
}

async function simulateEvening(phone: SimulatedPhone, night: Night) {
  const { permissions, systemAlarm } = phone.device;
  permissions.statuses.notifications =
    night.notifications ?? permissions.statuses.notifications;
  systemAlarm.status.authorization =
    night.authorization ?? systemAlarm.status.authorization;
  phone.failingCall = night.eveningFault;
  await completeTasks(phone);

  if (night.proDurationHours !== null) {
    await setProEnd(phone, addHours(phone.now, night.proDurationHours));
  }
  for (const edit of phone.app.isLoaded ? night.edits : []) {
    await editAlarm(phone, edit);
  }
}

async function interruptTask(
  phone: SimulatedPhone,
  { isReboot, durationMinutes }: NonNullable<Night['interruption']>,
) {
  await phone.openApp();
  const sessions = phone.app.isSaved ? phone.app.state.openSessions : [];
  if (isReboot) {
    phone.powerOff();
  } else {
    phone.app.kill();
  }
  await phone.advanceClock(addMinutes(phone.now, durationMinutes));
  await phone.openApp();

  for (const { id } of sessions.filter(
    ({ firedAt }) => phone.now <= addMinutes(firedAt, 60),
  )) {
    phone.checkInvariant(
      'stopWithoutTask',
      phone.soundingIds.includes(id) || !phone.app.isLoaded,
      `${id} did not resume`,
    );
  }
}

/** Runs 24 hours: edits in the evening, sleep until the first sound, the tasks, then the day. */
export async function simulateNight(phone: SimulatedPhone, night: Night) {
  const end = addHours(phone.now, 24);
  const wakeDeadline = addHours(phone.now, 18);
  await simulateEvening(phone, night);

  if (night.overnightState === 'appKilled') {
    phone.app.kill();
  } else if (night.overnightState === 'phoneOff') {
    phone.powerOff();
  }
  if (night.overnightTimeZone) {
    await phone.changeTimeZone(night.overnightTimeZone);
  }
  await phone.advanceClock(wakeDeadline, true);

  phone.failingCall = night.morningFault;
  await phone.advanceClock(addMinutes(phone.now, night.responseDelayMinutes));
  if (night.interruption) {
    await interruptTask(phone, night.interruption);
  }
  await completeTasks(phone);

  phone.failingCall = null;
  await completeTasks(phone);
  if (night.morningTimeZone) {
    await phone.changeTimeZone(night.morningTimeZone);
  }
  while (phone.now < end) {
    await phone.advanceClock(end, true);
    await completeTasks(phone);
  }
}
