import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../src/app/App';
import { createAppStore } from '../../src/atoms/servicesAtom';
import { flushPromises } from './flushPromises';
import { type DeviceSetup, prepareDevice } from './prepareDevice';

/** Longer than any transition, shorter than a snackbar. */
const ANIMATION_DURATION_MS = 600;

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Runs a device event, then lets the app's promises and animations finish. */
export async function runAndSettle(
  event: () => void = () => {},
): Promise<void> {
  await act(async () => {
    event();
    await flushPromises();
  });
  await act(async () => {
    jest.advanceTimersByTime(ANIMATION_DURATION_MS);
    await flushPromises();
  });
}

/** Launches the whole app on a fake device, past onboarding unless `settings` say otherwise. */
export async function renderApp(setup: DeviceSetup = {}) {
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask'] });
  // Animations measure their progress with Date.now.
  jest.spyOn(Date, 'now').mockImplementation(() => jest.now());
  const device = await prepareDevice(setup);
  const user = userEvent.setup();

  async function launchApp() {
    render(<App store={createAppStore(device)} />);
    await runAndSettle();
  }

  await launchApp();
  return {
    device,
    user,
    launchApp,
    killApp() {
      screen.unmount();
      device.alarmPlayer.stop();
    },
    /** Takes a local date-time, such as FIRST_OCCURRENCE. */
    setClock: (now: string) =>
      runAndSettle(() => device.clock.setNow(new Date(now))),
    advanceClock: (durationMs: number) =>
      runAndSettle(() =>
        device.clock.setNow(
          new Date(device.clock.getNow().getTime() + durationMs),
        ),
      ),
    setAppState: (state: 'foreground' | 'background') =>
      runAndSettle(() => device.appLifecycle.setState(state)),
    async press(name: string | RegExp, role = 'button') {
      await user.press(screen.getByRole(role, { name }));
      await runAndSettle();
    },
  };
}
