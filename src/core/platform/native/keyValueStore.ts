import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../KeyValueStore';
import { rejectOnTimeout } from './rejectOnTimeout';

const DATABASE_NAME = 'jump-wake';

const database = createAsyncStorage(DATABASE_NAME);

export const keyValueStore: KeyValueStore = {
  getAllKeys: () => rejectOnTimeout('getAllKeys', database.getAllKeys()),
  getMany: keys => rejectOnTimeout('getMany', database.getMany(keys)),
  setMany: entries => rejectOnTimeout('setMany', database.setMany(entries)),
  removeMany: keys => rejectOnTimeout('removeMany', database.removeMany(keys)),
};
