import {
  DEFAULT_DEVICE_SETTINGS,
  type DeviceSettings,
} from '../../../dev/preview/device/deviceSettings';
import { PREVIEW_KEYS } from '../../../dev/preview/storageKeys';
import type { Session } from '../../../src/models/Session';
import type { StoredState } from '../../../src/models/StoredState';
import { FakeKeyValueStore } from '../../fakes/FakeKeyValueStore';
import { buildState, DEFAULT_NOW } from '../../support/builders';
import { seedState } from '../../support/seedState';

export interface PreviewSetup extends Partial<StoredState> {
  now?: string;
  history?: Session[];
  device?: Partial<DeviceSettings>;
}

/** Returns the localStorage of a phone that is past onboarding, with every permission granted. */
export async function createStorageEntries({
  now = DEFAULT_NOW,
  history = [],
  device,
  ...overrides
}: PreviewSetup) {
  const state = buildState({ ...overrides, unsavedSessions: history });
  const store = new FakeKeyValueStore();
  await seedState(store, state);

  const entries = Object.fromEntries(
    [...store.entries].map(([key, value]) => [
      PREVIEW_KEYS.appDataPrefix + key,
      value,
    ]),
  );
  entries[PREVIEW_KEYS.clockOffsetMs] = String(
    new Date(now).getTime() - Date.now(),
  );
  entries[PREVIEW_KEYS.deviceSettings] = JSON.stringify({
    ...DEFAULT_DEVICE_SETTINGS,
    notifications: 'granted',
    camera: 'granted',
    authorization: 'authorized',
    ...device,
  });
  if (state.entitlement.pro && state.entitlement.source !== 'localTrial') {
    entries[PREVIEW_KEYS.storeEntitlement] = JSON.stringify(state.entitlement);
  }
  return entries;
}
