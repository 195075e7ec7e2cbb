import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import type { DeviceServices } from '../core/platform/DeviceServices';
import { App } from './App';

export function registerApp(services: DeviceServices): void {
  function Root(): ReactElement {
    return <App services={services} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
