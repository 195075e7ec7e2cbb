import type { TaskType } from '../../models/Task';
import type { PermissionName, PermissionStatus } from '../platform/Permissions';
import type { SystemAlarmStatus } from '../platform/SystemAlarm';
import {
  CHECK_IDS,
  type CheckId,
  type CheckResult,
  READINESS_PROBLEMS,
  type ReadinessCheck,
  type ReadinessProblem,
} from './ReadinessCheck';

export interface ReadinessInput {
  hasSchedulingFailure: boolean;
  hasUnsavedState: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  systemAlarm: SystemAlarmStatus;
  systemAlarmsEnabled: boolean;
  /** True where the system alarm raises a low volume while it rings. */
  isVolumeEnforced: boolean;
  /** Null until the sensor has been probed. */
  isMotionSensorWorking: boolean | null;
  /** The tasks of the alarms that are switched on. */
  taskTypes: TaskType[];
}

const MIN_VOLUME = 0.25;

const NOTIFICATION_RESULTS: Record<PermissionStatus, CheckResult> = {
  granted: 'passed',
  requestable: 'notificationsRequestable',
  denied: 'notificationsDenied',
  unavailable: 'notificationsDenied',
};

const CAMERA_RESULTS: Record<PermissionStatus, CheckResult> = {
  granted: 'passed',
  requestable: 'cameraRequestable',
  denied: 'cameraDenied',
  unavailable: 'cameraUnavailable',
};

const AUTHORIZATION_RESULTS: Record<
  SystemAlarmStatus['authorization'],
  CheckResult
> = {
  authorized: 'passed',
  notDetermined: 'systemAlarmRequestable',
  denied: 'systemAlarmDenied',
  unsupported: 'systemAlarmUnsupported',
};

function checkSystemAlarm({
  systemAlarm: { authorization },
  systemAlarmsEnabled,
}: ReadinessInput): CheckResult {
  return systemAlarmsEnabled || authorization === 'unsupported'
    ? AUTHORIZATION_RESULTS[authorization]
    : 'systemAlarmDisabled';
}

function checkMotionSensor(isWorking: boolean | null): CheckResult {
  return requireTrue(isWorking, 'motionSensorUnavailable') ?? 'pending';
}

/** Returns null for a null `flag`, which the phone does not report. */
function requireTrue(
  flag: boolean | null,
  problem: ReadinessProblem,
): CheckResult | null {
  if (flag === null) {
    return null;
  }
  return flag ? 'passed' : problem;
}

function requireFalse(
  flag: boolean | null,
  problem: ReadinessProblem,
): CheckResult | null {
  return requireTrue(flag === null ? null : !flag, problem);
}

/** Runs the checks that apply to this phone and to `input.taskTypes`. */
export function runReadinessChecks(input: ReadinessInput): ReadinessCheck[] {
  const { permissions, systemAlarm: status, taskTypes } = input;
  const needsMotionSensor = taskTypes.includes('jump');
  const needsCamera = taskTypes.includes('photo') || taskTypes.includes('code');
  const isAudible = input.isVolumeEnforced || status.volume >= MIN_VOLUME;

  const results: Record<CheckId, CheckResult | null> = {
    schedule: requireFalse(input.hasSchedulingFailure, 'schedulingFailed'),
    storage: requireFalse(input.hasUnsavedState, 'storageFailed'),
    notifications: NOTIFICATION_RESULTS[permissions.notifications],
    systemAlarm: checkSystemAlarm(input),
    fullScreen: requireTrue(status.canUseFullScreenIntent, 'fullScreenDenied'),
    doNotDisturb: requireFalse(
      status.isMutedByDoNotDisturb,
      'mutedByDoNotDisturb',
    ),
    powerSave: requireFalse(status.isPowerSaveMode, 'powerSaveMode'),
    battery: requireFalse(status.isBatteryRestricted, 'batteryRestricted'),
    volume: requireTrue(isAudible, 'volumeLow'),
    motionSensor: needsMotionSensor
      ? checkMotionSensor(input.isMotionSensorWorking)
      : null,
    camera: needsCamera ? CAMERA_RESULTS[permissions.camera] : null,
  };
  return CHECK_IDS.flatMap(id => {
    const result = results[id];
    return result === null ? [] : { id, result };
  });
}

/** Most serious first. */
export function listProblems(checks: ReadinessCheck[]): ReadinessProblem[] {
  return READINESS_PROBLEMS.filter(problem =>
    checks.some(({ result }) => result === problem),
  );
}
