import { screen, within } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Path, Rect } from 'react-native-svg';

import {
  buildAlarm,
  buildCodeSet,
  FIRST_OCCURRENCE,
} from '../../support/builders';
import {
  renderNewAlarmSetup,
  renderSavedAlarmSetup,
  saveAlarm,
  scanFrame,
} from '../../support/camera';
import { decodeQrSvg } from '../../support/decodeQrSvg';

const CONFIRMATION_TITLE = 'Do you have a copy?';

async function renderGeneratedCode() {
  const app = await renderNewAlarmSetup('Code');
  await app.press(/Generate QR/);
  return app;
}

function serializeDisplayedCode() {
  const qrCode = within(screen.UNSAFE_getByType(QRCode));
  const { viewBox } = qrCode.UNSAFE_getByType(Svg).props;
  const { x, y, width, height, fill } = qrCode.UNSAFE_getByType(Rect).props;
  const { d, stroke, strokeWidth } = qrCode.UNSAFE_getByType(Path).props;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">
    <rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>
    <path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}"/>
  </svg>`;
}

it('displays a QR that an independent decoder reads, in a quiet zone', async () => {
  const app = await renderGeneratedCode();
  const svg = serializeDisplayedCode();

  await app.press('Save main code');
  const { codeSets } = await saveAlarm(app);

  expect(await decodeQrSvg(svg)).toEqual({
    payload: codeSets[0].primaryPayload,
    quietZoneModuleCount: 4,
  });
});

it('prints a QR that an independent decoder reads, in a quiet zone', async () => {
  const app = await renderGeneratedCode();

  await app.press('Print main code');

  const { codeSets } = await saveAlarm(app);
  const [svg] = app.device.sharing.printedPages[0].match(/<svg.*<\/svg>/s)!;
  expect(await decodeQrSvg(svg)).toEqual({
    payload: codeSets[0].primaryPayload,
    quietZoneModuleCount: 4,
  });
});

it('prints the label as text, not as markup', async () => {
  const codeSet = buildCodeSet({ generated: true });
  const app = await renderSavedAlarmSetup('Code', {
    alarms: [
      buildAlarm({
        label: '<img src=x> & 起床',
        taskType: 'code',
        codeSetId: codeSet.id,
      }),
    ],
    codeSets: [codeSet],
  });

  await app.press('Print main code');

  const [html] = app.device.sharing.printedPages;
  expect(html).toContain('&lt;img src=x&gt; &amp; 起床');
  expect(html).not.toContain('<img');
});

it('saves the QR as a PNG', async () => {
  const app = await renderGeneratedCode();

  await app.press('Save main code');

  expect(app.device.sharing.sharedImages).toEqual([
    { pngBase64: 'png-1024x1024', fileName: 'jump-wake-primary-code.png' },
  ]);
});

it('generates a different payload for the backup', async () => {
  const app = await renderGeneratedCode();
  await app.press(/Generate QR/);
  await app.press('Print main code');
  await app.press('Print backup code');

  const [codeSet] = (await saveAlarm(app)).codeSets;

  expect(codeSet.backupPayload).toMatch(/^JUMPWAKE-[0-9A-F-]{36}$/);
  expect(codeSet.backupPayload).not.toBe(codeSet.primaryPayload);
});

it('never regenerates the QR of an edited alarm', async () => {
  const codeSets = [buildCodeSet({ primaryFormat: 'qr', generated: true })];
  const app = await renderSavedAlarmSetup('Code', { codeSets });

  expect((await saveAlarm(app)).codeSets).toEqual(codeSets);
});

describe('a QR that was neither saved nor printed', () => {
  it.each(['Done', 'Back'])('needs a confirmation on %s', async buttonName => {
    const app = await renderGeneratedCode();

    await app.press(buttonName);

    expect(screen.getByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
  });

  it('stays in the draft after "Yes, finish"', async () => {
    const app = await renderGeneratedCode();
    await app.press('Done');

    await app.press('Yes, finish');

    expect(screen.getByText('Generated QR, no backup')).toBeVisible();
  });

  it('stays on screen after "Not yet"', async () => {
    const app = await renderGeneratedCode();
    await app.press('Done');

    await app.press('Not yet');

    expect(screen.getByText('QR code made in Jump Wake')).toBeVisible();
  });

  it.each(['Save main code', 'Print main code'])(
    'still needs a confirmation if "%s" reports no success',
    async buttonName => {
      const app = await renderGeneratedCode();
      app.device.sharing.isConfirmed = false;
      await app.press(buttonName);

      await app.press('Done');

      expect(screen.getByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
    },
  );

  it('still needs a confirmation after printing failed', async () => {
    const app = await renderGeneratedCode();
    jest
      .spyOn(app.device.sharing, 'printHtml')
      .mockRejectedValue(new Error('No print service'));
    await app.press('Print main code');
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();

    await app.press('Done');

    expect(screen.getByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
  });

  it('still needs a confirmation after a ringing alarm', async () => {
    const app = await renderSavedAlarmSetup('Code');
    await app.press(/Generate QR/);
    await app.setClock(FIRST_OCCURRENCE);
    await app.press('Start');
    await scanFrame(app, buildCodeSet().primaryPayload);
    await app.press('Done');

    await app.press('Back');

    expect(screen.getByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
  });
});
