import { screen } from '@testing-library/react-native';

import { KEY_PREFIXES } from '../../../src/core/storage/keys';
import { FREE_ENTITLEMENT } from '../../../src/models/Entitlement';
import { buildCodeAlarmState, DEFAULT_NOW } from '../../support/builders';
import { renderApp } from '../../support/renderApp';

/** The 06:30 code alarm was locked for three mornings, the last one ten minutes ago. */
async function upgradeLockedAlarm() {
  const app = await renderApp({
    ...buildCodeAlarmState({
      entitlement: {
        ...FREE_ENTITLEMENT,
        expiresAt: new Date(DEFAULT_NOW).toISOString(),
      },
    }),
    now: '2027-01-17T06:40',
  });
  await app.press('Upgrade');
  await app.press('Start 7-day free trial');
  return app;
}

it('an upgrade returns to the editor with the draft intact', async () => {
  const app = await renderApp();
  await app.press('Add alarm');
  await app.user.type(screen.getByLabelText('Label'), 'Gym');
  await app.press(/Photo/, 'radio');

  await app.press('Start 7-day free trial');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
  expect(screen.queryByRole('radio', { name: /needs Pro/ })).toBeNull();
});

it('an upgrade schedules a locked alarm for its next occurrence', async () => {
  const { device } = await upgradeLockedAlarm();

  const firstTrigger = device.alarmScheduler.pendingTriggers.find(
    ({ kind }) => kind === 'alarm',
  );

  expect(firstTrigger?.timestampMs).toBe(Date.parse('2027-01-18T06:30'));
});

it('an upgrade creates no session for the locked days', async () => {
  const { device } = await upgradeLockedAlarm();

  const keys = await device.keyValueStore.getAllKeys();

  expect(keys.filter(key => key.startsWith(KEY_PREFIXES.sessions))).toEqual([]);
  expect(device.alarmPlayer.playingFileName).toBeNull();
});
