import type { DeviceSetup } from './prepareDevice';
import { renderApp, type RenderedApp } from './renderApp';

export async function renderProgress(setup: DeviceSetup = {}) {
  const app = await renderApp(setup);
  await app.press('Progress', 'tab');
  return app;
}

// After launch, only loading the history lists the keys of the store.

export function failHistoryLoad({ device }: RenderedApp) {
  jest
    .spyOn(device.keyValueStore, 'getAllKeys')
    .mockRejectedValueOnce(new Error('Read failed'));
}

export function blockHistoryLoad({ device }: RenderedApp) {
  jest
    .spyOn(device.keyValueStore, 'getAllKeys')
    .mockReturnValueOnce(new Promise(() => {}));
}
