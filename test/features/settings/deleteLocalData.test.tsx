import { screen } from '@testing-library/react-native';

import { KEY_PREFIXES } from '../../../src/core/storage/keys';
import { FREE_ENTITLEMENT } from '../../../src/models/Entitlement';
import { DEFAULT_SETTINGS } from '../../../src/models/Settings';
import { readStoredState } from '../../support/alarms';
import {
  buildAlarm,
  buildCodeSet,
  buildEntitlement,
  buildPhoto,
  buildSession,
  buildSettings,
} from '../../support/builders';
import { type RenderedApp } from '../../support/renderApp';
import { renderSettings } from '../../support/settingsNavigation';

const STORED_DATA = {
  alarms: [
    buildAlarm({ taskType: 'photo', photoId: 'photo-1' }),
    buildAlarm({ id: 'alarm-2', taskType: 'code', codeSetId: 'code-set-1' }),
  ],
  photos: [buildPhoto()],
  codeSets: [buildCodeSet()],
  history: [buildSession()],
  entitlement: buildEntitlement(),
  settings: buildSettings({ theme: 'dark' }),
};

async function answerDeleteDialog(app: RenderedApp, answer: string) {
  await app.press('Delete all local data');
  await app.press(answer);
}

it('Cancel deletes nothing', async () => {
  const app = await renderSettings(STORED_DATA);

  await answerDeleteDialog(app, 'Cancel');

  expect((await readStoredState(app)).alarms).toHaveLength(2);
});

it('removes alarms, history, photos and codes', async () => {
  const app = await renderSettings(STORED_DATA);

  await answerDeleteDialog(app, 'Delete');

  const keys = await app.device.keyValueStore.getAllKeys();
  const recordKeys = keys.filter(key =>
    Object.values(KEY_PREFIXES).some(prefix => key.startsWith(prefix)),
  );
  expect(recordKeys).toEqual([]);
  expect(await app.device.photoFiles.listFileNames()).toEqual([]);
});

it('cancels everything scheduled', async () => {
  const app = await renderSettings(STORED_DATA);

  await answerDeleteDialog(app, 'Delete');

  expect(app.device.alarmScheduler.pendingTriggers).toEqual([]);
  expect(app.device.systemAlarm.schedule.rules).toEqual([]);
});

it('resets the settings and returns to onboarding', async () => {
  const app = await renderSettings(STORED_DATA);

  await answerDeleteDialog(app, 'Delete');

  expect((await readStoredState(app)).settings).toEqual(DEFAULT_SETTINGS);
  expect(screen.getByRole('heading', { name: /No snooze/ })).toBeVisible();
});

it('removes the session token', async () => {
  const app = await renderSettings();
  await app.device.keychain.writeSecret('session-token');

  await answerDeleteDialog(app, 'Delete');

  expect(await app.device.keychain.readSecret()).toBeNull();
});

it('keeps the start date of a used trial', async () => {
  const entitlement = {
    ...FREE_ENTITLEMENT,
    lifetimeTrialStartedAt: '2026-12-01T12:00:00.000Z',
  };
  const app = await renderSettings({ entitlement });

  await answerDeleteDialog(app, 'Delete');

  expect((await readStoredState(app)).entitlement).toEqual(entitlement);
});

it('reads a purchase from the store again', async () => {
  const app = await renderSettings(STORED_DATA);

  await answerDeleteDialog(app, 'Delete');

  expect((await readStoredState(app)).entitlement.source).toBe('lifetime');
});

it('a storage failure is reported and keeps the alarms', async () => {
  const app = await renderSettings(STORED_DATA);
  jest
    .spyOn(app.device.keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('Disk full'));

  await answerDeleteDialog(app, 'Delete');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect((await readStoredState(app)).alarms).toHaveLength(2);
});
