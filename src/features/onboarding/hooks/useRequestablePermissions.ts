import { atom, useStore } from 'jotai';
import { useState } from 'react';

import { deviceStatusAtom } from '../../../atoms/deviceStatusAtoms';
import { settingsAtom } from '../../../atoms/stateAtoms';

export type AlarmPermission = 'notifications' | 'systemAlarm';

const requestablePermissionsAtom = atom(get => {
  const { permissions, systemAlarm } = get(deviceStatusAtom);
  const requestablePermissions: AlarmPermission[] = [];
  if (permissions.notifications === 'requestable') {
    requestablePermissions.push('notifications');
  }
  if (
    systemAlarm.authorization === 'notDetermined' &&
    get(settingsAtom).systemAlarmsEnabled
  ) {
    requestablePermissions.push('systemAlarm');
  }
  return requestablePermissions;
});

/** Read once, so that answering a prompt does not change the steps while one is on screen. */
export function useRequestablePermissions(): AlarmPermission[] {
  const store = useStore();
  const [permissions] = useState(() => store.get(requestablePermissionsAtom));
  return permissions;
}
