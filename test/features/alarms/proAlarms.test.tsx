import { screen } from '@testing-library/react-native';

import { readStoredAlarms, renderEditor } from '../../support/alarms';
import { buildEntitlement, buildPhotoAlarmState } from '../../support/builders';
import { renderApp, runAndSettle } from '../../support/renderApp';

const PRO_ENDING_WARNING = 'Pro ends before this alarm';

function buildTrialState(trialEnd: string) {
  return buildPhotoAlarmState({
    entitlement: buildEntitlement({
      source: 'localTrial',
      expiresAt: new Date(trialEnd).toISOString(),
    }),
  });
}

describe('a photo alarm after Pro has ended', () => {
  const state = buildTrialState('2027-01-14T12:00');

  it('is shown off, with an upgrade prompt', async () => {
    await renderApp(state);

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText('Off until you upgrade to Pro')).toBeOnTheScreen();
  });

  it.each([
    ['button', 'Upgrade'],
    ['switch', '6:30 AM alarm'],
  ])('opens the paywall from its %s', async (role, name) => {
    const app = await renderApp(state);

    await app.press(name, role);

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
    expect(await readStoredAlarms(app)).toMatchObject([{ enabled: true }]);
  });

  it('rings again when switched to jumps', async () => {
    const app = await renderApp(state);

    await app.press('Switch to jumps');

    expect(screen.getByRole('switch')).toBeChecked();
    expect(screen.getByText('Rings in 7 h 48 min')).toBeOnTheScreen();
  });

  it('cannot be saved with its locked task', async () => {
    const app = await renderEditor(state);

    await app.press('Save');

    expect(
      screen.getByText('Photo and code alarms need Pro.'),
    ).toBeOnTheScreen();
  });
});

describe('a photo alarm whose next occurrence follows the end of Pro', () => {
  const state = buildTrialState('2027-01-15T06:30');

  it('has a warning on its row and no countdown', async () => {
    await renderApp(state);

    expect(screen.getByText(PRO_ENDING_WARNING)).toBeOnTheScreen();
    expect(screen.getByText('No upcoming alarms')).toBeOnTheScreen();
  });

  it('is switched to jumps from its row', async () => {
    const app = await renderApp(state);

    await app.press('Switch to jumps');

    expect(await readStoredAlarms(app)).toMatchObject([{ taskType: 'jump' }]);
    expect(screen.queryByText(PRO_ENDING_WARNING)).not.toBeOnTheScreen();
  });

  it('has the warning in the editor', async () => {
    await renderEditor(state);

    expect(screen.getByText(PRO_ENDING_WARNING)).toBeOnTheScreen();
  });

  it('is switched to jumps from the save confirmation', async () => {
    const app = await renderEditor(state);
    await app.press('Save');
    const [, snackbarButton] = screen.getAllByRole('button', {
      name: 'Switch to jumps',
    });

    await app.user.press(snackbarButton);
    await runAndSettle();

    expect(await readStoredAlarms(app)).toMatchObject([{ taskType: 'jump' }]);
  });
});

describe('a photo alarm whose next occurrence precedes the end of Pro', () => {
  it('has no warning', async () => {
    await renderApp(buildTrialState('2027-01-15T06:31'));

    expect(screen.getByText('Next alarm in 7 h 48 min')).toBeOnTheScreen();
    expect(screen.queryByText(PRO_ENDING_WARNING)).not.toBeOnTheScreen();
  });
});
