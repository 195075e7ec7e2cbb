import { screen } from '@testing-library/react-native';

import {
  type Entitlement,
  FREE_ENTITLEMENT,
} from '../../../src/models/Entitlement';
import { readStoredState } from '../../support/alarms';
import {
  buildCodeAlarmState,
  buildEntitlement,
  FIRST_OCCURRENCE,
} from '../../support/builders';
import {
  renderApp,
  type RenderedApp,
  runAndSettle,
} from '../../support/renderApp';
import {
  renderPaywall,
  renderSettings,
} from '../../support/settingsNavigation';

const MONTHLY = buildEntitlement({
  source: 'monthly',
  expiresAt: '2027-02-01T12:00:00.000Z',
  willRenew: true,
});

function listPendingTriggers({ device }: RenderedApp) {
  return device.alarmScheduler.pendingTriggers.map(({ kind, timestampMs }) => ({
    kind,
    instant: new Date(timestampMs),
  }));
}

it('launch stores a purchase from another phone', async () => {
  const app = await renderApp({
    configureDevice: ({ billing }) => (billing.entitlement = MONTHLY),
  });

  expect((await readStoredState(app)).entitlement).toEqual(MONTHLY);
});

it('foreground shows a renewal that was cancelled in the store', async () => {
  const app = await renderSettings({ entitlement: MONTHLY });
  await app.setAppState('background');
  app.device.billing.cancelRenewal();

  await app.setAppState('foreground');

  expect(screen.getByText('Ends February 1')).toBeVisible();
});

it('an unchanged answer writes nothing', async () => {
  const app = await renderApp({ entitlement: MONTHLY });
  const setMany = jest.spyOn(app.device.keyValueStore, 'setMany');

  await app.setAppState('foreground');

  expect(setMany).not.toHaveBeenCalled();
});

it('an alarm rings while the store has not answered', async () => {
  const app = await renderApp({
    ...buildCodeAlarmState(),
    now: FIRST_OCCURRENCE,
    configureDevice: ({ billing }) => (billing.latencyMs = Infinity),
  });

  expect(app.device.alarmPlayer.playingFileName).not.toBeNull();
});

it('offline, a renewing subscription outlasts its period', async () => {
  const app = await renderApp({
    entitlement: MONTHLY,
    now: '2027-03-01T12:00',
    configureDevice: ({ billing }) => (billing.isOffline = true),
  });

  expect((await readStoredState(app)).entitlement).toEqual(MONTHLY);
});

it('an unexpected store error is logged and keeps Pro', async () => {
  const error = new Error('Store connection lost');

  const app = await renderApp({
    entitlement: MONTHLY,
    configureDevice: ({ billing }) =>
      jest.spyOn(billing, 'getEntitlement').mockRejectedValue(error),
  });

  const { logError } = app.device.logger;
  expect(logError).toHaveBeenCalledWith(expect.any(String), error);
  expect((await readStoredState(app)).entitlement).toEqual(MONTHLY);
});

it('a stale refresh does not overwrite a purchase', async () => {
  const app = await renderPaywall();
  let resolveRefresh!: (entitlement: Entitlement) => void;
  jest
    .spyOn(app.device.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise(resolve => (resolveRefresh = resolve)));
  await app.setAppState('foreground');
  await app.press('Start 7-day free trial');

  await runAndSettle(() => resolveRefresh(FREE_ENTITLEMENT));

  expect((await readStoredState(app)).entitlement.source).toBe('yearly');
});

it('the end of Pro replaces a code alarm with one notification that it is off', async () => {
  const app = await renderApp(buildCodeAlarmState());
  app.device.billing.endPro();

  await app.setAppState('foreground');

  expect(listPendingTriggers(app)).toEqual([
    { kind: 'proEnded', instant: new Date(FIRST_OCCURRENCE) },
  ]);
});

it('an end that the store reports days late still gets the notification', async () => {
  const app = await renderApp(buildCodeAlarmState({ entitlement: MONTHLY }));
  app.device.billing.entitlement = {
    ...FREE_ENTITLEMENT,
    expiresAt: '2027-01-10T12:00:00.000Z',
  };

  await app.setAppState('foreground');

  expect(listPendingTriggers(app)).toEqual([
    { kind: 'proEnded', instant: new Date(FIRST_OCCURRENCE) },
  ]);
});
