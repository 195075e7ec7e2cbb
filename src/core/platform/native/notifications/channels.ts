import {
  type AndroidChannel,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';

import { type Sound, SOUNDS } from '../../../../models/Sound';
import { i18n } from '../../../i18n/i18n';
import type { NotificationTrigger } from '../../AlarmScheduler';

const SILENT_ALARM_CHANNEL_ID = 'alarm-silent';
const REMINDER_CHANNEL_ID = 'reminder';

/** Notifee copies the name into a resource URI, which cannot have an extension. */
function getResourceName(soundFileName: string): string {
  return soundFileName.replace(/\.\w+$/, '');
}

function getSoundChannelId(soundFileName: string): string {
  return `alarm-${getResourceName(soundFileName)}`;
}

function buildSoundChannel({ name, fileName }: Sound): AndroidChannel {
  return {
    id: getSoundChannelId(fileName),
    name: i18n.t('notifications.channels.alarm', { soundName: i18n.t(name) }),
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    sound: getResourceName(fileName),
  };
}

/** Low importance makes no sound and shows no heads-up banner. */
function buildSilentChannel(id: string, name: string): AndroidChannel {
  return {
    id,
    name,
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  };
}

/** Android fixes a channel's sound at creation, so each sound has its own channel. */
export function buildChannels(): AndroidChannel[] {
  return [
    ...Object.values(SOUNDS).map(buildSoundChannel),
    buildSilentChannel(
      SILENT_ALARM_CHANNEL_ID,
      i18n.t('notifications.channels.silentAlarm'),
    ),
    buildSilentChannel(
      REMINDER_CHANNEL_ID,
      i18n.t('notifications.channels.reminder'),
    ),
  ];
}

export function getChannelId({
  kind,
  soundFileName,
}: NotificationTrigger): string {
  if (kind === 'reminder') {
    return REMINDER_CHANNEL_ID;
  }
  return soundFileName === null
    ? SILENT_ALARM_CHANNEL_ID
    : getSoundChannelId(soundFileName);
}
