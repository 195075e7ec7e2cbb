import { fireEvent, screen } from '@testing-library/react-native';

import {
  DEFAULT_ROW_NAME,
  readStoredAlarms,
  renderEditor,
  swipeRow,
} from '../../support/alarms';
import { installBackButton } from '../../support/backButton';
import {
  buildAlarm,
  buildPhotoAlarmState,
  FIRST_OCCURRENCE,
} from '../../support/builders';
import { completeJumpTask } from '../../support/motion';
import { type RenderedApp, runAndSettle } from '../../support/renderApp';

const DISCARD_TITLE = 'Discard changes?';

async function renderChangedDraft() {
  const app = await renderEditor({ alarms: [buildAlarm()] });
  await app.press('More jumps');
  return app;
}

describe('leaving the editor', () => {
  it('needs no confirmation without changes', async () => {
    const app = await renderEditor();

    await app.press('Close');

    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  });

  it('needs no confirmation after a change is reverted', async () => {
    const app = await renderEditor({ alarms: [buildAlarm()] });
    await app.press('Monday', 'checkbox');
    await app.press('Monday', 'checkbox');

    await app.press('Close');

    expect(screen.getByRole('switch')).toBeOnTheScreen();
  });

  it('asks before the back button discards changes', async () => {
    const pressBackButton = installBackButton();
    await renderChangedDraft();

    await pressBackButton();

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  it('asks before a swipe back discards changes', async () => {
    await renderChangedDraft();

    await runAndSettle(() =>
      fireEvent(screen.getByText('Edit alarm'), 'nativeDismissCancelled', {
        nativeEvent: { dismissCount: 1 },
      }),
    );

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  it('keeps the changes after "Keep editing"', async () => {
    const app = await renderChangedDraft();
    await app.press('Close');

    await app.press('Keep editing');

    expect(screen.getByText('11')).toBeOnTheScreen();
  });

  it('drops the changes after "Discard"', async () => {
    const app = await renderChangedDraft();
    await app.press('Close');

    await app.press('Discard');
    await app.press(DEFAULT_ROW_NAME);

    expect(screen.getByText('10')).toBeOnTheScreen();
  });

  it.each<[string, (app: RenderedApp) => Promise<void>]>([
    ['an unchanged', app => app.press('Close')],
    [
      'a discarded',
      async app => {
        await app.press('Monday', 'checkbox');
        await app.press('Close');
        await app.press('Discard');
      },
    ],
  ])('releases the photo of %s draft', async (_name, leaveEditor) => {
    const app = await renderEditor(buildPhotoAlarmState());
    await leaveEditor(app);

    await swipeRow();
    await app.press('Delete');

    expect(app.device.photoFiles.files.size).toBe(0);
  });
});

describe('an alarm that fires while it is being edited', () => {
  it('needs its saved goal of 30, not the 5 of the draft', async () => {
    const app = await renderEditor({ alarms: [buildAlarm({ jumpGoal: 30 })] });
    const decreaseButton = screen.getByRole('button', { name: 'Fewer jumps' });
    for (let jumpGoal = 30; jumpGoal > 5; jumpGoal -= 1) {
      fireEvent.press(decreaseButton);
    }
    expect(screen.getByText('5')).toBeOnTheScreen();

    await app.setClock(FIRST_OCCURRENCE);

    expect(screen.getByText('Jump 30 times to stop it')).toBeOnTheScreen();
  });

  it('leaves the draft ready to save afterwards', async () => {
    const app = await renderChangedDraft();
    await app.setClock(FIRST_OCCURRENCE);
    await completeJumpTask(app);
    await app.press('Done');

    await app.press('Save');

    expect(await readStoredAlarms(app)).toMatchObject([{ jumpGoal: 11 }]);
  });
});
