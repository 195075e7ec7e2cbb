import type { Session } from '../../src/models/Session';
import type { StoredState } from '../../src/models/StoredState';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { buildState, DEFAULT_NOW } from './builders';
import { seedState } from './seedState';

export interface DeviceSetup extends Partial<StoredState> {
  now?: string;
  history?: Session[];
  /** Changes the fakes before the app launches. */
  configureDevice?: (device: FakeDevice) => void;
}

/** Returns a fake device whose storage holds the given state and history. */
export async function prepareDevice({
  now = DEFAULT_NOW,
  history = [],
  configureDevice,
  ...overrides
}: DeviceSetup): Promise<FakeDevice> {
  const device = createFakeDevice(new Date(now));
  const state = buildState({ ...overrides, unsavedSessions: history });
  await seedState(device.keyValueStore, state);
  state.photos.forEach(({ fileUri }) =>
    device.photoFiles.files.set(fileUri, 'reference-jpeg'),
  );
  if (state.entitlement.pro && state.entitlement.source !== 'localTrial') {
    device.billing.entitlement = state.entitlement;
  }
  configureDevice?.(device);
  return device;
}
