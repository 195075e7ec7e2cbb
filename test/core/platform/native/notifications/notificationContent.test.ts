import { i18n } from '../../../../../src/core/i18n/i18n';
import type { NotificationTrigger } from '../../../../../src/core/platform/AlarmScheduler';
import { SOUNDS } from '../../../../../src/models/Sound';
import {
  buildTrigger,
  OCCURRENCE_ID,
  PRO_ENDED,
  REMINDER,
  setUpScheduler,
  SILENT_ALARM,
} from './setUpScheduler';

const MARKUP_TRIGGER = buildTrigger({ title: '<b>Gym</b> 🏋️', body: 'R&D <3' });

describe('an Android notification', () => {
  async function scheduleOnAndroid(trigger: NotificationTrigger) {
    const { device, scheduleTrigger, notifee } = setUpScheduler('android');
    const { notification } = await scheduleTrigger(trigger);
    const channel = device.channels.find(
      ({ id }) => id === notification.android?.channelId,
    );
    return { notification, channel, notifee };
  }

  it('escapes text that Notifee would parse as HTML', async () => {
    const { notification } = await scheduleOnAndroid(MARKUP_TRIGGER);

    expect(notification).toMatchObject({
      title: '&lt;b&gt;Gym&lt;/b&gt; 🏋️',
      body: 'R&amp;D &lt;3',
    });
  });

  it('has the icon and color of the app', async () => {
    const { notification } = await scheduleOnAndroid(buildTrigger());

    expect(notification.android).toMatchObject({
      smallIcon: 'ic_notification',
      color: '#4B3FC4',
    });
  });

  it('opens the app when tapped', async () => {
    const { notification } = await scheduleOnAndroid(buildTrigger());

    expect(notification.android?.pressAction?.launchActivity).toBe('default');
  });

  it.each([
    ['alarm', 'alarm'],
    ['proEnded', 'alarm'],
    ['reminder', 'reminder'],
  ] as const)(
    'of kind %s has the %s category',
    async (kind, expectedCategory) => {
      const { notification } = await scheduleOnAndroid(buildTrigger({ kind }));

      expect(notification.android?.category).toBe(expectedCategory);
    },
  );

  it.each(Object.values(SOUNDS))(
    'plays $fileName through a high-importance channel',
    async ({ fileName }) => {
      const { channel, notifee } = await scheduleOnAndroid(
        buildTrigger({ soundFileName: fileName }),
      );

      expect(`${channel?.sound}.wav`).toBe(fileName);
      expect(channel?.importance).toBe(notifee.AndroidImportance.HIGH);
    },
  );

  it('has a channel named after its sound', async () => {
    const { channel } = await scheduleOnAndroid(
      buildTrigger({ soundFileName: SOUNDS.twinBell.fileName }),
    );

    expect(channel?.name).toContain(i18n.t(SOUNDS.twinBell.name));
  });

  it.each([SILENT_ALARM, REMINDER])(
    'of kind $kind without a sound neither sounds, vibrates nor shows a banner',
    async trigger => {
      const { channel, notifee } = await scheduleOnAndroid(trigger);

      expect(channel).toMatchObject({
        importance: notifee.AndroidImportance.LOW,
        vibration: false,
      });
      expect(channel).not.toHaveProperty('sound');
    },
  );

  it.each([
    ['an audible alarm', 'ENABLED', 'SET_ALARM_CLOCK', buildTrigger()],
    [
      'a silent alarm',
      'ENABLED',
      'SET_EXACT_AND_ALLOW_WHILE_IDLE',
      SILENT_ALARM,
    ],
    ['a reminder', 'ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE', REMINDER],
    [
      'an audible alarm',
      'DISABLED',
      'SET_AND_ALLOW_WHILE_IDLE',
      buildTrigger(),
    ],
    ['a reminder', 'DISABLED', 'SET_AND_ALLOW_WHILE_IDLE', REMINDER],
  ] as const)(
    'for %s with exact alarms %s uses %s',
    async (_description, exactAlarm, expectedType, trigger) => {
      const { scheduleTrigger, notifee } = setUpScheduler('android', {
        exactAlarm,
      });

      const request = await scheduleTrigger(trigger);

      expect(request.trigger).toMatchObject({
        alarmManager: { type: notifee.AlarmType[expectedType] },
      });
    },
  );
});

describe('an iOS notification', () => {
  async function scheduleOnIos(
    trigger: NotificationTrigger,
    criticalAlert: 'ENABLED' | 'DISABLED' | 'NOT_SUPPORTED' = 'NOT_SUPPORTED',
  ) {
    const { notification } = await setUpScheduler('ios', {
      criticalAlert,
    }).scheduleTrigger(trigger);
    return notification;
  }

  it('keeps its text unescaped', async () => {
    expect(await scheduleOnIos(MARKUP_TRIGGER)).toMatchObject({
      title: '<b>Gym</b> 🏋️',
      body: 'R&D <3',
    });
  });

  it.each([buildTrigger(), PRO_ENDED])(
    'of kind $kind is time-sensitive and plays its sound',
    async trigger => {
      const { ios } = await scheduleOnIos(trigger);

      expect(ios).toMatchObject({
        interruptionLevel: 'timeSensitive',
        sound: 'rising_loop.wav',
      });
    },
  );

  it('is critical where critical alerts are allowed', async () => {
    const { ios } = await scheduleOnIos(buildTrigger(), 'ENABLED');

    expect(ios).toMatchObject({
      interruptionLevel: 'critical',
      critical: true,
    });
  });

  it.each(['DISABLED', 'NOT_SUPPORTED'] as const)(
    'is not critical where critical alerts are %s',
    async setting => {
      const { ios } = await scheduleOnIos(buildTrigger(), setting);

      expect(ios).not.toHaveProperty('critical');
    },
  );

  // Notifee plays the default sound whenever the `critical` key is present.
  it.each([SILENT_ALARM, REMINDER])(
    'of kind $kind without a sound stays silent',
    async trigger => {
      const { ios } = await scheduleOnIos(trigger, 'ENABLED');

      expect(ios).not.toHaveProperty('sound');
      expect(ios).not.toHaveProperty('critical');
    },
  );

  it('is passive for a reminder', async () => {
    const { ios } = await scheduleOnIos(REMINDER);

    expect(ios?.interruptionLevel).toBe('passive');
  });

  it('is grouped with the other repeats of its occurrence', async () => {
    const { ios } = await scheduleOnIos(buildTrigger());

    expect(ios?.threadId).toBe(OCCURRENCE_ID);
  });

  it.each([
    ['alarm', false],
    ['proEnded', true],
  ] as const)(
    'of kind %s has foreground presentation %s',
    async (kind, isPresented) => {
      const { ios } = await scheduleOnIos(buildTrigger({ kind }));

      expect(ios?.foregroundPresentationOptions).toMatchObject({
        alert: isPresented,
        banner: isPresented,
        sound: isPresented,
      });
    },
  );
});
