import 'react-native-get-random-values';

import { registerApp } from './src/app/registerApp';
import { createDeviceServices } from './src/core/platform/native/createDeviceServices';

registerApp(createDeviceServices());
