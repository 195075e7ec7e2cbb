import { addSeconds } from 'date-fns/addSeconds';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';

import type { Alarm } from '../../src/models/Alarm';
import type { CodeSet } from '../../src/models/CodeSet';
import type { Entitlement } from '../../src/models/Entitlement';
import {
  FEATURE_VECTOR_LENGTH,
  type PhotoRef,
} from '../../src/models/PhotoRef';
import type { Session } from '../../src/models/Session';
import { DEFAULT_SETTINGS, type Settings } from '../../src/models/Settings';
import { INITIAL_STATE, type StoredState } from '../../src/models/StoredState';

// Date-times without an offset are local to the test's zone, Europe/Berlin by default.

/** A Thursday evening. */
export const DEFAULT_NOW = '2027-01-14T22:42';
/** When the default alarm first rings. */
export const FIRST_OCCURRENCE = '2027-01-15T06:30';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const WEEKDAYS = [1, 2, 3, 4, 5];

/** A daily 06:30 alarm with 10 jumps, saved at DEFAULT_NOW. */
export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return {
    id: 'alarm-1',
    time: '06:30',
    label: '',
    repeatDays: EVERY_DAY,
    enabled: true,
    soundId: 'risingLoop',
    taskType: 'jump',
    jumpGoal: 10,
    difficulty: 'balanced',
    photoId: null,
    codeSetId: null,
    systemAlarmId: null,
    notificationIds: [],
    createdAt: new Date(DEFAULT_NOW).toISOString(),
    excludedDate: null,
    ...overrides,
    armedAfter: formatISO(new Date(overrides.armedAfter ?? DEFAULT_NOW)),
  };
}

export function buildPhoto(overrides: Partial<PhotoRef> = {}): PhotoRef {
  return {
    id: 'photo-1',
    fileUri: 'photo-1.jpg',
    featureVector: Array.from({ length: FEATURE_VECTOR_LENGTH }, () => 1 / 16),
    modelVersion: 1,
    hint: 'kitchen sink',
    createdAt: new Date(DEFAULT_NOW).toISOString(),
    ...overrides,
  };
}

export function buildCodeSet(overrides: Partial<CodeSet> = {}): CodeSet {
  return {
    id: 'code-set-1',
    primaryPayload: '4006381333931',
    primaryFormat: 'ean13',
    backupPayload: null,
    backupFormat: null,
    generated: false,
    backupGenerated: false,
    ...overrides,
  };
}

/** Lifetime Pro. */
export function buildEntitlement(
  overrides: Partial<Entitlement> = {},
): Entitlement {
  return {
    pro: true,
    source: 'lifetime',
    expiresAt: null,
    willRenew: false,
    lifetimeTrialStartedAt: null,
    ...overrides,
  };
}

/** Settings after onboarding. */
export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...DEFAULT_SETTINGS, tutorialDone: true, ...overrides };
}

/** A session with 10 jumps, completed 90 s after `firedAt`. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  const firedAt = new Date(overrides.firedAt ?? '2027-01-14T06:30');
  return {
    id: `${overrides.alarmId ?? 'alarm-1'}@${format(firedAt, "yyyy-MM-dd'T'HH:mm")}`,
    alarmId: 'alarm-1',
    label: '',
    taskType: 'jump',
    localDate: format(firedAt, 'yyyy-MM-dd'),
    utcOffset: format(firedAt, 'xxx'),
    startedAt: addSeconds(firedAt, 60).toISOString(),
    completedAt: addSeconds(firedAt, 90).toISOString(),
    state: 'completed',
    jumpsCounted: 10,
    rejectedMotions: 0,
    attempts: 0,
    ...overrides,
    firedAt: firedAt.toISOString(),
  };
}

export function buildState(overrides: Partial<StoredState> = {}): StoredState {
  return { ...INITIAL_STATE, settings: buildSettings(), ...overrides };
}

/** A Pro user's daily 06:30 photo alarm. */
export function buildPhotoAlarmState(
  overrides: Partial<StoredState> = {},
): StoredState {
  const photo = buildPhoto();
  return buildState({
    alarms: [buildAlarm({ taskType: 'photo', photoId: photo.id })],
    photos: [photo],
    entitlement: buildEntitlement(),
    ...overrides,
  });
}

/** A Pro user's daily 06:30 code alarm. */
export function buildCodeAlarmState(
  overrides: Partial<StoredState> = {},
): StoredState {
  const codeSet = buildCodeSet();
  return buildState({
    alarms: [buildAlarm({ taskType: 'code', codeSetId: codeSet.id })],
    codeSets: [codeSet],
    entitlement: buildEntitlement(),
    ...overrides,
  });
}
