import type { SystemAlarmStatus } from '../../../src/core/platform/SystemAlarm';
import {
  listProblems,
  type ReadinessInput,
  runReadinessChecks,
} from '../../../src/core/readiness/readinessChecks';
import type { TaskType } from '../../../src/models/Task';

function runChecks(
  overrides: Partial<ReadinessInput>,
  status: Partial<SystemAlarmStatus> = {},
) {
  return runReadinessChecks({
    hasSchedulingFailure: false,
    hasUnsavedState: false,
    permissions: { notifications: 'granted', camera: 'granted' },
    systemAlarmsEnabled: true,
    isVolumeEnforced: false,
    isMotionSensorWorking: true,
    taskTypes: [],
    systemAlarm: {
      authorization: 'authorized',
      volume: 1,
      isPowerSaveMode: false,
      canUseFullScreenIntent: null,
      isBatteryRestricted: null,
      isMutedByDoNotDisturb: null,
      ...status,
    },
    ...overrides,
  });
}

describe('runReadinessChecks', () => {
  it('omits the settings that the phone does not report', () => {
    const checks = runChecks({});

    expect(checks.map(({ id }) => id)).toEqual([
      'schedule',
      'storage',
      'notifications',
      'systemAlarm',
      'powerSave',
      'volume',
    ]);
  });

  it.each<[TaskType[], string[]]>([
    [[], []],
    [['jump'], ['motionSensorUnavailable']],
    [['photo'], ['cameraUnavailable']],
    [['code'], ['cameraUnavailable']],
  ])(
    'checks only the hardware that the tasks %j need',
    (taskTypes, expected) => {
      const checks = runChecks({
        taskTypes,
        isMotionSensorWorking: false,
        permissions: { notifications: 'granted', camera: 'unavailable' },
      });

      expect(listProblems(checks)).toEqual(expected);
    },
  );

  it.each([
    { volume: 0.24, isVolumeEnforced: false, expected: ['volumeLow'] },
    { volume: 0.25, isVolumeEnforced: false, expected: [] },
    { volume: 0, isVolumeEnforced: true, expected: [] },
  ])(
    'reports $expected at volume $volume with isVolumeEnforced $isVolumeEnforced',
    ({ volume, isVolumeEnforced, expected }) => {
      const checks = runChecks({ isVolumeEnforced }, { volume });

      expect(listProblems(checks)).toEqual(expected);
    },
  );

  it.each([
    ['authorized', 'systemAlarmDisabled'],
    ['denied', 'systemAlarmDisabled'],
    ['unsupported', 'systemAlarmUnsupported'],
  ] as const)(
    'reports a disabled system alarm that is %s as %s',
    (authorization, expected) => {
      const checks = runChecks(
        { systemAlarmsEnabled: false },
        { authorization },
      );

      expect(listProblems(checks)).toEqual([expected]);
    },
  );
});

describe('listProblems', () => {
  it('sorts by seriousness, with the unfixable problem last', () => {
    const checks = runChecks(
      {
        hasSchedulingFailure: true,
        hasUnsavedState: true,
        permissions: { notifications: 'denied', camera: 'denied' },
        taskTypes: ['code'],
      },
      { authorization: 'unsupported', isPowerSaveMode: true },
    );

    expect(listProblems(checks)).toEqual([
      'schedulingFailed',
      'storageFailed',
      'notificationsDenied',
      'cameraDenied',
      'powerSaveMode',
      'systemAlarmUnsupported',
    ]);
  });
});
