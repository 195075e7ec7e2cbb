import type { DeviceSetup } from './prepareDevice';
import { renderApp, type RenderedApp } from './renderApp';

export async function renderSettings(setup?: DeviceSetup) {
  const app = await renderApp(setup);
  await app.press('Settings');
  return app;
}

/** Presses the subscription status row of Settings. */
export function openPaywall(app: RenderedApp) {
  return app.press(/Free plan|Pro (trial|Monthly|Yearly|Lifetime)/);
}

export async function renderPaywall(setup?: DeviceSetup) {
  const app = await renderSettings(setup);
  await openPaywall(app);
  return app;
}

export async function startLifetimeTrial(app: RenderedApp) {
  await app.press(/Lifetime/, 'radio');
  await app.press('Start 7-day trial');
}
