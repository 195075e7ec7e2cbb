import type { CodeFormat } from '../../src/core/platform/Camera';
import type { SceneName } from '../fakes/fakeScenes';
import { readStoredState, renderEditor } from './alarms';
import {
  buildCodeAlarmState,
  buildEntitlement,
  buildPhotoAlarmState,
} from './builders';
import type { DeviceSetup } from './prepareDevice';
import { type RenderedApp, runAndSettle } from './renderApp';
import { renderRingingApp } from './ringing';

export const CAMERA_TASK_NAMES = ['Photo', 'Code'] as const;

type CameraTaskName = (typeof CAMERA_TASK_NAMES)[number];

const SETUP_ROW_NAME = /Reference photo|Your codes/;

function buildAlarmState(taskName: CameraTaskName) {
  return taskName === 'Photo' ? buildPhotoAlarmState() : buildCodeAlarmState();
}

/** Rings a photo or code alarm and starts its task. */
export async function renderCameraTask(
  taskName: CameraTaskName,
  setup: DeviceSetup = {},
) {
  const app = await renderRingingApp({
    ...buildAlarmState(taskName),
    ...setup,
  });
  await app.press('Start');
  return app;
}

export async function renderNewAlarmSetup(
  taskName: CameraTaskName,
  setup: DeviceSetup = {},
) {
  const app = await renderEditor({ entitlement: buildEntitlement(), ...setup });
  await app.press(taskName, 'radio');
  await app.press(SETUP_ROW_NAME);
  return app;
}

export async function renderSavedAlarmSetup(
  taskName: CameraTaskName,
  setup: DeviceSetup = {},
) {
  const app = await renderEditor({ ...buildAlarmState(taskName), ...setup });
  await app.press(SETUP_ROW_NAME);
  return app;
}

export async function captureScene(app: RenderedApp, sceneName: SceneName) {
  app.device.camera.scene = sceneName;
  await app.press('Capture');
}

/** Delivers one camera frame that contains `payload`. */
export function scanFrame(
  app: RenderedApp,
  payload: string,
  format: CodeFormat = 'ean13',
) {
  return runAndSettle(() =>
    app.device.camera.frames.emit([{ payload, format }]),
  );
}

/** Leaves the setup screen, saves the alarm and returns what is stored. */
export async function saveAlarm(app: RenderedApp) {
  await app.press('Done');
  await app.press('Save');
  return readStoredState(app);
}
