import { DEFAULT_SETTINGS } from '../../src/models/Settings';
import type { DeviceSetup } from './prepareDevice';
import { renderApp, type RenderedApp } from './renderApp';

export function renderOnboarding(setup: DeviceSetup = {}) {
  return renderApp({ settings: DEFAULT_SETTINGS, ...setup });
}

export async function advanceCards(app: RenderedApp, cardCount = 3) {
  for (let index = 0; index < cardCount; index += 1) {
    await app.press('Next');
  }
}
