import { Platform } from 'react-native';

import type { SystemAlarm } from '../SystemAlarm';
import { rejectOnTimeout } from './rejectOnTimeout';
import type { Spec } from './specs/NativeSystemAlarm';

export function createSystemAlarm(nativeModule: Spec): SystemAlarm {
  // A TurboModule creates its methods on first access, so spreading it would copy none.
  return {
    ownsPlayback: Platform.OS === 'android',
    replaceSchedule: schedule =>
      rejectOnTimeout(
        'replaceSchedule',
        nativeModule.replaceSchedule(schedule),
      ),
    getFiredOccurrences: () =>
      rejectOnTimeout(
        'getFiredOccurrences',
        nativeModule.getFiredOccurrences(),
      ),
    sustainOccurrence: (occurrence, isAppPlaying) =>
      rejectOnTimeout(
        'sustainOccurrence',
        nativeModule.sustainOccurrence(occurrence, isAppPlaying),
      ),
    completeOccurrence: occurrenceId =>
      rejectOnTimeout(
        'completeOccurrence',
        nativeModule.completeOccurrence(occurrenceId),
      ),
    consumeTappedOccurrenceId: () =>
      rejectOnTimeout(
        'consumeTappedOccurrenceId',
        nativeModule.consumeTappedOccurrenceId(),
      ),
    getStatus: () => rejectOnTimeout('getStatus', nativeModule.getStatus()),
    requestAuthorization: () => nativeModule.requestAuthorization(),
    openSettings: page => nativeModule.openSettings(page),
    subscribe(onChange) {
      const subscription = nativeModule.onChange(onChange);
      return () => subscription.remove();
    },
  };
}
