import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { PHOTO_MODEL_VERSION } from '../../../src/core/photo/modelVersion';
import { installBackButton } from '../../support/backButton';
import { FIRST_OCCURRENCE } from '../../support/builders';
import {
  captureScene,
  renderNewAlarmSetup,
  renderSavedAlarmSetup,
  saveAlarm,
} from '../../support/camera';

const FAMILY_EMOJI = '👨‍👩‍👧';

const getHintField = () => screen.getByLabelText('Hint (optional)');
const getPreview = () => screen.getByLabelText('Your reference photo');

it('previews a capture', async () => {
  const app = await renderNewAlarmSetup('Photo');

  await captureScene(app, 'otherRoom');

  expect(getPreview().props.source.uri).toContain('otherRoom-jpeg');
});

it('stores the reference with its model version and a relative path', async () => {
  const app = await renderNewAlarmSetup('Photo');
  await captureScene(app, 'reference');

  const { alarms, photos } = await saveAlarm(app);

  expect(photos).toMatchObject([
    {
      fileUri: `${alarms[0].photoId}.jpg`,
      modelVersion: PHOTO_MODEL_VERSION,
      hint: null,
    },
  ]);
});

it.each([
  ['darkRoom', 'Too dark'],
  ['blankWall', 'Not enough detail'],
] as const)('refuses the scene %s with "%s"', async (sceneName, message) => {
  const app = await renderNewAlarmSetup('Photo');

  await captureScene(app, sceneName);

  expect(screen.getByText(message)).toBeVisible();
  expect(app.device.photoFiles.files.size).toBe(0);
});

it('says so if the model fails', async () => {
  const app = await renderNewAlarmSetup('Photo');
  jest
    .spyOn(app.device.featureExtractor, 'extractFeatures')
    .mockRejectedValue(new Error('Failed to load the model'));

  await captureScene(app, 'reference');

  expect(screen.getByText("Couldn't use that photo")).toBeVisible();
});

it('keeps the previous photo if a retake cannot be saved', async () => {
  const app = await renderSavedAlarmSetup('Photo');
  jest
    .spyOn(app.device.photoFiles, 'writeFile')
    .mockRejectedValue(new Error('ENOSPC'));
  await app.press('Retake');

  await captureScene(app, 'otherRoom');
  expect(screen.getByText("Couldn't save the photo")).toBeVisible();

  await app.press('Back');
  expect(getPreview().props.source.uri).toContain('reference-jpeg');
});

it('returns from a retake to the preview on the system back button', async () => {
  const pressBackButton = installBackButton();
  const app = await renderSavedAlarmSetup('Photo');
  await app.press('Retake');

  await pressBackButton();

  expect(getPreview()).toBeVisible();
});

it('keeps the hint over a retake', async () => {
  const app = await renderSavedAlarmSetup('Photo');
  await app.press('Retake');

  await captureScene(app, 'otherRoom');

  expect(getHintField()).toHaveDisplayValue('kitchen sink');
});

it.each([
  ['surrounding spaces', '  台所の流し ', '台所の流し'],
  ['only spaces', '   ', null],
  ['80 characters', 'a'.repeat(80), 'a'.repeat(80)],
  ['81 characters', 'a'.repeat(81), 'a'.repeat(80)],
  ['81 emoji', FAMILY_EMOJI.repeat(81), FAMILY_EMOJI.repeat(80)],
])('normalizes a hint with %s', async (_description, text, expectedHint) => {
  const app = await renderSavedAlarmSetup('Photo');

  await app.user.paste(getHintField(), text);

  expect((await saveAlarm(app)).photos[0].hint).toBe(expectedHint);
});

it('keeps the capture and the typed hint after Back', async () => {
  const app = await renderNewAlarmSetup('Photo');
  await captureScene(app, 'reference');
  await app.user.type(getHintField(), 'my desk', { skipBlur: true });

  await app.press('Back');

  expect(screen.getByText('Hint: my desk')).toBeVisible();
});

it('removes the reference from the screen when an alarm fires', async () => {
  const app = await renderSavedAlarmSetup('Photo');

  await app.setClock(FIRST_OCCURRENCE);

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

it('keeps the typed hint over a ringing alarm', async () => {
  const app = await renderSavedAlarmSetup('Photo');
  await app.user.type(getHintField(), ' tap', { skipBlur: true });

  await app.setClock(FIRST_OCCURRENCE);
  await app.press('Start');
  await captureScene(app, 'retake');
  await app.press('Done');

  expect(getHintField()).toHaveDisplayValue('kitchen sink tap');
});

it.each([
  ['retake', 'It matches'],
  ['otherRoom', "Doesn't match"],
] as const)(
  'checks the scene %s with the result "%s"',
  async (sceneName, message) => {
    const app = await renderSavedAlarmSetup('Photo');
    await app.press(/Check that it matches/);

    await captureScene(app, sceneName);

    expect(screen.getByText(message)).toBeVisible();
  },
);

it('leaves the reference unchanged by a check', async () => {
  const app = await renderSavedAlarmSetup('Photo');
  await app.press(/Check that it matches/);
  await captureScene(app, 'retake');

  await app.press('Done');

  expect(getPreview().props.source.uri).toContain('reference-jpeg');
});

it('asks for a retake if the file cannot be displayed', async () => {
  await renderSavedAlarmSetup('Photo');

  fireEvent(getPreview(), 'error');

  expect(screen.getByText(/can't be opened/)).toBeVisible();
});
