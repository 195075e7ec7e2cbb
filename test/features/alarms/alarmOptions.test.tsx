import { screen } from '@testing-library/react-native';

import { readStoredAlarms } from '../../support/alarms';
import { buildAlarm, FIRST_OCCURRENCE, WEEKDAYS } from '../../support/builders';
import { renderApp, runAndSettle } from '../../support/renderApp';

const skippedAlarm = buildAlarm({ excludedDate: '2027-01-15' });

async function renderOptions(alarm = buildAlarm({ repeatDays: WEEKDAYS })) {
  const app = await renderApp({ alarms: [alarm] });
  await app.press('Options for 6:30 AM');
  return app;
}

describe('the options of an alarm', () => {
  it('lead to the editor', async () => {
    const app = await renderOptions();

    await app.press('Edit');

    expect(screen.getByText('Edit alarm')).toBeOnTheScreen();
  });

  it('close without an action', async () => {
    const app = await renderOptions();

    await app.press('Close');

    expect(screen.queryByText('Skip next')).not.toBeOnTheScreen();
  });
});

describe('skip next', () => {
  it('names the date that it skips', async () => {
    await renderOptions();

    expect(screen.getByText('Fri, Jan 15')).toBeOnTheScreen();
  });

  it('says when the alarm rings again', async () => {
    const app = await renderOptions();

    await app.press('Skip next');

    expect(
      screen.getByText('Skipped. Rings again Mon, Jan 18'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Next alarm in 3 d 7 h')).toBeOnTheScreen();
  });

  it.each([
    ['once-only', { repeatDays: [] }],
    ['disabled', { enabled: false }],
    ['skipped', { excludedDate: '2027-01-15' }],
  ])('is not offered for a %s alarm', async (_name, overrides) => {
    await renderOptions(buildAlarm(overrides));

    expect(screen.getByText('Edit')).toBeOnTheScreen();
    expect(screen.queryByText('Skip next')).not.toBeOnTheScreen();
  });

  it('is undone from its confirmation', async () => {
    const app = await renderOptions();
    await app.press('Skip next');
    const [, snackbarButton] = screen.getAllByRole('button', { name: 'Undo' });

    await app.user.press(snackbarButton);
    await runAndSettle();

    expect(screen.getByText('Rings in 7 h 48 min')).toBeOnTheScreen();
  });

  it('is undone from the row', async () => {
    const app = await renderApp({ alarms: [skippedAlarm] });

    await app.press('Undo');

    expect(await readStoredAlarms(app)).toMatchObject([{ excludedDate: null }]);
  });

  it('is undone from the options', async () => {
    const app = await renderOptions(skippedAlarm);

    await app.press('Undo skip');

    expect(await readStoredAlarms(app)).toMatchObject([{ excludedDate: null }]);
  });

  it('leaves the row once the skipped time has passed', async () => {
    const app = await renderApp({ alarms: [skippedAlarm] });

    await app.setClock(FIRST_OCCURRENCE);

    expect(screen.getByText('Next alarm in 1 d')).toBeOnTheScreen();
    expect(screen.queryByText(/^Skipped/)).not.toBeOnTheScreen();
  });
});
