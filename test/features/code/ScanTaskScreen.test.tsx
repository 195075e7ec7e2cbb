import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import type { ScannedCode } from '../../../src/core/platform/Camera';
import { loadHistory } from '../../../src/core/storage/history';
import { readStoredState } from '../../support/alarms';
import { buildCodeSet, buildEntitlement } from '../../support/builders';
import { renderCameraTask, scanFrame } from '../../support/camera';
import type { DeviceSetup } from '../../support/prepareDevice';
import { runAndSettle } from '../../support/renderApp';
import { isAlarmSounding } from '../../support/ringing';

const PRIMARY_PAYLOAD = '4006381333931';
const BACKUP_PAYLOAD = 'JUMPWAKE-BACKUP';
const PRIMARY_CODE: ScannedCode = { payload: PRIMARY_PAYLOAD, format: 'ean13' };
const WRONG_CODE_MESSAGE = "That's a different code";

function renderScanTask(setup: DeviceSetup = {}) {
  const codeSet = buildCodeSet({
    primaryPayload: PRIMARY_PAYLOAD,
    backupPayload: BACKUP_PAYLOAD,
    backupFormat: 'qr',
    backupGenerated: true,
  });
  return renderCameraTask('Code', { codeSets: [codeSet], ...setup });
}

it.each([
  ['the primary code', PRIMARY_PAYLOAD, 'ean13'],
  ['the backup code', BACKUP_PAYLOAD, 'qr'],
  ['the primary payload in another format', PRIMARY_PAYLOAD, 'code128'],
] as const)('stops the alarm for %s', async (_description, payload, format) => {
  const app = await renderScanTask();

  await scanFrame(app, payload, format);

  expect(screen.getByText("You're up!")).toBeVisible();
  expect(isAlarmSounding(app)).toBe(false);
});

it.each([
  '5901234123457',
  'jumpwake-backup',
  'JUMPWAKE-BACKUP ',
  '400638133393',
  'null',
])('keeps ringing for the payload %p', async payload => {
  const app = await renderScanTask();

  await scanFrame(app, payload);

  expect(screen.getByText(WRONG_CODE_MESSAGE)).toBeVisible();
  expect(isAlarmSounding(app)).toBe(true);
});

it('finds the code among others in one frame', async () => {
  const app = await renderScanTask();

  await runAndSettle(() =>
    app.device.camera.frames.emit([
      { payload: 'other', format: 'qr' },
      PRIMARY_CODE,
    ]),
  );

  expect(isAlarmSounding(app)).toBe(false);
});

it('counts a wrong code once while it stays in view', async () => {
  const app = await renderScanTask();

  await scanFrame(app, 'other');
  await app.advanceClock(2000);
  await scanFrame(app, 'other');
  await app.advanceClock(2000);
  await scanFrame(app, 'other');

  expect((await readStoredState(app)).openSessions[0].attempts).toBe(1);
  expect(app.device.vibrator.vibrate).toHaveBeenCalledTimes(1);
});

it('counts the right code once if two frames contain it', async () => {
  const app = await renderScanTask();

  await runAndSettle(() => {
    app.device.camera.frames.emit([PRIMARY_CODE]);
    app.device.camera.frames.emit([PRIMARY_CODE]);
  });

  expect(await loadHistory(app.device.keyValueStore)).toMatchObject([
    { attempts: 1 },
  ]);
});

it('hides the message after the wrong code has left the view', async () => {
  const app = await renderScanTask();
  await scanFrame(app, 'other');

  await app.advanceClock(2500);

  expect(screen.queryByText(WRONG_CODE_MESSAGE)).toBeNull();
});

it('shows no message for a frame without codes', async () => {
  const app = await renderScanTask();

  await runAndSettle(() => app.device.camera.frames.emit([]));

  expect(screen.queryByText(WRONG_CODE_MESSAGE)).toBeNull();
});

it('reveals neither payload', async () => {
  const app = await renderScanTask();

  await scanFrame(app, 'other');

  expect(screen.getByRole('heading', { name: 'Scan your code' })).toBeVisible();
  expect(
    screen.queryByText(new RegExp(`${PRIMARY_PAYLOAD}|${BACKUP_PAYLOAD}`)),
  ).toBeNull();
  expect(screen.UNSAFE_queryByType(QRCode)).toBeNull();
});

it('mentions the backup code', async () => {
  await renderScanTask();

  expect(screen.getByText('Your backup code works too.')).toBeVisible();
});

it('still needs the code after Pro ends during the session', async () => {
  const expiresAt = new Date('2027-01-15T06:31').toISOString();
  const app = await renderScanTask({
    entitlement: buildEntitlement({ source: 'monthly', expiresAt }),
  });

  await app.setClock('2027-01-15T06:35');
  expect(isAlarmSounding(app)).toBe(true);

  await scanFrame(app, PRIMARY_PAYLOAD);
  expect(isAlarmSounding(app)).toBe(false);
});
