import { Linking } from 'react-native';

import { createBaseServices } from '../../../../src/core/platform/native/createBaseServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it('stores and removes values in batches', async () => {
  const { keyValueStore } = createBaseServices();

  await keyValueStore.setMany({ alarms: '[]', settings: '{}' });
  await keyValueStore.removeMany(['settings']);

  expect(await keyValueStore.getMany(['alarms', 'settings'])).toEqual({
    alarms: '[]',
    settings: null,
  });
});

it('opens a URL through the system', async () => {
  await createBaseServices().linking.openURL('https://example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com');
});

it('writes an error to the device log', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('disk full');

  createBaseServices().logger.logError('Failed to save', error);

  expect(consoleError).toHaveBeenCalledWith('Failed to save', error);
});
