import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { lightFormat } from 'date-fns/lightFormat';

import type {
  AlarmRule,
  AlarmSchedule,
  ExactOccurrence,
  FiredOccurrence,
  SystemAlarm,
  SystemAlarmStatus,
  SystemSettingsPage,
} from '../../src/core/platform/SystemAlarm';
import { WAKE_WINDOW_MS } from '../../src/core/session/wakeWindow';
import { Emitter } from './Emitter';
import type { FakeClock } from './FakeClock';

type Occurrence = Pick<FiredOccurrence, 'occurrenceId' | 'timestampMs'>;

/** Follows the native contract on its own, so that tests do not compare the engine with itself. */
function expandRule(rule: AlarmRule, start: Date, end: Date): Occurrence[] {
  const time = [rule.hour, rule.minute]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
  return eachDayOfInterval({ start, end }).flatMap(day => {
    const date = lightFormat(day, 'yyyy-MM-dd');
    const instant = new Date(`${date}T${time}`);
    const isRuleDay =
      rule.date === date || rule.weekdays.includes(day.getDay());
    const isArmed = instant > new Date(rule.armedAfter.slice(0, 19));
    return isRuleDay && isArmed
      ? {
          occurrenceId: `${rule.alarmId}@${date}T${time}`,
          timestampMs: instant.getTime(),
        }
      : [];
  });
}

/** Fires its rules as the clock passes them, whether or not the app is running. */
export class FakeSystemAlarm implements SystemAlarm {
  ownsPlayback = false;
  status: SystemAlarmStatus = {
    authorization: 'authorized',
    isPowerSaveMode: false,
    volume: 1,
    canUseFullScreenIntent: null,
    isBatteryRestricted: null,
    isMutedByDoNotDisturb: null,
  };
  /** The user's answer to the system prompt. */
  promptResponse: SystemAlarmStatus['authorization'] = 'authorized';
  schedule: AlarmSchedule = {
    rules: [],
    testOccurrence: null,
    closedOccurrenceIds: [],
  };
  firedOccurrences: FiredOccurrence[] = [];
  readonly promptAnswers = new Emitter();
  readonly openedSettings: SystemSettingsPage[] = [];

  private readonly changes = new Emitter();
  private readonly clock: FakeClock;
  private closedIds = new Set<string>();
  private checkedUntil: Date;
  private tappedOccurrenceId: string | null = null;

  subscribe = this.changes.subscribe;

  constructor(clock: FakeClock) {
    this.clock = clock;
    this.checkedUntil = clock.getNow();
    clock.changes.subscribe(() => this.fireDueOccurrences());
  }

  get isSounding(): boolean {
    return this.firedOccurrences.some(({ isSounding }) => isSounding);
  }

  async replaceSchedule(schedule: AlarmSchedule): Promise<void> {
    this.schedule = schedule;
    this.setClosedIds(schedule.closedOccurrenceIds);
    this.fireDueOccurrences();
  }

  async getFiredOccurrences(): Promise<FiredOccurrence[]> {
    return this.firedOccurrences;
  }

  async sustainOccurrence(
    occurrence: ExactOccurrence,
    _isAppPlaying: boolean,
  ): Promise<void> {
    this.soundOccurrence(occurrence);
  }

  async completeOccurrence(occurrenceId: string): Promise<void> {
    this.setClosedIds([...this.closedIds, occurrenceId]);
  }

  async consumeTappedOccurrenceId(): Promise<string | null> {
    const occurrenceId = this.tappedOccurrenceId;
    this.tappedOccurrenceId = null;
    return occurrenceId;
  }

  async getStatus(): Promise<SystemAlarmStatus> {
    return { ...this.status };
  }

  async requestAuthorization(): Promise<void> {
    if (this.status.authorization === 'notDetermined') {
      this.status.authorization = this.promptResponse;
      this.promptAnswers.emit();
    }
  }

  async openSettings(page: SystemSettingsPage): Promise<void> {
    this.openedSettings.push(page);
  }

  tapAlarm(): void {
    this.tappedOccurrenceId = this.firedOccurrences[0].occurrenceId;
    this.changes.emit();
  }

  /** After a boot, only occurrences within the wake window sound. */
  handleBoot(): void {
    this.firedOccurrences = this.firedOccurrences.map(occurrence => ({
      ...occurrence,
      isSounding:
        this.clock.getNow().getTime() - occurrence.timestampMs <=
        WAKE_WINDOW_MS,
    }));
  }

  private setClosedIds(occurrenceIds: string[]): void {
    this.closedIds = new Set(occurrenceIds);
    this.firedOccurrences = this.firedOccurrences.filter(
      ({ occurrenceId }) => !this.closedIds.has(occurrenceId),
    );
  }

  private soundOccurrence({ occurrenceId, timestampMs }: Occurrence): void {
    if (!this.closedIds.has(occurrenceId)) {
      this.firedOccurrences = [
        ...this.firedOccurrences.filter(
          fired => fired.occurrenceId !== occurrenceId,
        ),
        { occurrenceId, timestampMs, isSounding: true },
      ];
    }
  }

  private fireDueOccurrences(): void {
    const { rules, testOccurrence } = this.schedule;
    const now = this.clock.getNow();
    const startMs = Math.min(
      this.checkedUntil.getTime(),
      now.getTime() - WAKE_WINDOW_MS,
    );
    this.checkedUntil = now;

    const knownIds = new Set([
      ...this.closedIds,
      ...this.firedOccurrences.map(({ occurrenceId }) => occurrenceId),
    ]);
    const dueOccurrences = [
      ...rules.flatMap(rule => expandRule(rule, new Date(startMs), now)),
      ...(testOccurrence ? [testOccurrence] : []),
    ].filter(
      ({ occurrenceId, timestampMs }) =>
        timestampMs >= startMs &&
        timestampMs <= now.getTime() &&
        !knownIds.has(occurrenceId),
    );

    dueOccurrences.forEach(occurrence => this.soundOccurrence(occurrence));
    if (dueOccurrences.length > 0) {
      this.changes.emit();
    }
  }
}
