import { Linking } from 'react-native';

import type { BaseServices } from '../BaseServices';
import { appLifecycle } from './appLifecycle';
import { keyValueStore } from './keyValueStore';
import { logger } from './logger';
import { createPermissions } from './permissions';
import { region } from './region';
import { systemClock } from './systemClock';

export function createBaseServices(): BaseServices {
  return {
    clock: systemClock,
    appLifecycle,
    keyValueStore,
    permissions: createPermissions(),
    region,
    linking: Linking,
    logger,
  };
}
