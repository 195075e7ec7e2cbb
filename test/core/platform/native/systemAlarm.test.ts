import { Platform } from 'react-native';

import type { Spec } from '../../../../src/core/platform/native/specs/NativeSystemAlarm';
import { createSystemAlarm } from '../../../../src/core/platform/native/systemAlarm';
import type {
  AlarmSchedule,
  ExactOccurrence,
} from '../../../../src/core/platform/SystemAlarm';
import { runUntilTimeout } from './runUntilTimeout';

const OCCURRENCE: ExactOccurrence = {
  occurrenceId: 'alarm-1@2027-01-15T06:30',
  timestampMs: Date.parse('2027-01-15T05:30:00Z'),
  content: {
    title: 'Work',
    body: 'Jump 10 times',
    soundFileName: 'sunrise.wav',
  },
};
const SCHEDULE: AlarmSchedule = {
  rules: [],
  testOccurrence: OCCURRENCE,
  closedOccurrenceIds: [],
};

function createNativeModule() {
  return {
    replaceSchedule: jest.fn(),
    getFiredOccurrences: jest.fn(),
    sustainOccurrence: jest.fn(),
    completeOccurrence: jest.fn(),
    consumeTappedOccurrenceId: jest.fn(),
    getStatus: jest.fn(),
    requestAuthorization: jest.fn(),
    openSettings: jest.fn(),
    onChange: jest.fn(),
  } satisfies Spec;
}

it.each([
  ['android', true],
  ['ios', false],
] as const)('on %s has ownsPlayback %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createSystemAlarm(createNativeModule()).ownsPlayback).toBe(expected);
});

it.each([
  ['replaceSchedule', [SCHEDULE]],
  ['getFiredOccurrences', []],
  ['sustainOccurrence', [OCCURRENCE, true]],
  ['completeOccurrence', [OCCURRENCE.occurrenceId]],
  ['consumeTappedOccurrenceId', []],
  ['getStatus', []],
  ['requestAuthorization', []],
  ['openSettings', ['battery']],
] as const)('forwards %s to the native module', async (method, parameters) => {
  const nativeModule = createNativeModule();
  const nativeResult = Symbol('nativeResult');
  nativeModule[method].mockResolvedValue(nativeResult);
  const systemAlarm = createSystemAlarm(nativeModule);

  const result = Reflect.apply(systemAlarm[method], systemAlarm, parameters);

  expect(nativeModule[method]).toHaveBeenCalledWith(...parameters);
  await expect(result).resolves.toBe(nativeResult);
});

it.each([
  'replaceSchedule',
  'getFiredOccurrences',
  'sustainOccurrence',
  'completeOccurrence',
  'consumeTappedOccurrenceId',
  'getStatus',
] as const)('rejects when %s never settles', async method => {
  const nativeModule = createNativeModule();
  nativeModule[method].mockReturnValue(new Promise(() => {}));
  const systemAlarm = createSystemAlarm(nativeModule);

  const result = runUntilTimeout(() =>
    Reflect.apply(systemAlarm[method], systemAlarm, []),
  );

  await expect(result).rejects.toThrow(`${method} timed out`);
});

it('passes a subscriber to the native change event', () => {
  const nativeModule = createNativeModule();
  const onChange = jest.fn();

  createSystemAlarm(nativeModule).subscribe(onChange);

  expect(nativeModule.onChange).toHaveBeenCalledWith(onChange);
});

it('removes the native subscription on unsubscribe', () => {
  const nativeModule = createNativeModule();
  const subscription = { remove: jest.fn() };
  nativeModule.onChange.mockReturnValue(subscription);
  const unsubscribe = createSystemAlarm(nativeModule).subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
