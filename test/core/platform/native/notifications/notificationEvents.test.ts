import { flushPromises, PLATFORMS } from '../resetNativeRuntime';
import {
  ALARM_MS,
  buildTrigger,
  OCCURRENCE_ID,
  PRO_ENDED,
  REMINDER,
  setUpScheduler,
} from './setUpScheduler';

const TAP = { type: 'tapped', occurrenceId: OCCURRENCE_ID };
const onEvent = jest.fn();

beforeEach(() => {
  onEvent.mockClear();
});

describe.each(PLATFORMS)('notification events on %s', platform => {
  it.each(['foreground', 'background'] as const)(
    'reports a tap in the %s',
    async appState => {
      const { scheduler, scheduleTrigger, emitEvent } =
        setUpScheduler(platform);
      const { notification } = await scheduleTrigger();
      scheduler.subscribe(onEvent);

      await emitEvent('PRESS', notification, appState);

      expect(onEvent.mock.calls).toEqual([[TAP]]);
    },
  );

  it('reports a delivery', async () => {
    const { scheduler, deliverTriggers } = setUpScheduler(platform);
    scheduler.subscribe(onEvent);

    await deliverTriggers(buildTrigger());

    expect(onEvent.mock.calls).toEqual([
      [{ type: 'delivered', occurrenceId: OCCURRENCE_ID }],
    ]);
  });

  it('reports a tap that came before any subscription, once', async () => {
    const { scheduler, scheduleTrigger, emitEvent } = setUpScheduler(platform);
    const { notification } = await scheduleTrigger();
    await emitEvent('PRESS', notification, 'background');

    const unsubscribe = scheduler.subscribe(onEvent);
    unsubscribe();
    scheduler.subscribe(onEvent);

    expect(onEvent.mock.calls).toEqual([[TAP]]);
  });

  it('reports nothing after unsubscribing', async () => {
    const { scheduler, deliverTriggers } = setUpScheduler(platform);
    const unsubscribe = scheduler.subscribe(onEvent);

    unsubscribe();
    await deliverTriggers(buildTrigger());

    expect(onEvent).not.toHaveBeenCalled();
  });

  it.each([
    ['DISMISSED', 'an alarm', buildTrigger()],
    ['TRIGGER_NOTIFICATION_CREATED', 'an alarm', buildTrigger()],
    ['PRESS', 'a reminder', REMINDER],
    ['PRESS', 'a Pro notice', PRO_ENDED],
  ] as const)('ignores %s for %s', async (typeName, _description, trigger) => {
    const { scheduler, scheduleTrigger, emitEvent } = setUpScheduler(platform);
    const { notification } = await scheduleTrigger(trigger);
    scheduler.subscribe(onEvent);

    await emitEvent(typeName, notification);

    expect(onEvent).not.toHaveBeenCalled();
  });

  it('keeps only the latest repeat of each occurrence in the tray', async () => {
    const { deliverTriggers, getDisplayedIds } = setUpScheduler(platform);

    await deliverTriggers(
      buildTrigger({ id: 'first' }),
      buildTrigger({
        id: 'other-alarm',
        occurrenceId: 'alarm-2@2027-01-15T06:30',
      }),
      buildTrigger({ id: 'repeat', timestampMs: ALARM_MS + 30_000 }),
    );

    expect(getDisplayedIds()).toEqual(['other-alarm', 'repeat']);
  });

  it('logs a failure to dismiss earlier repeats', async () => {
    const { nativeModule, logger, deliverTriggers } = setUpScheduler(platform);
    const error = new Error('service unavailable');
    jest
      .spyOn(nativeModule, 'getDisplayedNotifications')
      .mockRejectedValue(error);

    await deliverTriggers(buildTrigger());

    expect(logger.logError).toHaveBeenCalledWith(expect.any(String), error);
  });
});

it('reports the tap that launched the app on Android', async () => {
  const { notification } = await setUpScheduler('android').scheduleTrigger();
  const { scheduler } = setUpScheduler('android', {
    launchNotification: notification,
  });
  await flushPromises();

  scheduler.subscribe(onEvent);

  expect(onEvent.mock.calls).toEqual([[TAP]]);
});
