import type { KeyValueStore } from '../../src/core/platform/KeyValueStore';
import { getChangedKeys, saveState } from '../../src/core/storage/saveState';
import { INITIAL_STATE, type StoredState } from '../../src/models/StoredState';

/** Writes `state` to an empty `store`. */
export async function seedState(
  store: KeyValueStore,
  state: StoredState,
): Promise<void> {
  await saveState(store, state, getChangedKeys(INITIAL_STATE, state));
}
