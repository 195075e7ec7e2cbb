import { screen } from '@testing-library/react-native';

import {
  readStoredAlarms,
  readStoredState,
  rejectScheduling,
  renderEditor,
} from '../../support/alarms';
import {
  buildCodeAlarmState,
  buildCodeSet,
  buildEntitlement,
  buildPhoto,
  buildPhotoAlarmState,
} from '../../support/builders';
import { performJumps } from '../../support/motion';

describe.each(['Photo', 'Code'])('the %s tile without Pro', taskName => {
  const name = `${taskName}, needs Pro`;

  it('opens the paywall', async () => {
    const app = await renderEditor();

    await app.press(name, 'radio');

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  });

  it('stays unselected, with the draft intact, after the paywall closes', async () => {
    const app = await renderEditor();
    await app.press('More jumps');
    await app.press(name, 'radio');

    await app.press('Close');

    expect(screen.getByRole('radio', { name })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: 'Jump' })).toBeChecked();
    expect(screen.getByText('11')).toBeOnTheScreen();
  });
});

describe.each([
  {
    tile: 'Photo',
    row: 'Reference photo',
    setupText: 'Pick a spot far from bed',
    error: 'Take a reference photo first.',
  },
  {
    tile: 'Code',
    row: 'Your codes',
    setupText: 'Generate QR',
    error: 'Add a code first.',
  },
])('the $tile task with Pro', ({ tile, row, setupText, error }) => {
  async function renderSelectedTask() {
    const app = await renderEditor({ entitlement: buildEntitlement() });
    await app.press(tile, 'radio');
    return app;
  }

  it('leads to its setup screen', async () => {
    const app = await renderSelectedTask();

    await app.press(row);

    expect(screen.getByText(setupText)).toBeOnTheScreen();
  });

  it.each(['Save', 'Test in 1 minute', 'Try the task now'])(
    'refuses "%s" until it is set up',
    async buttonName => {
      const app = await renderSelectedTask();

      await app.press(buttonName);

      expect(screen.getByRole('alert', { name: error })).toBeOnTheScreen();
      expect(await readStoredState(app)).toMatchObject({
        alarms: [],
        testAlarm: null,
      });
    },
  );

  it('clears its error when another task is selected', async () => {
    const app = await renderSelectedTask();
    await app.press('Save');

    await app.press('Jump', 'radio');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('the setup row', () => {
  it.each([
    ['Hint: kitchen sink', buildPhotoAlarmState()],
    [
      'Ready, with no hint',
      buildPhotoAlarmState({ photos: [buildPhoto({ hint: null })] }),
    ],
    ['Scanned code, no backup', buildCodeAlarmState()],
    [
      'Generated QR, with a backup',
      buildCodeAlarmState({
        codeSets: [
          buildCodeSet({ generated: true, backupPayload: '12345670' }),
        ],
      }),
    ],
  ])('shows "%s"', async (expected, state) => {
    await renderEditor(state);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('"Try the task now"', () => {
  it('runs the unsaved task in silence', async () => {
    const app = await renderEditor();
    await app.press('Fewer jumps');
    const playSpy = jest.spyOn(app.device.alarmPlayer, 'play');

    await app.press('Try the task now');
    await performJumps(app, 9);

    expect(screen.getByText('That works!')).toBeOnTheScreen();
    expect(playSpy).not.toHaveBeenCalled();
  });
});

describe('"Test in 1 minute"', () => {
  it('rings the draft a minute later and saves no alarm', async () => {
    const app = await renderEditor();
    await app.press('More jumps');

    await app.press('Test in 1 minute');
    await app.advanceClock(60_000);

    expect(screen.getByText('Jump 11 times to stop it')).toBeOnTheScreen();
    expect(await readStoredAlarms(app)).toEqual([]);
  });

  it('is cancelled from its confirmation', async () => {
    const app = await renderEditor();
    await app.press('Test in 1 minute');

    await app.press('Cancel');

    expect((await readStoredState(app)).testAlarm).toBeNull();
  });

  it('says so if the phone does not accept the test', async () => {
    const app = await renderEditor({ configureDevice: rejectScheduling });

    await app.press('Test in 1 minute');

    expect(screen.getByText(/only while the app is open/)).toBeOnTheScreen();
  });
});
