import type { DeviceServices } from '../DeviceServices';
import { billing } from './billing';
import { createAccountServices } from './createAccountServices';
import { createAlarmServices } from './createAlarmServices';
import { createBaseServices } from './createBaseServices';
import { createCameraServices } from './createCameraServices';
import { createSharingServices } from './createSharingServices';

export function createDeviceServices(): DeviceServices {
  return {
    ...createBaseServices(),
    ...createAlarmServices(),
    ...createCameraServices(),
    ...createSharingServices(),
    ...createAccountServices(),
    billing,
  };
}
