import {
  captureScene,
  renderNewAlarmSetup,
  renderSavedAlarmSetup,
  saveAlarm,
} from '../../support/camera';
import { type RenderedApp, runAndSettle } from '../../support/renderApp';

function getFileContents({ device }: RenderedApp) {
  return [...device.photoFiles.files.values()];
}

async function discardDraft(app: RenderedApp) {
  await app.press('Back');
  await app.press('Close');
  await app.press('Discard');
}

function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

it('deletes an unsaved photo at its retake', async () => {
  const app = await renderNewAlarmSetup('Photo');
  await captureScene(app, 'reference');
  await app.press('Retake');

  await captureScene(app, 'otherRoom');

  expect(getFileContents(app)).toEqual(['otherRoom-jpeg']);
});

it('deletes the saved photo only once its retake is saved', async () => {
  const app = await renderSavedAlarmSetup('Photo');
  await app.press('Retake');
  await captureScene(app, 'otherRoom');
  expect(getFileContents(app)).toContain('reference-jpeg');

  await saveAlarm(app);

  expect(getFileContents(app)).toEqual(['otherRoom-jpeg']);
});

it('deletes the retake of a discarded draft', async () => {
  const app = await renderSavedAlarmSetup('Photo');
  await app.press('Retake');
  await captureScene(app, 'otherRoom');

  await discardDraft(app);

  expect(getFileContents(app)).toEqual(['reference-jpeg']);
});

it('deletes an unsaved photo at the launch after a kill', async () => {
  const app = await renderNewAlarmSetup('Photo');
  await captureScene(app, 'reference');

  app.killApp();
  await app.launchApp();

  expect(getFileContents(app)).toEqual([]);
});

it('deletes a partly written file', async () => {
  const app = await renderNewAlarmSetup('Photo');
  const { photoFiles } = app.device;
  jest.spyOn(photoFiles, 'writeFile').mockImplementation(async fileName => {
    photoFiles.files.set(fileName, 'truncated');
    throw new Error('ENOSPC');
  });

  await captureScene(app, 'reference');

  expect(getFileContents(app)).toEqual([]);
});

it('keeps a file whose write overlaps a cleanup', async () => {
  const app = await renderNewAlarmSetup('Photo');
  const { photoFiles } = app.device;
  const write = createDeferred();
  jest
    .spyOn(photoFiles, 'writeFile')
    .mockImplementation((fileName, content) => {
      photoFiles.files.set(fileName, content);
      return write.promise;
    });
  await captureScene(app, 'reference');

  await app.advanceClock(60_000);
  await runAndSettle(write.resolve);

  expect(getFileContents(app)).toEqual(['reference-jpeg']);
});

it('deletes a capture that finishes after another draft was opened', async () => {
  const app = await renderNewAlarmSetup('Photo');
  const capture = createDeferred();
  const photo = await app.device.camera.capturePhoto();
  jest
    .spyOn(app.device.camera, 'capturePhoto')
    .mockReturnValue(capture.promise.then(() => photo));
  await app.press('Capture');
  await discardDraft(app);
  await app.press('Add alarm');

  await runAndSettle(capture.resolve);

  expect(getFileContents(app)).toEqual([]);
});
