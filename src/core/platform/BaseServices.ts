import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { KeyValueStore } from './KeyValueStore';
import type { Logger } from './Logger';
import type { Permissions } from './Permissions';
import type { Region } from './Region';

/** What every feature may need from the device. */
export interface BaseServices {
  clock: Clock;
  appLifecycle: AppLifecycle;
  keyValueStore: KeyValueStore;
  permissions: Permissions;
  region: Region;
  linking: { openURL(url: string): Promise<unknown> };
  logger: Logger;
}
