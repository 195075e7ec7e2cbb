import type { KeyValueStore } from '../platform/KeyValueStore';
import { FORMAT_VERSION, KEYS } from './keys';

/** Writes `entries`, if there are any, in one transaction with the format version. */
export async function writeEntries(
  store: KeyValueStore,
  entries: Record<string, string>,
): Promise<void> {
  if (Object.keys(entries).length > 0) {
    await store.setMany({
      ...entries,
      [KEYS.formatVersion]: JSON.stringify(FORMAT_VERSION),
    });
  }
}
