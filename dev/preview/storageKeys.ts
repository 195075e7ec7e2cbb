/** The localStorage keys that keep the simulated phone over a reload. */
export const PREVIEW_KEYS = {
  appDataPrefix: 'app:',
  clockOffsetMs: 'preview:clockOffsetMs',
  deviceSettings: 'preview:deviceSettings',
  faults: 'preview:faults',
  /** The Entitlement that the fake store reports, as JSON. */
  storeEntitlement: 'preview:storeEntitlement',
  /** Followed by the file name. The value is a base64 JPEG. */
  photoFilePrefix: 'preview:photo:',
  keychain: 'preview:keychain',
} as const;
