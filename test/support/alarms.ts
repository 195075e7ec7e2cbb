import { fireEvent, screen } from '@testing-library/react-native';

import { loadState } from '../../src/core/storage/loadState';
import { AlarmCard } from '../../src/features/alarms/components/AlarmCard';
import type { FakeDevice } from '../fakes/createFakeDevice';
import type { DeviceSetup } from './prepareDevice';
import { renderApp, type RenderedApp, runAndSettle } from './renderApp';

/** The name of the row of `buildAlarm()`. */
export const DEFAULT_ROW_NAME = /^6:30 AM/;

export async function readStoredState({ device }: RenderedApp) {
  return (await loadState(device.keyValueStore)).state;
}

export async function readStoredAlarms(app: RenderedApp) {
  return (await readStoredState(app)).alarms;
}

/** Opens the editor on the 6:30 alarm of `setup`, or on a new alarm if `setup` has none. */
export async function renderEditor(setup: DeviceSetup = {}) {
  const app = await renderApp(setup);
  await app.press(setup.alarms ? DEFAULT_ROW_NAME : 'Add alarm');
  return app;
}

export async function selectTime(app: RenderedApp, time: string) {
  await app.press(/^Time, /);
  await runAndSettle(() =>
    fireEvent.changeText(screen.getByLabelText('Time wheel'), time),
  );
}

/** Fires from the card, because Testing Library drops events from its disabled controls. */
export function fireSwipeEvent(eventName: string) {
  return runAndSettle(() =>
    fireEvent(screen.UNSAFE_getByType(AlarmCard), eventName),
  );
}

export async function swipeRow() {
  await fireSwipeEvent('swipeableOpenStartDrag');
  await fireSwipeEvent('swipeableWillOpen');
}

export function denyNotifications({ permissions }: FakeDevice) {
  permissions.statuses.notifications = 'denied';
}

/** Makes the OS reject every scheduling call. Returns a function that undoes it. */
export function rejectScheduling({ alarmScheduler, systemAlarm }: FakeDevice) {
  const error = new Error('The OS rejected the call');
  const spies = [
    jest.spyOn(alarmScheduler, 'schedule').mockRejectedValue(error),
    jest.spyOn(alarmScheduler, 'scheduleTest').mockRejectedValue(error),
    jest.spyOn(systemAlarm, 'replaceSchedule').mockRejectedValue(error),
  ];
  return () => spies.forEach(spy => spy.mockRestore());
}

export function rejectWrites({ keyValueStore }: FakeDevice) {
  return jest
    .spyOn(keyValueStore, 'setMany')
    .mockRejectedValue(new Error('The disk is full'));
}
