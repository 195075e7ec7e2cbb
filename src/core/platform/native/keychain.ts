import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../AccountServices';

const SERVICE = 'com.jumpwake.alarm.account';
const USERNAME = 'credentials';

export const keychain: Keychain = {
  async readSecret() {
    const entry = await getGenericPassword({ service: SERVICE });
    return entry ? entry.password : null;
  },
  async writeSecret(secret) {
    const result = await setGenericPassword(USERNAME, secret, {
      service: SERVICE,
      // An alarm can launch the app on a locked phone, where no prompt may appear.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for ${SERVICE}`);
    }
  },
  async removeSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
