import { screen } from '@testing-library/react-native';

import { buildCodeSet } from '../../support/builders';
import {
  renderNewAlarmSetup,
  renderSavedAlarmSetup,
  saveAlarm,
  scanFrame,
} from '../../support/camera';
import type { RenderedApp } from '../../support/renderApp';

const PRIMARY_PAYLOAD = buildCodeSet().primaryPayload;
const OTHER_PAYLOAD = '5901234123457';
const CODE_SET_WITH_BACKUP = buildCodeSet({
  backupPayload: OTHER_PAYLOAD,
  backupFormat: 'ean13',
});

async function scanExistingCode(app: RenderedApp, payload: string) {
  await app.press(/Scan existing code/);
  await scanFrame(app, payload);
  await scanFrame(app, payload);
}

function renderSetupWithBackup() {
  return renderSavedAlarmSetup('Code', { codeSets: [CODE_SET_WITH_BACKUP] });
}

it('offers a backup only once there is a main code', async () => {
  const app = await renderNewAlarmSetup('Code');
  expect(screen.queryByText('Backup code')).toBeNull();

  await scanExistingCode(app, PRIMARY_PAYLOAD);

  expect(screen.getByText('Backup code')).toBeVisible();
});

it('stores the first payload that is read twice, not a misread', async () => {
  const app = await renderNewAlarmSetup('Code');
  await app.press(/Scan existing code/);

  await scanFrame(app, 'MISREAD', 'code128');
  await scanFrame(app, 'LOT-42', 'code128');
  await scanFrame(app, 'LOT-42', 'code128');

  expect((await saveAlarm(app)).codeSets).toMatchObject([
    {
      primaryPayload: 'LOT-42',
      primaryFormat: 'code128',
      generated: false,
      backupPayload: null,
    },
  ]);
});

it('shows the stored codes', async () => {
  await renderSetupWithBackup();

  expect(screen.getByText(PRIMARY_PAYLOAD)).toBeVisible();
  expect(screen.getByText(OTHER_PAYLOAD)).toBeVisible();
});

it('names a code of an unknown format', async () => {
  await renderSavedAlarmSetup('Code', {
    codeSets: [buildCodeSet({ primaryFormat: 'maxiCode' })],
  });

  expect(screen.getByText('Scanned code')).toBeVisible();
});

it('adds a backup code', async () => {
  const app = await renderSavedAlarmSetup('Code');

  await scanExistingCode(app, OTHER_PAYLOAD);

  expect((await saveAlarm(app)).codeSets).toEqual([CODE_SET_WITH_BACKUP]);
});

it('refuses the main code as its own backup', async () => {
  const app = await renderSavedAlarmSetup('Code');

  await scanExistingCode(app, PRIMARY_PAYLOAD);

  expect(screen.getByText("That's your main code")).toBeVisible();
});

it('refuses the backup code as a new main code', async () => {
  const app = await renderSetupWithBackup();
  await app.press('Replace main code');

  await scanExistingCode(app, OTHER_PAYLOAD);

  expect(screen.getByText("That's your backup code")).toBeVisible();
});

it('keeps the backup when the main code is replaced', async () => {
  const app = await renderSetupWithBackup();
  await app.press('Replace main code');

  await scanExistingCode(app, '9780201379624');

  expect((await saveAlarm(app)).codeSets).toMatchObject([
    { primaryPayload: '9780201379624', backupPayload: OTHER_PAYLOAD },
  ]);
});

it('keeps the code if its replacement is declined', async () => {
  const app = await renderSetupWithBackup();
  await app.press('Replace main code');

  await app.press('Keep the current code');

  expect(screen.getByText(PRIMARY_PAYLOAD)).toBeVisible();
});

it('keeps the code if the scanner is closed before a read', async () => {
  const app = await renderSetupWithBackup();
  await app.press('Replace main code');
  await app.press(/Scan existing code/);

  await app.press('Back');

  expect(screen.getByText(PRIMARY_PAYLOAD)).toBeVisible();
});

it.each([
  ['Remove it', buildCodeSet()],
  ['Keep it', CODE_SET_WITH_BACKUP],
])(
  'applies the answer "%s" to removing the backup',
  async (answer, expectedCodeSet) => {
    const app = await renderSetupWithBackup();
    await app.press('Remove backup code');

    await app.press(answer);

    expect((await saveAlarm(app)).codeSets).toEqual([expectedCodeSet]);
  },
);

it('keeps a scanned code after Back', async () => {
  const app = await renderNewAlarmSetup('Code');
  await scanExistingCode(app, PRIMARY_PAYLOAD);

  await app.press('Back');

  expect(screen.getByText('Scanned code, no backup')).toBeVisible();
});
