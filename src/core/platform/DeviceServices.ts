import type { AccountServices } from './AccountServices';
import type { AlarmServices } from './AlarmServices';
import type { BaseServices } from './BaseServices';
import type { BillingService } from './BillingService';
import type { CameraServices } from './CameraServices';
import type { SharingServices } from './SharingServices';

/** Everything that the app needs from a phone. Each entry point hands in its own. */
export interface DeviceServices
  extends
    BaseServices,
    AlarmServices,
    CameraServices,
    SharingServices,
    AccountServices {
  billing: BillingService;
}
