import type { StoredState } from '../../models/StoredState';
import type { KeyValueStore } from '../platform/KeyValueStore';
import { createHistoryEntries } from './history';
import { KEY_PREFIXES, KEYS } from './keys';
import { writeEntries } from './writeEntries';

function getRecordsByKey(state: StoredState): Map<string, unknown> {
  const records = new Map<string, unknown>([
    [KEYS.testAlarm, state.testAlarm],
    [KEYS.openSessions, state.openSessions],
    [KEYS.closedOccurrences, state.closedOccurrences],
    [KEYS.entitlement, state.entitlement],
    [KEYS.settings, state.settings],
    [KEYS.notices, state.notices],
  ]);
  state.alarms.forEach(alarm =>
    records.set(KEY_PREFIXES.alarm + alarm.id, alarm),
  );
  state.photos.forEach(photo =>
    records.set(KEY_PREFIXES.photo + photo.id, photo),
  );
  state.codeSets.forEach(codeSet =>
    records.set(KEY_PREFIXES.codeSet + codeSet.id, codeSet),
  );
  return records;
}

/**
 * Writes the records that differ from `savedState` in one transaction. A
 * transaction cannot remove keys, so a deleted record is written as null.
 * Returns the keys of those records.
 */
export async function saveState(
  store: KeyValueStore,
  savedState: StoredState,
  state: StoredState,
): Promise<string[]> {
  const savedRecords = getRecordsByKey(savedState);
  const records = getRecordsByKey(state);
  const deletedKeys = [...savedRecords.keys()].filter(key => !records.has(key));
  deletedKeys.forEach(key => records.set(key, null));

  const entries = await createHistoryEntries(store, state.unsavedSessions);
  records.forEach((record, key) => {
    if (record !== savedRecords.get(key)) {
      entries[key] = JSON.stringify(record);
    }
  });
  await writeEntries(store, entries);
  return deletedKeys;
}
