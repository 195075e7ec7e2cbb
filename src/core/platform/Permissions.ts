export type PermissionName = 'notifications' | 'camera';

/** `requestable` can still show the system prompt; `denied` changes only in Settings. */
export type PermissionStatus =
  'granted' | 'requestable' | 'denied' | 'unavailable';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(name: PermissionName): Promise<void>;
}
