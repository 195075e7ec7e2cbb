import { atom, createStore } from 'jotai';

import type { DeviceServices } from '../core/platform/DeviceServices';

export type AppStore = ReturnType<typeof createStore>;

const injectedServicesAtom = atom<DeviceServices | null>(null);

export const servicesAtom = atom((get): DeviceServices => {
  const services = get(injectedServicesAtom);
  if (services === null) {
    throw new Error('servicesAtom requires a store from createAppStore');
  }
  return services;
});

export function createAppStore(services: DeviceServices): AppStore {
  const store = createStore();
  store.set(injectedServicesAtom, services);
  return store;
}
