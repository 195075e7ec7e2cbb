import 'react-native-get-random-values';

import { registerApp } from '../../src/app/registerApp';
import { createDebugServices } from './createDebugServices';

registerApp(createDebugServices());
