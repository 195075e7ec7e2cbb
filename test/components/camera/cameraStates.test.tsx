import { screen } from '@testing-library/react-native';

import type { PermissionStatus } from '../../../src/core/platform/Permissions';
import type { FakeCamera } from '../../fakes/FakeCamera';
import {
  CAMERA_TASK_NAMES,
  renderCameraTask,
  renderNewAlarmSetup,
} from '../../support/camera';
import type { DeviceSetup } from '../../support/prepareDevice';
import { isAlarmSounding } from '../../support/ringing';

function buildPermissionSetup(status: PermissionStatus): DeviceSetup {
  return {
    configureDevice: device => {
      device.permissions.statuses.camera = status;
    },
  };
}

function buildCameraSetup(fields: Partial<FakeCamera>): DeviceSetup {
  return { configureDevice: device => Object.assign(device.camera, fields) };
}

describe.each(CAMERA_TASK_NAMES)('%s task', taskName => {
  it('starts the camera once the permission is granted', async () => {
    const app = await renderCameraTask(
      taskName,
      buildPermissionSetup('requestable'),
    );
    expect(app.device.camera.view).toBeNull();

    await app.press('Continue');

    expect(app.device.camera.view?.isActive).toBe(true);
  });

  it('keeps ringing, with Open Settings as the only action, if the camera is denied', async () => {
    const app = await renderCameraTask(
      taskName,
      buildPermissionSetup('denied'),
    );

    await app.press('Open Settings');

    expect(app.device.permissions.openedSettings).toEqual(['camera']);
    expect(screen.getAllByRole('button')).toHaveLength(1);
    expect(isAlarmSounding(app)).toBe(true);
  });

  it('keeps ringing after a camera error', async () => {
    const app = await renderCameraTask(
      taskName,
      buildCameraSetup({ state: 'failing' }),
    );

    expect(screen.getByText("The camera isn't working")).toBeVisible();
    expect(isAlarmSounding(app)).toBe(true);
  });

  it('restarts a failed camera on Retry', async () => {
    const app = await renderCameraTask(
      taskName,
      buildCameraSetup({ state: 'failing' }),
    );
    app.device.camera.state = 'working';

    await app.press('Retry');

    expect(app.device.camera.view?.isActive).toBe(true);
  });

  it('switches the torch on and off', async () => {
    const app = await renderCameraTask(taskName);

    await app.press('Turn on the light');
    expect(app.device.camera.view?.isTorchOn).toBe(true);

    await app.press('Turn off the light');
    expect(app.device.camera.view?.isTorchOn).toBe(false);
  });

  it('pauses the camera while the app is in the background', async () => {
    const app = await renderCameraTask(taskName);

    await app.setAppState('background');
    expect(app.device.camera.view?.isActive).toBe(false);

    await app.setAppState('foreground');
    expect(app.device.camera.view?.isActive).toBe(true);
  });
});

it('starts the camera when the user returns from Settings', async () => {
  const app = await renderCameraTask('Photo', buildPermissionSetup('denied'));
  await app.setAppState('background');
  app.device.permissions.statuses.camera = 'granted';

  await app.setAppState('foreground');

  expect(screen.getByRole('button', { name: 'Capture' })).toBeEnabled();
});

it('restarts a failed camera when the user returns from another app', async () => {
  const app = await renderCameraTask(
    'Photo',
    buildCameraSetup({ state: 'failing' }),
  );
  await app.setAppState('background');
  app.device.camera.state = 'working';

  await app.setAppState('foreground');

  expect(screen.getByRole('button', { name: 'Capture' })).toBeEnabled();
});

it.each([
  ['the permission', buildPermissionSetup('unavailable')],
  ['the camera view', buildCameraSetup({ state: 'missing' })],
])(
  'says that there is no camera if %s reports none',
  async (_source, setup) => {
    await renderCameraTask('Code', setup);

    expect(screen.getByText('No camera found')).toBeVisible();
  },
);

it('disables Capture until the camera has started', async () => {
  await renderCameraTask('Photo', buildCameraSetup({ state: 'unresponsive' }));

  expect(screen.getByRole('button', { name: 'Capture' })).toBeDisabled();
});

it.each([
  ['unresponsive', 9_999, false],
  ['unresponsive', 10_000, true],
  ['working', 10_000, false],
] as const)(
  'shows Retry for a camera that is %s for %i ms: %s',
  async (state, durationMs, expected) => {
    const app = await renderCameraTask('Code', buildCameraSetup({ state }));

    await app.advanceClock(durationMs);

    expect(screen.queryByText('Retry') !== null).toBe(expected);
  },
);

it('has no torch button on a phone without a torch', async () => {
  await renderCameraTask('Code', buildCameraSetup({ hasTorch: false }));

  expect(screen.queryByRole('button')).toBeNull();
});

it('does not claim that an alarm is ringing during setup', async () => {
  await renderNewAlarmSetup('Photo', buildPermissionSetup('denied'));

  expect(screen.getByText('Camera access is off')).toBeVisible();
  expect(screen.queryByText('Your alarm keeps ringing')).toBeNull();
});

it.each([
  ['missing', true, buildCameraSetup({ state: 'missing' })],
  ['failing', true, buildCameraSetup({ state: 'failing' })],
  ['denied', false, buildPermissionSetup('denied')],
])(
  'names the last resort for a camera that is %s: %s',
  async (_state, expected, setup) => {
    await renderCameraTask('Code', setup);

    expect(screen.queryByText(/Switch your phone off/) !== null).toBe(expected);
  },
);

it('names no last resort during setup', async () => {
  await renderNewAlarmSetup('Photo', buildCameraSetup({ state: 'failing' }));

  expect(screen.getByText("The camera isn't working")).toBeVisible();
  expect(screen.queryByText(/Switch your phone off/)).toBeNull();
});
