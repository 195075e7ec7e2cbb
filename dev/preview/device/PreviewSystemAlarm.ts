import type { AlarmSchedule } from '../../../src/core/platform/SystemAlarm';
import { FakeSystemAlarm } from '../../../test/fakes/FakeSystemAlarm';
import { injectFault } from './faults';
import { showSettingsHint } from './showSettingsHint';

export class PreviewSystemAlarm extends FakeSystemAlarm {
  override async replaceSchedule(schedule: AlarmSchedule): Promise<void> {
    injectFault('scheduling');
    await super.replaceSchedule(schedule);
  }

  override async openSettings(): Promise<void> {
    showSettingsHint();
  }
}
