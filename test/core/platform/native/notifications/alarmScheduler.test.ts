import { PLATFORMS } from '../resetNativeRuntime';
import { runUntilTimeout } from '../runUntilTimeout';
import {
  ALARM_MS,
  buildTrigger,
  NOW_MS,
  PRO_ENDED,
  REMINDER,
  setUpScheduler,
} from './setUpScheduler';

it.each([
  ['ios', 64],
  ['android', 50],
] as const)(
  'caps pending notifications on %s at %i',
  (platform, expectedCount) => {
    expect(setUpScheduler(platform).scheduler.maxPendingCount).toBe(
      expectedCount,
    );
  },
);

describe.each(PLATFORMS)('the alarm scheduler on %s', platform => {
  it.each(['schedule', 'scheduleTest'] as const)(
    '%s makes each trigger pending',
    async method => {
      const { scheduler } = setUpScheduler(platform);

      const result = await scheduler[method]({
        alarmId: 'alarm-1',
        triggers: [buildTrigger(), REMINDER],
      });

      expect(result).toBe('scheduled');
      expect(await scheduler.getPendingIds()).toEqual([
        'trigger-1',
        REMINDER.id,
      ]);
    },
  );

  it('schedules a trigger once, at its instant', async () => {
    const { scheduleTrigger, notifee } = setUpScheduler(platform);

    const { trigger } = await scheduleTrigger();

    expect(trigger).toMatchObject({
      timestamp: ALARM_MS,
      repeatFrequency: notifee.RepeatFrequency.NONE,
    });
  });

  it('rejects when a scheduling call never settles', async () => {
    const { scheduleTriggers, nativeModule } = setUpScheduler(platform);
    nativeModule.createTriggerNotification.mockReturnValue(
      new Promise(() => {}),
    );

    const result = runUntilTimeout(() => scheduleTriggers(buildTrigger()));

    await expect(result).rejects.toThrow('timed out');
  });

  it('cancels only the given triggers', async () => {
    const { scheduler, scheduleTriggers } = setUpScheduler(platform);
    await scheduleTriggers(buildTrigger(), REMINDER);

    await scheduler.cancel(['trigger-1']);

    expect(await scheduler.getPendingIds()).toEqual([REMINDER.id]);
  });

  it('cancels nothing for an empty list', async () => {
    const { scheduler, scheduleTrigger } = setUpScheduler(platform);
    await scheduleTrigger();

    await scheduler.cancel([]);

    expect(await scheduler.getPendingIds()).toEqual(['trigger-1']);
  });

  it('skips a trigger whose time has passed and schedules the rest', async () => {
    const { scheduler, scheduleTriggers } = setUpScheduler(platform);

    const result = await scheduleTriggers(
      buildTrigger({ id: 'past', timestampMs: NOW_MS }),
      buildTrigger({ id: 'future', timestampMs: NOW_MS + 1 }),
    );

    expect(result).toBe('scheduled');
    expect(await scheduler.getPendingIds()).toEqual(['future']);
  });

  it('rejects with a native failure after scheduling the other triggers', async () => {
    const { scheduler, nativeModule, scheduleTriggers } =
      setUpScheduler(platform);
    nativeModule.createTriggerNotification.mockRejectedValueOnce(
      new Error('disk full'),
    );

    await expect(scheduleTriggers(buildTrigger(), REMINDER)).rejects.toThrow(
      'disk full',
    );
    expect(await scheduler.getPendingIds()).toEqual([REMINDER.id]);
  });

  it.each(['DENIED', 'NOT_DETERMINED'] as const)(
    'returns denied when authorization is %s',
    async authorization => {
      const { scheduleTriggers } = setUpScheduler(platform, { authorization });

      expect(await scheduleTriggers(buildTrigger())).toBe('denied');
    },
  );

  it('schedules while denied, so that the triggers show once notifications are allowed', async () => {
    const { scheduler, scheduleTrigger } = setUpScheduler(platform, {
      authorization: 'DENIED',
    });

    await scheduleTrigger();

    expect(await scheduler.getPendingIds()).toEqual(['trigger-1']);
  });

  it('returns denied when the system rejects an unauthorized request', async () => {
    const { nativeModule, scheduleTriggers } = setUpScheduler(platform, {
      authorization: 'DENIED',
    });
    nativeModule.createTriggerNotification.mockRejectedValue(
      new Error('not authorized'),
    );

    expect(await scheduleTriggers(buildTrigger())).toBe('denied');
  });

  it('dismisses delivered alarms and leaves every other notification', async () => {
    const { scheduler, deliverTriggers, getDisplayedIds } = setUpScheduler(
      platform,
      {
        displayed: [{ id: 'foreground-service' }],
      },
    );
    await deliverTriggers(buildTrigger(), REMINDER, PRO_ENDED);

    await scheduler.dismissDeliveredAlarms();

    expect(getDisplayedIds()).toEqual([
      'foreground-service',
      REMINDER.id,
      PRO_ENDED.id,
    ]);
  });
});

describe('triggers that Notifee has stored on Android', () => {
  it('are scheduled again in a new process, since a force stop cancels their alarms', async () => {
    const stored = await setUpScheduler('android').scheduleTrigger(
      buildTrigger({ title: 'R&D' }),
    );
    const { scheduler, nativeModule } = setUpScheduler('android', {
      pending: [stored],
    });

    await scheduler.getPendingIds();

    expect(nativeModule.createTriggerNotification.mock.calls).toEqual([
      [stored.notification, stored.trigger],
    ]);
  });

  it('are not scheduled again on later reads', async () => {
    const { scheduler, nativeModule, scheduleTrigger } =
      setUpScheduler('android');
    await scheduler.getPendingIds();
    await scheduleTrigger();

    await scheduler.getPendingIds();

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  it('become exact when the exact-alarm permission is granted', async () => {
    const { scheduler, device, scheduleTrigger, notifee } = setUpScheduler(
      'android',
      { exactAlarm: 'DISABLED' },
    );
    await scheduler.getPendingIds();
    await scheduleTrigger();

    device.exactAlarm = 'ENABLED';
    await scheduler.getPendingIds();

    expect(device.pending).toMatchObject([
      {
        trigger: { alarmManager: { type: notifee.AlarmType.SET_ALARM_CLOCK } },
      },
    ]);
  });
});
