import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import type { Alarm } from '../../src/models/Alarm';

type ModelAlarm = Pick<
  Alarm,
  'id' | 'time' | 'label' | 'repeatDays' | 'enabled' | 'taskType'
> & {
  editedAt: Date;
  editedAtLocal: string;
};

const LOCAL_FORMAT = "yyyy-MM-dd'T'HH:mm:ss";
const DAY_OFFSETS = [-2, -1, 0, 1, 2];

/** What the user expects to ring, computed without the engine's code. */
export class AlarmModel {
  proEnd = new Date(0);
  /** Every occurrence that has been due. */
  readonly dueIds = new Set<string>();
  /** The due occurrences that the app had not announced as locked. */
  readonly expectedIds = new Set<string>();
  private readonly proEndByLockedId = new Map<string, Date>();
  private readonly alarms = new Map<string, ModelAlarm>();
  private readonly skippedDates = new Map<string, string | null>();
  private readonly elapsedIds = new Set<string>();

  /** Copies an edited alarm as the list shows it. */
  recordEdit(alarmId: string, alarm: Alarm | undefined, now: Date) {
    const previous = this.alarms.get(alarmId);
    this.skippedDates.set(alarmId, alarm?.excludedDate ?? null);
    if (!alarm) {
      this.alarms.delete(alarmId);
    } else if (
      alarm.label !== previous?.label ||
      alarm.enabled !== previous.enabled
    ) {
      this.alarms.set(alarmId, {
        ...alarm,
        editedAt: now,
        editedAtLocal: lightFormat(now, LOCAL_FORMAT),
      });
      [...this.elapsedIds]
        .filter(id => id.startsWith(`${alarmId}@`))
        .forEach(id => this.elapsedIds.delete(id));
    }
  }

  /** The app has said that these are off. Travel east can still move one before the end of Pro. */
  recordLockedOccurrences(now: Date) {
    this.listCandidates(now)
      .filter(
        ({ alarm, instant }) =>
          alarm.taskType !== 'jump' && instant >= this.proEnd,
      )
      .forEach(({ id }) => this.proEndByLockedId.set(id, this.proEnd));
  }

  /** The next instant at which any alarm, on or off, has its time. */
  getNextAlarmTime(now: Date) {
    return this.listCandidates(now).find(({ instant }) => instant > now)
      ?.instant;
  }

  /** Returns the expected occurrences that have become due since the last call. */
  collectDueOccurrences(now: Date) {
    const dueOccurrences = [];
    for (const { id, alarm, instant, isEnabled } of this.listCandidates(now)) {
      if (instant > now || this.elapsedIds.has(id) || this.dueIds.has(id)) {
        continue;
      }
      this.elapsedIds.add(id);
      const hasZoneChanged =
        lightFormat(alarm.editedAt, LOCAL_FORMAT) !== alarm.editedAtLocal;
      const isAfterEdit =
        instant >
        (hasZoneChanged ? new Date(alarm.editedAtLocal) : alarm.editedAt);
      if (
        isEnabled() &&
        isAfterEdit &&
        (alarm.taskType === 'jump' || instant < this.proEnd)
      ) {
        alarm.enabled = alarm.repeatDays.length > 0;
        this.dueIds.add(id);
        if (this.proEndByLockedId.get(id) !== this.proEnd) {
          this.expectedIds.add(id);
          dueOccurrences.push({ id, instant });
        }
      }
    }
    return dueOccurrences;
  }

  private listCandidates(now: Date) {
    return [...this.alarms.values()]
      .flatMap(alarm =>
        DAY_OFFSETS.map(dayOffset => {
          const day = addDays(now, dayOffset);
          const date = lightFormat(day, 'yyyy-MM-dd');
          const isAlarmDay =
            alarm.repeatDays.length === 0 ||
            alarm.repeatDays.includes(day.getDay());
          return {
            alarm,
            id: `${alarm.id}@${date}T${alarm.time}`,
            instant: new Date(`${date}T${alarm.time}`),
            isEnabled: () =>
              alarm.enabled &&
              isAlarmDay &&
              this.skippedDates.get(alarm.id) !== date,
          };
        }),
      )
      .sort((first, second) => Number(first.instant) - Number(second.instant));
  }
}
