import { fireEvent, screen } from '@testing-library/react-native';

import {
  readStoredAlarms,
  rejectWrites,
  renderEditor,
  selectTime,
} from '../../support/alarms';
import { buildAlarm } from '../../support/builders';
import { runAndSettle } from '../../support/renderApp';

describe('saving an alarm', () => {
  it('stores 10 jumps, Balanced and the rising loop by default', async () => {
    const app = await renderEditor();

    await app.press('Save');

    expect(await readStoredAlarms(app)).toMatchObject([
      {
        enabled: true,
        jumpGoal: 10,
        difficulty: 'balanced',
        soundId: 'risingLoop',
      },
    ]);
  });

  it('stores every edited field', async () => {
    const app = await renderEditor();
    await selectTime(app, '05:45');
    await app.press('Wednesday', 'checkbox');
    await app.press('Sunday', 'checkbox');
    await app.press('More jumps');
    await app.press('Strict', 'radio');
    await app.user.paste(screen.getByLabelText('Label'), ' Gym ');
    await app.press(/^Sound/);
    await app.press(/^Sunrise/, 'radio');
    await app.press('Done');

    await app.press('Save');

    expect(await readStoredAlarms(app)).toMatchObject([
      {
        time: '05:45',
        repeatDays: [0, 3],
        jumpGoal: 11,
        difficulty: 'strict',
        label: 'Gym',
        soundId: 'sunrise',
      },
    ]);
  });

  it('returns to the list and says when the alarm rings', async () => {
    const app = await renderEditor();
    await selectTime(app, '06:30');

    await app.press('Save');

    expect(screen.getByRole('switch', { name: '6:30 AM alarm' })).toBeChecked();
    expect(screen.getByText('Rings in 7 h 48 min')).toBeOnTheScreen();
  });

  it('counts elapsed time across the start of daylight saving', async () => {
    const app = await renderEditor({ now: '2027-03-27T23:00' });
    await selectTime(app, '08:30');

    await app.press('Save');

    expect(screen.getByText('Rings in 8 h 30 min')).toBeOnTheScreen();
  });

  it.each([
    ['12:05 AM', '00:05'],
    ['12:05 PM', '12:05'],
  ])('stores %s as %s', async (displayedTime, time) => {
    const app = await renderEditor();
    await selectTime(app, time);

    await app.press('Save');

    expect(screen.getByText(displayedTime)).toBeOnTheScreen();
    expect(await readStoredAlarms(app)).toMatchObject([{ time }]);
  });

  it('replaces and enables an existing alarm', async () => {
    const app = await renderEditor({
      alarms: [buildAlarm({ enabled: false })],
    });
    await selectTime(app, '07:15');

    await app.press('Save');

    expect(await readStoredAlarms(app)).toMatchObject([
      { id: 'alarm-1', time: '07:15', enabled: true },
    ]);
  });

  it('runs once for a double tap', async () => {
    const app = await renderEditor({
      configureDevice({ permissions }) {
        permissions.statuses.notifications = 'requestable';
      },
    });
    const requestSpy = jest.spyOn(app.device.permissions, 'request');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runAndSettle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(requestSpy).toHaveBeenCalledTimes(1);
    expect(screen.getAllByRole('switch')).toHaveLength(1);
  });

  it('keeps the draft on screen and says why if the write fails', async () => {
    const app = await renderEditor();
    await app.user.paste(screen.getByLabelText('Label'), 'Gym');
    rejectWrites(app.device);

    await app.press('Save');

    expect(screen.getByText(/^Couldn't save\. /)).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gym');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

describe('saving a jump alarm', () => {
  const SENSOR_ERROR = /^The motion sensor isn't responding, so/;

  it.each(['missing', 'silent'] as const)(
    'is refused with a message if the motion sensor is %s',
    async sensorState => {
      const app = await renderEditor();
      app.device.accelerometer.state = sensorState;

      await app.press('Save');
      await app.advanceClock(10_000);

      expect(screen.getByText(SENSOR_ERROR)).toBeOnTheScreen();
      expect(await readStoredAlarms(app)).toEqual([]);
    },
  );

  it('succeeds once the sensor responds again', async () => {
    const app = await renderEditor();
    app.device.accelerometer.state = 'missing';
    await app.press('Save');
    app.device.accelerometer.state = 'working';

    await app.press('Save');

    expect(await readStoredAlarms(app)).toHaveLength(1);
  });

  it('is abandoned if the editor closes during the sensor probe', async () => {
    const app = await renderEditor();
    const { accelerometer } = app.device;
    accelerometer.state = 'silent';
    await app.press('Save');
    await app.press('Close');

    accelerometer.state = 'working';
    await runAndSettle(() =>
      accelerometer.emitSamples([{ timestampMs: 0, x: 0, y: 0, z: 1 }]),
    );

    expect(await readStoredAlarms(app)).toEqual([]);
  });
});

describe('deleting an alarm in the editor', () => {
  it('is not offered for a new alarm', async () => {
    await renderEditor();

    expect(screen.queryByText('Delete alarm')).not.toBeOnTheScreen();
  });

  it('returns to the list when confirmed, with no discard prompt', async () => {
    const app = await renderEditor({ alarms: [buildAlarm()] });
    await app.press('More jumps');
    await app.press('Delete alarm');

    await app.press('Delete');

    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  });

  it('stays in the editor when cancelled', async () => {
    const app = await renderEditor({ alarms: [buildAlarm()] });
    await app.press('Delete alarm');

    await app.press('Cancel');

    expect(screen.getByText('Edit alarm')).toBeOnTheScreen();
    expect(await readStoredAlarms(app)).toHaveLength(1);
  });
});
