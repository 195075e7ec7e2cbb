import { AppState } from 'react-native';

import { appLifecycle } from '../../../../src/core/platform/native/appLifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('in state %s has isInForeground %s', (state, expected) => {
  AppState.currentState = state;

  expect(appLifecycle.isInForeground()).toBe(expected);
});

it('notifies a subscriber of a state change', () => {
  const onChange = jest.fn();
  appLifecycle.subscribe(onChange);
  const [eventName, listener] = addEventListener.mock.lastCall!;

  listener('active');

  expect(eventName).toBe('change');
  expect(onChange).toHaveBeenCalledTimes(1);
});

it('removes its listener on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = appLifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
