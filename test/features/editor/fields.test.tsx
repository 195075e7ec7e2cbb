import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderEditor, selectTime } from '../../support/alarms';
import { buildAlarm } from '../../support/builders';

describe('the time', () => {
  const skippedAlarm = buildAlarm({ excludedDate: '2027-01-15' });

  it('rings once while no weekday is selected', async () => {
    await renderEditor();

    expect(screen.getByText('Rings once, in 8 h 18 min')).toBeOnTheScreen();
  });

  it('counts down to the first selected weekday', async () => {
    const app = await renderEditor();

    await app.press('Monday', 'checkbox');

    expect(screen.getByText('Rings in 3 d 8 h')).toBeOnTheScreen();
  });

  it('counts past a skipped occurrence', async () => {
    await renderEditor({ alarms: [skippedAlarm] });

    expect(screen.getByText('Rings in 1 d 7 h')).toBeOnTheScreen();
  });

  it('ignores the skip once the time changes', async () => {
    const app = await renderEditor({ alarms: [skippedAlarm] });

    await selectTime(app, '06:42');

    expect(screen.getByText('Rings in 8 h')).toBeOnTheScreen();
  });

  it('is unchanged when the wheel is cancelled', async () => {
    const app = await renderEditor();
    await app.press('Time, 7:00 AM');

    fireEvent(screen.getByLabelText('Time wheel'), 'blur');

    expect(screen.queryByLabelText('Time wheel')).not.toBeOnTheScreen();
    expect(screen.getByText('7:00 AM')).toBeOnTheScreen();
  });
});

describe('the weekday chips', () => {
  it.each([
    [0, 'Sunday'],
    [1, 'Monday'],
    [6, 'Saturday'],
  ])('follow a week that starts on day %i', async (firstDayOfWeek, name) => {
    await renderEditor({
      configureDevice: ({ region }) =>
        region.getSettings.mockReturnValue({
          uses24HourClock: false,
          firstDayOfWeek,
        }),
    });

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(name);
  });
});

describe('the goal stepper', () => {
  /** Small steps let React render between two repeats, as it does on a phone. */
  function advanceTimers(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20) {
      act(() => jest.advanceTimersByTime(20));
    }
  }

  function holdButton(name: string, durationMs: number) {
    const button = screen.getByRole('button', { name });
    fireEvent(button, 'longPress');
    advanceTimers(durationMs);
    fireEvent(button, 'pressOut');
    advanceTimers(1000);
  }

  it.each([
    ['Fewer jumps', 6, '5'],
    ['More jumps', 49, '50'],
  ])('clamps "%s" from %i to %s', async (name, jumpGoal, expected) => {
    const app = await renderEditor({ alarms: [buildAlarm({ jumpGoal })] });

    await app.press(name);
    await app.press(name);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('repeats only while held', async () => {
    await renderEditor();

    holdButton('More jumps', 400);

    expect(screen.getByText('16')).toBeOnTheScreen();
  });

  it('stops repeating at the limit', async () => {
    await renderEditor();

    holdButton('Fewer jumps', 1000);

    expect(screen.getByText('5')).toBeOnTheScreen();
  });

  it('does not resume a hold that ended at the limit', async () => {
    const app = await renderEditor();
    holdButton('Fewer jumps', 1000);

    await app.press('More jumps');

    expect(screen.getByText('6')).toBeOnTheScreen();
  });
});

describe('the label', () => {
  it.each([
    ['letters', 'a'],
    ['emoji sequences', '👩‍👩‍👧'],
  ])('is limited to 40 %s', async (_name, character) => {
    const app = await renderEditor();
    const input = screen.getByLabelText('Label');

    await app.user.paste(input, character.repeat(41));

    expect(input).toHaveDisplayValue(character.repeat(40));
    expect(screen.getByText('40/40')).toBeOnTheScreen();
  });
});
