import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export type AlarmContent = {
  title: string;
  body: string;
  /** A bundled file, extension included. */
  soundFileName: string;
};

/**
 * Rings at a wall-clock time in the device's current zone. A time in a DST gap
 * moves forward by the gap; a repeated time rings at its first instant. The
 * occurrence ID is `${alarmId}@${yyyy-MM-dd}T${HH:mm}`, with the rule's own
 * hour and minute.
 */
export type AlarmRule = {
  alarmId: string;
  hour: number;
  minute: number;
  /** 0 is Sunday. Empty for a fixed rule. */
  weekdays: number[];
  /** Local date (yyyy-MM-dd) of a fixed rule. Null for a weekly rule. */
  date: string | null;
  /**
   * ISO 8601 with a UTC offset. Occurrences at or before it never ring. After a
   * zone change, its local date-time applies in the new zone.
   */
  armedAfter: string;
  content: AlarmContent;
};

/** One occurrence at an exact instant. */
export type ExactOccurrence = {
  occurrenceId: string;
  timestampMs: number;
  content: AlarmContent;
};

export type AlarmSchedule = {
  rules: AlarmRule[];
  testOccurrence: ExactOccurrence | null;
  /** These stop if they are sounding, and never sound again. */
  closedOccurrenceIds: string[];
};

export type FiredOccurrence = {
  occurrenceId: string;
  /** The scheduled instant. */
  timestampMs: number;
  /** True while it sounds or is re-armed to sound again. */
  isSounding: boolean;
};

export type NativeAlarmStatus = {
  authorization: 'unsupported' | 'notDetermined' | 'denied' | 'authorized';
  /** Low Power Mode or Battery Saver. */
  isPowerSaveMode: boolean;
  /** 0 to 1: the alarm stream on Android, the output volume on iOS. */
  volume: number;
  /** The next three apply to Android only and are null on iOS. */
  canUseFullScreenIntent: boolean | null;
  isBatteryRestricted: boolean | null;
  isMutedByDoNotDisturb: boolean | null;
};

export interface Spec extends TurboModule {
  /** Replaces all rules. An occurrence that has fired keeps ringing until it is closed. */
  replaceSchedule(schedule: AlarmSchedule): Promise<void>;
  /** Occurrences that have fired and are not closed. */
  getFiredOccurrences(): Promise<FiredOccurrence[]>;
  /**
   * Called every few seconds for the session on screen. Android makes sure that
   * the service sounds it. iOS keeps one alarm at most 60 s ahead, and silences
   * and postpones it only while `isAppPlaying` and the speaker is audible.
   */
  sustainOccurrence(
    occurrence: ExactOccurrence,
    isAppPlaying: boolean,
  ): Promise<void>;
  /** Closes the occurrence at once. */
  completeOccurrence(occurrenceId: string): Promise<void>;
  /** Returns, once, the occurrence whose notification or alarm button the user tapped. */
  consumeTappedOccurrenceId(): Promise<string | null>;
  getStatus(): Promise<NativeAlarmStatus>;
  /** Shows the system prompt if the user has not answered it. */
  requestAuthorization(): Promise<void>;
  /** `page` is authorization, fullScreenIntent, battery, powerSave, volume or doNotDisturb. */
  openSettings(page: string): Promise<void>;
  /** An occurrence fired or was tapped, or the clock, zone or power mode changed. */
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SystemAlarm');
