import { screen } from '@testing-library/react-native';

import { PHOTO_MODEL_VERSION } from '../../../src/core/photo/modelVersion';
import { buildPhoto } from '../../support/builders';
import {
  captureScene,
  renderCameraTask,
  renderSavedAlarmSetup,
} from '../../support/camera';
import { performJumps } from '../../support/motion';
import { getJumpCounter, isAlarmSounding } from '../../support/ringing';

const FALLBACK_LABEL = 'Jump 10 times instead';

const OUTDATED_PHOTO = buildPhoto({
  modelVersion: PHOTO_MODEL_VERSION - 1,
  featureVector: buildPhoto().featureVector.map(value => -value),
});

async function renderJumpFallback() {
  const app = await renderCameraTask('Photo', {
    photos: [OUTDATED_PHOTO],
    configureDevice: device => device.photoFiles.files.clear(),
  });
  await captureScene(app, 'retake');
  await captureScene(app, 'retake');
  await app.press(FALLBACK_LABEL);
  return app;
}

it('recomputes a reference of another model version from its file', async () => {
  const app = await renderCameraTask('Photo', { photos: [OUTDATED_PHOTO] });

  await captureScene(app, 'retake');

  expect(isAlarmSounding(app)).toBe(false);
});

it('needs no file for a reference of the current model version', async () => {
  const app = await renderCameraTask('Photo');
  app.device.photoFiles.files.clear();

  await captureScene(app, 'retake');

  expect(isAlarmSounding(app)).toBe(false);
});

it('stops after 10 jumps if an outdated reference has no file', async () => {
  const app = await renderJumpFallback();

  await performJumps(app, 9);
  expect(isAlarmSounding(app)).toBe(true);

  await performJumps(app, 1);
  expect(isAlarmSounding(app)).toBe(false);
});

it('resumes the fallback jumps after the app is killed', async () => {
  const app = await renderJumpFallback();
  await performJumps(app, 3);

  app.killApp();
  await app.launchApp();
  await app.press('Start');

  expect(getJumpCounter()).toHaveAccessibleName(/^3 /);
});

it.each([
  [1, false],
  [2, true],
])(
  'offers jumps after %i model failures: %s',
  async (failureCount, expected) => {
    const app = await renderCameraTask('Photo');
    jest
      .spyOn(app.device.featureExtractor, 'extractFeatures')
      .mockRejectedValue(new Error('Failed to load the model'));

    for (let index = 0; index < failureCount; index++) {
      await captureScene(app, 'retake');
    }

    expect(screen.getByText("Couldn't compare")).toBeVisible();
    expect(screen.queryByText(FALLBACK_LABEL) !== null).toBe(expected);
  },
);

it.each(['otherRoom', 'darkRoom'] as const)(
  'offers no jumps after repeated captures of %s',
  async sceneName => {
    const app = await renderCameraTask('Photo');

    await captureScene(app, sceneName);
    await captureScene(app, sceneName);

    expect(screen.queryByText(FALLBACK_LABEL)).toBeNull();
  },
);

it('offers no jumps in a practice run', async () => {
  const app = await renderSavedAlarmSetup('Photo', {
    photos: [OUTDATED_PHOTO],
  });
  app.device.photoFiles.files.clear();
  await app.press('Done');
  await app.press('Try the task now');

  await captureScene(app, 'retake');
  await captureScene(app, 'retake');

  expect(screen.getByText("Couldn't compare")).toBeVisible();
  expect(screen.queryByText(FALLBACK_LABEL)).toBeNull();
});
