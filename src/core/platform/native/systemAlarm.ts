import { Platform } from 'react-native';

import type { SystemAlarm } from '../SystemAlarm';
import type { Spec } from './specs/NativeSystemAlarm';

export function createSystemAlarm(nativeModule: Spec): SystemAlarm {
  // A TurboModule creates its methods on first access, so spreading it would copy none.
  return {
    ownsPlayback: Platform.OS === 'android',
    replaceSchedule: schedule => nativeModule.replaceSchedule(schedule),
    getFiredOccurrences: () => nativeModule.getFiredOccurrences(),
    sustainOccurrence: (occurrence, isAppPlaying) =>
      nativeModule.sustainOccurrence(occurrence, isAppPlaying),
    completeOccurrence: occurrenceId =>
      nativeModule.completeOccurrence(occurrenceId),
    consumeTappedOccurrenceId: () => nativeModule.consumeTappedOccurrenceId(),
    getStatus: () => nativeModule.getStatus(),
    requestAuthorization: () => nativeModule.requestAuthorization(),
    openSettings: page => nativeModule.openSettings(page),
    subscribe(onChange) {
      const subscription = nativeModule.onChange(onChange);
      return () => subscription.remove();
    },
  };
}
