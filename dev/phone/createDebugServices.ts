import { Config } from 'react-native-config';

import type { DeviceServices } from '../../src/core/platform/DeviceServices';
import { createAccountServices } from '../../src/core/platform/native/createAccountServices';
import { createDeviceServices } from '../../src/core/platform/native/createDeviceServices';
import { FakeBillingService } from '../billing/FakeBillingService';

/** Android reaches it after `adb reverse tcp:8080 tcp:8080`. */
const LOCAL_SERVER_URL = 'http://localhost:8080';

/** The phone's adapters, with a store that charges nothing and the local server. */
export function createDebugServices(): DeviceServices {
  const services = createDeviceServices();
  return {
    ...services,
    ...createAccountServices(Config.API_BASE_URL || LOCAL_SERVER_URL),
    billing: new FakeBillingService(services.clock),
  };
}
