import { atom } from 'jotai';

import type {
  PermissionName,
  PermissionStatus,
} from '../core/platform/Permissions';
import { reconcileAlarmsAtom } from './engine/reconcileAlarmsAtom';
import { servicesAtom } from './servicesAtom';

export const requestPermissionAtom = atom(
  null,
  async (get, set, name: PermissionName): Promise<PermissionStatus> => {
    const status = await get(servicesAtom).permissions.request(name);
    await set(reconcileAlarmsAtom);
    return status;
  },
);

export const requestSystemAlarmAtom = atom(
  null,
  async (get, set): Promise<void> => {
    await get(servicesAtom).systemAlarm.requestAuthorization();
    await set(reconcileAlarmsAtom);
  },
);
