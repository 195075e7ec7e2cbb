import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/core/platform/Permissions';
import { Emitter } from './Emitter';

export class FakePermissions implements Permissions {
  statuses: Record<PermissionName, PermissionStatus> = {
    notifications: 'granted',
    camera: 'granted',
  };
  /** The user's answer to a system prompt. */
  promptResponse: PermissionStatus = 'granted';
  readonly promptAnswers = new Emitter();
  readonly openedSettings: PermissionName[] = [];

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[name] === 'requestable') {
      this.statuses[name] = this.promptResponse;
      this.promptAnswers.emit();
    }
    return this.statuses[name];
  }

  async openSettings(name: PermissionName): Promise<void> {
    this.openedSettings.push(name);
  }
}
