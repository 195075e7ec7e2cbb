import type { KeyValueStore } from '../platform/KeyValueStore';
import { KEY_PREFIXES } from './keys';

/** Removes every alarm, photo, code set, session and quarantined value, readable or not. */
export async function eraseRecords(store: KeyValueStore): Promise<void> {
  const keys = await store.getAllKeys();
  const prefixes = Object.values(KEY_PREFIXES);
  await store.removeMany(
    keys.filter(key => prefixes.some(prefix => key.startsWith(prefix))),
  );
}
