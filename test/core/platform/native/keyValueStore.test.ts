import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { keyValueStore } from '../../../../src/core/platform/native/keyValueStore';
import { runUntilTimeout } from './runUntilTimeout';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const database = createAsyncStorage('jump-wake');

it('lists the keys of the database', async () => {
  await database.setItem('settings', '{}');

  expect(await keyValueStore.getAllKeys()).toEqual(['settings']);
});

it.each(['getAllKeys', 'getMany', 'setMany', 'removeMany'] as const)(
  'rejects when %s never settles',
  async method => {
    jest
      .spyOn(database, method)
      .mockReturnValueOnce(new Promise<never>(() => {}));

    const result = runUntilTimeout(() =>
      Reflect.apply(keyValueStore[method], keyValueStore, []),
    );

    await expect(result).rejects.toThrow(`${method} timed out`);
  },
);
