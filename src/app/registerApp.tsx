import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { createAppStore } from '../atoms/servicesAtom';
import type { DeviceServices } from '../core/platform/DeviceServices';
import { App } from './App';

export function registerApp(services: DeviceServices): void {
  // Outside Root, which Android mounts again whenever it recreates the activity.
  const store = createAppStore(services);

  function Root(): ReactElement {
    return <App store={store} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
