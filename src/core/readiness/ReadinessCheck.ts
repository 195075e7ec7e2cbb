/** Most serious first. */
export const READINESS_PROBLEMS = [
  'schedulingFailed',
  'storageFailed',
  'notificationsDenied',
  'notificationsRequestable',
  'systemAlarmDenied',
  'systemAlarmRequestable',
  'systemAlarmDisabled',
  'mutedByDoNotDisturb',
  'cameraUnavailable',
  'cameraDenied',
  'motionSensorUnavailable',
  'batteryRestricted',
  'fullScreenDenied',
  'powerSaveMode',
  'volumeLow',
  'cameraRequestable',
  // It has no fix, so a higher rank would hide the other problems permanently.
  'systemAlarmUnsupported',
] as const;

export type ReadinessProblem = (typeof READINESS_PROBLEMS)[number];

export type CheckResult = ReadinessProblem | 'passed' | 'pending';

/** In display order. */
export const CHECK_IDS = [
  'schedule',
  'storage',
  'notifications',
  'systemAlarm',
  'fullScreen',
  'doNotDisturb',
  'powerSave',
  'battery',
  'volume',
  'motionSensor',
  'camera',
] as const;

export type CheckId = (typeof CHECK_IDS)[number];

export interface ReadinessCheck {
  id: CheckId;
  result: CheckResult;
}

/** Distinguishes a failed operation of the app from a phone setting. */
export function isAppFailure(problem: ReadinessProblem): boolean {
  return problem === 'schedulingFailed' || problem === 'storageFailed';
}
