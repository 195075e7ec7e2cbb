import { type Account, credentialsSchema } from '../../models/Account';
import { type Profile, profileSchema } from '../../models/Profile';
import type { Keychain } from '../platform/AccountServices';
import type { KeyValueStore } from '../platform/KeyValueStore';
import { KEYS } from './keys';
import { RecordReader } from './RecordReader';

interface AccountStores {
  keychain: Keychain;
  keyValueStore: KeyValueStore;
}

export function saveProfile(
  store: KeyValueStore,
  profile: Profile,
): Promise<void> {
  return store.setMany({ [KEYS.profile]: JSON.stringify(profile) });
}

export async function saveAccount(
  { keychain, keyValueStore }: AccountStores,
  { credentials, profile }: Account,
): Promise<void> {
  await keychain.writeSecret(JSON.stringify(credentials));
  await saveProfile(keyValueStore, profile);
}

export async function removeAccount({
  keychain,
  keyValueStore,
}: AccountStores): Promise<void> {
  await keychain.removeSecret();
  await keyValueStore.removeMany([KEYS.profile]);
}

/**
 * An account needs both its profile and its credentials, and either one alone
 * is removed. That clears the token that an earlier install left in the keychain.
 */
export async function loadAccount(
  stores: AccountStores,
): Promise<Account | null> {
  const [entries, secret] = await Promise.all([
    stores.keyValueStore.getMany([KEYS.profile]),
    stores.keychain.readSecret(),
  ]);
  const profile = new RecordReader(entries).readValue(
    KEYS.profile,
    profileSchema,
  );

  if (profile && secret) {
    return {
      profile,
      credentials: credentialsSchema.parse(JSON.parse(secret)),
    };
  }
  if (profile || secret) {
    await removeAccount(stores);
  }
  return null;
}
