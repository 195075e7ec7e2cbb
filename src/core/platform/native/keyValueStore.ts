import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../KeyValueStore';

const DATABASE_NAME = 'jump-wake';

export const keyValueStore: KeyValueStore = createAsyncStorage(DATABASE_NAME);
