import { FakePermissions } from '../../../test/fakes/FakePermissions';
import { showSettingsHint } from './showSettingsHint';

export class PreviewPermissions extends FakePermissions {
  override async openSettings(): Promise<void> {
    showSettingsHint();
  }
}
