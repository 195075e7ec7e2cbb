import { type Session, sessionSchema } from '../../models/Session';
import type { KeyValueStore } from '../platform/KeyValueStore';
import { mergeSessions } from '../session/sessionLists';
import { KEY_PREFIXES } from './keys';
import { RecordReader } from './RecordReader';
import { writeEntries } from './writeEntries';

function getMonthKey({ localDate }: Session): string {
  return KEY_PREFIXES.sessions + localDate.slice(0, 'yyyy-MM'.length);
}

/** Loads all closed sessions, one month a read, so that validation never blocks a frame. */
export async function loadHistory(store: KeyValueStore): Promise<Session[]> {
  const keys = await store.getAllKeys();
  const monthKeys = keys
    .filter(key => key.startsWith(KEY_PREFIXES.sessions))
    .sort();
  const sessions: Session[] = [];
  for (const key of monthKeys) {
    const reader = new RecordReader(await store.getMany([key]));
    sessions.push(...reader.readList(key, sessionSchema));
    await writeEntries(store, reader.quarantineEntries);
  }
  return sessions;
}

/** Returns the entries that add `sessions` to their stored months. */
export async function createHistoryEntries(
  store: KeyValueStore,
  sessions: Session[],
): Promise<Record<string, string>> {
  if (sessions.length === 0) {
    return {};
  }
  const monthKeys = [...new Set(sessions.map(getMonthKey))];
  const reader = new RecordReader(await store.getMany(monthKeys));
  const entries: Record<string, string> = {};
  for (const key of monthKeys) {
    const monthSessions = sessions.filter(
      session => getMonthKey(session) === key,
    );
    entries[key] = JSON.stringify(
      mergeSessions(reader.readList(key, sessionSchema), monthSessions),
    );
  }
  return { ...entries, ...reader.quarantineEntries };
}
