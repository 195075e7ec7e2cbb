import { useAtomValue } from 'jotai';

import { servicesAtom } from '../atoms/servicesAtom';
import type { DeviceServices } from '../core/platform/DeviceServices';

export function useServices(): DeviceServices {
  return useAtomValue(servicesAtom);
}
