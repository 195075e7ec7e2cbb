import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Image } from 'react-native';

import {
  getMeterFraction,
  METER_THRESHOLD_FRACTION,
} from '../../../src/core/photo/similarity';
import { readStoredState } from '../../support/alarms';
import { buildEntitlement, buildPhoto } from '../../support/builders';
import {
  captureScene,
  renderCameraTask,
  renderSavedAlarmSetup,
} from '../../support/camera';
import { isAlarmSounding } from '../../support/ringing';

it('shows the hint', async () => {
  await renderCameraTask('Photo');

  expect(screen.getByRole('heading', { name: 'kitchen sink' })).toBeVisible();
});

it('shows a general prompt if there is no hint', async () => {
  await renderCameraTask('Photo', { photos: [buildPhoto({ hint: null })] });

  expect(screen.getByText('the spot you chose')).toBeVisible();
});

it.each(['kitchen sink', null])(
  'never renders the reference if the hint is %p',
  async hint => {
    const app = await renderCameraTask('Photo', {
      photos: [buildPhoto({ hint })],
      configureDevice: device => jest.spyOn(device.photoFiles, 'getDisplayUri'),
    });

    await captureScene(app, 'otherRoom');

    expect(app.device.photoFiles.getDisplayUri).not.toHaveBeenCalled();
    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  },
);

it('keeps ringing after a capture of another room', async () => {
  const app = await renderCameraTask('Photo');

  await captureScene(app, 'otherRoom');

  expect(screen.getByText("Doesn't match")).toBeVisible();
  expect(isAlarmSounding(app)).toBe(true);
});

it('stops the alarm at a matching capture after a failed one', async () => {
  const app = await renderCameraTask('Photo');
  await captureScene(app, 'otherRoom');

  await captureScene(app, 'retake');

  expect(screen.getByText("You're up!")).toBeVisible();
  expect(isAlarmSounding(app)).toBe(false);
});

it('fills the meter to just below the mark for a near miss', async () => {
  const app = await renderCameraTask('Photo');

  await captureScene(app, 'nearMiss');

  const percent = screen.getByRole('progressbar', { name: 'Similarity' }).props[
    'aria-valuenow'
  ];
  expect(percent).toBeGreaterThan(getMeterFraction(0.82) * 100);
  expect(percent).toBeLessThan(METER_THRESHOLD_FRACTION * 100);
  expect(screen.getByText(/^Close!/)).toBeVisible();
});

it.each([
  ['darkRoom', 'Too dark'],
  // The fake model gives this scene the reference's own vector.
  ['blankWall', 'Not enough detail'],
] as const)('refuses the scene %s with "%s"', async (sceneName, message) => {
  const app = await renderCameraTask('Photo');

  await captureScene(app, sceneName);

  expect(screen.getByText(message)).toBeVisible();
  expect(isAlarmSounding(app)).toBe(true);
});

it('announces a failed match to screen readers', async () => {
  const app = await renderCameraTask('Photo');

  await captureScene(app, 'otherRoom');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Doesn't match. Stand where you took the first photo.",
  );
});

it('accepts no second capture while it compares', async () => {
  const app = await renderCameraTask('Photo');
  jest
    .spyOn(app.device.featureExtractor, 'extractFeatures')
    .mockReturnValue(new Promise(() => {}));

  await captureScene(app, 'retake');

  expect(screen.getByText('Comparing')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Capture' })).toBeDisabled();
});

it('counts each capture as an attempt', async () => {
  const app = await renderCameraTask('Photo');

  await captureScene(app, 'otherRoom');
  await captureScene(app, 'darkRoom');

  expect((await readStoredState(app)).openSessions[0].attempts).toBe(2);
});

it('writes no capture to a file', async () => {
  const app = await renderCameraTask('Photo');
  const writeFile = jest.spyOn(app.device.photoFiles, 'writeFile');

  await captureScene(app, 'retake');

  expect(writeFile).not.toHaveBeenCalled();
});

it('offers Retry if a capture fails', async () => {
  const app = await renderCameraTask('Photo');
  jest
    .spyOn(app.device.camera, 'capturePixels')
    .mockRejectedValueOnce(new Error('Camera is closed'));
  await captureScene(app, 'retake');

  await app.press('Retry');
  await captureScene(app, 'retake');

  expect(isAlarmSounding(app)).toBe(false);
});

it('still needs the photo after Pro ends during the session', async () => {
  const expiresAt = new Date('2027-01-15T06:31').toISOString();
  const app = await renderCameraTask('Photo', {
    entitlement: buildEntitlement({ source: 'monthly', expiresAt }),
  });

  await app.setClock('2027-01-15T06:35');
  expect(isAlarmSounding(app)).toBe(true);

  await captureScene(app, 'retake');
  expect(isAlarmSounding(app)).toBe(false);
});

it('has a way out in a practice run', async () => {
  const app = await renderSavedAlarmSetup('Photo');
  await app.press('Done');
  await app.press('Try the task now');

  await app.press('Close');

  expect(screen.getByText('Edit alarm')).toBeVisible();
});
