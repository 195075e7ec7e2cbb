import { screen, within } from '@testing-library/react-native';

import { installBackButton } from '../../support/backButton';
import { buildAlarm, FIRST_OCCURRENCE } from '../../support/builders';
import { buildDailySessions } from '../../support/history';
import { renderProgress } from '../../support/progress';
import { runAndSettle } from '../../support/renderApp';

const history = buildDailySessions('2027-01-12', '2027-01-14');

describe('Share', () => {
  it('opens the share sheet with a 1080 × 1350 image', async () => {
    const app = await renderProgress({ history });

    await app.press('Share');

    expect(app.device.sharing.sharedImages).toEqual([
      { pngBase64: 'png-1080x1350', fileName: 'jump-wake-progress.png' },
    ]);
  });

  it("shows a card with the month's jumps, the streak and the week", async () => {
    const app = await renderProgress({ history });

    await app.press('Share');

    const card = screen.getByTestId('share-card');
    expect(card).toHaveTextContent(/^30jumps in January.*3-day streak/);
    expect(within(card).getAllByRole('img', { name: /woke$/ })).toHaveLength(3);
  });

  it('can be repeated after the user dismissed the share sheet', async () => {
    const app = await renderProgress({ history });
    app.device.sharing.isConfirmed = false;
    await app.press('Share');

    await app.press('Share');

    expect(app.device.sharing.sharedImages).toHaveLength(2);
  });

  it('reports a failed capture', async () => {
    const app = await renderProgress({ history });
    jest
      .spyOn(app.device.viewCapture, 'capturePng')
      .mockRejectedValueOnce(new Error('Capture failed'));

    await app.press('Share');

    expect(screen.getByText("Couldn't share your card.")).toBeVisible();
  });

  it('succeeds on Retry after the share sheet failed', async () => {
    const app = await renderProgress({ history });
    jest
      .spyOn(app.device.sharing, 'sharePng')
      .mockRejectedValueOnce(new Error('Share failed'));
    await app.press('Share');

    await app.press('Retry');

    expect(app.device.sharing.sharedImages).toHaveLength(1);
    expect(screen.queryByText("Couldn't share your card.")).toBeNull();
  });

  it('opens no share sheet over an alarm that rings during the capture', async () => {
    const app = await renderProgress({ history, alarms: [buildAlarm()] });
    let resolveCapture = (_pngBase64: string) => {};
    jest.spyOn(app.device.viewCapture, 'capturePng').mockReturnValueOnce(
      new Promise(resolve => {
        resolveCapture = resolve;
      }),
    );
    await app.press('Share');
    await app.setClock(FIRST_OCCURRENCE);

    await runAndSettle(() => resolveCapture('png'));

    expect(app.device.sharing.sharedImages).toEqual([]);
  });
});

describe('the card returns to the overview', () => {
  it('on Close', async () => {
    const app = await renderProgress({ history });
    await app.press('Share');

    await app.press('Close');

    expect(screen.getByText('Current streak')).toBeVisible();
  });

  it("on Android's back button", async () => {
    const pressBackButton = installBackButton();
    const app = await renderProgress({ history });
    await app.press('Share');

    await pressBackButton();

    expect(screen.getByText('Current streak')).toBeVisible();
  });

  it('when the user leaves the tab', async () => {
    const app = await renderProgress({ history });
    await app.press('Share');

    await app.press('Alarms', 'tab');
    await app.press('Progress', 'tab');

    expect(screen.getByText('Current streak')).toBeVisible();
  });
});
