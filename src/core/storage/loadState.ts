import * as z from 'zod/mini';

import { alarmSchema } from '../../models/Alarm';
import { codeSetSchema } from '../../models/CodeSet';
import { entitlementSchema } from '../../models/Entitlement';
import { noticesSchema } from '../../models/Notices';
import { photoRefSchema } from '../../models/PhotoRef';
import {
  closedOccurrenceSchema,
  openSessionSchema,
} from '../../models/Session';
import { settingsSchema } from '../../models/Settings';
import { INITIAL_STATE, type StoredState } from '../../models/StoredState';
import { testAlarmSchema } from '../../models/TestAlarm';
import type { KeyValueStore } from '../platform/KeyValueStore';
import { FORMAT_VERSION, KEY_PREFIXES, KEYS } from './keys';
import { RecordReader } from './RecordReader';
import { writeEntries } from './writeEntries';

export interface LoadResult {
  state: StoredState;
  /** How many invalid values the store holds in quarantine. */
  quarantinedCount: number;
}

function readState(reader: RecordReader): StoredState {
  return {
    alarms: reader.readCollection(KEY_PREFIXES.alarm, alarmSchema),
    photos: reader.readCollection(KEY_PREFIXES.photo, photoRefSchema),
    codeSets: reader.readCollection(KEY_PREFIXES.codeSet, codeSetSchema),
    testAlarm:
      reader.readValue(KEYS.testAlarm, z.nullable(testAlarmSchema)) ?? null,
    openSessions: reader.readList(KEYS.openSessions, openSessionSchema),
    closedOccurrences: reader.readList(
      KEYS.closedOccurrences,
      closedOccurrenceSchema,
    ),
    unsavedSessions: [],
    entitlement:
      reader.readValue(KEYS.entitlement, entitlementSchema) ??
      INITIAL_STATE.entitlement,
    settings:
      reader.readValue(KEYS.settings, settingsSchema) ?? INITIAL_STATE.settings,
    notices:
      reader.readValue(KEYS.notices, noticesSchema) ?? INITIAL_STATE.notices,
  };
}

/** Loads everything except the session history. Rejects if the store cannot be read. */
export async function loadState(store: KeyValueStore): Promise<LoadResult> {
  const keys = await store.getAllKeys();
  const quarantineKeys = keys.filter(key =>
    key.startsWith(KEY_PREFIXES.quarantine),
  );
  const stateKeys = keys.filter(
    key =>
      !key.startsWith(KEY_PREFIXES.sessions) &&
      !key.startsWith(KEY_PREFIXES.quarantine),
  );
  const reader = new RecordReader(
    await store.getMany([...new Set([KEYS.formatVersion, ...stateKeys])]),
  );

  const formatVersion =
    reader.readValue(KEYS.formatVersion, z.int()) ?? FORMAT_VERSION;
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `Stored formatVersion is ${formatVersion}, expected ${FORMAT_VERSION}`,
    );
  }

  const state = readState(reader);
  const newEntries = Object.entries(reader.quarantineEntries).filter(
    ([key]) => !quarantineKeys.includes(key),
  );
  await writeEntries(store, Object.fromEntries(newEntries));
  return { state, quarantinedCount: quarantineKeys.length + newEntries.length };
}
