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

/** Returns the keys of the records that `state` adds, changes or deletes. */
export function getChangedKeys(
  savedState: StoredState,
  state: StoredState,
): string[] {
  const savedRecords = getRecordsByKey(savedState);
  const records = getRecordsByKey(state);
  const keys = new Set([...records.keys(), ...savedRecords.keys()]);
  return [...keys].filter(key => records.get(key) !== savedRecords.get(key));
}

/**
 * Writes the records of `state` under `keys` in one transaction. A
 * transaction cannot remove keys, so a deleted record is written as null.
 * Returns the keys of those records.
 */
export async function saveState(
  store: KeyValueStore,
  state: StoredState,
  keys: string[],
): Promise<string[]> {
  const records = getRecordsByKey(state);
  const entries = await createHistoryEntries(store, state.unsavedSessions);
  for (const key of keys) {
    entries[key] = JSON.stringify(records.get(key) ?? null);
  }
  await writeEntries(store, entries);
  return keys.filter(key => !records.has(key));
}
